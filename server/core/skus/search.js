import { matchKey } from '@packaging-tracker/rules/codes';
import { searchWordsOf } from '@packaging-tracker/rules/search';
import { decodeCursor, pageOf } from '../../platform/paging.js';
import { presentSku, skusById } from './queries.js';
import { currentIndex, matchingIds } from './search-index.js';

/** For a page from which people search or filter: the index is made while they read it. */
export function prepareSearch({ db, log }, workspace) {
  currentIndex(db, workspace).catch((err) => log.warn({ err }, 'the search was not prepared'));
}

async function matchingRows(db, workspace, wanted) {
  const ids = matchingIds(await currentIndex(db, workspace), wanted);
  const rows = await skusById(db, ids);
  return ids.map((id) => rows.get(id));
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
