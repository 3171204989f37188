import { addIndex, link, required } from '../db/columns.js';
import { sortedText } from '../db/helpers.js';

export async function up(db) {
  await db.schema
    .createTable('volumes')
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('skuId', sortedText(db), link('skus'))
    .addColumn('market', 'text', required)
    .addColumn('year', 'integer', required)
    // Whole, but may pass 2^31, and PostgreSQL's driver hands a bigint over as text.
    .addColumn('units', 'double precision', required)
    .addPrimaryKeyConstraint('volumes_key', ['skuId', 'market', 'year'])
    .execute();
  await addIndex(db, 'volumes', 'market', ['workspaceId', 'market', 'year']);
}
