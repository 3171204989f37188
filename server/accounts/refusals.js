import { Refusal } from '../platform/errors.js';

/** A value that cannot be taken, said in the caller's language. Programs see `bad_input`. */
export const badValue = (key, values) =>
  Object.assign(new Refusal(400, `accounts:errors.${key}`, { values }), { code: 'bad_input' });

export const conflict = (key, values) => new Refusal(409, `accounts:errors.${key}`, { values });
