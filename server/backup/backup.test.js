import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { atEnd } from '../testing/at-end.js';
import { createBucket, needsS3 } from '../testing/bucket.js';
import { call, signedIn } from '../testing/client.js';
import { runCommand, spawnServer } from '../testing/command.js';
import { addDocuments, skuByCode } from '../testing/documents.js';
import { sha256Of, startBystander, workspaceUnderLoad } from '../testing/load.js';
import { needsPostgres } from '../testing/needs.js';
import { cap, newSupplier, skuWith } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { createStorage, describeOnBoth, storageFor } from '../testing/storage.js';
import { fileWith } from '../testing/table-files.js';
import { backUp } from './back-up.js';

async function repliesTo(user) {
  const sku = await skuByCode(user, 'S1');
  const { body: file } = await user.get(`/files/${sku.documents[0].fileKey}`);
  assert.equal(sha256Of(file), sku.documents[0].sha256);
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
      const { refreshToken } = admin;
      const refreshed = await call(server.url, 'POST', '/auth/refresh', { body: { refreshToken } });
      assert.equal(refreshed.status, 200);
      const user = await signedIn(server.url, admin);
      assert.deepEqual(await repliesTo(user), expected);
      assert.equal((await user.get(`/skus?since=${syncToken}`)).status, 410);
    } finally {
      await server.stop('SIGKILL');
    }
  }

  before(async () => {
    admin = await source.workspace([
      skuWith('S1', [cap(newSupplier())]),
      { code: 'S2', name: 'Jar\u2028and\u2029lid' },
    ]);
    await addDocuments(source, admin, [{ sku_code: 'S1', kind: 'doc', issued_at: '2026-08-12' }]);
    expected = await repliesTo(admin);
    assert.match(JSON.stringify(expected), /\u2028/);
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

describeOnBoth('a backup of a server at work', (engine) => {
  it('holds one moment, with all its files, or is not made', async (test) => {
    const source = await startBystander({ engine });
    atEnd(test, source.close);
    const { admin, writes, assertKept } = await workspaceUnderLoad(source);
    for (const write of Object.values(writes)) await write(source.url);
    const { DATA_DIR: folder } = await storageFor(test);
    const file = path.join(folder, 'backup.zip');
    let isRunning = true;
    const running = backUp(source.context, file).finally(() => (isRunning = false));
    while (isRunning)
      await Promise.all([writes.sku(source.url), writes.document(source.url, 2000)]);
    await running;
    await assertKept(source.url);

    const storage = { env: await storageFor(test) };
    assert.equal((await runCommand(['restore', file], storage)).code, 0);
    const copy = await startBystander(storage);
    atEnd(test, copy.close);
    const user = await signedIn(copy.url, admin);
    const [{ skuCount }] = await user.all('/workspaces');
    assert.equal((await user.all('/skus')).length, skuCount);
    const { documents } = await skuByCode(user, 'S1');
    for (const { fileKey } of documents)
      assert.equal(sha256Of((await user.get(`/files/${fileKey}`)).body), fileKey);

    const [{ fileKey }] = documents;
    await writeFile(path.join(source.env.DATA_DIR, 'files', fileKey.slice(0, 2), fileKey), 'rot');
    await assert.rejects(backUp(source.context, `${file}.2`), /missing or damaged/);
    assert.deepEqual(await readdir(folder), ['backup.zip']);
    const partial = await backUp(source.context, `${file}.2`, { despiteDamage: true });
    assert.deepEqual(partial.damaged, [fileKey]);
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
