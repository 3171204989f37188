import { addIndex, link, optionalLink, primary, required, unique } from '../db/columns.js';

export async function up(db) {
  // A deleted account keeps its row, without name or address, for the records that point to it.
  await db.schema.alterTable('users').addColumn('deletedAt', 'text').execute();

  await db.schema.alterTable('sessions').addColumn('deviceName', 'text').execute();
  await db.schema.alterTable('sessions').addColumn('cookieHash', 'text').execute();
  await addIndex(db, 'sessions', 'cookie', ['cookieHash'], unique);

  await db.schema
    .createTable('accountLinks')
    .addColumn('id', 'text', primary)
    .addColumn('hash', 'text', required)
    .addColumn('purpose', 'text', required)
    .addColumn('email', 'text')
    .addColumn('workspaceId', 'text', optionalLink('workspaces'))
    .addColumn('role', 'text')
    .addColumn('authorId', 'text', optionalLink('users'))
    .addColumn('mailId', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'accountLinks', 'hash', ['hash'], unique);

  await db.schema
    .createTable('activity')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('authorId', 'text', optionalLink('users'))
    .addColumn('kind', 'text', required)
    .addColumn('email', 'text')
    .addColumn('detail', 'text', required)
    .addColumn('at', 'text', required)
    .execute();
  await addIndex(db, 'activity', 'workspace', ['workspaceId', 'id']);
}
