import { indexSkus, matchLabel } from '@packaging-tracker/rules/labels/match';
import { MAX_LABEL_LENGTH, parseLabel } from '@packaging-tracker/rules/labels/parse';

import { isOnline } from '../stores/connection';
import { documents } from './api/documents';

const indexes = new WeakMap();

/** Built once for each version of the portfolio, however often the scanner opens. */
export function indexOf(skus) {
  if (!indexes.has(skus)) indexes.set(skus, indexSkus(skus));
  return indexes.get(skus);
}

export const matchOnDevice = (index, { payload, symbology }) =>
  index ? matchLabel(index, payload, symbology) : [];

/** The SKUs that the server finds for the first reading that has any; null if it can't be asked. */
export async function matchOnServer(readings) {
  if (!isOnline()) return null;
  const ask = ({ payload, symbology }) =>
    documents.lookUp({ payload: payload.slice(0, MAX_LABEL_LENGTH), symbology });
  try {
    return (await Promise.all(readings.map(ask))).find((skus) => skus.length > 0) ?? [];
  } catch {
    return null;
  }
}

/** What was read, fit to show: control characters become spaces. */
export function describeReading({ payload, symbology }) {
  const { text, gtin } = parseLabel(payload, symbology);
  return { text: Array.from(text, (letter) => (letter < ' ' ? ' ' : letter)).join(''), gtin };
}
