import { describeNextStep, describeStep } from '@packaging-tracker/rules';
import { skuOn } from '@packaging-tracker/rules/evidence/standing';
import { findingsOf, countersOn } from '@packaging-tracker/rules/next-step/assess-sku';
import { DEADLINE_RULE, PART_RULE } from '@packaging-tracker/rules/next-step/ruleset';
import { partStep, skuStep } from '@packaging-tracker/rules/next-step/steps';
import { requireWorkspace } from '../core/workspaces.js';
import { inSnapshot } from '../platform/db/helpers.js';
import { wordingIn } from '../platform/i18n.js';
import { decodeCursor, pageOf } from '../platform/paging.js';
import { deadlinesIn } from '../core/deadlines.js';
import { loadPartSteps } from '../core/findings/queries.js';
import { skusOfStep, storedSteps, withProgressAndSkus } from '../core/findings/stored-steps.js';

/** Gives `read` the workspace's counts and findings as of one moment, and the wording for them. */
const withFindings = ({ db, config }, { workspace: { id }, language }, read) =>
  inSnapshot(db, async (snapshot) => {
    const workspace = await requireWorkspace(snapshot, id);
    const today = workspace.assessedOn;
    const dueDeadlines = DEADLINE_RULE.due(deadlinesIn(language), today);
    const counts = {
      ...Object.fromEntries(countersOn(today).map((counter) => [counter.id, 0])),
      ...JSON.parse(workspace.counts),
      [DEADLINE_RULE.id]: dueDeadlines.length,
    };
    const { websiteUrl } = config;
    return read({
      db: snapshot,
      workspace,
      today,
      counts,
      dueDeadlines,
      websiteUrl,
      wording: wordingIn(language),
    });
  });

/** `caller` needs only `workspace`, which must be up to date, and `language`. */
export const nextStep = (context, caller) =>
  withFindings(context, caller, async (view) => {
    const [step = null] = await storedSteps(view, { limit: 1 });
    return {
      workspaceId: view.workspace.id,
      ...describeNextStep({ counts: view.counts, step }, view),
    };
  });

export const actionPlanPage = (context, caller, { cursor, limit, rule }) =>
  withFindings(context, caller, async (view) => {
    const place = decodeCursor(cursor, ['string', 'string', 'string']);
    const steps = await storedSteps(view, { place, limit: limit + 1, rule });
    const { items, nextCursor } = pageOf(steps, limit, (step) => [
      step.ruleId,
      step.rank,
      step.subject,
    ]);
    return { items: items.map((step) => describeStep(step, view)), nextCursor };
  });

/** All the SKUs that one step affects. */
export async function stepSkus({ db }, workspaceId, { step, cursor, limit }) {
  const [ruleId, subject = ''] = step.split(/:(.*)/s);
  const [after] = decodeCursor(cursor, ['string']) ?? [''];
  const rows = await skusOfStep(db, workspaceId, { ruleId, subject, after, limit: limit + 1 });
  return pageOf(rows, limit, (row) => [row.rank]);
}

/** Each SKU's own steps, by SKU id. */
export const stepsBySku = (context, asRead, caller) =>
  withFindings(context, caller, async (view) => {
    const skus = asRead.map((sku) => skuOn(sku, view.today));
    const partKeys = new Set(
      skus.flatMap((sku) => sku.components.filter(PART_RULE.isGap).map((part) => part.partKey)),
    );
    const stored = await withProgressAndSkus(view.db, [
      ...(await loadPartSteps(view.db, partKeys)).values(),
    ]);
    const parts = new Map(stored.map((part) => [part.subject, part]));
    const stepOf = (finding, sku) =>
      finding.ruleId === PART_RULE.id
        ? partStep(parts.get(finding.subject), sku)
        : skuStep(finding, sku);
    const stepsOf = (sku) =>
      findingsOf(sku, view.today).map((finding) => describeStep(stepOf(finding, sku), view));
    return new Map(skus.map((sku) => [sku.id, stepsOf(sku)]));
  });
