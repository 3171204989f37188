// Finds the rows whose cells cannot be trusted to stand in their columns.
import { isFilled } from './cells.js';
import { SEPARATORS } from './csv.js';
import { counted, quoted } from './problems.js';

const LINE_BREAK = /\r\n?|\n/;
const SWALLOWED_ROWS =
  'A cell runs over several lines that look like whole rows. Close or remove the quotation mark (") that opens it.';

/** Whether the cell at `position`, put back among its row's others, gives several whole rows. */
function holdsRows(cells, position, separator, fitsARow) {
  const counts = cells[position].split(LINE_BREAK).map((line) => line.split(separator).length);
  counts[0] += position;
  counts[counts.length - 1] += cells.length - 1 - position;
  return counts.filter(fitsARow).length >= 2;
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

  const fewest = separator ? Math.min(width, Math.max(usual, Math.ceil(width * 0.75))) : width;
  const fitsARow = (count) => count >= fewest && count <= widest;
  // A workbook has such a cell when it was saved from such a CSV file.
  const swallowsRows = (cell, position, cells) =>
    typeof cell === 'string' &&
    LINE_BREAK.test(cell.trim()) &&
    (separator ? [separator] : SEPARATORS).some(
      (one) => (width === 1 || cell.includes(one)) && holdsRows(cells, position, one, fitsARow),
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
