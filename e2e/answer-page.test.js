import assert from 'node:assert/strict';
import { it } from 'node:test';
import { KNOWN_FIELDS } from '@packaging-tracker/rules/fields';
import axe from 'axe-core';
import { pdfSaying } from '../server/testing/documents.js';
import { askedAboutRange, workspaceWithCap } from '../server/testing/requests.js';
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
  const tooSmall = await page.$$eval('a, button, input, textarea', (controls) =>
    controls
      .map((control) => control.closest('label') ?? control)
      .filter(
        ({ offsetHeight: height, offsetWidth: width }) =>
          height > 0 && Math.min(height, width) < 44,
      )
      .map(({ outerHTML }) => outerHTML),
  );
  assert.deepEqual(tooSmall, []);
}

const pdfNamed = async (name) => ({
  name,
  mimeType: 'application/pdf',
  buffer: await pdfSaying(name),
});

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

  it('keeps an interrupted visit and its files for a colleague, who sends it', async () => {
    const { url, requests } = await askedAboutRange(server, 12, ['heavy_metals']);
    const phone = await open(null, { size: 'small' });
    await phone.goto(url);
    await phone.getByLabel('Find a part').fill('cap-12');
    await button(phone, 'Untick all').click();
    await see(phone, /covers: 11\s\/\s12/);
    await phone.getByLabel('Heavy metals').fill('<5');
    await phone.keyboard.press('Enter');
    const word = {
      name: 'statement.docx',
      mimeType: 'application/msword',
      buffer: Buffer.from('Text'),
    };
    const files = [word, await pdfNamed('prices.pdf'), await pdfNamed('statement.pdf')];
    await phone.getByLabel('Attach evidence files').setInputFiles(files);
    await see(phone, 'statement.docx is not a complete PDF');
    await assertAccessible(phone);
    await phone.getByLabel('prices.pdf').uncheck();
    await see(phone, 'Draft saved, not sent yet');

    const desktop = await open(null, { size: 'tablet' });
    await desktop.goto(url);
    await see(desktop, 'It has not been sent yet.');
    await desktop.getByLabel('Your name').fill('Quality desk');
    await button(desktop, 'Send answer').click();
    await see(desktop, '1 part still needs an answer.');
    const after = await requests();
    const { entries, files: sent } = after.get('CAP-1').answer;
    assert.deepEqual(
      [
        entries[0].measures[0].value,
        sent.map(({ fileName }) => fileName),
        after.get('CAP-12').answer,
      ],
      [5, ['statement.pdf'], null],
    );
  });

  it('takes one statement and one file for 40 parts, across a saved draft, without scripts', async () => {
    const { admin, url: answerUrl } = await askedAboutRange(server, 40, ['heavy_metals']);
    const page = await open(null, { javaScriptEnabled: false });

    await page.goto(answerUrl);
    await screenshots(page, 'answer-page-range');
    await button(page, 'Untick all').click();
    await see(page, /covers: 0\s\/\s40/);
    await button(page, 'Tick all').click();
    await see(page, /covers: 40\s\/\s40/);
    await page.getByLabel('CAP-40').uncheck();
    await page.getByLabel('Heavy metals').fill('< 5');
    await page.getByLabel('Attach evidence files').setInputFiles(await pdfNamed('range.pdf'));
    await button(page, 'Save draft').click();
    await see(page, 'Your draft is saved');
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
