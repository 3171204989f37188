import { AsRead } from './as-read.js';
import { hasContent } from './cells.js';
import {
  checkHeader,
  checkMap,
  findHeader,
  headingKey,
  headingsOf,
  matchHeadings,
} from './header.js';
import { TABLE_LIMITS } from './limits.js';
import { DECIMAL_MARK, PERCENT_SCALE } from './numbers.js';
import { openSheets } from './open-table.js';
import { firstFew, holdTo, ImportError, Problems, quoted, shortened } from './problems.js';
import { recordReader } from './records.js';
import { rowShapeCheck } from './row-shapes.js';
import { totalsCheck } from './totals-rows.js';
import { findUnitColumn, isRowOfUnits, refuseUnitOfAnother, takeRowOfUnits } from './units.js';

const JSON_CONVENTIONS = { [DECIMAL_MARK]: 'point', [PERCENT_SCALE]: 'hundred' };
const UNLABELLED_TOTALS =
  'It has only numbers, like a row of totals. Remove it, or write Total in its first cell.';

function holdToLimits(rowCount, columnCount) {
  holdTo(TABLE_LIMITS.rows, rowCount, 'rows');
  holdTo(TABLE_LIMITS.columns, columnCount, 'columns');
}

/** Where each of our columns stands in the table's `rows`, and in which units. */
function layOut({ headings, matches }, rows, columns, map = {}) {
  const positions = new Map(Array.from(matches, ([name, [position]]) => [name, position]));
  const units = new Map();
  const notices = [];
  for (const [name, position] of positions) {
    const unit = columns[name].read.unitIn?.(headings[position]);
    if (unit) units.set(name, unit);
  }
  for (const [name, { unitOf, doubtfulAfter }] of Object.entries(columns)) {
    if (!positions.has(unitOf) || positions.has(name) || map[name] === null) continue;
    const found = findUnitColumn(headings, rows, positions.get(unitOf), [...positions.values()]);
    if (found === undefined) continue;
    if (found - 1 === positions.get(doubtfulAfter))
      refuseUnitOfAnother(headings[found], name, doubtfulAfter);
    positions.set(name, found);
    notices.push(`Took the units of ${unitOf} from the column ${quoted(headings[found])}.`);
  }
  const labels = Array.from(positions, ([name, position]) => [
    name,
    headingKey(name) === headingKey(headings[position])
      ? name
      : `${name} (${quoted(headings[position])})`,
  ]);
  const problems = new Problems(new Map(labels));
  const used = [...new Set(positions.values())];
  return { columns, headings, positions, used, units, notices, problems, asRead: new AsRead() };
}

function tableOf(layout, rows, { encoding = null, merges = new Map() } = {}) {
  const { headings, positions, used, notices, problems, asRead } = layout;
  return {
    rows,
    has: (name) => positions.has(name),
    headingOf: (name) => headings[positions.get(name)],
    mergedFromAbove: (row, name) => merges.get(positions.get(name))?.get(row - 1),
    ignoredColumns: headings
      .filter((heading, index) => heading && !used.includes(index))
      .map((heading) => shortened(heading)),
    notices: [...notices, asRead.encodingNotice(encoding), asRead.placeholderNotice()].filter(
      Boolean,
    ),
    asRead: { encoding, texts: asRead.texts, numbers: asRead.numbers },
    problems,
  };
}

function sheetNotices(sheet, sheets) {
  const others = sheets.filter(({ name, top }) => name !== sheet.name && top.length > 0);
  if (others.length === 0) return [];
  const names = firstFew(
    others.map(({ name }) => quoted(name)),
    ', ',
  );
  return [`Read the sheet ${quoted(sheet.name)}, and not ${names}. Choose another with --sheet.`];
}

// Programs that write decimal commas separate with semicolons, so with commas 1.234 has a decimal point.
const conventionsOf =
  ({ separator }) =>
  ({ topic, readings }, cell) =>
    separator === ',' && topic === DECIMAL_MARK && !/,|\.000(?!\d)/.test(cell) && readings.point
      ? 'point'
      : undefined;

