import { checkDigit } from '../gtin.js';

// A shop's own number for goods sold by weight starts with 02 or 20 to 29, names the item, and ends
// in a price or weight. Countries divide it differently: most give the item 7 digits, some 6.
const RESTRICTED = /^0(02|2\d)/;
const USUAL_STEM_LENGTH = 8;

/** What the labels of one weighed item share, at 14 digits. Null for any other GTIN. */
export const itemStemOf = (gtin) =>
  RESTRICTED.test(gtin) ? gtin.slice(0, USUAL_STEM_LENGTH) : null;

/** The number under which an item of 6 digits is listed: with zeros for its price. */
export function shortItemGtinOf(gtin) {
  const digits = gtin.slice(0, USUAL_STEM_LENGTH - 1).padEnd(13, '0');
  return digits + checkDigit(digits);
}
