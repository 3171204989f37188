import { DEADLINE_RULE, PART_RULE } from './ruleset.js';

/** How many of its SKUs a step names; `skuCount` has the total. */
export const SKUS_NAMED = 3;

export const skuStep = ({ ruleId, subject, lifts }, sku) => ({
  ruleId,
  subject,
  lifts,
  sku,
  skus: [sku],
  skuCount: 1,
});

/** `sku` is the one through which the step is told: the part's first, or the one being looked at. */
export const partStep = ({ subject, lifts, skus, skuCount, progress }, sku) => ({
  ruleId: PART_RULE.id,
  subject,
  lifts,
  sku,
  skus,
  skuCount,
  progress,
  component: sku.components.find((part) => part.partKey === subject && PART_RULE.isGap(part)),
});

export const deadlineStep = (deadline) => ({
  ruleId: DEADLINE_RULE.id,
  subject: deadline.id,
  lifts: 0,
  skus: [],
  skuCount: 0,
  deadline,
});
