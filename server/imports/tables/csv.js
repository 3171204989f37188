import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { unguardFormula } from './formula-guard.js';
import { TABLE_LIMITS } from './limits.js';
import { figure, ImportError } from './problems.js';

const SEPARATORS = [',', ';', '\t'];
const SAMPLE_BYTES = 256 * 1024;

export function decodeText(bytes, chosenEncoding) {
  const encoding =
    chosenEncoding ?? (isUtf8(bytes) ? 'UTF-8' : chardet.detect(bytes.subarray(0, SAMPLE_BYTES)));
  if (!iconv.encodingExists(encoding)) {
    throw new ImportError(
      `The encoding ${encoding} is not known. Save the file as "CSV UTF-8", or pass an --encoding such as windows-1252.`,
    );
  }
  return { text: iconv.decode(bytes, encoding), encoding };
}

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

function readRows(text, separator) {
  const rows = [];
  const keep = (cells) => void rows.push(cells.map(unguardFormula));
  try {
    // Room for the header and its titles; the exact limit is applied below the header.
    const to = TABLE_LIMITS.rows + TABLE_LIMITS.rowsAboveHeader + 2;
    split(text, separator, { to, on_record: keep });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause =
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? `is longer than ${figure(TABLE_LIMITS.rowCharacters)} characters, or has a quotation mark (") that is never closed`
        : 'has a quotation mark (") that is never closed, or the file is cut short';
    throw new ImportError(`Row ${rows.length + 1} ${cause}.`);
  }
  return rows;
}

/** One reading of the text for each separator; the one that shows a header is the right one. */
export function csvSheets(bytes, chosenEncoding) {
  const { text, encoding } = decodeText(bytes, chosenEncoding);
  const top = text.slice(0, TABLE_LIMITS.rowCharacters);
  return SEPARATORS.map((separator) => ({
    separator,
    guessedEncoding: chosenEncoding || encoding.startsWith('UTF') ? null : encoding,
    top: split(top, separator, {
      to: TABLE_LIMITS.rowsAboveHeader + 1,
      skip_records_with_error: true,
      max_record_size: 0,
    }),
    readRows: () => readRows(text, separator),
  }));
}
