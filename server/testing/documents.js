import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { importDocuments } from '../documents/import-documents.js';
import { renderPdf } from '../platform/pdf/render.js';

const COLUMNS = [
  'sku_code',
  'kind',
  'file',
  'title',
  'language',
  'issued_at',
  'valid_until',
  'component',
  'supplier',
  'part_code',
  'covers',
];

/** A one-page PDF. The same text gives the same bytes. */
export const pdfSaying = (text) =>
  renderPdf({ title: text, language: 'en', createdAt: 0, blocks: [{ type: 'title', text }] });

/**
 * Writes a documents table and its files to a temporary folder, for as long as `use(tablePath)`
 * takes. A row's `content` is its file's bytes, or null for no file; by default, a PDF that says
 * the row's `says`.
 */
export async function withDocumentsTable(rows, use) {
  const folder = await mkdtemp(path.join(tmpdir(), 'documents-'));
  try {
    const listed = rows.map((row, index) => ({ file: `${index}.pdf`, ...row }));
    for (const { file, content, says, kind } of listed) {
      if (content === null) continue;
      await writeFile(path.join(folder, file), content ?? (await pdfSaying(says ?? kind)));
    }
    const table = path.join(folder, 'documents.csv');
    await writeFile(table, stringify(listed, { header: true, columns: COLUMNS }));
    return await use(table);
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Imports rows, as `withDocumentsTable` takes them, into a signed-in user's workspace. */
export const addDocuments = ({ context }, { workspaceId }, rows) =>
  withDocumentsTable(rows, (table) => importDocuments(context, workspaceId, { path: table }));

/** The detail of the SKU with this code, as a signed-in user gets it. */
export async function skuByCode(user, code) {
  const { body } = await user.get(`/skus/lookup?payload=${encodeURIComponent(code)}`);
  return (await user.get(`/skus/${body.items[0].id}`)).body;
}
