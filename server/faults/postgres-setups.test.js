import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { sql } from 'kysely';
import { changePortfolio } from '../core/change.js';
import { readConfig } from '../platform/config.js';
import { openDatabase } from '../platform/db/open-database.js';
import { atEnd } from '../testing/at-end.js';
import { runCommand } from '../testing/command.js';
import { watchLock } from '../testing/load.js';
import { needsPostgresPrograms, startPostgresServers } from '../testing/postgres-servers.js';
import { skuWith } from '../testing/requests.js';
import { startServer } from '../testing/server.js';
import { storageFor } from '../testing/storage.js';

describe('PostgreSQL as operators set it up', needsPostgresPrograms(), () => {
  let servers;
  const urlOf = ({ user = 'postgres', host = '127.0.0.1', port = servers.port, ...query } = {}) =>
    `postgres://${user}@${host}:${port}/postgres?${new URLSearchParams(query)}`;

  async function execute(statement, address, env) {
    const db = await openDatabase(readConfig({ DATABASE_URL: urlOf(address), ...env }), console);
    return (await statement.execute(db).finally(() => db.destroy())).rows;
  }
  const isEncrypted = async (...where) =>
    (await execute(sql`select ssl from pg_stat_ssl where pid = pg_backend_pid()`, ...where))[0].ssl;

  before(async () => {
    servers = await startPostgresServers([
      'hostssl all only_plain 127.0.0.1/32 reject',
      'hostnossl all only_tls 127.0.0.1/32 reject',
    ]);
    await execute(sql`create user only_plain; create user only_tls; create user powerless`);
    await execute(sql`revoke create on schema public from public`);
  });
  after(() => servers.close());

  it('is reached with TLS whenever it offers that, as by psql', async () => {
    assert.equal(await isEncrypted(), true);
    assert.equal(await isEncrypted({ sslmode: 'require' }), true);
    assert.equal(await isEncrypted({ sslmode: 'disable' }), false);
    assert.equal(await isEncrypted({}, { PGSSLMODE: 'disable' }), false);
    assert.equal(await isEncrypted({ sslmode: 'require' }, { PGSSLMODE: 'disable' }), true);
    assert.equal(await isEncrypted({ user: 'only_plain' }), false);
    assert.equal(await isEncrypted({ sslmode: 'allow' }), false);
    assert.equal(await isEncrypted({ sslmode: 'allow', user: 'only_tls' }), true);
    await assert.rejects(isEncrypted({ sslmode: 'require', port: servers.poolerPort }), /SSL/);
    await assert.rejects(isEncrypted({ sslmode: 'on' }), /sslmode must be one of/);
  });

  it('has its certificate checked as far as sslmode says', async () => {
    const [ours, other] = [{ sslrootcert: servers.rootCert }, { sslrootcert: servers.otherCert }];
    assert.equal(await isEncrypted({ ...ours, sslmode: 'verify-ca' }), true);
    assert.equal(await isEncrypted({ ...ours, sslmode: 'verify-full', host: 'localhost' }), true);
    await assert.rejects(isEncrypted({ ...ours, sslmode: 'verify-full' }), /does not match/);
    await assert.rejects(isEncrypted({ sslmode: 'verify-full', host: 'localhost' }), /self-signed/);
    for (const sslmode of ['require', 'verify-ca'])
      await assert.rejects(isEncrypted({ ...other, sslmode }), /certificate/);
    await assert.rejects(isEncrypted({ sslmode: 'verify-ca' }), /sslrootcert/);
  });

  it('works behind PgBouncer, where a wait for a lock still ends', async (test) => {
    const server = await startServer({
      env: { DATABASE_URL: urlOf({ port: servers.poolerPort }) },
    });
    const admin = await server.workspace([skuWith('S1', [])]);
    const lock = await watchLock(server.env, admin.workspaceId);
    atEnd(test, () => lock.close().then(server.close));
    assert.equal((await admin.all('/skus')).length, 1);
    assert.equal(await changePortfolio(server.context, admin.workspaceId, lock.isLocked), true);
    const { code, stderr } = await server.command(['backup', `${server.env.DATA_DIR}/backup.zip`]);
    assert.equal(code, 0, stderr);
  });

  it('names the fix for a user without rights, to an empty database or to tables', async (test) => {
    await execute(sql`create database empty`);
    const DATABASE_URL = urlOf({ user: 'powerless' });
    for (const url of [DATABASE_URL, DATABASE_URL.replace('/postgres?', '/empty?')]) {
      const env = { ...(await storageFor(test)), DATABASE_URL: url };
      const { code, stderr } = await runCommand(['workspace', 'list'], { env });
      assert.equal(code, 1);
      assert.match(stderr, /^The user in DATABASE_URL may not .* OWNER TO user\.\n$/);
    }
  });
});
