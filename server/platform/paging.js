import { Refusal } from './errors.js';

export const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

const FITS = {
  string: (value) => typeof value === 'string' && !value.includes('\0'),
  integer: (value) => Number.isInteger(value) && Math.abs(value) < 2 ** 31,
};

/** The values in a cursor, or null without one. `kinds` lists 'string' or 'integer' for each. */
export function decodeCursor(cursor, kinds) {
  if (!cursor) return null;
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    if (Array.isArray(values) && kinds.every((kind, index) => FITS[kind](values[index])))
      return values.slice(0, kinds.length);
  } catch {
    // Refused below, like any other cursor that is not ours.
  }
  throw new Refusal(400, 'common:errors.bad_cursor');
}

/** A page from rows that were fetched with `limit + 1`. `placeOf(row)` gives the cursor's values. */
export function pageOf(rows, limit, placeOf) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(placeOf(items.at(-1))) : null };
}

/** A page of a query's rows, by their `createdAt` and `id`. */
export async function newestFirst(query, { cursor, limit }) {
  const place = decodeCursor(cursor, ['string', 'string']);
  const rows = await query
    .$if(Boolean(place), (all) =>
      all.where(({ eb, refTuple, tuple }) => eb(refTuple('createdAt', 'id'), '<', tuple(...place))),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit, (row) => [row.createdAt, row.id]);
}

export const wholeList = (items) => ({ items, nextCursor: null });
