import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadForm } from '../testing/backoffice.js';
import { skuByCode } from '../testing/documents.js';
import { smallPhoto } from '../testing/every-route.js';
import { postAnswer, workspaceWithCap } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

describeOnBoth("a deleted account's name", (engine) => {
  const server = useServer({ engine, now: null });

  test('goes though it has changed since, and stays where it is a namesake’s', async () => {
    const { admin, ask, read } = await workspaceWithCap(server);
    const { id: skuId } = await skuByCode(admin, 'S1');
    const rename = ({ email }, displayName) =>
      server.context.db
        .updateTable('users')
        .set({ displayName })
        .where('email', '=', email)
        .execute();
    async function workAs(user, name) {
      await rename(user, name);
      await user.post(`/skus/${skuId}/photos`, uploadForm({}, await smallPhoto()));
      const { body: request } = await ask({}, user);
      await user.post(`/supplier-requests/${request.id}/resend`);
      await user.post(`/supplier-requests/${request.id}/cancel`);
      return request;
    }
    const leaver = await server.member(admin.workspaceId, 'member');
    const requests = [await workAs(leaver, 'Kim Before'), await workAs(admin, 'Kim Lee')];
    const { body: answered } = await ask();
    await postAnswer(answered.answerUrl, { name: 'Kim Lee', heavy_metals: '12' });
    await rename(leaver, 'Kim Lee');
    assert.equal((await server.command(['user', 'delete', leaver.email])).code, 0);

    const namesIn = async (request) => (await read(request)).timeline.flatMap(({ by }) => by ?? []);
    assert.deepEqual(await Promise.all([...requests, answered].map(namesIn)), [
      ['—', '—', '—'],
      ['Kim Lee', 'Kim Lee', 'Kim Lee'],
      ['Kim Lee', 'Kim Lee'],
    ]);
    const history = await admin.all(`/skus/${skuId}/history`);
    const photos = history.filter(({ kind }) => kind === 'photo_added');
    assert.deepEqual(
      photos.map(({ detail }) => detail.author),
      ['Kim Lee', null],
    );
  });
});
