import assert from 'node:assert/strict';
import { it } from 'node:test';
import { skuByCode } from '../../server/testing/documents.js';
import { workspaceWithCap } from '../../server/testing/requests.js';
import { button, describeInBrowser, screenshots, see } from '../support/index.js';

describeInBrowser('acceptance 5: send and duplicate a supplier request', ({ server, open }) => {
  it('shows the first as sent, and refuses the second with a link to it', async () => {
    const { admin } = await workspaceWithCap(server, { skus: 3 });
    const page = await open(admin, { path: `sku/${(await skuByCode(admin, 'S1')).id}` });
    const ask = async () => {
      await button(page, 'Ask supplier').click();
      await see(page, 'The answer will help 3 SKUs.');
      await button(page, 'Send request').click();
    };

    await ask();
    await see(page, /^Sent$/);
    await see(page, 'This server sends no mail');
    await screenshots(page, 'requests-no-mail');
    await button(page, 'Back').click();
    await page.getByTestId('request').getByText('Sent', { exact: true }).waitFor();
    await screenshots(page, 'requests-sku');

    await ask();
    await see(page, 'A request is already open');
    await screenshots(page, 'requests-duplicate');
    await button(page, 'Open that request').click();
    await see(page, '14 days left');
    assert.equal((await admin.all('/supplier-requests')).length, 1);
  });
});
