import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { addDocuments } from '../testing/documents.js';
import { cap, newSupplier, postAnswer, skuWith, useMailingServer } from '../testing/requests.js';
import { QUIET_DAY } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

describeOnBoth('a campaign', (engine) => {
  const server = useMailingServer({ engine });

  /** Twelve suppliers who owe for two parts each, and one with no address. */
  async function company() {
    await server.setClock(QUIET_DAY);
    const suppliers = Array.from({ length: 12 }, (_, index) =>
      newSupplier({ name: `Supplier ${index + 10}` }),
    );
    const records = [...suppliers, { name: '=Silent' }].map((supplier, index) =>
      skuWith(`S${index}`, [cap(supplier), cap(supplier, { name: 'Seal', partCode: 'S-1' })]),
    );
    const admin = await server.workspace(records);
    const counts = async (name = 'Supplier 10') => {
      const one = (await admin.all('/suppliers')).find((supplier) => supplier.name === name);
      return [one.unaskedCount, one.waitingCount, one.overdueCount, one.reviewCount];
    };
    return {
      admin,
      suppliers,
      counts,
      run: (body) => admin.post('/supplier-requests/campaign', body),
    };
  }

  it('sends each supplier one mail, names those with no address, and repeats nothing', async () => {
    const { suppliers, run, counts } = await company();
    const id = randomUUID();
    const [first, second] = await Promise.all([run({ id }), run({ id })]);
    for (const { body } of [first, second, await run({ id })]) {
      assert.deepEqual([body.supplierCount, body.requestCount], [12, 24]);
      assert.deepEqual(
        body.skipped.map(({ name, reason }) => [name, reason]),
        [['=Silent', 'no_address']],
      );
    }
    assert.deepEqual([(await run({ id })).status, (await run()).body.requestCount], [200, 0]);
    for (const { contactEmail } of suppliers)
      assert.equal((await server.mailsTo(contactEmail)).length, 1);
    assert.deepEqual(
      [await counts(), await counts('=Silent')],
      [
        [0, 2, 0, 0],
        [2, 0, 0, 0],
      ],
    );
  });

  it("takes a selection, but no viewer, no stranger's supplier and no date out of range", async () => {
    const [{ admin, run }, other] = [await company(), await company()];
    const [, one] = await admin.all('/suppliers');
    const viewer = await server.member(admin.workspaceId, 'viewer');
    assert.equal((await viewer.post('/supplier-requests/campaign', {})).status, 403);
    assert.equal((await other.run({ supplierIds: [one.id] })).status, 404);
    for (const dueOn of ['2027-06-17', '2027-09-14', '2027-06-31'])
      assert.equal((await run({ dueOn })).status, 400);
    const { status, body } = await run({ supplierIds: [one.id], dueOn: '2027-06-18' });
    assert.deepEqual([status, body.supplierCount, body.skipped], [201, 1, []]);
    assert.equal((await admin.all('/supplier-requests'))[0].dueAt, '2027-06-18T21:59:59.000Z');
  });

  it('reminds in proportion to its time, and asks again after expiry', async () => {
    const { admin, suppliers, run, counts } = await company();
    const mails = async () => (await server.mailsTo(suppliers[0].contactEmail)).length;
    await run({ dueOn: '2027-07-25' });
    const sentBy = [];
    for (const day of ['07-04', '07-06', '07-19', '07-21', '07-26']) {
      await server.setClock(`2027-${day}T12:00:00Z`);
      sentBy.push(await mails());
    }
    assert.deepEqual(
      [sentBy, await counts()],
      [
        [1, 2, 2, 3, 3],
        [0, 0, 2, 0],
      ],
    );

    await addDocuments(server, admin, [
      { supplier: 'Supplier 10', part_code: 'S-1', kind: 'substance' },
    ]);
    assert.deepEqual(await counts(), [0, 0, 1, 0]);
    assert.equal((await run()).body.requestCount, 23);
    assert.deepEqual([await mails(), await counts()], [4, [0, 1, 0, 0]]);
  });

  it("shows in a supplier's detail and in the overview", async () => {
    const { admin, run, counts } = await company();
    await addDocuments(server, admin, [
      { supplier: 'Supplier 10', kind: 'substance', valid_until: '2027-07-01' },
    ]);
    await run();
    const request = (await admin.all('/supplier-requests')).find(
      (one) => one.supplierName === 'Supplier 10',
    );
    await postAnswer(request.answerUrl, { heavy_metals: '3' });
    assert.deepEqual(await counts(), [0, 1, 0, 1]);
    const { body } = await admin.get(`/suppliers/${request.supplierId}`);
    assert.deepEqual(
      body.parts.map(({ owedFields, lastDay }) => `${owedFields} ${lastDay}`),
      Array(2).fill('heavy_metals 2027-07-01'),
    );
    assert.deepEqual(
      body.evidence.map(({ partCount, standing }) => [partCount, standing]),
      [[2, 'current']],
    );
    const csv = String((await admin.get('/suppliers/overview', { 'accept-language': 'de' })).body);
    assert.match(csv, /'=Silent;;;0;2;0;0;2027-06-15\r\nSupplier 10;.*;;0;0;1;1;/);
  });
});
