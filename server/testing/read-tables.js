import { SKU_COLUMNS } from '../imports/sku-columns.js';
import { wholeNumber } from '../platform/tables/numbers.js';
import { readTable } from '../platform/tables/read-table.js';
import { csvFile } from './table-files.js';

const COLUMNS = { ...SKU_COLUMNS, units: { read: wholeNumber({ max: 1e9 }) } };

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
