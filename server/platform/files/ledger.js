import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql } from 'kysely';
import { upsertAll } from '../db/helpers.js';
import { knownMigrations } from '../db/migrate.js';
import { schemaOf } from '../db/schema.js';

// Pruning goes by a ledger of what this database stored, never by listing the store: a server that
// is started on the wrong, empty database then removes nothing.

/** Time for an upload to write its row, and for a running backup to read the file. */
const GRACE_MS = 86_400_000;
const PAGE = 500;

let schema;

/** Enters a file that is about to be stored. Waits if the same bytes are just being removed. */
export const enterInLedger = (db, sha256) =>
  upsertAll(db, 'storedFiles', [{ sha256, unusedSince: null }], ['sha256']);

async function isInUse() {
  const { fileHolders, erasable } = await (schema ??= knownMigrations().then(schemaOf));
  const holds = (table) =>
    sql`exists (select 1 from ${sql.table(table)} where "fileKey" = "storedFiles"."sha256"
      ${erasable.includes(table) ? sql`and "erasedAt" is null` : sql``})`;
  return sql`(${sql.join(fileHolders.map(holds), sql` or `)})`;
}

const mark = (db, rows, unusedSince) =>
  rows.length > 0 &&
  db
    .updateTable('storedFiles')
    .set({ unusedSince })
    .where(
      'sha256',
      'in',
      rows.map(({ sha256 }) => sha256),
    )
    .execute();

/** The ledger's row stays locked until the file is gone, so a new upload of it comes after. */
const remove = ({ db, files }, sha256, unusedBefore) =>
  db.transaction().execute(async (trx) => {
    const stillUnused = await trx
      .deleteFrom('storedFiles')
      .where('sha256', '=', sha256)
      .where('unusedSince', '<', unusedBefore)
      .returning('sha256')
      .executeTakeFirst();
    if (stillUnused) await files.remove(sha256);
  });

/** Removes each file that no row has held for a day. */
export async function pruneFiles(context) {
  const { db, clock } = context;
  const [inUse, unusedBefore] = [await isInUse(), clock.instant(-GRACE_MS)];
  const pageAfter = (sha256) =>
    db
      .selectFrom('storedFiles')
      .select(['sha256', 'unusedSince', inUse.as('inUse')])
      .where('sha256', '>', sha256)
      .orderBy('sha256')
      .limit(PAGE)
      .execute();
  for (let page = await pageAfter(''); page.length; page = await pageAfter(page.at(-1).sha256)) {
    const usedAgain = page.filter((row) => row.inUse && row.unusedSince);
    const newlyUnused = page.filter((row) => !row.inUse && !row.unusedSince);
    const due = page.filter(
      (row) => !row.inUse && row.unusedSince && row.unusedSince < unusedBefore,
    );
    await mark(db, usedAgain, null);
    await mark(db, newlyUnused, clock.instant());
    for (const { sha256 } of due) await remove(context, sha256, unusedBefore);
    await letOthersRun();
  }
}
