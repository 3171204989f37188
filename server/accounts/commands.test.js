import assert from 'node:assert/strict';
import { it } from 'node:test';
import { holderOf, keyFor } from '../testing/backoffice.js';
import { signedIn } from '../testing/client.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { addMember, resetPassword } from './users.js';

describeOnBoth('the account commands', (engine) => {
  const server = useServer({ engine, now: null });

  it('add a user, change their role and password, and remove them, while the server runs', async () => {
    const { id } = (await server.command(['workspace', 'create', 'Dairy', '--json'])).json;
    const email = 'lead@example.com';
    const user = (verb, more = [], input) =>
      server.command(['user', verb, email, ...more, '--json'], { input });
    const add = (role, input) => user('add', ['--workspace', id, '--role', role], input);

    const refused = await add('viewer', 'short\n');
    assert.equal(refused.code, 1);
    assert.match(refused.stderr, /password of 8/);

    const added = await add('viewer', 'first password\n');
    assert.deepEqual((await add('admin')).json, added.json);
    const phone = await signedIn(server.url, {
      email,
      password: 'first password',
      workspaceId: id,
    });
    assert.deepEqual((await phone.get('/workspaces')).body.items, [
      {
        id,
        name: 'Dairy',
        role: 'admin',
        skuCount: 0,
        compliantCount: 0,
        complianceLevel: null,
        complianceBand: null,
      },
    ]);

    await user('password', [], 'second password');
    assert.equal((await phone.get('/skus')).status, 401);

    const again = await signedIn(server.url, {
      email,
      password: 'second password',
      workspaceId: id,
    });
    await user('remove', ['--workspace', id]);
    assert.equal((await again.get('/skus')).body.code, 'not_a_member');
    assert.deepEqual(
      (await server.command(['user', 'list', '--workspace', id, '--json'])).json.items,
      [],
    );
  });

  it('give no workspace to whoever registered an email first through another', async () => {
    const [ours, theirs] = [await server.workspace(), await server.workspace()];
    const [email, password] = ['chief@example.com', 'the stranger chose this'];
    const website = holderOf(server, await keyFor(server, theirs));
    await website.put(`/members/${email}`, { role: 'viewer', password });
    const stranger = await signedIn(server.url, { email, password, workspaceId: ours.workspaceId });
    const add = ['user', 'add', email, '--workspace', ours.workspaceId, '--role', 'admin'];

    const refused = await server.command(add, { input: 'what the chief was told' });
    assert.equal(refused.code, 1);
    assert.match(refused.stderr, /someone else chose.*"user password"/);
    assert.equal((await stranger.get('/skus')).status, 403);

    await resetPassword(server.context, email, () => 'what the chief was told');
    assert.equal((await server.command(add)).code, 0);
    assert.equal((await stranger.get('/skus')).status, 401);
  });

  it('notice an email that is registered while the password is being typed', async () => {
    const [ours, theirs] = [await server.workspace(), await server.workspace()];
    const member = { email: 'late@example.com', role: 'admin' };
    async function password() {
      const { workspaceId } = theirs;
      await addMember(server.context, { ...member, workspaceId, password: 'their password' });
      return 'our password';
    }
    await assert.rejects(
      addMember(server.context, { ...member, workspaceId: ours.workspaceId, password }),
      { code: 'account_exists' },
    );
  });
});
