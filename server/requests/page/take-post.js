import { outageOf } from '../../platform/errors.js';
import { markOpened, recordAnswers, referElsewhere, saveDraft } from '../answering.js';
import { findLink } from '../links.js';
import { addUploads, MOST_BYTES, readPostedForm } from './posted-form.js';
import { draftFrom, inputNames, readDraft, readReferral, tickedIn } from './typed.js';
import { addressOf } from './view.js';
import { loadVisit, showNotice, showVisit } from './visit.js';

/** Buttons that save the draft and stay at the list of parts, with the pages that each turns. */
const LIST_BUTTONS = new Map([
  ['all', 0],
  ['none', 0],
  ['next', 1],
  ['previous', -1],
]);

const goOn = (reply, visit, query) => reply.redirect(addressOf(visit, query), 303);

async function refer(context, reply, visit, form) {
  const { texts, contact, problems } = readReferral(form);
  await markOpened(context, visit.link, visit.requests);
  if (problems.length === 0) {
    if (await referElsewhere(context, visit.link, contact))
      return goOn(reply, visit, 'done=referred');
    problems.push({ name: 'contactName', error: 'tooManyReferrals' });
  }
  const draft = { ...visit.draft, texts: { ...visit.draft.texts, ...texts } };
  return showVisit(context, reply.code(400), { ...visit, draft }, { problems });
}

/** Turns to the first page that has a problem, and leaves those of later pages for the next try. */
function showProblems(context, reply, visit, problems) {
  const { pages, questions } = visit.sheet;
  const asked = new Set(inputNames(questions));
  const on = (page) => {
    const shown = new Set(inputNames(page.questions));
    return problems.filter(({ name }) => shown.has(name) || !asked.has(name));
  };
  const page = [visit.page, ...pages].find((one) => on(one).length > 0);
  return showVisit(context, reply.code(400), { ...visit, page }, { problems: on(page) });
}

async function refuseAsClosed(context, reply, { link, wording, browserLanguage }) {
  const current = await findLink(context.db, 'id', link.id);
  const visit = await loadVisit(context, current, { wording, browserLanguage });
  const problems = [{ name: 'part', error: 'partsClosed' }];
  return showVisit(context, reply.code(409), visit, { problems });
}

async function saveOrSend(context, reply, visit, posted) {
  const { link, sheet, page, draft } = visit;
  const intent = posted.form.get('intent');
  const sending = intent !== 'save' && !LIST_BUTTONS.has(intent);
  const fileProblems = addUploads(posted, draft);
  await saveDraft(context.db, link, draft);
  await markOpened(context, link, visit.requests);

  const read = sending ? readDraft(draft, sheet) : { problems: [] };
  const problems = [...read.problems, ...fileProblems];
  if (problems.length > 0) return showProblems(context, reply, visit, problems);
  if (LIST_BUTTONS.has(intent))
    return goOn(reply, visit, `page=${page.number + LIST_BUTTONS.get(intent)}&done=listed#part`);
  if (!sending) return goOn(reply, visit, `page=${page.number}&done=saved`);

  const count = await recordAnswers(context, link, { ...read, fileIds: draft.fileIds });
  return count > 0 ? goOn(reply, visit, 'done=received') : refuseAsClosed(context, reply, visit);
}

/** Acts on a posted form, and answers with the next page to see. */
export async function takePost(context, reply, visit, request) {
  const unreadable = (status) => showNotice(reply.code(status), visit.wording, 'unreadable');
  if (Number(request.headers['content-length']) > MOST_BYTES) return unreadable(413);
  if (!visit.page) return refuseAsClosed(context, reply, visit);
  const posted = await readPostedForm(context, visit.link, request);
  if (!posted) return unreadable(400);
  if (posted.form.get('intent') === 'refer') return refer(context, reply, visit, posted.form);

  // A form sent twice must not leave its values as the draft for other parts.
  const ticked = tickedIn(posted.form);
  if (ticked.size > 0 && !visit.sheet.waiting.some(({ position }) => ticked.has(position)))
    return refuseAsClosed(context, reply, visit);

  const typed = { ...visit, draft: draftFrom(posted.form, visit) };
  try {
    return await saveOrSend(context, reply, typed, posted);
  } catch (error) {
    if (!outageOf(error)) throw error;
    const problems = [{ name: 'answer', error: 'unavailable' }];
    return showVisit(context, reply.code(503), typed, { problems });
  }
}
