import { filesOfLink } from '../evidence-files.js';
import { requestsOfLink } from '../rows.js';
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
  const sheet = planSheet(requests, now);
  return {
    link,
    requests,
    now,
    sheet,
    page: sheet.pages[page - 1] ?? sheet.pages[0],
    draft: JSON.parse(link.draft) ?? { texts: { email: link.contactEmail } },
    wording,
    browserLanguage,
    sendsMail: Boolean(config.smtpUrl),
  };
}

export function showNotice(reply, wording, name, notices = []) {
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

/** What to say at the top, where `done` names what the visitor has just done. */
export function noticesFor({ wording: { t, day }, sheet, requests, draft, sendsMail }, done) {
  const count = sheet.waiting.length;
  const answered = requests.some(({ answer }) => answer);
  const justAnswered = answered && done === 'received';
  return [
    ['saved', 'referred'].includes(done) && t(`page.${done}`),
    justAnswered && t(sendsMail ? 'page.received' : 'page.receivedNoMail'),
    answered && count > 0 && (justAnswered || !done) && t('page.remaining', { count }),
    !done && count > 0 && draft.savedAt && t('page.draftFound', { date: day(draft.savedAt) }),
  ].filter(Boolean);
}

/** The form, or why there is none. */
export async function showVisit({ db }, reply, visit, { problems = [], notices = [] }) {
  const { wording, page, link, requests } = visit;
  if (!page) return showNotice(reply, wording, closedReason(requests), notices);
  const files = await filesOfLink(db, link);
  return sendPage(reply, './form', wording, formView({ ...visit, files, problems, notices }));
}
