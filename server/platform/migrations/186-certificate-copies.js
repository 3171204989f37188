import { addIndex, ownedBy, required } from '../db/columns.js';

export async function up(db) {
  // The name and language that a certificate was issued in. Older ones take the holder's own.
  await db.schema.alterTable('certificates').addColumn('holder', 'text').execute();
  await db.schema.alterTable('certificates').addColumn('language', 'text').execute();
  await db
    .updateTable('certificates')
    .set(({ selectFrom }) => ({
      holder: selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'certificates.userId'),
      language: selectFrom('users')
        .select('locale')
        .whereRef('users.id', '=', 'certificates.userId'),
    }))
    .execute();

  await db.schema
    .createTable('certificateCopies')
    .addColumn('certificateId', 'text', ownedBy('certificates'))
    .addColumn('language', 'text', required)
    .addColumn('fileKey', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addPrimaryKeyConstraint('certificateCopies_key', ['certificateId', 'language'])
    .execute();
  await addIndex(db, 'certificateCopies', 'file_key', ['fileKey']);
}
