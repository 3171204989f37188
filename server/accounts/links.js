import { WEBSITE_ROOT } from '@packaging-tracker/rules/website';
import { Refusal } from '../platform/errors.js';
import { hashSecret, newId, newSecret } from '../platform/ids.js';

const HOUR_MS = 3_600_000;

/** Each purpose is also the name of its link's page. */
const LIFETIMES_MS = { setup: 24 * HOUR_MS, invitation: 7 * 24 * HOUR_MS, reset: HOUR_MS };

export const linkEnded = () => new Refusal(404, 'accounts:errors.link_ended');

/** A single-use link: its `url`, which is known only now, and the `row` to hand to `storeLink`. */
export function newLink({ config, clock }, purpose) {
  const token = newSecret();
  const expiresAt = clock.instant(LIFETIMES_MS[purpose]);
  return {
    url: `${config.publicUrl}${WEBSITE_ROOT}/${purpose}/${token}`,
    row: { id: newId(), hash: hashSecret(token), purpose, expiresAt },
  };
}

export const storeLink = (db, row) => db.insertInto('accountLinks').values(row).execute();

const isLive = (clock, purpose, token) => (is) =>
  is.and({ hash: hashSecret(token), purpose }).and('expiresAt', '>', clock.instant());

/** Reads a link and changes nothing, since a mail scanner opens it first. */
export const requireLink = ({ db, clock }, purpose, token) =>
  db
    .selectFrom('accountLinks')
    .selectAll()
    .where(isLive(clock, purpose, token))
    .executeTakeFirstOrThrow(linkEnded);

/** Uses a link up, in the transaction that does its work. Of two at once, one is refused. */
export const spendLink = ({ db, clock }, purpose, token) =>
  db
    .deleteFrom('accountLinks')
    .where(isLive(clock, purpose, token))
    .returningAll()
    .executeTakeFirstOrThrow(linkEnded);

/** Ends the links whose columns have these values, and gives them. */
export const endLinks = (db, values) =>
  db
    .deleteFrom('accountLinks')
    .where((is) => is.and(values))
    .returningAll()
    .execute();

/** An invitation stays listed for a while after it lapses, so that it can be sent again. */
export const sweepLinks = ({ db, clock }) =>
  db
    .deleteFrom('accountLinks')
    .where('expiresAt', '<', clock.instant(-30 * 24 * HOUR_MS))
    .execute();
