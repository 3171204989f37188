import assert from 'node:assert/strict';
import { it } from 'node:test';
import { cap, newSupplier, postAnswer, skuWith, workspaceWithCap } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

describeOnBoth('a row of the list', (engine) => {
  const server = useServer({ engine });

  it('names its suppliers and part codes, and syncs a change of them in under 2 KB', async () => {
    const [capsula, glassworks] = [newSupplier(), newSupplier({ name: 'Glassworks' })];
    const parts = (lid) => [
      cap(glassworks, { name: 'Jar', partCode: 'J-1' }),
      cap(capsula, { name: 'Seal', partCode: null }),
      cap(capsula, { name: 'Lid', partCode: lid }),
      { name: 'Label' },
    ];
    const admin = await server.workspace([skuWith('S1', parts('L-1')), skuWith('S2', [])]);
    const { body: before } = await admin.get('/skus');
    const sources = ({ code, suppliers, partCodes }) => [code, suppliers, partCodes];
    assert.deepEqual(before.items.map(sources).sort(), [
      ['S1', ['Capsula Srl', 'Glassworks'], ['J-1', 'L-1']],
      ['S2', [], []],
    ]);

    await server.save(admin.workspaceId, [skuWith('S1', parts('L-2'))]);
    const { body } = await admin.get(`/skus?since=${before.syncToken}`);
    assert.deepEqual(body.items.map(sources), [
      ['S1', ['Capsula Srl', 'Glassworks'], ['J-1', 'L-2']],
    ]);
    assert.ok(Buffer.byteLength(JSON.stringify(body)) < 2000);
  });

  it('brings a result beyond a limit to every SKU with the part, at the next sync', async () => {
    const { admin, ask } = await workspaceWithCap(server, { skus: 2 });
    const { answerUrl } = (await ask()).body;
    const { body: before } = await admin.get('/skus');
    assert.equal(before.items[0].breach, null);
    await postAnswer(answerUrl, { heavy_metals: '140' });

    const { body } = await admin.get(`/skus?since=${before.syncToken}`);
    const facts = body.items.map(({ breach }) => [breach.part, breach.value, breach.limit]);
    assert.deepEqual(facts, Array(2).fill(['Cap', 140, 100]));
  });
});
