import { matchKey } from '@packaging-tracker/rules/codes';
import { requireWorkspace } from '../core/workspaces.js';
import { changeUnlessDryRun } from '../core/dry-run.js';
import { saveSkus } from '../core/skus/save.js';
import { skusByCode } from '../core/skus/queries.js';
import { SKU_COLUMNS } from './sku-columns.js';
import { idleColumns, skuRecords } from './sku-records.js';
import { noticesOf } from './sku-report.js';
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
      problems.add(row, 'sku_name', null, `SKU ${code} is new and has no name. Expected one.`);
    } else if (name === null) {
      const message = `The cell is empty, and the name of SKU ${code} cannot be cleared. Fill it in, or leave the column out.`;
      problems.add(row, 'sku_name', null, message);
    }
  }
}

async function readRecords({ db }, workspaceId, source) {
  const table = await readTable(source, SKU_COLUMNS);
  const records = skuRecords(table);
  await checkNames(db, workspaceId, records, table.problems);
  table.problems.throwIfAny();
  const idle = idleColumns(table);
  const lacking = table.has('component') ? 'supplier' : 'component';
  if (idle.length > 0)
    table.notices.push(`With no ${lacking} column, ${idle.join(', ')} had no effect.`);
  return { records, ignoredColumns: [...table.ignoredColumns, ...idle], notices: table.notices };
}

/**
 * Adds and updates SKUs from a table, as `readTable` takes its `source`; all or nothing. `byHand`,
 * `onChange` and `onProgress` are those of `saveSkus`.
 *
 * Gives `{ created, updated, unchanged, ignoredColumns, notices }`.
 */
export async function importSkus(context, workspaceId, source, { dryRun, ...observers } = {}) {
  await requireWorkspace(context.db, workspaceId);
  const { records, ignoredColumns, notices } = await readRecords(context, workspaceId, source);
  const saved = await changeUnlessDryRun(context, workspaceId, { dryRun }, (change) =>
    saveSkus(change, records, observers),
  );
  const { created, updated, unchanged } = saved;
  return {
    created,
    updated,
    unchanged,
    ignoredColumns,
    notices: [...notices, ...noticesOf(saved)],
  };
}
