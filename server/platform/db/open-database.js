import path from 'node:path';
import { Kysely, sql } from 'kysely';
import { InputError, outageOf } from '../errors.js';
import { migrateSessionsFile } from './sessions-file.js';

const answers = (db) => sql`select 1`.execute(db);

async function openSqlite({ dataDir, lockWaitMs }, name, prepare) {
  const file = path.join(dataDir, name);
  const { sqliteDialect } = await import('./sqlite-dialect.js');
  const db = new Kysely({ dialect: sqliteDialect(file, lockWaitMs) });
  await prepare(db).catch((error) => {
    const outage = outageOf(error);
    const fix = outage
      ? `${outage.code === 'disk_full' ? 'The disk is full. ' : ''}Check that its disk has room`
      : 'Check DATA_DIR and who owns the file, or restore a backup';
    throw new InputError(`${file} cannot be opened (${error.message || error.code}). ${fix}.`);
  });
  return db;
}

async function openPostgres(config, log) {
  const { postgresDialect } = await import('./postgres-dialect.js');
  const db = new Kysely({ dialect: postgresDialect(config, log) });
  await answers(db).catch((error) => {
    if (error instanceof InputError) throw error;
    throw new InputError(
      `PostgreSQL cannot be opened (${error.message || error.code}). Check that it runs, that the database exists, and DATABASE_URL.`,
    );
  });
  return db;
}

export const openDatabase = (config, log) =>
  config.databaseUrl ? openPostgres(config, log) : openSqlite(config, 'tracker.sqlite', answers);

/** Null on PostgreSQL, which needs none. */
export const openSessionsFile = async (config) =>
  config.databaseUrl ? null : openSqlite(config, 'sessions.sqlite', migrateSessionsFile);
