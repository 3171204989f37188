import { partRank } from '@packaging-tracker/rules/next-step/assess-sku';
import { chunksOf, deletingAll, upsertAll } from '../../platform/db/helpers.js';
import { findingsIn, loadPartProgress, loadPartSteps } from './queries.js';

const deleteProgress = deletingAll('partProgress', 'partKey');
const deleteSteps = deletingAll('partSteps', 'subject');

const lower = (a, b) => (a === undefined || b < a ? b : a);

/** Keeps one step for each part with a gap, at a cost that ignores how many SKUs share the part. */
export function createPartStepsWriter(trx, workspaceId, items) {
  const shifts = new Map();
  const progressChanges = new Map();

  function shiftOf(partKey) {
    if (!shifts.has(partKey)) shifts.set(partKey, { skuCount: 0, newlyCompliant: 0 });
    return shifts.get(partKey);
  }

  const counter =
    (sign, lowest) =>
    ({ subject, rank, newlyCompliant, item }) => {
      const shift = shiftOf(subject);
      if (sign > 0) shift.item = item;
      shift.skuCount += sign;
      shift.newlyCompliant += sign * newlyCompliant;
      shift[lowest] = lower(shift[lowest], rank);
    };

  async function firstRankOf(subject, { lowestAdded, lowestRemoved }, before) {
    const lowest = lower(before?.firstRank, lowestAdded);
    if (lowestRemoved === undefined || lowestRemoved > lowest) return lowest;
    return (await findingsIn(trx, subject).limit(1).executeTakeFirst()).rank;
  }

  async function writeProgress() {
    for (const entries of chunksOf(progressChanges)) {
      await deleteProgress(
        trx,
        entries.map(([partKey]) => partKey),
      );
      const rows = entries
        .filter(([, progress]) => progress)
        .map(([partKey, { stage, requestId, supplierId, dueAt = null, fields }]) => ({
          partKey,
          stage,
          requestId,
          supplierId,
          dueAt,
          fields: JSON.stringify(fields),
        }));
      await upsertAll(trx, 'partProgress', rows, ['partKey']);
    }
    return [...progressChanges.keys()];
  }

  async function writeSteps(partKeys) {
    const stored = await loadPartSteps(trx, partKeys);
    const progress = await loadPartProgress(trx, partKeys);
    const rows = [];
    const closed = [];
    for (const subject of partKeys) {
      const [shift, before] = [shifts.get(subject), stored.get(subject)];
      const skuCount = (before?.skuCount ?? 0) + shift.skuCount;
      if (before) items.countPartStep(before, -1);
      if (skuCount === 0) {
        if (before) closed.push(subject);
        continue;
      }
      const firstRank = await firstRankOf(subject, shift, before);
      const rank = partRank({ skuCount, firstRank, progress: progress.get(subject) });
      const item = shift.item ?? before.item;
      items.countPartStep({ item }, 1);
      rows.push({
        subject,
        item,
        workspaceId,
        skuCount,
        newlyCompliant: (before?.newlyCompliant ?? 0) + shift.newlyCompliant,
        firstRank,
        rank,
      });
    }
    await deleteSteps(trx, closed);
    await upsertAll(trx, 'partSteps', rows, ['subject']);
  }

  return {
    add: counter(1, 'lowestAdded'),
    remove: counter(-1, 'lowestRemoved'),
    setProgress(partKey, progress) {
      progressChanges.set(partKey, progress);
    },
    /** The part's step, if it has one, is ranked again. */
    rerank: shiftOf,
    /** Gives the keys of the parts whose progress was set. */
    writeProgress,
    async write() {
      for (const partKeys of chunksOf(shifts.keys())) await writeSteps(partKeys);
    },
  };
}
