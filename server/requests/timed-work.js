import { isOpen, nextReminderAt } from '@packaging-tracker/rules/requests/states';
import { discardMail, sendSoon } from '../mail/outbox.js';
import { groupBy } from '../platform/db/helpers.js';
import { changePortfolio } from '../core/change.js';
import { stillNeeded } from './gaps.js';
import { inTurns } from './in-turns.js';
import { reminderLetter } from './letters.js';
import {
  findLink,
  invitationOf,
  mailSupplier,
  reminderTopic,
  tellAuthor,
  updateLink,
} from './links.js';
import {
  advance,
  readRequest,
  recordOnParts,
  requestRows,
  requestsOfLink,
  saveRequests,
  stateIsOpen,
  withEvent,
} from './rows.js';
import { wordingFor } from './wording.js';

/** Expires what fell due, dated when it fell due however late this runs. */
export async function expireRequests(change) {
  const open = requestRows(change.trx)
    .where('workspaceId', '=', change.workspaceId)
    .where(stateIsOpen);
  const due = await open.where('dueAt', '<=', change.now).execute();
  for (const [linkId, rows] of groupBy(due, (row) => row.linkId)) {
    const link = await findLink(change.trx, 'id', linkId);
    const expired = rows.map((row) => advance(readRequest(row), 'expire', change.now));
    const missed = await stillNeeded(change.trx, expired);
    const overdueIds = new Set(missed.map(({ id }) => id));
    for (const request of expired) request.overdue = overdueIds.has(request.id) ? 1 : null;
    for await (const some of inTurns(expired)) await saveRequests(change, link, some);
    recordOnParts(change, link, 'request_expired', expired);
    if (missed.length > 0) await tellAuthor(change.context, link, 'expired', missed);
  }
  const next = await open.orderBy('dueAt').limit(1).executeTakeFirst();
  if (next) change.wakeAt(next.dueAt);
}

async function remind(change, linkId) {
  const { trx, context, now } = change;
  const link = await findLink(trx, 'id', linkId);
  // Another server came first, or the requests have just expired.
  if (!link.remindAt || link.remindAt > now) return;
  const open = (await requestsOfLink(trx, linkId)).filter(({ state }) => isOpen(state));
  await updateLink(trx, link, { remindAt: open.length > 0 ? nextReminderAt(open[0], now) : null });
  const needed = await stillNeeded(trx, open);
  const topic = reminderTopic(link);
  await discardMail(context, topic);
  if (needed.length === 0) return;
  const invitation = invitationOf(context, link);
  await mailSupplier(context, link, reminderLetter(wordingFor(link), needed, invitation), {
    topic,
  });
  const reminded = new Set(needed.map(({ id }) => id));
  await saveRequests(
    change,
    link,
    open.filter(({ id }) => reminded.has(id)).map((request) => withEvent(request, 'reminded', now)),
  );
}

/** One reminder a link. After a long outage that is the latest one, not each that was missed. */
export async function sendReminders(context) {
  const due = await context.db
    .selectFrom('answerLinks')
    .select(['id', 'workspaceId'])
    .where('remindAt', '<=', context.clock.instant())
    .execute();
  for (const { id, workspaceId } of due)
    await changePortfolio(context, workspaceId, (change) => remind(change, id));
  sendSoon(context);
}

export async function reportUndelivered(context, mailId) {
  const link = await findLink(context.db, 'mailId', mailId);
  if (!link) return;
  const requests = await requestsOfLink(context.db, link.id);
  const open = requests.filter(({ state }) => isOpen(state));
  if (open.length > 0)
    await tellAuthor(context, link, 'undelivered', open, { email: link.contactEmail });
}
