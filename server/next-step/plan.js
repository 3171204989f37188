import { describeItem, describeNextStep, describeStep } from '@packaging-tracker/rules';
import { skuOn } from '@packaging-tracker/rules/evidence/standing';
import { extended } from '@packaging-tracker/rules/extended';
import { findingsOf, countersOn } from '@packaging-tracker/rules/next-step/assess-sku';
import { DEADLINE_RULE, PART_RULE } from '@packaging-tracker/rules/next-step/ruleset';
import { skuStep } from '@packaging-tracker/rules/next-step/steps';
import { deadlinesIn } from '../core/deadlines.js';
import { loadProgressIn } from '../core/findings/queries.js';
import { storedItems } from '../core/findings/stored-items.js';
import { partStepsIn, skusOfStep, storedSteps } from '../core/findings/stored-steps.js';
import { countSuppliersToAsk } from '../core/findings/supplier-counts.js';
import { websiteLink } from '../core/website-link.js';
import { requireWorkspace } from '../core/workspaces.js';
import { inSnapshot } from '../platform/db/helpers.js';
import { wordingIn } from '../platform/i18n.js';
import { onceEach } from '../platform/once-each.js';
import { decodeCursor, pageOf } from '../platform/paging.js';
import { countAnswersToReview } from '../requests/to-review.js';

const noCountsOn = onceEach((today) => countersOn(today).map(({ id }) => [id, 0]));
const dueDeadlinesIn = onceEach((language) =>
  onceEach((today) => DEADLINE_RULE.due(deadlinesIn(language), today)),
);

/** Gives `read` the workspace's counts and findings as of one moment, and the wording for them. */
const withFindings = ({ db, config }, { workspace: { id }, language }, read) =>
  inSnapshot(db, async (snapshot) => {
    const workspace = await requireWorkspace(snapshot, id);
    const today = workspace.assessedOn;
    const dueDeadlines = dueDeadlinesIn(language)(today);
    const counts = Object.assign(
      Object.fromEntries(noCountsOn(today)),
      JSON.parse(workspace.counts),
    );
    counts[DEADLINE_RULE.id] = dueDeadlines.length;
    return read({
      db: snapshot,
      workspace,
      today,
      counts,
      dueDeadlines,
      websiteLink: (...page) => websiteLink(config, id, ...page),
      wording: wordingIn(language),
    });
  });

/** `caller` needs only `workspace`, which must be up to date, and `language`. */
export const nextStep = (context, caller) =>
  withFindings(context, caller, async (view) => {
    const { db, workspace } = view;
    const [step = null] = await storedSteps(view, { limit: 1 });
    const counts = extended(view.counts, {
      'answers-to-review': await countAnswersToReview(db, workspace.id),
      'suppliers-to-ask': await countSuppliersToAsk(db, workspace.id),
    });
    return { workspaceId: workspace.id, ...describeNextStep({ counts, step }, view) };
  });

/** The steps of the whole plan, of one `rule`, or of one `item` of the grouped plan. */
export const actionPlanPage = (context, caller, { cursor, limit, rule, item }) =>
  withFindings(context, caller, async (view) => {
    const place = decodeCursor(cursor, ['string', 'string', 'string']);
    const steps = await storedSteps(view, { place, limit: limit + 1, rule, item });
    const page = pageOf(steps, limit, (step) => [step.ruleId, step.rank, step.subject]);
    return { ...page, items: page.items.map((step) => describeStep(step, view)) };
  });

export const groupedPlanPage = (context, caller, { cursor, limit, rule }) =>
  withFindings(context, caller, async (view) => {
    const place = decodeCursor(cursor, ['integer', 'string', 'string'])?.slice(0, 3);
    const items = await storedItems(view, { place, limit: limit + 1, rule });
    const page = pageOf(items, limit, (item) => [item.ruleOrder, item.rank, item.subject]);
    return { ...page, items: page.items.map((item) => describeItem(item, view)) };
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
    const progressOf = await loadProgressIn(view.db, skus);
    const partStepOf = await partStepsIn(view.db, skus, progressOf);
    const stepOf = (finding, sku) =>
      finding.ruleId === PART_RULE.id
        ? partStepOf(finding, sku)
        : skuStep(finding, sku, progressOf);
    const stepsOf = (sku) =>
      findingsOf(sku, view.today).map((finding) => describeStep(stepOf(finding, sku), view));
    return new Map(skus.map((sku) => [sku.id, stepsOf(sku)]));
  });
