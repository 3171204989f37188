import { sql } from 'kysely';

export async function up(db) {
  // The revision of the last change that a report could show.
  await db.schema
    .alterTable('workspaces')
    .addColumn('recordRevision', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db
    .updateTable('workspaces')
    .set({ recordRevision: sql.ref('revision') })
    .execute();
}
