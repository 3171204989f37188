import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import sharp from 'sharp';
import { needsSamples, samplesDir } from '../../server/testing/needs.js';
import { inDialog, JAR } from '../support/documents.js';
import {
  appInstalled,
  button,
  describeInBrowser,
  openTab,
  screenshots,
  see,
} from '../support/index.js';

const jpeg = await sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();
const LABEL = { name: 'label.jpg', mimeType: 'image/jpeg', buffer: jpeg };

async function picture(page, name) {
  await button(page, 'Delete photo').evaluate((control) => control.scrollIntoView());
  await screenshots(page, name);
}

async function addPhoto(page, file) {
  await button(page, 'Add photo').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await choosing).setFiles(file);
  await page.getByLabel('Caption (optional)').fill('Front label');
  await button(page, 'Save photo').click({ trial: true });
  await screenshots(page, 'photo-form');
  await button(page, 'Save photo').click();
}

describeInBrowser('acceptance 6: offline photo upload', ({ server, open }) => {
  async function openPhotos(options) {
    const user = await server.workspace([JAR]);
    const [{ id }] = await user.all('/skus');
    const page = await open(user, { path: `sku/${id}`, ...options });
    await openTab(page, 'Photos');
    await see(page, 'No photos yet');
    const stored = async () => (await user.get(`/skus/${id}`)).body.photos;
    const imageOf = async ({ fileKey }) => sharp((await user.get(`/files/${fileKey}`)).body);
    return { page, stored, imageOf };
  }

  it('is pending through a reload, then arrives once', async () => {
    const { page, stored, imageOf } = await openPhotos({ serviceWorkers: 'allow' });
    await appInstalled(page);
    await page.context().setOffline(true);
    await addPhoto(page, LABEL);
    await see(page, /^Pending$/);
    await page.reload();
    await openTab(page, 'Photos');
    await see(page, /^Pending$/);
    await picture(page, 'photo-pending');
    assert.deepEqual(await stored(), []);

    await page.context().setOffline(false);
    await see(page, /^Uploaded$/);
    await picture(page, 'photo-uploaded');
    const [photo, ...others] = await stored();
    assert.deepEqual([photo.caption, others], ['Front label', []]);
    assert.equal((await (await imageOf(photo)).metadata()).width, 2048);

    await button(page, 'Delete photo').click();
    await inDialog(page, 'Delete photo').click();
    await see(page, 'No photos yet');
  });

  it('shows a refusal, with Retry', async () => {
    const { page, stored } = await openPhotos();
    await addPhoto(page, { ...LABEL, buffer: Buffer.from('not a picture') });
    await see(page, 'not a readable JPEG or HEIC photo');
    await button(page, 'Retry').waitFor();
    await picture(page, 'photo-failed');
    assert.deepEqual(await stored(), []);
  });

  it('turns the rotated sample upright', needsSamples(), async () => {
    const { page, stored, imageOf } = await openPhotos();
    const sample = path.join(samplesDir, 'photos/Landscape_6.jpg');
    await addPhoto(page, sample);
    await see(page, /^Uploaded$/);
    await picture(page, 'photo-sample');
    const tones = (image) => image.resize(8, 8, { fit: 'fill' }).greyscale().raw().toBuffer();
    const expected = await tones(sharp(sample).autoOrient());
    const actual = await tones(await imageOf((await stored())[0]));
    assert.ok(actual.every((tone, index) => Math.abs(tone - expected[index]) < 12));
  });
});
