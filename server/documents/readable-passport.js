import { text } from 'node:stream/consumers';
import { documentFileName, readableFileName } from '@packaging-tracker/rules/documents/file-names';
import { readPassport } from '@packaging-tracker/rules/passport/read';
import { notFound, Refusal } from '../platform/errors.js';
import { readStored } from '../platform/files/lost.js';
import { wordingIn } from '../platform/i18n.js';
import { renderPdfInWorker } from '../platform/pdf/worker.js';
import { JSON_FILE } from './inspect-file.js';
import { usableDocuments } from './queries.js';

/** A JSON passport as a PDF with the sections that the app shows: `{ fileName, content }`. */
export async function readablePassport(context, id, { workspace, language, t }) {
  const document = await usableDocuments(context.db, workspace.id)
    .where('documents.id', '=', id)
    .executeTakeFirst();
  if (!document) throw notFound();
  if (document.mime !== JSON_FILE) throw new Refusal(400, 'documents:errors.not_a_json_passport');

  const fileName = documentFileName(document.skuCode, document);
  const json = await text(await readStored(context, document.fileKey, fileName));
  const passport = readPassport(json, { language, t: wordingIn(language).t });
  const title = t('documents:kinds.dpp');
  const date = wordingIn(language).format.date(document.issuedOn);
  const content = await renderPdfInWorker({
    title: `${document.skuCode} · ${title}`,
    language,
    createdAt: document.createdAt,
    footer: `${fileName}\nSHA-256 ${document.fileKey}`,
    blocks: [
      { type: 'title', text: title, subtitle: `${document.skuCode} · ${document.skuName}` },
      { type: 'note', text: t('documents:passport.copy', { version: document.version, date }) },
      ...passport.sections.flatMap((section) => [
        { type: 'heading', text: section.title },
        { type: 'rows', rows: section.rows },
      ]),
    ],
  });
  return { fileName: readableFileName({ fileName }), content };
}
