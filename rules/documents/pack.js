import { isExpiredDoc } from './sharing.js';
import { missingEvidence } from './shelf.js';

export const standingOf = (document, sku, today) => {
  if (isExpiredDoc(document, sku, today)) return 'expired';
  const isUnissued = document.kind === 'doc' && ['draft', 'missing'].includes(sku.docState);
  return document.status === 'current' && isUnissued ? 'not_issued' : document.status;
};

/** What came from a supplier or is about one part tells who supplies the company, and with what. */
export const isSuppliersPaper = ({ partKey, requestId }) => Boolean(partKey || requestId);

/** The documents that go into a pack: the latest version of each, in force or not. */
export const packedDocuments = (sku, kinds) =>
  sku.documents.filter(({ kind, status }) => status === 'current' && kinds.includes(kind));

/** What the reader of a pack must be told about a SKU, as `{ kind, reason, parts }`. */
export const packFlaws = (sku, kinds) =>
  missingEvidence(sku).filter(({ kind }) => kinds.includes(kind));

/** A document as a pack's record keeps it. */
export function describeDocument(document, sku, today) {
  const { id: documentId, kind, title, component, version, language, issuedOn } = document;
  const standing = standingOf(document, sku, today);
  return { documentId, kind, title, component, version, language, issuedOn, standing };
}

/** What a pack of this SKU would say and hold today: `{ documents, flaws }`. */
export const packedOn = (sku, kinds, today) => ({
  documents: packedDocuments(sku, kinds).map((document) => describeDocument(document, sku, today)),
  flaws: packFlaws(sku, kinds, today),
});
