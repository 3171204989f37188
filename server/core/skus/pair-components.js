import { matchKey } from '@packaging-tracker/rules/codes';
import { groupBy } from '../../platform/db/helpers.js';
import { isAnotherPart } from '../parts/place-parts.js';

const key = (...texts) => texts.map((text) => matchKey(text ?? '')).join('\n');
const codeOf = ({ supplierId, partCode }) => partCode && key(supplierId, partCode);

const areOtherCodedParts = (stored, incoming) =>
  stored.partCode && incoming.partCode && isAnotherPart(stored, incoming);

/** From the surest sign that two components are the same to the least. Each gives a key, or null. */
const SIGNS = [
  (one) => key(one.name, one.material, one.supplierId, one.partCode),
  (one) => codeOf(one) && key(codeOf(one), one.material),
  codeOf,
  (one) => key(one.name, one.material, one.supplierId),
  (one) => key(one.name, one.material),
  (one) => key(one.name, one.supplierId),
  (one) => key(one.name),
];

const isUnchanged = (incoming, stored) =>
  ['name', 'material', 'supplierId', 'partCode'].every(
    (field) => incoming[field] === undefined || incoming[field] === stored[field],
  );

/**
 * Pairs a SKU's incoming components with its stored ones; equals pair up in order. A value that
 * the incoming components leave undefined plays no part. Gives `{ pairs: [[incoming, stored?]],
 * retired }`.
 */
export function pairComponents(incoming, stored) {
  // Most SKUs come back as they were.
  if (
    incoming.length === stored.length &&
    incoming.every((one, index) => isUnchanged(one, stored[index]))
  )
    return { pairs: incoming.map((one, index) => [one, stored[index]]), retired: [] };
  const pairs = incoming.map((component) => [component]);
  const [sample = {}] = incoming;
  const comparable = (component) => ({
    name: component.name,
    material: sample.material === undefined ? null : component.material,
    partCode: sample.partCode === undefined ? null : component.partCode,
    supplierId: sample.supplierId === undefined ? null : component.supplierId,
  });
  const waiting = new Set(stored);
  for (const sign of SIGNS) {
    const open = pairs.filter((pair) => pair.length === 1);
    if (open.length === 0 || waiting.size === 0) break;
    const candidates = groupBy(waiting, (component) => sign(comparable(component)));
    for (const pair of open) {
      const wanted = sign(comparable(pair[0]));
      const alike = (wanted && candidates.get(wanted)) || [];
      const match = alike.find((one) => waiting.has(one) && !areOtherCodedParts(one, pair[0]));
      if (waiting.delete(match)) pair.push(match);
    }
  }
  return { pairs, retired: [...waiting] };
}
