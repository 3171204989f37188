import { readFile, stat } from 'node:fs/promises';
import { isFilled } from './cells.js';
import { csvSheets, rowShapeCheck } from './csv.js';
import {
  checkHeader,
  checkMap,
  findHeader,
  headingKey,
  headingsOf,
  matchHeadings,
} from './header.js';
import { MEGABYTE, TABLE_LIMITS } from './limits.js';
import { DECIMAL_MARK, PERCENT_SCALE } from './numbers.js';
import { figure, ImportError, Problems, quoted } from './problems.js';
import { recordReader } from './records.js';
import { workbookSheets } from './workbook.js';

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';
const JSON_HABITS = { [DECIMAL_MARK]: 'point', [PERCENT_SCALE]: 'hundred' };

export async function readInputFile(path) {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) throw new ImportError(`There is no file at ${path}.`);
  if (stats.size > TABLE_LIMITS.fileBytes) {
    throw new ImportError(
      `${path} is too large: the limit is ${TABLE_LIMITS.fileBytes / MEGABYTE} MB. Split it into several files.`,
    );
  }
  return readFile(path).catch((error) => {
    throw new ImportError(`${path} cannot be read (${error.code}).`);
  });
}

async function openSheets({ path, sheet, encoding, onLongRead }) {
  const bytes = await readInputFile(path);
  if (bytes.length > MEGABYTE) onLongRead?.();
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_OFFICE_SIGNATURE) {
    throw new ImportError(
      'The file is an old .xls workbook, or has a password. Save it as XLSX or CSV, with no password.',
    );
  }
  if (signature !== ZIP_SIGNATURE) return csvSheets(bytes, encoding);
  const sheets = await workbookSheets(bytes);
  if (!sheet) return sheets;
  const chosen = sheets.filter(({ name }) => name.toLowerCase() === sheet.toLowerCase());
  if (chosen.length > 0) return chosen;
  const names = sheets.map(({ name }) => quoted(name)).join(', ');
  throw new ImportError(`The workbook has no sheet ${quoted(sheet)}. Its sheets are ${names}.`);
}

function sourceNotices(sheet, sheets) {
  const others = sheets.filter(({ name, top }) => name !== sheet.name && top.length > 0);
  return [
    others.length > 0 &&
      `Read the sheet ${quoted(sheet.name)}, and not ${others.map(({ name }) => quoted(name)).join(', ')}. Choose another with --sheet.`,
    sheet.notice,
  ].filter(Boolean);
}

function holdToLimits(rowCount, columnCount) {
  for (const [things, count] of Object.entries({ rows: rowCount, columns: columnCount })) {
    if (count > TABLE_LIMITS[things]) {
      throw new ImportError(
        `The table has more than the limit of ${figure(TABLE_LIMITS[things])} ${things}. Split it.`,
      );
    }
  }
}

function startTable({ headings, matches }, columns, assumed, notices = []) {
  const positions = new Map(Array.from(matches, ([name, [position]]) => [name, position]));
  const labels = Array.from(positions, ([name, position]) => [
    name,
    headingKey(name) === headingKey(headings[position])
      ? name
      : `${name} (${quoted(headings[position])})`,
  ]);
  const used = new Set(positions.values());
  const problems = new Problems(new Map(labels));
  const table = {
    rows: [],
    has: (name) => positions.has(name),
    ignoredColumns: headings.filter((heading, index) => heading && !used.has(index)),
    notices,
    problems,
  };
  return {
    table,
    used: [...used],
    reader: recordReader({ columns, positions, problems, assumed }),
  };
}

async function readFileTable({ map = {}, ...file }, columns) {
  checkMap(map, columns);
  const sheets = await openSheets(file);
  const header = findHeader(sheets, columns, map);
  checkHeader(header, columns, map);
  const { separator } = header.sheet;
  const rows = await header.sheet.readRows();
  const width = rows.reduce((widest, cells) => Math.max(widest, cells.length), 0);
  holdToLimits(rows.length - header.index - 1, width);

  // Programs that write decimal commas separate with semicolons, so here 1.234 has a decimal point.
  const assumed = ({ topic, readings }, cell) =>
    separator === ',' && topic === DECIMAL_MARK && !cell.includes(',') && readings.point % 1 !== 0
      ? 'point'
      : undefined;
  const notices = sourceNotices(header.sheet, sheets);
  const { table, used, reader } = startTable(header, columns, assumed, notices);
  const shapeFault = separator ? rowShapeCheck(rows, header) : () => null;
  const repeatsHeader = (cells) =>
    used.every((position) => cells[position] === header.headings[position]);

  for (let index = header.index + 1; index < rows.length; index += 1) {
    const cells = rows[index];
    rows[index] = null;
    if (!used.some((position) => isFilled(cells[position])) || repeatsHeader(cells)) continue;
    const fault = shapeFault(cells, index);
    if (fault) table.problems.add(index + 1, null, null, fault);
    else table.rows.push(reader.read(cells, index + 1));
  }
  reader.settle();
  return table;
}

const isScalar = (value) => typeof value !== 'object';
const isCell = (value) =>
  value === null || isScalar(value) || (Array.isArray(value) && value.every(isScalar));

function readObjectTable(objects, columns) {
  if (!Array.isArray(objects) || objects.some((object) => object?.constructor !== Object)) {
    throw new ImportError('Expected a list of rows, each an object keyed by column name.');
  }
  const keys = [...new Set(objects.flatMap(Object.keys))];
  holdToLimits(objects.length, keys.length);
  const headings = headingsOf(keys);
  const header = { headings, matches: matchHeadings(headings, columns, {}) };
  if (objects.length > 0) checkHeader(header, columns, {});
  const { table, used, reader } = startTable(header, columns, ({ topic }) => JSON_HABITS[topic]);
  objects.forEach((object, index) => {
    const cells = keys.map((key) => object[key]);
    const nested = used.find((position) => !isCell(cells[position]));
    if (nested === undefined) table.rows.push(reader.read(cells, index + 1, true));
    else table.problems.add(index + 1, keys[nested], null, 'Expected text, a number or a list.');
  });
  reader.settle();
  return table;
}

/**
 * Reads `{ path, map?, sheet?, encoding? }` (CSV or XLSX) or `{ rows }` (objects keyed by column).
 * `columns` is `{ name: { read, required?, mayBeEmpty? } }`, with readers such as those in cells.js.
 *
 * Gives `{ rows, has(name), ignoredColumns, notices, problems }`. Each row holds its `row` number
 * and its values by column name: null when empty, undefined when not given or refused (the name is
 * then in the row's `faulty` set). Add your own `problems`, then call `problems.throwIfAny()`.
 */
export async function readTable(source, columns) {
  return 'rows' in source ? readObjectTable(source.rows, columns) : readFileTable(source, columns);
}
