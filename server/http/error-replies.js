import { badInput, notFound, refusalFor } from '../platform/errors.js';
import { pickLanguage, translator } from '../platform/i18n.js';

const MOST_NESTING = 32;

/** PostgreSQL cannot store or compare the NUL character, and no honest text holds one. */
function checkValue(value, depth = 1) {
  if (typeof value === 'string' && value.includes('\0')) throw badInput('NUL character');
  if (value === null || typeof value !== 'object' || ArrayBuffer.isView(value)) return;
  if (depth > MOST_NESTING) throw badInput(`nested more than ${MOST_NESTING} deep`);
  for (const inner of Object.values(value)) checkValue(inner, depth + 1);
}

/** Every failure leaves as `{ code, message }`, in the caller's language. */
export function installErrorReplies(app, { log }) {
  app.addHook('preValidation', (request, reply, done) => {
    if (request.url.includes('%00')) throw badInput('NUL character');
    if (!request.headers['content-type']?.startsWith('multipart/')) checkValue(request.body);
    done();
  });

  // A caller that sends all of an upload before it reads would otherwise never hear a refusal.
  app.addHook('onResponse', ({ raw }, reply, done) => {
    if (!raw.complete) raw.unpipe().resume();
    done();
  });

  app.setNotFoundHandler(async () => {
    throw notFound();
  });

  app.setErrorHandler(async (error, request, reply) => {
    const { status, code, key, values, details, message, retryAfter } = refusalFor(error, request);
    if (status >= 500) log.error({ err: error, route: request.routeOptions.url }, 'request failed');
    if (retryAfter) reply.header('retry-after', retryAfter);
    const t =
      request.caller?.t ?? translator(pickLanguage(request.headers['accept-language']) ?? 'en');
    reply.removeHeader('content-disposition').removeHeader('content-length');
    return reply
      .code(status)
      .type('application/json')
      .send({ ...details, code, message: key ? t(key, values) : message });
  });
}
