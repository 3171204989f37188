import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { openPage, postAnswer, useMailingServer, workspaceWithCap } from '../testing/requests.js';
import { QUIET_DAY } from '../testing/server.js';
import { addDocuments } from '../testing/documents.js';
import { describeOnBoth } from '../testing/storage.js';
import { acceptAnswer } from './review.js';

describeOnBoth('requests over time', (engine) => {
  const server = useMailingServer({ engine });
  beforeEach(() => server.setClock(QUIET_DAY));

  async function asked() {
    const workspace = await workspaceWithCap(server);
    const { body: request } = await workspace.ask();
    const day = (days) => new Date(Date.parse(request.sentAt) + days * 86_400_000).toISOString();
    const reminders = () =>
      server.inbox.to(workspace.address).filter(({ subject }) => subject.startsWith('Reminder'))
        .length;
    return { ...workspace, request, day, reminders, now: () => workspace.read(request) };
  }

  test('reminders go once each on days 7 and 12, and expiry comes at 14', async () => {
    const { admin, day, reminders, now } = await asked();
    const story = [
      [6.99, 0],
      [7, 1],
      [6, 1],
      [11.99, 1],
      [12, 2],
      [13.99, 2],
    ];
    for (const [days, count] of story) {
      await server.setClock(day(days));
      assert.deepEqual([reminders(), (await now()).state], [count, 'sent'], `day ${days}`);
    }
    await server.setClock(day(14));
    assert.deepEqual(
      (await now()).timeline.map(({ kind }) => kind),
      ['sent', 'reminded', 'reminded', 'expired'],
    );
    assert.deepEqual(
      (await admin.all('/notifications')).map(({ title }) => title),
      ['No answer from Capsula Srl'],
    );
  });

  test('after an outage a request reads as expired at once, and no reminder follows', async () => {
    const { ask, request, day, reminders, now } = await asked();
    server.context.clock.set(day(20));
    assert.deepEqual((await now()).timeline.at(-1), { kind: 'expired', at: request.dueAt });
    await server.context.jobs.runDue();
    assert.equal(reminders(), 0);
    assert.equal((await ask()).status, 201);
  });

  test('a reminder that is still queued when the answer comes is never sent', async () => {
    const { request, day, reminders } = await asked();
    server.inbox.refusal = () => 451;
    await server.setClock(day(7));
    await postAnswer(request.answerUrl, { heavy_metals: '1' });
    server.inbox.refusal = () => null;
    await server.setClock(day(13));
    assert.equal(reminders(), 0);
  });

  test('nobody is chased once the gap has closed another way', async () => {
    const { admin, supplier, day, reminders, now } = await asked();
    await addDocuments(server, admin, [{ supplier: supplier.name, kind: 'substance' }]);
    for (const days of [7, 12, 14]) await server.setClock(day(days));
    assert.deepEqual([reminders(), (await now()).state], [0, 'answered']);
    assert.deepEqual(await admin.all('/notifications'), []);
  });

  test('a late answer is taken for 30 days and reviewed like any other', async () => {
    const [late, tooLate] = [await asked(), await asked()];
    await server.setClock(late.day(43.9));
    assert.match((await openPage(late.request.answerUrl)).body, /You can still answer until/);
    assert.equal((await postAnswer(late.request.answerUrl, { heavy_metals: '1' })).status, 303);
    const { state, answer } = await acceptAnswer(server.context, late.request.id);
    assert.deepEqual([state, answer.late, answer.review.status], ['expired', true, 'accepted']);

    await server.setClock(tooLate.day(44));
    const { status, body } = await postAnswer(tooLate.request.answerUrl, { heavy_metals: '1' });
    assert.deepEqual([status, body.includes('has expired')], [409, true]);
  });
});
