import { documentFileName } from '@packaging-tracker/rules/documents/file-names';
import { usableDocuments } from './queries.js';
import routes from './routes.js';
import { documentsSection } from './sku-documents.js';

async function findFile({ db }, fileKey, { workspace }) {
  const document = await usableDocuments(db, workspace.id)
    .where('fileKey', '=', fileKey)
    .orderBy('documents.id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return document && { ...document, fileName: documentFileName(document.skuCode, document) };
}

export default { routes, skuSection: documentsSection, findFile };
