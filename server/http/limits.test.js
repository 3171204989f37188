// The limits in docs/limits.md that no feature's own tests hold at their edge.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, it } from 'node:test';
import { crc32, deflateSync } from 'node:zlib';
import { createKey } from '../backoffice/keys.js';
import { SKU_COLUMNS } from '../imports/sku-columns.js';
import { readTable } from '../platform/tables/read-table.js';
import { sessionsDb } from '../platform/db/sessions-file.js';
import { hashSecret } from '../platform/ids.js';
import { fillerPdf, holderOf, keyFor, uploadForm } from '../testing/backoffice.js';
import { PASSWORD } from '../testing/client.js';
import { cap, newSupplier, postAnswer, skuWith, workspaceWithCap } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { fileWith, workbookWith } from '../testing/table-files.js';

const MEGABYTE = 2 ** 20;
const letters = (count) => 'x'.repeat(count);
const several = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** A whole PNG of one bit a pixel, which is far quicker to write by hand than to encode. */
function blankPng(width, height) {
  const word = (number) => Buffer.from(number.toString(16).padStart(8, '0'), 'hex');
  function chunk(type, ...data) {
    const content = Buffer.concat([Buffer.from(type), ...data]);
    return Buffer.concat([word(content.length - 4), content, word(crc32(content))]);
  }
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', word(width), word(height), Buffer.from([1, 0, 0, 0, 0])),
    chunk('IDAT', deflateSync(Buffer.alloc((1 + width / 8) * height))),
    chunk('IEND'),
  ]);
}

/** `send(amount)` must be taken at `most`, and refused at one more with a message that says so. */
async function assertEdge(most, send, cause = String(most)) {
  const within = await send(most);
  assert.ok(within.status < 400, JSON.stringify(within.body).slice(0, 500));
  const { status, body } = await send(most + 1);
  assert.ok([400, 413].includes(status), `${most + 1} gave ${status}`);
  assert.match((body.message ?? body).replace(/(?<=\d),(?=\d{3})/g, ''), new RegExp(cause));
}

