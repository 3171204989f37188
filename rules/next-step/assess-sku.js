import { ADVISORIES } from '../advisories.js';
import { docStateOn } from '../doc-state.js';
import { hasGaps } from '../evidence/coverage.js';
import { hasUnconfirmedResult } from '../evidence/results.js';
import { extended } from '../extended.js';
import { isAboutParts, partItemId } from './item-ids.js';
import { rankOf } from './priority.js';
import { PART_RULE, SKU_RULES } from './ruleset.js';
import { stepId } from './steps.js';

const isCompliant = (sku, today) => docStateOn(sku, today) === 'issued' && !hasGaps(sku, today);

const hasUnconfirmed = ({ documents, components }) =>
  documents.some(({ unconfirmed }) => unconfirmed) || components.some(hasUnconfirmedResult);

/** Everything that is counted over a portfolio, as `{ id, test(sku) }`. */
export const countersOn = (today) => [
  { id: 'skus', test: () => true },
  { id: 'compliant', test: (sku) => isCompliant(sku, today) },
  { id: 'with-gaps', test: (sku) => hasGaps(sku, today) },
  { id: 'evidence-unconfirmed', test: hasUnconfirmed },
  ...SKU_RULES.map((rule) => ({ id: rule.id, test: (sku) => rule.hits(sku, today) })),
  { id: PART_RULE.id, test: (sku) => sku.components.some(PART_RULE.isGap) },
  ...ADVISORIES.map((advisory) => ({ id: advisory.id, test: advisory.on(today) })),
];

export const skuFinding = (rule, sku, today) => ({
  ruleId: rule.id,
  subject: sku.id,
  rank: rankOf(rule.priority(sku, today), sku.code),
  newlyCompliant: rule.makesCompliant?.(sku, today) ? 1 : 0,
});

/** One finding for each distinct part with a gap, ranked among the SKUs that share the part. */
export function partFindings(sku, today) {
  const ranks = new Map();
  for (const part of sku.components) {
    if (!PART_RULE.isGap(part) || ranks.has(part.partKey)) continue;
    ranks.set(
      part.partKey,
      rankOf(0, sku.code, part.name, part.partCode ?? '', part.material ?? ''),
    );
  }
  const newlyCompliant = ranks.size === 1 && docStateOn(sku, today) === 'issued' ? 1 : 0;
  return Array.from(ranks, ([subject, rank]) => ({
    ruleId: PART_RULE.id,
    subject,
    rank,
    newlyCompliant,
  }));
}

/** A step is an item of its own, unless its rule names one that it shares. */
export const skuItemId = (rule, sku, today) =>
  rule.item?.(sku, today) ?? stepId({ ruleId: rule.id, subject: sku.id });

/**
 * What the rules find on one SKU, in rule order. `newlyCompliant` is 1 where mending that finding
 * alone would make the SKU count towards the compliance level. `itemSkus` and `itemCompliant` add up
 * to the SKU count and the effect of the finding's `item`, so only a SKU's first in an item has them.
 */
export function findingsOf(sku, today) {
  const gaps = partFindings(sku, today);
  for (const gap of gaps)
    gap.item = partItemId(sku.components.find(({ partKey }) => partKey === gap.subject));
  const closesEveryGap = (item) =>
    docStateOn(sku, today) === 'issued' &&
    gaps.length > 0 &&
    gaps.every((gap) => gap.item === item);

  const findings = SKU_RULES.filter((rule) => rule.hits(sku, today))
    .map((rule) => extended(skuFinding(rule, sku, today), { item: skuItemId(rule, sku, today) }))
    .concat(gaps);
  const counted = new Set();
  for (const finding of findings) {
    const { item, newlyCompliant } = finding;
    const effect = isAboutParts(item) ? Number(closesEveryGap(item)) : newlyCompliant;
    finding.itemSkus = counted.has(item) ? 0 : 1;
    finding.itemCompliant = finding.itemSkus * effect;
    counted.add(item);
  }
  return findings;
}

/** A part's place among the parts; `firstRank` is the lowest rank of its findings. */
export const partRank = (part) => rankOf(PART_RULE.priority(part), part.firstRank);
