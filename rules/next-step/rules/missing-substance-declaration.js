import { docStateOn } from '../../doc-state.js';
import {
  declarationsInForce,
  hasGaps,
  requiredFields,
  undeclaredParts,
} from '../../evidence/coverage.js';
import { extended } from '../../extended.js';
import { explainAsking, stageOf } from '../asking.js';
import { bySupplier, partItemId } from '../item-ids.js';
import { thenMostEuMarkets } from '../priority.js';

/** A declaration on the whole pack leaves a typed gap and a failing result as they are. */
const closesOnDeclaration = (sku, { listedFields = [], breaches = [] }, field) =>
  requiredFields(sku).includes(field) &&
  !listedFields.includes(field) &&
  !breaches.some((breach) => breach.field === field);

// The card leads to asking for as long as anyone is left to ask.
const STAGES = ['ask', 'partlyAsked', 'review', 'waiting'];

/** The asking about the part that most needs it, where the evidence is a supplier's to give. */
function askingAbout(parts, progressOf, format) {
  const askable = bySupplier(parts).filter((part) => part.supplierName || progressOf(part.partKey));
  const place = ({ partKey }) => STAGES.indexOf(stageOf(progressOf(partKey)));
  const [part] = askable.sort((a, b) => place(a) - place(b));
  return part && explainAsking(part, progressOf(part.partKey), format);
}

export default {
  id: 'missing-substance-declaration',
  article: '5(6)',
  documentKinds: ['substance'],
  hits: (sku, today) => undeclaredParts(sku, today) !== null,
  priority: (sku) => thenMostEuMarkets(sku.foodContact ? 0 : 1, sku),
  item(sku, today) {
    const [part] = bySupplier(undeclaredParts(sku, today));
    return part && partItemId(part);
  },
  makesCompliant: (sku, today) =>
    docStateOn(sku, today) === 'issued' &&
    hasGaps(sku, today) &&
    sku.components.every((part) =>
      part.missingFields.every((field) => closesOnDeclaration(sku, part, field)),
    ),
  explain({ sku, progressOf }, { today, format }) {
    const undeclared = undeclaredParts(sku, today);
    const scope =
      { true: 'foodContact', false: 'noFoodContact' }[sku.foodContact] ?? 'unknownContact';
    const hasSome = sku.documents.some(
      ({ kind, status }) => kind === 'substance' && status === 'current',
    );
    const wholePackReason = hasSome ? 'reasonNotEnough' : 'reason';
    const mayConfirm = declarationsInForce(sku, today).some(({ unconfirmed }) => unconfirmed);
    const asked = askingAbout(undeclared, progressOf, format);
    const parts = format.list([...new Set(undeclared.map((part) => part.name))].sort());
    return extended(asked, {
      reason: undeclared.length < sku.components.length ? 'reasonParts' : wholePackReason,
      closing: [scope, mayConfirm && 'toConfirm', asked?.asking.stage],
      values: { parts, ...asked?.values },
      dueOn: '2026-08-12',
    });
  },
};
