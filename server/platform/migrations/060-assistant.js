import { addIndex, ownedBy, primary, required } from '../db/columns.js';
import { sortedText } from '../db/helpers.js';

export async function up(db) {
  await db.schema
    .createTable('assistantMessages')
    .addColumn('id', sortedText(db), primary)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('role', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('citations', 'text', required)
    // What an answer's words were taken from: summary, official or lesson.
    .addColumn('source', 'text')
    .addColumn('at', 'text', required)
    .execute();
  await addIndex(db, 'assistantMessages', 'user', ['userId', 'id']);

  // The digest tells a running server that its search index is out of date.
  await db.schema
    .createTable('lawEditions')
    .addColumn('language', 'text', primary)
    .addColumn('digest', 'text', required)
    .execute();

  await db.schema
    .createTable('lawTexts')
    .addColumn('language', 'text', required)
    .addColumn('ref', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('title', 'text', required)
    .addColumn('text', 'text', required)
    .addPrimaryKeyConstraint('lawTexts_key', ['language', 'ref'])
    .execute();
}
