import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { describe, test } from 'node:test';
import { fileOf, sha256Of, streamZip } from './zip.js';

describe('a ZIP', () => {
  const archiveOf = (...files) => streamZip(files, '2027-06-15');

  test('a damaged file breaks the download', async () => {
    const open = () => Readable.from([Buffer.from('rot')]);
    const { stream } = await archiveOf({ path: 'a', bytes: 3, sha256: sha256Of('ok!'), open });
    await assert.rejects(buffer(stream), /damaged/);
  });

  test('a download that is given up closes the file being read', async () => {
    const endless = new Readable({ read: () => endless.push(Buffer.alloc(65536)) });
    const { stream } = await archiveOf({ path: 'a', bytes: 2 ** 30, open: () => endless });
    await once(endless, 'readable');
    stream.destroy();
    await new Promise((resolve) => endless.on('close', resolve));
    assert.ok(endless.destroyed);
  });

  test('is as long as it says, on both sides of the size at which ZIP64 begins', async () => {
    for (const count of [448, 449, 450]) {
      const files = Array.from({ length: count }, (_, n) =>
        fileOf(String(n).padStart(100, 'a'), Buffer.from('x')),
      );
      const { stream, bytes } = await archiveOf(...files);
      assert.equal((await buffer(stream)).length, bytes);
    }
  });

  // Recorded packs are rebuilt on request. A yazl that writes other bytes must not be taken.
  test('has the bytes that it has always had', async () => {
    const { stream } = await archiveOf(fileOf('Ä/a.txt', Buffer.from('a')));
    assert.equal(
      sha256Of(await buffer(stream)),
      'c9819a8ad26cc260196589f04b6f0ebcb9814f52a5e89538e445d053f41f55e4',
    );
  });
});
