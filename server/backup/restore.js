import { insertAll } from '../platform/db/helpers.js';
import {
  appliedMigrations,
  applyMigrations,
  knownMigrations,
  refuseNewer,
} from '../platform/db/migrate.js';
import { schemaOf } from '../platform/db/schema.js';
import { moveSessionsToFile } from '../platform/db/sessions-file.js';
import { InputError } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { fileEntry, tableEntry } from './format.js';

const ROWS_PER_WRITE = 2000;
// What a server that was merely started leaves behind.
const BOOKKEEPING = ['facts', 'rateCounts', 'accountLinks'];

/** Our tables in this database, provided that none holds anything. */
async function emptyTables(db) {
  const applied = await appliedMigrations(db);
  await refuseNewer(applied, 'The database');
  const { tables } = await schemaOf(applied.sort());
  for (const table of tables.filter((name) => !BOOKKEEPING.includes(name))) {
    if (await db.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
      throw new InputError(
        'There is data here already, and a restore never overwrites. Point DATA_DIR or DATABASE_URL at an empty place.',
      );
    }
  }
  return tables;
}

/** Only a line feed ends a row. `readline` also ends one at U+2028, which JSON leaves as it is. */
async function* linesOf(input) {
  let rest = '';
  for await (const text of input.setEncoding('utf8')) {
    const lines = (rest + text).split('\n');
    rest = lines.pop();
    yield* lines;
  }
  if (rest) yield rest;
}

async function loadTable(trx, table, input) {
  const rows = [];
  let count = 0;
  for await (const line of linesOf(input)) {
    count += 1;
    if (rows.push(JSON.parse(line)) === ROWS_PER_WRITE) await insertAll(trx, table, rows.splice(0));
  }
  await insertAll(trx, table, rows);
  return count;
}

/** Builds the schema as it was at the backup, loads the rows, and migrates from there. */
async function loadDatabase(trx, backup) {
  await applyMigrations(trx, []);
  for (const table of (await emptyTables(trx)).reverse())
    await trx.schema.dropTable(table).execute();
  await trx.deleteFrom('migrations').execute();
  await applyMigrations(trx, backup.migrations);
  let rows = 0;
  for (const table of backup.tables)
    rows += await loadTable(trx, table, await backup.read(tableEntry(table)));
  await applyMigrations(trx, await knownMigrations());
  // Phones may have synced changes that the backup lacks. A new epoch makes them start afresh.
  for (const { id } of await trx.selectFrom('workspaces').select('id').execute()) {
    await trx.updateTable('workspaces').set({ syncEpoch: newId() }).where('id', '=', id).execute();
  }
  return rows;
}

/** Only if no data came to be: a commit can succeed unheard, or another restore can win. */
async function takeBack({ db, files }, fileKeys) {
  await emptyTables(db);
  for (const fileKey of fileKeys) await files.remove(fileKey);
}

/** Restores a checked backup into empty storage, all or nothing. */
export async function restore(storage, backup) {
  const { db, files, log } = storage;
  await emptyTables(db);
  // They would be left from a database that was deleted.
  await storage.sessionsFile?.deleteFrom('sessions').execute();
  const thereBefore = new Set();
  for await (const fileKey of files.keys()) thereBefore.add(fileKey);
  const added = [];
  try {
    for (const fileKey of backup.fileKeys) {
      if (!thereBefore.has(fileKey)) added.push(fileKey);
      await files.put(await backup.read(fileEntry(fileKey)));
    }
    const rows = await db.transaction().execute((trx) => loadDatabase(trx, backup));
    await moveSessionsToFile(storage).catch((err) =>
      log.warn({ err }, 'the sessions will be put in place at the next start'),
    );
    return { rows, files: backup.fileKeys.length };
  } catch (error) {
    await takeBack(storage, added).catch((err) =>
      log.warn({ err }, 'the files that were restored so far stay in the store'),
    );
    throw error;
  }
}
