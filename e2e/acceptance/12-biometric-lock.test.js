import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  button,
  describeInBrowser,
  openTab,
  screenshots,
  see,
  shown,
  signIn,
  storedText,
} from '../support/index.js';
import { addAuthenticator, stayAway } from '../support/lock.js';
import { SMALL_PORTFOLIO } from '../support/records.js';

const LOCKED = 'The app is locked';
const lockSwitch = (page, checked) =>
  page.getByRole('switch', { name: 'Biometric unlock', checked });

describeInBrowser('acceptance 12: biometric lock', ({ server, open }) => {
  async function openWithLock() {
    const user = await server.workspace(SMALL_PORTFOLIO);
    // WebAuthn needs a host name.
    const prepare = (page) => page.clock.install();
    const page = await open(user, { path: 'settings', host: 'localhost', prepare });
    const reader = await addAuthenticator(page);
    await lockSwitch(page, false).click();
    await lockSwitch(page, true).waitFor();
    return { page, reader, user };
  }

  it('shows after 6 minutes in the background, and success opens the last screen', async () => {
    const { page } = await openWithLock();
    await screenshots(page, 'settings');
    await page.goto('./reminder');
    await button(page, 'Unlock').click();
    await page.getByLabel('Title').fill('Half a thought');
    await button(page, 'Link a SKU').click();
    await see(page, 'Coffee pouch');

    await stayAway(page, 4);
    await page.getByRole('searchbox').fill('coffee');

    await stayAway(page, 6);
    await see(page, LOCKED);
    assert.doesNotMatch(await page.locator('body').innerText(), /Coffee pouch|New reminder/);
    await screenshots(page, 'lock', ['small', 'phone', 'tablet']);

    await button(page, 'Unlock').click();
    await see(page, 'Coffee pouch');
    assert.equal(await page.getByRole('searchbox').inputValue(), 'coffee');
    assert.equal(await page.getByLabel('Title').inputValue(), 'Half a thought');
  });

  it('opens the last screen after a cold start, which on a phone is at the app’s root', async () => {
    const { page, user } = await openWithLock();
    const { id } = (await user.all('/skus')).find(({ code }) => code === 'SKU-12');
    await button(page, 'Back').click();
    await openTab(page, 'Portfolio');
    await shown(page, 'Coffee pouch').click();
    const heading = page.getByRole('heading', { name: 'Coffee pouch', exact: true });
    await heading.waitFor();
    while (!new RegExp(`last-screen.{0,100}${id}`).test(await storedText(page)));

    await page.goto('./');
    await button(page, 'Unlock').click();
    await heading.waitFor();
    await button(page, 'Back').click();
    await page.getByTestId('next-step').waitFor();
  });

  it('holds a deep link at a cold start, and offers the passcode after 3 failures', async () => {
    const { page, reader, user } = await openWithLock();
    const { id } = (await user.all('/skus')).find(({ code }) => code === 'SKU-12');
    await reader.recognise(false);
    await page.goto(`./sku/${id}`);
    await see(page, LOCKED);

    const passcode = button(page, 'Use device passcode');
    for (let failure = 1; failure <= 3; failure++) {
      await button(page, 'Unlock').click();
      await see(page, failure < 3 ? 'That didn’t unlock the app' : 'Use this device’s passcode');
    }
    await page.keyboard.press('Escape');
    await page.getByText('Coffee pouch').first().waitFor({ state: 'attached' });
    assert.equal(await shown(page, 'Coffee pouch').count(), 0);

    await reader.recognise(true);
    await passcode.click();
    await see(page, 'Coffee pouch');
  });

  it('lets a user who cannot unlock sign out, and back in with the password', async () => {
    const { page, user } = await openWithLock();
    await page.reload();
    await button(page, 'Sign out').click();
    await see(page, 'Sign out of this device?');
    await button(page, 'Sign out').click();
    await signIn(page, user);
    await openTab(page, 'More');
    await button(page, 'Settings').click();
    await lockSwitch(page, true).click();
    await lockSwitch(page, false).waitFor();
    await page.reload();
    await lockSwitch(page, false).waitFor();
  });

  it('stays off, and says why, on a device that cannot check its user', async () => {
    const page = await open(await server.workspace(), { path: 'settings' });
    await lockSwitch(page, false).click();
    await see(page, 'This browser can’t check who you are');
    await lockSwitch(page, false).waitFor();
  });
});
