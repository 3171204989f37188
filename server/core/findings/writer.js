import { findingsOf, countersOn } from '@packaging-tracker/rules/next-step/assess-sku';
import { PART_RULE } from '@packaging-tracker/rules/next-step/ruleset';
import { groupBy, insertAll } from '../../platform/db/helpers.js';
import { countersOf, joinCounters } from './counted-in.js';
import { loadSkusToAssess, ruleQueue } from './queries.js';
import { createPartStepsWriter } from './part-steps-writer.js';

const fingerprint = ({ ruleId, subject, rank, newlyCompliant }) =>
  `${ruleId} ${subject} ${newlyCompliant} ${rank}`;
const isAboutPart = (finding) => finding.ruleId === PART_RULE.id;

/**
 * Keeps a workspace's stored findings and counts equal to a fresh assessment, by applying only
 * each changed SKU's difference. Reading the next step then never walks the portfolio.
 */
export function createFindingsWriter({ trx, workspace, workspaceId, today, now, revision }) {
  const counters = countersOn(today);
  const parts = createPartStepsWriter(trx, workspaceId);
  let counts = JSON.parse(workspace.counts);

  function count(row, step) {
    for (const id of countersOf(row)) counts[id] = (counts[id] ?? 0) + step;
  }

  async function replaceFindings(skus) {
    const ids = skus.map(({ id }) => id);
    const rows = await trx.selectFrom('findings').selectAll().where('skuId', 'in', ids).execute();
    const stored = groupBy(rows, (row) => row.skuId);
    const outdatedIds = [];
    const fresh = [];
    for (const sku of skus) {
      const before = stored.get(sku.id) ?? [];
      const after = sku.archivedAt ? [] : findingsOf(sku, today);
      const known = before.map(fingerprint);
      if (
        after.length === before.length &&
        after.every((finding) => known.includes(fingerprint(finding)))
      )
        continue;
      if (before.length > 0) outdatedIds.push(sku.id);
      for (const finding of before) if (isAboutPart(finding)) parts.remove(finding);
      for (const finding of after) {
        if (isAboutPart(finding)) parts.add(finding);
        const queue = isAboutPart(finding)
          ? finding.subject
          : ruleQueue(workspaceId, finding.ruleId);
        fresh.push({ ...finding, skuId: sku.id, queue });
      }
    }
    if (outdatedIds.length > 0)
      await trx.deleteFrom('findings').where('skuId', 'in', outdatedIds).execute();
    await insertAll(trx, 'findings', fresh);
  }

  return {
    /** Takes up to 1,000 ids. With `onlyIfDifferent`, a SKU that counts as before keeps its revision. */
    async reassess(skuIds, { onlyIfDifferent = false } = {}) {
      const skus = await loadSkusToAssess(trx, skuIds);
      await replaceFindings(skus);
      const countedInOf = (sku) =>
        joinCounters(
          counters.filter(({ test }) => !sku.archivedAt && test(sku)).map(({ id }) => id),
        );
      for (const [countedIn, alike] of groupBy(skus, countedInOf)) {
        const changed = alike.filter((sku) => !onlyIfDifferent || sku.countedIn !== countedIn);
        if (changed.length === 0) continue;
        for (const sku of changed) count(sku, -1);
        count({ countedIn }, changed.length);
        await trx
          .updateTable('skus')
          .set({ countedIn, revision, updatedAt: now })
          .where(
            'id',
            'in',
            changed.map(({ id }) => id),
          )
          .execute();
      }
    },

    setProgress: parts.setProgress,

    async forgetAll() {
      const skuIds = trx.selectFrom('skus').select('id').where('workspaceId', '=', workspaceId);
      await trx.deleteFrom('findings').where('skuId', 'in', skuIds).execute();
      await trx.deleteFrom('partSteps').where('workspaceId', '=', workspaceId).execute();
      await trx
        .updateTable('skus')
        .set({ countedIn: '' })
        .where('workspaceId', '=', workspaceId)
        .execute();
      counts = {};
    },

    /** Gives the workspace's new counts. */
    async finish() {
      await parts.write();
      return counts;
    },
  };
}
