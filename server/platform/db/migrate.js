import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { InputError } from '../errors.js';
import { isPostgres } from './helpers.js';

const FOLDER = new URL('../migrations/', import.meta.url);
const MIGRATION_LOCK = 20_250_040;

export const knownMigrations = async () =>
  (await readdir(FOLDER)).map((file) => file.replace('.js', '')).sort();

// PostgreSQL's codes for no privilege, no schema that the user may see, and a read-only database.
const NO_RIGHTS = ['42501', '3F000', '25006'];

function explainRights(error) {
  if (!NO_RIGHTS.includes(error.code)) throw error;
  throw new InputError(
    `The user in DATABASE_URL may not create or use the tables (${error.message}). Make that user the owner of a writable database, and of any tables in it: ALTER DATABASE name OWNER TO user.`,
  );
}

export async function appliedMigrations(db) {
  const exists = isPostgres(db)
    ? sql`select 1 where to_regclass('migrations') is not null`
    : sql`select 1 from sqlite_master where name = 'migrations'`;
  if ((await exists.execute(db)).rows.length === 0) return [];
  const rows = await db.selectFrom('migrations').select('name').execute().catch(explainRights);
  return rows.map(({ name }) => name);
}

export async function refuseNewer(names, what) {
  const known = await knownMigrations();
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) {
    throw new InputError(
      `${what} was written by a newer release of packaging-tracker (it has the change "${unknown}"). Upgrade packaging-tracker first.`,
    );
  }
}

async function pendingOf(db, wanted) {
  const applied = await appliedMigrations(db);
  await refuseNewer(applied, 'The database');
  return wanted.filter((name) => !applied.includes(name));
}

/** Applies, within a transaction, those of `wanted` that the database lacks. */
export async function applyMigrations(trx, wanted) {
  if (isPostgres(trx)) {
    await sql`set local lock_timeout = 0`.execute(trx);
    await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);
  }
  await sql`create table if not exists migrations (name text primary key)`
    .execute(trx)
    .catch(explainRights);
  for (const name of await pendingOf(trx, wanted)) {
    const { up } = await import(new URL(`${name}.js`, FOLDER));
    await Promise.resolve(up(trx)).catch(explainRights);
    await trx.insertInto('migrations').values({ name }).execute();
  }
}

/**
 * Brings the database up to date, all or nothing. Kysely's own migrator neither locks nor uses a
 * transaction on SQLite, where a command and a server may start at the same moment.
 */
export async function migrate(db) {
  const known = await knownMigrations();
  if ((await pendingOf(db, known)).length === 0) return;
  await db.transaction().execute((trx) => applyMigrations(trx, known));
}
