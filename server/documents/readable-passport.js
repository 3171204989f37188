import { text } from 'node:stream/consumers';
import { documentFileName, readableFileName } from '@packaging-tracker/rules/documents/file-names';
import { readPassport } from '@packaging-tracker/rules/passport/read';
import { findDocument, skuOfDocument } from '../core/evidence/documents.js';
import { notFound, Refusal } from '../platform/errors.js';
import { readStored } from '../platform/files/lost.js';
import { wordingIn } from '../platform/i18n.js';
import { renderPdfInWorker } from '../platform/pdf/worker.js';
import { JSON_FILE } from './inspect-file.js';

/** A JSON passport as a PDF with the sections that the app shows: `{ fileName, content }`. */
export async function readablePassport(context, id, { workspace, language, t }) {
  const document = await findDocument(context.db, id);
  if (document?.workspaceId !== workspace.id || document.status === 'withdrawn') throw notFound();
  if (document.mime !== JSON_FILE) throw new Refusal(400, 'documents:errors.not_a_json_passport');

  const sku = await skuOfDocument(context.db, document);
  const fileName = documentFileName(sku.code, document);
  const json = await text(await readStored(context, document.fileKey, fileName));
  const passport = readPassport(json, { language, t: wordingIn(language).t });
  const title = t('documents:kinds.dpp');
  const date = wordingIn(language).format.date(document.issuedOn);
  const content = await renderPdfInWorker({
    title: `${sku.code} · ${title}`,
    language,
    createdAt: document.createdAt,
    footer: `${fileName}\nSHA-256 ${document.fileKey}`,
    blocks: [
      { type: 'title', text: title, subtitle: `${sku.code} · ${sku.name}` },
      { type: 'note', text: t('documents:passport.copy', { version: document.version, date }) },
      ...passport.sections.flatMap((section) => [
        { type: 'heading', text: section.title },
        { type: 'rows', rows: section.rows },
      ]),
    ],
  });
  return { fileName: readableFileName({ fileName }), content };
}
