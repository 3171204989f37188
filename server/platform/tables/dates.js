import { Ambiguous, Invalid } from './cells.js';

const DATE_ORDER = 'date order';
const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const TIME_OF_DAY = /[T ]\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[AP]M|Z|[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?$/;
const DOTTED = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)\.?$/;
const EITHER_ORDER = /^(\d\d?)[-/](\d\d?)[-/](\d{4})$/;
const DAY_THEN_NAME = /^(?<day>\d\d?)[ -](?<month>[a-z]{3,})\.?[ -](?<year>\d{4})$/i;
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

function eitherOrder([, first, second, year], habits) {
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
  habits.note(DATE_ORDER, dayFirst ? 'dayFirst' : 'monthFirst');
  return dayFirst ?? monthFirst;
}

function readDate(text, habits) {
  let match = YEAR_FIRST.exec(text);
  if (match) return calendarDate(match[1], match[2], match[3]);
  // Wherever dates are written with dots, the day comes first.
  match = DOTTED.exec(text);
  if (match) return calendarDate(match[3].padStart(4, '20'), match[2], match[1]);
  match = EITHER_ORDER.exec(text);
  if (match) return eitherOrder(match, habits);
  const named = (DAY_THEN_NAME.exec(text) ?? NAME_THEN_DAY.exec(text))?.groups;
  if (!named) return null;
  const month = MONTHS.findIndex((name) => name.startsWith(named.month.toLowerCase())) + 1;
  return calendarDate(named.year, month, named.day);
}

/** A day, as `YYYY-MM-DD`. A time of day after it is dropped. */
export function date(cell, habits) {
  const text = String(cell).replace(TIME_OF_DAY, '');
  return readDate(text, habits) ?? (/^\d{5}(\.\d+)?$/.test(text) ? SERIAL_NUMBER : NOT_A_DATE);
}
