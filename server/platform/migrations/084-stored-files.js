import { addIndex, primary } from '../db/columns.js';
import { sortedText } from '../db/helpers.js';

export async function up(db) {
  await db.schema
    .createTable('storedFiles')
    .addColumn('sha256', sortedText(db), primary)
    // Since when no row has pointed to the file. Null while one does, or may be about to.
    .addColumn('unusedSince', 'text')
    .execute();
  for (const table of ['documents', 'photos', 'certificates'])
    await addIndex(db, table, 'file_key', ['fileKey']);
}
