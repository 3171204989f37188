import { Kysely, sql } from 'kysely';
import { isPostgres } from '../platform/db/helpers.js';
import { applyMigrations } from '../platform/db/migrate.js';
import { sqliteDialect } from '../platform/db/sqlite-dialect.js';

const ROWS_PER_READ = 2000;

/**
 * The tables that these migrations make, each after those that it refers to. They are read off a
 * scratch database, so no list needs keeping, and another program's tables are never touched.
 */
export async function tablesOf(migrations) {
  const scratch = new Kysely({ dialect: sqliteDialect(':memory:', 1000) });
  try {
    return await scratch.transaction().execute(async (trx) => {
      await applyMigrations(trx, migrations);
      const { rows } =
        await sql`select name from sqlite_master where type = 'table' order by rowid`.execute(trx);
      return rows.map(({ name }) => name).filter((name) => name !== 'migrations');
    });
  } finally {
    await scratch.destroy();
  }
}

async function* postgresBatches(trx, table) {
  await sql`declare backup_rows cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_PER_READ)} from backup_rows`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close backup_rows`.execute(trx);
}

async function* sqliteBatches(trx, table) {
  for (let after = -1; ;) {
    const rows = await trx
      .selectFrom(table)
      .selectAll()
      .select('rowid as rowNumber')
      .where('rowid', '>', after)
      .orderBy('rowid')
      .limit(ROWS_PER_READ)
      .execute();
    if (rows.length === 0) return;
    after = rows.at(-1).rowNumber;
    yield rows.map(({ rowNumber, ...row }) => row);
  }
}

/** A whole table, some rows at a time, within a transaction. */
export const batchesOf = (trx, table) =>
  (isPostgres(trx) ? postgresBatches : sqliteBatches)(trx, table);
