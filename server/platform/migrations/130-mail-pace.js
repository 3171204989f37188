import { sql } from 'kysely';
import { addIndex } from '../db/columns.js';

export async function up(db) {
  const addColumn = (...column) =>
    db.schema
      .alterTable('mails')
      .addColumn(...column)
      .execute();
  // Whose admins to tell when the mail is held up.
  await addColumn('workspaceId', 'text');
  // Mail of rank 0 goes ahead of a campaign's.
  await addColumn('rank', 'integer', (column) => column.notNull().defaultTo(1));
  // When the mail server last heard of it, which counts towards the rate.
  await addColumn('offeredAt', 'text');
  await db
    .updateTable('mails')
    .set(({ selectFrom }) => ({
      workspaceId: selectFrom('answerLinks')
        .select('answerLinks.workspaceId')
        .whereRef('mailId', '=', 'mails.id'),
    }))
    .execute();

  await db.schema.dropIndex('mails_queued').execute();
  await addIndex(db, 'mails', 'queued', ['rank', 'attempts', 'id'], (index) =>
    index.where(sql.ref('status'), '=', 'queued'),
  );
  for (const column of ['leasedUntil', 'offeredAt', 'topic'])
    await addIndex(db, 'mails', column, [column], (index) => index.where(column, 'is not', null));
}
