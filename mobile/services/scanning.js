import { findLabel, indexSkus } from '@packaging-tracker/rules/labels/match';
import { MAX_LABEL_LENGTH, parseLabel } from '@packaging-tracker/rules/labels/parse';

import { isOnline } from '../stores/connection';
import { documents } from './api/documents';

const NO_MATCH = { skus: [], certain: false };

const indexes = new WeakMap();

/** Built once for each version of the portfolio, however often the scanner opens. */
export function indexOf(skus) {
  if (!indexes.has(skus)) indexes.set(skus, indexSkus(skus));
  return indexes.get(skus);
}

const best = (matches) =>
  matches.find(({ certain }) => certain) ?? matches.find(({ skus }) => skus.length > 0) ?? NO_MATCH;

/** The best `{ skus, certain }` that any of the readings gives. */
export const matchOnDevice = (index, readings) =>
  best(index ? readings.map(({ payload, symbology }) => findLabel(index, payload, symbology)) : []);

/** The same from the server, or null if it can't be asked. */
export async function matchOnServer(readings) {
  if (!isOnline()) return null;
  const ask = ({ payload, symbology }) =>
    documents.lookUp({ payload: payload.slice(0, MAX_LABEL_LENGTH), symbology });
  try {
    return best(await Promise.all(readings.map(ask)));
  } catch {
    return null;
  }
}

/** What was read, fit to show: control characters become spaces. */
export function describeReading({ payload, symbology }) {
  const { text, gtin, containedGtin, wrongCheckDigit } = parseLabel(payload, symbology);
  return {
    text: Array.from(text, (letter) => (letter < ' ' ? ' ' : letter)).join(''),
    gtin: gtin ?? containedGtin,
    mistyped: wrongCheckDigit && symbology === 'manual',
  };
}
