import {
  declarationsInForce,
  declaredFields,
  entryFor,
  speaksFor,
  SUBSTANCE_FIELDS,
  undeclaredFields,
} from '../evidence/coverage.js';
import { documentStanding } from '../evidence/standing.js';

/** The standings that need no second look. */
export const isSound = ({ standing }) => standing === 'current';

function resultRow(result, component) {
  const { field, value, givenBy, arrivedAt, acceptedBy, acceptedAt, validUntil, resolution } =
    result;
  const isOverridden = resolution?.kind === 'override' && result.standing === 'current';
  const isElsewhere = resolution?.kind === 'not_this_part';
  return {
    evidence: 'result',
    fields: [field],
    value,
    standing: (isElsewhere && 'not_this_part') || (isOverridden && 'override') || result.standing,
    breaches: component.breaches
      .filter(({ resultId }) => resultId === result.id)
      .map(({ measure, limit, unit, article }) => ({ measure, limit, unit, article })),
    resolution,
    isOwn: !result.requestId,
    ...{ givenBy, givenAt: arrivedAt, acceptedBy, acceptedAt, validUntil },
  };
}

// What nobody has reviewed, and what a later result has replaced, is no part of the evidence.
const isShown = ({ field, standing, resolution }) =>
  SUBSTANCE_FIELDS.includes(field) &&
  (Boolean(resolution) || !['pending', 'set_aside'].includes(standing));

function declarationRow(document, component, sku, today) {
  const { title, version, language, givenBy, issuedAt, acceptedBy, createdAt } = document;
  const isUnconfirmed = component && !speaksFor(document, component);
  return {
    evidence: document.partKey ? 'part_declaration' : 'pack_declaration',
    fields: declaredFields(document),
    ...{ title, version, language, sha256: document.sha256 },
    standing: isUnconfirmed ? 'unconfirmed' : documentStanding(document, sku, today),
    isOwn: !document.requestId,
    ...{ givenBy, givenAt: issuedAt, acceptedBy, acceptedAt: createdAt },
    validUntil: document.validUntil,
  };
}

function rowsOfPart(component, sku, today) {
  const declarations = sku.documents.filter(
    (document) =>
      document.kind === 'substance' &&
      document.status === 'current' &&
      (component ? entryFor(document, component) : !document.partKey),
  );
  const lacking = undeclaredFields(sku, declarationsInForce(sku, today), component);
  return [
    ...(component?.results ?? []).filter(isShown).map((result) => resultRow(result, component)),
    ...declarations.map((document) => declarationRow(document, component, sku, today)),
    ...(lacking.length > 0 ? [{ evidence: 'none', fields: lacking, standing: 'missing' }] : []),
  ];
}

/**
 * For each part of a SKU, what shows that it meets Article 5: `{ part, partCode, supplier, rows }`.
 * A row is a result, a declaration or the lack of one. A SKU with no parts has one entry, with none.
 */
export function article5Table(sku, today) {
  const parts = new Map(sku.components.map((component) => [component.partKey, component]));
  return (parts.size > 0 ? [...parts.values()] : [undefined]).map((component) => ({
    part: component?.name ?? null,
    partCode: component?.partCode ?? null,
    supplier: component?.supplierName ?? null,
    rows: rowsOfPart(component, sku, today),
  }));
}
