import { documentStanding } from '../evidence/standing.js';
import { paperOf } from './translations.js';

const NAME_MARKS = {
  expired: 'EXPIRED',
  not_issued: 'NOT-ISSUED',
  superseded: 'SUPERSEDED',
  withdrawn: 'WITHDRAWN',
};

export const markedFileName = (fileName, mark) =>
  mark ? fileName.replace(/\.\w+$/, `_${mark}$&`) : fileName;

/** A file travels without the app's warnings, so its name says that it does not hold. */
export function sharedFileName(document, sku, today) {
  // A whole-pack declaration still holds for the parts that have not changed.
  const isForOtherMaterial = document.unconfirmed && document.partKey;
  const mark = NAME_MARKS[documentStanding(document, sku, today)];
  return markedFileName(document.fileName, mark ?? (isForOtherMaterial && 'UNCONFIRMED'));
}

/** What a person should be told before this document leaves the company. */
export function shareWarnings(document, sku, today) {
  const standing = documentStanding(document, sku, today);
  return [
    standing !== 'current' && standing,
    standing === 'current' && document.unconfirmed && 'part_changed',
    standing === 'current' && document.kind === 'doc' && sku.beyondLimit && 'beyond_limit',
    document.kind === 'dossier' && 'confidential',
  ].filter(Boolean);
}

/**
 * The current document to offer in place of this one, or null. `documents` is the SKU's latest
 * list, which decides over the status that `document` had when it was cached.
 */
export function newerVersion(document, documents) {
  const current = documents.filter((other) => other.status === 'current');
  if (current.some(({ id }) => id === document.id)) return null;
  const successor = current.find((other) => other.series === document.series);
  if (!document.issuedOn) return successor?.version > document.version ? successor : null;
  // A version can also be replaced by one in another language, or in none.
  return successor ?? current.find((other) => paperOf(other) === paperOf(document)) ?? null;
}
