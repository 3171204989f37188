/** A number that the workbook shows as a date. */
export class DateCell {
  constructor(date) {
    this.date = date;
  }

  toString() {
    return this.date;
  }
}

// Spreadsheets keep 15 significant digits; beyond them lies rounding noise.
export const withoutNoise = (number) =>
  Number.isInteger(number) ? number : Number(number.toPrecision(15));

/**
 * A number whose format writes something around it, as in "0.25 kg", "<5" or "95%". `stored` is
 * what the cell holds, and `amount` what the label goes with: 0.95 and 95 for a percentage.
 */
export class LabelledNumber {
  constructor(stored, { before, after, scale }) {
    this.stored = stored;
    this.amount = withoutNoise(stored * scale);
    this.before = before;
    this.after = after;
  }

  toString() {
    return `${this.before}${this.amount}${this.after}`;
  }
}

/** A number with a format. Codes and names take it as `shown()`, and other columns `exact()`. */
export class FormattedNumber {
  constructor(number, format) {
    this.number = number;
    this.format = format;
  }

  shown() {
    return this.format.show(this.number);
  }

  exact() {
    return this.format.label ? new LabelledNumber(this.number, this.format.label) : this.number;
  }

  toString() {
    return String(this.shown());
  }
}

/** A formula whose result was never worked out and saved. */
export const UNCALCULATED = '#UNCALCULATED!';

/** Workbooks write a control character as `_x000D_`. */
export const unescapeText = (text) =>
  text.replace(/_x([0-9A-Fa-f]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)));

/** "AB12" is `{ row: 11, column: 27 }`. */
export function cellPosition(address) {
  let column = 0;
  let letters = 0;
  for (; address.charCodeAt(letters) >= 65; letters += 1) {
    column = column * 26 + (address.charCodeAt(letters) % 32);
  }
  return { row: Number(address.slice(letters)) - 1, column: column - 1 };
}
