import { optionalLink, primary, required } from '../db/columns.js';

export async function up(db) {
  await db.schema
    .createTable('backOfficeKeys')
    .addColumn('id', 'text', primary)
    // Null for an operator's key.
    .addColumn('workspaceId', 'text', optionalLink('workspaces'))
    .addColumn('secretHash', 'text', (column) => column.notNull().unique())
    .addColumn('createdAt', 'text', required)
    .addColumn('revokedAt', 'text')
    .execute();
}
