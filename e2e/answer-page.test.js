import assert from 'node:assert/strict';
import { it } from 'node:test';
import { KNOWN_FIELDS } from '@packaging-tracker/rules/fields';
import axe from 'axe-core';
import { pdfSaying } from '../server/testing/documents.js';
import { cap, newSupplier, skuWith, workspaceWithCap } from '../server/testing/requests.js';
import { button, describeInBrowser, screenshots, see } from './support/index.js';

async function assertAccessible(page) {
  await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await page.evaluate(() => window.axe.run());
    assert.deepEqual(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      [],
    );
  }
  assert.ok(await page.evaluate(() => document.documentElement.scrollWidth <= window.innerWidth));
}

describeInBrowser("the supplier's page", ({ server, open }) => {
  it('is accessible on a small phone: blank, with errors and when done', async () => {
    const { ask, read } = await workspaceWithCap(server, {
      part: { missingFields: [...KNOWN_FIELDS, 'Ink type'] },
    });
    const { body: request } = await ask({
      message: 'We need this for our technical file.\nThank you.',
    });
    const page = await open(null, { size: 'small' });
    await page.goto(request.answerUrl);
    await assertAccessible(page);
    await screenshots(page, 'answer-page');
    assert.equal((await read(request)).state, 'sent');

    await Promise.all([
      page.waitForResponse('**/start'),
      page.getByLabel('Heavy metals').fill('1.250'),
    ]);
    assert.equal((await read(request)).state, 'opened');
    await page
      .getByRole('group', { name: 'PFAS' })
      .getByRole('radio', { name: 'Not applicable' })
      .check();
    await button(page, 'Send answer').click();
    await see(page, 'could be read in two ways');
    await assertAccessible(page);
    await screenshots(page, 'answer-page-errors');

    await page.getByLabel('Heavy metals').fill('1.25');
    await page.getByRole('group', { name: 'PFAS' }).getByLabel('Reason').fill('Not for food');
    await page.getByLabel('Your name').fill('Quality desk');
    await button(page, 'Send answer').click();
    await see(page, 'Your answer was received');
    await assertAccessible(page);
  });

  it('takes one statement and one file for 40 parts, across a saved draft, without scripts', async () => {
    const supplier = newSupplier();
    const parts = Array.from({ length: 40 }, (_, index) =>
      cap(supplier, { partCode: `C-${index + 1}` }),
    );
    const admin = await server.workspace(parts.map((part) => skuWith(part.partCode, [part])));
    const [{ id: supplierId }] = await admin.all('/suppliers');
    const [{ answerUrl }] = (await admin.post('/supplier-requests/batch', { supplierId })).body
      .items;
    const page = await open(null, { javaScriptEnabled: false });

    await page.goto(answerUrl);
    await screenshots(page, 'answer-page-range');
    await page.getByLabel('Article number C-40').uncheck();
    await page.getByLabel('Heavy metals').fill('< 5');
    await page.getByLabel('Attach evidence files').setInputFiles({
      name: 'range.pdf',
      mimeType: 'application/pdf',
      buffer: await pdfSaying('Range'),
    });
    await button(page, 'Save draft').click();
    await see(page, 'Your draft is saved.');
    await page.goto(answerUrl);
    await page.getByLabel('Your name').fill('Quality desk');
    await button(page, 'Send answer').click();
    await see(page, '1 part still needs an answer.');

    await page.getByLabel('Name of the right contact').fill('Metal closures');
    await page.getByLabel('Email address of the right contact').fill('metal@capsula.example');
    await button(page, 'I am the wrong contact').click();
    await see(page, 'has been told whom to ask');
    const answered = await admin.all('/supplier-requests?state=answered');
    assert.deepEqual(
      answered.map(({ answer }) => answer.files[0].fileName),
      Array(39).fill('range.pdf'),
    );
  });
});
