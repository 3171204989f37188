import { versionStates } from '@packaging-tracker/rules/documents/versions';
import { chunksOf } from '../../platform/db/helpers.js';
import { documentsBy, saveDocuments } from './documents.js';

/** Brings the `status` and `countsFor` of all of a pack's or a part's documents up to date. */
export function restate(documents) {
  const states = versionStates(
    documents.map((document) => ({ ...document, withdrawn: document.status === 'withdrawn' })),
  );
  documents.forEach((document, index) => Object.assign(document, states[index]));
}

/**
 * The one way to change documents. `column` is `skuId` or `partKey`, and `edit(documents, subject)`
 * alters or adds to all the documents of each of `subjects`. What then differs is stored, and its
 * SKUs are reassessed.
 */
export async function editDocuments(change, column, subjects, edit = () => {}) {
  for (const some of chunksOf(new Set(subjects), 250)) {
    const stored = await documentsBy(change.trx, column, some);
    const changed = some.flatMap((subject) => {
      const documents = stored.get(subject) ?? [];
      const before = new Map(documents.map((document) => [document, JSON.stringify(document)]));
      edit(documents, subject);
      restate(documents);
      return documents.filter((document) => before.get(document) !== JSON.stringify(document));
    });
    await saveDocuments(change.trx, changed);
    const touched = changed.map((document) => document[column]);
    if (column === 'skuId') change.touch(touched);
    else change.touchParts(touched);
  }
}

export function recordInHistory(change, event, document, { at, ...more } = {}) {
  const {
    id: documentId,
    kind,
    title,
    version,
    language,
    component,
    issuedOn,
    validUntil,
  } = document;
  const detail = {
    documentId,
    kind,
    title,
    version,
    language,
    component,
    validUntil,
    draft: !issuedOn,
  };
  change.record(document.skuId ?? document.partKey, event, { ...detail, ...more }, at);
}
