import { addIndex, link, optionalLink, primary, required, unique } from '../db/columns.js';
import { sortedText } from '../db/helpers.js';

const whereSet = (column) => (index) => index.where(column, 'is not', null);

export async function up(db) {
  await db.schema
    .createTable('suppliers')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('name', 'text', required)
    .addColumn('nameKey', sortedText(db), required)
    .addColumn('contactEmail', 'text')
    .addColumn('language', 'text')
    .execute();
  await addIndex(db, 'suppliers', 'name', ['workspaceId', 'nameKey'], unique);

  await db.schema
    .createTable('skus')
    .addColumn('id', sortedText(db), primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('code', sortedText(db), required)
    .addColumn('codeKey', sortedText(db), required)
    .addColumn('name', 'text', required)
    .addColumn('grade', 'text')
    .addColumn('markets', 'text', required)
    .addColumn('docState', 'text', required)
    .addColumn('docValidUntil', 'text')
    .addColumn('gtins', 'text', required)
    // Null stands for the default, which is the code.
    .addColumn('qrPayload', 'text')
    .addColumn('foodContact', 'integer')
    .addColumn('archivedAt', 'text')
    // The workspace counts in which this SKU stands, joined by commas.
    .addColumn('tallies', 'text', (column) => column.notNull().defaultTo(''))
    .addColumn('revision', 'integer', required)
    .addColumn('updatedAt', 'text', required)
    .execute();
  await addIndex(db, 'skus', 'code', ['workspaceId', 'codeKey'], unique);
  await addIndex(db, 'skus', 'revision', ['workspaceId', 'revision', 'id']);
  await addIndex(db, 'skus', 'payload', ['workspaceId', 'qrPayload'], whereSet('qrPayload'));
  await addIndex(db, 'skus', 'lapse', ['workspaceId', 'docValidUntil'], whereSet('docValidUntil'));

  await db.schema
    .createTable('skuGtins')
    .addColumn('skuId', sortedText(db), link('skus'))
    .addColumn('gtin', 'text', required)
    .addColumn('workspaceId', 'text', required)
    .addPrimaryKeyConstraint('skuGtins_key', ['skuId', 'gtin'])
    .execute();
  await addIndex(db, 'skuGtins', 'gtin', ['gtin', 'workspaceId']);

  await db.schema
    .createTable('components')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', required)
    .addColumn('skuId', sortedText(db), link('skus'))
    .addColumn('position', 'integer', required)
    // Equal for the same supplier and part code; otherwise the component's own id.
    .addColumn('partKey', sortedText(db), required)
    .addColumn('name', 'text', required)
    .addColumn('material', 'text')
    .addColumn('partCode', 'text')
    .addColumn('supplierId', 'text', optionalLink('suppliers'))
    .addColumn('materialCategory', 'integer')
    .addColumn('weightG', 'double precision')
    .addColumn('quantity', 'double precision')
    .addColumn('weightShare', 'double precision')
    // What the company listed as missing, and what of that no accepted answer has supplied.
    .addColumn('listedFields', 'text', required)
    .addColumn('missingFields', 'text', required)
    .addColumn('retiredAt', 'text')
    .execute();
  await addIndex(db, 'components', 'sku', ['skuId']);
  await addIndex(db, 'components', 'part', ['partKey']);

  await db.schema
    .createTable('partValues')
    .addColumn('partKey', sortedText(db), required)
    .addColumn('field', 'text', required)
    .addColumn('requestId', 'text', required)
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('value', 'text', required)
    .addColumn('suppliedAt', 'text', required)
    .addPrimaryKeyConstraint('partValues_key', ['partKey', 'field', 'requestId'])
    .execute();

  await db.schema
    .createTable('events')
    .addColumn('id', sortedText(db), primary)
    .addColumn('workspaceId', 'text', required)
    // A SKU's id, or a part's key for what concerns every SKU that uses the part.
    .addColumn('subject', sortedText(db), required)
    .addColumn('kind', 'text', required)
    .addColumn('detail', 'text', required)
    .addColumn('at', sortedText(db), required)
    .execute();
  await addIndex(db, 'events', 'subject', ['subject']);
}
