// Rows that each look sound, and together would give a wrong part or a wrong weight.
import { matchKey } from '@packaging-tracker/rules/codes';
import { oneUseOfEach, usesOf } from '../core/parts/stored-uses.js';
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

const refuseCode = (problems, row, other, place) =>
  problems.add(
    row.row,
    'part_code',
    row.part_code,
    `stands for ${described(row)} here, and for ${described(other)} in ${place}. Give each part its own code, or none.`,
  );

/** The rows that say what a part with a code is, by `partCodeOf`. */
const rowsByPart = ({ rows, partCodeOf }) =>
  groupBy(
    rows.filter((row) => row.supplier && row.part_code && row.component && row.material),
    partCodeOf,
  );

/**
 * No list of placeholders is complete, so a code that two unlike things share is refused. A part
 * may still have several names, and a row for each of its materials.
 */
function checkPartCodes(parts, problems) {
  for (const uses of parts.values()) {
    const [first] = uses;
    if (uses.every(({ component }) => component === first.component)) continue;
    for (const row of unlinked(uses)) refuseCode(problems, row, first, `row ${first.row}`);
  }
}

/** The same holds against the SKUs on record. A file that lists one of those may reword the part. */
async function checkStoredCodes(db, parts, { rows, problems }) {
  const isUnlike = (stored, uses) =>
    stored.material &&
    !uses.some((row) => row.component === stored.component || unlinked([row, stored]).length === 0);
  let listed;
  for (const sample of await oneUseOfEach(db, parts.keys())) {
    const uses = parts.get(sample.supplierCode);
    if (!isUnlike(sample, uses)) continue;
    listed ??= new Set(rows.map(({ sku_code: code }) => matchKey(code ?? '')));
    const stored = await usesOf(db, sample.partKey);
    if (stored.every((use) => !listed.has(matchKey(use.skuCode)) && isUnlike(use, uses)))
      refuseCode(problems, uses[0], stored[0], `SKU ${stored[0].skuCode}`);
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

export async function checkRows(db, table) {
  const parts = rowsByPart(table);
  checkPartCodes(parts, table.problems);
  await checkStoredCodes(db, parts, table);
  checkMergedWeights(table);
  checkTotals(table);
}
