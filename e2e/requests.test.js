import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { addDocuments, pdfSaying, skuByCode } from '../server/testing/documents.js';
import { linkIn, startMailServer } from '../server/testing/mail-server.js';
import {
  cap,
  newSupplier,
  postAnswer,
  skuWith,
  workspaceWithCap,
} from '../server/testing/requests.js';
import { button, describeInBrowser, openTab, screenshots, see, shown } from './support/index.js';

const inbox = await startMailServer();

async function formPath(admin) {
  const { id, components } = await skuByCode(admin, 'S1');
  return `requests/new?componentId=${components[0].id}&skuId=${id}`;
}

describeInBrowser(
  'supplier requests',
  ({ server, open }) => {
    after(() => inbox.close());

    it('goes from asking, by mail and answer, to a higher level and a new next step', async () => {
      const part = { missingFields: ['heavy_metals', 'pfas', 'recycled_content'] };
      const { admin, address } = await workspaceWithCap(server, { skus: 2, part });
      await addDocuments(server, admin, [{ sku_code: 'S1, S2', kind: 'substance' }]);
      const app = await open(admin);
      await see(app, '0 of 2');
      await button(app, 'Ask supplier').click();
      await app.getByLabel('Message (optional)').fill('We need this for our technical file.');
      await screenshots(app, 'requests-form');
      await button(app, 'Send request').click();
      await see(app, 'Handed to the mail server');
      await screenshots(app, 'requests-sent');

      const supplier = await open(null, { javaScriptEnabled: false });
      await supplier.goto(linkIn(await inbox.mailTo(address)));
      await supplier.getByLabel('Heavy metals').fill('12,5');
      await supplier.getByLabel('Highest single PFAS').fill('<10');
      await supplier.getByLabel('Sum of targeted PFAS').fill('<100');
      await supplier.getByLabel('Total PFAS').fill('4');
      await supplier.getByLabel('Total fluorine').fill('80');
      await supplier.getByLabel('recycled content (%)').fill('30');
      const report = {
        name: 'Lab report.pdf',
        mimeType: 'application/pdf',
        buffer: await pdfSaying('Test results'),
      };
      await supplier.getByLabel('Attach evidence files').setInputFiles(report);
      await button(supplier, 'Send answer').click();
      await see(supplier, 'Give your name.');
      await supplier.getByLabel('Your name').fill('Quality desk');
      await button(supplier, 'Send answer').click();
      await see(supplier, 'Your answer was received');

      await app.reload();
      for (const text of [
        '12.5 mg/kg',
        '< 10 ppb',
        'Waiting for review',
        'Answered by Quality desk',
      ])
        await see(app, text);
      await shown(app, 'Lab report.pdf').click();
      await see(app, 'Test results');
      await app.goto('./');
      await see(app, 'Review the answer from Capsula Srl');

      const [{ id }] = await admin.all('/supplier-requests');
      assert.equal((await server.command(['request', 'accept', id])).code, 0);
      await app.reload();
      await see(app, '2 of 2');
      await shown(app, 'Review the answer').waitFor({ state: 'hidden' });
    });

    it('keeps the draft when a reply is lost, and sends only once', async () => {
      const { admin } = await workspaceWithCap(server);
      const page = await open(admin, { path: await formPath(admin) });
      const message = page.getByLabel('Message (optional)');
      await message.fill('x'.repeat(1001));
      await see(page, 'Use at most 1,000 characters.');
      await message.fill('Please include the test method.');

      await page.route('**/supplier-requests', (route) => route.fetch().then(() => route.abort()), {
        times: 1,
      });
      await button(page, 'Send request').click();
      await see(page, 'The server can’t be reached');
      assert.equal(await message.inputValue(), 'Please include the test method.');
      await button(page, 'Send request').click();
      await see(page, '14 days left');
      assert.equal((await admin.all('/supplier-requests')).length, 1);
    });

    it('changes the contact, asks for everything they owe, and cancels a part, then the rest', async () => {
      const { admin } = await workspaceWithCap(server, { supplier: { name: 'Silent Ltd' } });
      const other = newSupplier({ name: 'Würfel GmbH' });
      const parts = ['Lid', 'Tray', 'Sleeve'].map((name) =>
        cap(other, { name, partCode: `W-${name[0]}` }),
      );
      await server.save(admin.workspaceId, [skuWith('S2', parts)]);
      const page = await open(admin, { path: await formPath(admin) });
      await see(page, 'Silent Ltd has no email address.');
      assert.ok(await button(page, 'Send request').isDisabled());

      await shown(page, /^Change$/).click();
      await page.getByLabel('Search suppliers').fill('wurf');
      await screenshots(page, 'requests-suppliers');
      await page.getByRole('radio').click();
      await button(page, 'Ask for everything this supplier owes').click();
      await page.getByTestId('request').nth(2).waitFor();
      assert.match((await inbox.mailTo(other.contactEmail)).subject, /for 3 parts/);

      await shown(page, 'Tray · W-T').click();
      await button(page, 'Cancel request').click();
      await button(page.getByRole('dialog'), 'Cancel request').click();
      await button(page, 'Ask again').waitFor();
      await button(page, 'Back').click();
      await screenshots(page, 'requests-list');
      await page.getByRole('tab', { name: 'Open', exact: true }).click();
      await shown(page, 'Tray · W-T').waitFor({ state: 'hidden' });
      await shown(page, 'Lid · W-L').click();
      await button(page, 'Cancel all 2 in this mail').click();
      await button(page.getByRole('dialog'), 'Cancel all 2 in this mail').click();
      await button(page, 'Ask again').waitFor();
      assert.deepEqual(await admin.all('/supplier-requests?state=open'), []);
    });

    it('reads and searches offline, and says why it cannot send', async () => {
      const { admin, ask } = await workspaceWithCap(server, {
        part: { missingFields: ['heavy_metals', 'pfas', 'weight', 'Ink type'] },
        sku: { foodContact: true },
      });
      const inputs = {
        heavy_metals: '140',
        pfas_single: '<50',
        total_fluorine: '80',
        'weight-excuse': 'not_available',
        'weight-reason': 'Being retooled',
      };
      await postAnswer((await ask()).body.answerUrl, inputs);
      const page = await open(admin, { path: `sku/${(await skuByCode(admin, 'S1')).id}` });
      await see(page, 'Supplier requests');
      await button(page, 'Back').click();
      await openTab(page, 'More');
      await page.getByRole('button', { name: /^Requests/ }).click();
      await page.getByRole('searchbox', { name: 'Search part or supplier' }).waitFor();
      await see(page, 'Article 5 flag');
      await page.context().setOffline(true);

      await page.getByRole('searchbox').fill('bottle');
      await see(page, 'No requests here');
      await page.getByRole('searchbox').fill('capsula c-28');
      await page.getByTestId('request').click();
      for (const text of [
        'Fails the limit of 100 mg/kg',
        'above the limit of 25 ppb',
        'Being retooled',
        'Not answered',
      ])
        await see(page, text);
      await screenshots(page, 'requests-answer');
      await button(page, 'Ask again').click();
      await see(page, 'Requests can be sent only with a connection.');
      assert.ok(await button(page, 'Send request').isDisabled());
    });

    it('finds a request beyond the first page, also offline', async () => {
      const { admin, supplier, supplierId, ask } = await workspaceWithCap(server, {
        part: { name: 'Pump' },
      });
      await ask();
      const lids = Array.from({ length: 120 }, (_, index) =>
        cap(supplier, { name: 'Lid', partCode: `L-${index}` }),
      );
      await server.save(
        admin.workspaceId,
        lids.map((lid) => skuWith(lid.partCode, [lid])),
      );
      await admin.post('/supplier-requests/batch', { supplierId });
      let wholeCopy;
      const page = await open(admin, {
        path: 'requests',
        prepare(device) {
          wholeCopy = device.waitForResponse(/supplier-requests\?cursor=/);
        },
      });
      await (await wholeCopy).finished();
      await page.getByRole('searchbox').fill('pump');
      await see(page, 'Pump · C-28');

      await page.context().setOffline(true);
      await page.getByRole('searchbox').fill('pump c-28');
      await see(page, 'Offline');
      await shown(page, 'Pump · C-28').click();
      await see(page, 'Timeline');
    });

    it('lets a viewer read, but neither send, cancel nor see the link', async () => {
      const { admin, ask } = await workspaceWithCap(server);
      const { body } = await ask();
      const page = await open(await server.member(admin.workspaceId, 'viewer'), {
        path: `requests/${body.id}`,
      });
      await see(page, 'Timeline');
      assert.equal(await page.getByText(/Cancel request|Answer link/).count(), 0);
      await page.goto(`./${await formPath(admin)}`);
      await see(page, 'Viewers can’t send requests');
    });
  },
  { now: null, env: { SMTP_URL: inbox.url } },
);
