// Workbook libraries hand over bare values. An import also needs to know that 0.95 is shown as 95%,
// that 7 is shown as 007, and that a cell holds #REF! rather than nothing, so it reads the XML.
import { posix } from 'node:path';
import { LRUCache } from 'lru-cache';
import { TABLE_LIMITS } from './limits.js';
import { figure, ImportError } from './problems.js';
import { openArchive } from './workbook-archive.js';
import {
  cellPosition,
  DateCell,
  numberReader,
  UNCALCULATED,
  unescapeText,
} from './workbook-cells.js';

const MAX_STYLES = 65_536;

function holdTo(limit, count, things) {
  if (count > limit) {
    throw new ImportError(`The workbook has more than the limit of ${figure(limit)} ${things}.`);
  }
}

async function readContents(archive) {
  const contents = { sheets: [] };
  const paths = new Map();
  await archive.scan('xl/_rels/workbook.xml.rels', {
    open(tag, { Id, Type, Target }) {
      if (tag !== 'Relationship') return;
      const path = posix.resolve('/xl', Target).slice(1);
      if (Type.endsWith('/worksheet')) paths.set(Id, path);
      if (Type.endsWith('/styles')) contents.stylesPath = path;
      if (Type.endsWith('/sharedStrings')) contents.stringsPath = path;
    },
  });
  await archive.scan('xl/workbook.xml', {
    open(tag, attributes) {
      if (tag === 'workbookPr') contents.countsFrom1904 = /1|true/.test(attributes.date1904);
      if (tag !== 'sheet' || /hidden/i.test(attributes.state)) return;
      const id = Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1];
      if (paths.has(id)) contents.sheets.push({ name: attributes.name, path: paths.get(id) });
      holdTo(TABLE_LIMITS.workbookParts, contents.sheets.length, 'sheets');
    },
  });
  return contents;
}

async function readStyles(archive, { stylesPath, countsFrom1904 }) {
  const readers = [];
  const codes = new Map();
  if (!stylesPath) return readers;
  await archive.scan(stylesPath, {
    open(tag, { numFmtId, formatCode }, parent) {
      if (parent === 'numFmts') codes.set(numFmtId, formatCode);
      if (parent === 'cellXfs') {
        readers.push(numberReader(numFmtId, codes.get(numFmtId), countsFrom1904));
      }
      holdTo(MAX_STYLES, Math.max(readers.length, codes.size), 'cell styles');
    },
  });
  return readers;
}

const isCellText = (tag, parent) => tag === 't' && parent !== 'rPh';

async function readStrings(archive, { stringsPath }) {
  const strings = [];
  let pieces = '';
  if (!stringsPath) return strings;
  await archive.scan(stringsPath, {
    close(tag, text, parent) {
      if (isCellText(tag, parent)) pieces += text;
      if (tag !== 'si') return;
      holdTo(TABLE_LIMITS.cells, strings.push(unescapeText(pieces)), 'texts');
      pieces = '';
    },
  });
  return strings;
}

const plainNumber = numberReader();

function cellValue({ type = 'n', style, stored, hasFormula }, { strings, styles, inlineTexts }) {
  if (!stored) return hasFormula && type !== 'str' ? UNCALCULATED : '';
  if (type === 'n') return (styles[style] ?? plainNumber)(Number(stored));
  if (type === 'b') return stored === '1';
  if (type === 'd') return new DateCell(stored.slice(0, 10));
  if (type !== 's') return inlineTexts.memo(stored);
  if (!(stored in strings)) throw new Error('a cell points to a text that is not there');
  return strings[stored];
}

async function readSheet(archive, path, lookups, wantedRows = Infinity) {
  const rows = [];
  let [row, column, cellCount] = [-1, -1, 0];
  let cell;

  function put(rowIndex, columnIndex, value) {
    holdTo(TABLE_LIMITS.rows, rowIndex - TABLE_LIMITS.rowsAboveHeader, 'rows');
    holdTo(TABLE_LIMITS.columns, columnIndex + 1, 'columns');
    while (rows.length <= rowIndex) rows.push([]);
    cellCount += Math.max(1, columnIndex + 1 - rows[rowIndex].length);
    holdTo(TABLE_LIMITS.cells, cellCount, 'cells');
    rows[rowIndex][columnIndex] = value;
  }

  // A cell merged down over several rows holds for each of them.
  function fillDown(range) {
    const [first, last = first] = range.split(':').map(cellPosition);
    const value = rows[first.row]?.[first.column];
    if (value === undefined) return;
    for (let below = first.row + 1; below <= last.row && below < rows.length; below += 1) {
      if (rows[below].length > 0) put(below, first.column, value);
    }
  }

  await archive.scan(path, {
    isDone: () => row >= wantedRows,
    open(tag, attributes) {
      if (tag === 'c') {
        column = attributes.r ? cellPosition(attributes.r).column : column + 1;
        cell = { type: attributes.t, style: attributes.s, stored: '', hasFormula: false };
      } else if (tag === 'row') [row, column] = [attributes.r ? attributes.r - 1 : row + 1, -1];
      else if (tag === 'mergeCell') fillDown(attributes.ref);
    },
    close(tag, text, parent) {
      // A copy sheds the spare capacity that a growing array has.
      if (tag === 'row' && rows[row]) rows[row] = rows[row].slice();
      if (!cell) return;
      if (tag === 'v' || isCellText(tag, parent)) cell.stored += text;
      else if (tag === 'f') cell.hasFormula = true;
      else if (tag === 'c') {
        const value = cellValue(cell, lookups);
        if (value !== '' && row < wantedRows) put(row, column, value);
        cell = undefined;
      }
    },
  });
  return rows;
}

function refuseAsDamaged(error) {
  if (error instanceof ImportError) throw error;
  throw new ImportError(
    `The file is not a readable XLSX workbook (${error.message}). Save it again as XLSX or CSV.`,
  );
}

async function listSheets(bytes) {
  const archive = await openArchive(bytes);
  const contents = await readContents(archive);
  const lookups = {
    styles: await readStyles(archive, contents),
    strings: await readStrings(archive, contents),
    // Text cut from the XML would keep all of the XML in memory. Repeated texts share one copy.
    inlineTexts: new LRUCache({
      max: 10_000,
      memoMethod: (text) => structuredClone(unescapeText(text)),
    }),
  };
  const sheets = [];
  for (const { name, path } of contents.sheets) {
    sheets.push({
      name,
      top: await readSheet(archive, path, lookups, TABLE_LIMITS.rowsAboveHeader + 1),
      readRows: () => readSheet(archive, path, lookups).catch(refuseAsDamaged),
    });
  }
  return sheets;
}

/** The visible sheets, each with its `top` rows and a way to read them all. */
export const workbookSheets = (bytes) => listSheets(bytes).catch(refuseAsDamaged);