/** Reads the rows below a `header` that `findHeader` found. */
export async function readBelowHeader(header, columns, map) {
  const { sheet, index: headerIndex, headings } = header;
  const { rows, merges } = await sheet.readRows(headerIndex);
  const width = rows.reduce((widest, cells) => Math.max(widest, cells.length), 0);
  holdToLimits(rows.length - headerIndex - 1, width);

  const layout = layOut(header, rows.slice(headerIndex + 1), columns, map);
  const { positions, used, problems, notices } = layout;
  const key = positions.get(Object.keys(columns)[0]);
  let index = headerIndex + 1;
  if (index < rows.length && isRowOfUnits(rows[index], used, key)) {
    takeRowOfUnits(rows[index], index + 1, layout);
    notices.push(`Took row ${(index += 1)} for a row of units.`);
  }

  const reader = recordReader({ ...layout, assumed: conventionsOf(sheet) });
  const shapeFault = rowShapeCheck(rows, header);
  const totalsKind = totalsCheck(layout, key);
  const repeatsHeader = (cells) => used.every((position) => cells[position] === headings[position]);
  const records = [];
  const totalsRows = [];
  for (; index < rows.length; index += 1) {
    const cells = rows[index];
    rows[index] = null;
    if (!used.some((position) => hasContent(cells[position])) || repeatsHeader(cells)) continue;
    const totals = totalsKind(cells);
    const fault = shapeFault(cells, index) ?? (totals === 'unlabelled' && UNLABELLED_TOTALS);
    if (totals === 'labelled') totalsRows.push(index + 1);
    else if (fault) problems.add(index + 1, null, null, fault);
    else records.push(reader.read(cells, index + 1));
  }
  reader.resolveAmbiguous();
  if (totalsRows.length > 0)
    notices.push(`Skipped the totals in row ${firstFew(totalsRows, ', ')}.`);
  return tableOf(layout, records, { encoding: sheet.encoding, merges });
}

async function readFileTable({ map = {}, ...file }, columns) {
  checkMap(map, columns);
  const { sheets } = await openSheets(file);
  const header = findHeader(sheets, columns, map);
  checkHeader(header, columns, map);
  const table = await readBelowHeader(header, columns, map);
  table.notices.unshift(...sheetNotices(header.sheet, sheets));
  return table;
}

const isScalar = (value) => typeof value !== 'object';
const isCell = (value) =>
  value === null || isScalar(value) || (Array.isArray(value) && value.every(isScalar));

function readObjectTable({ rows: objects, firstRow = 1 }, columns) {
  if (!Array.isArray(objects) || objects.some((object) => object?.constructor !== Object)) {
    throw new ImportError('Expected a list of rows, each an object keyed by column name.');
  }
  const keys = [...new Set(objects.flatMap(Object.keys))];
  holdToLimits(objects.length, keys.length);
  const headings = headingsOf(keys);
  const header = { headings, matches: matchHeadings(headings, columns, {}) };
  if (objects.length > 0) checkHeader(header, columns, {});
  const rows = objects.map((object) => keys.map((key) => object[key]));
  const layout = layOut(header, rows, columns);
  const reader = recordReader({ ...layout, assumed: ({ topic }) => JSON_CONVENTIONS[topic] });
  const records = [];
  rows.forEach((cells, index) => {
    const nested = layout.used.find((position) => !isCell(cells[position]));
    if (nested === undefined) records.push(reader.read(cells, firstRow + index, true));
    else
      layout.problems.add(
        firstRow + index,
        keys[nested],
        null,
        'Expected text, a number or a list.',
      );
  });
  reader.resolveAmbiguous();
  return tableOf(layout, records);
}

/**
 * Reads `{ path, map?, sheet?, encoding? }` (CSV or XLSX) or `{ rows, firstRow? }` (objects).
 * `columns` is `{ name: { read, required?, mayBeEmpty?, unitOf?, isHeading? } }`, with readers such
 * as those in cells.js. The first column is the one that tells a row from a row of totals. One that
 * is the `unitOf` another is also sought under other headings, but not right behind `doubtfulAfter`.
 *
 * Gives `{ rows, ignoredColumns, notices, asRead, problems }`, with `has(name)`, `headingOf(name)`
 * and `mergedFromAbove(row, name)`, the range of the merged cell that filled a row's.
 * Each row holds its `row` number and its values by column name: null when empty, undefined when
 * not given or refused (the name is then in the row's `faulty` set). Add your own `problems`, then
 * call `problems.throwIfAny()`.
 */
export async function readTable(source, columns) {
  return 'rows' in source ? readObjectTable(source, columns) : readFileTable(source, columns);
}
