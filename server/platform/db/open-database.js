import path from 'node:path';
import { Kysely, sql } from 'kysely';
import { InputError, outageOf } from '../errors.js';

const sqliteFile = (config) => path.join(config.dataDir, 'tracker.sqlite');

function advice(config, error) {
  const cause = error.message || error.code;
  if (config.databaseUrl)
    return `PostgreSQL cannot be opened (${cause}). Check that it runs, that the database exists, and DATABASE_URL.`;
  const fix = outageOf(error)
    ? 'Check that its disk has room'
    : 'Check DATA_DIR and who owns the file, or restore a backup';
  return `${sqliteFile(config)} cannot be opened (${cause}). ${fix}.`;
}

export async function openDatabase(config, log) {
  const { databaseUrl, lockWaitMs } = config;
  const dialect = databaseUrl
    ? (await import('./postgres-dialect.js')).postgresDialect(databaseUrl, lockWaitMs, log)
    : (await import('./sqlite-dialect.js')).sqliteDialect(sqliteFile(config), lockWaitMs);
  const db = new Kysely({ dialect });
  await sql`select 1`.execute(db).catch((error) => {
    throw new InputError(advice(config, error));
  });
  return db;
}
