import { matchKey } from '@packaging-tracker/rules/codes';
import { sameValue } from '../core/skus/merge-values.js';
import { gatherResults, RESULT_COLUMNS } from './result-cells.js';
import { COMPONENT_LEVEL, SKU_LEVEL, SUPPLIER_LEVEL } from './sku-columns.js';
import { shown } from './sku-report.js';
import { quoted } from '../platform/tables/problems.js';

const MOST_COMPONENTS = 500;

const SKU_FIELDS = Object.entries(SKU_LEVEL);
const COMPONENT_FIELDS = Object.entries(COMPONENT_LEVEL);
const SUPPLIER_FIELDS = Object.entries(SUPPLIER_LEVEL);
// Sheets often fill a quantity of 1, a share of 100% and a level all the way down, so those don't count.
const PART_DETAILS = Object.keys({ ...COMPONENT_LEVEL, ...RESULT_COLUMNS }).filter(
  (column) => !['quantity', 'weight_share', 'packaging_level'].includes(column),
);

const isEmpty = (row, column) => row[column] == null && !row.faulty?.has(column);

/** Takes a row's values into `target`. Empty cells defer to filled ones; filled ones must agree. */
function absorb(target, fields, row, problems, describe) {
  for (const [column, { field }] of fields) {
    const value = row[column];
    const known = target[field];
    if (value === undefined || (value === null && known !== undefined)) continue;
    if (known == null) {
      target[field] = value;
      if (row.row !== target.row) (target.laterRows ??= {})[field] = row.row;
    } else if (!sameValue(known, value)) {
      const other = target.laterRows?.[field] ?? target.row;
      const message = `disagrees with ${quoted(shown(known))} in row ${other}. Expected the same value in every row of ${describe(target)}.`;
      problems.add(row.row, column, shown(value), message, 'disagreement');
    }
  }
}

const describeSku = ({ code }) => `SKU ${code}`;
const describeSupplier = ({ name }) => `the supplier ${name}`;

/** Gives a function from a row that names a supplier to that supplier, with all its rows' values. */
export function gatherSuppliers(problems) {
  const suppliers = new Map();
  return (row) => {
    const key = matchKey(row.supplier);
    if (!suppliers.has(key)) suppliers.set(key, { name: row.supplier, row: row.row });
    absorb(suppliers.get(key), SUPPLIER_FIELDS, row, problems, describeSupplier);
    return suppliers.get(key);
  };
}

const continues = (row, record) =>
  !isEmpty(row, 'component') &&
  SKU_FIELDS.every(
    ([column, { field }]) => row[column] == null || sameValue(row[column], record[field]),
  );

function refuseOrphans(row, owner, columns, problems) {
  const filled = columns.filter((column) => row[column] != null);
  if (filled.length === 0 || !isEmpty(row, owner)) return;
  const message = `The cell is empty, but the row fills ${filled.join(', ')}. Expected the ${owner}'s name.`;
  problems.add(row.row, owner, null, message, 'no owner');
}

/** The columns that a table has but that have no effect without the column that they describe. */
export function idleColumns(table) {
  const unused = table.has('component')
    ? !table.has('supplier') && SUPPLIER_LEVEL
    : { ...COMPONENT_LEVEL, ...SUPPLIER_LEVEL, ...RESULT_COLUMNS };
  return Object.keys(unused).filter(table.has);
}

/** Folds the rows into one record a SKU, as `saveSkus` takes them. Faults go to `table.problems`. */
export function skuRecords({ rows, problems, has, partCodeOf }) {
  const records = new Map();
  const supplierIn = gatherSuppliers(problems);
  const results = gatherResults({ rows, has, problems, partCodeOf });

  function recordOf(row, previous) {
    if (row.sku_code != null) {
      const key = matchKey(row.sku_code);
      if (!records.has(key)) records.set(key, { code: row.sku_code, row: row.row });
      return records.get(key);
    }
    if (previous && continues(row, previous) && isEmpty(row, 'sku_code')) return previous;
    // What follows a refused code is still checked, but belongs to no SKU.
    if (!isEmpty(row, 'sku_code')) return { code: '?', row: row.row };
    problems.add(row.row, 'sku_code', null, "The cell is empty. Expected the SKU's code.");
    return null;
  }

  function supplierOf(row) {
    if (has('supplier')) refuseOrphans(row, 'supplier', ['supplier_email'], problems);
    return row.supplier == null ? row.supplier : supplierIn(row);
  }

  function addComponent(record, row) {
    if (has('component')) refuseOrphans(row, 'component', PART_DETAILS, problems);
    if (row.component === undefined) return;
    record.components ??= [];
    if (row.component === null) return;
    const component = {};
    for (const [column, { field }] of COMPONENT_FIELDS) component[field] = row[column];
    component.supplier = supplierOf(row);
    component.results = results.of(row);
    if (record.components.push(component) === MOST_COMPONENTS + 1) {
      const message = `has too many components. Expected at most ${MOST_COMPONENTS} in one SKU.`;
      problems.add(row.row, 'sku_code', record.code, message);
    }
  }

  let record = null;
  for (const row of rows) {
    record = recordOf(row, record);
    if (!record) continue;
    if (row.faulty?.has('sku_name')) record.hasRefusedName = true;
    absorb(record, SKU_FIELDS, row, problems, describeSku);
    addComponent(record, row);
  }
  results.finish();
  return [...records.values()];
}
