import { leadingTerms } from '@packaging-tracker/rules/evidence/doc-terms';
import { InputError } from '../../platform/errors.js';
import { changePortfolio } from '../change.js';
import { describePerson } from '../people.js';
import { findSku } from '../skus/queries.js';
import { isCurrentDoc, saveDocTerms } from './doc-terms.js';
import { documentsBy, findDocument } from './documents.js';
import { editDocuments, recordInHistory, restate } from './edit-documents.js';

/** Withdraws documents that are all about packs, or all about parts. Gives those that return. */
async function withdraw(change, chosen, by) {
  const column = chosen[0]?.skuId ? 'skuId' : 'partKey';
  const ids = new Set(chosen.map(({ id }) => id));
  const [currentAgain, newTerms] = [[], new Map()];
  await editDocuments(
    change,
    column,
    chosen.map((document) => document[column]),
    (documents, subject) => {
      const superseded = documents.filter(({ status }) => status === 'superseded');
      const leaving = documents.filter(({ id, status }) => ids.has(id) && status !== 'withdrawn');
      const docLeaves = leaving.some(isCurrentDoc);
      for (const document of leaving) {
        document.status = 'withdrawn';
        recordInHistory(change, 'document_withdrawn', document, { by });
      }
      restate(documents);
      currentAgain.push(...superseded.filter(({ status }) => status === 'current'));
      if (docLeaves) newTerms.set(subject, leadingTerms(documents));
    },
  );
  for (const [skuId, terms] of newTerms)
    await saveDocTerms(change, [{ sku: await findSku(change.trx, skuId), terms }]);
  return currentAgain;
}

/** Withdraws all that these requests brought, inside a change. */
export async function withdrawDocumentsFrom(change, requestIds, by) {
  const documents = await documentsBy(change.trx, 'requestId', requestIds);
  await withdraw(change, [...documents.values()].flat(), by);
}

/**
 * Takes one version out of use: a pack's for that SKU alone, and a part's for every part that it
 * was filed for. With `workspaceId`, another workspace's is not found. Gives the documents that
 * lead their series again.
 */
export async function withdrawDocument(context, id, { workspaceId, by } = {}) {
  const found = await findDocument(context.db, id);
  if (!found || (workspaceId && found.workspaceId !== workspaceId)) {
    throw new InputError(`There is no document ${id}. "document list" shows a SKU's documents.`, {
      status: 404,
      code: 'not_found',
    });
  }
  return changePortfolio(context, found.workspaceId, async (change) => {
    const { filingId } = found;
    const chosen = filingId
      ? (await documentsBy(change.trx, 'filingId', [filingId])).get(filingId)
      : [found];
    return withdraw(change, chosen, describePerson(by));
  });
}
