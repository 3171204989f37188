import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { requireWorkspace } from '../core/workspaces.js';
import { inSnapshot } from '../platform/db/helpers.js';
import { componentsBySku, readSku, skuPages } from '../core/skus/queries.js';
import { allSuppliers } from '../core/suppliers.js';
import { resultsBy } from '../core/evidence/results.js';
import { resultCells } from './result-cells.js';
import { COMPONENT_LEVEL, SKU_LEVEL, STORED_COLUMNS, SUPPLIER_LEVEL } from './sku-columns.js';
import { guardFormula } from '../platform/tables/formula-guard.js';
import { unambiguous } from '../platform/tables/numbers.js';

const PAGE = 1000;

function cellOf(value) {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'number') return unambiguous(value);
  return guardFormula([value ?? ''].flat().join('; '));
}

const cellsOf = (level, values = {}) =>
  Object.fromEntries(
    Object.entries(level).map(([column, { field }]) => [column, cellOf(values[field])]),
  );

function componentCells(component, supplier, results = []) {
  // Gaps that follow from the evidence would turn into typed ones when the file is imported again.
  const missingFields = component.listedFields?.filter((field) =>
    component.missingFields.includes(field),
  );
  const cells = cellsOf(COMPONENT_LEVEL, { ...component, missingFields, supplier: supplier?.name });
  // A bare share of 1 or less could be taken for a fraction.
  if (cells.weight_share && component.weightShare <= 1) cells.weight_share += '%';
  return { ...cells, ...cellsOf(SUPPLIER_LEVEL, supplier), ...resultCells(results) };
}

async function* rowsOf(db, workspaceId) {
  const suppliers = await allSuppliers(db, workspaceId);
  const supplierById = new Map(suppliers.map((supplier) => [supplier.id, supplier]));
  for await (const page of skuPages(db, workspaceId, PAGE)) {
    const skus = page.filter(({ archivedAt }) => !archivedAt);
    const components = await componentsBySku(
      db,
      skus.map(({ id }) => id),
    );
    const results = await resultsBy(
      db,
      'partKey',
      [...components.values()].flat().map(({ partKey }) => partKey),
    );
    for (const sku of skus) {
      const cells = { sku_code: cellOf(sku.code), ...cellsOf(SKU_LEVEL, readSku(sku)) };
      for (const component of components.get(sku.id) ?? [{}]) {
        yield {
          ...cells,
          ...componentCells(
            component,
            supplierById.get(component.supplierId),
            results.get(component.partKey),
          ),
        };
      }
    }
  }
}

/** Writes the SKUs that are not archived to `output`, as CSV that imports again with no change. */
export const exportSkus = ({ db }, workspaceId, output) =>
  inSnapshot(db, async (snapshot) => {
    await requireWorkspace(snapshot, workspaceId);
    const csv = stringify({
      bom: true,
      header: true,
      columns: Object.keys(STORED_COLUMNS),
      quoted_match: /;/,
    });
    await pipeline(rowsOf(snapshot, workspaceId), csv, output);
  });
