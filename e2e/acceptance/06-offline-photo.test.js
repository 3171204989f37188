import assert from 'node:assert/strict';
import { it } from 'node:test';
import { inDialog } from '../support/documents.js';
import { appInstalled, button, describeInBrowser, openTab, see } from '../support/index.js';
import { addFromLibrary, LABEL, openPhotos } from '../support/photos.js';

describeInBrowser('acceptance 6: offline photo upload', (suite) => {
  it('is pending through a reload, then arrives once', async () => {
    const { page, stored, imageOf } = await openPhotos(suite, { serviceWorkers: 'allow' });
    await appInstalled(page);
    await page.context().setOffline(true);
    await addFromLibrary(page, LABEL);
    await see(page, /^Pending$/);
    await page.reload();
    await openTab(page, 'Photos');
    await see(page, /^Pending$/);
    assert.deepEqual(await stored(), []);

    await page.context().setOffline(false);
    await see(page, /^Uploaded$/);
    const [photo, ...others] = await stored();
    assert.deepEqual([photo.caption, others], ['Front label', []]);
    assert.equal((await (await imageOf(photo)).metadata()).width, 2048);

    await button(page, 'Delete photo').click();
    await inDialog(page, 'Delete photo').click();
    await see(page, 'No photos yet');
  });
});
