import { DEADLINE_RULE, PART_RULE } from './ruleset.js';

/** How many of its SKUs a step names; `skuCount` has the total. */
export const SKUS_NAMED = 3;

export const stepId = ({ ruleId, subject }) => `${ruleId}:${subject}`;

/** `progressOf(partKey)` says where the asking about one of the SKU's parts stands. */
export const skuStep = ({ ruleId, subject, newlyCompliant }, sku, progressOf) => ({
  ruleId,
  subject,
  newlyCompliant,
  sku,
  skus: [sku],
  skuCount: 1,
  progressOf,
});

/** `sku` is the one through which the step is told: the part's first, or the one being looked at. */
export const partStep = ({ subject, newlyCompliant, skus, skuCount, progress }, sku) => ({
  ruleId: PART_RULE.id,
  subject,
  newlyCompliant,
  sku,
  skus,
  skuCount,
  progress,
  component: sku.components.find((part) => part.partKey === subject && PART_RULE.isGap(part)),
});

export const deadlineStep = (deadline) => ({
  ruleId: DEADLINE_RULE.id,
  subject: deadline.id,
  newlyCompliant: 0,
  skus: [],
  skuCount: 0,
  deadline,
});
