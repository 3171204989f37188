import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { holderOf, keyFor, uploadForm } from '../testing/backoffice.js';
import { PASSWORD, signedIn } from '../testing/client.js';
import { pdfSaying, skuByCode } from '../testing/documents.js';
import { postAnswer, workspaceWithCap } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

const statusOf = async (reply) => (await reply).status;

describeOnBoth('the back office', (engine) => {
  const server = useServer({ engine, now: null });
  const key = (...args) => server.command(['key', ...args, '--json']);

  async function company(options) {
    const workspace = await workspaceWithCap(server, options);
    return { ...workspace, website: holderOf(server, await keyFor(server, workspace.admin)) };
  }

  test("an operator's key creates workspaces and nothing else, until it is revoked", async () => {
    assert.equal((await key('create')).code, 1);
    const { json: issued } = await key('create', '--operator');
    const operator = holderOf(server, issued.key);
    const { status, body } = await operator.post('/workspaces', { name: 'New company' });
    assert.equal(status, 201);
    const website = holderOf(server, body.key);
    assert.equal(await statusOf(website.get('/next-step')), 200);
    assert.equal(await statusOf(website.get('/next-step', { 'x-workspace-id': 'other' })), 403);
    assert.equal(await statusOf(website.post('/workspaces', { name: 'Another' })), 403);
    assert.equal(await statusOf(operator.get('/next-step')), 403);

    const stored = await server.context.db.selectFrom('backOfficeKeys').selectAll().execute();
    assert.ok(!JSON.stringify(stored).includes(issued.key));
    await key('revoke', issued.id);
    assert.equal(await statusOf(operator.post('/workspaces', { name: 'Late' })), 401);
    const { items } = (await key('list')).json;
    assert.ok(items.find(({ id }) => id === issued.id).revokedAt);
  });

  test("members come and go, and an existing user's name and password stay", async () => {
    const [{ admin, website }, other] = [await company(), await company()];
    const [email, { workspaceId }] = ['quality@example.com', admin];
    const url = `/members/${email}`;
    assert.equal(await statusOf(website.put(url, { role: 'viewer' })), 400);
    const added = await website.put(url, { role: 'viewer', name: 'Quality', password: PASSWORD });
    const taken = await other.website.put(url, { role: 'admin', password: 'different' });
    assert.deepEqual([taken.status, taken.body.code], [409, 'account_exists']);
    assert.equal(await statusOf(other.website.put(url, { role: 'admin' })), 409);
    const again = await other.website.put(url, { role: 'admin', name: 'X', existingAccount: true });
    assert.deepEqual([added.body.isNewUser, again.body.isNewUser], [true, false]);
    const member = await signedIn(server.url, { email, workspaceId });
    assert.equal(member.user.displayName, 'Quality');
    assert.equal(await statusOf(member.get('/skus')), 200);
    assert.equal(await statusOf(website.delete(url)), 204);
    assert.equal(await statusOf(member.get('/skus')), 403);
    assert.equal(await statusOf(website.delete(url)), 404);
  });

  test('SKUs and volumes are imported all or none, and move the next step', async () => {
    const { admin, website } = await company();
    const jar = { sku_code: 'JAR', sku_name: 'Jar', markets: ['DE'], doc_state: 'expired' };
    const refused = await website.put('/skus', {
      rows: [jar, { ...jar, sku_code: 'B', grade: 'Z' }],
    });
    assert.deepEqual([refused.status, refused.body.problems[0].row], [400, 2]);
    assert.equal((await website.put('/skus', { rows: [jar], dryRun: true })).body.created, 1);
    assert.equal((await website.put('/skus', { rows: [jar] })).body.created, 1);
    const { body: step } = await website.get('/next-step');
    assert.equal(step.ruleId, 'expired-doc');
    assert.deepEqual(step, (await admin.get('/next-step')).body);

    const rows = [{ sku_code: 'jar', market: 'DE', year: 2026, units: 1200 }];
    assert.equal((await website.put('/volumes', { rows })).body.rows, 1);
    assert.equal(await statusOf(website.put('/skus', { rows: Array(10_001).fill(jar) })), 400);
  });

  test('a document is read from the upload, and never from a path', async () => {
    const { admin, website } = await company();
    const [pdf, fields] = [await pdfSaying('Sent'), { sku_code: 'S1', kind: 'dossier' }];
    const onDisk = path.join(server.env.DATA_DIR, 'private.pdf');
    await writeFile(onDisk, await pdfSaying('Private'));
    const send = (...form) => website.post('/documents', uploadForm(...form));
    assert.equal(await statusOf(send({ ...fields, file: onDisk })), 400);
    assert.equal(await statusOf(send(fields, 'not a PDF')), 400);
    assert.equal((await send({ ...fields, file: onDisk }, pdf, onDisk)).body.created, 1);
    assert.equal((await send(fields, pdf)).body.unchanged, 1);
    const [{ fileKey }] = (await skuByCode(admin, 'S1')).documents;
    assert.ok((await admin.get(`/files/${fileKey}`)).body.equals(pdf));
    assert.ok((await statusOf(send({ ...fields, title: 'a\0b', kind: 'substance' }, pdf))) < 500);
  });

  test('an upload that is cut short is refused', async () => {
    const { admin } = await company();
    const headers = {
      authorization: `Bearer ${await keyFor(server, admin)}`,
      'content-type': 'multipart/form-data; boundary=b',
    };
    const part = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF';
    for (const body of ['', '--b\r\nContent', part]) {
      const options = { method: 'POST', headers, body, signal: AbortSignal.timeout(10_000) };
      assert.equal(await statusOf(fetch(`${server.url}/backoffice/documents`, options)), 400);
    }
  });

  test("answers are reviewed with their own workspace's key alone", async () => {
    const [{ admin, website, ask }, other] = [await company(), await company()];
    const { body: request } = await ask();
    await postAnswer(request.answerUrl, { heavy_metals: '12' }, { 'a.pdf': await pdfSaying('A') });
    const url = `/supplier-requests/${request.id}`;
    const gaps = async () => (await skuByCode(admin, 'S1')).components[0].missingFields;
    assert.equal(await statusOf(other.website.post(`${url}/accept`)), 404);
    assert.equal(await statusOf(other.website.post(`${url}/reject`, { reason: 'No' })), 404);
    assert.equal(await statusOf(website.post(`${url}/accept`)), 200);
    assert.deepEqual(await gaps(), []);
    assert.equal(await statusOf(website.post(`${url}/reject`, { reason: 'Wrong article' })), 200);
    assert.deepEqual(await gaps(), ['heavy_metals']);
  });
});
