import { advisoryTest } from '@packaging-tracker/rules/advisories';
import { docStateOn } from '@packaging-tracker/rules/doc-state';
import { fold, searchWordsOf } from '@packaging-tracker/rules/search';

// Fewer digits than this turn up inside unrelated GTINs by chance.
const PART_OF_GTIN = /^\d{7,}$/;
// Among more matches than this, looking for the phrase costs more time than the order is worth.
const MOST_RANKED = 3000;

const sourcesOf = ({ suppliers = [], partCodes = [] }) => [...suppliers, ...partCodes];

/** A SKU with what searching and sorting need, worked out once rather than at each keystroke. */
export function toEntry(sku) {
  const code = fold(sku.code);
  const own = `${code} ${fold(sku.name)}`;
  const sources = fold(sourcesOf(sku).join(' '));
  const urgency = (sku.grade === 'NR' ? 0 : 2) + (sku.hasGaps ? 0 : 1);
  return {
    sku,
    code,
    // Its code and name, then its suppliers and part codes, then its GTINs.
    text: [own, sources, sku.gtins.join(' ')].join('\n'),
    ownLength: own.length,
    gtinsAt: own.length + sources.length + 2,
    // Padded, so that SKU-9 comes before SKU-10.
    order: `${urgency}${code.replace(/\d+/g, (digits) => digits.padStart(16, '0'))} ${sku.code}`,
  };
}

/** NR first, then SKUs with gaps, then by code. */
export const inListOrder = (a, b) => (a.order < b.order ? -1 : 1);

const isLetterOrDigit = (sign) => (sign >= '0' && sign <= '9') || (sign >= 'a' && sign <= 'z');

/** Whether the code or name has the phrase as whole words: "500 ml", but not "1500 ml". */
function hasPhrase({ text, ownLength }, phrase) {
  let at = text.indexOf(phrase);
  for (; at >= 0 && at < ownLength; at = text.indexOf(phrase, at + 1)) {
    if (!isLetterOrDigit(text[at - 1]) && !isLetterOrDigit(text[at + phrase.length])) return true;
  }
  return false;
}

function phraseFirst(entries, phrase) {
  if (entries.length > MOST_RANKED) return entries;
  const [first, rest] = [[], []];
  entries.forEach((entry) => (hasPhrase(entry, phrase) ? first : rest).push(entry));
  return first.concat(rest);
}

const codeSets = new WeakMap();

/** Whether any of the entries has this folded code. It spares most keystrokes two passes. */
function hasCode(entries, code) {
  if (!codeSets.has(entries)) codeSets.set(entries, new Set(entries.map((entry) => entry.code)));
  return codeSets.get(entries).has(code);
}

const skuOf = (entry) => entry.sku;

/** Those of the matches so far that also hold `word`. `direct` ones have it in their code or name. */
function withWord(matches, word) {
  const mayBeGtin = PART_OF_GTIN.test(word);
  const direct = [];
  const indirect = [];
  const sortInto = (ifOwn) => (entry) => {
    const at = entry.text.indexOf(word);
    if (at < 0 || (at >= entry.gtinsAt && !mayBeGtin)) return;
    (at < entry.ownLength ? ifOwn : indirect).push(entry);
  };
  matches.direct.forEach(sortInto(direct));
  matches.indirect.forEach(sortInto(indirect));
  return { word, direct, indirect };
}

// For each list, the matches after each word of its last search. A keystroke changes only the last
// word, so it costs one pass, however many words stand before it.
const lastSearches = new WeakMap();

function matchesOf(entries, words) {
  const last = lastSearches.get(entries) ?? [];
  const changedAt = words.findIndex((word, index) => last[index]?.word !== word);
  const stages = last.slice(0, changedAt < 0 ? words.length : changedAt);
  let matches = stages[stages.length - 1] ?? { direct: entries, indirect: [] };
  for (const word of words.slice(stages.length)) stages.push((matches = withWord(matches, word)));
  lastSearches.set(entries, stages);
  return matches;
}

/**
 * The SKUs that hold every word of `text`, best first: the one with that code, those with the
 * phrase in their code or name, those with its words there, and those found only by a supplier,
 * part code or GTIN.
 */
export function search(entries, text) {
  const words = searchWordsOf(text);
  if (words.length === 0) return entries.map(skuOf);
  const phrase = words.join(' ');
  const { direct, indirect } = matchesOf(entries, words);
  const ranked = phraseFirst(direct, phrase).concat(indirect);
  const exact = hasCode(entries, phrase) && ranked.findIndex((entry) => entry.code === phrase);
  if (exact > 0) ranked.unshift(...ranked.splice(exact, 1));
  return ranked.map(skuOf);
}

/** The suppliers and part codes by which `text` found a SKU whose code and name don't match it. */
export function matchedSources(sku, text) {
  const own = fold(`${sku.code} ${sku.name}`);
  const words = searchWordsOf(text).filter((word) => !own.includes(word));
  return sourcesOf(sku).filter((source) => words.some((word) => fold(source).includes(word)));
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
  if (gtins.size === 0 && ![...codes.keys()].some((code) => hasCode(entries, code))) return null;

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

/**
 * The same among the `filtered` entries. Where something is not found there, `hidden` has the SKUs
 * that only the filter keeps out.
 */
export function findFiltered(entries, filtered, text) {
  const found = find(filtered, text);
  const complete = found.skus.length > 0 && found.unmatched.length === 0;
  if (complete || filtered === entries || !text.trim()) return { ...found, hidden: [] };
  const shown = new Set(found.skus);
  const { skus, unmatched } = find(entries, text);
  return { skus: found.skus, unmatched, hidden: skus.filter((sku) => !shown.has(sku)) };
}

/** Within grades, DoC states and markets any value may match; every flag must. */
export const NO_FILTER = { grades: [], docStates: [], markets: [], flags: [] };

/** Besides `has-gaps`, each is an advisory. */
export const FLAGS = [
  'beyond-limit',
  'has-gaps',
  'evidence-lapsing',
  'doc-lapsing',
  'doc-file-missing',
];

const LINKED_FILTERS = {
  'doc-not-issued': { docStates: ['missing', 'draft'] },
  'not-graded': { grades: [null] },
  ...Object.fromEntries(FLAGS.map((flag) => [flag, { flags: [flag] }])),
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
