import * as cells from '../imports/product-cells.js';
import { SKU_COLUMNS } from '../imports/sku-columns.js';
import { list } from '../platform/tables/cells.js';
import { wholeNumber } from '../platform/tables/numbers.js';
import { readTable } from '../platform/tables/read-table.js';
import { grams, isWeightHeading, weightUnit } from '../platform/tables/weights.js';
import { csvFile } from './table-files.js';

const COLUMNS = {
  ...SKU_COLUMNS,
  sku_name: { read: cells.productName },
  markets: { read: cells.markets },
  doc_state: { read: cells.docState },
  missing_fields: { read: list(cells.missingField) },
  weight_g: { read: grams({ max: 1e7 }), isHeading: isWeightHeading },
  weight_unit: { read: weightUnit, unitOf: 'weight_g' },
  units: { read: wholeNumber({ max: 1e9 }) },
};

/** Reads a table of SKUs from a path or a source, and rejects if it has problems. */
export async function read(source) {
  const table = await readTable(typeof source === 'string' ? { path: source } : source, COLUMNS);
  table.problems.throwIfAny();
  return table;
}

export const valuesIn = async (source) =>
  (await read(source)).rows.map(({ row, ...values }) => values);

/** What these cells read as, in the column `name` of a CSV file. */
export async function column(name, written, separator = ';') {
  const lines = written.map((cell) => `A${separator}${cell}`);
  const path = csvFile(`sku_code${separator}${name}`, ...lines);
  return (await valuesIn(path)).map((row) => row[name]);
}
