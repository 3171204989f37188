import { domainToASCII } from 'node:url';
import { string } from 'yup';

const address = string().strict().required().email().max(254);

// yup knows only the ASCII form of a domain such as müller.example.
const inAscii = (text) => text?.replace(/(?<=@)[\p{L}\p{M}\p{N}.-]+$/u, domainToASCII);

/** One address. An account's may be on an intranet host, such as `admin@localhost`. */
export const isEmailAddress = (text) => address.isValidSync(inAscii(text));

/** One address that mail from outside can reach, as a supplier's must be. */
export const isPublicEmailAddress = (text) => isEmailAddress(text) && /@.+\./.test(text);
