import assert from 'node:assert/strict';
import { chmod, chown, mkdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { createBucket, needsS3 } from '../testing/bucket.js';
import { runCommand } from '../testing/command.js';
import { needsPostgres, skipWithout } from '../testing/needs.js';
import { storageFor } from '../testing/storage.js';
import { readConfig } from './config.js';
import { openContext } from './context.js';
import { InputError } from './errors.js';
import { spoolFolder } from './files/spool.js';

const naming = (fix) => (error) => {
  assert.ok(error instanceof InputError, error);
  assert.match(error.message, fix);
  assert.doesNotMatch(error.message, /hunter2/);
  return true;
};
const open = (env) => openContext(readConfig(env));

describe('a wrong setting is refused with its fix, and without its password', () => {
  for (const [name, value, fix] of [
    ['DATABASE_URL', 'mysql://me:hunter2@db.example/x', /DATABASE_URL.*like postgres:/],
    ['FILES_URL', '/srv/files', /FILES_URL.*like s3:\/\/bucket/],
    ['FILES_URL', 's3:bucket', /FILES_URL.*like s3:\/\/bucket/],
    ['SMTP_URL', 'me:hunter2@mail.example', /SMTP_URL.*like smtps:/],
    ['SMTP_URL', 'smtps://me:hunter2@mail.example', /Set PUBLIC_URL/],
    ['MAIL_FROM', 'Compliance', /MAIL_FROM.*like Compliance </],
    ['PUBLIC_URL', 'tracker.example', /PUBLIC_URL.*like https:/],
    ['WEBSITE_URL', 'javascript:void(0)', /WEBSITE_URL.*like https:/],
    ['TRUST_PROXY', 'true', /TRUST_PROXY.*like 127/],
    ['TRUST_PROXY', '1', /TRUST_PROXY.*like 127/],
    ['LOG_LEVEL', 'loud', /LOG_LEVEL must be one of silent/],
  ]) {
    it(`${name}=${value}`, () => assert.throws(() => readConfig({ [name]: value }), naming(fix)));
  }

  it('a data folder that is a file, is shared, or holds a damaged database', async (test) => {
    const { DATA_DIR } = await storageFor(test);
    const [file, shared] = ['tracker.sqlite', 'shared'].map((name) => path.join(DATA_DIR, name));
    await writeFile(file, 'These are not the bytes of a database.');
    await assert.rejects(open({ DATA_DIR: file }), naming(/Set DATA_DIR/));
    await assert.rejects(open({ DATA_DIR }), naming(/not a database.*restore a backup/));
    await mkdir(shared);
    await chmod(shared, 0o1777);
    await assert.rejects(open({ DATA_DIR: shared }), naming(/all users share it.*Set DATA_DIR/));
    assert.equal((await stat(shared)).mode & 0o7777, 0o1777);
  });

  const asRoot = { skip: skipWithout(process.geteuid?.() === 0, 'root') };
  it("root storing a file in the server's folder", asRoot, async (test) => {
    const context = await open(await storageFor(test));
    const put = () => context.files.put(Buffer.from('A document'));
    await put();
    await chown(spoolFolder(context.config), 65_534, 65_534);
    await assert.rejects(put().finally(context.close), naming(/the user who owns DATA_DIR/));
  });

  it('a database that does not exist', needsPostgres(), async (test) => {
    const url = new URL('/not_created', process.env.TEST_DATABASE_URL);
    url.password ||= 'hunter2';
    const env = { ...(await storageFor(test)), DATABASE_URL: url.href };
    await assert.rejects(open(env), naming(/"not_created".*DATABASE_URL/));
  });

  it('a wrong secret for the bucket', needsS3(), async (test) => {
    const bucket = { ...(await createBucket()), AWS_SECRET_ACCESS_KEY: 'hunter2' };
    const env = { ...(await storageFor(test)), ...bucket };
    const { code, stderr } = await runCommand(['serve', '--port', '0'], { env });
    assert.equal(code, 1);
    assert.match(stderr, /^The bucket .* cannot be read .*AWS_SECRET_ACCESS_KEY\.\n$/);
  });
});
