import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { addDocuments, skuByCode } from '../server/testing/documents.js';
import { cap, newSupplier, postAnswer, skuWith } from '../server/testing/requests.js';
import { QUIET_DAY } from '../server/testing/server.js';
import { button, describeInBrowser, screenshots, see, shown } from './support/index.js';

describeInBrowser('the plan’s work', ({ server, open }) => {
  beforeEach(() => server.setClock(QUIET_DAY));

  const dialog = (page) => page.getByRole('dialog').or(page.getByRole('alertdialog')).last();
  const openRequests = (user) => user.all('/supplier-requests?state=open');

  /** A family of three with one lapsed DoC, and a SKU for each other kind of advisory. */
  async function company() {
    const supplier = newSupplier();
    const parts = (n) => [cap(supplier), cap(supplier, { name: 'Seal', partCode: `S-${n}` })];
    const admin = await server.workspace([
      ...[1, 2, 3].map((n) => skuWith(`JAM-${n}`, parts(n), { docValidUntil: '2027-03-31' })),
      skuWith('OIL', [cap(supplier)], { docValidUntil: '2027-06-30', grade: null }),
      skuWith('TEA', [cap(newSupplier({ name: 'Folien AG' }))], { docState: 'draft' }),
    ]);
    await addDocuments(server, admin, [
      { sku_code: 'JAM-1|JAM-2|JAM-3', kind: 'doc', issued_at: '2026-03-31' },
    ]);
    return admin;
  }

  async function askAbout(user, code, fields) {
    const [{ id: componentId, supplierId }] = (await skuByCode(user, code)).components;
    return (await user.post('/supplier-requests', { componentId, supplierId, fields })).body;
  }

  it('takes a member from Home to having asked a supplier in three taps, while rule 1 holds the card', async () => {
    const admin = await company();
    const page = await open(await server.member(admin.workspaceId, 'member'));
    await page
      .getByTestId('next-step')
      .getByText(/^Renew the Declaration/)
      .waitFor();

    await button(page, '2 suppliers owe data and have no open request').click();
    await button(page, 'Ask for everything').first().click();
    await screenshots(page, 'plan-ask', ['phone']);
    await button(dialog(page), 'Send request').click();

    await page.waitForURL(/requests\/./);
    const asked = await openRequests(admin);
    assert.deepEqual(asked.map(({ partCode }) => partCode).sort(), ['C-28', 'S-1', 'S-2', 'S-3']);
    await button(page, 'Back').click();
    await see(page, 'Waiting: 4');
  });

  it('shows the plan by its work, opens an item to its steps, and asks a supplier from it', async () => {
    const page = await open(await company(), { path: 'action-plan' });
    await see(page, 'Renew one Declaration of Conformity for 3 SKUs');
    await screenshots(page, 'plan-grouped');
    await button(page, 'See the 3 steps').click();
    await see(page, 'Renew the Declaration of Conformity for JAM-2');
    await screenshots(page, 'plan-item');

    await button(page, 'Back').click();
    await button(page, 'Ask for everything').first().click();
    await button(dialog(page), 'Send request').click();
    await page.waitForURL(/requests\/./);
    await button(page, 'Back').click();
    await see(page, '4 parts are waiting for an answer.');
  });

  it('keeps Home calm, with a result beyond a limit before all else', async () => {
    const admin = await company();
    await postAnswer((await askAbout(admin, 'TEA')).answerUrl, { heavy_metals: '140' });
    const page = await open(admin);
    await page.getByTestId('alarm').getByRole('alert').waitFor();
    await button(page, 'Show 3 more').scrollIntoViewIfNeeded();
    await screenshots(page, 'home-advisories');
    assert.equal(await shown(page, '1 SKU has no recyclability grade').count(), 0);
    await button(page, 'Show 3 more').click();
    await see(page, '1 SKU has no recyclability grade');

    await button(page, '1 supplier answer to review').click();
    await page.getByRole('tab', { name: 'To review', selected: true }).waitFor();
  });

  it('asks from rule 3, and replaces a request that left something out', async () => {
    const admin = await server.workspace([
      skuWith('OIL', [cap(newSupplier())], { foodContact: true }),
    ]);
    const page = await open(admin);
    const card = page.getByTestId('next-step');
    await button(card, 'Ask supplier').click();
    await page.getByRole('checkbox', { name: 'PFAS' }).click();
    await button(page, 'Send request').click();
    await page.waitForURL(/requests\/(?!new)/);
    await button(page, 'Back').click();

    await card.getByText(/leaves out: PFAS\./).waitFor();
    assert.equal(await card.getByText(/^Level/).count(), 0);
    await screenshots(page, 'home-partly-asked', ['phone']);
    await button(card, 'Cancel it and ask for everything').click();
    await button(dialog(page), 'Send request').click();
    await page.waitForURL(/requests\/./);
    const [{ fields }, ...others] = await openRequests(admin);
    assert.deepEqual([fields, others], [['heavy_metals', 'pfas'], []]);
    await button(page, 'Back').click();
    await button(card, 'Open the request').waitFor();
  });

  it('shows the level’s change on Home, and its history as a chart and in words', async () => {
    await server.setClock('2027-03-01T10:00:00Z');
    const codes = ['A', 'B', 'C', 'D', 'E'];
    const admin = await server.workspace(
      codes.map((code) => skuWith(code, [], code === 'A' && { docValidUntil: '2027-06-09' })),
    );
    for (const [sku_code, day] of [
      ['A', '04-10'],
      ['B|C|D', '05-25'],
      ['E', '06-02'],
    ]) {
      await server.setClock(`2027-${day}T10:00:00Z`);
      await addDocuments(server, admin, [{ sku_code, kind: 'substance' }]);
    }
    await server.setClock(QUIET_DAY);

    const page = await open(admin);
    await button(page, 'Up 60 points in 30 days').waitFor();
    await screenshots(page, 'home-progress');
    await button(page, 'Up 60 points in 30 days').click();
    await see(page, 'From 20% on 16 May 2027 to 80% on 15 Jun 2027. Lowest: 20%. Highest: 100%.');
    await see(page, 'Down 20 points');
    await page.getByRole('tab', { name: 'All' }).click();
    await see(page, /^From 0% on 1 Mar 2027/);
    await screenshots(page, 'level');
  });
});
