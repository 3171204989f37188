import assert from 'node:assert/strict';
import { it } from 'node:test';
import { QUIET_DAY } from '../server/testing/server.js';
import { button, describeInBrowser, screenshots, see, signOut } from './support/index.js';
import { fakeNotifications, noticeTitles, tapNotice } from './support/notifications.js';
import { SMALL_PORTFOLIO } from './support/records.js';

const MINUTE = 60_000;

describeInBrowser('reminders', ({ server, open }) => {
  // It is noon on 15 June 2027 in Brussels, on the server and on the device.
  async function openReminders(answer) {
    const user = await server.workspace(SMALL_PORTFOLIO);
    const prepare = (page) =>
      Promise.all([fakeNotifications(page, answer), page.clock.install({ time: QUIET_DAY })]);
    const page = await open(user, { path: 'reminders', prepare });
    await button(page, 'New reminder').click();
    await page.getByLabel('Title').fill('Call the mill');
    await page.getByLabel('Date', { exact: true }).fill('2027-06-15');
    await page.getByLabel('Time', { exact: true }).fill('13:00');
    return { page, user };
  }

  async function save(page) {
    await button(page, 'Save reminder').click();
    await button(page, 'Save reminder').waitFor({ state: 'detached' });
  }

  it('rings at the lead time, and a tap opens the linked SKU', async () => {
    const { page, user } = await openReminders('granted');
    await page.getByRole('radio', { name: '15 minutes before' }).click();
    await button(page, 'Link a SKU').click();
    await page.getByRole('searchbox').fill('zurek');
    await page.getByRole('button', { name: /Żurek jar/ }).click();
    await screenshots(page, 'reminder-form', ['small', 'phone', 'tablet']);
    await save(page);
    await see(page, '15 Jun 2027, 13:00');
    await screenshots(page, 'reminders');
    const [{ fireAt, leadMinutes, skuCode }] = await user.all('/reminders');
    assert.deepEqual([fireAt, leadMinutes, skuCode], ['2027-06-15T11:00:00.000Z', 15, 'SKU-10']);

    await page.clock.fastForward(40 * MINUTE);
    assert.deepEqual(await noticeTitles(page), []);
    await page.clock.fastForward(6 * MINUTE);
    await tapNotice(page, 'Call the mill');
    await page.getByRole('heading', { name: 'Żurek jar' }).waitFor();
  });

  it('refuses a time under 5 minutes ahead, then edits and deletes, with notifications denied', async () => {
    const { page, user } = await openReminders('denied');
    await page.getByLabel('Time', { exact: true }).fill('12:04');
    await button(page, 'Save reminder').click();
    await see(page, 'Choose a time at least 5 minutes from now.');
    await page.getByLabel('Time', { exact: true }).fill('14:00');
    await save(page);
    await see(page, /won’t ring on this device\.\s+Allow notifications in your browser/);
    await screenshots(page, 'reminders-denied');

    await page.getByRole('button', { name: /Call the mill/ }).click();
    await page.getByLabel('Title').fill('Check the labels');
    await button(page, 'Link a deadline').click();
    await page.getByRole('button', { name: /Harmonised material label/ }).click();
    await save(page);
    assert.equal((await user.all('/reminders'))[0].deadlineId, 'material-label');

    await page.getByRole('button', { name: /Check the labels/ }).click();
    await button(page, 'Delete reminder').click();
    await button(page, 'Delete').click();
    await see(page, 'No reminders yet');
    assert.deepEqual(await user.all('/reminders'), []);
  });

  it('keeps the input of a save that failed, and saves it once', async () => {
    const { page, user } = await openReminders('granted');
    const refusal = { status: 409, json: { code: 'too_many_reminders', message: 'No room left.' } };
    await page.route(`${server.url}/reminders`, (route) => route.fulfill(refusal), { times: 1 });
    await button(page, 'Save reminder').click();
    await see(page, 'No room left.');

    const replyIsLost = (route) => route.fetch().then(() => route.fulfill({ status: 504 }));
    await page.route(`${server.url}/reminders`, replyIsLost, { times: 1 });
    const lost = page.waitForResponse((response) => response.status() === 504);
    await button(page, 'Save reminder').click();
    await lost;
    await save(page);
    const titles = (await user.all('/reminders')).map(({ title }) => title);
    assert.deepEqual(titles, ['Call the mill']);
  });

  it('says when the lead time has passed, and offers a linked deadline’s date', async () => {
    const { page, user } = await openReminders('granted');
    await page.getByRole('radio', { name: '15 minutes before' }).click();
    await see(page, 'It rings at the lead time');
    await page.getByRole('radio', { name: '1 day before' }).click();
    await see(page, 'That lead time has already passed');

    await button(page, 'Link a deadline').click();
    await page.getByRole('button', { name: /Harmonised material label/ }).click();
    await screenshots(page, 'reminder-deadline');
    await page.getByRole('button', { name: /^Use the deadline’s date/ }).click();
    await see(page, 'It rings at the lead time');
    await save(page);
    const { date } = (await user.all('/deadlines')).find(({ id }) => id === 'material-label');
    assert.equal((await user.all('/reminders'))[0].fireAt.slice(0, 10), date);
  });

  it('changes only what was edited, from a list that is out of date', async () => {
    const { page, user } = await openReminders('granted');
    await save(page);
    await page.getByRole('button', { name: /Call the mill/ }).click();
    await page.getByLabel('Time', { exact: true }).fill('15:00');
    const [{ id }] = await user.all('/reminders');
    const elsewhere = { title: 'Call the printer', leadMinutes: 60, deadlineId: 'material-label' };
    const { body } = await user.patch(`/reminders/${id}`, elsewhere);
    await save(page);
    assert.deepEqual(await user.all('/reminders'), [
      { ...body, fireAt: '2027-06-15T13:00:00.000Z' },
    ]);
  });

  it('follows what is added and deleted elsewhere while the app is open', async () => {
    const { page, user } = await openReminders('granted');
    await save(page);
    await see(page, 'Call the mill');
    const [{ id, fireAt }] = await user.all('/reminders');
    await user.delete(`/reminders/${id}`);
    await user.post('/reminders', { title: 'Call the printer', fireAt });
    await page.clock.fastForward(2 * MINUTE);
    await see(page, 'Call the printer');
    await page.clock.fastForward(60 * MINUTE);
    await page.waitForFunction(() => window.notices.length > 0);
    assert.deepEqual(await noticeTitles(page), ['Call the printer']);
  });

  it('waits for a busy server, and saves by itself', async () => {
    const { page, user } = await openReminders('granted');
    const busy = { status: 503, json: { code: 'busy', message: 'Busy.' } };
    const isSave = (route) => route.request().method() === 'POST';
    let refusals = 1;
    await page.route(`${server.url}/reminders`, (route) =>
      isSave(route) && refusals-- > 0 ? route.fulfill(busy) : route.continue(),
    );
    await save(page);
    assert.equal((await user.all('/reminders')).length, 1);
  });

  it('no longer rings after sign-out', async () => {
    const { page } = await openReminders('granted');
    await save(page);
    await button(page, 'Back').click();
    await signOut(page);
    await page.clock.fastForward(90 * MINUTE);
    assert.deepEqual(await noticeTitles(page), []);
  });
});
