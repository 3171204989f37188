import { instantOn } from '@packaging-tracker/rules/calendar';
import { documentFileName } from '@packaging-tracker/rules/documents/file-names';
import { DOCUMENT_KINDS } from '@packaging-tracker/rules/documents/kinds';

const byKindThenNewest = (a, b) =>
  DOCUMENT_KINDS.indexOf(a.kind) - DOCUMENT_KINDS.indexOf(b.kind) ||
  b.version - a.version ||
  (a.id < b.id ? -1 : 1);

function present({ workspaceId, docState, filedUntil, filingId, ...document }, sku, t) {
  const covered = sku.components.filter(({ partKey }) => partKey === document.partKey);
  return Object.assign(document, {
    skuId: sku.id,
    fileName: documentFileName(sku.code, document),
    title: document.title ?? t(`documents:kinds.${document.kind}`),
    issuedAt: document.issuedOn && instantOn(document.issuedOn),
    component: covered[0]?.name ?? document.component,
    componentIds: covered.map(({ id }) => id),
    partRetired: Boolean(document.partKey) && covered.length === 0,
    sha256: document.fileKey,
  });
}

/** The documents of a SKU with its standing, as the API shows them. */
export const presentDocuments = (sku, t) =>
  sku.documents.toSorted(byKindThenNewest).map((document) => present(document, sku, t));
