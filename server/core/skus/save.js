import { chunksOf, groupBy, insertAll, selectAll, upsertAll } from '../../platform/db/helpers.js';
import { saveDocuments } from '../evidence/documents.js';
import { editDocuments } from '../evidence/edit-documents.js';
import { createOwnResultsWriter } from '../evidence/own-results.js';
import { placeParts } from '../parts/place-parts.js';
import { coveredPartsOf } from '../parts/queries.js';
import { saveSuppliers } from '../suppliers.js';
import {
  closedGaps,
  emptyResult,
  planBatch,
  supplierLinker,
  suppliersNamedIn,
  withStoredRows,
} from './batch.js';
import { keepPastComponents } from './past-components.js';
import { componentsBySku } from './queries.js';
import { watchEvidence } from './stopped-evidence.js';

async function writeBatch({ trx, now }, batch) {
  await upsertAll(trx, 'skus', batch.skus, ['id']);
  await saveDocuments(trx, batch.documents);
  await upsertAll(trx, 'components', batch.components, ['id']);
  for (const ids of chunksOf(batch.retiredIds))
    await trx
      .updateTable('components')
      .set({ retiredAt: now, owedFields: null })
      .where('id', 'in', ids)
      .execute();
  for (const ids of chunksOf(batch.staleGtinSkuIds))
    await trx.deleteFrom('skuGtins').where('skuId', 'in', ids).execute();
  await insertAll(trx, 'skuGtins', batch.gtins);
}

/** A declaration that was filed before its pack had components covers the first ones. */
async function coverFirstParts(change, rebuilt, batch) {
  const skuIds = rebuilt
    .map(({ id }) => id)
    .filter((id) => !batch.stored.get(id)?.some(({ retiredAt }) => !retiredAt));
  const components = await componentsBySku(change.trx, skuIds);
  await editDocuments(change, 'skuId', skuIds, (documents, skuId) => {
    for (const document of documents)
      if (document.kind === 'substance')
        document.coveredParts ??= coveredPartsOf(components.get(skuId));
  });
}

async function gapsNowClosed({ trx }, typedGaps) {
  const rows = await selectAll(
    typedGaps.map(({ component }) => component.id),
    (ids) => trx.selectFrom('components').select(['id', 'missingFields']).where('id', 'in', ids),
  );
  const missing = new Map(rows.map(({ id, missingFields }) => [id, JSON.parse(missingFields)]));
  return closedGaps(typedGaps, ({ id }) => missing.get(id));
}

async function keepPastYears(change, entries, { stored }, pastYears) {
  const { weightsFrom } = pastYears;
  const skus = entries
    .filter(({ row, record, difference }) => row && (weightsFrom ? record : difference)?.components)
    .map(({ row: { id, code } }) => {
      const before = (stored.get(id) ?? []).filter(({ retiredAt }) => !retiredAt);
      return { id, code, before };
    });
  const { kept, changed } = await keepPastComponents(change, skus, weightsFrom);
  pastYears.kept.push(...kept);
  pastYears.changed.push(...changed);
}

async function saveBatch(change, records, run) {
  const { result, onChange } = run;
  const entries = await withStoredRows(change, records);
  const batch = await planBatch(change, entries, run.byHand);
  result.docRemarks.push(...batch.docRemarks);

  const rebuilt = entries.map(({ row }) => row).filter((row) => batch.rebuiltIds.has(row?.id));
  const stoppedEvidence = await watchEvidence(change, rebuilt);
  const { newKeys, carryEvidence } = await placeParts(change, batch.placements);
  await writeBatch(change, batch);
  await keepPastYears(change, entries, batch, result.pastYears);
  await carryEvidence();
  await coverFirstParts(change, rebuilt, batch);
  result.stoppedEvidence.push(...(await stoppedEvidence()));
  const retested = groupBy(
    await run.saveOwnResults(batch.results, newKeys),
    ({ skuCode }) => skuCode,
  );

  for (const { row, difference } of entries) {
    if (row?.archivedAt) result.archivedCodes.push(row.code);
    const results = retested.get(row?.code)?.map(({ component }) => component.name);
    if (results) change.touch([row.id]);
    if (difference || results) onChange?.({ code: row?.code, changes: {}, ...difference, results });
    result[difference || results ? (row ? 'updated' : 'created') : 'unchanged'] += 1;
  }
  const savedIds = batch.skus.map(({ id }) => id);
  for (const saved of change.context.hooks.skusSaved) await saved(change, savedIds);
  await change.flush();
  result.keptSupplied.push(...(await gapsNowClosed(change, batch.typedGaps)));
}

/**
 * Adds and updates SKUs from checked records with distinct codes. A value that is undefined stays
 * as it is, and null clears it. A record is `{ code, components? }` with the values that plan-sku.js
 * and plan-components.js list. A component has `supplier: { name, contactEmail?, language? }` in
 * place of `supplierId`, the gaps that the company lists as `missingFields`, and its own `results`
 * as `{ measures: { [id]: { value, belowLimit } }, validUntil }`.
 * An archived SKU takes its new values and stays archived.
 *
 * `byHand` marks a person's edit: its DoC state holds even where it repeats the last sheet.
 * `weightsFrom` is the year from which the records' components count, if not the running one.
 * `sifted` is what `siftRecords` found of the same records, whose unchanged ones are then skipped.
 * `onChange` hears of each SKU that differs, and `onProgress(done, total)` of each batch.
 */
export async function saveSkus(change, records, options = {}) {
  const { byHand, weightsFrom, sifted, onChange, onProgress } = options;
  const named = suppliersNamedIn(records);
  const { byName, changedSuppliers, similarNames } = await saveSuppliers(change, named);
  const { pending, result } = sifted
    ? await sifted.stillHolding(change)
    : { pending: records, result: emptyResult(change) };
  Object.assign(result, { changedSuppliers, similarNames });
  result.pastYears.weightsFrom = weightsFrom;
  const link = supplierLinker(named, byName);
  const saveOwnResults = createOwnResultsWriter(change, result);
  for (const chunk of chunksOf(pending)) {
    await saveBatch(change, chunk.map(link), { result, byHand, onChange, saveOwnResults });
    onProgress?.(result.created + result.updated + result.unchanged, records.length);
  }
  return result;
}
