import { hash, verify } from '@node-rs/argon2';
import { newSecret } from '../platform/ids.js';
import { badValue } from './refusals.js';

export const PASSWORD_LENGTH = { least: 8, most: 1024 };

// The same password typed on another keyboard can arrive in another Unicode form.
const normal = (password) => password.normalize('NFKC');

export function hashPassword(password) {
  const { least, most } = PASSWORD_LENGTH;
  if (!(password?.length >= least && password.length <= most))
    throw badValue('password_length', PASSWORD_LENGTH);
  return hash(normal(password));
}

let decoy;

/** Takes as long with no hash as with one, so that the time tells nobody which emails exist. */
export async function checkPassword(passwordHash, password) {
  decoy ??= hash(newSecret());
  return verify(passwordHash ?? (await decoy), normal(password));
}
