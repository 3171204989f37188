import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { atEnd } from '../testing/at-end.js';
import { createBucket, needsS3 } from '../testing/bucket.js';
import { signedIn } from '../testing/client.js';
import { spawnServer } from '../testing/command.js';
import { skuByCode } from '../testing/documents.js';
import { prepareEdits, sendDuringFault, SERVE } from '../testing/edits/index.js';
import { assertImportSurvives } from '../testing/edits/uploads.js';
import { startBystander, workspaceUnderLoad } from '../testing/load.js';
import { startMailServer } from '../testing/mail-server.js';
import { needsPostgres } from '../testing/needs.js';
import { startRelay } from '../testing/relay.js';
import { workspaceWithCap } from '../testing/requests.js';
import { startServer } from '../testing/server.js';
import { until } from '../testing/until.js';

/** Cuts a server process off from the service that `setting` names, and connects it again. */
async function assertSurvivesOutage(test, { setting, engine, more, editNames, meanwhile }) {
  const bystander = await startBystander({ engine });
  const { admin, writes, assertKept } = await workspaceUnderLoad(bystander);
  const edits = await prepareEdits(bystander, editNames);
  const env = { ...bystander.env, ...more };
  const relay = await startRelay(env[setting]);
  const server = await spawnServer({ args: SERVE, env: { ...env, [setting]: relay.url } });
  atEnd(test, () => server.stop('SIGKILL').then(bystander.close));
  const user = await signedIn(server.url, admin);
  await writes.document(server.url);
  const download = `/files/${(await skuByCode(user, 'S1')).documents[0].fileKey}`;

  relay.cut();
  assert.equal((await user.get(download)).status, 503, server.output());
  assert.equal((await writes.document(server.url)).status, 503, server.output());
  // Each is refused for now, or else kept.
  await Promise.all(
    Object.entries(writes).map(async ([kind, write]) => {
      const { status } = await write(server.url);
      assert.ok(status < 400 || status === 503, `${kind} gave ${status}`);
    }),
  );
  const finishEdits = await sendDuringFault(edits, server.url);
  await meanwhile(user);

  relay.mend();
  assert.equal((await user.get(download)).status, 200);
  for (const write of Object.values(writes)) assert.ok((await write(server.url)).status < 400);
  await assertKept(server.url);
  await finishEdits();
  await assertImportSurvives(bystander, server.url, {
    begin: relay.cut,
    end: relay.mend,
    // The file store is needed only to fetch the file.
    beginsAtOnce: setting !== 'DATABASE_URL',
  });
}

describe('nothing is lost, and nobody is signed out', { concurrency: true }, () => {
  it('when PostgreSQL goes away and comes back', needsPostgres(), (test) =>
    assertSurvivesOutage(test, {
      setting: 'DATABASE_URL',
      engine: 'postgres',
      async meanwhile(user) {
        assert.equal((await user.get('/health')).status, 503);
        const { refreshToken } = user;
        assert.equal((await user.post('/auth/refresh', { refreshToken })).status, 503);
      },
    }),
  );

  it('when the file store goes away and comes back', needsS3(), async (test) =>
    assertSurvivesOutage(test, {
      setting: 'AWS_ENDPOINT_URL',
      more: await createBucket(),
      editNames: ['uploading documents', 'uploading a new DoC', 'recording a mailed answer'],
      meanwhile: async (user) => assert.equal((await user.get('/next-step')).status, 200),
    }),
  );

  it('when the mail server goes away and comes back', async (test) => {
    const inbox = await startMailServer();
    const relay = await startRelay(inbox.url);
    const server = await startServer({ env: { SMTP_URL: relay.url } });
    atEnd(test, () => server.close().then(inbox.close));
    const { address, ask, read } = await workspaceWithCap(server);
    const failed = server.context.db
      .selectFrom('mails')
      .select('id')
      .where('error', 'is not', null);

    relay.cut();
    const { status, body: request } = await ask();
    assert.equal(status, 201);
    await until(() => failed.executeTakeFirst());
    assert.equal((await read(request)).delivery, 'queued');

    relay.mend();
    await until(async () => (await read(request)).delivery === 'sent');
    assert.equal(inbox.to(address).length, 1);
  });
});
