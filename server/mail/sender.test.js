import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { sendReminders } from '../requests/timed-work.js';
import { startMailServer } from '../testing/mail-server.js';
import { askedAboutRange, newSupplier, postAnswer, workspaceWithCap } from '../testing/requests.js';
import { startServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { deliverDueMail } from './deliver.js';
import { queueMail } from './outbox.js';

const HOUR_MS = 3_600_000;

const SENDER_FAULTS = [
  ['DATA', '550 5.4.5 Daily user sending limit exceeded', /sending limit/],
  ['DATA', '554 5.2.0 STOREDRV.Submission.Exception:SubmissionQuotaExceededException', /limit/],
  ['DATA', '554 5.2.252 SendAsDenied; app@example.com not allowed to send as b@c.eu', /MAIL_FROM/],
  ['DATA', '554 5.2.0 STOREDRV.Submission.Exception:SendAsDeniedException', /MAIL_FROM/],
  ['MAIL', '553 Mailbox name not allowed', /MAIL_FROM/],
  ['RCPT', '553 5.7.1 <b@c.eu>: Sender address rejected: not owned by user app', /MAIL_FROM/],
  ['RCPT', '554 5.7.1 <q@capsula.example>: Relay access denied', /allowed to relay/],
  ['RCPT', '550 5.7.54 SMTP; Unable to relay recipient in non-accepted domain', /allowed to relay/],
  ['AUTH', '535 5.7.139 Authentication unsuccessful, basic authentication is disabled', /password/],
];

const RECIPIENT_FAULTS = [
  '550 5.1.1 <a@b.eu>: Recipient address rejected: User unknown in relay recipient table',
  '553 5.1.3 The recipient address is not a valid RFC 5321 address',
  '552 5.2.2 <sending.quota@b.eu>: The recipient is over quota',
];

describeOnBoth('sending through a mail server with STARTTLS and a password', (engine) => {
  let inbox, server;
  before(async () => {
    inbox = await startMailServer({ password: 'p@ss' });
    const env = {
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Buying <buy@bücher.example>',
      MAIL_PER_MINUTE: '',
      LOG_LEVEL: 'silent',
    };
    server = await startServer({ engine, env });
    await server.context.jobs.stop();
  });
  after(() => server.close().then(inbox.close));

  const send = () => deliverDueMail(server.context);
  function wait(ms) {
    server.context.clock.set(server.context.clock.instant(ms));
    return send();
  }
  function mend() {
    Object.assign(inbox, { replies: {}, beforeReply: null });
    return wait(HOUR_MS);
  }
  afterEach(() => mend().then(() => wait(HOUR_MS)));

  async function queue(count, to) {
    for (let n = 0; n < count; n += 1) await queueMail(server.context, { to, text: `Mail ${n}` });
  }

  test('mail reaches an international domain, from one', async () => {
    const supplier = newSupplier({ contactEmail: 'qs@müller-verpackung.example' });
    await (await workspaceWithCap(server, { supplier })).ask();
    await send();
    const [{ from, messageId }] = inbox.to(supplier.contactEmail);
    assert.equal(from.value[0].address, 'buy@bücher.example');
    assert.match(messageId, /@xn--bcher-kva\.example>$/);
  });

  for (const [command, reply, advice] of SENDER_FAULTS) {
    test(`"${reply}" keeps the mail, and tells the admins once`, async () => {
      const { admin, address, ask, read } = await workspaceWithCap(server);
      const author = await server.member(admin.workspaceId, 'member');
      inbox.replies = { [command]: reply };
      const { body: request } = await ask({}, author);
      await send();
      await wait(20_000);
      assert.equal((await read(request)).delivery, 'queued');
      const notices = await admin.all('/notifications');
      assert.equal(notices.length, 1);
      assert.match(notices[0].body, advice);
      assert.deepEqual(await author.all('/notifications'), []);

      await mend();
      assert.deepEqual([(await read(request)).delivery, inbox.to(address).length], ['sent', 1]);
    });
  }

  test("a fault in the recipient's address ends that mail alone", async () => {
    for (const reply of RECIPIENT_FAULTS) {
      const { ask, read } = await workspaceWithCap(server);
      inbox.replies = { RCPT: reply };
      const { body: request } = await ask();
      await send();
      assert.equal((await read(request)).delivery, 'failed', reply);
    }
  });

  test('a refused login pauses the whole queue, for longer each time', async () => {
    await queue(20, 'paused@example.com');
    Object.assign(inbox, { logins: 0, replies: { AUTH: '535 5.7.8 Bad credentials' } });
    const logins = [];
    for (const ms of [0, 0, 16_000, 16_000, 16_000]) {
      await wait(ms);
      logins.push(inbox.logins);
    }
    assert.deepEqual(logins, [1, 1, 2, 2, 3]);
    await mend();
    assert.equal(inbox.to('paused@example.com').length, 20);
  });

  test('all workers together keep to three connections and 30 mails a minute', async () => {
    await queue(34, 'many@example.com');
    await queueMail(server.context, { to: 'reset@example.com', text: 'Hi' }, { urgent: true });
    Object.assign(inbox, { mostConnections: 0, beforeReply: () => setTimeout(20) });
    const sent = () => ['many', 'reset'].map((name) => inbox.to(`${name}@example.com`).length);
    await Promise.all([send(), send(), send()]);
    await send();
    assert.deepEqual(sent(), [29, 1]);
    assert.ok(inbox.mostConnections <= 3);
    await wait(61_000);
    assert.deepEqual(sent(), [34, 1]);
  });

  test('cancelling while the mail is queued sends neither it nor a cancellation', async () => {
    const { admin, address, ask, read } = await workspaceWithCap(server);
    const { body: request } = await ask();
    await admin.post(`/supplier-requests/${request.id}/cancel`);
    await send();
    assert.deepEqual([inbox.to(address), (await read(request)).delivery], [[], 'withdrawn']);
  });

  test('cancelling one part of a queued mail leaves that part out of it', async () => {
    const { admin, address, requests } = await askedAboutRange(server, 3, ['weight']);
    await admin.post(`/supplier-requests/${(await requests()).get('CAP-2').id}/cancel`);
    await send();
    const parts = inbox.to(address).map(({ text }) => text.match(/CAP-\d/g));
    assert.deepEqual(parts, [['CAP-1', 'CAP-3']]);
  });

  test('an answer takes back the request that has not left, also if it was sent again', async () => {
    const { admin, address, ask, read } = await workspaceWithCap(server);
    const { body: request } = await ask();
    await admin.post(`/supplier-requests/${request.id}/resend`);
    await postAnswer(request.answerUrl, { heavy_metals: '12' });
    await send();
    const { state, delivery } = await read(request);
    assert.deepEqual([inbox.to(address), state, delivery], [[], 'answered', 'withdrawn']);
  });

  test('an answer for one part leaves it out of a queued request and reminder', async () => {
    const { address, url } = await askedAboutRange(server, 3, ['heavy_metals']);
    server.context.clock.set(server.context.clock.instant(8 * 24 * HOUR_MS));
    await sendReminders(server.context);
    await postAnswer(url, { part: 2, heavy_metals: '12' });
    await send();
    const parts = inbox.to(address).map(({ text }) => text.match(/CAP-\d/g).join());
    assert.deepEqual(parts, ['CAP-1,CAP-3', 'CAP-1,CAP-3']);
  });

  test('a cancellation made during an attempt follows only if that attempt succeeds', async () => {
    for (const [DATA, expected] of [
      ['451 Try again later', 0],
      [undefined, 2],
    ]) {
      const { admin, address, ask } = await workspaceWithCap(server);
      const { body: request } = await ask();
      inbox.replies = { DATA };
      inbox.beforeReply = () => admin.post(`/supplier-requests/${request.id}/cancel`);
      await send();
      await mend();
      assert.equal(inbox.to(address).length, expected);
    }
  });
});
