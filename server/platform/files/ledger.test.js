import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { it } from 'node:test';
import { uploadForm } from '../../testing/backoffice.js';
import { skuByCode } from '../../testing/documents.js';
import { smallPhoto } from '../../testing/every-route.js';
import { skuWith } from '../../testing/requests.js';
import { useServer } from '../../testing/server.js';
import { describeOnBoth, storedKeys } from '../../testing/storage.js';
import { pruneFiles } from './ledger.js';

describeOnBoth('a stored file', (engine) => {
  const server = useServer({ engine });
  const isStored = async (fileKey) => (await storedKeys(server.context)).includes(fileKey);

  function pruneAfter(hours, context = server.context) {
    context.clock.set(context.clock.instant(hours * 3_600_000));
    return pruneFiles(context);
  }

  async function photographed() {
    const admin = await server.workspace([skuWith('S1', [])]);
    const { id } = await skuByCode(admin, 'S1');
    const { body } = await admin.post(`/skus/${id}/photos`, uploadForm({}, await smallPhoto()));
    return { fileKey: body.fileKey, remove: () => admin.delete(`/photos/${body.id}`) };
  }

  it('goes a day after the last row that points to it, in any workspace', async () => {
    const [mine, theirs] = [await photographed(), await photographed()];
    assert.equal(mine.fileKey, theirs.fileKey);
    await mine.remove();
    for (const hours of [0, 25]) await pruneAfter(hours);
    assert.ok(await isStored(mine.fileKey));
    await theirs.remove();
    for (const hours of [0, 23]) await pruneAfter(hours);
    assert.ok(await isStored(mine.fileKey), 'a running backup may still need it');
    await server.setClock(server.context.clock.instant(2 * 3_600_000));
    assert.ok(!(await isStored(mine.fileKey)));
  });

  it('gets a new day when the same bytes are stored again', async () => {
    const put = () => server.context.files.put(Buffer.from('again'));
    const { fileKey } = await put();
    for (const hours of [0, 23]) await pruneAfter(hours);
    await put();
    await pruneAfter(2);
    assert.ok(await isStored(fileKey));
  });

  it('is there after an upload that arrives while it is being removed', async () => {
    const { files, db } = server.context;
    const { fileKey } = await files.put(Buffer.from('racing'));
    await pruneAfter(0);
    let upload;
    async function remove(key) {
      if (key === fileKey) {
        upload = files.put(Buffer.from('racing'));
        // Gives an upload that failed to wait the time to finish first.
        for (let turn = 0; turn < 20; turn += 1) {
          await storedKeys(server.context);
          await db.selectFrom('storedFiles').selectAll().execute();
        }
      }
      await files.remove(key);
    }
    await pruneAfter(25, { ...server.context, files: { remove } });
    await upload;
    assert.equal(await text(await files.read(fileKey)), 'racing');
  });

  it('is left alone by a database that did not store it', async () => {
    const { fileKey } = await server.context.files.put(Buffer.from('of another database'));
    await server.context.db.deleteFrom('storedFiles').execute();
    for (const hours of [0, 25]) await pruneAfter(hours);
    assert.ok(await isStored(fileKey));
  });
});
