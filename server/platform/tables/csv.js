import { CsvError, parse } from 'csv-parse/sync';
import { unguardFormula } from './formula-guard.js';
import { TABLE_LIMITS } from './limits.js';
import { figure, holdTo, ImportError } from './problems.js';
import { decodeText } from './text.js';

export const SEPARATORS = [',', ';', '\t'];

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
  if (text.length <= TABLE_LIMITS.cells) return;
  let count = 0;
  for (let at = text.indexOf(separator); at >= 0; at = text.indexOf(separator, at + 1)) {
    holdTo(TABLE_LIMITS.cells, (count += 1), 'cells');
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
  const { text, encoding } = decodeText(bytes, chosenEncoding);
  const top = text.slice(0, TABLE_LIMITS.rowCharacters);
  return SEPARATORS.map((separator) => ({
    separator,
    encoding,
    endsMidLine: !'\r\n'.includes(text.at(-1)),
    top: split(top, separator, {
      to: TABLE_LIMITS.rowsAboveHeader + 1,
      skip_records_with_error: true,
      max_record_size: 0,
    }),
    readRows: () => ({ rows: readRows(text, separator), merges: new Map() }),
  }));
}
