import { matchKey } from '@packaging-tracker/rules/codes';
import { changeUnlessDryRun } from '../core/dry-run.js';
import { saveSuppliers } from '../core/suppliers.js';
import { requireWorkspace } from '../core/workspaces.js';
import { COMPONENT_LEVEL, SUPPLIER_LEVEL } from '../imports/sku-columns.js';
import { gatherSuppliers } from '../imports/sku-records.js';
import { supplierNotices } from '../imports/sku-report.js';
import { readTable } from '../platform/tables/read-table.js';

export const SUPPLIER_COLUMNS = {
  supplier: { ...COMPONENT_LEVEL.supplier, required: true },
  ...SUPPLIER_LEVEL,
};

/**
 * Adds suppliers and changes their contacts from a table, as `readTable` takes its `source`; all or
 * nothing. Gives `{ created, updated, unchanged, ignoredColumns, notices }`.
 */
export async function importSuppliers(context, workspaceId, source, { dryRun } = {}) {
  await requireWorkspace(context.db, workspaceId);
  const table = await readTable(source, SUPPLIER_COLUMNS);
  const supplierOf = gatherSuppliers(table.problems);
  const suppliers = new Set(table.rows.filter((row) => row.supplier).map(supplierOf));
  table.problems.throwIfAny();
  const saved = await changeUnlessDryRun(context, workspaceId, { dryRun }, (change) =>
    saveSuppliers(change, suppliers),
  );
  const named = new Set(Array.from(suppliers, ({ name }) => saved.byName.get(matchKey(name))));
  const [created, updated] = [saved.newSuppliers.length, saved.changedSuppliers.length];
  return {
    created,
    updated,
    unchanged: named.size - created - updated,
    ignoredColumns: table.ignoredColumns,
    notices: [...table.notices, ...supplierNotices(saved)],
  };
}
