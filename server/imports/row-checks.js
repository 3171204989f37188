// Rows that each look sound, and together would give a wrong part or a wrong weight.
import { matchKey } from '@packaging-tracker/rules/codes';
import { groupBy } from '../platform/db/helpers.js';
import { quoted } from '../platform/tables/problems.js';
import { namesTotals } from '../platform/tables/totals-rows.js';

const described = ({ component, material }) => quoted(`${component} (${material})`);

/** The rows that no shared name or material links to the first, directly or through others. */
function unlinked(uses) {
  const [byName, byMaterial] = ['component', 'material'].map((column) =>
    groupBy(uses, (row) => matchKey(row[column])),
  );
  const linked = new Set([uses[0]]);
  function follow(groups, word) {
    for (const row of groups.get(matchKey(word)) ?? []) linked.add(row);
    groups.delete(matchKey(word));
  }
  for (const { component, material } of linked) {
    follow(byName, component);
    follow(byMaterial, material);
  }
  return uses.filter((row) => !linked.has(row));
}

/**
 * No list of placeholders is complete, so a code that two unlike things share is refused. A part
 * may still have several names, and a row for each of its materials.
 */
function checkPartCodes({ rows, problems }) {
  const coded = rows.filter(
    (row) => row.supplier && row.part_code && row.component && row.material,
  );
  const partOf = (row) => `${matchKey(row.supplier)}\n${matchKey(row.part_code)}`;
  for (const uses of groupBy(coded, partOf).values()) {
    const [first] = uses;
    if (uses.every(({ component }) => component === first.component)) continue;
    for (const row of unlinked(uses)) {
      const message = `stands for ${described(row)} here, and for ${described(first)} in row ${first.row}. Give each part its own code, or none.`;
      problems.add(row.row, 'part_code', row.part_code, message);
    }
  }
}

/** One weight merged over a SKU's rows may be the whole part's or each row's, unless shares divide it. */
function checkMergedWeights({ rows, problems, mergedFromAbove }) {
  rows.forEach((row, index) => {
    const range = mergedFromAbove(row.row, 'weight_g');
    const above = rows[index - 1];
    if (!range || !row.weight_g || !above) return;
    const isSameSku =
      row.sku_code == null || matchKey(row.sku_code) === matchKey(above.sku_code ?? '');
    if (!isSameSku || [above, row].every(({ weight_share: share }) => share != null && share < 100))
      return;
    const message = `is one cell, ${range}, merged over several rows of a SKU, and would count for each. Give each row its own weight, or its weight_share.`;
    problems.add(row.row, 'weight_g', row.weight_g, message);
  });
}

function checkTotals({ rows, problems }) {
  const message = 'looks like a row of totals, which would count twice. Remove the row.';
  const names = new Set(rows.map(({ component }) => component));
  const totals = new Set([...names].filter(namesTotals));
  for (const { row, component } of rows) {
    if (totals.has(component)) problems.add(row, 'component', component, message);
  }
}

export function checkRows(table) {
  checkPartCodes(table);
  checkMergedWeights(table);
  checkTotals(table);
}
