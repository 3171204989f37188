import { matchKey } from '../codes.js';
import { spellingsOf, splitWebAddress, withoutTracking } from './address.js';
import { parseLabel } from './parse.js';
import { itemStemOf, shortItemGtinOf } from './variable-measure.js';

const gtinSpellings = (gtin) =>
  [14, 13, 12, 8]
    .filter((length) => /^0*$/.test(gtin.slice(0, 14 - length)))
    .map((length) => gtin.slice(-length));

/** A listed GTIN, then a code or payload that is itself that GTIN. */
function gtinSearches(gtins) {
  const numbers = gtins.flatMap(gtinSpellings);
  return [{ gtins }, { payloads: numbers, codes: numbers }];
}

/** Looser and looser, so that whatever tells two stored addresses apart still does. */
function addressSearches(address) {
  const untracked = withoutTracking(address);
  return [
    { payloads: spellingsOf(address, [address.scheme]) },
    { payloads: spellingsOf(address) },
    { payloads: spellingsOf(untracked) },
    // A fragment such as `#/p/12` is a page of its own in some sites.
    {
      payloads: spellingsOf({ ...untracked, fragment: '' }),
      uncertain: /[/=]/.test(address.fragment),
    },
  ];
}

/**
 * What to look for, in order of trust: `payloads`, `codes`, `gtins` and the `stems` of weighed
 * items. The first search with a hit is the answer.
 */
function searchesFor(payload, { text, gtins, containedGtin, productCode }) {
  const address = splitWebAddress(text);
  const weighed = gtins.filter(itemStemOf);
  return [
    { payloads: [payload, text], codes: [matchKey(text)] },
    ...(address ? addressSearches(address) : []),
    ...gtinSearches(gtins),
    ...gtinSearches(containedGtin ? [containedGtin] : []),
    {
      codes: productCode ? [matchKey(productCode)] : [],
      // Beside an unknown GTIN it may be another maker's code, and any text can start with 240.
      uncertain: gtins.length > 0 || Boolean(containedGtin) || text.startsWith('240'),
    },
    { stems: weighed.map(itemStemOf), gtins: weighed.map(shortItemGtinOf), uncertain: true },
  ];
}

const FIELDS = ['payloads', 'codes', 'gtins', 'stems'];

/** A stem that more GTINs share is the start of a series of numbers, and names no item. */
export const MOST_OF_ONE_STEM = 20;

/** Every key under which a label's SKUs could be indexed, by field. */
export function labelKeys(payload, symbology) {
  const label = parseLabel(payload, symbology);
  const searches = label.text ? searchesFor(payload, label) : [];
  return Object.fromEntries(
    FIELDS.map((field) => [field, [...new Set(searches.flatMap((search) => search[field] ?? []))]]),
  );
}

function addTo(map, key, sku) {
  const skus = map.get(key);
  if (skus) skus.push(sku);
  else map.set(key, [sku]);
}

/** Built once for a list of SKUs, so that a scan costs the same however long the list is. */
export function indexSkus(skus) {
  const index = Object.fromEntries(FIELDS.map((field) => [field, new Map()]));
  for (const sku of skus) {
    addTo(index.codes, matchKey(sku.code), sku);
    if (sku.qrPayload && sku.qrPayload !== sku.code) addTo(index.payloads, sku.qrPayload, sku);
    for (const gtin of sku.gtins) {
      addTo(index.gtins, gtin, sku);
      if (itemStemOf(gtin)) addTo(index.stems, itemStemOf(gtin), sku);
    }
  }
  for (const [stem, some] of index.stems)
    if (some.length > MOST_OF_ONE_STEM) index.stems.delete(stem);
  return index;
}

/**
 * The `skus` that a scanned or typed label stands for, by code. Unless `certain`, they are only
 * candidates, and even a single one needs a person to confirm it.
 */
export function findLabel(index, payload, symbology) {
  const label = parseLabel(payload, symbology);
  for (const search of label.text ? searchesFor(payload, label) : []) {
    const hits = FIELDS.flatMap((field) =>
      (search[field] ?? []).flatMap((key) => index[field].get(key) ?? []),
    );
    if (hits.length === 0) continue;
    // Among SKUs that share a GTIN, the maker's own code decides.
    const named = hits.filter(({ code }) => matchKey(code) === matchKey(label.productCode ?? ''));
    const skus = [...new Set(named.length > 0 ? named : hits)];
    return { skus: skus.sort((a, b) => (a.code < b.code ? -1 : 1)), certain: !search.uncertain };
  }
  return { skus: [], certain: false };
}

export const matchLabel = (index, payload, symbology) => findLabel(index, payload, symbology).skus;
