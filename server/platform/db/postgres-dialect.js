import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Counts and sums arrive as text otherwise.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function postgresDialect(connectionString, lockWaitMs, log) {
  const pool = new pg.Pool({
    connectionString,
    max: 20,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    lock_timeout: lockWaitMs,
  });
  // Without listeners, a connection that the database drops would end the process.
  pool.on('error', (error) => log.warn({ err: error }, 'lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
