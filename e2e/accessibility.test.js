import assert from 'node:assert/strict';
import { it } from 'node:test';
import axe from 'axe-core';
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
  }
});
