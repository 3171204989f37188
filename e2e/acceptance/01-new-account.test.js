import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeInBrowser, openTab, screenshots, see, shown } from '../support/index.js';

describeInBrowser('acceptance 1: new account, no SKUs', ({ server, open }) => {
  it('shows a dash for the level, and says where SKUs come from', async () => {
    const page = await open(await server.workspace());
    await page.getByTestId('level').getByText('—', { exact: true }).waitFor();
    await see(page, 'Nothing due');
    assert.equal(await shown(page, 'All clear').count(), 0);
    await screenshots(page, 'home-empty');

    await openTab(page, 'Portfolio');
    await see(page, 'No SKUs yet — add them on the website.');
    await screenshots(page, 'portfolio-empty');
  });
});
