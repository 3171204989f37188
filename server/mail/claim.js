import { precompiled } from '../platform/db/helpers.js';
import { isQueued } from './outbox.js';
import { isPaused, lockQueue, LONGEST_WAIT_MS } from './pause.js';

/** Microsoft 365 allows three for a mailbox. All servers together keep to it. */
export const MOST_CONNECTIONS = 3;
export const LEASE_MS = 12_000;

// Leases run on real time: moving the sandbox's clock must not free a mail that is being sent.
const realNow = (ms = 0) => new Date(Date.now() + ms).toISOString();
export const leaseEnd = () => realNow(LEASE_MS);

const mailCount = (db) => db.selectFrom('mails').select(({ fn }) => fn.countAll().as('count'));
const leasedAt = precompiled((db, now) => mailCount(db).where('leasedUntil', '>=', now));
const offeredBetween = precompiled((db, from, to) =>
  mailCount(db).where((is) => is.between('offeredAt', from, to)),
);

/** How many more mails may be handed over now. Saving them as files has no rate. */
async function room(context) {
  const { db, clock, config } = context;
  const [{ count: connections }] = await leasedAt(db, realNow());
  if (!config.smtpUrl) return MOST_CONNECTIONS - connections;
  if (await isPaused(context)) return 0;
  // A second ahead, since the clocks of several servers differ a little.
  const [lastMinute] = await offeredBetween(db, clock.instant(-60_000), clock.instant(1000));
  return Math.min(MOST_CONNECTIONS - connections, config.mailPerMinute - lastMinute.count);
}

/** The least tried go first, so that no one mail can hold up the others. */
const dueMails = precompiled((db, now, dueBy, longestWaitEnds) =>
  db
    .selectFrom('mails')
    .select('id')
    .where(isQueued)
    .where((is) => is('leasedUntil', 'is', null).or('leasedUntil', '<', now))
    // A retry further off than any wait means that the clock was set back.
    .where((is) => is('retryAt', '<=', dueBy).or('retryAt', '>', longestWaitEnds))
    .orderBy('rank')
    .orderBy('attempts')
    .orderBy('id')
    .limit(MOST_CONNECTIONS),
);

async function nextMailIds(context, dueBy, most) {
  const due = await dueMails(context.db, realNow(), dueBy, context.clock.instant(LONGEST_WAIT_MS));
  if (due.length === 0) return [];
  return due.slice(0, Math.max(0, Math.min(most, await room(context)))).map(({ id }) => id);
}

const lease = precompiled((trx, ids, leasedUntil, offeredAt) =>
  trx
    .updateTable('mails')
    .set((column) => ({ attempts: column('attempts', '+', 1), leasedUntil, offeredAt }))
    .where('id', 'in', ids)
    .where(isQueued)
    .returningAll(),
);

/** Leases up to `most` of the mails that were due by an instant, within the limits of the sender. */
export async function claimMails(context, dueBy, most) {
  // Most turns find nothing to do, and then take no lock.
  if ((await nextMailIds(context, dueBy, most)).length === 0) return [];
  return context.db.transaction().execute(async (trx) => {
    await lockQueue(trx);
    const ids = await nextMailIds({ ...context, db: trx }, dueBy, most);
    return ids.length === 0 ? [] : lease(trx, ids, leaseEnd(), context.clock.instant());
  });
}
