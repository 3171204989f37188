import assert from 'node:assert/strict';
import { it } from 'node:test';
import { atEnd } from '../testing/at-end.js';
import { startBystander, watchLock, workspaceUnderLoad } from '../testing/load.js';
import { describeOnBoth } from '../testing/storage.js';
import { fileWith } from '../testing/table-files.js';
import { until } from '../testing/until.js';

const SKUS = 100_000;
// More than a server has connections to PostgreSQL.
const WAITING_WRITES = 25;

const rows = Array.from({ length: SKUS }, (_, n) => `N${n},Jar ${n},A,DE,issued`);
const file = fileWith(['sku_code,sku_name,grade,markets,doc_state', ...rows].join('\n'));

describeOnBoth('an import of 100,000 SKUs', (engine) => {
  it('lets reads answer, and writes wait or be tried again', async (test) => {
    const server = await startBystander({ engine, env: { LOG_LEVEL: 'silent' } });
    const { admin, skuId, writes, assertKept } = await workspaceUnderLoad(server);
    const lock = await watchLock(server.env, admin.workspaceId);
    atEnd(test, () => lock.close().then(server.close));
    const skuCount = async () => (await admin.get('/workspaces')).body.items[0].skuCount;

    const importing = server.command([
      'import',
      'skus',
      file,
      '--workspace',
      admin.workspaceId,
      '--json',
    ]);
    await until(lock.isLocked);
    const sent = [...Array(WAITING_WRITES).fill(writes.sku), ...Object.values(writes)];
    const replies = sent.map((write) => write(server.url));
    let isWaiting = true;
    replies[0].then(() => (isWaiting = false));
    for (const path of ['/health', '/next-step', '/skus', `/skus/${skuId}`, '/supplier-requests'])
      assert.equal((await admin.get(path)).status, 200, path);
    assert.equal(await skuCount(), 1);
    assert.ok(isWaiting, 'The reads waited for the writes');

    const { json, stderr } = await importing;
    assert.equal(json?.created, SKUS, stderr);
    for (const [index, { status, body, headers }] of (await Promise.all(replies)).entries()) {
      if (status < 400) continue;
      assert.equal(status, 503);
      // The supplier's page says it in its own words.
      if (body.code) assert.ok(headers.has('retry-after') && /try again/.test(body.message));
      assert.ok((await sent[index](server.url)).status < 400);
    }
    assert.equal(await skuCount(), 1 + SKUS + WAITING_WRITES + 1);
    await assertKept(server.url);
  });
});
