import { dateFromSerial, format, getFormatFromId, getFormatInfo, round, tokenize } from 'numfmt';
import { DateCell, FormattedNumber, withoutNoise } from './workbook-cells.js';

const DAYS_FROM_1900_TO_1904 = 1462;
const LAST_DAY = 2_958_465;
const LONGEST_FORMAT = 255;
const DIGITS = new Set(['ZERO', 'HASH', 'QMARK', 'DIGIT', 'GENERAL']);
const LITERALS = new Set(['STRING', 'ESCAPED', 'CHAR', 'SPACE', 'PERCENT', 'DATETIME']);

function dateOf(serial) {
  if (serial < 0 || serial > LAST_DAY) return serial;
  const [year, month, day] = dateFromSerial(serial).map((part) => String(part).padStart(2, '0'));
  return new DateCell(`${year}-${month}-${day}`);
}

/** What the format writes before and after a positive number, or null for nothing. */
function labelOf(code, scale) {
  const all = tokenize(code);
  const end = all.findIndex(({ type }) => type === 'BREAK');
  const tokens = end < 0 ? all : all.slice(0, end);
  const isDigit = ({ type }) => DIGITS.has(type);
  const written = (some) =>
    some.flatMap(({ type, value }) => (LITERALS.has(type) ? value : [])).join('');
  const before = written(tokens.slice(0, Math.max(0, tokens.findIndex(isDigit)))).trimStart();
  const after = written(tokens.slice(tokens.findLastIndex(isDigit) + 1)).trimEnd();
  return before || after ? { before, after, scale } : null;
}

/** Gives the function that makes a cell of a stored number, for one of a workbook's formats. */
export function numberReader(formatId, formatCode, countsFrom1904) {
  const code = formatCode ?? getFormatFromId(Number(formatId ?? 0)) ?? 'General';
  if (code.length > LONGEST_FORMAT) return withoutNoise;
  const { type, isDate, scale, maxDecimals, grouped } = getFormatInfo(code);
  if (isDate) return (serial) => dateOf(serial + (countsFrom1904 ? DAYS_FROM_1900_TO_1904 : 0));
  if (['error', 'text', 'scientific', 'fraction'].includes(type)) return withoutNoise;
  const label = labelOf(code, scale);
  // Thousands separators are those of whoever opens the file, and so no part of a code.
  if (!label && (grouped || type === 'general')) return withoutNoise;

  // Rounding would make two codes one, and beyond 15 digits a spreadsheet has lost some.
  function show(number) {
    const amount = withoutNoise(number * scale);
    const isWhole = round(amount, maxDecimals) === amount && Math.abs(number) < 1e15;
    const shown = isWhole && format(code, number, { throws: false });
    return shown && shown !== String(number) ? shown : number;
  }
  const cellFormat = { label, show };
  return (number) => new FormattedNumber(withoutNoise(number), cellFormat);
}
