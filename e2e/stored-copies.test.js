import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setArchived } from '../server/core/skus/archive.js';
import { filesOnDevice } from './support/documents.js';
import { appInstalled, button, describeInBrowser, openTab, see } from './support/index.js';
import { SMALL_PORTFOLIO } from './support/records.js';
import { untilStored } from './support/stored.js';

const row = (page, name) => page.getByTestId('sku-row').filter({ hasText: name });

describeInBrowser('what the device holds', ({ server, open }) => {
  it('loses an archived SKU from every copy, also after a restart offline', async () => {
    const user = await server.workspace(SMALL_PORTFOLIO);
    const { id } = (await user.all('/skus')).find(({ code }) => code === 'SKU-12');
    const page = await open(user, { path: 'action-plan', serviceWorkers: 'allow' });
    await see(page, /SKU-12/);
    await appInstalled(page);
    await page.goto('./portfolio');
    await row(page, 'Coffee pouch').click();
    await page.getByTestId('findings').waitFor();

    await setArchived(server.context, user.workspaceId, ['SKU-12'], true);
    await button(page, 'Back').click();
    await see(page, /^4 SKUs$/);
    await untilStored(page, (text) => text.includes('action-plan') && !text.includes('SKU-12'));
    assert.deepEqual(await filesOnDevice(page), []);

    await page.context().setOffline(true);
    await page.goto('./action-plan');
    await see(page, /Caps Ltd|SKU-13/);
    assert.equal(await page.getByText(/SKU-12|Coffee pouch/).count(), 0);
    await page.goto(`./sku/${id}`);
    await button(page, 'Try again').waitFor();
    assert.equal(await page.getByText('Coffee pouch').count(), 0);
  });

  it('gives its true age on a tab that was out of sight', async () => {
    const page = await open(await server.workspace(SMALL_PORTFOLIO), {
      path: 'portfolio',
      prepare: (device) => device.clock.install(),
    });
    await see(page, 'Last synced just now');
    await openTab(page, 'Home');
    await page.context().setOffline(true);
    await page.clock.fastForward('03:00:00');
    await openTab(page, 'Portfolio');
    await page.getByTestId('list-pane').getByText('3 hours ago').waitFor({ timeout: 5000 });
  });
});
