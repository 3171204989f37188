import { toGtin14 } from '../gtin.js';
import { gtinsInDigitalLink, splitWebAddress } from './digital-link.js';
import { gtinInElementString } from './element-string.js';
import { retailCodeReadings } from './retail-code.js';

/** The most that a QR code can hold. */
export const MAX_LABEL_LENGTH = 7089;

const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z][0-9A-Za-z]/;
const IDENTIFIED_SYMBOLOGIES = { ']E3': 'ean13', ']E4': 'ean8' };

// What scanners and keyboards put in place of the invisible group separator.
const SEPARATOR_STAND_INS = /<GS>|\{GS\}|\u241d/g;

const isPadding = (character) => character <= ' ' || /[\s\u200b]/.test(character);

function trimPadding(text) {
  let start = 0;
  let end = text.length;
  while (start < end && isPadding(text[start])) start += 1;
  while (end > start && isPadding(text[end - 1])) end -= 1;
  return text.slice(start, end);
}

/** `upc_e`, `UPC-E` and `org.gs1.UPC-E` all give `upce`. */
const symbologyName = (symbology) =>
  String(symbology).toLowerCase().split('.').pop().replace(/[-_ ]/g, '');

function readings(text, symbology) {
  const address = splitWebAddress(text);
  if (address) return gtinsInDigitalLink(address);
  if (!/^[\d ]+$/.test(text)) {
    return [gtinInElementString(text.replace(SEPARATOR_STAND_INS, '\u001d'))];
  }
  // People type the digits in the groups that are printed under the bars.
  const digits = text.replace(/ /g, '');
  const isRetailCode = symbology === 'ean13' || symbology === 'upca';
  return [
    ...retailCodeReadings(digits, symbology),
    isRetailCode ? null : gtinInElementString(digits),
  ];
}

/**
 * Reads whatever a camera, a hardware scanner or a person gives. `text` is the payload without
 * the scanner's additions. `gtins` has two entries only where eight digits are valid both as an
 * EAN-8 and as a UPC-E, and the symbology does not say which.
 */
export function parseLabel(payload, symbology) {
  const scanned = trimPadding(String(payload ?? '').slice(0, MAX_LABEL_LENGTH));
  const identifier = SYMBOLOGY_IDENTIFIER.exec(scanned)?.[0] ?? '';
  const text = trimPadding(scanned.slice(identifier.length));
  const found = readings(text, IDENTIFIED_SYMBOLOGIES[identifier] ?? symbologyName(symbology))
    .map((digits) => (/^\d+$/.test(digits) ? toGtin14(digits) : null))
    .filter(Boolean);
  const gtins = [...new Set(splitWebAddress(text) ? found.slice(0, 1) : found)];
  return { text, gtin: gtins[0] ?? null, gtins };
}
