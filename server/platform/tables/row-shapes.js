// Finds the rows whose cells cannot be trusted to stand in their columns.
import { isFilled } from './cells.js';
import { SEPARATORS } from './csv.js';
import { counted, quoted } from './problems.js';

const LINE_BREAK = /\r\n?|\n/;
const SWALLOWED_ROWS =
  'A cell runs over several lines that look like whole rows. Close or remove the quotation mark (") that opens it, or its line breaks.';

/**
 * Whether the cell at `position`, put back among its row's others, gives several whole rows: lines
 * of `fewest` to `widest` cells, and enough separators for each line that it took in.
 */
function holdsRows(cells, position, separator, { fewest, widest, inWorkbook }) {
  const counts = cells[position]
    .split(LINE_BREAK)
    .filter((line, index) => index === 0 || line.trim() !== '')
    .map((line) => line.split(separator).length);
  const separators = counts.reduce((sum, count) => sum + count - 1, 0);
  counts[0] += position;
  counts[counts.length - 1] += cells.length - 1 - position;
  const rowCount = counts.filter((count) => count >= fewest && count <= widest).length;
  // Notes of several lines are common in a workbook, so there every line must bear it out.
  const takenIn = (inWorkbook ? counts.length : rowCount) - 1;
  return rowCount >= 2 && separators >= takenIn * (fewest - 1);
}

/** Gives `(cells, index) => fault`, or nothing for a sound row. */
export function rowShapeCheck(rows, { sheet, index: headerIndex, headings }) {
  const { separator, endsMidLine } = sheet;
  const last = rows.length - 1;
  const width = headings.length;
  // Some programs end each data row with a separator, and some drop its last empty cells.
  const narrowest = (from, to) =>
    rows
      .slice(from, to)
      .reduce((least, { length }) => (length > 1 ? Math.min(least, length) : least), Infinity);
  const usual = narrowest(headerIndex + 1);
  const widest = usual === Infinity ? width : Math.max(width, usual);
  const mayBeCut = endsMidLine && narrowest(headerIndex + 1, last) === width;

  const fewest = Math.min(width, Math.max(usual, separator ? 3 : Math.ceil(width / 2) + 1));
  // A workbook has such a cell when it was saved from such a CSV file.
  const swallowsRows = (cell, position, cells) =>
    typeof cell === 'string' &&
    (cell.includes('\n') || cell.includes('\r')) &&
    LINE_BREAK.test(cell.trim()) &&
    (separator ? [separator] : SEPARATORS).some((one) =>
      holdsRows(cells, position, one, { fewest, widest, inWorkbook: !separator }),
    );

  return (cells, index) => {
    if (cells.some(swallowsRows)) return SWALLOWED_ROWS;
    if (!separator || cells.length === width) return null;
    const count = `It has ${counted(cells.length, 'cell')}, but the header has ${width}.`;
    if (cells.length > widest || cells.slice(width).some(isFilled)) {
      return `${count} Put quotation marks around a value that holds ${quoted(separator)}.`;
    }
    const isCut = mayBeCut && index === last && cells.length < width;
    return isCut ? `${count} The file seems cut short.` : null;
  };
}
