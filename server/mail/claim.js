import { isQueued } from './outbox.js';
import { isPaused, lockQueue, LONGEST_WAIT_MS } from './pause.js';

/** Microsoft 365 allows three for a mailbox. All servers together keep to it. */
export const MOST_CONNECTIONS = 3;
export const LEASE_MS = 12_000;

// Leases run on real time: moving the sandbox's clock must not free a mail that is being sent.
const realNow = (ms = 0) => new Date(Date.now() + ms).toISOString();
export const leaseEnd = () => realNow(LEASE_MS);

async function countMails(db, condition) {
  const { count } = await db
    .selectFrom('mails')
    .select(({ fn }) => fn.countAll().as('count'))
    .where(condition)
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** How many more mails may be handed over now. Saving them as files has no rate. */
async function room(context) {
  const { db, clock, config } = context;
  const connections = await countMails(db, (is) => is('leasedUntil', '>=', realNow()));
  if (!config.smtpUrl) return MOST_CONNECTIONS - connections;
  if (await isPaused(context)) return 0;
  const lastMinute = await countMails(db, (is) =>
    // A second ahead, since the clocks of several servers differ a little.
    is.between('offeredAt', clock.instant(-60_000), clock.instant(1000)),
  );
  return Math.min(MOST_CONNECTIONS - connections, config.mailPerMinute - lastMinute);
}

/** The least tried go first, so that no one mail can hold up the others. */
async function nextMailIds(context, dueBy, most) {
  const { db, clock } = context;
  const due = await db
    .selectFrom('mails')
    .select('id')
    .where(isQueued)
    .where((is) => is('leasedUntil', 'is', null).or('leasedUntil', '<', realNow()))
    // A retry further off than any wait means that the clock was set back.
    .where((is) => is('retryAt', '<=', dueBy).or('retryAt', '>', clock.instant(LONGEST_WAIT_MS)))
    .orderBy('rank')
    .orderBy('attempts')
    .orderBy('id')
    .limit(most)
    .execute();
  return due.slice(0, due.length && Math.max(0, await room(context))).map(({ id }) => id);
}

/** Leases up to `most` of the mails that were due by an instant, within the limits of the sender. */
export async function claimMails(context, dueBy, most) {
  // Most turns find nothing to do, and then take no lock.
  if ((await nextMailIds(context, dueBy, most)).length === 0) return [];
  return context.db.transaction().execute(async (trx) => {
    await lockQueue(trx);
    const ids = await nextMailIds({ ...context, db: trx }, dueBy, most);
    if (ids.length === 0) return [];
    return trx
      .updateTable('mails')
      .set((column) => ({
        attempts: column('attempts', '+', 1),
        leasedUntil: leaseEnd(),
        offeredAt: context.clock.instant(),
      }))
      .where('id', 'in', ids)
      .where(isQueued)
      .returningAll()
      .execute();
  });
}
