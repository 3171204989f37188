import { matchKey } from '@packaging-tracker/rules/codes';
import { overlap } from '@packaging-tracker/rules/periods';
import { changeUnlessDryRun } from '../core/dry-run.js';
import { skusByCode } from '../core/skus/queries.js';
import { requireWorkspace } from '../core/workspaces.js';
import { rowCode } from '../platform/tables/cells.js';
import { wholeNumber } from '../platform/tables/numbers.js';
import { firstFew } from '../platform/tables/problems.js';
import { readTable } from '../platform/tables/read-table.js';
import { labelsTotals } from '../platform/tables/totals-rows.js';
import { market } from './market-cells.js';
import { isPeriodHeading, period } from './period-cells.js';
import { saveVolumes, volumeKey } from './save-volumes.js';

export const VOLUME_COLUMNS = {
  sku_code: { read: rowCode, required: true },
  market: { read: market, required: true },
  year: { read: wholeNumber({ min: 2000, max: 2100 }), required: true },
  period: { read: period, isHeading: isPeriodHeading },
  units: { read: wholeNumber({ max: 1_000_000_000_000 }), required: true },
};

const periodName = (named) => (named ? named.replace(/^\d/, 'month $&') : 'the whole year');

function addFigure(volume, figure, problems) {
  const other = volume.figures.find((one) => overlap(one.period, figure.period));
  const subject = `${volume.code} in ${volume.market} in ${volume.year}`;
  if (!other) volume.figures.push(figure);
  else if (other.period !== figure.period) {
    const message = `It gives ${periodName(figure.period)}, and row ${other.row} ${periodName(other.period)}, for ${subject}. One holds the other, so remove one.`;
    problems.add(figure.row, 'period', null, message, 'overlap');
  } else if (other.units !== figure.units) {
    const message = `disagrees with ${other.units} in row ${other.row}. Expected one total for ${subject}, or a period for each row.`;
    problems.add(figure.row, 'units', figure.units, message, 'two totals');
  }
}

function volumesOf({ rows, problems, mergedFromAbove }, skus) {
  const volumes = new Map();
  for (const { row, sku_code: code, market, year, period: named, units, faulty } of rows) {
    const skuId = code && skus.get(matchKey(code))?.id;
    if (code && !skuId) {
      const message = labelsTotals(code)
        ? 'looks like a row of totals, which would count twice. Remove it.'
        : 'is not a SKU of this workspace. Import it first.';
      problems.add(row, 'sku_code', code, message);
    }
    if (faulty || !skuId) continue;
    const range = mergedFromAbove(row, 'units');
    if (range) {
      const message = `is one cell, ${range}, merged over several rows, and would count for each. Give each row its own figure.`;
      problems.add(row, 'units', units, message);
    } else if (named?.year && named.year !== year) {
      problems.add(row, 'period', null, `The period is in ${named.year}, but the year is ${year}.`);
    } else {
      const key = volumeKey({ skuId, market, year });
      if (!volumes.has(key)) volumes.set(key, { skuId, code, market, year, figures: [] });
      addFigure(volumes.get(key), { row, period: named?.period ?? null, units }, problems);
    }
  }
  return [...volumes.values()];
}

function replacementNotices(volumes) {
  if (volumes.length === 0) return [];
  const names = volumes.map(({ code, market, year }) => `${code} ${market} ${year}`);
  return [
    `The file's figures replace earlier ones for a longer or shorter period, which no longer count: ${firstFew(names)}.`,
  ];
}

/**
 * Stores units sold by SKU, market, year and period. Gives `{ rows, ignoredColumns, notices }`, and
 * how many of the years' totals were `created`, `updated` and `unchanged`.
 */
export async function importVolumes(context, workspaceId, source, { dryRun } = {}) {
  await requireWorkspace(context.db, workspaceId);
  const table = await readTable(source, VOLUME_COLUMNS);
  const codes = table.rows.map((row) => row.sku_code).filter(Boolean);
  const volumes = volumesOf(table, await skusByCode(context.db, workspaceId, codes));
  table.problems.throwIfAny();
  const { replacing, ...counts } = await changeUnlessDryRun(
    context,
    workspaceId,
    { dryRun },
    (change) => saveVolumes(change, volumes),
  );
  const notices = [...table.notices, ...replacementNotices(replacing)];
  return { rows: table.rows.length, ...counts, ignoredColumns: table.ignoredColumns, notices };
}
