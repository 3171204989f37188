import { addIndex, link, primary, required, unique } from '../db/columns.js';
import { sortedText } from '../db/helpers.js';

export async function up(db) {
  await db.schema
    .createTable('documents')
    .addColumn('id', sortedText(db), primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('skuId', sortedText(db), link('skus'))
    .addColumn('kind', 'text', required)
    // Set on a document that covers one part only, with the part's name when it was filed.
    .addColumn('partKey', sortedText(db))
    .addColumn('component', 'text')
    .addColumn('title', 'text')
    .addColumn('language', 'text')
    .addColumn('series', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('issuedOn', 'text')
    .addColumn('status', 'text', required)
    .addColumn('fileKey', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('mime', 'text', required)
    // The supplier request that brought it, if one did.
    .addColumn('sourceId', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'documents', 'version', ['skuId', 'series', 'version'], unique);
  await addIndex(db, 'documents', 'file', ['workspaceId', 'fileKey', 'id']);
  await addIndex(db, 'documents', 'source', ['sourceId'], (index) =>
    index.where('sourceId', 'is not', null),
  );
}
