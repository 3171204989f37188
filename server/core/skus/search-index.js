// No index of either database finds a word inside a name, whatever its accents. So each workspace
// that is searched has its names in memory, and keeps them up by revision as a phone does.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { fold } from '@packaging-tracker/rules/search';
import { Mutex } from 'async-mutex';
import { LRUCache } from 'lru-cache';
import { precompiled } from '../../platform/db/helpers.js';
import { onceEach } from '../../platform/once-each.js';
import { countersOf } from '../findings/counted-in.js';

const ROWS_PER_READ = 1000;
const MOST_IN_BLOCK = 1000;

/** Each holds its entries by code, in blocks. A SKU keeps its `codeKey`, and is never deleted. */
const indexes = new LRUCache({
  max: 20,
  ttl: 3_600_000,
  updateAgeOnGet: true,
  memoMethod: () => ({ revision: -1, blocks: [{ from: '', entries: [] }], turn: new Mutex() }),
});

const countersIn = onceEach((countedIn) => countersOf({ countedIn }));

const entryOf = ({ id, codeKey, code, name, gtins, countedIn, archivedAt }) => ({
  id,
  codeKey,
  text: fold([code, name, ...JSON.parse(gtins)].join(' ')),
  counters: countersIn(archivedAt ? 'archived' : countedIn),
});

/** A block answers for its entries at once, so most of them are never looked at. */
const summaryOf = (block) =>
  (block.summary ??= {
    text: block.entries.map(({ text }) => text).join('\n'),
    counters: [...new Set(block.entries.map(({ counters }) => counters))].flat(),
  });

/** How many of the sorted items come before the first for which `isPast` holds. */
function countUntil(items, isPast) {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isPast(items[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

const blockPlaceOf = (blocks, codeKey) => countUntil(blocks, ({ from }) => from > codeKey) - 1;

function enter(blocks, entry) {
  const blockPlace = blockPlaceOf(blocks, entry.codeKey);
  const block = blocks[blockPlace];
  const { entries } = block;
  const place = countUntil(entries, ({ codeKey }) => codeKey >= entry.codeKey);
  entries.splice(place, entries[place]?.codeKey === entry.codeKey ? 1 : 0, entry);
  block.summary = null;
  if (entries.length <= MOST_IN_BLOCK) return;
  const later = entries.splice(MOST_IN_BLOCK / 2);
  blocks.splice(blockPlace + 1, 0, { from: later[0].codeKey, entries: later });
}

const changedAfter = precompiled((db, workspaceId, revision, id) =>
  db
    .selectFrom('skus')
    .select(['id', 'revision', 'code', 'codeKey', 'name', 'gtins', 'countedIn', 'archivedAt'])
    .where('workspaceId', '=', workspaceId)
    .where(({ eb, refTuple, tuple }) => eb(refTuple('revision', 'id'), '>', tuple(revision, id)))
    .orderBy('revision')
    .orderBy('id')
    .limit(ROWS_PER_READ),
);

async function catchUp(db, workspace, index) {
  let rows = await changedAfter(db, workspace.id, index.revision + 1, '');
  while (rows.length > 0) {
    for (const row of rows) enter(index.blocks, entryOf(row));
    await letOthersRun();
    rows = await changedAfter(db, workspace.id, rows.at(-1).revision, rows.at(-1).id);
  }
  for (const block of index.blocks.filter(({ summary }) => !summary)) {
    summaryOf(block);
    await letOthersRun();
  }
  index.revision = workspace.revision;
}

/** The workspace's index, with every change up to the revision in `workspace`. */
export async function currentIndex(db, workspace) {
  const index = indexes.memo(`${workspace.id} ${workspace.syncEpoch}`);
  await index.turn.runExclusive(
    () => index.revision < workspace.revision && catchUp(db, workspace, index),
  );
  return index;
}

/** The ids of the first SKUs past the code `after` that hold all the `words`, and are in any `counter`. */
export function matchingIds({ blocks }, { words, counter, after, limit }) {
  const fits = ({ text, counters }) =>
    (!counter || counters.includes(counter)) && words.every((word) => text.includes(word));
  const ids = [];
  for (const block of blocks.slice(blockPlaceOf(blocks, after))) {
    if (ids.length >= limit) break;
    if (!fits(summaryOf(block))) continue;
    for (const entry of block.entries) if (entry.codeKey > after && fits(entry)) ids.push(entry.id);
  }
  return ids.slice(0, limit);
}
