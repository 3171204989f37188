import { matchKey } from '../codes.js';

/**
 * What all the versions of one thing share within a SKU. A pack has one DoC, dossier, passport
 * and history in each language, but any number of declarations and of papers about one part.
 */
export function seriesOf({ kind, language, partKey, title }) {
  const isTitled = kind === 'substance' || Boolean(partKey);
  const subject = isTitled ? [partKey ?? '', matchKey(title ?? '').replace(/\s+/g, ' ')] : [];
  return JSON.stringify([kind, language ?? '', ...subject]);
}

const isLater = (one, other) =>
  one.issuedOn === other.issuedOn ? one.version > other.version : one.issuedOn > other.issuedOn;

/**
 * The status of each of one SKU's documents, in their order. Each is
 * `{ kind, series, version, issuedOn, withdrawn }`.
 */
export function statusesOf(documents) {
  const latest = new Map();
  let newestDocDate = '';
  for (const document of documents) {
    if (document.withdrawn || !document.issuedOn) continue;
    const rival = latest.get(document.series);
    if (!rival || isLater(document, rival)) latest.set(document.series, document);
    if (document.kind === 'doc' && document.issuedOn > newestDocDate) {
      newestDocDate = document.issuedOn;
    }
  }
  return documents.map((document) => {
    if (document.withdrawn) return 'withdrawn';
    if (!document.issuedOn) return 'draft';
    const isStaleTranslation = document.kind === 'doc' && document.issuedOn < newestDocDate;
    const isCurrent = latest.get(document.series) === document && !isStaleTranslation;
    return isCurrent ? 'current' : 'superseded';
  });
}
