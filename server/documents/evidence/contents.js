import { skuFolderName, uniqueNames } from '@packaging-tracker/rules/documents/file-names';
import { isExpiredDoc, sharedFileName } from '@packaging-tracker/rules/documents/sharing';
import { missingEvidence } from '@packaging-tracker/rules/documents/shelf';

export const OWN_FILES = {
  index: 'index.pdf',
  missing: 'MISSING.txt',
  manifest: 'manifest.json',
  checksums: 'SHA256SUMS',
};

function entriesOf(sku, folder, today) {
  const unique = uniqueNames();
  return sku.documents
    .filter((document) => document.status === 'current')
    .map((document) => {
      const [, stem, extension] = /^(.*)(\.\w+)$/.exec(sharedFileName(document, sku, today));
      return {
        path: `${folder}/${unique(stem, extension)}`,
        skuCode: sku.code,
        kind: document.kind,
        title: document.title,
        component: document.component,
        version: document.version,
        language: document.language,
        issuedOn: document.issuedOn,
        expired: isExpiredDoc(document, sku, today),
        partRetired: Boolean(document.partKey) && document.componentIds.length === 0,
        bytes: document.bytes,
        sha256: document.sha256,
      };
    });
}

/** Each SKU with the `entries` that go into its folder, and its `absences`. */
export function packContents(skus, today) {
  const unique = uniqueNames(Object.values(OWN_FILES));
  return skus.map((sku) => ({
    ...sku,
    entries: entriesOf(sku, unique(skuFolderName(sku.code)), today),
    absences: missingEvidence(sku).map((absence) => ({ skuCode: sku.code, ...absence })),
  }));
}

export const manifestOf = ({ skus, workspace, createdAt }) => ({
  workspace: workspace.name,
  createdAt,
  skus: skus.map(({ code, name, gtins, markets, grade, docState, docValidUntil }) => ({
    code,
    name,
    gtins,
    markets,
    grade,
    docState,
    docValidUntil,
  })),
  documents: skus.flatMap((sku) => sku.entries),
  missing: skus.flatMap((sku) => sku.absences).map(({ skuCode, kind }) => ({ skuCode, kind })),
});
