import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { withdrawDocument } from '../core/evidence/withdraw.js';
import { backUp } from '../backup/back-up.js';
import { openTracker } from '../open-tracker.js';
import { readConfig } from '../platform/config.js';
import { pruneFiles } from '../platform/files/ledger.js';
import { sha256Of } from '../platform/zip.js';
import { atEnd } from '../testing/at-end.js';
import { fillerPdf, holderOf, keyFor } from '../testing/backoffice.js';
import { runCommand } from '../testing/command.js';
import { addDocuments, pdfSaying, skuByCode } from '../testing/documents.js';
import { packPath, unzip } from '../testing/packs.js';
import { QUIET_DAY, useServer } from '../testing/server.js';
import { createStorage, describeOnBoth } from '../testing/storage.js';
import { until } from '../testing/until.js';
import { recordedZip } from './recorded.js';

const run = promisify(execFile);

describeOnBoth('the record of packs', (engine) => {
  const server = useServer({ engine });

  async function company(rows) {
    await server.setClock(QUIET_DAY);
    const admin = await server.workspace(
      ['A', 'B'].map((code) => ({ code, name: 'Jar', docState: 'issued' })),
    );
    await addDocuments(server, admin, rows);
    const documentOf = async (code, kind) =>
      (await skuByCode(admin, code)).documents.find((document) => document.kind === kind);
    const withdraw = ({ id }) =>
      withdrawDocument(server.context, id, { workspaceId: admin.workspaceId });
    return { admin, skus: await admin.all('/skus'), documentOf, withdraw };
  }
  const DOCUMENTS = [
    { sku_code: 'A, B', kind: 'doc', issued_at: '2026-01-01' },
    { sku_code: 'A, B', kind: 'dossier' },
  ];

  test('a pack comes back byte for byte, and says what has changed since', async () => {
    const { admin, skus, documentOf, withdraw } = await company(DOCUMENTS);
    const sent = await admin.get(`${packPath(skus, ['doc'])}&language=fr`);
    assert.doesNotMatch([...(await unzip(sent.body)).keys()].join(), /Dossier/);

    await withdraw(await documentOf('B', 'doc'));
    await addDocuments(server, admin, [
      { sku_code: 'A', kind: 'doc', says: 'Renewed', issued_at: '2027-01-01' },
    ]);
    for (const day of ['2027-06-20', '2027-06-25']) {
      await server.setClock(`${day}T10:00:00Z`);
      await pruneFiles(server.context);
    }

    const [pack, ...others] = await admin.all('/packs');
    assert.deepEqual(others, []);
    assert.deepEqual([pack.skuCount, pack.createdBy.email], [2, admin.email]);
    const again = await admin.get(`/packs/${pack.id}/file`);
    assert.deepEqual(again.body, sent.body);
    assert.match(again.headers.get('content-disposition'), /_2027-06-15\.zip/);
    assert.equal((await admin.all('/packs')).length, 1);

    const [a, b] = (await admin.get(`/packs/${pack.id}`)).body.skus;
    assert.equal(a.documents[0].title, 'Declaration of Conformity');
    assert.equal(a.documents[0].sha256, sha256Of(await pdfSaying('doc')));
    assert.deepEqual(
      a.changes.map(({ change, newVersion }) => [change, newVersion]),
      [['replaced', 2]],
    );
    assert.deepEqual(
      b.changes.map(({ change }) => change),
      ['withdrawn', 'flaw'],
    );
  });

  test('a pack comes back from a backup', async (t) => {
    const { admin, skus, documentOf, withdraw } = await company(DOCUMENTS);
    const sent = await admin.get(packPath(skus));
    await withdraw(await documentOf('A', 'dossier'));
    const [folder, storage] = [await mkdtemp(path.join(tmpdir(), 'pack-')), await createStorage()];
    atEnd(t, () => Promise.all([rm(folder, { recursive: true }), storage.remove()]));
    const backup = path.join(folder, 'backup.zip');
    await backUp(server.context, backup);
    await runCommand(['restore', backup], { env: storage.env });

    const restored = await openTracker(readConfig({ ...storage.env, LOG_LEVEL: 'error' }));
    const [{ id }] = await admin.all('/packs');
    const { stream } = await recordedZip(restored, admin.workspaceId, id);
    assert.deepEqual(await buffer(stream).finally(() => restored.close()), sent.body);
  });

  test("a viewer's pack is recorded, and only members and admins see that", async () => {
    const { admin, skus } = await company(DOCUMENTS);
    const viewer = await server.member(admin.workspaceId, 'viewer');
    const { syncToken } = (await admin.get('/skus')).body;
    assert.equal((await viewer.get(packPath(skus))).status, 200);
    const [{ id, createdBy }] = await admin.all('/packs');
    assert.equal(createdBy.email, viewer.email);
    const [event] = await admin.all(`/skus/${skus[0].id}/history`);
    assert.deepEqual([event.kind, event.detail.packId], ['pack_shared', id]);
    assert.equal(event.detail.author, createdBy.name);
    assert.equal((await admin.get('/skus')).body.syncToken, syncToken);

    const stranger = await server.workspace();
    for (const route of [`/packs/${id}`, `/packs/${id}/file`]) {
      assert.equal((await viewer.get(route)).status, 403);
      assert.equal((await stranger.get(route)).status, 404);
    }
    assert.equal((await viewer.get('/packs')).status, 403);
    const keptBy = async (user) =>
      (await user.post('/skus/details', { ids: [skus[0].id], history: true })).body.items[0]
        .history;
    assert.deepEqual((await keptBy(admin)).items[0], event);
    const seen = [await keptBy(viewer), await viewer.all(`/skus/${skus[0].id}/history`)];
    assert.doesNotMatch(JSON.stringify(seen), /pack_shared/);
  });

  test('erasing a misfiled document leaves its hash, and its rightful copy', async () => {
    const { admin, skus, documentOf, withdraw } = await company(DOCUMENTS);
    await admin.get(packPath(skus));
    const office = holderOf(server, await keyFor(server, admin));
    const misfiled = await documentOf('B', 'dossier');
    const erase = () => office.post(`/documents/${misfiled.id}/erase-from-packs`);
    assert.equal((await erase()).body.code, 'not_withdrawn');
    await withdraw(misfiled);
    assert.deepEqual((await erase()).body, { packCount: 1 });

    const [pack] = await admin.all('/packs');
    assert.match(pack.fileName, /_PARTLY-ERASED\.zip$/);
    const files = await unzip((await admin.get(`/packs/${pack.id}/file`)).body);
    const dossiers = [...files.keys()].filter((name) => name.includes('Dossier'));
    assert.deepEqual(dossiers, ['A/A_Technical-Dossier_v1.pdf']);
    assert.match(String(files.get('ERASED.txt')), new RegExp(`${misfiled.sha256}\tB/B_Technical`));
  });

  test('a lost file is named before a download begins, and nothing is recorded', async () => {
    const { admin, skus, documentOf } = await company([
      { sku_code: 'B', kind: 'dossier', content: fillerPdf() },
    ]);
    const { fileKey } = await documentOf('B', 'dossier');
    await server.context.files.remove(fileKey);
    for (const route of [packPath(skus), `/files/${fileKey}`]) {
      const { status, body } = await admin.get(route);
      assert.deepEqual([status, body.code], [410, 'file_lost']);
      assert.match(body.message, /B_Technical-Dossier_v1\.pdf/);
    }
    assert.deepEqual(await admin.all('/packs'), []);
  });

  test('a download that breaks off leaves no record', async () => {
    const { admin, skus } = await company([
      { sku_code: 'A, B', kind: 'dossier', content: fillerPdf(30_000_000) },
    ]);
    const response = await fetch(server.url + packPath(skus), { headers: admin.headers() });
    assert.equal((await admin.all('/packs')).length, 1);
    await response.body.cancel();
    await until(async () => (await admin.all('/packs')).length === 0);
    assert.doesNotMatch(JSON.stringify(await admin.all(`/skus/${skus[0].id}/history`)), /pack_/);
  });

  test('200 SKUs with long names arrive whole, and three readers agree', async (t) => {
    const long = (text) => text.padEnd(60, 'w');
    const codes = Array.from({ length: 200 }, (_, n) => long(`S${n}-`));
    const components = [{ name: long('Cap') }];
    const admin = await server.workspace(codes.map((code) => ({ code, name: 'Jar', components })));
    const all = { sku_code: codes.join(), issued_at: '2026-01-01' };
    await addDocuments(server, admin, [
      ...['doc', 'dossier', 'history'].map((kind) => ({ ...all, kind })),
      { ...all, kind: 'substance', component: long('Cap'), title: long('Report') },
    ]);
    const { body, headers } = await admin.get(packPath(await admin.all('/skus')));
    assert.equal(Number(headers.get('content-length')), body.length);
    const names = [...(await unzip(body)).keys()];
    assert.equal(names.length, 804);
    for (const name of names.slice(4)) assert.match(name, /^.{60}\/.{1,80}_v1[\w-]*\.pdf$/);
    assert.ok(names.every(({ length }) => length <= 150));

    const folder = await mkdtemp(path.join(tmpdir(), 'pack-'));
    atEnd(t, () => rm(folder, { recursive: true }));
    const zip = path.join(folder, 'pack.zip');
    await writeFile(zip, body);
    assert.match((await run('unzip', ['-tq', zip])).stdout, /No errors/);
    assert.match((await run('7zz', ['t', zip])).stdout, /Everything is Ok\s+Files: 804/);
    assert.equal((await run('python3', ['-m', 'zipfile', '-t', zip])).stdout, 'Done testing\n');
  });
});
