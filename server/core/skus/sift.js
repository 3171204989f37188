// Most of a sheet repeats what is stored. Finding that out needs no lock, so it is done first.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { chunksOf, inSnapshot } from '../../platform/db/helpers.js';
import { upToDate } from '../change.js';
import { createOwnResultsCheck } from '../evidence/own-results.js';
import { planSuppliers } from '../suppliers.js';
import { requireWorkspace } from '../workspaces.js';
import {
  closedGaps,
  emptyResult,
  planBatch,
  supplierLinker,
  suppliersNamedIn,
  withStoredRows,
} from './batch.js';

/** Stands in for a change: the planning can read through it, and what it would record is dropped. */
const readingChange = (trx, { id, revision, assessedOn }, now) => ({
  trx,
  workspaceId: id,
  revision,
  today: assessedOn,
  now,
  touch() {},
  record() {},
});

/** Adds to `unchanged` the records of one batch that would write nothing, by their SKU's code. */
async function siftBatch(change, records, { link, byHand, changingResults, unchanged, remarks }) {
  const known = (await withStoredRows(change, records)).filter(({ row }) => row);
  const batch = await planBatch(
    change,
    known.map(({ record, row }) => ({ record: link(record), row })),
    byHand,
  );
  const differing = new Set(batch.skus.map(({ code }) => code));
  const rewritten = new Set(batch.components);
  const asStored = batch.results.filter(({ component }) => !rewritten.has(component));
  for (const { skuCode } of await changingResults(asStored)) differing.add(skuCode);
  for (const { record, row } of known.filter(({ row }) => !differing.has(row.code))) {
    unchanged.set(row.code, record);
    if (row.archivedAt) remarks.archivedCodes.push(row.code);
  }
  const typed = batch.typedGaps.filter(({ skuCode }) => unchanged.has(skuCode));
  remarks.keptSupplied.push(...closedGaps(typed, ({ missingFields }) => missingFields));
  remarks.docRemarks.push(...batch.docRemarks);
}

function outcomeOf(records, unchanged, remarks) {
  const skipped = new Set(unchanged.values());
  return {
    pending: records.filter((record) => !skipped.has(record)),
    result: {
      ...remarks,
      unchanged: unchanged.size,
      archivedCodes: remarks.archivedCodes.filter((code) => unchanged.has(code)),
      keptSupplied: remarks.keptSupplied.filter(({ code }) => unchanged.has(code)),
      docRemarks: remarks.docRemarks.filter(({ skuCode }) => unchanged.has(skuCode)),
    },
  };
}

async function sift(db, workspaceId, records, { byHand, now }) {
  const workspace = await requireWorkspace(db, workspaceId);
  const change = readingChange(db, workspace, now);
  const named = suppliersNamedIn(records);
  const { byName, newSuppliers, changedSuppliers } = await planSuppliers(change, named);
  const [unchanged, remarks] = [new Map(), emptyResult(change)];
  const run = {
    link: supplierLinker(named, byName),
    changingResults: createOwnResultsCheck(change),
  };
  for (const chunk of chunksOf(records)) {
    await siftBatch(change, chunk, { ...run, byHand, unchanged, remarks });
    await letOthersRun();
  }
  const changesNothing =
    unchanged.size === records.length && newSuppliers.length + changedSuppliers.length === 0;
  return {
    resultOfNothing: changesNothing ? outcomeOf(records, unchanged, remarks).result : null,
    async stillHolding({ trx }) {
      const since = trx
        .selectFrom('skus')
        .select('code')
        .where('workspaceId', '=', workspaceId)
        .where('revision', '>', workspace.revision);
      for (const { code } of await since.execute()) unchanged.delete(code);
      return outcomeOf(records, unchanged, remarks);
    },
  };
}

/**
 * Finds the records, as `saveSkus` takes them, that would change nothing. `resultOfNothing` is what
 * `saveSkus` would give if that is all of them. Otherwise pass it the whole as `sifted`: inside its
 * change, `stillHolding` leaves it the rest, with every SKU that has changed meanwhile.
 */
export async function siftRecords(context, workspaceId, records, { byHand } = {}) {
  await upToDate(context, await requireWorkspace(context.db, workspaceId));
  return inSnapshot(context.db, (db) =>
    sift(db, workspaceId, records, { byHand, now: context.clock.instant() }),
  );
}
