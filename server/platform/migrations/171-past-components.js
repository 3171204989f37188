import { addIndex, link, required } from '../db/columns.js';
import { sortedText } from '../db/helpers.js';

export async function up(db) {
  await db.schema.alterTable('components').addColumn('packagingLevel', 'text').execute();
  await db.schema
    .createTable('pastComponents')
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('skuId', sortedText(db), link('skus'))
    // The last year for which these were the SKU's components.
    .addColumn('year', 'integer', required)
    .addColumn('position', 'integer', required)
    .addColumn('partKey', 'text', required)
    .addColumn('component', 'text', required)
    .addPrimaryKeyConstraint('pastComponents_key', ['skuId', 'year', 'position'])
    .execute();
  await addIndex(db, 'pastComponents', 'part', ['partKey']);
  // Reports are made again on request, now with their workings.
  await db.deleteFrom('reports').execute();
}
