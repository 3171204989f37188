import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setArchived } from '../server/core/skus/archive.js';
import { importVolumes } from '../server/imports/import-volumes.js';
import { csvFile } from '../server/testing/table-files.js';
import { filesOnDevice, inDialog, receive } from './support/documents.js';
import { button, describeInBrowser, screenshots, see, storedText } from './support/index.js';

const jar = { name: 'Jar', materialCategory: 1, weightG: 150 };
const SHEET = 'EPR worksheet: Germany, 2026';

describeInBrowser('reports', ({ server, open }) => {
  it(
    'shares only what the server has now, and offline asks first',
    { timeout: 120_000 },
    async () => {
      const user = await server.workspace(
        ['SOLD', 'UNCOUNTED'].map((code) => ({
          code,
          name: code,
          markets: ['DE'],
          components: [jar],
        })),
      );
      const sell = (line) =>
        importVolumes(server.context, user.workspaceId, {
          path: csvFile('sku_code,market,year,units', line),
        });
      await sell('SOLD,DE,2026,1000');
      const page = await open(user, { path: 'reports' });
      await button(page, `Open: ${SHEET}`).click();
      await see(page, 'Not counted: no volume');
      await screenshots(page, 'report');
      await button(page, 'Share').click();
      await see(page, 'Share an incomplete worksheet?');
      await inDialog(page, 'Cancel').click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });

      await sell('UNCOUNTED,DE,2026,1000');
      const [baseline] = await user.all('/reports');
      const { name, bytes } = await receive(page, button(page, 'Share'));
      assert.equal(name, 'EPR_DE_2026.csv');
      assert.match(String(bytes), /Glass,300\.000/);
      await see(page, 'Sales packaging');
      const workings = await receive(page, button(page, /Share the workings/));
      assert.equal(workings.name, 'EPR_DE_2026_workings.csv');
      assert.match(String(workings.bytes), /SOLD,Jar,,1,sales,1000,150,company,1,100,150\r/);

      while (!String(await filesOnDevice(page)).includes(baseline.fileKey));
      await page.context().setOffline(true);
      await button(page, 'Back').click();
      await screenshots(page, 'reports');
      await button(page, 'Share: Baseline compliance report').click();
      await see(page, 'this report may be out of date');
      assert.equal(
        (await receive(page, inDialog(page, 'Share anyway'))).bytes.length,
        baseline.bytes,
      );
    },
  );

  it('shows and shares the earlier copy, marked as old, until a new edition arrives', async () => {
    const sku = (code) => ({ code, name: code, markets: ['DE'], components: [jar] });
    const user = await server.workspace([sku('FIRST'), sku('SECOND')]);
    const page = await open(user, { path: 'report' });
    const [earlier] = await user.all('/reports');
    while (!new RegExp(`editions.*${earlier.fileKey}`).test(await storedText(page)));

    await setArchived(server.context, user.workspaceId, ['SECOND'], true);
    await page.route('**/files/*', async (route) => {
      await page.context().setOffline(true);
      await route.abort();
    });
    await page.reload();
    await see(page, 'This is an earlier edition');
    await page.locator('canvas').first().waitFor();
    await page.waitForFunction(() => !navigator.onLine);
    await screenshots(page, 'report-earlier');
    await button(page, 'Share').click();
    await see(page, 'This copy is out of date');
    assert.equal((await receive(page, inDialog(page, 'Share anyway'))).bytes.length, earlier.bytes);

    await page.unrouteAll();
    await page.context().setOffline(false);
    await page.getByText('This is an earlier edition').waitFor({ state: 'detached' });
  });
});
