import { article5Table } from '@packaging-tracker/rules/documents/article5-table';
import {
  describeDocument,
  packedDocuments,
  packFlaws,
} from '@packaging-tracker/rules/documents/pack';
import { goesByLanguage } from '@packaging-tracker/rules/documents/translations';
import { zipPaths } from '@packaging-tracker/rules/documents/zip-paths';

export const OWN_FILES = {
  index: 'index.pdf',
  missing: 'MISSING.txt',
  manifest: 'manifest.json',
  checksums: 'SHA256SUMS',
  erased: 'ERASED.txt',
};

/** Each SKU with the `entries` that go into its folder, its `flaws` and its `article5` table. */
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
      validUntil: document.validUntil,
      partRetired: document.partRetired,
      goesByLanguage: goesByLanguage(document, sku.documents),
      bytes: document.bytes,
      sha256: document.sha256,
    };
  };
  return skus.map((sku) => ({
    ...sku,
    entries: packedDocuments(sku, kinds).map((document) => entryOf(document, sku)),
    flaws: packFlaws(sku, kinds, today).map((flaw) => ({ skuCode: sku.code, ...flaw })),
    article5: kinds.includes('substance') ? article5Table(sku, today) : null,
  }));
}

const isAbsence = ({ reason }) => !['expired', 'beyond-limit'].includes(reason);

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
  documents: skus
    .flatMap((sku) => sku.entries)
    .map(({ skuId, documentId, goesByLanguage, ...entry }) => entry),
  missing: skus
    .flatMap((sku) => sku.flaws)
    .filter(isAbsence)
    .map(({ skuCode, kind }) => ({ skuCode, kind })),
  warnings: skus.flatMap((sku) => sku.flaws),
  article5: skus.flatMap(({ code, article5 }) =>
    (article5 ?? []).map((part) => ({ skuCode: code, ...part })),
  ),
});
