import { groupBy, precompiled, selectingAll, upsertAll } from '../../platform/db/helpers.js';
import { onceEach } from '../../platform/once-each.js';

const LISTS = ['covers', 'countsFor', 'coveredParts'];

export function readDocument(row) {
  for (const column of LISTS) row[column] = JSON.parse(row[column]);
  return row;
}

function writeDocument(document) {
  const row = { ...document };
  for (const column of LISTS) row[column] = row[column] && JSON.stringify(row[column]);
  return row;
}

export const saveDocuments = (db, documents) =>
  upsertAll(db, 'documents', documents.map(writeDocument), ['id']);

const unrefined = (query) => query;
const readers = new WeakMap();

function readerOf(column, refine) {
  const build = (name) => (db, values) =>
    refine(db.selectFrom('documents').selectAll().where(name, 'in', values));
  if (!readers.has(refine))
    readers.set(
      refine,
      onceEach((name) => selectingAll(build(name))),
    );
  return readers.get(refine)(column);
}

/**
 * Stored documents by their value in a column, in the order of filing. `refine` narrows the query,
 * and is compiled once for each function.
 */
export async function documentsBy(db, column, values, refine = unrefined) {
  const rows = await readerOf(column, refine)(db, new Set(values));
  rows.sort((a, b) => (a.id < b.id ? -1 : 1));
  return groupBy(rows.map(readDocument), (row) => row[column]);
}

/** The document with this id, or the one that a copy with this id was merged into. */
export async function findDocument(db, id) {
  const alias = await db
    .selectFrom('documentAliases')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const documentId = alias?.documentId ?? id;
  return (await documentsBy(db, 'id', [documentId])).get(documentId)?.[0];
}

const servedRows = precompiled((db, workspaceId, fileKey) =>
  db
    .selectFrom('documents')
    .selectAll()
    .where('fileKey', '=', fileKey)
    .where('workspaceId', '=', workspaceId)
    .where('status', '!=', 'withdrawn')
    .orderBy('id', 'desc')
    .limit(1),
);

/** The workspace's latest document with this file that is not withdrawn. */
export async function findServedDocument(db, workspaceId, fileKey) {
  const [row] = await servedRows(db, workspaceId, fileKey);
  return row && readDocument(row);
}

const skuRows = precompiled((db, skuId, partKey) => {
  const firstUse = db
    .selectFrom('components')
    .select('skuId')
    .where('partKey', '=', partKey)
    .limit(1);
  return db
    .selectFrom('skus')
    .selectAll()
    .where('id', '=', (is) => is.fn.coalesce(is.val(skuId), firstUse));
});

/** The stored SKU that a document is about, or for a part's the first that used the part. */
export const skuOfDocument = async (db, { skuId = null, partKey = null }) =>
  (await skuRows(db, skuId, partKey))[0];
