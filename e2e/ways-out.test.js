import assert from 'node:assert/strict';
import { it } from 'node:test';
import { withdrawDocument } from '../server/core/evidence/withdraw.js';
import { acceptAnswer } from '../server/requests/review.js';
import { fillerPdf } from '../server/testing/backoffice.js';
import { addDocuments, pdfSaying, skuByCode } from '../server/testing/documents.js';
import { postAnswer, workspaceWithCap } from '../server/testing/requests.js';
import {
  declaration,
  documentRow,
  drawPdf,
  inDialog,
  JAR,
  receive,
  stock,
  viewerPath,
} from './support/documents.js';
import { button, describeInBrowser, screenshots, see, shown } from './support/index.js';

const UNREADABLE = '%PDF-1.7\nnothing that a reader can use\nstartxref\n9\n%%EOF\n';

describeInBrowser('the ways in which a file leaves', ({ server, open }) => {
  const view = async (rows) => {
    const { user, sku } = await stock(server, rows);
    return { user, sku, page: await open(user, { path: viewerPath(sku, sku.documents[0]) }) };
  };

  it('checks and names a file that goes to another app as one that is shared', async () => {
    const { user, page } = await view([{ ...declaration('', '2027-01-10'), content: UNREADABLE }]);
    await see(page, 'This file can’t be shown here');
    await addDocuments(server, user, [declaration('Second', '2027-05-02')]);
    await button(page, 'Open in another app').click();
    const { name } = await receive(page, inDialog(page, 'Share version 1 anyway'));
    assert.match(name, /_v1_de_SUPERSEDED\.pdf$/);
  });

  it('checks a supplier’s file from its request: unreviewed, then withdrawn', async () => {
    const { admin, ask } = await workspaceWithCap(server);
    const { body: request } = await ask();
    await postAnswer(
      request.answerUrl,
      { heavy_metals: '5' },
      { 'lab.pdf': await pdfSaying('Lab') },
    );
    const page = await open(admin, { path: `requests/${request.id}` });
    await shown(page, 'lab.pdf').click();
    await see(page, 'This supplier’s file hasn’t been reviewed yet.');
    await button(page, 'Share').click();
    const { name } = await receive(page, inDialog(page, 'Share anyway'));
    assert.equal(name, 'lab_NOT-REVIEWED.pdf');

    await acceptAnswer(server.context, request.id);
    await withdrawDocument(server.context, (await skuByCode(admin, 'S1')).documents[0].id);
    await button(page, 'Share').click();
    await see(page, 'This version can’t be shared');
    await inDialog(page, 'Close').click();
    await see(page, 'It can no longer be read or shared.');
  });

  it('lets neither of two current translations look outdated', async () => {
    const english = (...row) => ({ ...declaration(...row), language: 'en' });
    const { user, sku } = await stock(server, [english('One', '2026-01-10')]);
    await addDocuments(server, user, [
      english('Two', '2027-01-10'),
      declaration('Eins', '2027-01-10'),
    ]);
    const page = await open(user, { path: `sku/${sku.id}?tab=documents` });
    await documentRow(page, 'Deutsch').waitFor();
    await documentRow(page, 'English').scrollIntoViewIfNeeded();
    assert.equal(await documentRow(page, 'Version').count(), 0);
    await screenshots(page, 'translations');
  });

  it('names the cause and the SKU when the server has lost a file', async () => {
    const row = { sku_code: JAR.code, kind: 'dossier', content: fillerPdf() };
    const { user, sku } = await stock(server, [row]);
    await server.context.files.remove(sku.documents[0].fileKey);
    const page = await open(user, { path: viewerPath(sku, sku.documents[0]) });
    await see(page, 'The server has lost the stored file SKU-1042_Technical-Dossier');
  });

  it('shows a PDF’s notes and attachments', async () => {
    const content = await drawPdf((pdf) => {
      pdf.text('Test report').note(200, 60, 30, 30, 'Retested in May');
      pdf.file(Buffer.from('lead,4'), { name: 'results.csv' });
      pdf.addPage().fileAnnotation(72, 72, 30, 30, { src: Buffer.from('x'), name: 'sample.txt' });
    });
    const { page } = await view([{ sku_code: JAR.code, kind: 'history', content }]);
    await page.waitForFunction(() => document.querySelector('.textAnnotation img')?.naturalWidth);
    await button(page, '1 note · 2 attachments').waitFor();
    await screenshots(page, 'pdf-note');
    await button(page, '1 note · 2 attachments').click();
    for (const text of ['Retested in May', 'results.csv', 'sample.txt'])
      await see(page.getByRole('dialog'), text);
    await screenshots(page, 'pdf-extras');
    assert.deepEqual((await receive(page, inDialog(page, 'Open in another app'))).bytes, content);
  });
});
