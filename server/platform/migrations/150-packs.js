import { addIndex, link, ownedBy, primary, required } from '../db/columns.js';
import { sortedText } from '../db/helpers.js';

export async function up(db) {
  await db.schema
    .createTable('packs')
    .addColumn('id', sortedText(db), primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('createdAt', sortedText(db), required)
    // Not a foreign key: the record outlasts the account.
    .addColumn('authorId', 'text', required)
    .addColumn('fileName', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('kinds', 'text', required)
    .addColumn('confidential', 'text', required)
    // Each SKU as it stood, with what the pack warned of.
    .addColumn('skus', 'text', required)
    .addColumn('skuCount', 'integer', required)
    .addColumn('documentCount', 'integer', required)
    .addColumn('bytes', 'double precision', required)
    .execute();
  await addIndex(db, 'packs', 'newest', ['workspaceId', 'createdAt', 'id']);

  await db.schema
    .createTable('packFiles')
    .addColumn('packId', sortedText(db), ownedBy('packs'))
    .addColumn('position', 'integer', required)
    .addColumn('path', 'text', required)
    .addColumn('sha256', 'text', required)
    .addColumn('bytes', 'integer', required)
    // Keeps the file in the store. Null once erased.
    .addColumn('fileKey', 'text')
    .addColumn('erasedAt', 'text')
    // Null for the pack's own files, such as its index.
    .addColumn('skuId', 'text')
    .addColumn('documentId', 'text')
    .addColumn('detail', 'text')
    .addPrimaryKeyConstraint('packFiles_key', ['packId', 'position'])
    .execute();
  await addIndex(db, 'packFiles', 'file_key', ['fileKey']);
  await addIndex(db, 'packFiles', 'document', ['documentId']);
}
