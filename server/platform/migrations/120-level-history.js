import { link, required } from '../db/columns.js';

export async function up(db) {
  await db.schema
    .createTable('levelHistory')
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('date', 'text', required)
    // Null while the workspace has no SKUs.
    .addColumn('level', 'integer')
    .addPrimaryKeyConstraint('levelHistory_key', ['workspaceId', 'date'])
    .execute();
}
