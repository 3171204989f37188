import multipart from '@fastify/multipart';
import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { installThrottle } from '../../platform/pages/throttle.js';
import { integer, object, oneOf, text } from '../../platform/schemas.js';
import { markOpened } from '../answering.js';
import { findLink } from '../links.js';
import { wordingFor } from '../wording.js';
import { MULTIPART_OPTIONS } from './posted-form.js';
import { takePost } from './take-post.js';
import { loadVisit, noticesFor, showNotice, showVisit } from './visit.js';

const optionsFor = (summary) => ({
  config: { access: 'public' },
  schema: {
    summary,
    params: object({ token: text }, ['token']),
    querystring: object({
      page: integer,
      language: oneOf(LANGUAGES),
      done: text,
      corrected: integer,
      repeated: integer,
      closed: integer,
    }),
  },
});

/** The supplier's page. The link is the only credential, and no GET changes a request. */
export default async function pageRoutes(app, context) {
  await app.register(multipart, MULTIPART_OPTIONS);
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (request, body) => body,
  );
  const secondsToWait = installThrottle(app, context, 'answer');

  const withVisit = (handle) => async (request, reply) => {
    const link = await findLink(context.db, 'token', request.params.token);
    const { page, language = link?.language ?? request.caller.language } = request.query;
    const wording = wordingFor({ ...link, language });
    const wait = await secondsToWait(request, link);
    if (wait) return showNotice(reply.code(429).header('retry-after', wait), wording, 'tooMany');
    if (!link) return showNotice(reply.code(404), wording, 'unknown');
    const reader = { wording, page, browserLanguage: request.caller.language };
    return handle(await loadVisit(context, link, reader), request, reply);
  };

  app.get(
    '/answer/:token',
    optionsFor("The supplier's page"),
    withVisit((visit, { query }, reply) =>
      showVisit(context, reply, visit, { notices: noticesFor(visit, query) }),
    ),
  );
  app.post(
    '/answer/:token',
    optionsFor('Send or save an answer, or name another contact'),
    withVisit((visit, request, reply) => takePost(context, reply, visit, request)),
  );
  app.post(
    '/answer/:token/start',
    optionsFor('A person has started on the form'),
    withVisit(async ({ link, requests }, request, reply) => {
      await markOpened(context, link, requests);
      return reply.code(204).send();
    }),
  );
}
