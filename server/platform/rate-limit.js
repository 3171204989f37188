import { sql } from 'kysely';
import { Refusal } from './errors.js';
import { hashSecret } from './ids.js';

// A limit is `{ key, most, windowMs }`. Counts live in the database, so all servers share them.

function tooMany(clock, resetsAt, messageKey) {
  const retryAfter = Math.max(1, Math.ceil((Date.parse(resetsAt) - clock.now()) / 1000));
  return new Refusal(429, messageKey, {
    values: { count: Math.ceil(retryAfter / 60) },
    retryAfter,
  });
}

/** Counts one use of a limit, and gives `{ count, resetsAt }`. */
export function countUse({ db, clock }, { key, windowMs }) {
  const resetsAt = clock.instant(windowMs);
  const over = sql`"rateCounts"."resetsAt" <= ${clock.instant()}`;
  return db
    .insertInto('rateCounts')
    .values({ key: hashSecret(key), count: 1, resetsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${over} then 1 else "rateCounts"."count" + 1 end`,
        resetsAt: sql`case when ${over} then ${resetsAt} else "rateCounts"."resetsAt" end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
}

/** Counts one use, and refuses it with a 429 when it is one too many. */
export async function spend(context, limit, messageKey = 'common:errors.too_many') {
  const { count, resetsAt } = await countUse(context, limit);
  if (count > limit.most) throw tooMany(context.clock, resetsAt, messageKey);
}

/** Refuses with a 429 when any of the limits is used up. Counts nothing. */
export async function refuseIfSpent({ db, clock }, limits, messageKey = 'common:errors.too_many') {
  const most = new Map(limits.map((limit) => [hashSecret(limit.key), limit.most]));
  const rows = await db
    .selectFrom('rateCounts')
    .selectAll()
    .where('key', 'in', [...most.keys()])
    .where('resetsAt', '>', clock.instant())
    .execute();
  const spent = rows.find((row) => row.count >= most.get(row.key));
  if (spent) throw tooMany(clock, spent.resetsAt, messageKey);
}

export const forgetUses = ({ db }, { key }) =>
  db.deleteFrom('rateCounts').where('key', '=', hashSecret(key)).execute();

export async function sweepRateCounts({ db, sessionsFile, clock }) {
  for (const place of [sessionsFile, db].filter(Boolean))
    await place.deleteFrom('rateCounts').where('resetsAt', '<=', clock.instant()).execute();
}
