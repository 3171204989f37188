import { matchKey } from '@packaging-tracker/rules/codes';
import { requireWorkspace } from '../core/workspaces.js';
import { changePortfolio } from '../core/change.js';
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

class DryRunFinished extends Error {
  constructor(saved) {
    super('a dry run is rolled back');
    this.saved = saved;
  }
}

/**
 * Adds and updates SKUs from a table, as `readTable` takes its `source`; all or nothing. A dry run
 * does the same work and rolls it back, so it cannot differ from the real thing. `onChange` and
 * `onProgress` are those of `saveSkus`.
 *
 * Gives `{ created, updated, unchanged, ignoredColumns, notices }`.
 */
export async function importSkus(context, workspaceId, source, { dryRun, ...observers } = {}) {
  await requireWorkspace(context.db, workspaceId);
  const { records, ignoredColumns, notices } = await readRecords(context, workspaceId, source);
  const saved = await changePortfolio(context, workspaceId, async (change) => {
    const result = await saveSkus(change, records, observers);
    if (dryRun) throw new DryRunFinished(result);
    return result;
  }).catch((error) => {
    if (error instanceof DryRunFinished) return error.saved;
    throw error;
  });
  const { created, updated, unchanged } = saved;
  return {
    created,
    updated,
    unchanged,
    ignoredColumns,
    notices: [...notices, ...noticesOf(saved)],
  };
}
