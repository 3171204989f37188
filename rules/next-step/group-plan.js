import { prepare, stepsOf } from './assess-portfolio.js';
import { findingsOf, skuItemId } from './assess-sku.js';
import { partItemId } from './item-ids.js';
import { countBySupplier } from './owed-parts.js';
import { ruleById } from './ruleset.js';
import { stepId } from './steps.js';

function itemIdOf(step, today) {
  if (step.component) return partItemId(step.component);
  return step.sku ? skuItemId(ruleById(step.ruleId), step.sku, today) : stepId(step);
}

/**
 * The action plan as pieces of work, each in the place of its first step. An item is
 * `{ id, steps, stepCount, skuCount, newlyCompliant, supplier }`.
 */
export function groupedPlan(asRead) {
  const portfolio = prepare(asRead);
  const { skus, today } = portfolio;
  const items = new Map();
  for (const step of stepsOf(portfolio)) {
    const id = itemIdOf(step, today);
    if (!items.has(id)) items.set(id, { id, steps: [], skuCount: 0, newlyCompliant: 0 });
    const item = items.get(id);
    item.stepCount = item.steps.push(step);
  }
  for (const finding of skus.flatMap((sku) => findingsOf(sku, today))) {
    const item = items.get(finding.item);
    item.skuCount += finding.itemSkus;
    item.newlyCompliant += finding.itemCompliant;
  }
  for (const [supplierId, counts] of countBySupplier(portfolio)) {
    const item = items.get(partItemId({ supplierId }));
    if (item) item.supplier = counts;
  }
  return [...items.values()];
}
