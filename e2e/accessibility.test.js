import assert from 'node:assert/strict';
import { it } from 'node:test';
import axe from 'axe-core';
import { declaration, JAR, openDocument, stock } from './support/documents.js';
import { button, describeInBrowser, openTab, see, signIn } from './support/index.js';
import { SMALL_PORTFOLIO } from './support/records.js';

async function assertAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'] }),
  );
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  assert.deepEqual(found, []);
}

describeInBrowser('accessibility', ({ server, open }) => {
  for (const colorScheme of ['light', 'dark']) {
    it(`finds no WCAG AA fault on the main screens, in ${colorScheme}`, async () => {
      const page = await open(null, { colorScheme });
      const check = async (text) => {
        await see(page, text);
        await assertAccessible(page);
      };
      await check('Sign in');
      await signIn(page, await server.workspace(SMALL_PORTFOLIO));
      await check('Why this step?');
      await openTab(page, 'More');
      await check('Sign out');
      await openTab(page, 'Portfolio');
      await check('Coffee pouch');
      await button(page, 'Filters').click();
      await check('Needs attention');
      await button(page, 'Close').click();
      await page.getByRole('button', { name: /Vinegar bottle/ }).click();
      await check('Components');
      for (const [path, text] of [
        ['why', 'Comes first'],
        ['action-plan', 'Step 2'],
        ['deadlines', 'days left'],
      ]) {
        await page.goto(path);
        await check(text);
      }
    });

    it(`finds none in scanning, reading and sharing, in ${colorScheme}`, async () => {
      const { user, sku } = await stock(server, [
        declaration('Draft'),
        { sku_code: JAR.code, kind: 'dossier' },
      ]);
      const page = await open(user, { path: `sku/${sku.id}`, colorScheme });
      const check = async (text) => {
        await see(page, text);
        await assertAccessible(page);
      };
      await check('Keep offline');
      await openDocument(page, 'Draft');
      await check('Page 1 of 1');
      await button(page, 'Share').click();
      await check('Share a draft?');
      for (const [path, text] of [
        [`sku/${sku.id}?tab=history`, 'Added to the portfolio'],
        [`evidence-pack?skus=${sku.id}`, 'Share the pack'],
        ['storage', 'Opened earlier'],
        ['scan', 'SKU code or barcode'],
      ]) {
        await page.goto(path);
        await check(text);
      }
    });
  }
});
