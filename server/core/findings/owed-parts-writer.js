import { progressAgainst, STAGE_COUNTS, stageOf } from '@packaging-tracker/rules/next-step/asking';
import {
  chunksOf,
  deletingAll,
  selectAll,
  selectingAll,
  upsertAll,
} from '../../platform/db/helpers.js';
import { owedFieldsOf } from '../parts/owed.js';
import { createSupplierCountsWriter } from './supplier-counts.js';

const COLUMNS = ['skuId', 'supplierId', 'stage', 'unaskedFields'];

const owingUses = (outer, table) =>
  outer
    .selectFrom('components')
    .whereRef('components.partKey', '=', `${table}.partKey`)
    .where('owedFields', 'is not', null)
    .limit(1);

const loadStored = selectingAll((trx, partKeys) =>
  trx
    .selectFrom('owedParts')
    .selectAll()
    .select((outer) => owingUses(outer, 'owedParts').select('components.skuId').as('owingSkuId'))
    .where('partKey', 'in', partKeys),
);

const deleteStored = deletingAll('owedParts', 'partKey');

const owedList = (outer, order) =>
  owingUses(outer, 'partProgress').select('owedFields').orderBy('owedFields', order).as(order);

const progressRows = selectingAll((trx, partKeys) =>
  trx
    .selectFrom('partProgress')
    .select((outer) => [
      'partKey',
      'stage',
      'fields',
      owedList(outer, 'asc'),
      owedList(outer, 'desc'),
    ])
    .where('partKey', 'in', partKeys),
);

async function loadProgress(trx, partKeys) {
  const rows = await progressRows(trx, partKeys);
  const progress = new Map();
  for (const { partKey, stage, fields, asc: first, desc: last } of rows) {
    // Nearly every part is owed the same in all its SKUs, and needs no second query.
    const owed = first === last ? JSON.parse(first ?? '[]') : await owedFieldsOf(trx, partKey);
    progress.set(partKey, progressAgainst({ stage, fields: JSON.parse(fields) }, owed));
  }
  return progress;
}

/**
 * Keeps a row for each part for which something is owed, with where the asking stands, and each
 * supplier's counts of them. A row names one SKU that is owed for, so it can end only when that SKU
 * is reassessed. `onStageChanged` hears a part's key.
 */
export function createOwedPartsWriter(trx, workspaceId, onStageChanged) {
  const suppliers = createSupplierCountsWriter(trx, workspaceId);
  const count = (row, sign) => suppliers.shift(row.supplierId, STAGE_COUNTS[row.stage], sign);

  async function refresh(partKeys, uses, assessedIds) {
    const stored = new Map((await loadStored(trx, partKeys)).map((row) => [row.partKey, row]));
    const progress = await loadProgress(trx, partKeys);
    const [rows, settled] = [[], []];
    for (const partKey of partKeys) {
      const before = stored.get(partKey);
      const use = uses.get(partKey);
      const { supplierId } = use ?? before ?? {};
      // A row keeps the SKU that it names, so a shared part is not written again for each batch.
      const keepsSku = use && before && !assessedIds.has(before.skuId);
      const skuId = keepsSku ? before.skuId : (use?.skuId ?? before?.owingSkuId);
      const stage = stageOf(progress.get(partKey));
      const unaskedFields = JSON.stringify(progress.get(partKey)?.unaskedFields ?? []);
      const row = skuId && { partKey, workspaceId, skuId, supplierId, stage, unaskedFields };
      if (COLUMNS.every((column) => before?.[column] === row?.[column])) continue;
      if (before) count(before, -1);
      if (!row) settled.push(partKey);
      else {
        count(row, 1);
        rows.push(row);
        if (before?.stage !== stage) onStageChanged(partKey);
      }
    }
    await deleteStored(trx, settled);
    await upsertAll(trx, 'owedParts', rows, ['partKey']);
  }

  async function refreshAll(partKeys, uses = new Map(), assessedIds = new Set()) {
    for (const keys of chunksOf(partKeys)) await refresh(keys, uses, assessedIds);
  }

  return {
    /**
     * Call it once these SKUs' components are stored. They had gaps in the `formerPartKeys`. Gives
     * the keys of their parts that are owed for, or were.
     */
    async followSkus(skus, formerPartKeys) {
      const assessedIds = new Set(skus.map(({ id }) => id));
      const named = await selectAll(assessedIds, (ids) =>
        trx.selectFrom('owedParts').select('partKey').where('skuId', 'in', ids),
      );
      const partKeys = new Set([...formerPartKeys, ...named.map(({ partKey }) => partKey)]);
      const uses = new Map();
      for (const { id: skuId, archivedAt, components } of skus) {
        for (const { partKey, supplierId, owedFields, stored } of components) {
          const isOwed = !archivedAt && owedFields.length > 0;
          if (isOwed) uses.set(partKey, { skuId, supplierId });
          if (isOwed || stored.owedFields) partKeys.add(partKey);
        }
      }
      await refreshAll(partKeys, uses, assessedIds);
      return partKeys;
    },
    /** Call it once these parts' progress is stored. */
    followProgress: refreshAll,
    write: suppliers.write,
  };
}
