import { advisoryTest } from '@packaging-tracker/rules/advisories';
import { docStateOn } from '@packaging-tracker/rules/doc-state';
import { fold, searchWordsOf } from '@packaging-tracker/rules/search';

/** A SKU with what searching and sorting need, worked out once rather than at each keystroke. */
export function toEntry(sku) {
  const code = fold(sku.code);
  const urgency = (sku.grade === 'NR' ? 0 : 2) + (sku.hasGaps ? 0 : 1);
  return {
    sku,
    code,
    text: `${code} ${fold(sku.name)} ${sku.gtins.join(' ')}`,
    // Padded, so that SKU-9 comes before SKU-10.
    order: `${urgency}${code.replace(/\d+/g, (digits) => digits.padStart(16, '0'))} ${sku.code}`,
  };
}

/** NR first, then SKUs with gaps, then by code. */
export const inListOrder = (a, b) => (a.order < b.order ? -1 : 1);

/** The SKUs that hold every word of `text`. One whose code is the whole text comes first. */
export function search(entries, text) {
  const wanted = fold(text).trim();
  let found = entries;
  for (const word of searchWordsOf(text))
    found = found.filter((entry) => entry.text.includes(word));
  const skus = found.map((entry) => entry.sku);
  const exact = wanted ? found.findIndex((entry) => entry.code === wanted) : -1;
  if (exact > 0) skus.unshift(...skus.splice(exact, 1));
  return skus;
}

/**
 * Reads `text` as a list of whole codes or GTINs, such as one pasted from a letter. Gives
 * `{ skus, unmatched }`, or null if it is no such list.
 */
function searchListed(entries, text) {
  // A code may hold a space, so spaces separate only where nothing else does.
  const typed = text.split(/[,;\n\t]/.test(text) ? /[,;\n\t]/ : ' ').map((item) => item.trim());
  const items = [...new Set(typed)].filter(Boolean);
  if (items.length < 2) return null;

  const codes = new Map(items.map((item) => [fold(item), item]));
  const gtins = new Map(
    items.filter((item) => /^\d{8,}$/.test(item)).map((item) => [item.padStart(14, '0'), item]),
  );
  const matched = new Set();
  const skus = [];
  const isListed = ({ sku, code }) =>
    codes.has(code) || (gtins.size > 0 && sku.gtins.some(gtins.has, gtins));
  for (const { sku, code } of entries.filter(isListed)) {
    matched.add(codes.get(code));
    for (const gtin of sku.gtins) matched.add(gtins.get(gtin));
    skus.push(sku);
  }
  return skus.length > 0 ? { skus, unmatched: items.filter((item) => !matched.has(item)) } : null;
}

/** What the search field finds: `{ skus, unmatched }`, the latter for a list of codes. */
export function find(entries, text) {
  const listed = searchListed(entries, text);
  if (listed?.unmatched.length === 0) return listed;
  const skus = search(entries, text);
  return (skus.length === 0 && listed) || { skus, unmatched: [] };
}

/** Within grades, DoC states and markets any value may match; every flag must. */
export const NO_FILTER = { grades: [], docStates: [], markets: [], flags: [] };

const LINKED_FILTERS = {
  'doc-not-issued': { docStates: ['missing', 'draft'] },
  'doc-lapsing': { flags: ['doc-lapsing'] },
  'not-graded': { grades: [null] },
  'has-gaps': { flags: ['has-gaps'] },
};

/** The filter that a link names, such as an advisory's. */
export const filterFor = (name) => ({ ...NO_FILTER, ...LINKED_FILTERS[name] });

export const toggleFilter = (filter, group, value) => ({
  ...filter,
  [group]: filter[group].includes(value)
    ? filter[group].filter((other) => other !== value)
    : [...filter[group], value],
});

export const activeFilters = (filter) =>
  Object.entries(filter).flatMap(([group, values]) => values.map((value) => ({ group, value })));

export function narrow(entries, { grades, docStates, markets, flags }, today) {
  const tests = [
    grades.length && ((sku) => grades.includes(sku.grade)),
    docStates.length && ((sku) => docStates.includes(docStateOn(sku, today))),
    markets.length && ((sku) => sku.markets.some((market) => markets.includes(market))),
    ...flags.map((flag) =>
      flag === 'has-gaps' ? (sku) => sku.hasGaps : advisoryTest(flag, today),
    ),
  ];
  return tests.filter(Boolean).reduce((kept, test) => kept.filter(({ sku }) => test(sku)), entries);
}
