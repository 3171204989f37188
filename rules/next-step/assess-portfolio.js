import { skuOn } from '../evidence/standing.js';
import { partFindings, partRank, skuFinding, countersOn } from './assess-sku.js';
import { surveyAsking } from './owed-parts.js';
import { byRank } from './priority.js';
import { DEADLINE_RULE, PART_RULE, SKU_RULES } from './ruleset.js';
import { deadlineStep, partStep, SKUS_NAMED, skuStep } from './steps.js';

const bySubject = (a, b) => (a.subject < b.subject ? -1 : 1);

function skuSteps(rule, { skus, progressOf, today }) {
  return skus
    .filter((sku) => rule.hits(sku, today))
    .map((sku) => ({ ...skuFinding(rule, sku, today), sku }))
    .sort(byRank)
    .map((finding) => skuStep(finding, finding.sku, progressOf));
}

function partSteps({ skus, progressOf, today }) {
  const findingsByPart = new Map();
  for (const sku of skus) {
    for (const { subject, rank, newlyCompliant } of partFindings(sku, today)) {
      if (!findingsByPart.has(subject)) findingsByPart.set(subject, []);
      findingsByPart.get(subject).push({ rank, newlyCompliant, sku });
    }
  }
  return Array.from(findingsByPart, ([subject, findings]) => {
    findings.sort(byRank);
    const part = {
      subject,
      firstRank: findings[0].rank,
      skuCount: findings.length,
      newlyCompliant: findings.reduce((sum, finding) => sum + finding.newlyCompliant, 0),
      progress: progressOf(subject) ?? null,
      skus: findings.slice(0, SKUS_NAMED).map((finding) => finding.sku),
    };
    return { ...part, rank: partRank(part) };
  })
    .sort((a, b) => byRank(a, b) || bySubject(a, b))
    .map((part) => partStep(part, part.skus[0]));
}

const deadlineSteps = ({ deadlines = [], today }) =>
  DEADLINE_RULE.due(deadlines, today).map(deadlineStep);

/** The same as the first of `skuSteps`, without ranking the others. */
function firstSkuStep(rule, { skus, progressOf, today }) {
  let first = null;
  let lowest = Infinity;
  for (const sku of skus) {
    if (!rule.hits(sku, today)) continue;
    const priority = rule.priority(sku, today);
    if (priority < lowest || (priority === lowest && sku.code < first.code)) {
      first = sku;
      lowest = priority;
    }
  }
  return skuStep(skuFinding(rule, first, today), first, progressOf);
}

/** What the rules work from. SKUs that were read on an earlier day may have lapsed evidence. */
export function prepare(asRead) {
  const skus = asRead.skus.map((sku) => skuOn(sku, asRead.today));
  const { progress, suppliersToAsk } = surveyAsking(skus, asRead.partProgress);
  return { ...asRead, skus, suppliersToAsk, progressOf: (partKey) => progress.get(partKey) };
}

/** An answer that covers several parts counts once, if their progress names its `answerId`. */
function supplierWork({ suppliersToAsk, partProgress = {} }) {
  const inReview = Object.values(partProgress).filter((progress) => progress?.stage === 'review');
  return {
    'answers-to-review': new Set(inReview.map((one) => one.answerId ?? one.requestId)).size,
    'suppliers-to-ask': suppliersToAsk.size,
  };
}

export const stepsOf = (portfolio) => [
  ...SKU_RULES.flatMap((rule) => skuSteps(rule, portfolio)),
  ...partSteps(portfolio),
  ...deadlineSteps(portfolio),
];

/** Every step, in order. Takes `{ skus, partProgress, deadlines, today }`. */
export const actionPlan = (asRead) => stepsOf(prepare(asRead));

/** The portfolio's counts and its first step (null when no rule hits), as `{ counts, step }`. */
export function assessPortfolio(asRead) {
  const portfolio = prepare(asRead);
  const counters = countersOn(portfolio.today);
  const totals = counters.map(() => 0);
  for (const sku of portfolio.skus) {
    for (let index = 0; index < counters.length; index += 1) {
      if (counters[index].test(sku)) totals[index] += 1;
    }
  }
  const deadlines = deadlineSteps(portfolio);
  const counts = Object.fromEntries(counters.map(({ id }, index) => [id, totals[index]]));
  Object.assign(counts, { [DEADLINE_RULE.id]: deadlines.length }, supplierWork(portfolio));

  const skuRule = SKU_RULES.find((rule) => counts[rule.id] > 0);
  if (skuRule) return { counts, step: firstSkuStep(skuRule, portfolio) };
  return { counts, step: (counts[PART_RULE.id] > 0 ? partSteps(portfolio) : deadlines)[0] ?? null };
}
