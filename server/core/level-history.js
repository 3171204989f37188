import { upsertAll } from '../platform/db/helpers.js';

const daysOf = (db, workspaceId) =>
  db.selectFrom('levelHistory').select(['date', 'level']).where('workspaceId', '=', workspaceId);

/** Stores the level with which a day ends, unless that is the level with which it began. */
export async function recordLevel(trx, workspaceId, date, level) {
  const before = await daysOf(trx, workspaceId)
    .where('date', '<', date)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (level !== (before?.level ?? null))
    return upsertAll(trx, 'levelHistory', [{ workspaceId, date, level }], ['workspaceId', 'date']);
  await trx
    .deleteFrom('levelHistory')
    .where('workspaceId', '=', workspaceId)
    .where('date', '=', date)
    .execute();
}

/** `{ date, level }` for each day on which the level changed, oldest first. */
export const levelHistory = (db, workspace) =>
  daysOf(db, workspace.id).where('date', '<=', workspace.assessedOn).orderBy('date').execute();
