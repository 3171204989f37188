// No index of either database finds a word inside a name, whatever its accents. So each workspace
// that is searched has its names in memory, and keeps them up by revision as a phone does.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { matchKey } from '@packaging-tracker/rules/codes';
import { fold, searchWordsOf } from '@packaging-tracker/rules/search';
import { Mutex } from 'async-mutex';
import { LRUCache } from 'lru-cache';
import { chunksOf } from '../../platform/db/helpers.js';
import { decodeCursor, pageOf } from '../../platform/paging.js';
import { countersOf } from '../findings/counted-in.js';
import { presentSku, skusById } from './queries.js';

const ROWS_PER_READ = 2000;
const BLOCK = 500;

const indexes = new LRUCache({
  max: 20,
  ttl: 3_600_000,
  updateAgeOnGet: true,
  memoMethod: () => ({ revision: -1, entries: new Map(), blocks: [], turn: new Mutex() }),
});

const entryOf = (row) => ({
  id: row.id,
  codeKey: row.codeKey,
  text: fold([row.code, row.name, ...JSON.parse(row.gtins)].join(' ')),
  counters: row.archivedAt ? ['archived'] : countersOf(row),
});

/** A block answers for its entries at once, so most of them are never looked at. */
const blockOf = (entries) => ({
  entries,
  text: entries.map(({ text }) => text).join('\n'),
  counters: [...new Set(entries.flatMap(({ counters }) => counters))],
});

async function catchUp(db, workspace, index) {
  const changedAfter = (revision, id) =>
    db
      .selectFrom('skus')
      .select(['id', 'revision', 'code', 'codeKey', 'name', 'gtins', 'countedIn', 'archivedAt'])
      .where('workspaceId', '=', workspace.id)
      .where(({ eb, refTuple, tuple }) => eb(refTuple('revision', 'id'), '>', tuple(revision, id)))
      .orderBy('revision')
      .orderBy('id')
      .limit(ROWS_PER_READ)
      .execute();
  let rows = await changedAfter(index.revision + 1, '');
  const hasChanged = rows.length > 0;
  while (rows.length > 0) {
    for (const row of rows) index.entries.set(row.id, entryOf(row));
    await letOthersRun();
    rows = await changedAfter(rows.at(-1).revision, rows.at(-1).id);
  }
  if (hasChanged) {
    const byCode = [...index.entries.values()].sort((a, b) => (a.codeKey < b.codeKey ? -1 : 1));
    index.blocks = Array.from(chunksOf(byCode, BLOCK), blockOf);
  }
  index.revision = workspace.revision;
}

async function matchingRows(db, workspace, { words, counter, after, limit }) {
  const index = indexes.memo(`${workspace.id} ${workspace.syncEpoch}`);
  await index.turn.runExclusive(
    () => index.revision < workspace.revision && catchUp(db, workspace, index),
  );
  const fits = ({ text, counters }) =>
    (!counter || counters.includes(counter)) && words.every((word) => text.includes(word));
  const ids = [];
  for (const block of index.blocks) {
    if (ids.length >= limit) break;
    if (block.entries.at(-1).codeKey <= after || !fits(block)) continue;
    for (const entry of block.entries) if (entry.codeKey > after && fits(entry)) ids.push(entry.id);
  }
  const rows = await skusById(db, ids.slice(0, limit));
  return ids.slice(0, limit).map((id) => rows.get(id));
}

/**
 * A page of SKUs by code, archived ones too. Each holds every word of `search` in its code, name or
 * barcodes, and is counted in `counter`, which may also be `archived`. `exact` is the SKU whose code
 * is the whole search.
 */
export async function searchSkus({ db }, workspace, { search = '', counter, cursor, limit }) {
  const [after] = decodeCursor(cursor, ['string']) ?? [''];
  const words = searchWordsOf(search);
  const skus = db.selectFrom('skus').selectAll().where('workspaceId', '=', workspace.id);
  const rows = await (words.length > 0 || counter
    ? matchingRows(db, workspace, { words, counter, after, limit: limit + 1 })
    : skus
        .where('codeKey', '>', after)
        .orderBy('codeKey')
        .limit(limit + 1)
        .execute());
  const exact = await skus.where('codeKey', '=', matchKey(search)).executeTakeFirst();
  const present = (row) => ({
    ...presentSku(row, workspace.assessedOn),
    archivedAt: row.archivedAt,
  });
  const { items, nextCursor } = pageOf(rows, limit, ({ codeKey }) => [codeKey]);
  return { items: items.map(present), nextCursor, exact: exact && present(exact) };
}
