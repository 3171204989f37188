import { string } from 'yup';

const address = string().strict().required().email().max(254);

/** One address. An account's may be on an intranet host, such as `admin@localhost`. */
export const isEmailAddress = (text) => address.isValidSync(text);

/** One address that mail from outside can reach, as a supplier's must be. */
export const isPublicEmailAddress = (text) => isEmailAddress(text) && /@.+\./.test(text);
