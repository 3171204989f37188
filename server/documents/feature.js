import { documentFileName } from '@packaging-tracker/rules/documents/file-names';
import { findServedDocument, skuOfDocument } from '../core/evidence/documents.js';
import { announceIssuedDocs, announceLapses } from './notices.js';
import routes from './routes.js';

async function findFile({ db }, fileKey, { workspace }) {
  const document = await findServedDocument(db, workspace.id, fileKey);
  if (!document) return undefined;
  const { code } = await skuOfDocument(db, document);
  const { mime, bytes } = document;
  return { mime, bytes, fileName: documentFileName(code, document) };
}

export default {
  routes,
  findFile,
  documentsFiled: announceIssuedDocs,
  evidenceLapsed: announceLapses,
};
