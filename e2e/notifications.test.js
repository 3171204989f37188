import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addMember } from '../server/accounts/users.js';
import { addDocuments } from '../server/testing/documents.js';
import { button, describeInBrowser, screenshots, see } from './support/index.js';
import { fakeNotifications, noticeTitles, tapNotice } from './support/notifications.js';
import { SMALL_PORTFOLIO } from './support/records.js';

describeInBrowser('notifications and settings', ({ server, open }) => {
  const issueDoc = (admin, sku_code) =>
    addDocuments(server, admin, [
      { sku_code, kind: 'doc', issued_at: '2027-06-01', says: sku_code },
    ]);

  it('counts the unread on Home, and a tap opens the target in its own workspace', async () => {
    const user = await server.workspace(SMALL_PORTFOLIO, 'First company');
    const other = await server.workspace([{ code: 'JAR-1', name: 'Honey jar' }], 'Second company');
    await addMember(server.context, {
      workspaceId: other.workspaceId,
      email: user.email,
      role: 'viewer',
    });
    await issueDoc(user, 'SKU-12');
    await issueDoc(user, 'SKU-10');
    await issueDoc(other, 'JAR-1');

    const page = await open(user);
    await page.getByRole('radio', { name: /First company/ }).click();
    await button(page, 'Notifications, 3 unread').click();
    await see(page, 'Second company');
    await screenshots(page, 'notifications');
    await page.getByRole('button', { name: /SKU-12/ }).click();
    await page.getByRole('heading', { name: 'Coffee pouch' }).waitFor();
    await button(page, 'Back').click();
    await see(page, '2 unread');

    await page.getByRole('button', { name: /JAR-1/ }).click();
    await page.getByRole('heading', { name: 'Honey jar' }).waitFor();
    await button(page, 'Back').click();
    await page.getByRole('heading', { name: 'Second company' }).waitFor();

    await button(page, 'Notifications, 1 unread').click();
    await button(page, 'Mark all as read').click();
    await button(page, 'Mark all as read').waitFor({ state: 'detached' });
    assert.equal((await user.get('/notifications')).body.unreadCount, 0);
  });

  it('with push on, alerts to what is new, and a tap opens it and marks it read', async () => {
    const user = await server.workspace(SMALL_PORTFOLIO);
    await issueDoc(user, 'SKU-10');
    const prepare = (page) =>
      Promise.all([fakeNotifications(page, 'granted'), page.clock.install()]);
    const page = await open(user, { path: 'settings', prepare });
    await page.getByRole('switch', { name: 'Push notifications' }).click();
    await button(page, 'Send a test notification').click();
    await tapNotice(page, 'Test notification');
    await see(page, '1 unread');

    await issueDoc(user, 'SKU-12');
    const [{ title }] = await user.all('/notifications');
    await page.clock.fastForward(61_000);
    await tapNotice(page, title);
    await page.getByRole('heading', { name: 'Coffee pouch' }).waitFor();
    assert.deepEqual(await noticeTitles(page), ['Test notification', title]);
    await button(page, 'Back').click();
    await see(page, '1 unread');
  });

  it('keeps the chosen language across a restart, and tells the server', async () => {
    const user = await server.workspace();
    const page = await open(user, { path: 'settings' });
    await page.getByRole('button', { name: /Language/ }).click();
    await page.getByRole('radio', { name: 'English', checked: true }).waitFor();
    await screenshots(page, 'language');
    const told = page.waitForResponse('**/me');
    await page.getByRole('radio', { name: 'Polski' }).click();
    await told;
    await page.reload();
    await page.getByRole('radio', { name: 'Polski', checked: true }).waitFor();
    assert.equal((await user.get('/me')).body.locale, 'pl');
  });
});
