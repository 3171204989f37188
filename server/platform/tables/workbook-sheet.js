import { TABLE_LIMITS } from './limits.js';
import { holdTo } from './problems.js';
import { cellPosition, DateCell, UNCALCULATED } from './workbook-cells.js';

const BOOLEANS = new Map(Object.entries({ 0: false, false: false, 1: true, true: true }));

/** Whether a `<t>` holds a cell's text, and not the reading aid of a Japanese one. */
export const isCellText = (tag, parent) => tag === 't' && ['is', 'si', 'r'].includes(parent);

function cellValue({ type = 'n', style, value, inline, hasFormula }, lookups) {
  // Some programs write a text twice: inline, and as the cell's value.
  if (inline && (type === 'inlineStr' || !value)) return lookups.textOf(inline);
  if (!value) return hasFormula && type !== 'str' ? UNCALCULATED : '';
  if (type === 's') return lookups.sharedText(Number(value));
  if (type === 'b') return BOOLEANS.get(value.trim().toLowerCase()) ?? lookups.textOf(value);
  if (type === 'd') return new DateCell(value.slice(0, 10));
  const isNumber = type === 'n' && value.trim() !== '' && Number.isFinite(Number(value));
  return isNumber ? lookups.numberOf(Number(value), style) : lookups.textOf(value);
}

/** Calls `onCell(row, column, value)` for each filled cell, and `onMerge(range)`, until `isDone(row)`. */
function scanSheet(archive, path, lookups, { onCell, onRowEnd, onMerge, isDone }) {
  let [row, column] = [-1, -1];
  let cell;
  return archive.scan(path, {
    isDone: isDone && (() => isDone(row)),
    open(tag, attributes) {
      if (tag === 'c') {
        if (attributes.r) ({ row, column } = cellPosition(attributes.r));
        else column += 1;
        cell = {
          type: attributes.t,
          style: attributes.s,
          value: '',
          inline: '',
          hasFormula: false,
        };
      } else if (tag === 'row') [row, column] = [attributes.r ? attributes.r - 1 : row + 1, -1];
      else if (tag === 'mergeCell') onMerge?.(attributes.ref);
    },
    close(tag, text, parent) {
      if (tag === 'row') onRowEnd?.(row);
      if (!cell) return;
      if (tag === 'v' && parent === 'c') cell.value = text;
      else if (isCellText(tag, parent)) cell.inline += text;
      else if (tag === 'f' && parent === 'c') cell.hasFormula = true;
      else if (tag === 'c') {
        if (!(row >= 0 && column >= 0)) throw new Error('a cell has no address');
        const value = cellValue(cell, lookups);
        if (value !== '') onCell(row, column, value);
        cell = undefined;
      }
    },
  });
}

/** The rows that may hold a header. A sheet of any size has them, since it may not be the chosen one. */
export async function readTopRows(archive, path, lookups) {
  const rows = [];
  const isDone = (row) => row > TABLE_LIMITS.rowsAboveHeader;
  await scanSheet(archive, path, lookups, {
    isDone,
    onCell(row, column, value) {
      if (isDone(row) || column >= TABLE_LIMITS.columns) return;
      while (rows.length <= row) rows.push([]);
      rows[row][column] = value;
    },
  });
  return rows;
}

/**
 * Gives `{ rows, merges }`. A cell below the header that is merged downwards holds for each of its
 * rows, and `merges` has its range, such as "G2:G3", by column and then by each later row.
 */
export async function readAllRows(archive, path, lookups, headerRow) {
  const rows = [];
  const merges = new Map();
  let cellCount = 0;
  const count = (cells) => holdTo(TABLE_LIMITS.cells, (cellCount += cells), 'cells');

  function onCell(row, column, value) {
    holdTo(TABLE_LIMITS.rows, row - TABLE_LIMITS.rowsAboveHeader, 'rows');
    holdTo(TABLE_LIMITS.columns, column + 1, 'columns');
    while (rows.length <= row) rows.push([]);
    count(Math.max(1, column + 1 - rows[row].length));
    rows[row][column] = value;
  }

  function onMerge(range) {
    const [first, last = first] = range.split(':').map(cellPosition);
    const value = rows[first.row]?.[first.column];
    if (value === undefined || first.row <= headerRow) return;
    if (!merges.has(first.column)) merges.set(first.column, new Map());
    for (let row = first.row + 1; row <= last.row && row < rows.length; row += 1) {
      if (rows[row].length === 0) count(1);
      else {
        onCell(row, first.column, value);
        merges.get(first.column).set(row, range);
      }
    }
  }

  // A copy sheds the spare capacity that a growing array has.
  const onRowEnd = (row) => rows[row] && (rows[row] = rows[row].slice());
  await scanSheet(archive, path, lookups, { onCell, onRowEnd, onMerge });
  return { rows, merges };
}
