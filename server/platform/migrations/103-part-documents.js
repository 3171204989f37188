import { addIndex, link, optionalLink, primary, required, unique } from '../db/columns.js';
import { groupBy, insertAll, selectAll, sortedText } from '../db/helpers.js';
import { materialsOf } from './102-part-results.js';

const SUBSTANCES = ['heavy_metals', 'pfas'];
const PAGE = 1000;
// SQLite cannot let a column become optional, so the table is made anew under this name.
const NEW = 'newDocuments';

const whereSet = (column) => (index) => index.where(column, 'is not', null);

async function createTables(db) {
  await db.schema
    .createTable(NEW)
    .addColumn('id', sortedText(db), primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    // A document is about a pack or about a part, and has one of these two.
    .addColumn('skuId', sortedText(db), optionalLink('skus'))
    .addColumn('partKey', sortedText(db))
    // The same for all the parts that one paper was filed for, which are withdrawn together.
    .addColumn('filingId', 'text')
    .addColumn('kind', 'text', required)
    .addColumn('component', 'text')
    .addColumn('title', 'text')
    .addColumn('language', 'text')
    .addColumn('series', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('issuedOn', 'text')
    .addColumn('status', 'text', required)
    .addColumn('validUntil', 'text')
    // For a DoC: its state, and the last day that was filed with it rather than taken over.
    .addColumn('docState', 'text')
    .addColumn('filedUntil', 'text')
    // For a declaration: its fields, and those of them that no later version covers.
    .addColumn('covers', 'text')
    .addColumn('countsFor', 'text')
    // [{ partKey, material }]. Null for other papers on a pack, and until a pack has components.
    .addColumn('coveredParts', 'text')
    .addColumn('fileKey', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('mime', 'text', required)
    .addColumn('requestId', 'text')
    .addColumn('givenBy', 'text')
    .addColumn('acceptedBy', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema
    .createTable('documentAliases')
    // The id of a copy that is now one with the document.
    .addColumn('id', 'text', primary)
    .addColumn('documentId', 'text', required)
    .execute();
}

const BLANK = Object.fromEntries(
  'filingId validUntil docState filedUntil covers countsFor coveredParts givenBy acceptedBy'
    .split(' ')
    .map((column) => [column, null]),
);

async function* pagesOf(query) {
  const after = (id) =>
    query.where('documents.id', '>', id).orderBy('documents.id').limit(PAGE).execute();
  for (let page = await after(''); page.length > 0; page = await after(page.at(-1).id)) yield page;
}

/** A SKU's DoC state and date go to its dated versions, and a declaration covers today's parts. */
async function movePackDocuments(db) {
  const query = db
    .selectFrom('documents')
    .innerJoin('skus', 'skus.id', 'skuId')
    .selectAll('documents')
    .select(['docState', 'docValidUntil'])
    .where('partKey', 'is', null);
  for await (const page of pagesOf(query)) {
    const declared = page.filter(({ kind }) => kind === 'substance').map(({ skuId }) => skuId);
    const components = await selectAll(new Set(declared), (ids) =>
      db
        .selectFrom('components')
        .select(['skuId', 'partKey'])
        .where('skuId', 'in', ids)
        .where('retiredAt', 'is', null),
    );
    const materials = await materialsOf(
      db,
      components.map(({ partKey }) => partKey),
    );
    const partsOf = groupBy(components, ({ skuId }) => skuId);
    const rows = page.map(({ sourceId, docState, docValidUntil, ...document }) => {
      const row = { ...document, ...BLANK, requestId: sourceId };
      if (row.kind === 'doc' && row.issuedOn)
        return { ...row, docState, validUntil: docValidUntil };
      if (row.kind !== 'substance') return row;
      const parts = partsOf
        .get(row.skuId)
        ?.map(({ partKey }) => ({ partKey, material: materials.get(partKey) ?? null }));
      return {
        ...row,
        covers: JSON.stringify(SUBSTANCES),
        coveredParts: parts ? JSON.stringify(parts) : null,
      };
    });
    await insertAll(db, NEW, rows);
  }
}

/** What the request that brought a file says of it. PFAS that passed only for non-food packs are left out. */
function termsFrom(request, { kind, fileKey }) {
  const answer = JSON.parse(request.answer);
  const pfasHold = !request.nonFoodOnly && request.review !== 'pending';
  const asked = JSON.parse(request.fields);
  const covers = SUBSTANCES.filter(
    (field) => asked.includes(field) && (field !== 'pfas' || pfasHold),
  );
  return {
    filingId: `${answer.id}/${fileKey}`,
    givenBy: `${answer.respondent.name} (${answer.respondent.email})`,
    covers: kind === 'substance' ? JSON.stringify(covers) : null,
  };
}

/** The first copy stands for them all. One that was withdrawn anywhere is withdrawn. */
async function mergePartDocuments(db) {
  const [firsts, versions] = [new Map(), new Map()];
  const query = db.selectFrom('documents').selectAll().where('partKey', 'is not', null);
  for await (const page of pagesOf(query)) {
    const aliases = [];
    for (const copy of page) {
      const key = JSON.stringify([copy.series, copy.fileKey, copy.issuedOn, copy.sourceId]);
      const first = firsts.get(key);
      if (first) aliases.push({ id: copy.id, documentId: first.id });
      if (first && copy.status === 'withdrawn') first.status = 'withdrawn';
      if (first) continue;
      versions.set(copy.series, (versions.get(copy.series) ?? 0) + 1);
      firsts.set(key, { ...copy, version: versions.get(copy.series) });
    }
    await insertAll(db, 'documentAliases', aliases);
  }

  const documents = [...firsts.values()];
  const materials = await materialsOf(
    db,
    documents.map(({ partKey }) => partKey),
  );
  const requests = await selectAll(
    new Set(documents.map(({ sourceId }) => sourceId).filter(Boolean)),
    (ids) => db.selectFrom('requests').selectAll().where('id', 'in', ids),
  );
  const requestById = new Map(requests.map((request) => [request.id, request]));
  const rows = documents.map(({ sourceId, ...document }) => ({
    ...document,
    ...BLANK,
    skuId: null,
    requestId: sourceId,
    filingId: document.id,
    covers: document.kind === 'substance' ? JSON.stringify(SUBSTANCES) : null,
    coveredParts: JSON.stringify([
      { partKey: document.partKey, material: materials.get(document.partKey) ?? null },
    ]),
    ...(requestById.has(sourceId) && termsFrom(requestById.get(sourceId), document)),
  }));
  await insertAll(db, NEW, rows);
}

export async function up(db) {
  await createTables(db);
  await movePackDocuments(db);
  await mergePartDocuments(db);
  await db.schema.dropTable('documents').execute();
  await db.schema.alterTable(NEW).renameTo('documents').execute();
  await addIndex(db, 'documents', 'version', ['skuId', 'series', 'version'], unique);
  await addIndex(db, 'documents', 'file', ['fileKey', 'workspaceId', 'id']);
  for (const column of ['partKey', 'filingId', 'requestId'])
    await addIndex(db, 'documents', column, [column], whereSet(column));
}
