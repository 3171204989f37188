import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { addDocuments } from '../server/testing/documents.js';
import { needsSamples, samplesDir } from '../server/testing/needs.js';
import {
  declaration,
  documentRow,
  drawPdf,
  inDialog,
  JAR,
  numberedPages,
  openDocument,
  receive,
  stock,
  viewerPath,
} from './support/documents.js';
import { button, describeInBrowser, screenshots, see, shown } from './support/index.js';

describeInBrowser('the viewer', ({ server, open }) => {
  async function view(row, options) {
    const { user, sku } = await stock(server, [{ sku_code: JAR.code, kind: 'dossier', ...row }]);
    return open(user, { path: viewerPath(sku, sku.documents[0]), ...options });
  }

  it('lists every kind with its standing, folds older versions away, and tells the history', async () => {
    const { user, sku } = await stock(server, [declaration('One', '2027-01-10')]);
    await addDocuments(server, user, [declaration('Two', '2027-05-02')]);
    await server.save(user.workspaceId, [{ code: JAR.code, grade: 'B' }]);
    const page = await open(user, { path: `sku/${sku.id}?tab=documents` });
    assert.match(
      await documentRow(page, 'Current').innerText(),
      /Version 2\s2 May 2027 · DE · \d+ kB/,
    );
    assert.equal(await documentRow(page, 'Superseded').count(), 0);
    await see(page.getByTestId('documents-dossier'), 'None on file');
    await button(page, '1 older version').click();
    await screenshots(page, 'documents', ['small', 'phone', 'tablet']);
    await openDocument(page, 'Superseded');
    await see(page, 'This version is superseded.');

    await button(page, 'Back').click();
    await page.getByRole('tab', { name: 'History' }).click();
    await see(page, 'Recyclability: Grade A → Grade B');
    await see(page, 'Added to the portfolio');
    assert.equal(await page.getByText('Document filed').count(), 2);
    await screenshots(page, 'history');
  });

  it('draws only the pages in sight, goes to a page, zooms and remembers the page', async () => {
    const page = await view({ content: await numberedPages(60) });
    await shown(page, 'Page 1 of 60').click();
    assert.ok((await page.locator('.pdfViewer canvas').count()) < 6);
    await page.getByLabel('Page number').fill('61');
    await inDialog(page, 'Go').click();
    await page.getByRole('dialog').getByRole('alert').waitFor();
    await page.getByLabel('Page number').fill('42');
    await inDialog(page, 'Go').click();
    await see(page, 'Sheet 42.');
    await see(page, 'Page 42 of 60');

    const width = async () => (await page.locator('.page').nth(41).boundingBox()).width;
    const fitted = await width();
    await button(page, 'Zoom in').click();
    assert.ok((await width()) > 1.4 * fitted);

    await page.route('**/files/*', (route) => route.abort());
    await page.reload();
    await see(page, 'Page 42 of 60');
    await see(page, 'Sheet 42.');
  });

  it('asks for a password, and shares the file without one', async () => {
    const content = await drawPdf((pdf) => pdf.text('Recipe'), { userPassword: 'sesame' });
    const page = await view({ kind: 'history', content });
    await page.getByLabel('Password', { exact: true }).fill('wrong');
    await button(page, 'Unlock').click();
    await see(page, 'That password didn’t open it.');
    await screenshots(page, 'viewer-password', ['phone']);
    assert.deepEqual((await receive(page, button(page, 'Share'))).bytes, content);
    await page.getByLabel('Password', { exact: true }).fill('sesame');
    await button(page, 'Unlock').click();
    await see(page, 'Recipe');
  });

  it('offers another app for a PDF that can’t be drawn', async () => {
    const content = Buffer.from('%PDF-1.7\nnothing that a reader can use\nstartxref\n9\n%%EOF\n');
    const page = await view({ content });
    await see(page, 'This file can’t be shown here');
    await screenshots(page, 'viewer-cannot-show', ['phone']);
    await button(page, 'Open in another app').click();
    assert.deepEqual((await receive(page, inDialog(page, 'Share anyway'))).bytes, content);
  });

  it('follows no link and runs no script of a PDF', async () => {
    const content = await drawPdf((pdf) => {
      pdf.text('Our website', { link: `${server.url}/health` });
      pdf.addNamedJavaScript('greeting', 'app.alert("Hello")');
    });
    const page = await view({ content });
    const happened = [];
    for (const event of ['dialog', 'popup']) page.on(event, () => happened.push(event));
    const address = page.url();
    await page.locator('.linkAnnotation').click();
    await see(page, 'Page 1 of 1');
    assert.deepEqual([page.url(), happened], [address, []]);
  });

  it('shows a passport’s markup and addresses as text', async () => {
    const note = `<img src="${server.url}/health">`;
    const content = JSON.stringify({ name: 'Honey jar', lid: { note, layers: ['Steel'] } });
    const page = await view({ kind: 'dpp', file: 'passport.json', content });
    await see(page, note);
    assert.equal(await page.locator('img[src$="/health"]').count(), 0);
  });

  it('folds a passport’s machinery away', async () => {
    const content = JSON.stringify({ '@context': 'https://context.example/v1', name: 'Honey jar' });
    const page = await view({ kind: 'dpp', file: 'passport.json', content });
    await button(page, 'Show technical data').waitFor();
    assert.equal(await page.getByText('context.example').count(), 0);
    await button(page, 'Show technical data').click();
    await see(page, 'context.example');
    await screenshots(page, 'passport-technical');
  });

  it('opens every sample PDF and passport', needsSamples(), async () => {
    const rowsFor = (folder, kind) =>
      readdirSync(path.join(samplesDir, folder)).map((file) => {
        const content = readFileSync(path.join(samplesDir, folder, file));
        return { sku_code: JAR.code, kind, file, title: file, content };
      });
    const { user, sku } = await stock(server, [
      ...rowsFor('pdf', 'substance'),
      ...rowsFor('dpp', 'dpp'),
    ]);
    const page = await open(user);
    for (const document of sku.documents) {
      await page.goto(`./${viewerPath(sku, document)}`);
      if (document.title === 'password.pdf') {
        await page.getByLabel('Password', { exact: true }).fill('openpassword');
        await button(page, 'Unlock').click();
      }
      await see(page, document.kind === 'dpp' ? /^(UNTP|Catena-X) passport$/ : /^Page 1 of \d+$/);
      await screenshots(page, `sample-${document.title}`, ['phone']);
    }
  });
});
