import { matchKey } from '@packaging-tracker/rules/codes';

const withMaterial = ({ name, material }) => (material ? `${name} (${material})` : name);
const origin = ({ supplierId, partCode }) => `${supplierId} ${matchKey(partCode ?? '')}`;
const distinct = (values) => [...new Set(values)];

/**
 * The parts of a SKU that a `component` cell means, by name, part code or "name (material)":
 * `{ parts }`, or a `{ problem }` that continues a sentence starting with the cell.
 */
export function namedParts(sku, cell) {
  const isNamed = (component) =>
    [component.name, component.partCode ?? '', withMaterial(component)]
      .map(matchKey)
      .includes(matchKey(cell));
  const named = sku.components.filter(isNamed);
  if (named.length === 0) {
    const names = distinct(sku.components.map(({ name }) => name)).join(', ');
    return { problem: `is not a component of ${sku.code}, which has ${names || 'none'}.` };
  }
  // One part of several materials has a row for each. Rows from different sources are not one part.
  if (distinct(named.map(origin)).length > 1) {
    const choices = distinct(named.map((part) => part.partCode ?? withMaterial(part))).join(', ');
    return { problem: `fits several parts of ${sku.code}. Write one of: ${choices}.` };
  }
  return { parts: [...new Map(named.map((part) => [part.partKey, part])).values()] };
}
