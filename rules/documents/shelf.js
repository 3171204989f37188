import { undeclaredParts } from '../evidence/coverage.js';
import { DOCUMENT_KINDS } from './kinds.js';

export const OFFLINE_STATUSES = ['current', 'draft'];

export const isKeptOffline = ({ status }) => OFFLINE_STATUSES.includes(status);

function substanceAbsence(sku, today) {
  const uncovered = undeclaredParts(sku, today);
  if (!uncovered) return null;
  if (uncovered.length === sku.components.length) return { reason: 'none', parts: [] };
  return { reason: 'parts-uncovered', parts: [...new Set(uncovered.map((part) => part.name))] };
}

/** Why a SKU lacks a kind of document, as `{ reason, parts }`, or null. */
export function absenceOf(kind, sku, today) {
  const documents = sku.documents.filter((document) => document.kind === kind);
  const current = documents.filter((document) => document.status === 'current');
  if (kind === 'substance') return substanceAbsence(sku, today);
  // A supplier's paper about one part does not stand in for the pack's own dossier.
  if (current.some((document) => !document.partKey)) return null;
  if (kind === 'doc' && ['issued', 'expired'].includes(sku.docState)) {
    return { reason: 'issued-without-file', parts: [] };
  }
  const hasDraft = documents.some((document) => document.status === 'draft');
  return { reason: hasDraft ? 'draft-only' : 'none', parts: [] };
}

const isOpenDraft = (draft, documents) =>
  draft.status === 'draft' &&
  !documents.some(
    (other) =>
      other.series === draft.series &&
      other.version > draft.version &&
      other.status !== 'withdrawn',
  );

const newestFirst = (a, b) =>
  (b.issuedOn ?? '').localeCompare(a.issuedOn ?? '') || b.version - a.version;
const wholePackFirst = (a, b) => Boolean(a.partKey) - Boolean(b.partKey) || newestFirst(a, b);

/** A SKU's documents kind by kind: those to show, those that fold away, and what is absent. */
export const shelveDocuments = (sku, today) =>
  DOCUMENT_KINDS.map((kind) => {
    const documents = sku.documents.filter((document) => document.kind === kind);
    const isShown = (document) => document.status === 'current' || isOpenDraft(document, documents);
    return {
      kind,
      shown: documents.filter(isShown).sort(wholePackFirst),
      older: documents.filter((document) => !isShown(document)).sort(newestFirst),
      absence: absenceOf(kind, sku, today),
    };
  });
