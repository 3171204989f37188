import { addIndex, link, optionalLink, primary, required, unique } from '../db/columns.js';
import { sortedText } from '../db/helpers.js';

export async function up(db) {
  await db.schema
    .createTable('notifications')
    .addColumn('id', sortedText(db), primary)
    .addColumn('userId', 'text', link('users'))
    // Null for news that concerns every workspace alike, such as a deadline.
    .addColumn('workspaceId', 'text', optionalLink('workspaces'))
    .addColumn('message', 'text', required)
    .addColumn('messageValues', 'text', required)
    .addColumn('targetType', 'text', required)
    .addColumn('targetId', 'text')
    .addColumn('onceKey', 'text')
    .addColumn('readAt', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'notifications', 'user', ['userId', 'id']);
  await addIndex(db, 'notifications', 'unread', ['userId', 'readAt', 'workspaceId']);
  await addIndex(db, 'notifications', 'once', ['onceKey', 'userId'], unique);
}
