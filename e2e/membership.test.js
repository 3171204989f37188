import assert from 'node:assert/strict';
import { it } from 'node:test';
import { removeMember } from '../server/accounts/users.js';
import { filesOnDevice, inDialog, JAR, TRAY } from './support/documents.js';
import {
  button,
  describeInBrowser,
  openTab,
  relaunch,
  screenshots,
  see,
  shown,
  signIn,
  signOut,
  storedText,
} from './support/index.js';
import { addFromLibrary, LABEL } from './support/photos.js';

const WAITING = /^1 photo isn’t uploaded yet$/;
const LOST = '1 photo that wasn’t uploaded yet was deleted.';

describeInBrowser('a member of two workspaces', ({ server, open }) => {
  /** In Orchard Foods, on Home, with a photo that can't be uploaded. */
  async function queuePhoto() {
    const [orchard, brook] = await Promise.all([
      server.workspace([JAR], 'Orchard Foods'),
      server.workspace([TRAY], 'Brook Soaps'),
    ]);
    const user = await server.member(orchard.workspaceId, 'member');
    await server.member(brook.workspaceId, 'member', user.email);
    const [{ id: skuId }] = await user.all('/skus');
    const page = await open(user, { path: `sku/${skuId}?tab=photos` });
    await page.getByRole('radio', { name: /Orchard Foods/ }).click();
    await page.route('**/skus/*/photos', (route) => route.abort());
    await addFromLibrary(page, LABEL);
    await see(page, 'It’s safe on this device');
    await button(page, 'Back').click();
    await see(page, WAITING);
    return { page, user, skuId };
  }

  async function assertPhotoIsGone(page) {
    await see(page.getByRole('dialog'), LOST);
    await inDialog(page, 'Close').click();
    await page.getByTestId('next-step').waitFor();
    assert.equal(await shown(page, WAITING).count(), 0);
    assert.doesNotMatch(await storedText(page), /Front label/);
    assert.doesNotMatch(String(await filesOnDevice(page)), /unsent-photos/);
  }

  it('sees the other’s photos and reminders under its name', async () => {
    const { page, user, skuId } = await queuePhoto();
    await user.post('/reminders', { title: 'Weigh it', fireAt: '2090-01-01T00:00:00Z', skuId });
    await openTab(page, 'More');
    await button(page, 'Switch workspace').click();
    await page.getByRole('radio', { name: /Brook Soaps/ }).click();
    await shown(page, WAITING).click();
    await see(page, JAR.code);
    await see(page, 'Orchard Foods');
    await screenshots(page, 'photos-of-another-workspace');

    await page.goto('./reminders');
    await page.getByRole('button', { name: /Weigh it.*SKU-1042.*Orchard Foods/ }).waitFor();
    await screenshots(page, 'reminder-of-another-workspace');
  });

  it('is told of a removal, and of the photos that went with it', async () => {
    const { page, user } = await queuePhoto();
    await relaunch(page, () => removeMember(server.context, user));
    await see(page, 'You were removed from Orchard Foods');
    await screenshots(page, 'removed');
    await assertPhotoIsGone(page);
  });

  it('finds its photos gone after a removal while signed out', async () => {
    const { page, user } = await queuePhoto();
    await signOut(page);
    await removeMember(server.context, user);
    await signIn(page, user);
    await assertPhotoIsGone(page);
  });
});
