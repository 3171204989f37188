import { DEADLINE_RULE, PART_RULE, RULES } from '@packaging-tracker/rules/next-step/ruleset';
import {
  deadlineStep,
  partStep,
  SKUS_NAMED,
  skuStep,
  stepId,
} from '@packaging-tracker/rules/next-step/steps';
import { sql } from 'kysely';
import { precompiled } from '../../platform/db/helpers.js';
import {
  findingsIn,
  loadPartProgress,
  loadPartSteps,
  loadProgressIn,
  loadSkusToAssess,
  partStepsOf,
  partStepsOfItem,
  ruleOrderOf,
  ruleQueue,
  skuStepsOfItem,
} from './queries.js';

const assessedById = async ({ db, today }, skuIds) =>
  new Map((await loadSkusToAssess(db, skuIds, today)).map((sku) => [sku.id, sku]));

/** The first SKUs, as `{ id, code, name, rank }`, that a part holds back. */
const skusHeldBy = (db, partKey) =>
  db
    .selectFrom('findings')
    .innerJoin('skus', 'id', 'skuId')
    .select(['id', 'code', 'name', 'rank'])
    .where('queue', '=', partKey)
    .orderBy('rank');

const skusNamedBy = precompiled((db, partKey) =>
  skusHeldBy(db, partKey).limit(sql.lit(SKUS_NAMED)),
);

/** The SKUs of the step about this part or SKU, after the one with the rank `after`. */
export function skusOfStep(db, workspaceId, { ruleId, subject, after, limit }) {
  const skus =
    ruleId === PART_RULE.id
      ? skusHeldBy(db, subject).where('rank', '>', after)
      : db.selectFrom('skus').select(['id', 'code', 'name']).where('id', '=', subject);
  return skus.where('workspaceId', '=', workspaceId).limit(limit).execute();
}

/**
 * Gives `(finding, sku) => step` for the findings of these SKUs about their parts. A gap that opened
 * at midnight has no stored step until the workspace has caught up, and is its SKU's alone till then.
 */
export async function partStepsIn(db, skus, progressOf) {
  const gaps = skus.flatMap(({ components }) => components.filter(PART_RULE.isGap));
  const stored = await loadPartSteps(db, new Set(gaps.map(({ partKey }) => partKey)));
  const named = new Map();
  for (const { subject, skuCount } of stored.values())
    if (skuCount > 1) named.set(subject, await skusNamedBy(db, subject));
  return (finding, sku) => {
    const { subject, newlyCompliant, skuCount = 1 } = stored.get(finding.subject) ?? finding;
    const [held, progress] = [named.get(subject) ?? [sku], progressOf(subject) ?? null];
    return partStep({ subject, newlyCompliant, skuCount, skus: held, progress }, sku);
  };
}

/** The steps for stored findings about SKUs. */
export async function skuStepsFrom(view, findings) {
  const skus = await assessedById(view, new Set(findings.map(({ subject }) => subject)));
  const progressOf = await loadProgressIn(view.db, [...skus.values()]);
  return findings.map((finding) => ({
    rank: finding.rank,
    ...skuStep(finding, skus.get(finding.subject), progressOf),
  }));
}

/** The steps for stored rows of `partSteps`. */
export async function partStepsFrom(view, rows) {
  const progress = await loadPartProgress(
    view.db,
    rows.map(({ subject }) => subject),
  );
  const parts = [];
  for (const row of rows) {
    const skus = await skusNamedBy(view.db, row.subject);
    parts.push({ skus, progress: progress.get(row.subject) ?? null, ...row });
  }
  const skus = await assessedById(view, new Set(parts.map((part) => part.skus[0].id)));
  return parts.map((part) => ({ rank: part.rank, ...partStep(part, skus.get(part.skus[0].id)) }));
}

async function skuRuleSteps(view, { ruleId, item, place: [rank], limit }) {
  const { db, workspace } = view;
  const queue = ruleQueue(workspace.id, ruleId);
  const findings = item ? skuStepsOfItem(db, queue, item).selectAll() : findingsIn(db, queue);
  return skuStepsFrom(view, await findings.where('rank', '>', rank).limit(limit).execute());
}

async function partRuleSteps(view, { item, place, limit }) {
  const { db, workspace } = view;
  const rows = await (item ? partStepsOfItem : partStepsOf)(db, workspace.id, item)
    .selectAll()
    .where(({ eb, refTuple, tuple }) => eb(refTuple('rank', 'subject'), '>', tuple(...place)))
    .limit(limit)
    .execute();
  return partStepsFrom(view, rows);
}

export function deadlineRuleSteps({ dueDeadlines }, { item, place: [, subject], limit }) {
  return dueDeadlines
    .slice(dueDeadlines.findIndex(({ id }) => id === subject) + 1)
    .map((deadline) => ({ ...deadlineStep(deadline), rank: '' }))
    .filter((step) => !item || stepId(step) === item)
    .slice(0, limit);
}

const READERS = { [PART_RULE.id]: partRuleSteps, [DEADLINE_RULE.id]: deadlineRuleSteps };

/**
 * Up to `limit` steps in order, after any `place` (`[ruleId, rank, subject]`): all of them, or those
 * of one `rule` or `item`.
 */
export async function storedSteps(view, { place, limit, rule, item }) {
  const [afterRuleId, ...within] = place?.slice(0, 3) ?? [];
  const steps = [];
  for (const { id } of RULES.slice(Math.max(0, ruleOrderOf(afterRuleId)))) {
    if (steps.length >= limit) break;
    if (view.counts[id] === 0 || (rule && id !== rule)) continue;
    const read = READERS[id] ?? skuRuleSteps;
    const from = id === afterRuleId ? within : ['', ''];
    steps.push(
      ...(await read(view, { ruleId: id, item, place: from, limit: limit - steps.length })),
    );
  }
  return steps;
}
