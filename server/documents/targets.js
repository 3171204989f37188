// What each row of a documents table is filed on: whole packs, or parts.
import { matchKey } from '@packaging-tracker/rules/codes';
import { namedParts } from '../core/parts/named.js';
import { partKeysOfSupplier } from '../core/parts/in-use.js';
import { partKeysByCode, supplierCodeOf } from '../core/parts/queries.js';
import { componentsBySku, skusByCode } from '../core/skus/queries.js';
import { suppliersByName } from '../core/suppliers.js';

const PART_KINDS = ['substance', 'dossier'];

const isEmpty = (row, column) => row[column] == null && !row.faulty?.has(column);

/** The table's SKUs by `matchKey` of their code, with their components if a row names one. */
async function loadSkus(db, workspaceId, rows) {
  const skus = await skusByCode(
    db,
    workspaceId,
    rows.flatMap((row) => row.sku_code ?? []),
  );
  const ids = rows.some((row) => row.component) ? [...skus.values()].map(({ id }) => id) : [];
  const components = await componentsBySku(db, ids);
  for (const sku of skus.values()) sku.components = components.get(sku.id) ?? [];
  return skus;
}

function targetsInSkus(row, skus, refuse) {
  return (row.sku_code ?? []).flatMap((skuCode) => {
    const sku = skus.get(matchKey(skuCode));
    if (!sku)
      return refuse('sku_code', skuCode, 'is not a SKU of this workspace. Import it first.');
    if (!row.component) return { skuId: sku.id };
    const { parts, problem } = namedParts(sku, row.component);
    return problem
      ? refuse('component', row.component, problem, 'unknown')
      : parts.map(({ partKey }) => ({ partKey }));
  });
}

async function targetsOfSupplier(row, { db, suppliers, ranges }, refuse) {
  const supplier = suppliers.get(matchKey(row.supplier));
  if (!supplier) return refuse('supplier', row.supplier, 'is not a supplier of this workspace.');
  const { id: supplierId } = supplier;
  if (isEmpty(row, 'part_code')) {
    if (!ranges.has(supplierId)) ranges.set(supplierId, await partKeysOfSupplier(db, supplierId));
    if (ranges.get(supplierId).length === 0)
      return refuse('supplier', row.supplier, 'supplies no part at present.');
    return ranges.get(supplierId).map((partKey) => ({ partKey }));
  }
  const supplierCode = (partCode) => supplierCodeOf({ supplierId, partCode });
  const partKeys = await partKeysByCode(db, (row.part_code ?? []).map(supplierCode));
  return (row.part_code ?? []).flatMap((partCode) => {
    const partKey = partKeys.get(supplierCode(partCode));
    return partKey
      ? { partKey }
      : refuse('part_code', partCode, `is not a part of ${supplier.name}.`, 'unknown');
  });
}

/** The first thing that is wrong with the way a row names its subject, as `problems.add` takes it. */
function misnaming(row) {
  const partColumn = ['component', 'supplier', 'part_code'].find((column) => row[column]);
  const cell = (column, message) => [column, String(row[column]), message];
  if (partColumn && row.kind && !PART_KINDS.includes(row.kind))
    return cell(
      partColumn,
      "is only for a substance declaration or a dossier's evidence. Leave the cell empty for this kind.",
    );
  if (row.covers && row.kind && row.kind !== 'substance')
    return cell(
      'covers',
      'is only for a substance declaration. Leave the cell empty for this kind.',
    );
  if (row.part_code && isEmpty(row, 'supplier'))
    return cell('part_code', "needs the supplier's name beside it.");
  if (row.supplier && (row.sku_code || row.component))
    return cell(
      'supplier',
      'stands in place of sku_code and component. Leave either it or them empty.',
    );
  if (isEmpty(row, 'sku_code') && isEmpty(row, 'supplier'))
    return [
      'sku_code',
      null,
      "The cell is empty. Expected a SKU's code, or a supplier in its place.",
    ];
  return null;
}

/** Sets each row's `targets`, a list of `{ skuId }` and `{ partKey }`. Faults go to `problems`. */
export async function findTargets(db, workspaceId, { rows, problems }) {
  const skus = await loadSkus(db, workspaceId, rows);
  const suppliers = rows.some((row) => row.supplier) && (await suppliersByName(db, workspaceId));
  const lookups = { db, suppliers, ranges: new Map() };
  for (const row of rows) {
    function refuse(...problem) {
      problems.add(row.row, ...problem);
      return [];
    }
    const fault = misnaming(row);
    let targets = fault && refuse(...fault);
    targets ??= row.supplier
      ? await targetsOfSupplier(row, lookups, refuse)
      : targetsInSkus(row, skus, refuse);
    row.targets = [
      ...new Map(targets.map((target) => [target.partKey ?? target.skuId, target])).values(),
    ];
    row.givenBy = row.supplier && suppliers.get(matchKey(row.supplier))?.name;
  }
}
