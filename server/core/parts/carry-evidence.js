// Evidence follows a part that gains or loses its code, or turns out to be another part.
import { seriesOf } from '@packaging-tracker/rules/documents/versions';
import { resultStanding } from '@packaging-tracker/rules/evidence/results';
import { chunksOf, insertAll } from '../../platform/db/helpers.js';
import { newId } from '../../platform/ids.js';
import { documentsBy } from '../evidence/documents.js';
import { editDocuments } from '../evidence/edit-documents.js';
import { isInSheet } from '../evidence/own-results.js';
import { instantAfter, resultsBy, saveResults } from '../evidence/results.js';

const unchanged = (material) => material;

const resultsOf = async (db, partKey) =>
  (await resultsBy(db, 'partKey', [partKey])).get(partKey) ?? [];
const documentsOf = async (db, partKey) =>
  (await documentsBy(db, 'partKey', [partKey])).get(partKey) ?? [];

async function skuIdsEverUsing(db, partKey) {
  const rows = await db
    .selectFrom('components')
    .select('skuId')
    .distinct()
    .where('partKey', '=', partKey)
    .execute();
  return rows.map(({ skuId }) => skuId);
}

/** The whole-pack declarations of these SKUs go on covering the part under its new key. */
const followInPacks = (change, skuIds, { from, to, rename }) =>
  editDocuments(change, 'skuId', skuIds, (documents) => {
    for (const document of documents) {
      const entry = document.coveredParts?.find(({ partKey }) => partKey === from);
      if (!entry) continue;
      const others = document.coveredParts.filter(
        ({ partKey }) => partKey !== from && partKey !== to,
      );
      document.coveredParts = [...others, { partKey: to, material: rename(entry.material) }];
    }
  });

/** Adds a document to a part's `documents`, as the next version of its series there. */
function addTo(documents, document, { to, rename }) {
  const series = seriesOf({ ...document, partKey: to });
  const versions = documents
    .filter((other) => other.series === series)
    .map(({ version }) => version);
  const coveredParts = [{ partKey: to, material: rename(document.coveredParts[0].material) }];
  documents.push({
    ...document,
    partKey: to,
    series,
    version: Math.max(0, ...versions) + 1,
    coveredParts,
  });
}

/** The part keeps its key, but its evidence now names `rename(material)`. */
export async function renameMaterial(change, { skuId, partKey, rename }) {
  const results = await resultsOf(change.trx, partKey);
  await saveResults(
    change.trx,
    results.map((result) => ({ ...result, material: rename(result.material) })),
  );
  await editDocuments(change, 'partKey', [partKey], (documents) => {
    for (const {
      coveredParts: [part],
    } of documents)
      part.material = rename(part.material);
  });
  await followInPacks(change, [skuId], { from: partKey, to: partKey, rename });
}

/** One SKU's use of a part becomes a part of its own, with all the evidence so far. */
export async function splitPart(change, { skuId, renameInPack, ...move }) {
  const { from, to, rename } = move;
  const results = await resultsOf(change.trx, from);
  const copies = results.map((result) => ({
    ...result,
    id: newId(),
    partKey: to,
    material: rename(result.material),
  }));
  await saveResults(change.trx, copies);
  const originals = await documentsOf(change.trx, from);
  await editDocuments(change, 'partKey', [to], (documents) => {
    for (const document of originals) addTo(documents, { ...document, id: newId() }, move);
  });
  await editDocuments(change, 'skuId', [skuId], (documents) => {
    for (const { coveredParts } of documents) {
      const entry = coveredParts?.find(({ partKey }) => partKey === from);
      if (entry) coveredParts.push({ partKey: to, material: renameInPack(entry.material) });
    }
  });
}

const isSameResult = (one) => (other) =>
  one.field === other.field &&
  one.requestId === other.requestId &&
  JSON.stringify(one.value) === JSON.stringify(other.value);

function failuresAmong(results, today) {
  const part = { results: results.map((result) => ({ ...result, material: null })) };
  return results.filter(
    (result) => resultStanding(result, part, { mayTouchFood: true, today }) === 'beyond_limit',
  );
}

async function mergeResults(change, { from, to, rename }) {
  const { trx, today } = change;
  const [moving, staying] = [await resultsOf(trx, from), await resultsOf(trx, to)];
  if (moving.length === 0) return;
  const arriving = moving.filter((result) => !staying.some(isSameResult(result)));
  // What passed under one name says nothing against what failed under the other.
  const failures = [
    ...failuresAmong(moving, today).filter((result) => arriving.includes(result)),
    ...(arriving.length > 0 ? failuresAmong(staying, today) : []),
  ];
  const mergedAt = instantAfter(change, [...moving, ...staying]);
  for (const failure of failures) failure.standsSince = mergedAt;
  for (const result of arriving) {
    const isOutvoted =
      isInSheet(result) &&
      staying.some((other) => isInSheet(other) && other.field === result.field);
    Object.assign(
      result,
      { partKey: to, material: rename(result.material) },
      isOutvoted && { review: 'replaced' },
    );
  }
  await trx.deleteFrom('partResults').where('partKey', '=', from).execute();
  await saveResults(trx, [...staying, ...arriving]);
}

async function mergeDocuments(change, move) {
  const { trx } = change;
  const moving = await documentsOf(trx, move.from);
  if (moving.length === 0) return;
  await trx.deleteFrom('documents').where('partKey', '=', move.from).execute();
  const aliases = [];
  await editDocuments(change, 'partKey', [move.to], (documents) => {
    for (const document of moving) {
      const twin = documents.find(
        ({ filingId, requestId }) =>
          filingId === document.filingId && requestId === document.requestId,
      );
      if (twin) aliases.push({ id: document.id, documentId: twin.id });
      else addTo(documents, document, move);
    }
  });
  for (const { id, documentId } of aliases)
    await trx
      .updateTable('documentAliases')
      .set({ documentId })
      .where('documentId', '=', id)
      .execute();
  await insertAll(trx, 'documentAliases', aliases);
}

/**
 * Two parts are one: all that `from` has goes to `to`, and a failing result of either stands.
 * `skuIds` are the SKUs that used `from`, if its components have moved already.
 */
export async function mergeParts(change, from, to, { skuIds, rename = unchanged } = {}) {
  const { trx } = change;
  const move = { from, to, rename };
  await mergeResults(change, move);
  await mergeDocuments(change, move);
  for (const ids of chunksOf(skuIds ?? (await skuIdsEverUsing(trx, from))))
    await followInPacks(change, ids, move);
  for (const table of ['components', 'pastComponents'])
    await trx.updateTable(table).set({ partKey: to }).where('partKey', '=', from).execute();
  await trx.updateTable('events').set({ subject: to }).where('subject', '=', from).execute();
  change.touchParts([to]);
  for (const merged of change.context.hooks.partsMerged) await merged(change, from, to);
}
