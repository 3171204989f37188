import {
  PostgresAdapter,
  PostgresDriver,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';
import pg from 'pg';
import { isRead } from './helpers.js';

const CONNECTIONS_PER_POOL = 10;

// Counts and sums arrive as text otherwise.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function openPool(connectionString, lockWaitMs, log) {
  const pool = new pg.Pool({
    connectionString,
    max: CONNECTIONS_PER_POOL,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    lock_timeout: lockWaitMs,
  });
  // Without listeners, a connection that the database drops would end the process.
  pool.on('error', (error) => log.warn({ err: error }, 'lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDriver({ pool });
}

/** Reads have a pool of their own, or writes that wait for a long import would use up theirs. */
class Driver {
  constructor(newPool) {
    [this.readers, this.writers] = [newPool(), newPool()];
  }

  async init() {
    await Promise.all([this.readers.init(), this.writers.init()]);
  }

  async #runAlone(query) {
    const pool = isRead(query) ? this.readers : this.writers;
    const link = await pool.acquireConnection();
    return link.executeQuery(query).finally(() => pool.releaseConnection(link));
  }

  async acquireConnection() {
    const connection = {
      executeQuery: (query) => connection.link?.executeQuery(query) ?? this.#runAlone(query),
    };
    return connection;
  }

  async beginTransaction(connection, settings) {
    connection.pool = settings.accessMode === 'read only' ? this.readers : this.writers;
    connection.link = await connection.pool.acquireConnection();
    await connection.pool.beginTransaction(connection.link, settings);
  }

  commitTransaction({ pool, link }) {
    return pool.commitTransaction(link);
  }

  rollbackTransaction({ pool, link }) {
    return pool.rollbackTransaction(link);
  }

  async releaseConnection({ pool, link }) {
    if (link) await pool.releaseConnection(link);
  }

  async destroy() {
    await Promise.all([this.readers.destroy(), this.writers.destroy()]);
  }
}

export const postgresDialect = (connectionString, lockWaitMs, log) => ({
  createDriver: () => new Driver(() => openPool(connectionString, lockWaitMs, log)),
  createAdapter: () => new PostgresAdapter(),
  createQueryCompiler: () => new PostgresQueryCompiler(),
  createIntrospector: (db) => new PostgresIntrospector(db),
});
