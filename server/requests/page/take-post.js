import { takesCorrection } from '@packaging-tracker/rules/requests/states';
import { outageOf } from '../../platform/errors.js';
import { markOpened, recordAnswers, referElsewhere, replaceDraft } from '../answering.js';
import { withLastAnswer } from './last-answers.js';
import { mergeDraft, ownDraft, seenAfterSaving, ticksIn } from './merge-draft.js';
import { MOST_BYTES, readPostedForm, sortUploads } from './posted-form.js';
import { readDraft } from './read-draft.js';
import { goOn, refuseAsClosed, showProblems, tellScript } from './replies.js';
import { readSeen, seenOf, UNSAVED } from './seen.js';
import { planSheet } from './sheet.js';
import { readReferral } from './typed.js';
import { reloadVisit, showNotice, showVisit } from './visit.js';

const PAGE_TURNS = { next: 1, previous: -1 };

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

async function send(context, reply, visit, { intent, closedCount }) {
  const { problems, unweighed, unused, ...answer } = readDraft(visit.draft, visit.sheet);
  if (problems.length > 0) return showProblems(context, reply.code(400), visit, problems);
  if (unweighed.length > 0 && intent !== 'confirm')
    return showVisit(context, reply.code(400), visit, { unweighed });

  const round = (JSON.parse(visit.link.draft)?.round ?? 0) + 1;
  const nextDraft = { round, texts: { ...unused, ...answer.respondent } };
  const { answered, ...others } = await recordAnswers(context, visit.link, {
    ...answer,
    nextDraft,
  });
  if (answered + others.corrected + others.repeated === 0)
    return refuseAsClosed(context, reply, visit);
  const counts = Object.entries({ ...others, closed: others.closed + closedCount });
  const query = [
    ['done', answered > 0 ? 'received' : 'sent'],
    ...counts.filter(([, count]) => count),
  ];
  return goOn(reply, visit, new URLSearchParams(query));
}

/** What a button does to the draft, besides saving it. */
function afterButton(draft, intent, { sheet, lastAnswers }) {
  if (intent === 'all') return { ...draft, parts: undefined };
  if (intent === 'none') return { ...draft, parts: [] };
  const alike = lastAnswers.find(([{ part }]) => intent === `repeat-${part.position}`);
  return alike ? withLastAnswer(draft, alike, sheet) : draft;
}

const pageAfter = (page, intent) =>
  page.number + (Object.hasOwn(PAGE_TURNS, intent) ? PAGE_TURNS[intent] : 0);

/** A form about parts that have been answered since. It stays out of the draft for the others. */
function correct(context, reply, visit, post) {
  const { intent, own, uploaded } = post;
  if (post.inBackground) return tellScript(context, reply, visit, post, { progress: 'answered' });
  const draft = { ...afterButton(own, intent, visit), round: UNSAVED };
  const page = visit.sheet.pages[pageAfter(visit.page, intent) - 1] ?? visit.page;
  const typed = { ...visit, draft, page, isCorrection: true };
  return post.sending && uploaded.problems.length === 0
    ? send(context, reply, typed, post)
    : showVisit(context, reply.code(409), typed, { problems: uploaded.problems });
}

