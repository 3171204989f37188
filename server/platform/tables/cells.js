// A cell reader takes a filled cell (tidied text, a number, a boolean, a list or a workbook cell)
// and gives its value, an `Invalid` or an `Ambiguous`.
import { DateCell } from './workbook-cells.js';

/** `message` continues a sentence that starts with the cell's value. */
export class Invalid {
  constructor(message, value) {
    this.message = message;
    this.value = value;
  }
}

/** A cell with several `readings`, keyed by habit. Other cells may show the writer's habit. */
export class Ambiguous {
  constructor(topic, readings, message) {
    this.topic = topic;
    this.readings = readings;
    this.message = message;
  }
}

export const isFilled = (cell) => cell != null && String(cell).trim() !== '';

const UNTIDY = /[^ -~]|^ | $| {2}/;

/** One line of text, with single spaces and composed accents. */
export const tidy = (raw) =>
  UNTIDY.test(raw)
    ? raw
        .toWellFormed()
        .normalize('NFC')
        .replace(/[\u200b\u00ad\ufeff]/g, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
    : raw;

const SHORTENED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;

/** Refuses digits that a spreadsheet took for a number and cut short. */
export function lostDigits(cell) {
  const isLost = typeof cell === 'number' ? Math.abs(cell) >= 1e15 : SHORTENED_NUMBER.test(cell);
  return isLost
    ? new Invalid(
        'was turned into a number in scientific notation by Excel, and its digits are lost. Format the column as Text and enter it again.',
      )
    : null;
}

export const text =
  (maxLength = 200) =>
  (cell) => {
    if (Array.isArray(cell)) return new Invalid('is a list. Expected one value.');
    const value = String(cell);
    return value.length > maxLength
      ? new Invalid(`is too long. Expected at most ${maxLength} characters.`)
      : value;
  };

/** Text that identifies something, and so must not have been reshaped by a spreadsheet. */
export function code(maxLength = 100) {
  const asText = text(maxLength);
  return (cell) =>
    cell instanceof DateCell
      ? new Invalid(
          'was turned into a date by Excel. Format the column as Text and enter it again.',
        )
      : (lostDigits(cell) ?? asText(cell));
}

export const wordKey = (word) =>
  String(word)
    .toLowerCase()
    .replace(/[\s_-]+/g, '');

/** One of `choices`, whatever its letter case. `synonyms` maps other spellings to a choice. */
export function oneOf(choices, synonyms = {}) {
  const spellings = [...choices.map((choice) => [choice, choice]), ...Object.entries(synonyms)];
  const byKey = new Map(spellings.map(([spelling, choice]) => [wordKey(spelling), choice]));
  const invalid = new Invalid(`is not known. Expected one of ${choices.join(', ')}.`);
  return (cell) => byKey.get(wordKey(cell)) ?? invalid;
}

const YES = /^(yes|y|true|1|ja|oui|s[iíì]|tak|wahr|vrai)$/i;
const NO = /^(no|n|false|0|nein|non|nee|nie|falsch|faux)$/i;

export function yesOrNo(cell) {
  if (YES.test(cell)) return true;
  return NO.test(cell) ? false : new Invalid('is not known. Expected yes or no, or an empty cell.');
}

/** Distinct entries, split on commas, semicolons, bars or line breaks. */
export function list(readEntry, { maxEntries = 250, separators = /[,;|\r\n]/ } = {}) {
  function read(cell) {
    const lost = lostDigits(cell);
    if (lost) return lost;
    const entries = [cell]
      .flat()
      .flatMap((part) => (typeof part === 'string' ? part.split(separators).map(tidy) : [part]))
      .filter((entry) => entry !== '');
    if (entries.length > maxEntries) {
      return new Invalid(`has too many entries. Expected at most ${maxEntries}.`);
    }
    const values = entries.map((entry) => readEntry(entry));
    const faulty = entries.filter((_, index) => values[index] instanceof Invalid);
    if (faulty.length > 0) {
      return new Invalid(values[entries.indexOf(faulty[0])].message, faulty.join(', '));
    }
    return values.length > 0 ? [...new Set(values)] : null;
  }
  return Object.assign(read, { keepsLineBreaks: true });
}

const languageNames = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });

/** A two-letter language code; a region, as in de-AT, is dropped. */
export function language(cell) {
  const value = /^([a-z]{2})([-_][a-z]{2})?$/i.exec(cell)?.[1].toLowerCase();
  return value && languageNames.of(value)
    ? value
    : new Invalid('is not a language code. Expected two letters, such as en, de or fr.');
}
