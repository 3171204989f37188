import { kindOf, supplierIdOf } from '@packaging-tracker/rules/next-step/item-ids';
import { DEADLINE_RULE, PART_RULE, RULES } from '@packaging-tracker/rules/next-step/ruleset';
import { stepId } from '@packaging-tracker/rules/next-step/steps';
import { selectAll } from '../../platform/db/helpers.js';
import { loadPartSteps, planItemsOf, ruleOrderOf } from './queries.js';
import { deadlineRuleSteps, partStepsFrom, skuStepsFrom } from './stored-steps.js';
import { loadSupplierCounts } from './supplier-counts.js';

const isPartRule = ({ ruleOrder }) => RULES[ruleOrder] === PART_RULE;

/** Gives a function from an item's row to its first step. */
async function loadFirstSteps(view, rows) {
  const findings = rows
    .filter((row) => !isPartRule(row))
    .map((row) => ({ ...row, ruleId: RULES[row.ruleOrder].id }));
  const parts = await loadPartSteps(
    view.db,
    rows.filter(isPartRule).map(({ subject }) => subject),
  );
  const steps = [
    ...(await skuStepsFrom(view, findings)),
    ...(await partStepsFrom(view, [...parts.values()])),
  ];
  const byId = new Map(steps.map((step) => [stepId(step), step]));
  return ({ ruleOrder, subject }) => byId.get(stepId({ ruleId: RULES[ruleOrder].id, subject }));
}

async function loadSuppliers(db, rows) {
  const ids = rows.filter(({ id }) => kindOf(id) === 'supplier').map(({ id }) => supplierIdOf(id));
  const counts = await loadSupplierCounts(db, ids);
  const suppliers = await selectAll(ids, (some) =>
    db.selectFrom('suppliers').select(['id', 'contactEmail']).where('id', 'in', some),
  );
  return new Map(
    suppliers.map(({ id, contactEmail }) => [
      id,
      { ...counts.get(id), hasAddress: Boolean(contactEmail) },
    ]),
  );
}

async function workItems(view, { place, limit, rule }) {
  const rows = await planItemsOf(view.db, view.workspace.id)
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('ruleOrder', 'rank', 'subject'), '>', tuple(...place)),
    )
    .$if(rule === PART_RULE.id, (query) => query.where('partStepCount', '>', 0))
    .$if(Boolean(rule) && rule !== PART_RULE.id, (query) =>
      query.where('ruleOrder', '=', ruleOrderOf(rule)),
    )
    .orderBy('ruleOrder')
    .orderBy('rank')
    .orderBy('subject')
    .limit(limit)
    .execute();
  const firstStepOf = await loadFirstSteps(view, rows);
  const suppliers = await loadSuppliers(view.db, rows);
  return rows.map((row) => ({
    ...row,
    steps: [firstStepOf(row)],
    stepCount: row.skuStepCount + row.partStepCount,
    supplier: suppliers.get(supplierIdOf(row.id)),
  }));
}

function deadlineItems(view, { place: [, ...within], limit }) {
  return deadlineRuleSteps(view, { place: within, limit }).map((step) => ({
    ...step,
    id: stepId(step),
    ruleOrder: ruleOrderOf(step.ruleId),
    steps: [step],
    stepCount: 1,
  }));
}

/**
 * Up to `limit` items of the grouped plan, after any `place` (`[ruleOrder, rank, subject]`), each
 * with only its first step. With `rule`, those that hold a step of that rule.
 */
export async function storedItems(view, { place, limit, rule }) {
  const from = place ?? [-1, '', ''];
  const items = await workItems(view, { place: from, limit, rule });
  if (rule && rule !== DEADLINE_RULE.id) return items;
  return [...items, ...deadlineItems(view, { place: from, limit: limit - items.length })];
}
