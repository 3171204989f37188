import { matchKey } from '../codes.js';
import { FIELDS } from '../fields.js';

/** What a substance declaration can cover, and covers unless it says otherwise. */
export const SUBSTANCE_FIELDS = [...FIELDS.keys()].filter((field) => FIELDS.get(field).substance);
const WITHOUT_PFAS = SUBSTANCE_FIELDS.filter((field) => field !== 'pfas');

export const mayTouchFood = (sku) => sku.foodContact !== false;

/** What Article 5 asks of every part of this pack. */
export const requiredFields = (sku) => (mayTouchFood(sku) ? SUBSTANCE_FIELDS : WITHOUT_PFAS);

export const hasEnded = ({ validUntil }, today) => Boolean(validUntil) && validUntil < today;

export const materialKey = ({ material }) => matchKey(material ?? '');

/**
 * Only its wording tells what a part with no code is made of, so evidence about one names the
 * `material` that it was given for. Evidence about a part with a code names none.
 */
export const fitsMaterial = ({ material }, component) =>
  material == null || material === materialKey(component);

/** The entry of a document's `coveredParts` for this component's part, if it has one. */
export function entryFor(document, { partKey }) {
  if (document.coveredParts) return document.coveredParts.find((part) => part.partKey === partKey);
  return (document.partKey ?? partKey) === partKey ? { partKey } : undefined;
}

export function speaksFor(document, component) {
  const entry = entryFor(document, component);
  return entry !== undefined && fitsMaterial(entry, component);
}

/** The fields of a declaration that no later version has taken over. */
export const declaredFields = (document) => document.countsFor ?? SUBSTANCE_FIELDS;

export const declarationsInForce = (sku, today) =>
  sku.documents.filter(
    (document) =>
      document.kind === 'substance' && document.status === 'current' && !hasEnded(document, today),
  );

const declares = (document, field, component) =>
  (component ? speaksFor(document, component) : !document.partKey) &&
  declaredFields(document).includes(field);

/** Those of `declarations` that cover a field of a component, or with none of the whole pack. */
export const declaring = (declarations, field, component) =>
  declarations.filter((document) => declares(document, field, component));

function isUndeclared(declarations, field, component) {
  for (const document of declarations) if (declares(document, field, component)) return false;
  return true;
}

export const undeclaredFields = (sku, declarations, component) =>
  requiredFields(sku).filter((field) => isUndeclared(declarations, field, component));

/** The components that lack a declaration, or null when the pack has all that it needs. */
export function undeclaredParts(sku, today) {
  const declarations = declarationsInForce(sku, today);
  if (declarations.length === 0) return sku.components;
  const lacks = (component) =>
    requiredFields(sku).some((field) => isUndeclared(declarations, field, component));
  if (sku.components.length === 0) return lacks() ? [] : null;
  const parts = sku.components.filter(lacks);
  return parts.length > 0 ? parts : null;
}

export const hasGap = (component) => component.missingFields.length > 0;

/** A pack with no components has a gap too, until a declaration covers all of it. */
export const hasGaps = (sku, today) =>
  sku.components.length > 0 ? sku.components.some(hasGap) : undeclaredParts(sku, today) !== null;
