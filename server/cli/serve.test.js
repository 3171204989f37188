import assert from 'node:assert/strict';
import { chmod, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { fillerPdf, holderOf, keyFor, uploadForm } from '../testing/backoffice.js';
import { call, PASSWORD, signedIn } from '../testing/client.js';
import { spawnServer } from '../testing/command.js';
import { startMailServer } from '../testing/mail-server.js';
import { openPage, postAnswer, workspaceWithCap } from '../testing/requests.js';
import { startServer } from '../testing/server.js';
import { startUpload } from '../testing/slow-upload.js';
import { spooled } from '../testing/storage.js';
import { until } from '../testing/until.js';

describe('a server process', () => {
  let seeded, inbox, server, admin, ask, key;

  before(async () => {
    seeded = await startServer({ now: null, sandbox: false });
    await seeded.context.jobs.stop();
    ({ admin, ask } = await workspaceWithCap(seeded));
    key = await keyFor(seeded, admin);
    inbox = await startMailServer();
    await chmod(seeded.env.DATA_DIR, 0o755);
    const SMTP_URL = inbox.url.replace('//', '//mailer:mail-password@');
    server = await spawnServer({ env: { ...seeded.env, SMTP_URL, LOG_LEVEL: 'debug' } });
  });
  after(() => server.stop('SIGKILL').then(seeded.close).then(inbox.close));

  it('logs lines of JSON, with no password, token, key or answer link', async () => {
    inbox.refusal = () => 550;
    const user = await signedIn(server.url, admin);
    const { refreshToken } = user;
    const { body: renewed } = await user.post('/auth/refresh', { refreshToken });
    await user.post('/auth/login', { email: user.email, password: 'mistyped', deviceId: 'phone' });
    await user.post('/auth/login', `{"password": "${PASSWORD}`);
    const website = holderOf(server, key);
    await website.put('/members/new@example.com', { role: 'viewer', password: 'first password' });
    const { answerUrl } = (await ask({}, user)).body;
    await openPage(answerUrl);
    await openPage(`${answerUrl}/nowhere`);
    await postAnswer(answerUrl, { heavy_metals: '12' }, { 'a.pdf': fillerPdf() });
    await seeded.context.db.schema.alterTable('answerLinks').renameTo('gone').execute();
    assert.equal((await openPage(answerUrl)).status, 500);
    await seeded.context.db.schema.alterTable('gone').renameTo('answerLinks').execute();
    await until(() =>
      ['a mail was not sent', '"status":500'].every((words) => server.output().includes(words)),
    );

    const lines = server
      .output()
      .replace(/^Listening on .*\n/m, '')
      .split('\n')
      .slice(0, -1);
    const routes = lines.map((line) => JSON.parse(line).route);
    assert.ok(routes.includes('/answer/:token') && routes.includes('/auth/refresh'));
    for (const secret of [
      ...[PASSWORD, 'mistyped', 'first password', 'mail-password', key],
      ...[user.accessToken, refreshToken, ...Object.values(renewed), answerUrl.split('/').at(-1)],
    ]) {
      assert.ok(!server.output().includes(secret), `The log holds ${secret}`);
    }
  });

  it('keeps its data from the other users of the machine', async () => {
    const { DATA_DIR } = seeded.env;
    const files = path.join(DATA_DIR, 'files');
    const inside = (await readdir(files, { recursive: true })).map((name) =>
      path.join(files, name),
    );
    assert.ok(inside.length > 0);
    for (const each of [DATA_DIR, files, ...inside])
      assert.equal((await stat(each)).mode & 0o077, 0, each);
  });

  it('finishes a running upload when told to stop, and takes no new connection', async () => {
    const upload = await startUpload(
      `${server.url}/backoffice/documents`,
      { authorization: `Bearer ${key}` },
      uploadForm({ sku_code: 'S1', kind: 'dossier' }, fillerPdf()),
    );
    await until(() => spooled(seeded.env).length > 0);
    const stopped = server.stop();
    await until(() =>
      call(server.url, 'GET', '/health').then(
        () => false,
        () => true,
      ),
    );
    const { status, body } = await upload.finish();
    assert.deepEqual([status, body.created], [200, 1]);
    assert.equal(await stopped, 0);
    assert.doesNotMatch(server.output(), /cut off/);
  });
});
