import { isKeptOffline } from '@packaging-tracker/rules/documents/shelf';

import { documents } from '../api/documents';
import { fetchFile } from './content';
import { releaseDetails, removeDetailsExcept, saveDetail } from './details';
import { filterInTurns } from './filterInTurns';
import { saveHistory } from './histories';
import { removeLooseFiles, sweep } from './space';

const SKUS_PER_BATCH = 50;
const PARALLEL_SKUS = 4;
const REPORT_MS = 250;

/** One file's fault mustn't hold up the rest, as a lost connection or a full disk does. */
const isOwnFault = (error) => ['damaged', 'file_lost'].includes(error.code) || error.status === 404;

const interruptionsOf = (cache, id) => cache.interruptions.get(id) ?? 0;

async function holdBatch(cache, rows, signal, onHeld) {
  const revisions = new Map(rows.map(({ id, revision }) => [id, revision]));
  const fetchedAt = Date.now();
  const { workspaceId } = cache;
  const queue = await documents.skuDetails([...revisions.keys()], {
    workspaceId,
    signal,
    history: true,
  });
  const arrived = {};
  const pinned = queue.flatMap((sku) =>
    sku.documents.filter(isKeptOffline).map(({ fileKey }) => fileKey),
  );
  cache.store.setState({ pinned });
  // Those of a SKU that doesn't arrive whole are held by nothing.
  for (const sha256 of pinned) cache.holdings.loose.add(sha256);

  async function hold({ history, ...sku }) {
    // The detail comes first, so that an old file is known as superseded even if the new one fails.
    await saveDetail(cache, sku, fetchedAt);
    if (history) await saveHistory(cache, sku.id, history, fetchedAt);
    const files = sku.documents.filter(isKeptOffline);
    for (const file of files) await fetchFile(cache, file, { signal });
    arrived[sku.id] = {
      revision: revisions.get(sku.id),
      files: Object.fromEntries(files.map(({ fileKey, bytes }) => [fileKey, bytes])),
    };
    onHeld();
  }

  async function work() {
    while (queue.length > 0 && !signal.aborted && !cache.signal.aborted) {
      const sku = queue.shift();
      await hold(sku).catch((error) => {
        if (!isOwnFault(error)) throw error;
        cache.faulty.set(sku.id, { revision: revisions.get(sku.id), code: sku.code, error });
      });
    }
  }

  const results = await Promise.allSettled(Array.from({ length: PARALLEL_SKUS }, work));
  await cache.holdings.hold(arrived);
  cache.store.setState({ pinned: [] });
  const failed = results.find(({ status }) => status === 'rejected');
  if (!failed) return;
  for (const { id } of rows) cache.interruptions.set(id, interruptionsOf(cache, id) + 1);
  throw failed.reason;
}

/** Stops keeping these SKUs, and removes what only they needed. */
export async function release(cache, ids) {
  if (ids.length === 0) return;
  await cache.holdings.release(ids);
  await releaseDetails(cache, ids);
  await removeLooseFiles(cache);
}

async function tidyUp(cache, wanted) {
  await removeLooseFiles(cache);
  if (cache.swept && wanted.size > 0) return;
  await removeDetailsExcept(cache, wanted);
  await sweep(cache);
  cache.swept = true;
}

async function catchUp(cache, { wanted, online, signal, isOutdated }) {
  const { holdings } = cache;
  const isBehind = ({ id, revision }) => holdings.revisionOf(id) !== revision;
  const behind = await filterInTurns(Array.from(wanted.values()), isBehind);
  const lacking = behind.filter(({ id }) => holdings.revisionOf(id) === undefined);
  if (holdings.skuCount() > wanted.size - lacking.length) {
    await release(cache, await filterInTurns(holdings.ids(), (id) => !wanted.has(id)));
  }
  const isFaulty = ({ id, revision }) => cache.faulty.get(id)?.revision === revision;
  const due = behind.filter((row) => !isFaulty(row));
  // A file too large for a weak signal mustn't stand in front of all the others at every run.
  due.sort((a, b) => interruptionsOf(cache, a.id) - interruptionsOf(cache, b.id));
  let done = wanted.size - behind.length;
  let reportedAt;
  function report(running) {
    reportedAt = Date.now();
    const faults = [...cache.faulty]
      .filter(([id]) => wanted.has(id) && isFaulty(wanted.get(id)))
      .map(([, fault]) => fault);
    cache.store.setState({ progress: { done, total: wanted.size, running }, faults });
  }

  cache.store.setState({ failure: null });
  report(online && due.length > 0);
  try {
    for (let start = 0; online && start < due.length; start += SKUS_PER_BATCH) {
      if (signal.aborted || isOutdated()) return;
      await holdBatch(cache, due.slice(start, start + SKUS_PER_BATCH), signal, () => {
        done += 1;
        if (Date.now() - reportedAt > REPORT_MS) report(true);
      });
    }
  } finally {
    report(false);
  }
  if (online || due.length === 0) await tidyUp(cache, wanted);
}

/**
 * Makes the device hold the `wanted` SKUs (rows by id) at their latest revision, and no others.
 * Runs take turns, and each fetches only what is lacking, so an interrupted one loses nothing.
 */
export function keepInStep(cache, run) {
  cache.keeping = cache.keeping.then(async () => {
    if (run.isOutdated() || cache.signal.aborted) return;
    await catchUp(cache, run).catch((failure) => {
      if (!run.signal.aborted) cache.store.setState({ failure });
    });
  });
  return cache.keeping;
}
