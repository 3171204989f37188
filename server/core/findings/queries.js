import { selectAll } from '../../platform/db/helpers.js';
import { skusById } from '../skus/queries.js';
import { withStanding } from '../skus/standing.js';

/** SKUs in the shape that the rules assess. */
export const loadSkusToAssess = async (db, skuIds, today) =>
  withStanding(db, [...(await skusById(db, skuIds)).values()], today);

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
