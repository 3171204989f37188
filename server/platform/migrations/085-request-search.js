import { addIndex } from '../db/columns.js';
import { isPostgres } from '../db/helpers.js';

/** Lets SQLite search requests in the index alone. PostgreSQL would refuse the longest texts in one. */
export async function up(db) {
  if (isPostgres(db)) return;
  await db.schema.dropIndex('requests_due').execute();
  await addIndex(db, 'requests', 'due', ['workspaceId', 'dueAt', 'id', 'searchText']);
}
