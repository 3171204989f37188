// A cell reader takes a filled cell (tidied text, a number, a boolean, a list or a workbook cell)
// and gives its value, an `Invalid` or an `Ambiguous`. It may have these properties:
//   isPlaceholder(cell)  whether the cell only says that there is no value, and so counts as empty
//   keepsLineBreaks      it gets text as written, and not tidied
//   takesShownText       it gets a workbook's number as its format shows it
//   unitIn(text)         the unit that a heading or a row of units gives, which it then gets too
import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { isEmptyMark, meansNoValue, withPlaceholders } from './placeholders.js';
import { wordKey, wordSet } from './words.js';
import { DateCell } from './workbook-cells.js';

/** `message` continues a sentence that starts with the cell's value. */
export class Invalid {
  constructor(message, value) {
    this.message = message;
    this.value = value;
  }
}

/**
 * A cell with several `readings`, keyed by convention, such as day first or month first. Other
 * cells may show which convention the file follows on that `topic`.
 */
export class Ambiguous {
  constructor(topic, readings, message) {
    this.topic = topic;
    this.readings = readings;
    this.message = message;
  }
}

export const isFilled = (cell) => cell != null && String(cell).trim() !== '';

/** Whether a cell has more than the dashes that rule off a table, or stand for no unit. */
export const hasContent = (cell) => cell != null && /[^\s–—-]/.test(cell);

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

const textReader = (read) => Object.assign(withPlaceholders(read), { takesShownText: true });

export const text = (maxLength = 200) =>
  textReader((cell) => {
    if (Array.isArray(cell)) return new Invalid('is a list. Expected one value.');
    const value = String(cell);
    return value.length > maxLength
      ? new Invalid(`is too long. Expected at most ${maxLength} characters.`)
      : value;
  });

/** Text that identifies something, and so must not have been reshaped by a spreadsheet. */
export function code(maxLength = 100) {
  const asText = text(maxLength);
  return textReader((cell) =>
    cell instanceof DateCell
      ? new Invalid(
          'was turned into a date by Excel. Format the column as Text and enter it again.',
        )
      : (lostDigits(cell) ?? asText(cell)),
  );
}

/** The code that a row is about. Any word may be one, since the row is nothing without it. */
export const rowCode = withPlaceholders(code(), isEmptyMark);

/** For a reader of a fixed set of words: one that it knows, such as the market NA, stays a value. */
export const fromFixedWords = (read) =>
  withPlaceholders(read, (cell) => meansNoValue(cell) && read(cell) instanceof Invalid);

/** One of `choices`, whatever its case and accents. `synonyms` maps other spellings to a choice. */
export function oneOf(choices, synonyms = {}) {
  const spellings = [...choices.map((choice) => [choice, choice]), ...Object.entries(synonyms)];
  const byKey = new Map(spellings.map(([spelling, choice]) => [wordKey(spelling), choice]));
  const invalid = new Invalid(`is not known. Expected one of ${choices.join(', ')}.`);
  return fromFixedWords((cell) => byKey.get(wordKey(cell)) ?? invalid);
}

const YES = wordSet(
  'yes, y, true, 1, ja, j, wahr, oui, vrai, sí, verdadero, vero, waar, tak, prawda, sim, verdadeiro',
);
const NO = wordSet('no, n, false, 0, nein, falsch, non, faux, falso, nee, onwaar, nie, fałsz, não');

export const yesOrNo = fromFixedWords((cell) => {
  const key = wordKey(cell);
  if (YES.has(key)) return true;
  return NO.has(key) ? false : new Invalid('is not known. Expected yes or no, or an empty cell.');
});

/**
 * Distinct entries, split on commas, semicolons, bars or line breaks. Placeholders among them are
 * dropped, and an entry that reads as a list stands for all of that list.
 */
export function list(readEntry, { maxEntries = 250 } = {}) {
  const { isPlaceholder, takesShownText } = readEntry;
  function read(cell) {
    const lost = lostDigits(cell);
    if (lost) return lost;
    const entries = [cell]
      .flat()
      .flatMap((part) => (typeof part === 'string' ? part.split(/[,;|\r\n]/).map(tidy) : [part]))
      .filter((entry) => entry !== '' && !isPlaceholder?.(entry));
    const tooMany = () => new Invalid(`has too many entries. Expected at most ${maxEntries}.`);
    if (entries.length > maxEntries) return tooMany();
    const values = entries.map((entry) => readEntry(entry));
    const faulty = entries.filter((_, index) => values[index] instanceof Invalid);
    if (faulty.length > 0) {
      return new Invalid(values[entries.indexOf(faulty[0])].message, faulty.join(', '));
    }
    const distinct = [...new Set(values.flat())];
    if (distinct.length > maxEntries) return tooMany();
    return distinct.length > 0 ? distinct : null;
  }
  return Object.assign(read, { keepsLineBreaks: true, isPlaceholder, takesShownText });
}

const namesIn = (language) =>
  new Intl.DisplayNames(language, { type: 'language', fallback: 'none' });
const englishNames = namesIn('en');
const languagesByName = new Map(
  LANGUAGES.map(namesIn).flatMap((names) =>
    LANGUAGES.map((language) => [wordKey(names.of(language)), language]),
  ),
);

/** The code of one of our languages, from its name in any of them. */
export const languageNamed = (word) => languagesByName.get(wordKey(word));

/** A two-letter language code, or one of our languages by name. A region, as in de-AT, is dropped. */
export const language = fromFixedWords((cell) => {
  const value = /^([a-z]{2})([-_][a-z]{2})?$/i.exec(cell)?.[1].toLowerCase() ?? languageNamed(cell);
  return value && englishNames.of(value)
    ? value
    : new Invalid('is not a language code. Expected two letters, such as en, de or fr.');
});
