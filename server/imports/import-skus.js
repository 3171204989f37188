import { matchKey } from '@packaging-tracker/rules/codes';
import { requireWorkspace } from '../core/workspaces.js';
import { changeUnlessDryRun } from '../core/dry-run.js';
import { saveSkus } from '../core/skus/save.js';
import { siftRecords } from '../core/skus/sift.js';
import { skusByCode } from '../core/skus/queries.js';
import { supplierCodeOf } from '../core/parts/queries.js';
import { suppliersByName } from '../core/suppliers.js';
import { checkRows } from './row-checks.js';
import { SKU_COLUMNS } from './sku-columns.js';
import { idleColumns, skuRecords } from './sku-records.js';
import { noticesOf } from './sku-report.js';
import { onceEach } from '../platform/once-each.js';
import { ImportError } from '../platform/tables/problems.js';
import { readTable } from '../platform/tables/read-table.js';

async function checkNames(db, workspaceId, records, problems) {
  const nameless = records.filter((record) => record.name == null && !record.hasRefusedName);
  const stored = await skusByCode(
    db,
    workspaceId,
    nameless.map(({ code }) => code),
  );
  for (const { code, name, row } of nameless) {
    if (!stored.has(matchKey(code))) {
      problems.add(
        row,
        'sku_name',
        null,
        `SKU ${code} is new and has no name. Expected one.`,
        'new',
      );
    } else if (name === null) {
      const message = `The cell is empty, and the name of SKU ${code} cannot be cleared. Fill it in, or leave the column out.`;
      problems.add(row, 'sku_name', null, message, 'cleared');
    }
  }
}

/** Gives what names a row's part, which is the same under each name that its supplier has had. */
async function partNamer(db, workspaceId) {
  const suppliers = await suppliersByName(db, workspaceId);
  const idOf = onceEach((name) => suppliers.get(matchKey(name))?.id ?? `${matchKey(name)}\n`);
  return ({ supplier, part_code: partCode }) =>
    supplierCodeOf({ supplierId: idOf(supplier ?? ''), partCode });
}

async function readRecords({ db }, workspaceId, source) {
  const table = await readTable(source, SKU_COLUMNS);
  table.partCodeOf = await partNamer(db, workspaceId);
  await checkRows(db, table);
  const records = skuRecords(table);
  await checkNames(db, workspaceId, records, table.problems);
  table.problems.throwIfAny();
  const idle = idleColumns(table);
  const lacking = table.has('component') ? 'supplier' : 'component';
  if (idle.length > 0)
    table.notices.push(`With no ${lacking} column, ${idle.join(', ')} had no effect.`);
  return { records, ignoredColumns: [...table.ignoredColumns, ...idle], notices: table.notices };
}

function checkWeightsFrom(year, { clock }, records) {
  const running = Number(clock.today().slice(0, 4));
  if (!Number.isInteger(year) || year < 2000 || year > running) {
    throw new ImportError(`Weights can hold from a year between 2000 and ${running}.`);
  }
  if (!records.some(({ components }) => components)) {
    throw new ImportError('The file has no components, and so no weights to hold from a year.');
  }
}

/** A file that changes nothing takes no lock, unless an entrance has work of its own in the change. */
async function save(context, workspaceId, records, { dryRun, ...options }) {
  // A correction of past years can concern a SKU that is unchanged today.
  const sifted = options.weightsFrom
    ? null
    : await siftRecords(context, workspaceId, records, options);
  if (sifted?.resultOfNothing && !context.aroundChange) return sifted.resultOfNothing;
  return changeUnlessDryRun(context, workspaceId, { dryRun }, (change) =>
    saveSkus(change, records, { ...options, sifted }),
  );
}

/**
 * Adds and updates SKUs from a table, as `readTable` takes its `source`; all or nothing. `byHand`,
 * `weightsFrom`, `onChange` and `onProgress` are those of `saveSkus`.
 *
 * Gives `{ created, updated, unchanged, ignoredColumns, notices }`.
 */
export async function importSkus(context, workspaceId, source, { dryRun, ...options } = {}) {
  await requireWorkspace(context.db, workspaceId);
  const { records, ignoredColumns, notices } = await readRecords(context, workspaceId, source);
  if (options.weightsFrom !== undefined) checkWeightsFrom(options.weightsFrom, context, records);
  const saved = await save(context, workspaceId, records, { dryRun, ...options });
  const { created, updated, unchanged } = saved;
  return {
    created,
    updated,
    unchanged,
    ignoredColumns,
    notices: [...notices, ...noticesOf(saved)],
  };
}
