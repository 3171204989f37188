import { sql } from 'kysely';
import { addIndex, link, primary, required } from '../db/columns.js';
import { sortedText } from '../db/helpers.js';

const withCounts = (table, names) =>
  names.reduce((builder, name) => builder.addColumn(name, 'integer', required), table);

// The rules' new version fills all that is derived.
async function addItems(db) {
  const add = (table, column, type) =>
    db.schema.alterTable(table).addColumn(column, type).execute();
  await add('findings', 'item', 'text');
  await add('findings', 'itemSkus', 'integer');
  await add('findings', 'itemCompliant', 'integer');
  await addIndex(db, 'findings', 'item', ['queue', 'item', 'rank'], (index) =>
    index.where(sql`"subject" = "skuId"`),
  );
  await add('partSteps', 'item', 'text');
  await addIndex(db, 'partSteps', 'item', ['workspaceId', 'item', 'rank', 'subject']);

  await withCounts(db.schema.createTable('planItems'), [
    'skuStepCount',
    'partStepCount',
    'skuCount',
    'newlyCompliant',
  ])
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('id', 'text', required)
    // Its first step: the rule's place among the rules, and the step's rank and subject.
    .addColumn('ruleOrder', 'integer', required)
    .addColumn('rank', sortedText(db), required)
    .addColumn('subject', sortedText(db), required)
    .addPrimaryKeyConstraint('planItems_key', ['workspaceId', 'id'])
    .execute();
  await addIndex(db, 'planItems', 'order', ['workspaceId', 'ruleOrder', 'rank', 'subject']);
}

async function addOwedParts(db) {
  await db.schema
    .createTable('owedParts')
    .addColumn('partKey', sortedText(db), primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    // One of the SKUs in which something is owed for it.
    .addColumn('skuId', sortedText(db), required)
    .addColumn('supplierId', 'text')
    .addColumn('stage', 'text', required)
    .addColumn('unaskedFields', 'text', required)
    .execute();
  await addIndex(db, 'owedParts', 'sku', ['skuId']);

  await withCounts(db.schema.createTable('supplierCounts'), [
    'unaskedCount',
    'partlyAskedCount',
    'waitingCount',
    'reviewCount',
  ])
    .addColumn('supplierId', 'text', primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    .execute();
  await addIndex(db, 'supplierCounts', 'unasked', ['workspaceId', 'unaskedCount']);

  // What the part's open and unreviewed requests asked for.
  await db.schema.alterTable('partProgress').addColumn('fields', 'text').execute();
  await sql`
    update "partProgress" set fields = (select fields from requests where id = "requestId")
  `.execute(db);
}

export async function up(db) {
  await addItems(db);
  await addOwedParts(db);
}
