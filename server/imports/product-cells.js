import { KNOWN_FIELDS } from '@packaging-tracker/rules/fields';
import { toGtin14 } from '@packaging-tracker/rules/gtin';
import { isPublicEmailAddress } from '../platform/email-address.js';
import { Invalid, lostDigits, text, wordKey } from '../platform/tables/cells.js';

const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const EU_SPELLINGS = { EL: 'GR', UK: 'GB' };
// Intl also names groups, test regions and places that ISO 3166 only reserves a code for.
const NOT_COUNTRIES = new Set('AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' '));
const countries = new Map();

function isCountry(code) {
  if (!/^[A-Z]{2}$/.test(code) || NOT_COUNTRIES.has(code)) return false;
  if (!countries.has(code)) {
    const isCurrent = new Intl.Locale(`und-${code}`).region === code;
    countries.set(code, isCurrent && regionNames.of(code) !== undefined);
  }
  return countries.get(code);
}

export function market(cell) {
  const written = String(cell).toUpperCase();
  const code = EU_SPELLINGS[written] ?? written;
  return isCountry(code)
    ? code
    : new Invalid('is not a country. Expected two-letter ISO country codes, such as DE or FR.');
}

export function gtin(cell) {
  // A number has no leading zeros to keep, and the check digit does not depend on them.
  const digits =
    typeof cell === 'number' && cell >= 1e9
      ? String(cell).padStart(14, '0')
      : String(cell).replace(/^'|[ -]/g, '');
  const valid = toGtin14(digits);
  if (valid) return valid;
  if (/^(\d{8}|\d{12,14})$/.test(digits)) {
    return new Invalid('has a wrong check digit. Expected the GTIN as printed under the barcode.');
  }
  return (
    lostDigits(cell) ??
    new Invalid(
      'is not a GTIN. Expected 8, 12, 13 or 14 digits; if Excel dropped leading zeros, format the column as Text.',
    )
  );
}

const knownFields = new Map(KNOWN_FIELDS.map((field) => [wordKey(field), field]));
const ownWording = text(200);

export const missingField = (cell) => knownFields.get(wordKey(cell)) ?? ownWording(cell);

export const email = (cell) =>
  isPublicEmailAddress(cell)
    ? cell
    : new Invalid('is not an email address. Expected one address, such as name@company.example.');
