import assert from 'node:assert/strict';
import { it } from 'node:test';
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
});
