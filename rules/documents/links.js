import { documentStanding } from '../evidence/standing.js';
import { isSuppliersPaper } from './pack.js';

export const LINK_LIMITS = { skus: 200, nameLength: 100, years: 10 };

/** What a customer's link gives of a SKU: the company's own documents that are in force. */
export const offeredDocuments = (sku, kinds, today) =>
  sku.documents.filter(
    (document) =>
      kinds.includes(document.kind) &&
      !isSuppliersPaper(document) &&
      documentStanding(document, sku, today) === 'current',
  );
