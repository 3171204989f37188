import { docStateOn } from '../doc-state.js';

/** A DoC's file carries no end date: the SKU's record says whether it has expired. */
export const isExpiredDoc = (document, sku, today) =>
  document.kind === 'doc' && document.status === 'current' && docStateOn(sku, today) === 'expired';

/** A file travels without the app's warnings, so its name says that it no longer holds. */
export function sharedFileName(document, sku, today) {
  const lapsed = isExpiredDoc(document, sku, today) && 'EXPIRED';
  const mark = document.status === 'superseded' ? 'SUPERSEDED' : lapsed;
  return mark ? document.fileName.replace(/\.\w+$/, `_${mark}$&`) : document.fileName;
}

/** What a person should be told before this document leaves the company. */
export const shareWarnings = (document, sku, today) =>
  [
    document.status !== 'current' && document.status,
    isExpiredDoc(document, sku, today) && 'expired',
    document.kind === 'dossier' && 'confidential',
  ].filter(Boolean);

/**
 * The current document to offer in place of this one, or null. `documents` is the SKU's latest
 * list, which decides over the status that `document` had when it was cached.
 */
export function newerVersion(document, documents) {
  const current = documents.filter((other) => other.status === 'current');
  const successor = current.find((other) => other.series === document.series);
  if (successor?.id === document.id) return null;
  if (!document.issuedOn) return successor?.version > document.version ? successor : null;
  // An outdated translation is replaced by the DoC in another language.
  const translation = document.kind === 'doc' && current.find((other) => other.kind === 'doc');
  return successor ?? (translation || null);
}
