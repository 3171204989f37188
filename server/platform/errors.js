import { translator } from './i18n.js';

/**
 * A request that is turned down, in the caller's language. `key` names the message, such as
 * `common:errors.not_found`, and its last word is the reply's `code`. `details` join the reply.
 */
export class Refusal extends Error {
  constructor(status, key, { values = {}, details = {}, retryAfter } = {}) {
    super(translator('en')(key, values));
    Object.assign(this, {
      status,
      key,
      values,
      details,
      retryAfter,
      code: key.split(/[.:]/).at(-1),
    });
  }
}

/** Refused input from a command or the back office, whose messages are in English. */
export class InputError extends Error {
  constructor(message, { status = 400, code = 'bad_input' } = {}) {
    super(message);
    Object.assign(this, { status, code });
  }
}

export const notFound = () => new Refusal(404, 'common:errors.not_found');
export const forbidden = () => new Refusal(403, 'common:errors.forbidden');

export const storageBusy = () => new Refusal(503, 'common:errors.busy', { retryAfter: 5 });

export function tooLarge(mostBytes) {
  const limit = mostBytes < 2 ** 20 ? `${mostBytes / 2 ** 10} KB` : `${mostBytes / 2 ** 20} MB`;
  return new Refusal(413, 'common:errors.too_large', { values: { limit } });
}

const BUSY = /^(SQLITE_BUSY|55P03$|40P01$|40001$)/;
const FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/;
const AWAY =
  /^(ECONN|ETIMEDOUT|EPIPE|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_IOERR|08...$|57P0.$|53300$)/;
// node-postgres gives these failures no code.
const AWAY_WORDS =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** The refusal for a failure of the storage itself, or null if `error` is something else. */
export function outageOf(error) {
  if (error instanceof Refusal && error.status === 503) return error;
  const code = String(error.code);
  if (BUSY.test(code)) return storageBusy();
  if (FULL.test(code)) return new Refusal(503, 'common:errors.disk_full');
  const storeFailed = error.$metadata && !(error.$metadata.httpStatusCode < 500);
  if (AWAY.test(code) || AWAY_WORDS.test(error.message) || storeFailed) {
    return new Refusal(503, 'common:errors.unavailable', { retryAfter: 5 });
  }
  return null;
}

export const badInput = (cause) =>
  new Refusal(400, 'common:errors.bad_input', { values: { cause } });

/** What to tell the sender of a request that failed with `error`. */
export function refusalFor(error, request) {
  if (error instanceof Refusal || error instanceof InputError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') return tooLarge(request.routeOptions.bodyLimit);
  if (error.statusCode === 404) return notFound();
  if (error.statusCode >= 400 && error.statusCode < 500) return badInput(error.message);
  return outageOf(error) ?? new Refusal(500, 'common:errors.internal');
}
