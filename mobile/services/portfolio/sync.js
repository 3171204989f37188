import { skus } from '../api/skus';
import { useSessionStore } from '../../stores/session';
import { ALL_CHUNKS, chunkOf, readChunks, writeChunks } from './chunks';
import { inListOrder, toEntry } from './search';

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
  const mark = await readChunks(scope, (chunk, rows) => {
    for (const sku of rows) chunks[chunk].set(sku.id, toEntry(sku));
  });
  return mark && { ...assemble(chunks), ...mark, stored: true };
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

  let page;
  do {
    const params = { since: held?.syncToken, cursor: page?.nextCursor };
    page = await skus.changes(params, options);
    for (const sku of page.items) chunkFor(sku.id).set(sku.id, toEntry(sku));
    for (const id of page.removed) chunkFor(id).delete(id);
  } while (page.nextCursor);
  return { chunks, touched, syncToken: page.syncToken };
}

async function sync(scope, held, options) {
  let changes;
  try {
    changes = await download(held, options);
  } catch (error) {
    // The server was restored from a backup, so the token means nothing to it.
    if (held && error.status === 410) return sync(scope, null, options);
    throw error;
  }

  const { chunks, touched, syncToken } = changes;
  const afresh = !held?.stored;
  // On a full disk the list still shows, and the next sync tries to store all of it.
  const stored = await writeChunks(scope, {
    chunks: afresh ? ALL_CHUNKS : touched,
    rowsOf: (chunk) => Array.from(chunks[chunk].values(), ({ sku }) => sku),
    syncToken,
    afresh,
    signal: options.signal,
  }).then(
    () => true,
    () => false,
  );
  return { ...(held && touched.size === 0 ? held : assemble(chunks)), syncToken, stored };
}

/** The portfolio's query function. It shows what the device holds, then asks what has changed. */
export async function loadPortfolio({ client, queryKey, signal }) {
  const [scope] = queryKey;
  const { workspaceId } = useSessionStore.getState();
  let held = client.getQueryData(queryKey);
  if (!held) {
    held = await restore(scope);
    if (held && !signal.aborted) client.setQueryData(queryKey, held, { updatedAt: held.syncedAt });
  }
  return sync(scope, held, { workspaceId, signal });
}
