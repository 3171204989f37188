import { Ambiguous, Invalid } from './cells.js';
import { withPlaceholders } from './placeholders.js';
import { figure } from './problems.js';
import { LabelledNumber, withoutNoise } from './workbook-cells.js';

export const DECIMAL_MARK = 'decimal mark';
export const PERCENT_SCALE = 'percent scale';

const WITH_POINT = /^\+?(\d*|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i;
const WITH_COMMA = /^\+?(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d+)?(e[+-]?\d+)?$/i;

const asPoint = (cell) => (WITH_POINT.test(cell) ? parseFloat(cell.replace(/[, '’]/g, '')) : NaN);
const asComma = (cell) =>
  WITH_COMMA.test(cell) ? parseFloat(cell.replace(/[. '’]/g, '').replace(',', '.')) : NaN;

const isPercentage = (cell) => /%$/.test(cell);

/** A fourth decimal keeps 1.234 from ever being read as a thousand and more. */
export const unambiguous = (number) => String(number).replace(/^[1-9]\d{0,2}\.\d{3}$/, '$&0');

/** Reads text with either decimal mark, and keeps the readings that `isValid` allows. */
export function readNumber(cell, conventions, isValid, invalid) {
  if (cell instanceof LabelledNumber) {
    return !isPercentage(cell) && isValid(cell.stored) ? cell.stored : invalid;
  }
  if (typeof cell === 'number') return isValid(cell) ? cell : invalid;
  if (typeof cell !== 'string') return invalid;
  const [point, comma] = [asPoint(cell), asComma(cell)];
  if (point === comma) return isValid(point) ? point : invalid;
  if (isValid(point) && isValid(comma)) {
    const [small, large] = [Math.min(point, comma), Math.max(point, comma)];
    return new Ambiguous(
      DECIMAL_MARK,
      { point, comma },
      `is ambiguous: the mark could be a decimal mark or a thousands separator. Write ${large} or ${unambiguous(small)}.`,
    );
  }
  if (!isValid(point) && !isValid(comma)) return invalid;
  conventions.note(DECIMAL_MARK, isValid(point) ? 'point' : 'comma');
  return isValid(point) ? point : comma;
}

/** A number from 0 to `max`. */
export function decimal({ max }) {
  const invalid = new Invalid(
    `is not valid. Expected a number from 0 to ${figure(max)}, such as 12.5 or 12,5.`,
  );
  const isValid = (number) => number >= 0 && number <= max;
  return withPlaceholders((cell, conventions) => readNumber(cell, conventions, isValid, invalid));
}

export function wholeNumber({ min = 0, max }) {
  const invalid = new Invalid(`is not valid. Expected a whole number from ${min} to ${max}.`);
  const isValid = (number) => Number.isInteger(number) && number >= min && number <= max;
  return withPlaceholders((cell, conventions) => readNumber(cell, conventions, isValid, invalid));
}

const NOT_A_PERCENTAGE = new Invalid('is not valid. Expected a percentage from 0 to 100.');
const isUpToHundred = (number) => number >= 0 && number <= 100;

/** 95, "95%" and a workbook's 0.95 shown as 95% are all 95. A bare 0.95 needs the column's help. */
export const percentage = withPlaceholders((cell, conventions) => {
  const hasSign = isPercentage(cell);
  const bare = typeof cell === 'string' ? cell.replace(/ ?%$/, '') : (cell.amount ?? cell);
  const value = readNumber(bare, conventions, isUpToHundred, NOT_A_PERCENTAGE);
  if (hasSign || value === 0 || value instanceof Invalid) return value;
  if (value > 1) {
    conventions.note(PERCENT_SCALE, 'hundred');
    return value;
  }
  const asFraction = withoutNoise(value * 100);
  return new Ambiguous(
    PERCENT_SCALE,
    { hundred: value },
    `is ambiguous: it could mean ${value}% or ${asFraction}%. Write the percentage with its % sign.`,
  );
});
