import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { createBucket, needsS3 } from '../testing/bucket.js';
import { signedIn } from '../testing/client.js';
import { runCommand, spawnServer } from '../testing/command.js';
import { addDocuments, skuByCode } from '../testing/documents.js';
import { needsPostgres } from '../testing/needs.js';
import { cap, newSupplier, skuWith } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { createStorage } from '../testing/storage.js';
import { fileWith } from '../testing/table-files.js';

async function repliesTo(user) {
  const sku = await skuByCode(user, 'S1');
  const { body: file } = await user.get(`/files/${sku.documents[0].fileKey}`);
  assert.equal(createHash('sha256').update(file).digest('hex'), sku.documents[0].sha256);
  const history = await user.all(`/skus/${sku.id}/history`);
  const { ruleId, affectedCount } = (await user.get('/next-step')).body;
  return { sku, history, ruleId, affectedCount, skus: await user.all('/skus') };
}

describe('backup and restore', { concurrency: true }, () => {
  const source = useServer({ now: null, sandbox: false });
  const cleanups = [];
  let admin, file, expected, syncToken;

  async function emptyStorage(engine) {
    const { env, remove } = await createStorage(engine);
    cleanups.push(remove);
    return env;
  }

  async function assertRestores(backup, env) {
    const restored = await runCommand(['restore', backup], { env });
    assert.equal(restored.code, 0, restored.stderr);
    const server = await spawnServer({ env });
    try {
      const user = await signedIn(server.url, admin);
      assert.deepEqual(await repliesTo(user), expected);
      assert.equal((await user.get(`/skus?since=${syncToken}`)).status, 410);
    } finally {
      await server.stop('SIGKILL');
    }
  }

  before(async () => {
    admin = await source.workspace([skuWith('S1', [cap(newSupplier())]), skuWith('S2', [])]);
    await addDocuments(source, admin, [{ sku_code: 'S1', kind: 'doc', issued_at: '2026-08-12' }]);
    expected = await repliesTo(admin);
    ({ syncToken } = (await admin.get('/skus')).body);
    file = path.join((await emptyStorage()).DATA_DIR, 'backup.zip');
    const made = await source.command(['backup', file]);
    assert.equal(made.code, 0, made.stderr);
  });
  after(() => Promise.all(cleanups.map((remove) => remove())));

  it('gives the same replies from SQLite', async () => assertRestores(file, await emptyStorage()));

  it(
    'gives the same replies from PostgreSQL and S3, and from a backup of those',
    { skip: needsPostgres().skip || needsS3().skip },
    async () => {
      const env = { ...(await emptyStorage('postgres')), ...(await createBucket()) };
      await assertRestores(file, env);
      const made = await runCommand(['backup', `${file}.second`], { env });
      assert.equal(made.code, 0, made.stderr);
      await assertRestores(`${file}.second`, await emptyStorage());
    },
  );

  it('never overwrites data', async () => {
    const { code, stderr } = await source.command(['restore', file]);
    assert.equal(code, 1);
    assert.match(stderr, /never overwrites/);
    assert.deepEqual(await repliesTo(admin), expected);
  });

  it('leaves nothing behind from a damaged file', async () => {
    const bytes = await readFile(file);
    bytes[bytes.indexOf('%PDF') + 100] ^= 1;
    const env = await emptyStorage();
    const { code, stderr } = await runCommand(['restore', fileWith(bytes)], { env });
    assert.equal(code, 1);
    assert.match(stderr, /does not match its checksum/);
    assert.deepEqual(await readdir(env.DATA_DIR), []);
  });
});

describe('a database from a newer release', () => {
  const server = useServer({ sandbox: false });

  it('is refused by the server', async () => {
    const { db } = server.context;
    const row = await db.selectFrom('migrations').selectAll().executeTakeFirst();
    await db
      .insertInto('migrations')
      .values({ ...row, name: '999-later' })
      .execute();
    const started = spawnServer({ env: server.env }).then(({ stop }) => stop());
    await assert.rejects(started, /newer/);
  });
});
