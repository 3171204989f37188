import assert from 'node:assert/strict';
import { it } from 'node:test';
import sharp from 'sharp';
import { setArchived } from '../server/core/skus/archive.js';
import { inDialog, JAR } from './support/documents.js';
import { button, describeInBrowser, relaunch, screenshots, see, shown } from './support/index.js';
import { addFromLibrary, LABEL, openPhotos, pickFromLibrary } from './support/photos.js';

const UPLOADS = '**/skus/*/photos';
// Chromium's own test picture, which it can give at up to 3,840 × 2,160.
const CAMERA = ['--use-fake-ui-for-media-stream', '--use-fake-device-for-media-stream'];

const filled = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });

function photoTests({ server, open }) {
  /** A photo that the server has, and that the phone takes for unsent. */
  async function loseTheReply() {
    const opened = await openPhotos({ server, open });
    const { page, user, stored } = opened;
    await page.route('**/skus/*', (route) => route.abort());
    let id;
    await page.route(UPLOADS, (route) => {
      [, id] = String(route.request().postDataBuffer()).match(/name="id"\s+(\S+)/);
      return route.abort();
    });
    await addFromLibrary(page, LABEL);
    await see(page, 'It’s safe on this device');
    const form = new FormData();
    form.append('id', id);
    form.append('file', new Blob([LABEL.buffer]), LABEL.name);
    await user.post(`/skus/${(await user.all('/skus'))[0].id}/photos`, form);
    assert.equal((await stored()).length, 1);
    return { ...opened, id };
  }

  it('that are deleted while Pending go from the server too, once it can be reached', async () => {
    const { page, stored } = await loseTheReply();
    await page.context().setOffline(true);
    await button(page, 'Delete photo').click();
    await inDialog(page, 'Delete photo').click();
    await see(page, 'No photos yet');

    await page.unrouteAll();
    const deleted = page.waitForResponse((reply) => reply.request().method() === 'DELETE');
    await page.context().setOffline(false);
    await deleted;
    assert.deepEqual(await stored(), []);
    await see(page, 'No photos yet');
  });

  it('that an admin has deleted are not uploaded again', async () => {
    const { page, user, stored, id } = await loseTheReply();
    await user.delete(`/photos/${id}`);
    const refused = page.waitForResponse((reply) => reply.status() === 410);
    await page.unrouteAll();
    await Promise.all([refused, page.reload()]);
    await page.getByRole('tab', { name: 'Photos' }).click();
    await see(page, 'No photos yet');
    assert.deepEqual(await stored(), []);
  });

  it('are white where a PNG is transparent', async () => {
    const { page, stored, imageOf } = await openPhotos({ server, open });
    const buffer = await filled(60, 40, '#00000000').png().toBuffer();
    await addFromLibrary(page, { name: 'logo.png', mimeType: 'image/png', buffer });
    await see(page, /^Uploaded$/);
    const pixels = await (await imageOf((await stored())[0])).raw().toBuffer();
    assert.ok(pixels.every((tone) => tone > 250));
  });

  it('show that 24 megapixels are being prepared, and a caption’s error in sight', async () => {
    const { page } = await openPhotos({ server, open }, { size: 'small' });
    await page.evaluate(() => {
      const decode = window.createImageBitmap;
      const held = new Promise((resolve) => (window.release = resolve));
      window.createImageBitmap = (blob) => held.then(() => decode(blob));
    });
    const buffer = await filled(6000, 4000, 'teal').jpeg().toBuffer();
    await pickFromLibrary(page, { ...LABEL, buffer });
    await see(page, 'Preparing the photo');
    await page.evaluate(() => window.release());

    await page.getByLabel('Caption (optional)').fill('x'.repeat(201));
    await button(page, 'Use another photo').evaluate((top) => top.scrollIntoView({ block: 'end' }));
    await button(page, 'Save photo').click();
    const error = await shown(page, 'Use up to 200 characters.').elementHandle();
    await page.waitForFunction((text) => {
      const { x, bottom } = text.getBoundingClientRect();
      return document.elementFromPoint(x + 2, bottom - 2) === text;
    }, error);
    await screenshots(page, 'photo-caption', ['small']);
  });

  it('for a SKU that was archived meanwhile stay in sight, and say where they went', async () => {
    const { page, user } = await openPhotos({ server, open });
    await page.route(UPLOADS, (route) => route.abort());
    await addFromLibrary(page, LABEL);
    await see(page, 'It’s safe on this device');
    await setArchived(server.context, user.workspaceId, [JAR.code], true);
    await page.reload();
    await page.getByRole('heading', { name: JAR.name }).waitFor({ state: 'detached' });
    await see(page, 'Front label');
    await screenshots(page, 'photo-archived', ['phone']);

    await relaunch(page, () => page.unrouteAll());
    await see(page, `Your photo was uploaded, but ${JAR.code} has been archived`);
  });

  it('are taken at the camera’s full size, and then resized', async () => {
    const { page, stored, imageOf } = await openPhotos({ server, open });
    await button(page, 'Add photo').click();
    await button(page, 'Take a photo').click();
    await button(page, 'Save photo').click();
    await see(page, /^Uploaded$/);
    const { width, height } = await (await imageOf((await stored())[0])).metadata();
    assert.deepEqual([width, height], [2048, 1152]);
  });
}

describeInBrowser('photos in daily use', photoTests, { args: CAMERA });
