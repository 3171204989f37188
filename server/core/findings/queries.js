import { groupBy, selectAll } from '../../platform/db/helpers.js';
import { componentsBySku, readSku } from '../skus/queries.js';

/** SKUs in the shape that the rules assess. */
export async function loadSkusToAssess(db, skuIds) {
  const rows = await selectAll(skuIds, (ids) =>
    db.selectFrom('skus').selectAll().where('id', 'in', ids),
  );
  const components = await componentsBySku(db, skuIds);
  const declarations = await selectAll(skuIds, (ids) =>
    db
      .selectFrom('documents')
      .select(['skuId', 'kind', 'status', 'partKey'])
      .where('skuId', 'in', ids)
      .where('kind', '=', 'substance'),
  );
  const documents = groupBy(declarations, (document) => document.skuId);
  return rows.map((row) =>
    Object.assign(readSku(row), {
      components: components.get(row.id) ?? [],
      documents: documents.get(row.id) ?? [],
    }),
  );
}

/** Where the asking about each part stands, by part key. */
export async function loadPartProgress(db, partKeys) {
  const rows = await selectAll(partKeys, (keys) =>
    db
      .selectFrom('partProgress')
      .innerJoin('suppliers', 'id', 'supplierId')
      .select(['partKey', 'stage', 'requestId', 'dueAt', 'name as supplierName'])
      .where('partKey', 'in', keys),
  );
  return new Map(rows.map((row) => [row.partKey, row]));
}

export async function loadPartSteps(db, partKeys) {
  const rows = await selectAll(partKeys, (keys) =>
    db.selectFrom('partSteps').selectAll().where('subject', 'in', keys),
  );
  return new Map(rows.map((row) => [row.subject, row]));
}

export const ruleQueue = (workspaceId, ruleId) => `${workspaceId}/${ruleId}`;

/** A queue's findings, first in rank first. A part's queue is named by its key. */
export const findingsIn = (db, queue) =>
  db.selectFrom('findings').selectAll().where('queue', '=', queue).orderBy('rank');
