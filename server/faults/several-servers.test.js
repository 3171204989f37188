import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { atEnd } from '../testing/at-end.js';
import { holderOf, keyFor } from '../testing/backoffice.js';
import { createBucket, needsS3 } from '../testing/bucket.js';
import { call, PASSWORD, signedIn } from '../testing/client.js';
import { runCommand, spawnServer } from '../testing/command.js';
import {
  killUnderLoad,
  patiently,
  startBystander,
  workspaceUnderLoad,
  WRITES_OF_A_KIND,
} from '../testing/load.js';
import { startMailServer } from '../testing/mail-server.js';
import { needsPostgres } from '../testing/needs.js';
import { workspaceWithCap } from '../testing/requests.js';
import { createStorage, storageFor } from '../testing/storage.js';
import { until } from '../testing/until.js';

const DAY_MS = 86_400_000;
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));

it('commands that start together on an empty SQLite folder migrate it once', async (test) => {
  const env = await storageFor(test);
  const runs = await times(3, () => runCommand(['workspace', 'create', 'Dairy'], { env }));
  for (const { code, stderr } of runs) assert.equal(code, 0, stderr);
});

describe(
  'three servers, started together on an empty PostgreSQL database and bucket',
  { skip: needsPostgres().skip || needsS3().skip },
  () => {
    let database, folders, inbox, servers, bystander;
    const nth = (n) => servers[n % servers.length];

    before(async () => {
      [database, inbox] = [await createStorage('postgres'), await startMailServer()];
      const shared = { ...database.env, ...(await createBucket()), SMTP_URL: inbox.url };
      folders = await times(3, () => createStorage());
      servers = await times(3, (n) =>
        spawnServer({ args: ['serve', '--sandbox'], env: { ...shared, ...folders[n].env } }),
      );
      bystander = await startBystander({ env: database.env });
    });
    after(async () => {
      await Promise.all(servers.map(({ stop }) => stop('SIGKILL')));
      await Promise.all([bystander.close(), inbox.close()]);
      await Promise.all([database, ...folders].map(({ remove }) => remove()));
    });

    it('share their rate limits', async () => {
      const [{ email }, other] = [await bystander.workspace(), await bystander.workspace()];
      const login = (n, password) =>
        call(nth(n).url, 'POST', '/auth/login', { body: { email, password, deviceId: 'phone' } });
      for (let n = 0; n < 10; n += 1) assert.equal((await login(n, 'a guess')).status, 401);
      for (const { status } of await times(3, (n) => login(n, PASSWORD))) assert.equal(status, 429);

      const key = await keyFor(bystander, other);
      const joins = await times(15, (n) =>
        holderOf(nth(n), key).put(`/members/${email}`, { role: 'viewer', password: 'a guess' }),
      );
      const statuses = joins.map(({ status }) => status).sort();
      assert.deepEqual(statuses, [...Array(10).fill(409), ...Array(5).fill(429)]);
    });

    it('let a phone that syncs from any of them miss no change', async () => {
      const admin = await bystander.workspace();
      const key = await keyFor(bystander, admin);
      let isWriting = true;
      const writing = times(30, (n) =>
        holderOf(nth(n), key).put('/skus', { rows: [{ sku_code: `S${n}`, sku_name: 'Jar' }] }),
      ).finally(() => (isWriting = false));
      const seen = new Set();
      let query = '';
      async function sync(n) {
        const { body } = await call(nth(n).url, 'GET', `/skus${query}`, {
          headers: admin.headers(),
        });
        for (const { code } of body.items) seen.add(code);
        query = `?since=${body.syncToken}`;
      }
      for (let n = 0; isWriting; n += 1) await sync(n);
      await writing;
      await sync(0);
      assert.equal(seen.size, 30);
    });

    it('send each mail and do each piece of timed work once', async (test) => {
      const setClocks = (days) => {
        const body = { now: new Date(Date.now() + days * DAY_MS).toISOString() };
        return times(3, (n) => call(nth(n).url, 'POST', '/sandbox/clock', { body }));
      };
      atEnd(test, () => setClocks(0));
      const queued = bystander.context.db
        .selectFrom('mails')
        .select('id')
        .where('status', '=', 'queued');
      const companies = await times(4, () => workspaceWithCap(bystander));
      for (const { ask } of companies) await ask();
      for (const [days, mails] of [
        [0, 1],
        [8, 2],
        [15, 2],
      ]) {
        await setClocks(days);
        await until(async () => !(await queued.executeTakeFirst()));
        for (const { address } of companies) assert.equal(inbox.to(address).length, mails);
      }
      for (const { admin } of companies) {
        const notices = await (await signedIn(servers[0].url, admin)).all('/notifications');
        assert.equal(notices.filter(({ targetType }) => targetType === 'request').length, 1);
      }
    });

    it('lose nothing when one is killed under load', async () => {
      const { admin, skuId, writes, assertKept } = await workspaceUnderLoad(bystander, {
        rounds: WRITES_OF_A_KIND + 2,
      });
      const [victim, ...others] = servers;
      const [, ...replies] = await Promise.all([
        killUnderLoad(victim, writes, 'document'),
        ...others.flatMap(({ url }) => Object.values(writes).map((write) => patiently(write, url))),
      ]);
      for (const { status, body } of replies) assert.ok(status < 400, body.message ?? body);
      await assertKept(others[0].url);

      const get = (path) => call(others[1].url, 'GET', path, { headers: admin.headers() });
      const current = (await get(`/skus/${skuId}`)).body.documents.find(
        ({ status }) => status === 'current',
      );
      const { body: pack } = await get(`/evidence-pack?sku=${skuId}`);
      assert.ok(pack.includes((await get(`/files/${current.fileKey}`)).body));
      assert.ok(pack.includes(`${current.sha256}  `));
    });
  },
);
