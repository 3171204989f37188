// The company's own test results in the SKU file. They are read and checked like a supplier's.
import { fieldDefinition } from '@packaging-tracker/rules/fields';
import { readFieldAnswer } from '@packaging-tracker/rules/requests/answer';
import { parseMeasurement, writeMeasurement } from '@packaging-tracker/rules/requests/measurement';
import { isInSheet, OWN_RESULT_FIELDS } from '../core/evidence/own-results.js';
import { translator } from '../platform/i18n.js';
import { Invalid } from '../platform/tables/cells.js';
import { date } from '../platform/tables/dates.js';
import { unambiguous } from '../platform/tables/numbers.js';
import { isEmptyMark } from '../platform/tables/placeholders.js';
import { quoted } from '../platform/tables/problems.js';
import { LabelledNumber } from '../platform/tables/workbook-cells.js';

const MEASURE_COLUMNS = [
  'heavy_metals',
  'pfas_single',
  'pfas_sum',
  'pfas_total',
  'recycled_content',
];
const LAST_DAY = 'results_valid_until';

const explain = ({ error, ...values }) => translator('en')(`requests:page.errors.${error}`, values);

const unitIn = (heading) => /(?<![a-z])(?:pp[mb]|[mµμu]?g\/kg)(?![a-z])|%/i.exec(heading)?.[0];

// "N/D" and "none" say that nothing was detected, which is a result that lacks its limit.
const isPlaceholder = (cell) => isEmptyMark(cell) && !/^n\/d$/i.test(cell);

function textOf(cell) {
  if (cell instanceof LabelledNumber) return cell.before + unambiguous(cell.amount) + cell.after;
  return typeof cell === 'number' ? unambiguous(cell) : String(cell);
}

/** Gives the result in one spelling, so that rows which say the same compare equal. */
function result(id) {
  function read(cell, _, { ofColumn = '' }) {
    const typed = textOf(cell);
    const measure = parseMeasurement(/\d\)?$/.test(typed) ? `${typed} ${ofColumn}` : typed, id);
    return measure.error
      ? new Invalid(`is not a result. ${explain(measure)}`)
      : writeMeasurement(measure);
  }
  return Object.assign(read, { unitIn, isPlaceholder });
}

export const RESULT_COLUMNS = {
  ...Object.fromEntries(MEASURE_COLUMNS.map((id) => [id, { read: result(id) }])),
  [LAST_DAY]: { read: date },
};

/** A component's own results as the cells of its row. */
export function resultCells(results) {
  const held = results.filter(isInSheet);
  const measures = held.flatMap(({ value }) => value.measures);
  return {
    ...Object.fromEntries(measures.map((measure) => [measure.id, writeMeasurement(measure)])),
    [LAST_DAY]: held
      .map(({ validUntil }) => validUntil)
      .filter(Boolean)
      .sort()[0],
  };
}

function finish({ cells, rows, results }, problems) {
  for (const field of OWN_RESULT_FIELDS) {
    const values = Object.fromEntries(fieldDefinition(field).measures.map((id) => [id, cells[id]]));
    for (const { input, ...error } of readFieldAnswer(field, { values }).errors ?? [])
      problems.add(rows[input], input, cells[input], `cannot be right. ${explain(error)}`);
  }
  for (const id of MEASURE_COLUMNS)
    results.measures[id] = cells[id] && parseMeasurement(cells[id], id);
  results.validUntil = cells[LAST_DAY];
}

/**
 * Gathers each part's results over all its rows. An empty cell defers to a filled one, and filled
 * ones must agree. `of(row)` gives the part's `results`, which `finish()` fills in.
 */
export function gatherResults({ rows: tableRows, has, problems, partCodeOf }) {
  const columns = Object.keys(RESULT_COLUMNS).filter(has);
  const parts = new Map();

  const keyOf = (row) => (row.part_code && row.supplier !== null ? partCodeOf(row) : row.row);
  const isEmpty = (row) => columns.every((column) => row[column] === null);
  const filledKeys = new Set(tableRows.filter((row) => !isEmpty(row)).map(keyOf));

  // The parts whose cells are all empty say the same, and so share one entry.
  function partOf(row) {
    const key = filledKeys.size > 0 && filledKeys.has(keyOf(row)) ? keyOf(row) : null;
    if (!parts.has(key)) parts.set(key, { cells: {}, rows: {}, results: { measures: {} } });
    return parts.get(key);
  }

  return {
    of(row) {
      if (columns.length === 0) return undefined;
      const { cells, rows, results } = partOf(row);
      for (const column of columns.filter((name) => row[name] !== undefined)) {
        if (cells[column] == null) [cells[column], rows[column]] = [row[column], row.row];
        else if (row[column] !== null && row[column] !== cells[column]) {
          const message = `disagrees with ${quoted(cells[column])} in row ${rows[column]}. Expected the same result in every row of the part ${row.part_code}.`;
          problems.add(row.row, column, row[column], message, 'disagreement');
        }
      }
      return results;
    },
    finish: () => parts.forEach((part) => finish(part, problems)),
  };
}
