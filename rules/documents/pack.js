import { docStateOn } from '../doc-state.js';
import { documentStanding } from '../evidence/standing.js';
import { DOCUMENT_KINDS, EVIDENCE_KINDS } from './kinds.js';
import { absenceOf } from './shelf.js';

/** Whom a pack is for, and the kinds that they get. */
export const AUDIENCES = { customer: ['doc'], authority: DOCUMENT_KINDS };

/** What came from a supplier or is about one part tells who supplies the company, and with what. */
export const isSuppliersPaper = ({ partKey, requestId }) => Boolean(partKey || requestId);

/** The documents that go into a pack: the latest version of each, in force or not. */
export const packedDocuments = (sku, kinds) =>
  sku.documents.filter(({ kind, status }) => status === 'current' && kinds.includes(kind));

/** What in a pack its sender must agree to first: `dossier`, `suppliers`, both or neither. */
export function confidentialIn(skus, kinds) {
  const documents = skus.flatMap((sku) => packedDocuments(sku, kinds));
  // With the declarations comes the Article 5 table, which names suppliers and their results.
  const namesParts = kinds.includes('substance') && skus.some((sku) => sku.components.length > 0);
  return [
    documents.some(({ kind }) => kind === 'dossier') && 'dossier',
    (namesParts || documents.some(isSuppliersPaper)) && 'suppliers',
  ].filter(Boolean);
}

const distinct = (names) => [...new Set(names.filter(Boolean))];

/** Why a SKU has no DoC in force to show, or null. */
function docReason(sku, today) {
  const has = (status) => sku.documents.some((one) => one.kind === 'doc' && one.status === status);
  const state = docStateOn(sku, today);
  if (has('current')) return state === 'issued' ? null : state === 'expired' ? state : 'not-issued';
  if (state === 'expired') return 'expired-without-file';
  if (state === 'issued') return has('draft') ? 'issued-with-draft' : 'issued-without-file';
  if (has('draft') || state === 'draft') return 'draft-only';
  return has('withdrawn') ? 'none' : 'never-issued';
}

function flawsOfKind(kind, sku, today) {
  if (kind === 'doc') return [{ reason: docReason(sku, today), parts: [] }];
  const expired = packedDocuments(sku, [kind]).filter(
    (document) => documentStanding(document, sku, today) === 'expired' && !document.partRetired,
  );
  const breached =
    kind === 'substance' ? sku.components.filter((part) => part.breaches.length > 0) : [];
  return [
    breached.length > 0 && {
      reason: 'beyond-limit',
      parts: distinct(breached.map(({ name }) => name)),
    },
    absenceOf(kind, sku, today),
    expired.length > 0 && { reason: 'expired', parts: [] },
  ];
}

/** What the reader of a pack must be told about a SKU, as `{ kind, reason, parts }`. */
export function packFlaws(sku, kinds, today) {
  // Nobody is owed a passport or a history, unless the sender picked that kind.
  const expected = kinds.length === DOCUMENT_KINDS.length ? EVIDENCE_KINDS : kinds;
  return kinds.flatMap((kind) =>
    flawsOfKind(kind, sku, today)
      .filter((flaw) => flaw?.reason && (expected.includes(kind) || flaw.reason === 'expired'))
      .map((flaw) => ({ kind, ...flaw })),
  );
}

/** A flaw in words. `t` looks up `MESSAGES`, and `list` joins names. */
export const describeFlaw = ({ reason, parts }, { t, list }) =>
  t(`packFlaws.${reason}`, { parts: list(parts) });

/** A document as a pack's record keeps it. */
export function describeDocument(document, sku, today) {
  const { id: documentId, kind, title, component, version, language, issuedOn } = document;
  const standing = documentStanding(document, sku, today);
  return { documentId, kind, title, component, version, language, issuedOn, standing };
}

/** What a pack of this SKU would say and hold today: `{ documents, flaws }`. */
export const packedOn = (sku, kinds, today) => ({
  documents: packedDocuments(sku, kinds).map((document) => describeDocument(document, sku, today)),
  flaws: packFlaws(sku, kinds, today),
});
