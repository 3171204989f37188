import assert from 'node:assert/strict';
import { it } from 'node:test';
import { skuWith } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

describeOnBoth('the details of SKUs with 500 components', (engine) => {
  const server = useServer({ engine });

  it('come in pages that leave none out', async () => {
    const parts = Array.from({ length: 500 }, (_, n) => ({ name: `Part ${n}` }));
    const admin = await server.workspace([...'ABCDE'].map((code) => skuWith(code, parts)));
    const ids = (await admin.all('/skus')).map(({ id }) => id);
    const page = async (cursor) => (await admin.post('/skus/details', { ids, cursor })).body;
    const first = await page();
    const second = await page(first.nextCursor);
    const codes = [first, second].map(({ items }) => items.map(({ code }) => code).join(''));
    assert.deepEqual([codes, second.nextCursor], [['ABC', 'DE'], null]);
  });
});
