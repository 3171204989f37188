import { takesAnswer } from '@packaging-tracker/rules/requests/states';
import { filesOfLink } from '../evidence-files.js';
import { findLink } from '../links.js';
import { requestsOfLink } from '../rows.js';
import { loadLastAnswers, withLastAnswer } from './last-answers.js';
import { outcomesOf } from './outcomes.js';
import { sendPage } from './render.js';
import { planSheet } from './sheet.js';
import { formView } from './view.js';

/** All that is behind a link, as one page of the form sees it. */
export async function loadVisit(
  { db, clock, config },
  link,
  { wording, browserLanguage, page = 1 },
) {
  const [requests, now] = [await requestsOfLink(db, link.id), clock.instant()];
  const waiting = requests.filter((request) => takesAnswer(request, now));
  const sheet = planSheet(requests, waiting);
  const lastAnswers = await loadLastAnswers(db, link, sheet);
  const blank = { texts: { email: link.contactEmail } };
  // Filled in unasked only where it cannot be taken for the answer about another part.
  const isRenewal = !link.draft && lastAnswers[0]?.length === waiting.length;
  return {
    link,
    requests,
    now,
    sheet,
    page: sheet.pages[page - 1] ?? sheet.pages[0],
    draft:
      JSON.parse(link.draft) ?? (isRenewal ? withLastAnswer(blank, lastAnswers[0], sheet) : blank),
    lastAnswers,
    isRenewal,
    wording,
    browserLanguage,
    sendsMail: Boolean(config.smtpUrl),
  };
}

/** The same page, after what others have done since. */
export const reloadVisit = async (context, { link, wording, browserLanguage, page }) =>
  loadVisit(context, await findLink(context.db, 'id', link.id), {
    wording,
    browserLanguage,
    page: page?.number,
  });

export function showNotice(reply, wording, name) {
  const [title, text] = ['title', 'text'].map((key) => wording.t(`page.closed.${name}.${key}`));
  return sendPage(reply, './closed', wording, { title, notices: [], outcomes: [{ text }] });
}

function showClosed(reply, visit, notices) {
  const { wording } = visit;
  const outcomes = outcomesOf(visit);
  const [only] = outcomes.length === 1 ? outcomes : [];
  return sendPage(reply, './closed', wording, {
    t: wording.t,
    title: only?.title ?? wording.t('page.closed.severalTitle'),
    notices,
    outcomes: only ? [{ ...only, title: null }] : outcomes,
  });
}

/**
 * What to say at the top. `done` names what the visitor has just done, and after an answer the
 * counts say for how many of its parts that was a correction, a repeat or too late.
 */
export function noticesFor(visit, { done, corrected, repeated, closed }) {
  const { wording, sheet, requests, draft, sendsMail } = visit;
  const { t, day } = wording;
  const count = sheet.waiting.length;
  const answered = requests.some(({ answer }) => answer);
  const justSent = answered && ['received', 'sent'].includes(done);
  const isRange = requests.at(-1).position > requests[0].position;
  const howMany = (parts) => (isRange ? ` ${t('page.sent.parts', { parts })}` : '');
  return [
    ['saved', 'referred'].includes(done) && t(`page.${done}`),
    justSent && done === 'received' && t(sendsMail ? 'page.received' : 'page.receivedNoMail'),
    ...Object.entries(justSent ? { corrected, repeated, closed } : {}).map(
      ([fate, parts]) => parts > 0 && t(`page.sent.${fate}`) + howMany(parts),
    ),
    answered && count > 0 && (justSent || !done) && t('page.remaining', { count }),
    !done && count > 0 && draft.savedAt && t('page.draftFound', { date: day(draft.savedAt) }),
  ].filter(Boolean);
}

/** The form, or why there is none. */
export async function showVisit({ db }, reply, visit, { notices = [], ...shown }) {
  if (!visit.page) return showClosed(reply, visit, notices);
  const files = await filesOfLink(db, visit.link);
  return sendPage(reply, './form', visit.wording, formView({ ...visit, files, notices, ...shown }));
}
