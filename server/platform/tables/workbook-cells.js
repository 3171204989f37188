const DAY_MS = 86_400_000;
const BUILT_IN_PERCENT = /^(9|10)$/;
const BUILT_IN_DATE = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;

/** A number that the workbook shows as a percentage: stored as 0.95, `shown` as 95. */
export class PercentCell {
  constructor(shown) {
    this.shown = shown;
  }

  toString() {
    return `${this.shown}%`;
  }
}

/** A number that the workbook shows as a date. */
export class DateCell {
  constructor(date) {
    this.date = date;
  }

  toString() {
    return this.date;
  }
}

/** A formula whose result was never worked out and saved. */
export const UNCALCULATED = '#UNCALCULATED!';

// Spreadsheets show 15 significant digits; beyond them lies rounding noise.
const asShown = (number) => Number(number.toPrecision(15));

/** Gives the function that reads a stored number as one number format shows it. */
export function numberReader(formatId, formatCode = '', countsFrom1904 = false) {
  const symbols = formatCode.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  if (BUILT_IN_PERCENT.test(formatId) || symbols.includes('%')) {
    return (number) => new PercentCell(asShown(number * 100));
  }
  if (BUILT_IN_DATE.test(formatId) || /[dy]/i.test(symbols)) {
    const dayZero = countsFrom1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
    return (days) =>
      new DateCell(new Date(dayZero + days * DAY_MS).toJSON()?.slice(0, 10) ?? String(days));
  }
  if (/^0{2,}$/.test(formatCode)) {
    return (number) =>
      Number.isInteger(number) && number >= 0 && number < 1e15
        ? String(number).padStart(formatCode.length, '0')
        : number;
  }
  return asShown;
}

/** Workbooks write a control character as `_x000D_`. */
export const unescapeText = (text) =>
  text.replace(/_x([0-9A-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)));

/** "AB12" is `{ row: 11, column: 27 }`. */
export function cellPosition(address) {
  let column = 0;
  let letters = 0;
  for (; address.charCodeAt(letters) >= 65; letters += 1) {
    column = column * 26 + address.charCodeAt(letters) - 64;
  }
  return { row: Number(address.slice(letters)) - 1, column: column - 1 };
}
