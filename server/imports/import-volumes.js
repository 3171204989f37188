import { matchKey } from '@packaging-tracker/rules/codes';
import { requireWorkspace } from '../core/workspaces.js';
import { chunksOf } from '../platform/db/helpers.js';
import { changePortfolio } from '../core/change.js';
import { skusByCode } from '../core/skus/queries.js';
import { market } from './product-cells.js';
import { code } from '../platform/tables/cells.js';
import { wholeNumber } from '../platform/tables/numbers.js';
import { readTable } from '../platform/tables/read-table.js';

const VOLUME_COLUMNS = {
  sku_code: { read: code(), required: true },
  market: { read: market, required: true },
  year: { read: wholeNumber({ min: 2000, max: 2100 }), required: true },
  units: { read: wholeNumber({ max: 1_000_000_000_000 }), required: true },
};

function volumesOf({ rows, problems }, skus, workspaceId) {
  const firstRows = new Map();
  const volumes = [];
  for (const entry of rows) {
    const { row, sku_code: skuCode, market, year, units, faulty } = entry;
    const skuId = skuCode && skus.get(matchKey(skuCode))?.id;
    if (skuCode && !skuId) {
      problems.add(row, 'sku_code', skuCode, 'is not a SKU of this workspace. Import it first.');
    }
    if (faulty || !skuId) continue;
    const key = `${skuId} ${market} ${year}`;
    const first = firstRows.get(key);
    if (!first) {
      firstRows.set(key, entry);
      volumes.push({ workspaceId, skuId, market, year, units });
    } else if (first.units !== units) {
      const message = `disagrees with ${first.units} in row ${first.row}. Expected one total for ${skuCode} in ${market} in ${year}.`;
      problems.add(row, 'units', units, message);
    }
  }
  return volumes;
}

async function saveVolumes(change, volumes) {
  const running = Number(change.today.slice(0, 4));
  for (const chunk of chunksOf(volumes)) {
    const { numInsertedOrUpdatedRows } = await change.trx
      .insertInto('volumes')
      .values(chunk.map((volume) => ({ ...volume, interim: Number(volume.year >= running) })))
      .onConflict((conflict) =>
        conflict
          .columns(['skuId', 'market', 'year'])
          .doUpdateSet((column) => ({
            units: column.ref('excluded.units'),
            interim: column.ref('excluded.interim'),
          }))
          .where(({ eb, refTuple }) =>
            eb(
              refTuple('volumes.units', 'volumes.interim'),
              '<>',
              refTuple('excluded.units', 'excluded.interim'),
            ),
          ),
      )
      .executeTakeFirst();
    if (numInsertedOrUpdatedRows > 0) change.touchWorkspace();
  }
}

/** Stores units sold by SKU, market and year. Gives `{ rows, ignoredColumns, notices }`. */
export async function importVolumes(context, workspaceId, source) {
  await requireWorkspace(context.db, workspaceId);
  const table = await readTable(source, VOLUME_COLUMNS);
  const codes = table.rows.map((row) => row.sku_code).filter(Boolean);
  const volumes = volumesOf(table, await skusByCode(context.db, workspaceId, codes), workspaceId);
  table.problems.throwIfAny();
  await changePortfolio(context, workspaceId, (change) => saveVolumes(change, volumes));
  return { rows: table.rows.length, ignoredColumns: table.ignoredColumns, notices: table.notices };
}
