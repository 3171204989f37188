import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  appInstalled,
  button,
  describeInBrowser,
  openTab,
  screenshots,
  see,
} from '../support/index.js';
import { SMALL_PORTFOLIO } from '../support/records.js';

describeInBrowser('acceptance 10: brief network loss', ({ server, open }) => {
  it('relaunches to the cached Home, not to sign-in, and catches up afterwards', async () => {
    const user = await server.workspace(SMALL_PORTFOLIO);
    const page = await open(user, { serviceWorkers: 'allow' });
    const { title } = (await user.get('/next-step')).body;
    await see(page, title);
    await openTab(page, 'Portfolio');
    await see(page, 'Coffee pouch');
    await appInstalled(page);

    const device = page.context();
    await device.setOffline(true);
    await page.close();
    await device.clock.install({ time: Date.now() + 2 * 60_000 });
    const relaunched = await device.newPage();
    await relaunched.goto('./');

    await see(relaunched, title);
    await see(relaunched, /Offline · Last synced [23] minutes ago/);
    assert.equal(await button(relaunched, 'Sign in').count(), 0);
    await screenshots(relaunched, 'home-offline');
    await openTab(relaunched, 'Portfolio');
    await see(relaunched, 'Coffee pouch');

    await server.save(user.workspaceId, [{ code: 'SKU-12', name: 'Paper coffee bag' }]);
    await device.setOffline(false);
    await see(relaunched, 'Paper coffee bag');
  });
});
