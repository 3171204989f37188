import { thenMostEuMarkets } from '../priority.js';

function isDeclared(sku, partKey) {
  for (const document of sku.documents) {
    const inForce = document.kind === 'substance' && document.status === 'current';
    if (inForce && (document.partKey ?? null) === partKey) return true;
  }
  return false;
}

const WHOLE_PACK = null;

export default {
  id: 'missing-substance-declaration',
  article: '5(6)',
  hits: (sku) =>
    !isDeclared(sku, WHOLE_PACK) &&
    (sku.components.length === 0 || sku.components.some((part) => !isDeclared(sku, part.partKey))),
  priority: (sku) => thenMostEuMarkets(sku.foodContact ? 0 : 1, sku),
  explain({ sku }, { format }) {
    const undeclared = sku.components.filter((part) => !isDeclared(sku, part.partKey));
    const scope =
      { true: 'foodContact', false: 'noFoodContact' }[sku.foodContact] ?? 'unknownContact';
    return {
      reason: undeclared.length < sku.components.length ? 'reasonParts' : 'reason',
      closing: scope,
      values: { parts: format.list([...new Set(undeclared.map((part) => part.name))].sort()) },
      dueOn: '2026-08-12',
    };
  },
};
