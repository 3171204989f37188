import { Ambiguous, Invalid } from './cells.js';
import { figure } from './problems.js';
import { PercentCell } from './workbook-cells.js';

export const DECIMAL_MARK = 'decimal mark';
export const PERCENT_SCALE = 'percent scale';

const WITH_POINT = /^\+?(\d*|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i;
const WITH_COMMA = /^\+?(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d+)?(e[+-]?\d+)?$/i;

const asPoint = (cell) => (WITH_POINT.test(cell) ? parseFloat(cell.replace(/[, '’]/g, '')) : NaN);
const asComma = (cell) =>
  WITH_COMMA.test(cell) ? parseFloat(cell.replace(/[. '’]/g, '').replace(',', '.')) : NaN;

/** Reads text with either decimal mark, and keeps the readings that `isValid` allows. */
function readNumber(cell, habits, isValid, invalid) {
  if (typeof cell === 'number') return isValid(cell) ? cell : invalid;
  if (typeof cell !== 'string') return invalid;
  const [point, comma] = [asPoint(cell), asComma(cell)];
  if (point === comma) return isValid(point) ? point : invalid;
  if (isValid(point) && isValid(comma)) {
    const [small, large] = [Math.min(point, comma), Math.max(point, comma)];
    return new Ambiguous(
      DECIMAL_MARK,
      { point, comma },
      `is ambiguous: the mark could be a decimal mark or a thousands separator. Write ${large} or ${small.toFixed(4)}.`,
    );
  }
  if (!isValid(point) && !isValid(comma)) return invalid;
  habits.note(DECIMAL_MARK, isValid(point) ? 'point' : 'comma');
  return isValid(point) ? point : comma;
}

/** A number from 0 to `max`. `unit` may follow it in the cell, as in "12,5 g". */
export function decimal({ max, unit }) {
  const invalid = new Invalid(
    `is not valid. Expected a number from 0 to ${figure(max)}, such as 12.5 or 12,5.`,
  );
  const isValid = (number) => number >= 0 && number <= max;
  const suffix = unit && new RegExp(` ?${unit}$`, 'i');
  return (cell, habits) => {
    const bare = suffix && typeof cell === 'string' ? cell.replace(suffix, '') : cell;
    return readNumber(bare, habits, isValid, invalid);
  };
}

export function wholeNumber({ min = 0, max }) {
  const invalid = new Invalid(`is not valid. Expected a whole number from ${min} to ${max}.`);
  const isValid = (number) => Number.isInteger(number) && number >= min && number <= max;
  return (cell, habits) => readNumber(cell, habits, isValid, invalid);
}

const NOT_A_PERCENTAGE = new Invalid('is not valid. Expected a percentage from 0 to 100.');
const isPercentage = (number) => number >= 0 && number <= 100;

/** 95, "95%" and a workbook's 0.95 shown as 95% are all 95. A bare 0.95 needs the column's help. */
export function percentage(cell, habits) {
  const hasSign = cell instanceof PercentCell || /%$/.test(cell);
  const bare = typeof cell === 'string' ? cell.replace(/ ?%$/, '') : (cell.shown ?? cell);
  const value = readNumber(bare, habits, isPercentage, NOT_A_PERCENTAGE);
  if (hasSign || value === 0 || value instanceof Invalid) return value;
  if (value > 1) {
    habits.note(PERCENT_SCALE, 'hundred');
    return value;
  }
  const asFraction = Number((value * 100).toPrecision(15));
  return new Ambiguous(
    PERCENT_SCALE,
    { hundred: value },
    `is ambiguous: it could mean ${value}% or ${asFraction}%. Write the percentage with its % sign.`,
  );
}
