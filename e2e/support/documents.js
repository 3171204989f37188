import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { addDocuments, skuByCode } from '../../server/testing/documents.js';
import { button } from './device.js';

export const GTIN = '09521234010012';

export const JAR = {
  code: 'SKU-1042',
  name: 'Honey jar',
  grade: 'A',
  markets: ['DE'],
  docState: 'issued',
  qrPayload: 'SKU-1042',
  gtins: [GTIN],
};
export const TRAY = { code: 'SKU-2001', name: 'Berry tray', grade: 'C', markets: ['FR'] };

/** A row of a documents table: the jar's German DoC, which says `says`. */
export const declaration = (says, issuedAt) => ({
  sku_code: JAR.code,
  kind: 'doc',
  language: 'de',
  issued_at: issuedAt,
  says,
});

export function drawPdf(draw, options) {
  const pdf = new PDFDocument(options);
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

export const numberedPages = (count) =>
  drawPdf(
    (pdf) => {
      for (let page = 1; page <= count; page += 1) pdf.addPage().text(`Sheet ${page}.`);
    },
    { autoFirstPage: false },
  );

/** A workspace with these SKUs and documents. Gives its admin, and the first SKU in full. */
export async function stock(server, rows, skus = [JAR, TRAY]) {
  const user = await server.workspace(skus);
  await addDocuments(server, user, rows);
  return { user, sku: await skuByCode(user, skus[0].code) };
}

export const viewerPath = (sku, document) => `viewer?sku=${sku.id}&document=${document.id}`;

export const documentRow = (page, text) =>
  page.getByTestId('document').filter({ hasText: text, visible: true });

export const openDocument = (page, text) =>
  documentRow(page, text).getByRole('button').first().click();

export const shareButton = (page, text) =>
  documentRow(page, text).getByRole('button', { name: /^Share / });

export const inDialog = (page, name) => button(page.getByRole('dialog'), name);

/** Presses a control, and gives the file that the app then hands over, as a browser download. */
export async function receive(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** The paths of the files that the app holds. */
export const filesOnDevice = (page) =>
  page.evaluate(async () => {
    const answer = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await answer(indexedDB.open('packaging-tracker-files'));
    return answer(database.transaction('files').objectStore('files').getAllKeys());
  });

export async function untilNoFiles(page, tries = 200) {
  const paths = await filesOnDevice(page);
  if (paths.length === 0) return;
  if (tries === 0) throw new Error(`Still on the device: ${paths}`);
  await untilNoFiles(page, tries - 1);
}
