import assert from 'node:assert/strict';
import { afterEach, it } from 'node:test';
import { removeMember } from '../server/accounts/users.js';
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
import { SMALL_PORTFOLIO } from './support/records.js';

const FIRST_STEP = /Renew the Declaration of Conformity for SKU-13/;

function sessionTests({ server, open }) {
  const faults = (body) => server.anyone.post('/sandbox/faults', body);
  afterEach(() => faults({ clear: true }));

  it('says what is wrong with a sign-in, and keeps what was typed', async () => {
    const { email } = await server.workspace();
    const page = await open(null);
    await see(page, `Server: ${server.url}`);
    await screenshots(page, 'sign-in', ['small', 'phone', 'tablet']);
    await button(page, 'Sign in').click();
    await see(page, 'Enter your email address.');
    await see(page, 'Enter your password.');

    const wrong = { email, password: 'wrong password', deviceId: 'test' };
    const { message } = (await server.anyone.post('/auth/login', wrong)).body;
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Password', { exact: true }).fill(wrong.password);
    await page.keyboard.press('Enter');
    await see(page, message);
    assert.equal(await page.getByLabel('Email').inputValue(), email);
    await screenshots(page, 'sign-in-refused', ['phone']);
  });

  it('opens a link once the user has signed in', async () => {
    const user = await server.workspace(SMALL_PORTFOLIO);
    const pouch = (await user.all('/skus')).find(({ code }) => code === 'SKU-12');
    const page = await open(user, { path: `sku/${pouch.id}` });
    await page.getByRole('heading', { name: 'Coffee pouch', exact: true }).waitFor();
    await button(page, 'Back').click();
    await see(page, FIRST_STEP);
  });

  it('offers a choice of workspaces, remembers it, and never mixes their data', async () => {
    const user = await server.workspace(SMALL_PORTFOLIO, 'Orchard Foods');
    const other = await server.workspace([{ code: 'X-1', name: 'Soap box' }], 'Brook Soaps');
    await server.member(other.workspaceId, 'viewer', user.email);
    const page = await open(user);
    await see(page, 'Viewer · 1 SKU');
    await screenshots(page, 'picker', ['phone']);
    await page.getByRole('radio', { name: /Orchard Foods/ }).click();
    await see(page, FIRST_STEP);
    await page.reload();
    await openTab(page, 'Portfolio');
    await see(page, 'Coffee pouch');

    await openTab(page, 'More');
    await screenshots(page, 'more');
    await button(page, 'Switch workspace').click();
    await page.getByRole('radio', { name: /Brook Soaps/ }).click();
    await page.getByTestId('next-step').getByRole('heading', { name: /X-1/ }).waitFor();
    await openTab(page, 'Portfolio');
    await see(page, 'Soap box');
    assert.equal(await page.getByText('Coffee pouch').count(), 0);
  });

  it('leaves nothing of a workspace on the device of a member who is removed', async () => {
    const admin = await server.workspace(SMALL_PORTFOLIO, 'Orchard Foods');
    const user = await server.member(admin.workspaceId, 'member');
    const page = await open(user);
    await see(page, FIRST_STEP);
    await openTab(page, 'Portfolio');
    await see(page, /^5 SKUs$/);
    await removeMember(server.context, user);
    // A call in the background may have told the app already, and the tab is then gone.
    await page.getByRole('tab', { name: 'Home' }).evaluateAll(([tab]) => tab?.click());
    await see(page, 'You were removed from Orchard Foods');
    await button(page, 'Close').click();
    await see(page, /A workspace must be created on the website/);
    await screenshots(page, 'no-workspace', ['phone']);
    await page.reload();
    await see(page, 'No workspace yet');
    assert.doesNotMatch(await storedText(page), /Coffee|Orchard|SKU-/);

    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await button(page, 'Sign in').waitFor();
  });

  it('shows the cache while the server fails, and signs out only on a refused refresh', async () => {
    const user = await server.workspace(SMALL_PORTFOLIO);
    const page = await open(user);
    await see(page, FIRST_STEP);
    await see(page, 'Next regulatory date');

    await faults({ route: 'POST /auth/refresh', fault: '503', times: 1000 });
    await page.reload();
    await see(page, /Couldn’t update · Last synced/);
    assert.ok(await shown(page, FIRST_STEP).isVisible());

    await relaunch(page, () => faults({ failRefresh: true }));
    await see(page, /Your session has ended/);
    assert.doesNotMatch(await storedText(page), /SKU-13/);
    await faults({ clear: true });
    await signIn(page, user);
    await see(page, FIRST_STEP);
  });

  it('starts the next user on Home', async () => {
    const page = await open(await server.workspace());
    await signOut(page);
    await signIn(page, await server.workspace(SMALL_PORTFOLIO));
    await see(page, FIRST_STEP);
  });

  it('revokes a sign-out made offline when the network returns', async () => {
    const page = await open(await server.workspace(SMALL_PORTFOLIO));
    await see(page, FIRST_STEP);
    await page.context().setOffline(true);
    await signOut(page);

    const revoked = page.waitForResponse('**/auth/logout');
    await page.context().setOffline(false);
    const body = (await revoked).request().postDataJSON();
    assert.equal((await server.anyone.post('/auth/refresh', body)).status, 401);
  });
}

// The forced failures would otherwise be logged as errors.
describeInBrowser('the session', sessionTests, { env: { LOG_LEVEL: 'silent' } });
