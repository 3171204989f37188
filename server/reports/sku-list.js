import { GRADES } from '@packaging-tracker/rules/grades';
import substanceRule from '@packaging-tracker/rules/next-step/rules/missing-substance-declaration';
import { isCountedIn } from '../core/findings/counted-in.js';
import { presentSku } from '../core/skus/queries.js';
import { guardFormula } from '../platform/tables/formula-guard.js';

export const SKUS_IN_PDF = 2000;
export const SKU_LIST = 'skus';
export const SKU_LIST_COLUMNS = [
  ...['sku_code', 'sku_name', 'markets', 'grade', 'doc_state'],
  ...['lacks_declaration', 'lacks_component_data', 'beyond_limit'],
];

const yesOrNo = (value) => (value ? 'yes' : 'no');

const csvRow = (sku) => [
  ...[sku.code, sku.name].map(guardFormula),
  ...[sku.markets.join(' '), sku.grade, sku.docState],
  ...[sku.lacksDeclaration, sku.hasGaps, sku.beyondLimit].map(yesOrNo),
];

/** Lower comes first: what may not be sold, then what lacks something, then the rest. */
function urgencyOf({ beyondLimit, grade, docState, hasGaps, lacksDeclaration }) {
  if (beyondLimit || grade === 'NR') return 0;
  return docState !== 'issued' || hasGaps || lacksDeclaration || !GRADES.includes(grade) ? 1 : 2;
}

/**
 * What the baseline says of the SKUs, in bounded memory. `add(rows)` takes stored SKUs in the order
 * of their codes, and gives their rows for the CSV.
 */
export function createSkuList(today) {
  const [first, byUrgency] = [[], [[], [], []]];
  const counts = { grade: new Map(), docState: new Map() };
  let total = 0;

  function addSku(row) {
    const sku = presentSku(row, today);
    sku.lacksDeclaration = isCountedIn(row, substanceRule.id);
    total += 1;
    for (const [field, byValue] of Object.entries(counts))
      byValue.set(sku[field], (byValue.get(sku[field]) ?? 0) + 1);
    for (const list of [first, byUrgency[urgencyOf(sku)]])
      if (list.length < SKUS_IN_PDF) list.push(sku);
    return csvRow(sku);
  }

  return {
    add: (rows) => rows.filter(({ archivedAt }) => !archivedAt).map(addSku),
    finish: () => ({
      total,
      counts,
      listed: total <= SKUS_IN_PDF ? first : byUrgency.flat().slice(0, SKUS_IN_PDF),
    }),
  };
}
