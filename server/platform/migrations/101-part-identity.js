import { sql } from 'kysely';
import { addIndex, link, primary, required } from '../db/columns.js';
import { sortedText } from '../db/helpers.js';

const whereSet = (column) => (index) => index.where(column, 'is not', null);

async function addPartCodes(db) {
  await db.schema
    .createTable('partCodes')
    // The supplier's id and the part's code in lower case, joined by a colon.
    .addColumn('supplierCode', 'text', primary)
    .addColumn('supplierId', 'text', link('suppliers'))
    .addColumn('partKey', sortedText(db), required)
    .execute();
  // Until now, that text was the part's key.
  await sql`
    insert into "partCodes" ("supplierCode", "supplierId", "partKey")
    select distinct "partKey", "supplierId", "partKey" from components
    where "partKey" like "supplierId" || ':%'
  `.execute(db);
}

async function addTextColumns(db, table, columns) {
  for (const column of columns)
    await db.schema.alterTable(table).addColumn(column, 'text').execute();
}

export async function up(db) {
  await addPartCodes(db);

  // The last supplier and code that a component had, while its sheet names none.
  await addTextColumns(db, 'components', ['formerSupplierId', 'formerCode']);
  // What to ask its supplier for. Null when there is nothing, or the component is out of use.
  await addTextColumns(db, 'components', ['owedFields']);
  for (const name of ['part_gaps', 'supplier_gaps'])
    await db.schema.dropIndex(`components_${name}`).execute();
  await addIndex(db, 'components', 'part_owed', ['partKey', 'owedFields'], whereSet('owedFields'));
  await addIndex(db, 'components', 'supplier', ['supplierId', 'partKey']);

  // What the sheet said of the DoC at its last import.
  await addTextColumns(db, 'skus', ['sheetDocState', 'sheetValidUntil']);
  await sql`update skus set "sheetDocState" = "docState", "sheetValidUntil" = "docValidUntil"`.execute(
    db,
  );
  await addTextColumns(db, 'skus', ['evidenceLastDay', 'changedOn', 'changesOn']);
  await db.schema.dropIndex('skus_lapse').execute();
  await addIndex(db, 'skus', 'changes', ['workspaceId', 'changesOn'], whereSet('changesOn'));

  // Two parts that turn out to be one may each have a request open.
  await db.schema
    .alterTable('requests')
    .addColumn('mergedFrom', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  await db.schema.dropIndex('requests_one_open').execute();
  await addIndex(db, 'requests', 'one_open', ['partKey', 'supplierId', 'mergedFrom'], (index) =>
    index.unique().where(sql`"state" in ('sent', 'opened')`),
  );
  // The fields that were asked for though nothing was owed.
  await addTextColumns(db, 'requests', ['extraFields']);
}
