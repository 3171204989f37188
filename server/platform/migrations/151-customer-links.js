import { addIndex, link, primary, required, unique } from '../db/columns.js';
import { sortedText } from '../db/helpers.js';

export async function up(db) {
  await db.schema
    .createTable('customerLinks')
    .addColumn('id', sortedText(db), primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('name', 'text', required)
    // Kept as it is, since members share the address again. Null once revoked.
    .addColumn('token', 'text')
    .addColumn('skuIds', 'text', required)
    .addColumn('kinds', 'text', required)
    .addColumn('expiresOn', 'text', required)
    .addColumn('authorId', 'text')
    .addColumn('createdAt', sortedText(db), required)
    .addColumn('revokedAt', 'text')
    .addColumn('lastDownloadAt', 'text')
    .addColumn('contactEmail', 'text')
    .addColumn('language', 'text', required)
    // Only the contact's mails hold it, so that other readers of the page cannot stop them.
    .addColumn('stopToken', 'text', required)
    .addColumn('mailStoppedAt', 'text')
    .addColumn('mailedOn', 'text')
    // The documents that the customer may hold and take to be in force, as of `checkedRevision`.
    .addColumn('offered', 'text', required)
    .addColumn('checkedRevision', 'integer', required)
    // 1 while there is news that waits for the next day's mail.
    .addColumn('hasNews', 'integer', required)
    .execute();
  await addIndex(db, 'customerLinks', 'newest', ['workspaceId', 'createdAt', 'id']);
  await addIndex(db, 'customerLinks', 'token', ['token'], unique);
  await addIndex(db, 'customerLinks', 'stop_token', ['stopToken'], unique);
}
