import {
  describeDocument,
  packedDocuments,
  packFlaws,
} from '@packaging-tracker/rules/documents/pack';
import { zipPaths } from '@packaging-tracker/rules/documents/zip-paths';

export const OWN_FILES = {
  index: 'index.pdf',
  missing: 'MISSING.txt',
  manifest: 'manifest.json',
  checksums: 'SHA256SUMS',
  erased: 'ERASED.txt',
};

/** Each SKU with the `entries` that go into its folder, and its `flaws`. */
export function packContents(skus, kinds, today) {
  const pathOf = zipPaths(today, Object.values(OWN_FILES));
  const entryOf = (document, sku) => {
    const described = describeDocument(document, sku, today);
    return {
      path: pathOf(document, sku),
      skuId: sku.id,
      skuCode: sku.code,
      ...described,
      expired: described.standing === 'expired',
      partRetired: Boolean(document.partKey) && document.componentIds.length === 0,
      bytes: document.bytes,
      sha256: document.sha256,
    };
  };
  return skus.map((sku) => ({
    ...sku,
    entries: packedDocuments(sku, kinds).map((document) => entryOf(document, sku)),
    flaws: packFlaws(sku, kinds, today).map((flaw) => ({ skuCode: sku.code, ...flaw })),
  }));
}

export const manifestOf = ({ skus, kinds, workspace, createdAt }) => ({
  workspace: workspace.name,
  createdAt,
  kinds,
  skus: skus.map(({ code, name, gtins, markets, grade, docState, docValidUntil }) => ({
    code,
    name,
    gtins,
    markets,
    grade,
    docState,
    docValidUntil,
  })),
  documents: skus.flatMap((sku) => sku.entries).map(({ skuId, documentId, ...entry }) => entry),
  missing: skus.flatMap((sku) => sku.flaws).map(({ skuCode, kind }) => ({ skuCode, kind })),
});
