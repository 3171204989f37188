import assert from 'node:assert/strict';
import { it } from 'node:test';
import { REMINDER_LIMITS } from '@packaging-tracker/rules/reminders';
import { addMember, removeMember } from '../accounts/users.js';
import { atEnd } from '../testing/at-end.js';
import { QUIET_DAY, useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { createReminder } from './reminders.js';

const TRAY = [{ code: 'TRAY-1', name: 'Tray' }];

describeOnBoth('reminders', (engine) => {
  const server = useServer({ engine });
  const inMinutes = (minutes) => server.context.clock.instant(minutes * 60_000);
  const draft = (more) => ({ title: 'Call the mill', fireAt: inMinutes(60), ...more });
  const trayOf = async (user) => (await user.all('/skus'))[0].id;

  it('are created, listed soonest first, changed and deleted', async () => {
    const user = await server.workspace(TRAY);
    const skuId = await trayOf(user);
    const later = await user.post(
      '/reminders',
      draft({ fireAt: '2028-01-01T10:00:00+02:00', skuId }),
    );
    assert.equal(later.status, 201);
    assert.equal(later.body.fireAt, '2028-01-01T08:00:00.000Z');
    assert.equal(later.body.skuCode, 'TRAY-1');
    assert.equal(later.body.workspaceId, user.workspaceId);
    const sooner = await user.post('/reminders', draft({ title: '  Audit  ', leadMinutes: 15 }));
    assert.equal(sooner.body.title, 'Audit');
    assert.deepEqual(await user.all('/reminders'), [sooner.body, later.body]);

    const link = { skuId: null, deadlineId: 'minimisation' };
    const changed = await user.patch(`/reminders/${later.body.id}`, link);
    assert.deepEqual(changed.body, { ...later.body, ...link, skuCode: null, workspaceId: null });
    assert.equal((await user.delete(`/reminders/${sooner.body.id}`)).status, 204);
    assert.deepEqual(await user.all('/reminders'), [changed.body]);
  });

  it('are not doubled by a second save after a lost reply', async () => {
    const [user, stranger] = [await server.workspace(), await server.workspace()];
    const id = `mine-${user.workspaceId}`;
    assert.equal((await user.post('/reminders', draft({ id }))).status, 201);
    const again = await user.post('/reminders', draft({ id, title: 'Call the printer' }));
    assert.deepEqual([again.status, again.body.title], [200, 'Call the printer']);
    assert.equal((await stranger.post('/reminders', draft({ id }))).status, 404);
    assert.deepEqual(await user.all('/reminders'), [again.body]);
  });

  it('refuse bad input, and store nothing', async () => {
    const user = await server.workspace(TRAY);
    const stranger = await server.workspace(TRAY);
    const refusals = [
      [{ fireAt: inMinutes(4.9) }, 400, 'too_soon'],
      [{ fireAt: '2100-01-01T00:00:00Z' }, 400, 'too_late'],
      [{ fireAt: '2028-02-30T10:00:00Z' }, 400, 'bad_input'],
      [{ fireAt: '2028-02-03T10:00:00' }, 400, 'bad_input'],
      [{ title: '   ' }, 400, 'title_needed'],
      [{ title: 'x'.repeat(REMINDER_LIMITS.titleLength + 1) }, 400, 'bad_input'],
      [{ leadMinutes: -1 }, 400, 'bad_input'],
      [{ skuId: await trayOf(user), deadlineId: 'minimisation' }, 400, 'one_link'],
      [{ skuId: await trayOf(stranger) }, 404, 'not_found'],
      [{ deadlineId: 'no-such-date' }, 404, 'not_found'],
    ];
    for (const [input, ...expected] of refusals) {
      const { status, body } = await user.post('/reminders', draft(input));
      assert.deepEqual([status, body.code], expected, JSON.stringify(input));
    }
    assert.deepEqual(await user.all('/reminders'), []);
    assert.equal((await user.post('/reminders', draft({ fireAt: inMinutes(5.5) }))).status, 201);
  });

  it('belong to their owner, who may be a viewer', async () => {
    const admin = await server.workspace();
    const viewer = await server.member(admin.workspaceId, 'viewer');
    const { body } = await viewer.post('/reminders', draft());
    assert.deepEqual(await admin.all('/reminders'), []);
    assert.equal((await admin.patch(`/reminders/${body.id}`, { title: 'Mine' })).status, 404);
    assert.equal((await admin.delete(`/reminders/${body.id}`)).status, 404);
    assert.deepEqual(await viewer.all('/reminders'), [body]);
  });

  it('no longer name a SKU once their owner has left its workspace', async () => {
    const user = await server.workspace();
    const other = await server.workspace(TRAY);
    const membership = { workspaceId: other.workspaceId, email: user.email };
    await addMember(server.context, { ...membership, role: 'member' });
    const { body } = await user.post('/reminders', draft({ skuId: await trayOf(other) }));
    await removeMember(server.context, membership);
    assert.deepEqual(await user.all('/reminders'), [
      { ...body, skuId: null, skuCode: null, workspaceId: null },
    ]);
  });

  it('can be renamed once past, but not moved to another past time', async (test) => {
    const user = await server.workspace();
    const { body } = await user.post('/reminders', draft());
    atEnd(test, () => server.setClock(QUIET_DAY));
    await server.setClock(inMinutes(120));
    const path = `/reminders/${body.id}`;
    assert.equal((await user.patch(path, { title: 'Done', fireAt: body.fireAt })).status, 200);
    assert.equal((await user.patch(path, { fireAt: inMinutes(-1) })).body.code, 'too_soon');
  });

  it('stop at the limit, also when writes race', async () => {
    const user = await server.workspace();
    for (let held = 1; held < REMINDER_LIMITS.perUser; held++) {
      await createReminder(server.context, user.user.id, draft());
    }
    const replies = await Promise.all([1, 2, 3].map(() => user.post('/reminders', draft())));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409, 409]);
  });
});
