import { RULES } from '@packaging-tracker/rules/next-step/ruleset';
import { selectingAll } from '../../platform/db/helpers.js';
import { skusById } from '../skus/queries.js';
import { withStanding } from '../skus/standing.js';

/** SKUs in the shape that the rules assess. */
export const loadSkusToAssess = async (db, skuIds, today) =>
  withStanding(db, [...(await skusById(db, skuIds)).values()], today);

const progressRows = selectingAll((db, keys) =>
  db
    .selectFrom('partProgress')
    .innerJoin('owedParts', 'owedParts.partKey', 'partProgress.partKey')
    .innerJoin('suppliers', 'id', 'partProgress.supplierId')
    .select(['owedParts.partKey', 'owedParts.stage', 'unaskedFields', 'requestId', 'dueAt'])
    .select(['id as supplierId', 'name as supplierName'])
    .where('partProgress.partKey', 'in', keys),
);

const partStepRows = selectingAll((db, keys) =>
  db.selectFrom('partSteps').selectAll().where('subject', 'in', keys),
);

/** Where the asking about each part stands, by part key. */
export async function loadPartProgress(db, partKeys) {
  const rows = await progressRows(db, partKeys);
  return new Map(
    rows.map((row) => [row.partKey, { ...row, unaskedFields: JSON.parse(row.unaskedFields) }]),
  );
}

/** The same as a function of a part's key, for the parts that these SKUs are owed for. */
export async function loadProgressIn(db, skus) {
  const parts = skus.flatMap(({ components }) => components);
  const owed = parts.filter(({ owedFields }) => owedFields.length > 0);
  const progress = await loadPartProgress(db, new Set(owed.map(({ partKey }) => partKey)));
  return (partKey) => progress.get(partKey);
}

export async function loadPartSteps(db, partKeys) {
  const rows = await partStepRows(db, partKeys);
  return new Map(rows.map((row) => [row.subject, row]));
}

export const ruleQueue = (workspaceId, ruleId) => `${workspaceId}/${ruleId}`;

/** A queue's findings, first in rank first. A part's queue is named by its key. */
export const findingsIn = (db, queue) =>
  db.selectFrom('findings').selectAll().where('queue', '=', queue).orderBy('rank');

export const ruleOrderOf = (ruleId) => RULES.findIndex(({ id }) => id === ruleId);

export const planItemsOf = (db, workspaceId) =>
  db.selectFrom('planItems').selectAll().where('workspaceId', '=', workspaceId);

export const skuStepsOfItem = (db, queue, item) =>
  db
    .selectFrom('findings')
    .where('queue', '=', queue)
    .where('item', '=', item)
    // The condition of the index, which leaves out the findings about parts.
    .whereRef('findings.subject', '=', 'skuId')
    .orderBy('findings.rank');

export const partStepsOf = (db, workspaceId) =>
  db
    .selectFrom('partSteps')
    .where('partSteps.workspaceId', '=', workspaceId)
    .orderBy('partSteps.rank')
    .orderBy('partSteps.subject');

export const partStepsOfItem = (db, workspaceId, item) =>
  partStepsOf(db, workspaceId).where('item', '=', item);
