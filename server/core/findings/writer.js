import { setImmediate as letOthersRun } from 'node:timers/promises';
import { complianceLevel } from '@packaging-tracker/rules';
import { extended } from '@packaging-tracker/rules/extended';
import { countersOn, findingsOf } from '@packaging-tracker/rules/next-step/assess-sku';
import { PART_RULE } from '@packaging-tracker/rules/next-step/ruleset';
import { chunksOf, groupBy, insertAll, updateAll } from '../../platform/db/helpers.js';
import { gapColumns } from '../parts/gap-columns.js';
import { recordLevel } from '../level-history.js';
import { countersOf, joinCounters } from './counted-in.js';
import { createOwedPartsWriter } from './owed-parts-writer.js';
import { createPartStepsWriter } from './part-steps-writer.js';
import { createPlanItemsWriter } from './plan-items-writer.js';
import { loadSkusToAssess, ruleQueue } from './queries.js';

// SQLite never yields to the event loop, so other requests get a turn after each chunk.
const SKUS_AT_ONCE = 500;

const fingerprint = ({ ruleId, subject, rank, newlyCompliant, item, itemSkus, itemCompliant }) =>
  `${ruleId} ${subject} ${newlyCompliant} ${item} ${itemSkus} ${itemCompliant} ${rank}`;
const isAboutPart = (finding) => finding.ruleId === PART_RULE.id;

/** Takes `[{ id, values }]`, and makes one statement for all the rows that get the same values. */
async function updateAlike(trx, table, updates) {
  for (const alike of groupBy(updates, ({ values }) => JSON.stringify(values)).values()) {
    for (const ids of chunksOf(alike.map(({ id }) => id)))
      await trx.updateTable(table).set(alike[0].values).where('id', 'in', ids).execute();
  }
}

function gapUpdates({ components, archivedAt }) {
  return components.flatMap(({ id, missingFields, owedFields, stored }) => {
    const values = gapColumns({ missingFields, owedFields: archivedAt ? [] : owedFields });
    const isStored =
      values.missingFields === JSON.stringify(stored.missingFields) &&
      values.owedFields === stored.owedFields;
    return isStored ? [] : [{ id, values }];
  });
}

/**
 * Keeps a workspace's stored findings and counts equal to a fresh assessment, by applying only
 * each changed SKU's difference. Reading the next step then never walks the portfolio.
 */
export function createFindingsWriter({ trx, workspace, workspaceId, now, revision }) {
  const items = createPlanItemsWriter(trx, workspaceId);
  const parts = createPartStepsWriter(trx, workspaceId, items);
  const owed = createOwedPartsWriter(trx, workspaceId, parts.rerank);
  const owedPartsSeen = new Set();
  let counts = JSON.parse(workspace.counts);
  const levelNow = () => complianceLevel(counts.compliant ?? 0, counts.skus ?? 0);
  let recordedLevel = levelNow();

  async function closeDay(day) {
    if (levelNow() === recordedLevel) return;
    recordedLevel = levelNow();
    await recordLevel(trx, workspaceId, day, recordedLevel);
  }

  function count(row, step) {
    for (const id of countersOf(row)) counts[id] = (counts[id] ?? 0) + step;
  }

  /** Gives the keys of the parts in which these SKUs had gaps until now. */
  async function replaceFindings(skus, today) {
    const ids = skus.map(({ id }) => id);
    const rows = await trx.selectFrom('findings').selectAll().where('skuId', 'in', ids).execute();
    const stored = groupBy(rows, (row) => row.skuId);
    const outdatedIds = [];
    const fresh = [];
    for (const sku of skus) {
      const before = stored.get(sku.id) ?? [];
      const after = sku.archivedAt ? [] : findingsOf(sku, today);
      const known = new Set(before.map(fingerprint));
      if (
        after.length === before.length &&
        after.every((finding) => known.has(fingerprint(finding)))
      )
        continue;
      if (before.length > 0) outdatedIds.push(sku.id);
      for (const finding of before) {
        items.countFinding(finding, -1);
        if (isAboutPart(finding)) parts.remove(finding);
      }
      for (const finding of after) {
        items.countFinding(finding, 1);
        if (isAboutPart(finding)) parts.add(finding);
        const queue = isAboutPart(finding)
          ? finding.subject
          : ruleQueue(workspaceId, finding.ruleId);
        fresh.push(extended(finding, { skuId: sku.id, queue }));
      }
    }
    if (outdatedIds.length > 0)
      await trx.deleteFrom('findings').where('skuId', 'in', outdatedIds).execute();
    await insertAll(trx, 'findings', fresh);
    return rows.filter(isAboutPart).map(({ subject }) => subject);
  }

  async function recount(skus, today, isEdit) {
    const counters = countersOn(today);
    const updates = skus.map((sku) => {
      const { id, evidenceLastDay, changedOn, changesOn } = sku;
      const countedIn = joinCounters(
        counters.filter(({ test }) => !sku.archivedAt && test(sku)).map(({ id }) => id),
      );
      count(sku.stored, -1);
      count({ countedIn }, 1);
      return { id, countedIn, evidenceLastDay, changedOn, changesOn };
    });
    await updateAll(trx, 'skus', updates, { revision, ...(isEdit && { updatedAt: now }) });
  }

  return {
    /** Assesses SKUs as of `today`, and has phones fetch them. `onAssessed` hears of each. */
    async reassess(skuIds, today, { isEdit, onAssessed } = {}) {
      for (const ids of chunksOf(skuIds, SKUS_AT_ONCE)) {
        const skus = await loadSkusToAssess(trx, ids, today);
        const formerGaps = await replaceFindings(skus, today);
        await recount(skus, today, isEdit);
        await updateAlike(trx, 'components', skus.flatMap(gapUpdates));
        for (const partKey of await owed.followSkus(skus, formerGaps)) owedPartsSeen.add(partKey);
        if (onAssessed) skus.forEach(onAssessed);
        await letOthersRun();
      }
    },

    /** The keys of the parts that are owed for, or were, in the SKUs assessed so far. */
    owedPartsSeen,

    setProgress: parts.setProgress,

    /** Enters the level as it stands in the history, as that of `day`. */
    closeDay,

    async forgetAll() {
      const skuIds = trx.selectFrom('skus').select('id').where('workspaceId', '=', workspaceId);
      await trx.deleteFrom('findings').where('skuId', 'in', skuIds).execute();
      for (const table of ['partSteps', 'planItems', 'owedParts', 'supplierCounts'])
        await trx.deleteFrom(table).where('workspaceId', '=', workspaceId).execute();
      await trx
        .updateTable('skus')
        .set({ countedIn: '' })
        .where('workspaceId', '=', workspaceId)
        .execute();
      counts = {};
      recordedLevel = undefined;
    },

    /** Gives the workspace's new counts. */
    async finish(today) {
      await owed.followProgress(await parts.writeProgress());
      for (const writer of [owed, parts, items]) await writer.write();
      await closeDay(today);
      return counts;
    },
  };
}