describe('the limit on', () => {
  const server = useServer();
  let admin, website;
  before(async () => {
    admin = await server.workspace([skuWith('S1', [])]);
    website = holderOf(server, await keyFor(server, admin));
  });
  const putSkus = (rows) => website.put('/skus', { rows, dryRun: true });
  const row = (cells) => ({
    sku_code: 'N',
    sku_name: 'Jar',
    component: 'Lid',
    supplier: 'Lids',
    ...cells,
  });

  it('a JSON body and its nesting', async () => {
    const padded = (bytes) => ({ pad: letters(bytes - '{"pad":""}'.length) });
    await assertEdge(64 * 1024, (bytes) => admin.patch('/me', padded(bytes)), '64 KB');
    const nested = (depth) => (depth === 0 ? 1 : { inner: nested(depth - 1) });
    await assertEdge(32, (depth) => admin.patch('/me', nested(depth)));
  });

  it('an address with its headers', async () => {
    assert.equal((await admin.get(`/me?pad=${letters(15 * 1024)}`)).status, 200);
    assert.equal((await admin.get(`/me?pad=${letters(16 * 1024)}`)).status, 431);
  });

  it('names, and the title of a document', async () => {
    await assertEdge(200, (length) =>
      website.put('/members/named@example.com', {
        role: 'viewer',
        password: PASSWORD,
        name: letters(length),
      }),
    );
    const operator = holderOf(server, (await createKey(server.context, null)).key);
    await assertEdge(200, (length) => operator.post('/workspaces', { name: letters(length) }));
    const form = (title) => uploadForm({ sku_code: 'S1', kind: 'substance', title }, fillerPdf());
    await assertEdge(200, (length) => website.post('/documents', form(letters(length))));
  });

  it('the parts in one mail, and a reason for rejecting', async () => {
    const supplier = newSupplier();
    const records = several(2001, (n) => skuWith(`S${n}`, [cap(supplier, { partCode: `C${n}` })]));
    const buyer = await server.workspace(records);
    const [{ id: supplierId }] = await buyer.all('/suppliers');
    const { body } = await buyer.post('/supplier-requests/batch', { supplierId });
    assert.deepEqual([body.items.length, body.remaining], [2000, 1]);

    const { admin: asker, ask } = await workspaceWithCap(server);
    const { id, answerUrl } = (await ask()).body;
    await postAnswer(answerUrl, { heavy_metals: '12' });
    const reviewer = holderOf(server, await keyFor(server, asker));
    const reject = (length) =>
      reviewer.post(`/supplier-requests/${id}/reject`, { reason: letters(length) });
    assert.deepEqual([(await reject(1001)).status, (await reject(1000)).status], [400, 200]);
  });

  it("a reminder's lead time", () =>
    assertEdge(30 * 24 * 60, (leadMinutes) =>
      admin.post('/reminders', { title: 'Renew', fireAt: '2090-01-01T00:00:00Z', leadMinutes }),
    ));

  it('back-office rows', async () => {
    await assertEdge(10_000, (count) =>
      putSkus(several(count, (n) => ({ sku_code: n, sku_name: 'Jar' }))),
    );
    const { status, body } = await putSkus([row({ note: letters(10 * MEGABYTE) })]);
    assert.deepEqual([status, /10 MB/.test(body.message)], [413, true]);
  });

  it('imported text, lists and numbers', async () => {
    const lengths = {
      sku_code: 100,
      sku_name: 300,
      material: 300,
      supplier: 200,
      missing_fields: 200,
      qr_payload: 2000,
    };
    for (const [column, most] of Object.entries(lengths))
      await assertEdge(most, (length) => putSkus([row({ [column]: letters(length) })]));
    for (const [column, most] of Object.entries({ weight_g: 1e7, quantity: 1e6 }))
      await assertEdge(most, (amount) => putSkus([row({ [column]: amount })]));
    const lists = {
      markets: [250, 'DE'],
      gtin: [50, '2000000000008'],
      missing_fields: [50, 'pfas'],
    };
    for (const [column, [most, entry]] of Object.entries(lists))
      await assertEdge(most, (count) => putSkus([row({ [column]: Array(count).fill(entry) })]));
    await assertEdge(500, (count) => putSkus(several(count, () => row())));
    await assertEdge(1e12, (units) =>
      website.put('/volumes', { rows: [{ sku_code: 'S1', market: 'DE', year: 2026, units }] }),
    );
  });

  it('the problems that an import lists', async () => {
    const { body } = await putSkus(several(1005, (n) => row({ sku_code: `N${n}`, grade: 'Z' })));
    assert.equal(body.problems.length, 1000);
    assert.match(body.message, /1,004 more like it/);
  });

  it('a passport', async () => {
    const passport = (bytes) => `{"name": "Jar"}`.padEnd(bytes);
    const form = (bytes) => uploadForm({ sku_code: 'S1', kind: 'dpp' }, passport(bytes), 'a.json');
    await assertEdge(5 * MEGABYTE, (bytes) => website.post('/documents', form(bytes)), '5 MB');
  });

  it('SKUs named in one call, a label, a receipt and a password', async () => {
    const ids = (count) => several(count, () => randomUUID());
    await assertEdge(200, (count) => admin.post('/skus/details', { ids: ids(count) }));
    await assertEdge(5000, (count) => admin.post('/offline-size', { skuIds: ids(count) }));
    await assertEdge(7089, (length) => admin.get(`/skus/lookup?payload=${'1'.repeat(length)}`));
    const { productId } = (await admin.get('/courses')).body.items.find(({ owned }) => !owned);
    await assertEdge(32_000, (length) =>
      admin.post('/purchases/verify', { productId, receipt: 'sandbox:'.padEnd(length, 'x') }),
    );
    await assertEdge(1024, (length) =>
      website.put(`/members/${length}@example.com`, { role: 'viewer', password: letters(length) }),
    );
  });

  it('failed sign-ins for one account, and from one address', async () => {
    const db = sessionsDb(server.context);
    const { email } = await server.workspace();
    const login = (password) =>
      server.anyone.post('/auth/login', { email, password, deviceId: 'phone' });
    for (const [key, most] of [
      [`sign-in ${email}`, 100],
      ['sign-in from 127.0.0.1', 1000],
    ]) {
      await login('a guess');
      await db
        .updateTable('rateCounts')
        .set({ count: most - 1 })
        .where('key', '=', hashSecret(key))
        .execute();
      assert.equal((await login('a guess')).status, 401);
      assert.equal((await login(PASSWORD)).status, 429);
      await db.deleteFrom('rateCounts').execute();
    }
  });

  describe("a supplier's", () => {
    async function newLink() {
      const { ask } = await workspaceWithCap(server);
      const { answerUrl } = (await ask()).body;
      return (inputs, files) => postAnswer(answerUrl, { intent: 'save', ...inputs }, files);
    }
    const pdfs = (count) => Object.fromEntries(several(count, (n) => [`${n}.pdf`, fillerPdf()]));

    it('text and other contacts', async () => {
      const post = await newLink();
      for (const [input, most] of [
        ['comment', 1000],
        ['name', 120],
      ]) {
        const { status, body } = await post({
          intent: 'send',
          heavy_metals: '12',
          [input]: letters(most + 1),
        });
        assert.equal(status, 400);
        assert.match(body.replace('1,000', '1000'), new RegExp(`${most} characters`));
      }
      const statuses = [];
      for (let n = 0; n < 6; n += 1)
        statuses.push(
          (
            await post({
              intent: 'refer',
              contactName: 'Desk',
              contactEmail: `${n}@capsula.example`,
            })
          ).status,
        );
      assert.deepEqual(statuses, [...Array(5).fill(303), 400]);
    });

    it('files, at a time and on one link', async () => {
      const [post, other] = [await newLink(), await newLink()];
      await assertEdge(10, (count) => other({}, pdfs(count)));
      for (let round = 0; round < 5; round += 1)
        assert.equal((await post({}, pdfs(10))).status, 303);
      assert.equal((await post({}, pdfs(1))).status, 400);

      const { db } = server.context;
      await db.deleteFrom('answerFiles').execute();
      await other({}, pdfs(1));
      await db
        .updateTable('answerFiles')
        .set({ bytes: 200 * MEGABYTE - fillerPdf().length })
        .execute();
      assert.equal((await other({}, pdfs(1))).status, 303);
      assert.equal((await other({}, pdfs(1))).status, 400);
    });

    it('picture that is small on disk and huge unpacked', async () => {
      const post = await newLink();
      const picture = blankPng(11_000, 11_000);
      assert.ok(picture.length < MEGABYTE);
      const { status, body } = await post({}, { 'scan.png': picture });
      assert.deepEqual([status, /120 megapixels/.test(body)], [400, true]);
      assert.equal((await post({}, { 'scan.png': blankPng(4960, 7016) })).status, 303);
    });
  });

  it("a workbook's parts and styles, and the rows above a header", async () => {
    const read = (content) => readTable({ path: fileWith(content) }, SKU_COLUMNS);
    const parts = Object.fromEntries(several(5000, (n) => [`${n}.xml`, '']));
    await assert.rejects(read(await workbookWith('', '', parts)), /5,000 parts/);
    const styles = `<styleSheet><cellXfs>${'<xf numFmtId="0"/>'.repeat(65_537)}</cellXfs></styleSheet>`;
    await assert.rejects(read(await workbookWith('', '', { 'xl/styles.xml': styles })), /65,536/);
    const titled = (count) => `${'Title\n'.repeat(count)}sku_code,sku_name\nN,Jar\n`;
    assert.equal((await read(titled(50))).rows.length, 1);
    await assert.rejects(read(titled(51)), /sku_code/);
  });
});
