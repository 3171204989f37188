import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';
import { sql } from 'kysely';
import { offerSetup } from '../accounts/new-workspace.js';
import { atEnd } from '../testing/at-end.js';
import { PASSWORD } from '../testing/client.js';
import { spawnServer } from '../testing/command.js';
import { startBystander } from '../testing/load.js';
import { needsPostgres, needsSmallDisk } from '../testing/needs.js';
import { startRelay } from '../testing/relay.js';
import { mountSmallDisk } from '../testing/small-disk.js';
import { until } from '../testing/until.js';
import { openBrowser } from '../testing/website.js';

const FORM = { workspaceName: 'Dairy', name: 'Ida', email: 'ida@example.com', password: PASSWORD };

async function emptyServer(test, options) {
  const server = await startBystander(options);
  atEnd(test, server.close);
  return { server, link: new URL(await offerSetup(server.context)).pathname };
}

async function assertLinkStillWorks(server, link) {
  const users = server.context.db.selectFrom('users').select('email');
  assert.deepEqual(await users.execute(), []);
  const page = await openBrowser(server).open(link);
  assert.match((await page.submit('', FORM)).body, /<h1>Dairy<\/h1>/);
  assert.deepEqual(await users.execute(), [{ email: FORM.email }]);
}

describe('the first run leaves no half-made workspace', () => {
  it('on a full disk', needsSmallDisk(), async (test) => {
    const disk = mountSmallDisk(12_000);
    atEnd(test, disk.unmount);
    const env = { DATA_DIR: path.join(disk.folder, 'data'), LOG_LEVEL: 'silent' };
    const { server, link } = await emptyServer(test, { env });
    const page = await openBrowser(server).open(link);
    await sql`pragma wal_checkpoint(truncate)`.execute(server.context.db);
    disk.fill();
    assert.equal((await page.submit('', FORM)).status, 503);
    disk.free();
    await assertLinkStillWorks(server, link);
  });

  for (const [fault, strike] of Object.entries({
    'when the server is killed': ({ victim }) => victim.stop('SIGKILL'),
    'when the database goes away': ({ relay }) => relay.cut(),
  })) {
    it(fault, needsPostgres(), async (test) => {
      const { server, link } = await emptyServer(test, { engine: 'postgres' });
      const relay = await startRelay(server.env.DATABASE_URL);
      const victim = await spawnServer({ env: { ...server.env, DATABASE_URL: relay.url } });
      atEnd(test, () => victim.stop('SIGKILL'));
      const page = await openBrowser(victim).open(link);
      // The admin's membership comes after the user and the workspace, so the setup stops midway.
      await server.context.db.transaction().execute(async (trx) => {
        await sql`lock table memberships in exclusive mode`.execute(trx);
        const reply = page.submit('', FORM).catch(() => null);
        const waiting = sql`select 1 from pg_locks where not granted and relation = 'memberships'::regclass
          and database = (select oid from pg_database where datname = current_database())`;
        await until(async () => (await waiting.execute(trx)).rows.length > 0);
        await strike({ victim, relay });
        assert.notEqual((await reply)?.status, 200);
      });
      await assertLinkStillWorks(server, link);
    });
  }
});
