import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addMember, removeMember } from '../accounts/users.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { sendDeadlineNotices } from './deadline-notices.js';
import { notifyMembers, notifyUsers } from './notify.js';

const notice = (workspaceId, more) => ({
  workspaceId,
  message: 'notifications:deadline',
  values: { deadlineId: 'minimisation', date: '2030-01-01', days: 30 },
  targetType: 'sku',
  targetId: 'first',
  ...more,
});

const inboxOf = async (user) => (await user.get('/notifications')).body;

describeOnBoth('notifications', (engine) => {
  const server = useServer({ engine });
  const send = (to, more) => notifyMembers(server.context, notice(to.workspaceId, more));

  it("reach a workspace's members and nobody else, worded for each reader", async () => {
    const admin = await server.workspace();
    const viewer = await server.member(admin.workspaceId, 'viewer');
    const stranger = await server.workspace();
    await send(admin);

    const [english] = (await inboxOf(admin)).items;
    assert.equal(english.title, '30-day notice: Weight and volume cut to the minimum');
    assert.match(english.body, /1 January 2030/);
    assert.equal(english.workspaceId, admin.workspaceId);
    const german = await viewer.get('/notifications', { 'accept-language': 'de' });
    assert.match(german.body.items[0].body, /1\. Januar 2030/);
    assert.deepEqual(await inboxOf(stranger), { items: [], nextCursor: null, unreadCount: 0 });
    assert.equal((await stranger.post(`/notifications/${english.id}/read`)).status, 404);
  });

  it('fall with the transaction that caused them', async () => {
    const admin = await server.workspace();
    const failing = server.context.db.transaction().execute(async (db) => {
      await notifyUsers({ ...server.context, db }, [admin.user.id], notice(admin.workspaceId));
      throw new Error('The cause failed');
    });
    await assert.rejects(failing, /The cause failed/);
    assert.equal((await inboxOf(admin)).unreadCount, 0);
  });

  it('are paged newest first, with the unread count of all pages', async () => {
    const admin = await server.workspace();
    for (const targetId of ['a', 'b', 'c']) await send(admin, { targetId });
    assert.equal((await admin.get('/notifications?limit=2')).body.unreadCount, 3);
    const all = await admin.all('/notifications?limit=2');
    assert.deepEqual(
      all.map(({ targetId }) => targetId),
      ['c', 'b', 'a'],
    );
  });

  it('are marked read for one user, and keep the time of the first reading', async () => {
    const admin = await server.workspace();
    const colleague = await server.member(admin.workspaceId, 'member');
    await send(admin);
    const [{ id }] = (await inboxOf(admin)).items;
    const first = await admin.post(`/notifications/${id}/read`);
    const again = await admin.post(`/notifications/${id}/read`);
    assert.ok(first.body.readAt);
    assert.equal(again.body.readAt, first.body.readAt);
    assert.equal((await inboxOf(admin)).unreadCount, 0);
    assert.equal((await inboxOf(colleague)).unreadCount, 1);
  });

  it('stay unread if they arrive after the list that the user marked', async () => {
    const admin = await server.workspace();
    await send(admin);
    await send(admin);
    const [newest] = (await inboxOf(admin)).items;
    await send(admin);
    assert.equal((await admin.post(`/notifications/read?upTo=${newest.id}`)).status, 204);
    assert.equal((await inboxOf(admin)).unreadCount, 1);
    await admin.post('/notifications/read');
    assert.equal((await inboxOf(admin)).unreadCount, 0);
  });

  it('come from every workspace of the user, until they are removed from it', async () => {
    const user = await server.workspace();
    const other = await server.workspace();
    const membership = { workspaceId: other.workspaceId, email: user.email };
    await addMember(server.context, { ...membership, role: 'viewer' });
    await send(user, { targetId: 'own' });
    await send(other, { targetId: 'other' });
    const before = await inboxOf(user);
    assert.equal(before.unreadCount, 2);

    await removeMember(server.context, membership);
    const after = await inboxOf(user);
    assert.deepEqual(
      after.items.map(({ targetId }) => targetId),
      ['own'],
    );
    assert.equal(after.unreadCount, 1);
    assert.equal((await user.post(`/notifications/${before.items[0].id}/read`)).status, 404);
  });

  it('are stored once for a key, however many writers race', async () => {
    const admin = await server.workspace();
    await Promise.all([1, 2, 3, 4].map(() => send(admin, { onceKey: 'once' })));
    assert.equal((await inboxOf(admin)).items.length, 1);
  });
});

describeOnBoth('deadline notices', (engine) => {
  const server = useServer({ engine });

  async function noticesAt(instant, user, deadlineId) {
    await server.setClock(instant);
    const all = await user.all('/notifications');
    return all.filter(({ targetId }) => targetId === deadlineId);
  }
  const daysOf = (notices) => notices.map(({ title }) => parseInt(title));

  it('go out 30 and 7 days ahead in Brussels, once each, to a member of two workspaces', async () => {
    await server.setClock('2028-01-01T10:00:00Z');
    const user = await server.workspace();
    const { workspaceId } = await server.workspace();
    await addMember(server.context, { workspaceId, email: user.email, role: 'viewer' });
    const sentBy = async (instant) => daysOf(await noticesAt(instant, user, 'compostable-formats'));

    assert.deepEqual(await sentBy('2028-01-12T22:50:00Z'), []);
    assert.deepEqual(await sentBy('2028-01-12T23:00:00Z'), [30]);
    assert.deepEqual(await sentBy('2028-02-04T22:50:00Z'), [30]);
    assert.deepEqual(await sentBy('2028-02-04T23:00:00Z'), [7, 30]);
    assert.deepEqual(await sentBy('2028-02-12T10:00:00Z'), [7, 30]);
  });

  it('after downtime, give only the notice that still holds, once across servers', async () => {
    await server.setClock('2028-06-01T10:00:00Z');
    const user = await server.workspace();
    server.context.clock.set('2028-08-09T10:00:00Z');
    await Promise.all([1, 2, 3].map(() => sendDeadlineNotices(server.context)));

    const notices = await noticesAt('2028-08-09T11:00:00Z', user, 'material-label');
    assert.deepEqual(daysOf(notices), [7]);
    assert.match(notices[0].body, /12 August 2028 at the earliest/);
  });

  it('say nothing of a date that passed during downtime', async () => {
    await server.setClock('2028-11-01T10:00:00Z');
    const user = await server.workspace();
    assert.deepEqual(await noticesAt('2029-01-02T10:00:00Z', user, 'recycled-content-method'), []);
  });
});
