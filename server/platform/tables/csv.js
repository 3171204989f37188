import { CsvError, parse } from 'csv-parse/sync';
import { isFilled } from './cells.js';
import { unguardFormula } from './formula-guard.js';
import { TABLE_LIMITS } from './limits.js';
import { counted, figure, ImportError, quoted } from './problems.js';
import { decodeText } from './text.js';

const SEPARATORS = [',', ';', '\t'];

const split = (text, delimiter, options) =>
  parse(text, {
    delimiter,
    record_delimiter: ['\n', '\r\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: TABLE_LIMITS.rowCharacters,
    ...options,
  });

// Counted before parsing, since a file of bare separators takes far more memory than disk.
function holdToCellLimit(text, separator) {
  let count = 0;
  for (let at = text.indexOf(separator); at >= 0; at = text.indexOf(separator, at + 1)) {
    if ((count += 1) > TABLE_LIMITS.cells) {
      throw new ImportError(
        `The table has more than the limit of ${figure(TABLE_LIMITS.cells)} cells. Split it.`,
      );
    }
  }
}

function readRows(text, separator) {
  holdToCellLimit(text, separator);
  try {
    // Room for the header and its titles; the exact limit is applied below the header.
    const rows = split(text, separator, {
      to: TABLE_LIMITS.rows + TABLE_LIMITS.rowsAboveHeader + 2,
    });
    // A copy also sheds the spare capacity that the parser's growing arrays have.
    rows.forEach((cells, index) => (rows[index] = cells.map(unguardFormula)));
    return rows;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause =
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? `is longer than ${figure(TABLE_LIMITS.rowCharacters)} characters, or has a quotation mark (") that is never closed`
        : 'has a quotation mark (") that is never closed, or the file is cut short';
    throw new ImportError(`Row ${error.records + 1} ${cause}.`);
  }
}

/** One reading of the text for each separator; the one that shows a header is the right one. */
export function csvSheets(bytes, chosenEncoding) {
  const { text, guessedEncoding } = decodeText(bytes, chosenEncoding);
  const top = text.slice(0, TABLE_LIMITS.rowCharacters);
  const notice = guessedEncoding && `Read the text as ${guessedEncoding}.`;
  return SEPARATORS.map((separator) => ({
    separator,
    notice,
    endsMidLine: !'\r\n'.includes(text.at(-1)),
    top: split(top, separator, {
      to: TABLE_LIMITS.rowsAboveHeader + 1,
      skip_records_with_error: true,
      max_record_size: 0,
    }),
    readRows: () => readRows(text, separator),
  }));
}

/** Gives `(cells, index) => fault`, for a row whose cells cannot be trusted to their columns. */
export function rowShapeCheck(rows, { sheet, index: headerIndex, headings }) {
  const last = rows.length - 1;
  const width = headings.length;
  // Some programs end each data row with a separator, and some drop its last empty cells.
  const narrowest = (from, to) =>
    rows
      .slice(from, to)
      .reduce((least, { length }) => (length > 1 ? Math.min(least, length) : least), Infinity);
  const usual = narrowest(headerIndex + 1);
  const mayBeCut = sheet.endsMidLine && narrowest(headerIndex + 1, last) === width;
  return (cells, index) => {
    if (cells.length === width) return false;
    const count = `It has ${counted(cells.length, 'cell')}, but the header has ${width}.`;
    if (cells.length > Math.max(width, usual) || cells.slice(width).some(isFilled)) {
      return `${count} Put quotation marks around a value that holds ${quoted(sheet.separator)}.`;
    }
    return (
      mayBeCut && index === last && cells.length < width && `${count} The file seems cut short.`
    );
  };
}
