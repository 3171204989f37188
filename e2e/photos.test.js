import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import sharp from 'sharp';
import { skuByCode } from '../server/testing/documents.js';
import { needsSamples, samplesDir } from '../server/testing/needs.js';
import { cameraShowing } from './support/camera.js';
import { inDialog, JAR } from './support/documents.js';
import {
  button,
  describeInBrowser,
  openTab,
  screenshots,
  see,
  shown,
  signIn,
} from './support/index.js';
import { addFromLibrary, LABEL, openPhotos } from './support/photos.js';

const UPLOADS = '**/skus/*/photos';

function photoTests({ server, open }) {
  it('are taken at the line with no signal, and wait while a colleague has the phone', async () => {
    const ana = await server.workspace([JAR]);
    const ben = await server.member(ana.workspaceId, 'member');
    const stored = async () => (await skuByCode(ana, JAR.code)).photos;
    const page = await open(ana, { path: 'portfolio' });
    await see(page, JAR.name);
    await page.route('**/skus/*', (route) => route.abort());
    await page.route(UPLOADS, (route) => route.abort());

    await button(page, 'Scan').click();
    await button(page, 'Add photo').click();
    await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
    await button(page, 'Take a photo').click();
    await page.getByLabel('Caption (optional)').fill('Torn seal');
    await button(page, 'Save photo').click();
    await see(page, 'It’s safe on this device');
    await screenshots(page, 'photo-failed');
    await button(page, 'Scan next').click();
    await page.getByRole('tab', { name: 'Documents', selected: true }).waitFor();
    await button(page, 'Back').click();

    async function signOutAfter(warning) {
      await openTab(page, 'More');
      await button(page, 'Sign out').click();
      await see(page.getByRole('dialog'), warning);
      await inDialog(page, 'Sign out').click();
      await button(page, 'Sign in').waitFor();
    }
    await signOutAfter('1 photo isn’t uploaded yet');
    await page.unrouteAll();
    await signIn(page, ben);
    await button(page, 'Scan').click();
    await openTab(page, 'Photos');
    await see(page, 'No photos yet');
    assert.equal(await shown(page, 'Torn seal').count(), 0);
    await button(page, 'Back').click();

    await signOutAfter(/^Everything saved for offline use/);
    assert.deepEqual(await stored(), []);
    await Promise.all([page.waitForResponse(UPLOADS), signIn(page, ana)]);
    const [photo, ...others] = await stored();
    assert.deepEqual([photo.caption, photo.authorId, others], ['Torn seal', ana.user.id, []]);
  });

  it('show a refusal, and go again on Retry', async () => {
    const { page, stored } = await openPhotos({ server, open });
    const json = { code: 'too_many_photos', message: 'No room for it.' };
    await page.route(UPLOADS, (route) => route.fulfill({ status: 409, json }), { times: 1 });
    await addFromLibrary(page, LABEL);
    await see(page, json.message);
    assert.deepEqual(await stored(), []);
    await button(page, 'Retry').click();
    await see(page, /^Uploaded$/);
    assert.equal((await stored()).length, 1);
  });

  it('are turned upright', needsSamples(), async () => {
    const { page, stored, imageOf } = await openPhotos({ server, open });
    const sample = path.join(samplesDir, 'photos/Landscape_6.jpg');
    await addFromLibrary(page, sample);
    await see(page, /^Uploaded$/);
    const tones = (image) => image.resize(8, 8, { fit: 'fill' }).greyscale().raw().toBuffer();
    const expected = await tones(sharp(sample).autoOrient());
    const actual = await tones(await imageOf((await stored())[0]));
    assert.ok(actual.every((tone, index) => Math.abs(tone - expected[index]) < 12));
  });
}

describeInBrowser('photos', photoTests, { args: await cameraShowing('qrcode', JAR.code) });
