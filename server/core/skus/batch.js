// What saving SKUs and sifting them share: records are planned against the store, a batch at a time.
import { matchKey } from '@packaging-tracker/rules/codes';
import { extended } from '@packaging-tracker/rules/extended';
import { documentsBy } from '../evidence/documents.js';
import { planSku, questionsDoc } from './plan-sku.js';
import { componentsBySku, readSku, skusByCode } from './queries.js';

/** What `saveSkus` gives when it has done nothing yet. */
export const emptyResult = ({ today }) => ({
  created: 0,
  updated: 0,
  unchanged: 0,
  keptSupplied: [],
  stoppedEvidence: [],
  docRemarks: [],
  resultRemarks: [],
  archivedCodes: [],
  changedSuppliers: [],
  similarNames: [],
  pastYears: { lastYear: today.slice(0, 4) - 1, kept: [], changed: [] },
});

export function suppliersNamedIn(records) {
  const named = new Set();
  for (const { components = [] } of records) {
    for (const { supplier } of components) if (supplier) named.add(supplier);
  }
  return named;
}

/** Gives a function from a record to one whose components have their `supplierId`. */
export function supplierLinker(named, byName) {
  const ids = new Map(Array.from(named, (one) => [one, byName.get(matchKey(one.name)).id]));
  const link = (component) =>
    extended(component, {
      supplierId: component.supplier && ids.get(component.supplier),
    });
  return (record) => extended(record, { components: record.components?.map(link) });
}

/** Each record with its stored SKU, if there is one, as `{ record, row }`. */
export async function withStoredRows({ trx, workspaceId }, records) {
  const skus = await skusByCode(
    trx,
    workspaceId,
    records.map(({ code }) => code),
  );
  return records.map((record) => ({ record, row: skus.get(matchKey(record.code)) }));
}

/** What the planning reads, and the lists to which it adds what must be written. */
async function startBatch({ trx }, entries, byHand) {
  const known = entries.filter(({ row }) => row);
  const idsOf = (some) => some.map(({ row }) => row.id);
  const questioned = known.filter(({ record, row }) => questionsDoc(record, row));
  return {
    byHand,
    docRemarks: [],
    stored: await componentsBySku(trx, idsOf(known), { withRetired: true }),
    docs: await documentsBy(trx, 'skuId', idsOf(questioned), (query) =>
      query.where('kind', '=', 'doc'),
    ),
    skus: [],
    documents: [],
    components: [],
    placements: [],
    retiredIds: [],
    rebuiltIds: new Set(),
    results: [],
    typedGaps: [],
    gtins: [],
    staleGtinSkuIds: [],
  };
}

/** Sets each entry's `difference`, and gives the batch of all that must be written for them. */
export async function planBatch(change, entries, byHand) {
  const batch = await startBatch(change, entries, byHand);
  for (const entry of entries)
    entry.difference = planSku(change, entry.record, entry.row && readSku(entry.row), batch);
  return batch;
}

/** The gaps that records list, but that evidence has closed. `missingOf` gives a component's. */
export const closedGaps = (typedGaps, missingOf) =>
  typedGaps.flatMap(({ component, skuCode: code, typed }) =>
    typed
      .filter((field) => !missingOf(component).includes(field))
      .map((field) => ({ code, component: component.name, field })),
  );
