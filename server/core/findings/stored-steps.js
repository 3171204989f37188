import { DEADLINE_RULE, PART_RULE, RULES } from '@packaging-tracker/rules/next-step/ruleset';
import {
  deadlineStep,
  partStep,
  SKUS_NAMED,
  skuStep,
} from '@packaging-tracker/rules/next-step/steps';
import { findingsIn, loadPartProgress, loadSkusToAssess, ruleQueue } from './queries.js';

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

/** The SKUs of the step about this part or SKU, after the one with the rank `after`. */
export function skusOfStep(db, workspaceId, { ruleId, subject, after, limit }) {
  const skus =
    ruleId === PART_RULE.id
      ? skusHeldBy(db, subject).where('rank', '>', after)
      : db.selectFrom('skus').select(['id', 'code', 'name']).where('id', '=', subject);
  return skus.where('workspaceId', '=', workspaceId).limit(limit).execute();
}

/** Stored part steps, each with its progress and the SKUs that it names. */
export async function withProgressAndSkus(db, parts) {
  const progress = await loadPartProgress(
    db,
    parts.map(({ subject }) => subject),
  );
  const result = [];
  for (const part of parts) {
    const skus = await skusHeldBy(db, part.subject).limit(SKUS_NAMED).execute();
    result.push({ ...part, skus, progress: progress.get(part.subject) ?? null });
  }
  return result;
}

async function skuRuleSteps(view, ruleId, [rank], limit) {
  const { db, workspace } = view;
  const findings = await findingsIn(db, ruleQueue(workspace.id, ruleId))
    .where('rank', '>', rank)
    .limit(limit)
    .execute();
  const skus = await assessedById(
    view,
    findings.map(({ skuId }) => skuId),
  );
  return findings.map((finding) => ({
    ...skuStep(finding, skus.get(finding.skuId)),
    rank: finding.rank,
  }));
}

async function partRuleSteps(view, ruleId, place, limit) {
  const { db, workspace } = view;
  const rows = await db
    .selectFrom('partSteps')
    .selectAll()
    .where('workspaceId', '=', workspace.id)
    .where(({ eb, refTuple, tuple }) => eb(refTuple('rank', 'subject'), '>', tuple(...place)))
    .orderBy('rank')
    .orderBy('subject')
    .limit(limit)
    .execute();
  const parts = await withProgressAndSkus(db, rows);
  const skus = await assessedById(
    view,
    parts.map((part) => part.skus[0].id),
  );
  return parts.map((part) => ({ ...partStep(part, skus.get(part.skus[0].id)), rank: part.rank }));
}

function deadlineRuleSteps({ dueDeadlines }, ruleId, [, subject], limit) {
  const start = dueDeadlines.findIndex(({ id }) => id === subject) + 1;
  return dueDeadlines
    .slice(start, start + limit)
    .map((deadline) => ({ ...deadlineStep(deadline), rank: '' }));
}

const READERS = { [PART_RULE.id]: partRuleSteps, [DEADLINE_RULE.id]: deadlineRuleSteps };

/** Up to `limit` steps in order: of one `rule` or all, after any `place` (`[ruleId, rank, subject]`). */
export async function storedSteps(view, { place, limit, rule }) {
  const [afterRuleId, ...within] = place ?? [];
  const first = Math.max(
    0,
    RULES.findIndex(({ id }) => id === afterRuleId),
  );
  const steps = [];
  for (const { id } of RULES.slice(first)) {
    if (steps.length >= limit) break;
    if (view.counts[id] === 0 || (rule && id !== rule)) continue;
    const read = READERS[id] ?? skuRuleSteps;
    steps.push(
      ...(await read(view, id, id === afterRuleId ? within : ['', ''], limit - steps.length)),
    );
  }
  return steps;
}
