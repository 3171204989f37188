import path from 'node:path';
import { Kysely } from 'kysely';

export const sqliteFile = (config) => path.join(config.dataDir, 'tracker.sqlite');

export async function openDatabase(config, log) {
  const { databaseUrl, lockWaitMs } = config;
  const dialect = databaseUrl
    ? (await import('./postgres-dialect.js')).postgresDialect(databaseUrl, lockWaitMs, log)
    : (await import('./sqlite-dialect.js')).sqliteDialect(sqliteFile(config), lockWaitMs);
  return new Kysely({ dialect });
}
