import { addIndex, link, primary, required } from '../db/columns.js';
import { sortedText } from '../db/helpers.js';

export async function up(db) {
  await db.schema
    .createTable('documents')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('skuId', sortedText(db), link('skus'))
    .addColumn('kind', 'text', required)
    // Set on a substance declaration that covers one part only.
    .addColumn('partKey', sortedText(db))
    .addColumn('status', 'text', required)
    .execute();
  await addIndex(db, 'documents', 'sku', ['skuId']);
}
