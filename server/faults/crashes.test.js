import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { changePortfolio } from '../portfolio/change.js';
import { saveSkus } from '../portfolio/save-skus.js';
import { call, signedIn } from '../testing/client.js';
import { MAIN, spawnCommand, spawnServer } from '../testing/command.js';
import { needsPostgres } from '../testing/needs.js';
import { skuWith } from '../testing/requests.js';
import { startServer } from '../testing/server.js';
import { createStorage, describeOnBoth } from '../testing/storage.js';
import { csvFile } from '../testing/table-files.js';

const KILLS = 15;
const SKUS = 3000;

async function seeded(test, options) {
  const server = await startServer({ now: null, sandbox: false, ...options });
  test.after(server.close);
  return { server, env: server.env, admin: await server.workspace() };
}

const write = (url, user) =>
  call(url, 'POST', '/reminders', {
    headers: user.headers(),
    body: { title: randomUUID(), fireAt: '2090-01-01T00:00:00.000Z' },
  });

/** Sends a burst of writes, kills the process at the first reply, and gives the acknowledged ids. */
async function killWhileWriting(victim, user) {
  const writes = Array.from({ length: 12 }, () => write(victim.url, user).catch(() => null));
  await Promise.race(writes);
  await victim.stop('SIGKILL');
  const replies = (await Promise.all(writes)).filter(Boolean);
  assert.deepEqual([...new Set(replies.map(({ status }) => status))], [201]);
  return replies.map(({ body }) => body.id);
}

async function assertStored(user, ids) {
  const stored = (await user.all('/reminders')).map(({ id }) => id);
  for (const id of ids) assert.ok(stored.includes(id), `${id} was acknowledged and then lost`);
}

function importNaming(name, { workspaceId }) {
  const rows = Array.from({ length: SKUS }, (_, index) => `S${index},${name}`);
  return ['import', 'skus', csvFile('sku_code,sku_name', ...rows), '--workspace', workspaceId];
}

const namesIn = async ({ context }) =>
  (await context.db.selectFrom('skus').select('name').execute()).map(({ name }) => name);

describe('a crash', { concurrency: true }, () => {
  it('loses no acknowledged write', async (test) => {
    const { env, admin } = await seeded(test);
    const ids = [];
    for (let kill = 0; kill < KILLS; kill += 1)
      ids.push(...(await killWhileWriting(await spawnServer({ env }), admin)));
    await assertStored(admin, ids);
  });

  it('leaves no import half done', async (test) => {
    const { server, env, admin } = await seeded(test);
    const start = performance.now();
    assert.equal((await server.command(importNaming('First', admin))).code, 0);
    const duration = performance.now() - start;
    for (let kill = 0; kill < KILLS; kill += 1) {
      const child = spawnCommand(importNaming(`Round ${kill}`, admin), { env });
      const exited = once(child, 'exit');
      // The kills are spread over the length of an import. Any moment must be safe.
      await Promise.race([exited, delay((duration * (kill + 1)) / KILLS)]);
      child.kill('SIGKILL');
      await exited;
      const names = await namesIn(server);
      assert.deepEqual([names.length, new Set(names).size], [SKUS, 1]);
    }
  });

  it('of one of three servers, started together, loses nothing', needsPostgres(), async (test) => {
    const storage = await createStorage('postgres');
    const servers = await Promise.all([1, 2, 3].map(() => spawnServer(storage)));
    test.after(() => Promise.all(servers.map(({ stop }) => stop('SIGKILL'))));
    const { admin } = await seeded(test, { env: storage.env });
    test.after(storage.remove);
    const [victim, ...others] = servers;
    const user = await signedIn(others[0].url, admin);
    const [ids, ...replies] = await Promise.all([
      killWhileWriting(victim, user),
      ...others.flatMap(({ url }) => Array.from({ length: 20 }, () => write(url, user))),
    ]);
    for (const { status } of replies) assert.equal(status, 201);
    await assertStored(user, [...ids, ...replies.map(({ body }) => body.id)]);
  });
});

describe('a file that cannot grow, as on a full disk', () => {
  it('fails an import, and leaves the old data intact', async (test) => {
    const { server, admin } = await seeded(test);
    await server.save(admin.workspaceId, [skuWith('S1', [])]);
    const launcher = ['sh', '-c', 'ulimit -f 512; exec "$@"', 'sh', process.execPath, MAIN];
    const { code, stderr } = await server.command(importNaming('New', admin), { launcher });
    assert.equal(code, 1);
    assert.match(stderr, /storage|disk/);
    assert.deepEqual(await namesIn(server), ['Bottle S1']);
  });
});

describeOnBoth('an import in progress', (engine) => {
  it('lets reads answer, and writes wait or try again', async (test) => {
    const { server, env, admin } = await seeded(test, { engine });
    const other = await spawnServer({ env });
    try {
      let waiting;
      await changePortfolio(server.context, admin.workspaceId, async (change) => {
        await saveSkus(change, [skuWith('S1', [])]);
        waiting = write(other.url, admin);
        for (let read = 0; read < 5; read += 1) {
          const reply = await call(other.url, 'GET', '/skus', { headers: admin.headers() });
          assert.deepEqual([reply.status, reply.body.items], [200, []]);
        }
      });
      assert.ok([201, 503].includes((await waiting).status));
    } finally {
      await other.stop('SIGKILL');
    }
  });
});
