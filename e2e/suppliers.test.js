import assert from 'node:assert/strict';
import { after, beforeEach, it } from 'node:test';
import { addDocuments, skuByCode } from '../server/testing/documents.js';
import { startMailServer } from '../server/testing/mail-server.js';
import {
  askedAboutRange,
  cap,
  newSupplier,
  postAnswer,
  skuWith,
  workspaceWithCap,
} from '../server/testing/requests.js';
import { inDialog, receive } from './support/documents.js';
import { button, describeInBrowser, openTab, screenshots, see } from './support/index.js';

const NOW = '2027-06-15T09:00:00Z';
const inbox = await startMailServer();

const card = (page, name) => page.getByTestId('supplier').filter({ hasText: name });
const tick = (page, name) => page.getByRole('checkbox', { name: new RegExp(name) });
const oneSkuEach = (suppliers) =>
  suppliers.map((supplier, index) => skuWith(`S${index + 1}`, [cap(supplier)]));

async function formPath(admin) {
  const { id, components } = await skuByCode(admin, 'S1');
  return `requests/new?componentId=${components[0].id}&skuId=${id}`;
}

describeInBrowser(
  'suppliers',
  ({ server, open }) => {
    beforeEach(() => server.setClock(NOW));
    after(() => inbox.close());

    it('asks 60 suppliers in three taps from Home, and 60 mails arrive', async () => {
      const suppliers = Array.from({ length: 60 }, (_, index) =>
        newSupplier({ name: `Supplier ${index + 1}` }),
      );
      const admin = await server.workspace(oneSkuEach(suppliers));
      const page = await open(await server.member(admin.workspaceId, 'member'));
      await button(page, '60 suppliers owe data and have no open request').click();
      await button(page, 'Ask everyone').click();
      await button(page, 'Send to 60 suppliers').click();
      await see(page, 'Asked 60 suppliers');

      for (const { contactEmail } of suppliers) await inbox.mailTo(contactEmail);
      await server.context.jobs.runDue();
      assert.ok(suppliers.every(({ contactEmail }) => inbox.to(contactEmail).length === 1));
      await button(page, 'Done').click();
      await card(page, 'Waiting: 1').first().waitFor();
    });

    it('asks a selection by a chosen date, names who has no address, and sends once', async () => {
      const [wanted, spared] = ['Folien AG', 'Glassworks'].map((name) => newSupplier({ name }));
      const admin = await server.workspace(oneSkuEach([wanted, spared, { name: 'Silent Ltd' }]));
      const page = await open(admin, { path: 'suppliers/ask' });
      await see(page, 'no mail can go to: Silent Ltd');
      await tick(page, 'Glassworks').click();
      await page.getByLabel('Answer by').fill('2027-06-16');
      await button(page, 'Send to 1 supplier').click();
      await see(page, 'Choose a date 3 to 90 days ahead.');
      await page.getByLabel('Answer by').fill('2027-07-15');
      await page.getByLabel('Message (optional)').fill('For our technical file.');
      await screenshots(page, 'campaign');

      const loseReply = (route) => route.fetch().then(() => route.abort());
      await page.route('**/supplier-requests/campaign', loseReply, { times: 1 });
      await button(page, 'Send to 1 supplier').click();
      await button(page, 'Try again').click();
      await see(page, 'Asked 1 supplier');
      await screenshots(page, 'campaign-done', ['phone']);

      const requests = await admin.all('/supplier-requests');
      assert.deepEqual(
        requests.map(({ supplierName, dueAt }) => [supplierName, dueAt.slice(0, 10)]),
        [['Folien AG', '2027-07-15']],
      );
      assert.match((await inbox.mailTo(wanted.contactEmail)).text, /For our technical file/);
      await button(page, 'See the open requests').click();
      await see(page, '30 days left');
    });

    it('lists the worst first, also offline, shares the overview and asks again', async () => {
      const { admin, ask } = await workspaceWithCap(server, {
        supplier: newSupplier({ name: 'Zögernd GmbH' }),
      });
      await ask();
      const lapsing = cap(newSupplier({ name: 'Folien AG' }), { name: 'Film', partCode: 'F-1' });
      await server.save(admin.workspaceId, [skuWith('S2', [lapsing])]);
      const paper = { kind: 'substance', title: 'Resin', issued_at: '2026-07-21' };
      await addDocuments(server, admin, [
        { ...paper, sku_code: 'S2', component: 'Film', valid_until: '2027-07-20' },
      ]);
      await server.setClock('2027-07-01T09:00:00Z');
      const page = await open(admin, { path: 'more' });
      await button(page, 'Suppliers').click();
      await card(page, /Zögernd.*Overdue: 1/).waitFor();
      const topOf = async (name) => (await card(page, name).boundingBox()).y;
      assert.ok((await topOf('Zögernd')) < (await topOf('Folien')));
      await screenshots(page, 'suppliers');
      const { name, bytes } = await receive(page, button(page, 'Share the overview as CSV'));
      assert.equal(name, 'Suppliers_2027-07-01.csv');
      assert.match(bytes.toString(), /Zögernd GmbH/);

      await card(page, 'Folien').getByRole('button').first().click();
      await see(page, 'Owed: heavy metals');
      await screenshots(page, 'supplier', ['phone']);
      await page.context().setOffline(true);
      await openTab(page, 'Evidence');
      await page
        .getByRole('button', { name: /Resin.*Valid until 20 Jul 2027.*19 days/s })
        .waitFor();
      await screenshots(page, 'supplier-evidence', ['phone']);
      await button(page, 'Back').click();
      await page.getByRole('searchbox').fill('zogernd');
      await card(page, 'Folien').waitFor({ state: 'hidden' });

      await page.context().setOffline(false);
      await button(page, 'Ask everyone').click();
      await button(page, 'Send to 2 suppliers').click();
      await see(page, 'Asked 2 suppliers');
    });

    it('shows one answer for many parts as one row to review, and a late one as answered', async () => {
      const { admin, url } = await askedAboutRange(server, 3, ['heavy_metals']);
      await server.setClock('2027-07-01T09:00:00Z');
      await postAnswer(url, { part: [1, 2, 3], heavy_metals: '12' });
      const page = await open(admin, { path: 'requests?show=answered' });
      await see(page, 'One answer for 3 parts');
      await openTab(page, 'To review');
      assert.equal(await page.getByTestId('request').count(), 1);
      await page.getByTestId('request').click();
      await see(page, 'Other parts in this answer');
      assert.equal(await page.getByRole('button', { name: /tamper band.*CAP-/ }).count(), 2);
    });

    it('sends a request again, and says how it was then supplied another way', async () => {
      const { admin, ask, address } = await workspaceWithCap(server);
      const { id } = (await ask()).body;
      await inbox.mailTo(address);
      const page = await open(admin, { path: `requests/${id}` });
      await button(page, 'Send again').click();
      await inDialog(page, 'Send again').click();
      await see(page, /^Sent again by/);
      await inbox.mailTo(address, 2);

      await server.setClock('2027-06-16T09:00:00Z');
      await addDocuments(server, admin, [
        { sku_code: 'S1', kind: 'substance', component: 'Cap', issued_at: '2027-06-16' },
      ]);
      await page.reload();
      await see(page, 'A declaration that was filed covers what was asked.');
      await see(page, 'Came another way');
    });

    it('does not offer to ask for everything once a field is unticked', async () => {
      const part = { missingFields: ['weight'] };
      const { admin, supplier } = await workspaceWithCap(server, { part });
      await server.save(admin.workspaceId, [skuWith('S2', [cap(supplier, { partCode: 'C-2' })])]);
      const page = await open(admin, { path: await formPath(admin) });
      const everything = button(page, 'Ask for everything this supplier owes');
      await everything.waitFor();
      await tick(page, 'Weight').click();
      await everything.waitFor({ state: 'hidden' });
      await button(page, 'Send request').click();
      await see(page, '14 days left');
      assert.deepEqual((await admin.all('/supplier-requests'))[0].fields, ['heavy_metals']);
    });

    it('says first that an answer awaits review', async () => {
      const { admin, ask } = await workspaceWithCap(server);
      await postAnswer((await ask()).body.answerUrl, { heavy_metals: '12' });
      const page = await open(admin, { path: await formPath(admin) });
      await see(page, 'Capsula Srl has already answered about this part');
      await button(page, 'Send request').click();
      await see(page, 'Ask again before the review?');
      assert.equal((await admin.all('/supplier-requests')).length, 1);
      await inDialog(page, 'Ask again').click();
      await see(page, '14 days left');
    });

    it('lets a viewer read the list, but not ask', async () => {
      const { admin } = await workspaceWithCap(server);
      const viewer = await server.member(admin.workspaceId, 'viewer');
      const page = await open(viewer, { path: 'suppliers' });
      await card(page, 'To ask: 1').waitFor();
      assert.equal(await page.getByRole('button', { name: /^Ask / }).count(), 0);
      await page.goto('./suppliers/ask');
      await see(page, 'Viewers can’t send requests');
    });
  },
  { env: { SMTP_URL: inbox.url } },
);
