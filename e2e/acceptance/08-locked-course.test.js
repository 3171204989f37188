import assert from 'node:assert/strict';
import { it } from 'node:test';
import { courseCard } from '../support/academy.js';
import { button, describeInBrowser, openTab, screenshots, see } from '../support/index.js';

describeInBrowser('acceptance 8: locked course', ({ server, open }) => {
  it('shows Buy, and its lessons unlock after a sandbox purchase', async () => {
    const page = await open(await server.workspace());
    await openTab(page, 'Academy');
    await see(page, '€19.00');
    await screenshots(page, 'academy-list', ['small', 'phone', 'tablet']);
    await courseCard(page, 'substances').click();
    await button(page, 'Buy').waitFor();
    assert.equal(await page.getByText('The limit on heavy metals').count(), 0);
    await screenshots(page, 'academy-locked');

    await button(page, 'Buy').click();
    await button(page, 'Start the course').click();
    await see(page, 'The concentrations of four metals');
    await screenshots(page, 'academy-lesson');
  });
});
