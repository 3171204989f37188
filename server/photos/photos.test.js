import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';
import sharp from 'sharp';
import { removeMember } from '../accounts/users.js';
import { setArchived } from '../core/skus/archive.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

const blank = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } });
const small = await blank().jpeg().toBuffer();

describeOnBoth('photos', (engine) => {
  const server = useServer({ engine });

  async function setUp() {
    const admin = await server.workspace([{ code: 'TRAY-1', name: 'Tray' }]);
    const path = `/skus/${(await admin.all('/skus'))[0].id}`;
    function upload(bytes, fields = {}, user = admin) {
      const form = new FormData();
      form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      return user.post(`${path}/photos`, form);
    }
    const stored = async ({ body }) => sharp((await admin.get(`/files/${body.fileKey}`)).body);
    const listed = async () => (await admin.get(path)).body.photos;
    return { admin, path, upload, stored, listed };
  }

  it('are stored upright, resized and without their location', async () => {
    const { upload, stored, listed } = await setUp();
    const sideways = blank(3000, 1500)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withMetadata({ orientation: 6 });
    const fields = { caption: ' Lid ', takenAt: '2027-06-01T10:00:00+02:00' };
    const reply = await upload(await sideways.jpeg().toBuffer(), fields);
    assert.equal(reply.status, 201);
    assert.deepEqual([reply.body.caption, reply.body.takenAt], ['Lid', '2027-06-01T08:00:00.000Z']);
    const { width, height, exif } = await (await stored(reply)).metadata();
    assert.deepEqual([width, height, exif], [1024, 2048, undefined]);
    assert.match(reply.body.fileName, /^TRAY-1_Photo_\w{8}\.jpg$/);
    assert.deepEqual(await listed(), [reply.body]);
  });

  it('may be HEIC that is labelled JPEG', async () => {
    const { upload, stored } = await setUp();
    const image = await stored(
      await upload(await readFile(new URL('red-blue.heic', import.meta.url))),
    );
    assert.equal((await image.metadata()).format, 'jpeg');
    const [red, , blue] = await image.raw().toBuffer();
    assert.ok(red > 200 && blue < 50);
  });

  it('keep the primary image of a HEIC, which need not be its first', async () => {
    const { upload, stored } = await setUp();
    const redThenBlue = await readFile(new URL('blue-is-primary.heic', import.meta.url));
    const [red, , blue] = await (await stored(await upload(redThenBlue))).raw().toBuffer();
    assert.ok(red < 50 && blue > 200);
  });

  it('are white where they were transparent', async () => {
    const { upload, stored } = await setUp();
    const clear = await blank().ensureAlpha(0).webp().toBuffer();
    const pixels = await (await stored(await upload(clear))).raw().toBuffer();
    assert.ok(pixels.every((tone) => tone > 250));
  });

  it('stay deleted, whether their upload comes again or had not arrived', async () => {
    const { admin, upload, listed } = await setUp();
    const [arrived, late] = [crypto.randomUUID(), crypto.randomUUID()];
    await upload(small, { id: arrived });
    assert.equal((await admin.delete(`/photos/${arrived}`)).status, 204);
    assert.equal((await admin.delete(`/photos/${late}`)).status, 404);
    for (const id of [arrived, late]) {
      assert.equal((await admin.delete(`/photos/${id}?unsent=true`)).status, 204);
      const { status, body } = await upload(small, { id });
      assert.deepEqual([status, body.code], [410, 'photo_deleted']);
    }
    assert.deepEqual(await listed(), []);
  });

  it('are not stored if their author is removed while they are on their way', async (t) => {
    const { admin, upload, listed } = await setUp();
    const author = await server.member(admin.workspaceId, 'member');
    const { files } = server.context;
    const put = files.put.bind(files);
    t.mock.method(files, 'put', async (bytes) => {
      await removeMember(server.context, author);
      return put(bytes);
    });
    const { status, body } = await upload(small, {}, author);
    assert.deepEqual([status, body.code, await listed()], [403, 'not_a_member', []]);
  });

  it('are kept for a SKU that was archived meanwhile, and say so', async () => {
    const { admin, upload, listed } = await setUp();
    await setArchived(server.context, admin.workspaceId, ['TRAY-1'], true);
    assert.equal((await upload(small)).body.skuArchived, true);
    await setArchived(server.context, admin.workspaceId, ['TRAY-1'], false);
    assert.deepEqual(
      (await listed()).map(({ skuArchived }) => skuArchived),
      [false],
    );
  });

  it('arrive once, and stop at 50 a SKU, even when sent together', async () => {
    const { upload, listed } = await setUp();
    const statuses = async (sending) =>
      (await Promise.all(sending)).map(({ status }) => status).sort();
    const id = crypto.randomUUID();
    assert.deepEqual(await statuses([upload(small, { id }), upload(small, { id })]), [200, 201]);
    const rest = await statuses(Array.from({ length: 50 }, () => upload(small)));
    assert.deepEqual(rest, [...Array(49).fill(201), 409]);
    assert.equal((await upload(small, { id })).status, 200);
    assert.equal((await listed()).length, 50);
  });

  it('refuse bad input, and store nothing', async () => {
    const { admin, path, upload, listed } = await setUp();
    const bomb = Buffer.from(small);
    const frame = bomb.indexOf(Buffer.from([0xff, 0xc0]));
    for (const offset of [5, 7]) bomb.writeUInt16BE(30_000, frame + offset);
    const whole = await blank(900, 900).jpeg().toBuffer();
    for (const [reply, status, code] of [
      [await upload('plain text'), 400, 'not_a_photo'],
      [await upload(await blank().png().toBuffer()), 400, 'not_a_photo'],
      [await upload(whole.subarray(0, whole.length / 2)), 400, 'not_a_photo'],
      [await upload(bomb), 413, 'too_many_pixels'],
      [await upload(Buffer.alloc(10 * 2 ** 20 + 1)), 413, 'too_large'],
      [await upload(small, { caption: 'x'.repeat(201) }), 400, 'caption_too_long'],
      [await upload(small, { takenAt: 'yesterday' }), 400, 'bad_upload'],
      [await admin.post(`${path}/photos`, {}), 400, 'bad_upload'],
    ]) {
      assert.deepEqual([reply.status, reply.body.code], [status, code]);
    }
    assert.deepEqual(await listed(), []);
  });

  it('follow roles and workspaces, and appear in the history', async () => {
    const { admin, path, upload } = await setUp();
    const [viewer, author, colleague] = await Promise.all(
      ['viewer', 'member', 'member'].map((role) => server.member(admin.workspaceId, role)),
    );
    const stranger = await server.workspace();
    assert.equal((await upload(small, {}, viewer)).status, 403);
    assert.equal((await upload(small, {}, stranger)).status, 404);
    for (const remover of [author, admin]) {
      const { id, fileKey } = (await upload(small, {}, author)).body;
      assert.equal((await upload(small, { id }, colleague)).status, 409);
      assert.equal((await stranger.get(`/files/${fileKey}`)).status, 404);
      assert.equal((await stranger.delete(`/photos/${id}`)).status, 404);
      assert.equal((await colleague.delete(`/photos/${id}`)).status, 403);
      assert.equal((await remover.delete(`/photos/${id}`)).status, 204);
      assert.equal((await admin.get(`/files/${fileKey}`)).status, 404);
    }
    const [deleted, added] = await admin.all(`${path}/history`);
    assert.deepEqual([deleted.kind, added.kind], ['photo_deleted', 'photo_added']);
    assert.equal(added.detail.author, author.user.displayName);
  });
});
