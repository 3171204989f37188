import { addIndex, link, ownedBy, primary, required } from '../db/columns.js';

export async function up(db) {
  await db.schema
    .createTable('sentForms')
    .addColumn('hash', 'text', primary)
    // Where the form led. Null while it is being acted on.
    .addColumn('location', 'text')
    .addColumn('sentAt', 'text', required)
    .execute();

  await db.schema
    .createTable('uploads')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('authorId', 'text', link('users'))
    .addColumn('kind', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('state', 'text', required)
    // Rises with each change of state, so that an old page or a lost worker changes nothing.
    .addColumn('version', 'integer', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('leasedUntil', 'text')
    .addColumn('data', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'uploads', 'workspace', ['workspaceId', 'createdAt']);
  await addIndex(db, 'uploads', 'state', ['state']);

  await db.schema
    .createTable('uploadFiles')
    .addColumn('uploadId', 'text', ownedBy('uploads'))
    .addColumn('position', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('fileKey', 'text', required)
    .addPrimaryKeyConstraint('uploadFiles_key', ['uploadId', 'position'])
    .execute();
  await addIndex(db, 'uploadFiles', 'file', ['fileKey']);

  await db.schema
    .createTable('columnMatches')
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('kind', 'text', required)
    .addColumn('headingsHash', 'text', required)
    .addColumn('map', 'text', required)
    .addColumn('usedAt', 'text', required)
    .addPrimaryKeyConstraint('columnMatches_key', ['workspaceId', 'kind', 'headingsHash'])
    .execute();
}
