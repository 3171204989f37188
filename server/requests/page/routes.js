import multipart from '@fastify/multipart';
import { outageOf } from '../../platform/errors.js';
import { integer, object, text } from '../../platform/schemas.js';
import { loadDraft, markOpened, recordAnswers, referElsewhere, saveDraft } from '../answering.js';
import { filesOfLink } from '../evidence-files.js';
import { findLink } from '../links.js';
import { requestsOfLink } from '../rows.js';
import { wordingFor } from '../wording.js';
import { keepUploads, MOST_BYTES, MULTIPART_OPTIONS, readPostedForm } from './posted-form.js';
import { sendPage } from './render.js';
import { planSheet } from './sheet.js';
import { draftFrom, readDraft, readReferral } from './typed.js';
import { formView } from './view.js';

const optionsFor = (summary) => ({
  config: { access: 'public' },
  schema: {
    summary,
    params: object({ token: text }, ['token']),
    querystring: object({ part: integer, from: integer, done: text }),
  },
});

function showNotice(reply, wording, name, notices = []) {
  const { t } = wording;
  const view = {
    title: t(`page.closed.${name}.title`),
    text: t(`page.closed.${name}.text`),
    notices,
  };
  return sendPage(reply, './closed', wording, view);
}

function closedReason(requests) {
  if (requests.some(({ answer }) => answer)) return 'answered';
  return requests.every(({ state }) => state === 'cancelled') ? 'cancelled' : 'expired';
}

/** A form with nothing typed but who is answering: whoever answered last, or the contact. */
function blankDraft({ link, requests }) {
  const answered = requests
    .filter(({ answer }) => answer)
    .sort((a, b) => a.answeredAt.localeCompare(b.answeredAt));
  return { texts: answered.at(-1)?.answer.respondent ?? { email: link.contactEmail } };
}

function noticesFor({ wording: { t }, sheet, requests }, done) {
  if (done === 'saved' || done === 'referred') return [t(`page.${done}`)];
  if (done !== 'received' || !requests.some(({ answer }) => answer)) return [];
  const count = sheet.waiting.length;
  return count > 0 ? [t('page.received'), t('page.remaining', { count })] : [t('page.received')];
}

/** The supplier's page. The link is the only credential, and no GET changes anything. */
export default async function pageRoutes(app, context) {
  const { db, clock } = context;
  await app.register(multipart, MULTIPART_OPTIONS);
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (request, body) => body,
  );

  /** Hands `handle` all that is behind the link, or answers for it if there is no such link. */
  const withVisit = (handle) => async (request, reply) => {
    const link = await findLink(db, 'token', request.params.token);
    if (!link)
      return showNotice(reply.code(404), wordingFor({}, request.caller.language), 'unknown');
    const [requests, now] = [await requestsOfLink(db, link.id), clock.instant()];
    const sheet = planSheet(requests, now, request.query);
    return handle({ link, requests, now, sheet, wording: wordingFor(link) }, request, reply);
  };

  const storedDraft = async (visit) =>
    (await loadDraft(db, visit.link, visit.sheet.query)) ?? blankDraft(visit);

  async function show(reply, visit, { draft, problems = [], notices = [] }) {
    const { wording, sheet, link, requests } = visit;
    if (sheet.parts.length === 0)
      return showNotice(reply, wording, closedReason(requests), notices);
    const files = await filesOfLink(db, link);
    const view = formView(wording, {
      ...visit,
      draft: draft ?? (await storedDraft(visit)),
      files,
      problems,
      notices,
    });
    return sendPage(reply, './form', wording, view);
  }

  const goOn = (reply, { link }, done, query = '') =>
    reply.redirect(`${link.token}${query}${query ? '&' : '?'}done=${done}`, 303);

  async function refer(reply, visit, form) {
    const { texts, contact, problems } = readReferral(form);
    await markOpened(context, visit.link, visit.requests);
    if (problems.length === 0) {
      if (await referElsewhere(context, visit.link, contact)) return goOn(reply, visit, 'referred');
      problems.push({ name: 'contactName', error: 'tooManyReferrals' });
    }
    const draft = await storedDraft(visit);
    return show(reply.code(400), visit, {
      draft: { ...draft, texts: { ...draft.texts, ...texts } },
      problems,
    });
  }

  async function answer(reply, visit, posted, draft) {
    const { link, sheet } = visit;
    const sending = posted.form.get('intent') !== 'save';
    const fileProblems = await keepUploads(context, link, posted, draft);
    await saveDraft(db, link, sheet.query, draft);
    await markOpened(context, link, visit.requests);
    const read = sending ? readDraft(draft, sheet) : { problems: [] };
    const problems = [...read.problems, ...fileProblems];
    if (problems.length > 0) return show(reply.code(400), visit, { draft, problems });
    if (!sending) return goOn(reply, visit, 'saved', sheet.query);
    const count = await recordAnswers(context, link, sheet.query, {
      ...read,
      fileIds: draft.fileIds,
    });
    return count > 0
      ? goOn(reply, visit, 'received')
      : withVisit(refuseAsClosed)(reply.request, reply);
  }

  function refuseAsClosed(visit, request, reply) {
    return show(reply.code(409), visit, { problems: [{ name: 'part', error: 'partsClosed' }] });
  }

  async function post(visit, request, reply) {
    const unreadable = (status) => showNotice(reply.code(status), visit.wording, 'unreadable');
    if (Number(request.headers['content-length']) > MOST_BYTES) return unreadable(413);
    if (visit.sheet.parts.length === 0) return refuseAsClosed(visit, request, reply);
    const posted = await readPostedForm(request);
    if (!posted) return unreadable(400);
    if (posted.form.get('intent') === 'refer') return refer(reply, visit, posted.form);

    const draft = draftFrom(posted.form, visit.sheet);
    const stillAsked = ({ position }) => draft.parts.includes(position);
    // A form sent twice must not leave its values as the draft for other parts.
    if (draft.parts.length > 0 && !visit.sheet.parts.some(stillAsked))
      return refuseAsClosed(visit, request, reply);
    try {
      return await answer(reply, visit, posted, draft);
    } catch (error) {
      if (!outageOf(error)) throw error;
      return show(reply.code(503), visit, {
        draft,
        problems: [{ name: 'answer', error: 'unavailable' }],
      });
    }
  }

  app.get(
    '/answer/:token',
    optionsFor("The supplier's page"),
    withVisit((visit, { query }, reply) =>
      show(reply, visit, { notices: noticesFor(visit, query.done) }),
    ),
  );
  app.post(
    '/answer/:token',
    optionsFor('Send or save an answer, or name another contact'),
    withVisit(post),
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
