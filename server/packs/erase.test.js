import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { backUp } from '../backup/back-up.js';
import { withdrawDocument } from '../core/evidence/withdraw.js';
import { pruneFiles } from '../platform/files/ledger.js';
import { fillerPdf, holderOf, keyFor } from '../testing/backoffice.js';
import { addDocuments, skuByCode } from '../testing/documents.js';
import { packPath, unzip } from '../testing/packs.js';
import { postAnswer, workspaceWithCap } from '../testing/requests.js';
import { QUIET_DAY, useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

describeOnBoth("an erased document's bytes", (engine) => {
  const server = useServer({ engine });

  /** Hands out a pack, and gives a way to withdraw and erase a SKU's only document. */
  async function handedOut(admin) {
    await admin.get(packPath(await admin.all('/skus')));
    const office = holderOf(server, await keyFor(server, admin));
    return async (code) => {
      const [document] = (await skuByCode(admin, code)).documents;
      await withdrawDocument(server.context, document.id);
      assert.equal((await office.post(`/documents/${document.id}/erase-from-packs`)).status, 200);
      return document.fileKey;
    };
  }

  /** Whether a new backup has the file, and whether the store has it two days on. */
  async function keptIn(fileKey) {
    const { context } = server;
    const file = path.join(server.env.DATA_DIR, `${crypto.randomUUID()}.zip`);
    await backUp(context, file);
    await pruneFiles(context);
    context.clock.set(context.clock.instant(2 * 86_400_000));
    await pruneFiles(context);
    context.clock.set(QUIET_DAY);
    const backup = await unzip(await readFile(file));
    return [backup.has(`files/${fileKey}`), await context.files.has(fileKey)];
  }

  test('go once no SKU has them in use, and can be filed again', async () => {
    const admin = await server.workspace(['A', 'B'].map((code) => ({ code, name: 'Jar' })));
    const filing = { kind: 'dossier', content: fillerPdf() };
    await addDocuments(server, admin, [{ ...filing, sku_code: 'A, B' }]);
    const erase = await handedOut(admin);
    assert.deepEqual(await keptIn(await erase('A')), [true, true]);
    const fileKey = await erase('B');
    assert.deepEqual(await keptIn(fileKey), [false, false]);
    assert.equal((await skuByCode(admin, 'B')).documents[0].sha256, fileKey);

    await addDocuments(server, admin, [{ ...filing, sku_code: 'A', issued_at: '2026-01-01' }]);
    assert.deepEqual(await keptIn(fileKey), [true, true]);
    assert.deepEqual((await admin.get(`/files/${fileKey}`)).body, filing.content);
  });

  test('go also if a supplier uploaded them', async () => {
    const { admin, ask } = await workspaceWithCap(server);
    const { body: request } = await ask();
    await postAnswer(request.answerUrl, { heavy_metals: '12' }, { 'report.pdf': fillerPdf() });
    const office = holderOf(server, await keyFor(server, admin));
    await office.post(`/supplier-requests/${request.id}/accept`);
    const fileKey = await (await handedOut(admin))('S1');
    assert.deepEqual(await keptIn(fileKey), [false, false]);
    assert.equal((await admin.get(`/files/${fileKey}`)).status, 404);
  });
});
