import { addIndex, link, primary, required } from '../db/columns.js';

export async function up(db) {
  await db.schema
    .createTable('reports')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    // The state of the workspace, and the language, that the report was made for.
    .addColumn('edition', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('fileKey', 'text', required)
    .addColumn('detail', 'text', required)
    .execute();
  await addIndex(db, 'reports', 'edition', ['workspaceId', 'edition']);
  await addIndex(db, 'reports', 'file', ['fileKey']);
}
