import assert from 'node:assert/strict';
import { it } from 'node:test';
import { KNOWN_FIELDS } from '@packaging-tracker/rules/fields';
import axe from 'axe-core';
import { acceptAnswer, rejectAnswer } from '../server/requests/review.js';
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
  const tooSmall = await page.$$eval('a, button, input, textarea, summary', (controls) =>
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
    await see(page, 'these parts have no weight');
    await assertAccessible(page);
    await screenshots(page, 'answer-page-unweighed');
    await button(page, 'Send without the weight').click();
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

  for (const javaScriptEnabled of [true, false]) {
    it(`takes the metals apart, a correction and a renewal, ${javaScriptEnabled ? 'with' : 'without'} scripts`, async () => {
      const { admin, ask, read } = await workspaceWithCap(server);
      const { body: request } = await ask({ fields: ['heavy_metals'] });
      const page = await open(null, { javaScriptEnabled });
      const other = await page.context().newPage();
      async function send(on, text, picture) {
        await on.getByLabel('Your name').fill('Quality desk');
        await button(on, 'Send answer').click();
        await look(on, text, picture);
      }
      async function look(on, text, picture) {
        await see(on, text);
        if (!javaScriptEnabled || !picture) return;
        await assertAccessible(on);
        await screenshots(on, picture);
      }
      for (const one of [page, other]) await one.goto(request.answerUrl);

      await page.getByText('Or give each metal apart').click();
      const metals = { Lead: '4', Cadmium: '<2', Mercury: 'ND (MDL=2)', 'Chromium VI': '≤ 2' };
      for (const [label, value] of Object.entries(metals)) await page.getByLabel(label).fill(value);
      await page.getByLabel('Valid until').fill('2028-12-31');
      await send(page, 'Your answer was received');
      await other.getByLabel('Heavy metals').fill('0.018 %');
      await send(other, 'got yours as a correction', 'answer-page-corrected');
      const [correction] = await admin.all('/supplier-requests?state=review');
      const stated = ({ answer }) => [answer.entries[0].measures[0].value, answer.validUntil];
      assert.deepEqual([await read(request), correction].map(stated), [
        [10, '2028-12-31'],
        [180, null],
      ]);

      await acceptAnswer(server.context, request.id);
      await rejectAnswer(server.context, correction.id, { reason: 'That report is about a lid.' });
      await page.goto(request.answerUrl);
      await look(page, 'That report is about a lid.', 'answer-page-rejected');
      const { body: renewal } = await ask({ fields: ['heavy_metals'] });
      await page.goto(renewal.answerUrl);
      await look(page, 'Your last answer', 'answer-page-renewal');
      await send(page, 'Your answer was received');
      assert.deepEqual(stated(await read(renewal)), [10, null]);
    });
  }
});
