import assert from 'node:assert/strict';
import { it } from 'node:test';
import { workspaceWithCap } from '../server/testing/requests.js';
import { button, describeInBrowser, see } from './support/index.js';

describeInBrowser('a long list', ({ server, open }) => {
  it('draws only the rows near the screen, also while another screen covers it', async () => {
    const skus = Array.from({ length: 300 }, (_, index) => ({ code: `S${index}`, name: 'Jar' }));
    const page = await open(await server.workspace(skus), { path: 'portfolio' });
    const rows = page.getByTestId('sku-row');
    await rows.first().click();
    await page.getByTestId('sku-summary').waitFor();
    assert.ok((await rows.count()) < 50);
    await button(page, 'Back').click();
    await see(page, /^S1$/);
  });

  it('can lose a row while another screen covers it', async () => {
    const { admin, ask } = await workspaceWithCap(server);
    await ask();
    const page = await open(admin, { path: 'requests' });
    const openOnly = page.getByRole('tab', { name: 'Open', exact: true });
    await openOnly.click();
    await page.getByTestId('request').click();
    await button(page, 'Cancel request').click();
    await Promise.all([
      page.waitForResponse(/supplier-requests\?/).then((reply) => reply.finished()),
      button(page.getByRole('dialog'), 'Cancel request').click(),
    ]);
    await button(page, 'Ask again').waitFor();
    await button(page, 'Back').click();
    await openOnly.waitFor();
    await page.getByTestId('request').waitFor({ state: 'detached' });
  });
});
