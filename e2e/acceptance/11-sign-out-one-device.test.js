import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeInBrowser, openTab, see, signOut, storedText } from '../support/index.js';
import { SMALL_PORTFOLIO } from '../support/records.js';

describeInBrowser('acceptance 11: sign out on one device', ({ server, open }) => {
  it('empties that device, and leaves the other signed in', async () => {
    const user = await server.workspace(SMALL_PORTFOLIO, 'Orchard Foods');
    const [a, b] = [await open(user), await open(user)];
    await openTab(a, 'Portfolio');
    await a.getByRole('button', { name: /Coffee pouch/ }).click();
    await see(a, 'Components');
    await a.goBack();
    assert.match(await storedText(a), /Coffee pouch/);

    const revoked = a.waitForResponse('**/auth/logout');
    await signOut(a);
    assert.equal((await revoked).status(), 204);
    assert.doesNotMatch(await storedText(a), new RegExp(`Coffee|Orchard|SKU-|${user.email}`));

    // A relaunch has no access token, so what follows proves that B can still refresh.
    await server.save(user.workspaceId, [{ code: 'SKU-14', name: 'Tea tin' }]);
    await b.reload();
    await openTab(b, 'Portfolio');
    await see(b, 'Tea tin');
  });
});
