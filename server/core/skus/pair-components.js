import { matchKey } from '@packaging-tracker/rules/codes';
import { groupBy } from '../../platform/db/helpers.js';

/** The key that a part has in every SKU, or null for a component that is never shared. */
export const sharedPartKey = ({ supplierId, partCode }) =>
  supplierId && partCode ? `${supplierId}:${matchKey(partCode)}` : null;

const identity = ({ supplierId, partCode, name, material }) =>
  partCode
    ? `code\n${supplierId}\n${matchKey(partCode)}`
    : `name\n${matchKey(name)}\n${matchKey(material ?? '')}`;

/**
 * Pairs a SKU's incoming components with its stored ones; equals pair up in order. A value that
 * the incoming component leaves undefined plays no part. Gives `{ pairs: [[incoming, stored?]],
 * retired }`.
 */
export function pairComponents(incoming, stored) {
  if (stored.length === 0) return { pairs: incoming.map((component) => [component]), retired: [] };
  const [sample = {}] = incoming;
  const comparable = (component) => ({
    name: component.name,
    material: sample.material === undefined ? null : component.material,
    partCode: sample.partCode === undefined ? null : component.partCode,
    supplierId: sample.supplierId === undefined ? null : component.supplierId,
  });
  const waiting = groupBy(stored, (component) => identity(comparable(component)));
  const pairs = incoming.map((component) => [
    component,
    waiting.get(identity(comparable(component)))?.shift(),
  ]);
  return { pairs, retired: [...waiting.values()].flat() };
}
