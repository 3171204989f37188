import { matchKey } from '@packaging-tracker/rules/codes';
import { chunksOf, groupBy, insertAll, selectAll, upsertAll } from '../../platform/db/helpers.js';
import { documentsBy, saveDocuments } from '../evidence/documents.js';
import { editDocuments } from '../evidence/edit-documents.js';
import { createOwnResultsWriter } from '../evidence/own-results.js';
import { placeParts } from '../parts/place-parts.js';
import { coveredPartsOf } from '../parts/queries.js';
import { saveSuppliers } from '../suppliers.js';
import { keepPastComponents } from './past-components.js';
import { planSku, questionsDoc } from './plan-sku.js';
import { componentsBySku, readSku, skusByCode } from './queries.js';
import { watchEvidence } from './stopped-evidence.js';

/** What the planning reads, and the lists to which it adds what must be written. */
async function startBatch({ trx }, entries, { byHand, docRemarks }) {
  const known = entries.filter(({ row }) => row);
  const idsOf = (some) => some.map(({ row }) => row.id);
  const questioned = known.filter(({ record, row }) => questionsDoc(record, row));
  return {
    byHand,
    docRemarks,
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

/** The gaps that the records list, but that evidence has closed. */
async function closedGaps({ trx }, typedGaps) {
  const rows = await selectAll(
    typedGaps.map(({ component }) => component.id),
    (ids) => trx.selectFrom('components').select(['id', 'missingFields']).where('id', 'in', ids),
  );
  const missing = new Map(rows.map(({ id, missingFields }) => [id, JSON.parse(missingFields)]));
  return typedGaps.flatMap(({ component: { id, name }, skuCode: code, typed }) =>
    typed
      .filter((field) => !missing.get(id).includes(field))
      .map((field) => ({ code, component: name, field })),
  );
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
  const skus = await skusByCode(
    change.trx,
    change.workspaceId,
    records.map(({ code }) => code),
  );
  const entries = records.map((record) => ({ record, row: skus.get(matchKey(record.code)) }));
  const batch = await startBatch(change, entries, {
    byHand: run.byHand,
    docRemarks: result.docRemarks,
  });
  for (const entry of entries)
    entry.difference = planSku(change, entry.record, entry.row && readSku(entry.row), batch);

  const rebuilt = [...skus.values()].filter(({ id }) => batch.rebuiltIds.has(id));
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
  result.keptSupplied.push(...(await closedGaps(change, batch.typedGaps)));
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
 * `onChange` hears of each SKU that differs, and `onProgress(done, total)` of each batch.
 */
export async function saveSkus(change, records, options = {}) {
  const { byHand, weightsFrom, onChange, onProgress } = options;
  const named = new Set();
  for (const { components = [] } of records) {
    for (const { supplier } of components) if (supplier) named.add(supplier);
  }
  const { byName, changedSuppliers, similarNames } = await saveSuppliers(change, named);
  const ids = new Map(Array.from(named, (one) => [one, byName.get(matchKey(one.name)).id]));
  const withSupplierId = (component) => ({
    ...component,
    supplierId: component.supplier && ids.get(component.supplier),
  });
  const result = {
    created: 0,
    updated: 0,
    unchanged: 0,
    keptSupplied: [],
    stoppedEvidence: [],
    docRemarks: [],
    resultRemarks: [],
    archivedCodes: [],
    changedSuppliers,
    similarNames,
    pastYears: { lastYear: change.today.slice(0, 4) - 1, weightsFrom, kept: [], changed: [] },
  };
  const saveOwnResults = createOwnResultsWriter(change, result);
  for (const chunk of chunksOf(records)) {
    const linked = chunk.map((record) => ({
      ...record,
      components: record.components?.map(withSupplierId),
    }));
    await saveBatch(change, linked, { result, byHand, onChange, saveOwnResults });
    onProgress?.(result.created + result.updated + result.unchanged, records.length);
  }
  return result;
}
