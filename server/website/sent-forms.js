import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../platform/errors.js';
import { hashSecret } from '../platform/ids.js';

const REMEMBERED_MS = 3_600_000;
const POLL_MS = 100;
const MOST_POLLS = 300;

const claim = ({ db, clock }, hash) =>
  db
    .insertInto('sentForms')
    .values({ hash, sentAt: clock.instant() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('hash')
    .executeTakeFirst();

async function actAndRemember({ db, log }, hash, act) {
  let outcome;
  try {
    return (outcome = await act());
  } finally {
    // A form that was refused may be sent again. This note's failure must not hide what happened.
    const query = outcome?.location
      ? db.updateTable('sentForms').set({ location: outcome.location })
      : db.deleteFrom('sentForms');
    await query
      .where('hash', '=', hash)
      .execute()
      .catch((err) => log.warn({ err }, "a form's outcome was not stored"));
  }
}

/**
 * Runs `act`, which gives `{ location }`, once however often the same form arrives. A repeat waits
 * for the first and is led to the same place. Each drawing of a page has its own CSRF token, so
 * only a true repeat has the same address and body.
 */
export async function actOnce(context, { url, body, caller }, act) {
  const hash = hashSecret(JSON.stringify([caller.sessionId, url, body]));
  for (let polls = 0; polls < MOST_POLLS; polls += 1) {
    const first = await context.db
      .selectFrom('sentForms')
      .select('location')
      .where('hash', '=', hash)
      .executeTakeFirst();
    if (first?.location) return first;
    if (!first && (await claim(context, hash))) return actAndRemember(context, hash, act);
    await sleep(POLL_MS);
  }
  throw new Refusal(409, 'website:errors.still_working');
}

export const sweepSentForms = ({ db, clock }) =>
  db.deleteFrom('sentForms').where('sentAt', '<', clock.instant(-REMEMBERED_MS)).execute();
