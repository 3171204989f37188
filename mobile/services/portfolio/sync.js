import { useSessionStore } from '../../stores/session';
import { skus } from '../api/skus';
import { ALL_CHUNKS, chunkOf, readChunks, writeChunks } from '../offline/chunks';
import { inListOrder, toEntry } from './search';

const keyOf = (scope) => `${scope}portfolio`;
const emptyChunks = () => ALL_CHUNKS.map(() => new Map());

/** `chunks` holds a Map of entries by id for each stored chunk. */
function assemble(chunks) {
  const entries = chunks.flatMap((chunk) => [...chunk.values()]).sort(inListOrder);
  const markets = new Set();
  for (const { sku } of entries) for (const market of sku.markets) markets.add(market);
  return { chunks, entries, skus: entries.map(({ sku }) => sku), markets: [...markets] };
}

async function restore(scope) {
  const chunks = emptyChunks();
  const header = await readChunks(keyOf(scope), (chunk, rows) => {
    for (const sku of rows) chunks[chunk].set(sku.id, toEntry(sku));
  });
  return header && { ...assemble(chunks), ...header, stored: true };
}

/** Applies the server's changes to copies of the chunks that they touch, leaving `held` as it is. */
async function download(held, options) {
  const chunks = held ? [...held.chunks] : emptyChunks();
  const touched = new Set();
  const chunkFor = (id) => {
    const chunk = chunkOf(id);
    if (!touched.has(chunk)) chunks[chunk] = new Map(chunks[chunk]);
    touched.add(chunk);
    return chunks[chunk];
  };

  const removed = [];
  let page;
  do {
    const params = { since: held?.syncToken, cursor: page?.nextCursor };
    page = await skus.changes(params, options);
    for (const sku of page.items) chunkFor(sku.id).set(sku.id, toEntry(sku));
    for (const id of page.removed) chunkFor(id).delete(id);
    removed.push(...page.removed);
  } while (page.nextCursor);
  return { chunks, touched, removed, syncToken: page.syncToken };
}

/** A new copy of the whole list, in which any SKU that only `held` has counts as removed. */
async function downloadAfresh(held, options) {
  const changes = await download(null, options);
  const ids = held?.skus.map(({ id }) => id) ?? [];
  const removed = ids.filter((id) => !changes.chunks[chunkOf(id)].has(id));
  return { ...changes, removed, whole: true };
}

function fetchChanges(held, options) {
  if (!held) return downloadAfresh(held, options);
  return download(held, options).catch((error) => {
    // The server was restored from a backup, so the token means nothing to it.
    if (error.status === 410) return downloadAfresh(held, options);
    throw error;
  });
}

async function sync(scope, held, options, onChange) {
  const { chunks, touched, removed, syncToken, whole } = await fetchChanges(held, options);
  const changed = whole || touched.size > 0;
  // Before the new token is stored, so that it happens again if the app is closed here.
  if (held && changed) await onChange?.({ scope, removed });
  const afresh = whole || !held.stored;
  // On a full disk the list still shows, and the next sync tries to store all of it.
  const stored = await writeChunks(keyOf(scope), {
    chunks: afresh ? ALL_CHUNKS : touched,
    rowsOf: (chunk) => Array.from(chunks[chunk].values(), ({ sku }) => sku),
    header: { syncToken, syncedAt: Date.now() },
    afresh,
    signal: options.signal,
  }).then(
    () => true,
    () => false,
  );
  return { ...(changed ? assemble(chunks) : held), syncToken, stored };
}

/**
 * The portfolio's query function. It shows what the device holds, then asks what has changed. If
 * anything has, `onChange` is given the ids of the SKUs that were `removed`.
 */
export async function loadPortfolio({ client, queryKey, signal }, onChange) {
  const [scope] = queryKey;
  const { workspaceId } = useSessionStore.getState();
  let held = client.getQueryData(queryKey);
  if (!held) {
    held = await restore(scope);
    if (held && !signal.aborted) client.setQueryData(queryKey, held, { updatedAt: held.syncedAt });
  }
  return sync(scope, held, { workspaceId, signal }, onChange);
}
