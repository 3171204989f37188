import { offeredDocuments } from '@packaging-tracker/rules/documents/links';
import { describeDocument } from '@packaging-tracker/rules/documents/pack';
import { skuDetails } from '../core/skus/detail.js';
import { translator } from '../platform/i18n.js';

/** A link's SKUs that are not archived, each with the documents that it `offers` today. */
export async function linkedSkus(context, workspace, { skuIds, kinds, language }) {
  const skus = await skuDetails(context, skuIds, { workspace, language, t: translator(language) });
  return skus.map((sku) => ({
    ...sku,
    offers: offeredDocuments(sku, kinds, workspace.assessedOn),
  }));
}

/** What a link remembers of the documents that it offers, to tell when one is replaced. */
export const offersOf = (skus, today) =>
  skus.flatMap((sku) =>
    sku.offers.map((document) => ({ skuId: sku.id, ...describeDocument(document, sku, today) })),
  );
