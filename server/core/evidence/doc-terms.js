import { chunksOf, groupBy } from '../../platform/db/helpers.js';

export const termsInForce = ({ docState, docValidUntil }) => ({
  docState,
  validUntil: docValidUntil,
});

export const isCurrentDoc = ({ kind, status }) => kind === 'doc' && status === 'current';

/** Gives SKUs the terms of their leading DoC. Takes `[{ sku, terms }]`, with stored SKUs. */
export async function saveDocTerms(change, updates) {
  const differing = updates.filter(
    ({ sku, terms }) => sku.docState !== terms.docState || sku.docValidUntil !== terms.validUntil,
  );
  for (const alike of groupBy(
    differing,
    ({ terms }) => `${terms.docState} ${terms.validUntil}`,
  ).values()) {
    const { docState, validUntil: docValidUntil } = alike[0].terms;
    for (const ids of chunksOf(alike.map(({ sku }) => sku.id))) {
      await change.trx
        .updateTable('skus')
        .set({ docState, docValidUntil })
        .where('id', 'in', ids)
        .execute();
      change.touch(ids);
    }
  }
}
