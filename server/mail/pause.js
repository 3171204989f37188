import { precompiled } from '../platform/db/helpers.js';
import { installationValue } from '../platform/installation.js';

const NAME = 'mail-pause';
const FIRST_PAUSE_MS = 15_000;
export const LONGEST_WAIT_MS = 15 * 60_000;

function inForce(value, clock) {
  const { until, startedAt } = JSON.parse(value ?? '{}');
  return (
    until > clock.instant() &&
    // One that ends further off than any pause means that the clock was set back.
    until <= clock.instant(LONGEST_WAIT_MS) &&
    // A server that has started since may have mended settings.
    startedAt > performance.timeOrigin
  );
}

export const isPaused = async ({ db, clock }) => inForce(await installationValue(db, NAME), clock);

const lockRows = precompiled((trx) =>
  trx
    .insertInto('facts')
    .values({ name: NAME, value: '{}' })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: NAME }))
    .returning('value'),
);

/** Takes the queue's lock until the transaction ends. Gives the stored pause. */
export const lockQueue = async (trx) => (await lockRows(trx))[0].value;

const storeText = precompiled((db, value) =>
  db.updateTable('facts').set({ value }).where('name', '=', NAME),
);

const store = (db, pause) => storeText(db, JSON.stringify(pause));

/** Stops all sending, on every server, for twice as long as the last time. */
export async function pauseQueue({ db, clock }) {
  const stored = await lockQueue(db);
  if (inForce(stored, clock)) return;
  const { lengthMs: last = FIRST_PAUSE_MS / 2 } = JSON.parse(stored);
  const lengthMs = Math.min(LONGEST_WAIT_MS, 2 * last);
  await store(db, { until: clock.instant(lengthMs), startedAt: Date.now(), lengthMs });
}

/** A mail got through, so the next pause is a short one again. One in force runs its course. */
export async function forgetPause({ db, clock }) {
  if (!inForce(await lockQueue(db), clock)) await store(db, {});
}
