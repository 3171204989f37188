import { matchKey } from '../codes.js';
import { splitWebAddress } from './digital-link.js';
import { parseLabel } from './parse.js';

/** Spellings that lead to the same page: the host's letter case and a last slash do not count. */
function addressSpellings(text) {
  const address = splitWebAddress(text);
  if (!address) return [];
  const pathStart = text.indexOf('//') + 2 + address.host.length;
  const bare = text.slice(0, pathStart).toLowerCase() + text.slice(pathStart).replace(/\/$/, '');
  return [bare, `${bare}/`];
}

const gtinSpellings = (gtin) =>
  [14, 13, 12, 8]
    .filter((length) => /^0*$/.test(gtin.slice(0, 14 - length)))
    .map((length) => gtin.slice(-length));

/**
 * What to look for, in order of trust: the exact payload or code, then a listed GTIN, then a
 * code or payload that is itself that GTIN. The first level with a hit is the answer.
 */
export function labelSearches(payload, symbology) {
  const { text, gtins } = parseLabel(payload, symbology);
  if (!text) return [];
  const numbers = gtins.flatMap(gtinSpellings);
  return [
    { payloads: [payload, text, ...addressSpellings(text)], codes: [matchKey(text)], gtins: [] },
    { payloads: [], codes: [], gtins },
    { payloads: numbers, codes: numbers, gtins: [] },
  ];
}

function addTo(map, key, sku) {
  const skus = map.get(key);
  if (skus) skus.push(sku);
  else map.set(key, [sku]);
}

/** Built once for a list of SKUs, so that a scan costs the same however long the list is. */
export function indexSkus(skus) {
  const index = { payloads: new Map(), codes: new Map(), gtins: new Map() };
  for (const sku of skus) {
    addTo(index.codes, matchKey(sku.code), sku);
    if (sku.qrPayload && sku.qrPayload !== sku.code) addTo(index.payloads, sku.qrPayload, sku);
    for (const gtin of sku.gtins) addTo(index.gtins, gtin, sku);
  }
  return index;
}

/** The SKUs that a scanned or typed label stands for, by code; none gives an empty list. */
export function matchLabel(index, payload, symbology) {
  for (const search of labelSearches(payload, symbology)) {
    const hits = Object.entries(search).flatMap(([field, keys]) =>
      keys.flatMap((key) => index[field].get(key) ?? []),
    );
    if (hits.length > 0) return [...new Set(hits)].sort((a, b) => (a.code < b.code ? -1 : 1));
  }
  return [];
}
