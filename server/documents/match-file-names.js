import path from 'node:path';
import { allIdentifiers } from '../core/skus/identifiers.js';
import { componentsBySku } from '../core/skus/queries.js';
import { allSuppliers } from '../core/suppliers.js';
import { groupBy } from '../platform/db/helpers.js';
import { phrasesOf, readName } from './folder/read-name.js';
import { distinct, meaningsIn, subjectOf } from './folder/subject.js';

/** The file's own name comes first, and then each folder's, outwards. Two values give undefined. */
function nearest(levels, what) {
  const values = levels.map((pieces) => meaningsIn(pieces, what)).findLast(({ length }) => length);
  return values?.length > 1 ? undefined : (values?.[0] ?? null);
}

/** Gives `{ issued_at, valid_until }`, or null when the nearest name with a date is unclear. */
function datesOf(levels) {
  const has = (what) => (piece) => meaningsIn([piece ?? {}], what).length > 0;
  const pieces = levels.findLast((some) => some.some(has('day')) || some.some(has('vagueDate')));
  const isLastDay = (_, index) => has('marksLastDay')(pieces[index - 1]);
  const ends = pieces?.filter(isLastDay) ?? [];
  const others = pieces?.filter((piece) => !ends.includes(piece)) ?? [];
  const [starts, lastDays] = [others, ends].map((some) => meaningsIn(some, 'day'));
  const isVague = ends.some(has('vagueDate')) || (!starts[0] && others.some(has('vagueDate')));
  if (isVague || starts.length > 1 || lastDays.length > 1) return null;
  return { issued_at: starts[0] ?? null, valid_until: lastDays[0] ?? null };
}

function rowOf(file, levels, known) {
  const kind = /\.json$/i.test(file) ? 'dpp' : nearest(levels, 'kind');
  const subject = subjectOf(levels, kind, known);
  const language = nearest(levels, 'language');
  const dates = datesOf(levels);
  const covers = levels
    .map((pieces) => meaningsIn(pieces, 'covers'))
    .findLast(({ length }) => length);
  // A part may have many papers for its dossier, which only their titles tell apart.
  const isTitled = kind === 'dossier' && (subject?.supplier || subject?.component);
  const unread = levels.at(-1).flatMap(({ meanings, written }) => (meanings ? [] : written));
  const isDraft = kind === 'doc' && nearest(levels, 'isDraft');
  const told = { subject, kind, language: language !== undefined, date: dates };
  return {
    file,
    ...{ sku_code: [], component: null, supplier: null, part_code: [], ...subject },
    kind: kind ?? null,
    covers: (kind === 'substance' && covers) || [],
    title: (isTitled && unread.join(' ')) || null,
    language: language ?? null,
    issued_at: (!isDraft && dates?.issued_at) || null,
    valid_until: dates?.valid_until ?? null,
    unclear: Object.keys(told).filter((what) => !told[what]),
  };
}

/** Of two files for the same paper, one would supersede the other, so their dates must say which. */
function markRivals(rows) {
  const subjectsOf = ({ sku_code, supplier, part_code, component }) =>
    supplier && part_code.length === 0
      ? [supplier]
      : [...sku_code, ...part_code].map((code) => [supplier, code, component]);
  const papers = rows
    .filter(({ unclear }) => unclear.length === 0)
    .flatMap((row) => subjectsOf(row).map((subject) => ({ row, subject })));
  const paperOf = ({ row, subject }) =>
    JSON.stringify([subject, row.kind, row.language, row.covers, row.title]);
  const unclear = new Set();
  for (const rivals of groupBy(papers, paperOf).values()) {
    for (const [day, alike] of groupBy(rivals, ({ row }) => row.issued_at)) {
      // Any undated paper but a DoC would take today's date, and so supersede the dated ones.
      const outranks = !day && alike[0].row.kind !== 'doc' && rivals.length > 1;
      if (alike.length > 1 || outranks) for (const { row } of alike) unclear.add(row);
    }
  }
  for (const row of unclear) row.unclear.push('date');
}

/**
 * Tells what documents are from their paths, such as "Acme/C-28 PFAS 2026-03-01.pdf". Gives a row
 * of the documents table for each. Its `unclear` lists what could not be told, of subject, kind,
 * language and date. A name that gives no language or date at all is clear on those.
 */
export async function matchFileNames(db, workspaceId, files) {
  const identifiers = await allIdentifiers(db, workspaceId);
  const phrases = phrasesOf(identifiers, await allSuppliers(db, workspaceId));
  const paths = files.map((file) => {
    const { dir, name } = path.posix.parse(file.replaceAll('\\', '/'));
    return [...dir.split('/'), name].map((level) => readName(level, phrases));
  });
  const named = meaningsIn(paths.flat(2), 'sku').map(({ id }) => id);
  const components = await componentsBySku(db, named);
  const bySupplier = groupBy(identifiers.parts, ({ supplier }) => supplier);
  const known = {
    componentsOf: ({ id }) => components.get(id) ?? [],
    parts: new Map(
      Array.from(bySupplier, ([supplier, parts]) => [
        supplier,
        distinct(parts.map(({ name }) => name)),
      ]),
    ),
  };
  const rows = files.map((file, index) => rowOf(file, paths[index], known));
  markRivals(rows);
  return rows;
}
