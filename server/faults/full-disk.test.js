import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { sql } from 'kysely';
import { atEnd } from '../testing/at-end.js';
import { call } from '../testing/client.js';
import { MAIN, runCommand, spawnServer } from '../testing/command.js';
import { prepareEdits, sendDuringFault, SERVE } from '../testing/edits/index.js';
import { assertImportSurvives } from '../testing/edits/uploads.js';
import { startBystander, workspaceUnderLoad } from '../testing/load.js';
import { needsSmallDisk } from '../testing/needs.js';
import { mountSmallDisk } from '../testing/small-disk.js';
import { spooled, storageFor } from '../testing/storage.js';
import { csvFile } from '../testing/table-files.js';
import { until } from '../testing/until.js';

describe('a full disk', needsSmallDisk(), () => {
  let disk, bystander, server, workspace, edits, finishEdits;
  const writeAll = () =>
    Promise.all(Object.values(workspace.writes).map((write) => write(server.url)));
  const read = (route) => call(server.url, 'GET', route, { headers: workspace.admin.headers() });

  before(async () => {
    disk = mountSmallDisk(40_000);
    bystander = await startBystander({ env: { DATA_DIR: path.join(disk.folder, 'data') } });
    workspace = await workspaceUnderLoad(bystander);
    edits = await prepareEdits(bystander);
    // The log goes to the same disk, as it often does.
    const launcher = ['sh', '-c', 'exec "$@" 2>>"$DATA_DIR/log"', 'sh', process.execPath, MAIN];
    server = await spawnServer({
      args: SERVE,
      env: { ...bystander.env, LOG_LEVEL: 'debug' },
      launcher,
    });
    await writeAll();
    // Reading the upload takes room, which would come free later.
    const reading = bystander.context.db
      .selectFrom('uploads')
      .select('id')
      .where('state', '=', 'reading');
    await until(
      async () => !(await reading.executeTakeFirst()) && spooled(bystander.env).length === 0,
    );
    await sql`pragma wal_checkpoint(truncate)`.execute(bystander.context.db);
    disk.fill();
  });
  after(async () => {
    await server?.stop('SIGKILL');
    await bystander?.close();
    disk.unmount();
  });

  it('refuses each write and upload with the cause, and still serves what it has', async () => {
    const earlier = await read(`/skus/${workspace.skuId}`);
    const large = await workspace.writes.document(server.url, 5_000_000);
    for (const { status, body, headers } of [large, ...(await writeAll())]) {
      assert.equal(status, 503, headers.get('location'));
      if (body.code) assert.match(body.message, /disk is full/);
    }
    finishEdits = await sendDuringFault(edits, server.url);
    // A temporary file may outlast the refusal by a moment.
    await until(() => spooled(bystander.env).length === 0);
    assert.deepEqual((await read(`/skus/${workspace.skuId}`)).body, earlier.body);
    assert.equal((await read(`/files/${earlier.body.documents[0].fileKey}`)).status, 200);
  });

  it('fails an import and a backup with the cause', async () => {
    const file = csvFile('sku_code,sku_name', 'S1,Renamed');
    for (const args of [
      ['import', 'skus', file, '--workspace', workspace.admin.workspaceId],
      ['backup', path.join(disk.folder, 'backup.zip')],
    ]) {
      const { code, stderr } = await bystander.command(args);
      assert.equal(code, 1);
      assert.match(stderr, /disk is full/);
    }
    assert.deepEqual(await readdir(disk.folder), ['ballast', 'data']);
    assert.equal((await read(`/skus/${workspace.skuId}`)).body.name, 'Bottle S1');
  });

  it('takes writes again when there is room, with no restart', async () => {
    disk.free();
    for (const { status } of await writeAll()) assert.ok(status < 400);
    await workspace.assertKept(server.url);
    await finishEdits();
  });

  it('leaves nothing of an import from the website that it stops midway', async () => {
    await assertImportSurvives(bystander, server.url, { begin: disk.fill, end: disk.free });
    const { rows } = await sql`pragma integrity_check`.execute(bystander.context.db);
    assert.deepEqual(rows, [{ integrity_check: 'ok' }]);
  });

  it('stops a restore midway, which takes its files back', async (test) => {
    const backup = path.join((await storageFor(test)).DATA_DIR, 'backup.zip');
    assert.equal((await bystander.command(['backup', backup])).code, 0);
    // Room for the files, but not for the database as well.
    const small = mountSmallDisk(600);
    atEnd(test, small.unmount);
    const env = { DATA_DIR: path.join(small.folder, 'data') };
    const { code, stderr } = await runCommand(['restore', backup], { env });
    assert.equal(code, 1);
    assert.match(stderr, /disk is full/);
    const files = path.join(env.DATA_DIR, 'files');
    assert.ok(existsSync(files));
    const left = await readdir(files, { recursive: true, withFileTypes: true });
    assert.deepEqual(
      left.filter((entry) => entry.isFile()),
      [],
    );
  });
});
