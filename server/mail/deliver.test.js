import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { atEnd } from '../testing/at-end.js';
import { spawnServer } from '../testing/command.js';
import { linkIn, startMailServer } from '../testing/mail-server.js';
import { useMailingServer, workspaceWithCap } from '../testing/requests.js';
import { startServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { deliverDueMail } from './deliver.js';
import { queueMail } from './outbox.js';
import { mailFolder } from './transport.js';

describeOnBoth('the mail outbox', (engine) => {
  const server = useMailingServer({ engine });

  test('a temporary refusal is retried, and a permanent one is reported with its reason', async () => {
    const [busy, gone] = [await workspaceWithCap(server), await workspaceWithCap(server)];
    server.inbox.refusal = (address) => (address === busy.address ? 451 : 550);
    const [{ body: delayed }, { body: failed }] = [await busy.ask(), await gone.ask()];
    await server.context.jobs.runDue();
    assert.equal((await busy.read(delayed)).delivery, 'queued');

    server.inbox.refusal = () => null;
    await server.setClock(server.context.clock.instant(3_600_000));
    const outcome = ({ delivery, deliveryError }) => [delivery, deliveryError];
    assert.deepEqual(outcome(await busy.read(delayed)), ['sent', null]);
    assert.deepEqual(outcome(await gone.read(failed)), ['failed', '550 Mailbox unavailable']);
    assert.match((await gone.admin.all('/notifications'))[0].title, /was not delivered/);
  });

  test('several workers send each mail once', async () => {
    const subjects = Array.from({ length: 10 }, (_, index) => `Mail ${index}`);
    for (const subject of subjects)
      await queueMail(server.context, { to: 'many@example.com', subject, text: subject });
    await Promise.all([1, 2, 3].map(() => deliverDueMail(server.context)));
    assert.deepEqual(
      (await server.mailsTo('many@example.com')).map(({ subject }) => subject).sort(),
      subjects,
    );
  });
});

test('with no mail server, mail is saved as a file and reported as not sent', async (t) => {
  const server = await startServer();
  atEnd(t, server.close);
  const { ask, read } = await workspaceWithCap(server);
  const { body } = await ask();
  await server.context.jobs.runDue();
  assert.deepEqual(
    [body.delivery, (await read(body)).delivery],
    ['not_configured', 'not_configured'],
  );

  const folder = mailFolder(server.context.config);
  const [name, ...others] = await readdir(folder);
  assert.deepEqual([path.extname(name), others], ['.eml', []]);
  assert.equal(linkIn(await simpleParser(await readFile(path.join(folder, name)))), body.answerUrl);
});

test('mail arrives although the mail server hung and the API was killed while waiting for it', async (t) => {
  const seeding = await startServer({ now: null, sandbox: false });
  const { admin, address, ask } = await workspaceWithCap(seeding);
  await seeding.context.jobs.stop();
  const silent = createServer((socket) => socket.on('error', () => {})).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const { port } = silent.address();
  const env = { ...seeding.env, SMTP_URL: `smtp://127.0.0.1:${port}` };

  const first = await spawnServer({ env });
  admin.url = first.url;
  const [{ body }] = await Promise.all([ask(), once(silent, 'connection')]);
  await first.stop('SIGKILL');
  await new Promise((resolve) => silent.close(resolve));

  const [inbox, second] = [await startMailServer({ port }), await spawnServer({ env })];
  atEnd(t, async () => {
    await second.stop();
    await inbox.close();
    await seeding.close();
  });
  assert.equal(body.delivery, 'queued');
  assert.equal(linkIn(await inbox.mailTo(address)), body.answerUrl);
});
