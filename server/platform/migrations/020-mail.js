import { sql } from 'kysely';
import { addIndex, primary, required } from '../db/columns.js';
import { sortedText } from '../db/helpers.js';

export async function up(db) {
  await db.schema
    .createTable('mails')
    .addColumn('id', sortedText(db), primary)
    // Lets the sender take back mail that is no longer true.
    .addColumn('topic', 'text')
    // Emptied once the mail has left, since it can hold a secret link.
    .addColumn('message', 'text')
    .addColumn('status', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('retryAt', 'text', required)
    .addColumn('leasedUntil', 'text')
    .addColumn('error', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'mails', 'queued', ['id'], (index) =>
    index.where(sql.ref('status'), '=', 'queued'),
  );
}
