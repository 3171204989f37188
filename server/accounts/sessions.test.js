import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sessionsDb } from '../platform/db/sessions-file.js';
import { atEnd } from '../testing/at-end.js';
import { PASSWORD, signedIn } from '../testing/client.js';
import { QUIET_DAY, useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

const daysOn = (days) => new Date(Date.parse(QUIET_DAY) + days * 86_400_000).toISOString();

describeOnBoth('sessions', (engine) => {
  const server = useServer({ engine });
  const refresh = (refreshToken) => server.anyone.post('/auth/refresh', { refreshToken });
  const login = (email, password) =>
    server.anyone.post('/auth/login', { email, password, deviceId: 'phone' });

  it('keeps a refresh token alive until its successor is used, so a lost reply costs nothing', async () => {
    const { refreshToken: first } = await server.workspace();
    const lost = (await refresh(first)).body.refreshToken;
    const second = (await refresh(first)).body.refreshToken;
    const third = (await refresh(second)).body.refreshToken;
    assert.equal((await refresh(first)).status, 401);
    assert.equal((await refresh(lost)).status, 401);
    assert.equal((await refresh(third)).status, 200);
  });

  it('stores no token or password as it was given', async () => {
    const { accessToken, refreshToken } = await server.workspace();
    for (const table of ['users', 'accessTokens', 'refreshTokens']) {
      const db = table === 'users' ? server.context.db : sessionsDb(server.context);
      const stored = JSON.stringify(await db.selectFrom(table).selectAll().execute());
      assert.notEqual(stored, '[]');
      for (const secret of [accessToken, refreshToken, PASSWORD])
        assert.ok(!stored.includes(secret));
    }
  });

  it('signs out one device at once, and no other', async () => {
    const phone = await server.workspace();
    const tablet = await signedIn(server.url, phone);
    assert.equal(
      (await phone.post('/auth/logout', { refreshToken: phone.refreshToken })).status,
      204,
    );
    assert.equal((await phone.get('/skus')).status, 401);
    assert.equal((await tablet.get('/skus')).status, 200);
  });

  it('ends a session after 90 idle days, counted from its last use', async (t) => {
    atEnd(t, () => server.setClock(QUIET_DAY));
    const user = await server.workspace();
    for (const [day, status] of [
      [89, 200],
      [178, 200],
      [269, 401],
    ]) {
      await server.setClock(daysOn(day));
      assert.equal((await user.get('/me')).status, status, `on day ${day}`);
    }
  });

  it('answers a wrong password and an unknown email alike, and limits both', async () => {
    const { email } = await server.workspace();
    const colleague = await server.workspace();
    const outcomes = async (address) => {
      const replies = [];
      for (let attempt = 0; attempt < 11; attempt += 1)
        replies.push(await login(address, 'a guess'));
      return replies.map(({ status, body }) => [status, body]);
    };
    const known = await outcomes(email);
    assert.deepEqual(await outcomes('nobody@example.com'), known);
    assert.deepEqual(
      known.map(([status]) => status),
      [...Array(10).fill(401), 429],
    );
    assert.equal((await login(email, PASSWORD)).status, 429);
    assert.equal((await login(colleague.email.toUpperCase(), PASSWORD)).status, 200);
  });

  it('lets the sandbox expire tokens, refuse refreshes and force a status', async () => {
    const user = await server.workspace();
    await server.anyone.post('/sandbox/faults', { expireTokens: true, failRefresh: true });
    assert.equal((await user.get('/me')).status, 401);
    await server.anyone.post('/sandbox/faults', { clear: true, route: 'GET /me', fault: 409 });
    assert.equal((await user.get('/me')).status, 409);
    assert.equal((await user.get('/me')).status, 200);
  });
});
