import { setImmediate as letOthersRun, setTimeout as sleep } from 'node:timers/promises';
import { Mutex, withTimeout } from 'async-mutex';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isRead } from './helpers.js';

const LOCK_POLL_MS = 10;
const SPARE_READERS = 4;
const SLICE_MS = 15;
// A bulk write returns to the same index pages. A long read passes each once, and would only fill memory.
const CACHE_MB = { writer: 64, reader: 8 };

function connect(file, role) {
  const handle = new Database(file);
  handle.pragma('journal_mode = WAL');
  handle.pragma('synchronous = FULL');
  handle.pragma('foreign_keys = ON');
  handle.pragma(`cache_size = -${CACHE_MB[role] * 1024}`);
  // Bulk writes otherwise spill their statement journals into the shared temporary folder.
  handle.pragma('temp_store = MEMORY');
  handle.pragma('journal_size_limit = 67108864');
  handle.pragma('busy_timeout = 0');
  const statements = new LRUCache({
    maxSize: 2_000_000,
    sizeCalculation: (statement, sql) => sql.length + 1000,
    memoMethod: (sql) => handle.prepare(sql),
  });
  const schemaVersion = handle.prepare('pragma schema_version').pluck();
  return { handle, prepare: (sql) => statements.memo(sql), schemaVersion, schema: null };
}

/** By their names, a function from a row's values to the row: several times as quick as a loop. */
const rowMakers = new LRUCache({
  max: 1000,
  memoMethod(names) {
    const pairs = JSON.parse(names).map((name, at) => `${JSON.stringify(name)}: values[${at}]`);
    return new Function('values', `return { ${pairs} };`);
  },
});

const askForRowMaker = (statement) =>
  rowMakers.memo(JSON.stringify(statement.columns().map(({ name }) => name)));

/**
 * For a statement that has just run. Asking for its columns costs more than most queries, so they
 * are kept until a migration, in any process, changes the schema.
 */
function rowMakerOf(link, statement) {
  // Such a write has committed, and a failure now would have it tried again.
  if (!statement.readonly && !link.handle.inTransaction) return askForRowMaker(statement);
  const version = link.schemaVersion.get();
  if (version !== link.schema?.version) {
    link.schema = { version, makers: new WeakMap() };
    // The change may have come just after this query, so its columns are not kept.
    return askForRowMaker(statement);
  }
  const { makers } = link.schema;
  return makers.get(statement) ?? makers.set(statement, askForRowMaker(statement)).get(statement);
}

function rowsOf(link, statement, parameters) {
  const lists = statement.raw().all(parameters);
  return lists.length === 0 ? lists : lists.map(rowMakerOf(link, statement));
}

function run(link, { sql, parameters }) {
  const statement = link.prepare(sql);
  if (statement.reader) return { rows: rowsOf(link, statement, parameters) };
  return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
}

/** No query yields to the event loop, so a long transaction would hold up every other request. */
async function runInTransaction(connection, query) {
  if (performance.now() - connection.restedAt > SLICE_MS) {
    await letOthersRun();
    connection.restedAt = performance.now();
  }
  // One of several queries at once may have failed meanwhile, and so ended the transaction.
  if (!connection.link?.handle.inTransaction) throw new Error('The transaction has ended.');
  return run(connection.link, query);
}

/**
 * better-sqlite3 waits for a lock on the event loop, and Kysely's own driver queues reads behind
 * writes. Here reads have connections of their own, and writes wait their turn asynchronously, so
 * a long import in another process stalls no read.
 */
class Driver {
  #spareReaders = [];

  constructor(file, lockWaitMs) {
    Object.assign(this, { file, lockWaitMs });
    const busy = Object.assign(new Error('database is locked'), { code: 'SQLITE_BUSY' });
    this.turn = withTimeout(new Mutex(), lockWaitMs, busy);
  }

  async init() {
    this.writer = await this.#whenUnlocked(() => connect(this.file, 'writer'));
    this.reader = await this.#whenUnlocked(() => connect(this.file, 'reader'));
  }

  async #whenUnlocked(attempt) {
    const giveUpAt = performance.now() + this.lockWaitMs;
    for (;;) {
      try {
        return attempt();
      } catch (error) {
        if (!error.code?.startsWith('SQLITE_BUSY') || performance.now() > giveUpAt) throw error;
        await sleep(LOCK_POLL_MS);
      }
    }
  }

  #runAlone(query) {
    if (isRead(query)) return this.#whenUnlocked(() => run(this.reader, query));
    return this.turn.runExclusive(() => this.#whenUnlocked(() => run(this.writer, query)));
  }

  async acquireConnection() {
    const connection = {
      link: null,
      restedAt: performance.now(),
      executeQuery: async (query) =>
        connection.link ? runInTransaction(connection, query) : this.#runAlone(query),
    };
    return connection;
  }

  async beginTransaction(connection, { accessMode }) {
    if (accessMode === 'read only') {
      connection.link = this.#spareReaders.pop() ?? connect(this.file, 'reader');
      connection.link.prepare('begin').run();
      return;
    }
    await this.turn.acquire();
    connection.link = this.writer;
    await this.#whenUnlocked(() => this.writer.prepare('begin immediate').run());
  }

  async commitTransaction({ link }) {
    link.prepare('commit').run();
  }

  async rollbackTransaction({ link }) {
    // A full disk has rolled back already.
    if (link?.handle.inTransaction) link.prepare('rollback').run();
  }

  async releaseConnection(connection) {
    const { link } = connection;
    connection.link = null;
    if (!link) return;
    if (link === this.writer) this.turn.release();
    else if (this.#spareReaders.length < SPARE_READERS) this.#spareReaders.push(link);
    else link.handle.close();
  }

  async destroy() {
    for (const { handle } of [...this.#spareReaders, this.reader, this.writer]) handle.close();
  }
}

/** SQLite plans a statement again at every run if its limit is a parameter. */
class Compiler extends SqliteQueryCompiler {
  visitLimit(node) {
    super.visitLimit({ ...node, limit: { ...node.limit, immediate: true } });
  }
}

export const sqliteDialect = (file, lockWaitMs) => ({
  createDriver: () => new Driver(file, lockWaitMs),
  createAdapter: () => new SqliteAdapter(),
  createQueryCompiler: () => new Compiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
