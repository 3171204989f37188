import { toGtin14 } from '../gtin.js';
import { splitWebAddress } from './address.js';
import { gtinsInDigitalLink, productCodeInDigitalLink } from './digital-link.js';
import { readElementString } from './element-string.js';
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

const RETAIL_SYMBOLOGIES = ['ean13', 'ean8', 'upca', 'upce'];

const validGtins = (numbers) => [...new Set(numbers.map(toGtin14).filter(Boolean))];

function identifiersIn(text, symbology) {
  // People type the digits in the groups that are printed under the bars.
  const digits = /^[\d ]+$/.test(text) ? text.replace(/ /g, '') : null;
  const retail = digits ? validGtins(retailCodeReadings(digits, symbology)) : [];
  const fields =
    digits && (RETAIL_SYMBOLOGIES.includes(symbology) || retail.length > 0)
      ? {}
      : readElementString(digits ?? text.replace(SEPARATOR_STAND_INS, '\u001d'));
  const address = !fields['01'] && splitWebAddress(text);
  return {
    gtins: address
      ? validGtins(gtinsInDigitalLink(address)).slice(0, 1)
      : validGtins([...retail, fields['01']]),
    containedGtin: toGtin14(fields['02']),
    productCode: address ? productCodeInDigitalLink(address) : (fields['240'] ?? null),
    wrongCheckDigit: retail.length === 0 && /^(\d{8}|\d{12,14})$/.test(digits),
  };
}

/**
 * Reads whatever a camera, a hardware scanner or a person gives. `text` is the payload without
 * the scanner's additions. `gtins` has two entries only where eight digits are valid both as an
 * EAN-8 and as a UPC-E, and the symbology does not say which. `containedGtin` is a pallet label's
 * (02), and `productCode` the maker's (240).
 */
export function parseLabel(payload, symbology) {
  const scanned = trimPadding(String(payload ?? '').slice(0, MAX_LABEL_LENGTH));
  const identifier = SYMBOLOGY_IDENTIFIER.exec(scanned)?.[0] ?? '';
  const text = trimPadding(scanned.slice(identifier.length));
  const found = identifiersIn(text, IDENTIFIED_SYMBOLOGIES[identifier] ?? symbologyName(symbology));
  return { text, gtin: found.gtins[0] ?? null, ...found };
}