async function saveOrSend(context, reply, visit, post) {
  const { intent, own, seen, uploaded, sending } = post;
  const merged = mergeDraft(visit, own, seen, post);
  const draft = afterButton(merged.draft, intent, visit);
  if (!(await replaceDraft(context.db, visit.link, draft)))
    return act(context, reply, await reloadVisit(context, visit), post);
  await markOpened(context, visit.link, visit.requests);

  const { clashes, differs } = merged;
  if (post.inBackground) {
    const progress = clashes.length > 0 ? 'clash' : differs ? 'merged' : 'saved';
    return tellScript(context, reply, visit, post, {
      progress,
      seen: seenAfterSaving(seen, own, merged),
    });
  }
  const typed = { ...visit, draft, isRenewal: false };
  // Nothing is sent that the sender has not had on screen.
  if (clashes.length > 0 || (sending && differs)) {
    return showProblems(context, reply.code(409), typed, [
      { name: 'answer', error: 'changedElsewhere' },
      ...clashes.map((clash) => ({ ...clash, error: 'clash' })),
      ...uploaded.problems,
    ]);
  }
  if (uploaded.problems.length > 0) {
    const others = sending ? readDraft(draft, visit.sheet).problems : [];
    const status = uploaded.problems.some(({ error }) => error === 'unavailable') ? 503 : 400;
    return showProblems(context, reply.code(status), typed, [...others, ...uploaded.problems]);
  }
  if (sending) return send(context, reply, typed, post);
  const place = { save: 'done=saved', language: 'done=translated' }[intent] ?? 'done=listed#part';
  return goOn(reply, visit, `page=${pageAfter(visit.page, intent)}&${place}`);
}

/** The visit as the posted form saw it: on its page, and with its parts that were answered since. */
function asPosted(visit, seen, isTicked) {
  const { requests, now } = visit;
  const waiting = new Set(visit.sheet.waiting);
  const asked = requests.filter(
    (request) =>
      waiting.has(request) || (isTicked(request.position) && takesCorrection(request, now)),
  );
  const corrects = asked.length > waiting.size;
  const sheet = corrects ? planSheet(requests, asked) : visit.sheet;
  const page = sheet.pages.find(({ parts }) => parts.at(-1).position >= seen.first);
  return { ...visit, sheet, page: page ?? sheet.pages.at(-1), corrects };
}

async function act(context, reply, current, posted) {
  const { form, seen, uploaded } = posted;
  const isTicked = ticksIn(form, seen);
  const visit = asPosted(current, seen, isTicked);
  const own = ownDraft(form, seen, visit.sheet, uploaded.fileIds);
  const ticked = new Set(visit.requests.map(({ position }) => position).filter(isTicked));
  const post = { ...posted, own, closedCount: ticked.size - own.parts.length };

  // What was typed for closed parts must not become the draft for the others.
  if (!visit.page || (own.parts.length === 0 && ticked.size > 0)) {
    return post.inBackground
      ? tellScript(context, reply, visit, post, { progress: 'closed' })
      : refuseAsClosed(context, reply, visit);
  }
  try {
    return await (visit.corrects ? correct : saveOrSend)(context, reply, visit, post);
  } catch (error) {
    if (!outageOf(error)) throw error;
    const draft = { ...own, texts: { ...visit.draft.texts, ...own.texts }, round: UNSAVED };
    const problems = [{ name: 'answer', error: 'unavailable' }];
    return showVisit(context, reply.code(503), { ...visit, draft }, { problems });
  }
}

/** Acts on a posted form, and answers with the next page to see. */
export async function takePost(context, reply, visit, request) {
  const unreadable = (status) => showNotice(reply.code(status), visit.wording, 'unreadable');
  if (Number(request.headers['content-length']) > MOST_BYTES) return unreadable(413);
  const isClosed = !visit.page && !visit.requests.some((one) => takesCorrection(one, visit.now));
  // A closed link keeps no more files.
  if (isClosed && request.isMultipart()) return refuseAsClosed(context, reply, visit);
  const posted = await readPostedForm(context, visit.link, request);
  if (!posted) return unreadable(400);
  const { form } = posted;
  const intent = form.get('intent') ?? 'send';
  if (intent === 'refer' && visit.page) return refer(context, reply, visit, form);

  return act(context, reply, visit, {
    form,
    intent,
    sending: ['send', 'confirm'].includes(intent),
    inBackground: intent === 'autosave',
    // A form with no fingerprint is taken to show the draft as it stands.
    seen: readSeen(form.get('seen')) ?? readSeen(seenOf(visit)),
    uploaded: sortUploads(posted),
  });
}
