import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { removeMember } from '../accounts/users.js';
import { withdrawDocument } from '../core/evidence/withdraw.js';
import { holderOf, keyFor } from '../testing/backoffice.js';
import { addDocuments, pdfSaying, skuByCode } from '../testing/documents.js';
import { startMailServer } from '../testing/mail-server.js';
import { unzip } from '../testing/packs.js';
import { QUIET_DAY, startServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { until } from '../testing/until.js';

const doc = (code, says, issued_at = '2026-01-01') => ({
  sku_code: code,
  kind: 'doc',
  says,
  issued_at,
});
const pathOf = (url) => new URL(url).pathname;
const filesOn = (page) => [...page.matchAll(/href="([^"]+\/files\/[^"]+)"/g)].map(([, to]) => to);

describeOnBoth('a customer link', (engine) => {
  let server, inbox;
  before(async () => {
    inbox = await startMailServer();
    server = await startServer({ engine, env: { SMTP_URL: inbox.url } });
  });
  after(async () => {
    await server.close();
    await inbox.close();
  });

  async function company(fields = {}) {
    await server.setClock(QUIET_DAY);
    const components = [{ name: 'Secret cap', supplier: { name: 'Secret Ltd' } }];
    const admin = await server.workspace([
      { code: 'A', name: 'Jar <b>', docState: 'issued', docValidUntil: '2027-08-31', components },
      { code: 'B', name: 'Tub', docState: 'expired' },
      { code: 'C', name: 'Secret tin', docState: 'issued' },
    ]);
    await addDocuments(server, admin, [
      ...['A', 'B', 'C'].map((code) => doc(code, `${code} one`)),
      { sku_code: 'A', kind: 'dossier' },
      { sku_code: 'A', kind: 'substance', component: 'Secret cap' },
    ]);
    const office = holderOf(server, await keyFor(server, admin));
    const made = await office.post('/links', {
      name: 'Secret deal',
      skuCodes: ['a', 'B'],
      ...fields,
    });
    assert.equal(made.status, 201);
    const visit = (path = '', headers) => server.anyone.get(pathOf(made.body.url) + path, headers);
    return { admin, office, link: made.body, visit };
  }

  test('shows what is in force, says where nothing is, and shows nothing else', async () => {
    const { link, visit, admin } = await company();
    assert.deepEqual([link.kinds, link.expiresOn], [['doc'], '2028-06-15']);
    const { body, headers } = await visit();
    assert.match(body, /Jar &lt;b&gt;.*Version 1.*Tub.*none in force/s);
    assert.doesNotMatch(body, /Secret|<script/);
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
    assert.equal(headers.get('cache-control'), 'no-store');
    assert.match((await visit('', { 'accept-language': 'de-AT' })).body, /Konformitätserklärung/);

    assert.equal(
      (await fetch(`${server.url}${pathOf(link.url)}/all.zip`, { method: 'HEAD' })).status,
      200,
    );
    assert.equal((await admin.all('/links'))[0].lastDownloadAt, null);
    const [only, ...others] = filesOn(body);
    assert.deepEqual(others, []);
    assert.deepEqual((await server.anyone.get(`/shared/${only}`)).body, await pdfSaying('A one'));
    const zip = await unzip((await visit('/all.zip')).body);
    assert.deepEqual([...zip.keys()], ['A/A_Declaration-of-Conformity_v1.pdf']);
    await until(async () =>
      (await admin.all('/links'))[0].lastDownloadAt?.startsWith('2027-06-15'),
    );

    await server.save(admin.workspaceId, [{ code: 'A', docValidUntil: '2027-08-15' }]);
    assert.match((await visit()).body, /valid until 15 August 2027/);
    await server.setClock('2027-08-16T10:00:00Z');
    assert.match((await visit()).body, /No document is in force/);
    assert.equal((await server.anyone.get(`/shared/${only}`)).status, 404);
  });

  test("gives no file outside its SKUs and kinds, and never a supplier's paper", async () => {
    const { admin, visit } = await company({ kinds: ['dossier', 'substance'] });
    const other = await company();
    const skus = [...['A', 'B', 'C'].map((c) => skuByCode(admin, c)), skuByCode(other.admin, 'A')];
    const given = [];
    for (const document of (await Promise.all(skus)).flatMap((sku) => sku.documents)) {
      assert.equal((await visit(`/files/${document.fileKey}`)).status, 404);
      if ((await visit(`/files/${document.id}`)).status !== 404) given.push(document.fileName);
    }
    assert.deepEqual(given, ['A_Technical-Dossier_v1.pdf']);
    assert.equal((await unzip((await visit('/all.zip')).body)).size, 1);
    assert.doesNotMatch((await visit()).body, /Secret/);
  });

  test('follows a renewal, and mails its contact at most once a day until they stop it', async () => {
    const to = `buyer-${engine}@example.com`;
    const { admin, visit, link } = await company({ contactEmail: to });
    const mailsAfter = async (work) => {
      await work;
      await server.context.jobs.runDue();
      return inbox.to(to);
    };
    const file = (...row) => addDocuments(server, admin, [doc(...row)]);
    assert.equal((await mailsAfter(file('C', 'C two', '2026-02-01'))).length, 0);

    const [first, ...more] = await mailsAfter(file('A', 'A two', '2026-02-01'));
    assert.match((await visit()).body, /Version 2/);
    assert.deepEqual(more, []);
    assert.match(first.text, /A · Jar <b>: .* version 1, is replaced by version 2/);
    assert.ok(first.text.includes(link.url));

    const { id } = (await skuByCode(admin, 'A')).documents.find(({ version }) => version === 2);
    const withdrawal = withdrawDocument(server.context, id, { workspaceId: admin.workspaceId });
    assert.equal((await mailsAfter(withdrawal)).length, 1);
    const [, second] = await mailsAfter(server.setClock('2027-06-16T10:00:00Z'));
    assert.match(second.text, /version 2, is withdrawn/);
    assert.equal((await mailsAfter(server.setClock('2027-06-17T10:00:00Z'))).length, 2);

    const stop = /\/shared\/stop\/\S+/.exec(second.text)[0];
    assert.ok(second.headers.get('list').unsubscribe.url.endsWith(stop));
    assert.match((await server.anyone.get(stop)).body, /<form method="post">/);
    assert.equal((await admin.all('/links'))[0].mailStoppedAt, null);
    assert.match((await server.anyone.post(stop, new URLSearchParams())).body, /been stopped/);
    assert.equal((await mailsAfter(file('A', 'A three', '2026-03-01'))).length, 2);
    assert.match((await visit()).body, /Version 3/);
  });

  test('is 404 at its old address, once revoked, and after its last day', async () => {
    const { office, link, visit, admin } = await company({ expiresOn: '2027-06-20' });
    const { body: renewed } = await office.post(`/links/${link.id}/address`);
    const statusOf = async (path = '') =>
      (await server.anyone.get(pathOf(renewed.url) + path)).status;
    assert.deepEqual([(await visit()).status, await statusOf()], [404, 200]);

    await server.setClock('2027-06-20T21:59:00Z');
    assert.equal(await statusOf(), 200);
    await server.setClock('2027-06-20T22:00:00Z');
    assert.deepEqual([await statusOf(), await statusOf('/all.zip')], [404, 404]);
    await office.patch(`/links/${link.id}`, { expiresOn: '2027-07-01' });
    assert.equal(await statusOf(), 200);

    assert.equal((await office.delete(`/links/${link.id}`)).status, 204);
    assert.deepEqual([await statusOf(), await statusOf('/all.zip')], [404, 404]);
    const [listed] = await admin.all('/links');
    assert.deepEqual([listed.state, listed.url], ['revoked', null]);
    assert.equal((await office.post(`/links/${link.id}/address`)).status, 409);
  });

  test('is refused with the field that is wrong', async () => {
    const { office } = await company();
    const wrong = [
      { name: ' ' },
      { skuCodes: [] },
      { skuCodes: ['A', 'Nope'] },
      { skuCodes: Array.from({ length: 201 }, (_, n) => `S${n}`) },
      { kinds: [] },
      { expiresOn: '2027-06-14' },
      { expiresOn: '2028-02-30' },
      { contactEmail: 'a@example.com, b@example.com' },
    ];
    for (const fields of wrong) {
      const { status, body } = await office.post('/links', {
        name: 'N',
        skuCodes: ['A'],
        ...fields,
      });
      assert.deepEqual([status, body.field], [400, Object.keys(fields)[0]]);
    }
    assert.equal((await office.get('/links')).body.items.length, 1);
  });

  test('is hidden from viewers, and admins are asked to look it over when a member leaves', async () => {
    const { admin } = await company();
    const { workspaceId } = admin;
    assert.equal((await (await server.member(workspaceId, 'viewer')).get('/links')).status, 403);
    const member = await server.member(workspaceId, 'member');
    assert.equal((await member.all('/links')).length, 1);
    await removeMember(server.context, { workspaceId, email: member.email });
    const [notice] = await admin.all('/notifications');
    assert.deepEqual([notice.title, notice.targetType], ['Look over the customer links', 'links']);
  });
});
