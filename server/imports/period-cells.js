import { fromFixedWords, Invalid } from '../platform/tables/cells.js';
import { monthNamed } from '../platform/tables/dates.js';
import { wordKey, wordSet } from '../platform/tables/words.js';

const NOT_A_PERIOD = new Invalid(
  'is not a period. Expected a month from 1 to 12, a quarter from Q1 to Q4, or an empty cell for the whole year.',
);

function periodNamed(text) {
  // A quarter is a trimestre in the south, and a kwartaal or kwartał in the north.
  const quarter = /^[QTK] ?([1-4])$|^([1-4])\.? ?[QTK]$/i.exec(text);
  if (quarter) return `Q${quarter[1] ?? quarter[2]}`;
  const month = Number(/^M?(\d\d?)(?:\.0)?$/i.exec(text)?.[1] ?? monthNamed(text));
  return month >= 1 && month <= 12 ? String(month) : null;
}

/** Gives `{ period, year }`, with a year only where the cell has one, as in 2026-03 or Q1 2026. */
export const period = fromFixedWords((cell) => {
  const text = String(cell).replace(/^(\d{4}-\d\d)-\d\d$/, '$1');
  const year = /^\d{4}(?=[ ./-]|Q)|(?<=[ ./-])\d{4}$/i.exec(text)?.[0];
  const named = periodNamed(year ? text.replace(year, '').replace(/^[ ./-]|[ ./-]$/, '') : text);
  return named ? { period: named, year: year && Number(year) } : NOT_A_PERIOD;
});

const MONTH_HEADINGS = wordSet('month, Monat, mois, mes, mese, maand, miesiąc');
const QUARTER_HEADINGS = wordSet('quarter, Quartal, trimestre, kwartaal, kwartał');
const isMonthHeading = (heading) => MONTH_HEADINGS.has(wordKey(heading));

/** Of a month and a quarter column, the month is the one to read. */
export const isPeriodHeading = (heading, headings) =>
  isMonthHeading(heading) ||
  (QUARTER_HEADINGS.has(wordKey(heading)) && !headings.some(isMonthHeading));
