import { Semaphore } from 'async-mutex';
import {
  CompiledQuery,
  PostgresAdapter,
  PostgresDriver,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';
import pg from 'pg';
import { isRead } from './helpers.js';
import { connectionOptions } from './postgres-tls.js';

const CONNECTIONS_PER_POOL = 10;
// A snapshot can be long. The other readers stay free for sign-ins, tokens and the health check.
const SNAPSHOTS_AT_ONCE = 7;

// Counts and sums arrive as text otherwise.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const locksRows = ({ sql }) => /^(insert|update|delete)/i.test(sql);

async function openPool(options, log) {
  const pool = new pg.Pool({ ...options, max: CONNECTIONS_PER_POOL, keepAlive: true });
  // Without listeners, a connection that the database drops would end the process.
  pool.on('error', (error) => log.warn({ err: error }, 'lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  const driver = new PostgresDriver({ pool });
  await driver.init();
  return driver;
}

/** Reads have a pool of their own, or writes that wait for a long import would use up theirs. */
class Driver {
  #snapshots = new Semaphore(SNAPSHOTS_AT_ONCE);

  constructor(config, log) {
    Object.assign(this, { config, log });
    // Set for each transaction, since PgBouncer refuses it at the start and shares sessions.
    this.beginWriting = CompiledQuery.raw(`begin; set local lock_timeout = ${config.lockWaitMs}`);
  }

  async init() {
    const options = await connectionOptions(this.config);
    this.readers = await openPool(options, this.log);
    this.writers = await openPool(options, this.log);
  }

  async #writeAlone(query) {
    const connection = {};
    try {
      await this.beginTransaction(connection, {});
      const result = await connection.link.executeQuery(query);
      await this.commitTransaction(connection);
      return result;
    } catch (error) {
      await this.rollbackTransaction(connection).catch(() => {});
      throw error;
    } finally {
      await this.releaseConnection(connection);
    }
  }

  async #runAlone(query) {
    if (locksRows(query)) return this.#writeAlone(query);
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
    const isSnapshot = settings.accessMode === 'read only';
    if (isSnapshot) [, connection.endTurn] = await this.#snapshots.acquire();
    connection.pool = isSnapshot ? this.readers : this.writers;
    connection.link = await connection.pool.acquireConnection();
    if (isSnapshot) await connection.pool.beginTransaction(connection.link, settings);
    else await connection.link.executeQuery(this.beginWriting);
  }

  commitTransaction({ pool, link }) {
    return pool.commitTransaction(link);
  }

  async rollbackTransaction({ pool, link }) {
    if (link) await pool.rollbackTransaction(link);
  }

  async releaseConnection({ pool, link, endTurn }) {
    endTurn?.();
    if (link) await pool.releaseConnection(link);
  }

  async destroy() {
    await Promise.all([this.readers.destroy(), this.writers.destroy()]);
  }
}

export const postgresDialect = (config, log) => ({
  createDriver: () => new Driver(config, log),
  createAdapter: () => new PostgresAdapter(),
  createQueryCompiler: () => new PostgresQueryCompiler(),
  createIntrospector: (db) => new PostgresIntrospector(db),
});
