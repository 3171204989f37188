import { addIndex } from '../db/columns.js';

export async function up(db) {
  // Reports are made again on request.
  await db.deleteFrom('reports').execute();
  await db.schema
    .alterTable('reports')
    .addColumn('generatedAt', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  await addIndex(db, 'reports', 'age', ['generatedAt']);
  // 1 for a figure that was imported before its year had ended.
  await db.schema
    .alterTable('volumes')
    .addColumn('interim', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
}
