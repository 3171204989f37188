import { docStateOn } from '../../doc-state.js';
import { hasGaps, requiredFields, undeclaredParts } from '../../evidence/coverage.js';
import { thenMostEuMarkets } from '../priority.js';

/** A declaration on the whole pack leaves a typed gap and a failing result as they are. */
const closesOnDeclaration = (sku, { listedFields = [], breaches = [] }, field) =>
  requiredFields(sku).includes(field) &&
  !listedFields.includes(field) &&
  !breaches.some((breach) => breach.field === field);

export default {
  id: 'missing-substance-declaration',
  article: '5(6)',
  documentKinds: ['substance'],
  hits: (sku, today) => undeclaredParts(sku, today) !== null,
  priority: (sku) => thenMostEuMarkets(sku.foodContact ? 0 : 1, sku),
  makesCompliant: (sku, today) =>
    docStateOn(sku, today) === 'issued' &&
    hasGaps(sku, today) &&
    sku.components.every((part) =>
      part.missingFields.every((field) => closesOnDeclaration(sku, part, field)),
    ),
  explain({ sku }, { today, format }) {
    const undeclared = undeclaredParts(sku, today);
    const scope =
      { true: 'foodContact', false: 'noFoodContact' }[sku.foodContact] ?? 'unknownContact';
    const hasSome = sku.documents.some(
      ({ kind, status }) => kind === 'substance' && status === 'current',
    );
    const wholePackReason = hasSome ? 'reasonNotEnough' : 'reason';
    return {
      reason: undeclared.length < sku.components.length ? 'reasonParts' : wholePackReason,
      closing: scope,
      values: { parts: format.list([...new Set(undeclared.map((part) => part.name))].sort()) },
      dueOn: '2026-08-12',
    };
  },
};
