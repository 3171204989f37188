import assert from 'node:assert/strict';
import { test } from 'node:test';
import { atEnd } from '../../testing/at-end.js';
import { createBucket, needsS3 } from '../../testing/bucket.js';
import { storageFor } from '../../testing/storage.js';
import { readConfig } from '../config.js';
import { readStored, readStoredWhole, storedForZip } from './lost.js';
import { openFiles } from './open-files.js';

test('a file that a bucket has lost is named, and one that it has is not', needsS3(), async (t) => {
  const bucket = await createBucket();
  // The S3 client takes its address and keys from the process's own settings.
  const { env } = process;
  process.env = { ...env, ...bucket };
  atEnd(t, () => (process.env = env));
  const config = readConfig({ ...(await storageFor(t)), ...bucket });
  assert.ok(config.s3);
  const files = await openFiles(config);
  atEnd(t, () => files.close());
  const context = { files, log: { error() {} } };
  const file = { ...(await files.put(Buffer.from('a'))), path: 'A/a.pdf' };
  assert.equal((await storedForZip(context, [file])).length, 1);
  const whole = (bytes) => readStoredWhole(context, file.fileKey, file.path, bytes);
  assert.equal(String(await whole(1)), 'a');
  await assert.rejects(whole(2), { code: 'file_lost' });

  await files.remove(file.fileKey);
  const refusal = { code: 'file_lost', message: /A\/a\.pdf/ };
  await assert.rejects(storedForZip(context, [file]), refusal);
  await assert.rejects(readStored(context, file.fileKey, file.path), refusal);
  await assert.rejects(whole(1), refusal);
});
