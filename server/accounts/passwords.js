import { hash, verify } from '@node-rs/argon2';
import { InputError } from '../platform/errors.js';
import { newSecret } from '../platform/ids.js';

export const PASSWORD_LENGTH = { least: 8, most: 1024 };

// The same password typed on another keyboard can arrive in another Unicode form.
const normal = (password) => password.normalize('NFKC');

export function hashPassword(password) {
  const { least, most } = PASSWORD_LENGTH;
  if (!(password?.length >= least && password.length <= most)) {
    throw new InputError(`The user needs a password of ${least} to ${most} characters.`);
  }
  return hash(normal(password));
}

let decoy;

/** Takes as long with no hash as with one, so that the time tells nobody which emails exist. */
export async function checkPassword(passwordHash, password) {
  decoy ??= hash(newSecret());
  return verify(passwordHash ?? (await decoy), normal(password));
}
