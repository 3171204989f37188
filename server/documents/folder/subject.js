// What a file is about, from the pieces of its path. Whatever could be read in two ways gives null.
import { phraseKey } from './read-name.js';

const PART_KINDS = ['substance', 'dossier'];

export const distinct = (values) => [...new Set(values)];

export const meaningsIn = (pieces, what) =>
  distinct(pieces.flatMap(({ meanings }) => (meanings ?? []).flatMap((one) => one[what] ?? [])));

const names = (piece, what) => meaningsIn([piece], what).length > 0;
const isUnknownCode = ({ meanings, key }) => !meanings && /\d/.test(key);

/** Whether "A-100" may be only a piece of a code that we do not have, such as "A-100-XL". */
function isPieceOfAnotherCode(piece, index, pieces) {
  if (!names(piece, 'sku') && !names(piece, 'part')) return false;
  const joins = (mark) => mark === '-' || mark === '.' || (mark && piece.written.includes(mark));
  const continues = (other, mark) =>
    other && joins(mark) && (isUnknownCode(other) || (!other.meanings && other.key.length <= 3));
  return continues(pieces[index - 1], piece.before) || continues(pieces[index + 1], piece.after);
}

/** A bare 2 or 2026 amid other words is as likely a count or a year as a code. */
const isMereNumber = (piece, index, pieces) =>
  (names(piece, 'sku') || names(piece, 'part')) &&
  /^(?:\d\d?|20\d\d)$/.test(piece.key) &&
  index > 0 &&
  pieces[index - 1].key !== 'sku';

/** What the innermost name says, provided that no folder around it says something else. */
function agreed(levels, what) {
  const said = levels.map((pieces) => meaningsIn(pieces, what)).filter(({ length }) => length > 0);
  const innermost = said.at(-1) ?? [];
  return said.every((some) => some.some((one) => innermost.includes(one))) ? innermost : null;
}

const unreadWords = (pieces) =>
  ` ${pieces.map(({ meanings, key }) => (meanings ? '|' : key)).join(' ')} `;

const mentions = (words, name) => new RegExp(` ${phraseKey(name)}(?:e?s|e?n)? `).test(words);

function partsSubject(pieces, suppliers) {
  const fitting = pieces
    .filter((piece) => names(piece, 'part'))
    .map((piece) =>
      meaningsIn([piece], 'part').filter(
        ({ supplier }) => suppliers.length === 0 || suppliers.includes(supplier),
      ),
    );
  const owners = distinct(fitting.flat().map(({ supplier }) => supplier));
  const isClear = fitting.every(
    (some) => distinct(some.map((one) => one.partCode.toLowerCase())).length === 1,
  );
  if (!isClear || owners.length !== 1) return null;
  return { supplier: owners[0], part_code: distinct(fitting.map(([one]) => one.partCode)) };
}

function packsSubject(skus, pieces, componentsOf) {
  const sku_code = skus.map(({ code }) => code);
  // A product's name may hold a component's, as in "Honey jar".
  const words = skus.reduce(
    (rest, { name }) => rest.replace(` ${phraseKey(name)} `, ' | '),
    unreadWords(pieces),
  );
  const all = distinct(skus.flatMap(componentsOf).map(({ name }) => name));
  const named = all.filter((name) => mentions(words, name));
  const longest = named.filter(
    (name) => !named.some((other) => other !== name && mentions(` ${phraseKey(other)} `, name)),
  );
  if (named.length > 0 && longest.length !== 1) return null;
  return { sku_code, component: longest[0] ?? null };
}

/**
 * Gives `{ sku_code, component? }` or `{ supplier, part_code? }` for the `levels` of a path, which
 * are the pieces of each folder's name and then the file's.
 */
export function subjectOf(levels, kind, { parts, componentsOf }) {
  const pieces = levels.flat();
  const isForParts = !kind || PART_KINDS.includes(kind);
  const isDoubtful = (piece, index, siblings) =>
    meaningsIn([piece], 'sku').length > 1 ||
    isPieceOfAnotherCode(piece, index, siblings) ||
    isMereNumber(piece, index, siblings);
  const skus = agreed(levels, 'sku');
  if (!skus || levels.some((level) => level.some(isDoubtful))) return null;
  if (!isForParts) return skus.length > 0 ? { sku_code: skus.map(({ code }) => code) } : null;

  const suppliers = agreed(levels, 'supplier');
  if (!suppliers || suppliers.length > 1) return null;
  // A code that we do not know may be a part's, and the paper would then cover too much.
  if (kind === 'substance' && levels.at(-1).some(isUnknownCode)) return null;
  if (pieces.some((piece) => names(piece, 'part'))) {
    const isSkuToo = pieces.some((piece) => names(piece, 'part') && names(piece, 'sku'));
    return isSkuToo ? null : partsSubject(pieces, suppliers);
  }
  if (skus.length > 0) {
    const subject = packsSubject(skus, pieces, componentsOf);
    // A supplier speaks for their own parts, and not for the whole pack.
    return suppliers.length > 0 && !subject?.component ? null : subject;
  }
  const [supplier] = suppliers;
  const words = unreadWords(pieces);
  const isAboutSome = (parts.get(supplier) ?? []).some((name) => mentions(words, name));
  return supplier && !isAboutSome && !levels.at(-1).some(isUnknownCode) ? { supplier } : null;
}
