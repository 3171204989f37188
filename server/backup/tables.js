import { sql } from 'kysely';
import { isPostgres } from '../platform/db/helpers.js';

const ROWS_PER_READ = 2000;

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
