import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { Ambiguous, Invalid } from './cells.js';
import { withPlaceholders } from './placeholders.js';
import { wordKey } from './words.js';

const DATE_ORDER = 'date order';

// Polish names a month in one way within a date, and in another on its own.
const MONTH_STYLES = [{ month: 'long' }, { month: 'long', day: 'numeric' }, { month: 'short' }];
let monthNames;

function namesOfEachMonth() {
  const formats = LANGUAGES.flatMap((language) =>
    MONTH_STYLES.map((style) => new Intl.DateTimeFormat(language, style)),
  );
  return Array.from({ length: 12 }, (_, index) =>
    formats
      .flatMap((format) => format.formatToParts(new Date(2000, index, 15)))
      .flatMap(({ type, value }) => (type === 'month' ? wordKey(value) : [])),
  );
}

/** 1 to 12 for a month's name in one of our languages, or its first three letters or more. */
export function monthNamed(word) {
  const key = wordKey(word);
  const months = (monthNames ??= namesOfEachMonth()).flatMap((names, index) =>
    names.some((name) => name.startsWith(key)) ? index + 1 : [],
  );
  return key.length >= 3 && months.length === 1 ? months[0] : null;
}

const TIME_OF_DAY = /[T ]\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[AP]M|Z|[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?$/;
const DOTTED = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)\.?$/;
const EITHER_ORDER = /^(\d\d?)[-/](\d\d?)[-/](\d{4})$/;
const DAY_THEN_NAME =
  /^(?<day>\d\d?)\.?(?: de)?[ -](?<month>\p{L}{3,})\.?(?: de)?[ -](?<year>\d{4})$/iu;
const NAME_THEN_DAY = /^(?<month>[a-z]{3,})\.? (?<day>\d\d?),? (?<year>\d{4})$/i;

const EXPECTED = 'Expected a date such as 2027-12-31, 31.12.2027 or 31/12/2027.';
const NOT_A_DATE = new Invalid(`is not a date. ${EXPECTED}`);
const SERIAL_NUMBER = new Invalid(
  `looks like a spreadsheet's serial number for a day. Format the column as dates. ${EXPECTED}`,
);

function calendarDate(year, month, day) {
  const instant = new Date(Date.UTC(year, month - 1, day));
  const exists = instant.getUTCMonth() === month - 1 && instant.getUTCDate() === Number(day);
  return exists && year >= 1950 ? instant.toISOString().slice(0, 10) : null;
}

function eitherOrder([, first, second, year], conventions) {
  const dayFirst = calendarDate(year, second, first);
  const monthFirst = calendarDate(year, first, second);
  if (dayFirst === monthFirst) return dayFirst;
  if (dayFirst && monthFirst) {
    return new Ambiguous(
      DATE_ORDER,
      { dayFirst, monthFirst },
      `is ambiguous: day and month cannot be told apart. Write ${dayFirst} or ${monthFirst}.`,
    );
  }
  conventions.note(DATE_ORDER, dayFirst ? 'dayFirst' : 'monthFirst');
  return dayFirst ?? monthFirst;
}

function readDate(text, conventions) {
  let match = YEAR_FIRST.exec(text);
  if (match) return calendarDate(match[1], match[2], match[3]);
  // Wherever dates are written with dots, the day comes first.
  match = DOTTED.exec(text);
  if (match) return calendarDate(match[3].padStart(4, '20'), match[2], match[1]);
  match = EITHER_ORDER.exec(text);
  if (match) return eitherOrder(match, conventions);
  const named = (DAY_THEN_NAME.exec(text) ?? NAME_THEN_DAY.exec(text))?.groups;
  const month = named && monthNamed(named.month);
  return month ? calendarDate(named.year, month, named.day) : null;
}

/** A day, as `YYYY-MM-DD`. A time of day after it is dropped. */
export const date = withPlaceholders((cell, conventions) => {
  const text = String(cell).replace(TIME_OF_DAY, '');
  return readDate(text, conventions) ?? (/^\d{5}(\.\d+)?$/.test(text) ? SERIAL_NUMBER : NOT_A_DATE);
});
