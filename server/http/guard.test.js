import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { keyFor, uploadForm } from '../testing/backoffice.js';
import { call } from '../testing/client.js';
import { furnishedWorkspace, smallPhoto, useServerWithRoutes } from '../testing/every-route.js';
import { describeOnBoth } from '../testing/storage.js';

const PUBLIC = [
  'GET /',
  'GET /answer/:token',
  'GET /app',
  'GET /app/*',
  'GET /health',
  'GET /manage',
  'GET /manage/',
  'GET /manage/*',
  'GET /manage/forgot-password',
  'GET /manage/invitation/:token',
  'GET /manage/reset/:token',
  'GET /manage/setup/:token',
  'GET /manage/sign-in',
  'GET /openapi.json',
  'GET /shared/:token',
  'GET /shared/:token/all.zip',
  'GET /shared/:token/files/:id',
  'GET /shared/stop/:token',
  'POST /answer/:token',
  'POST /answer/:token/start',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/refresh',
  'POST /manage/forgot-password',
  'POST /manage/invitation/:token',
  'POST /manage/reset/:token',
  'POST /manage/setup/:token',
  'POST /manage/sign-in',
  'POST /sandbox/clock',
  'POST /sandbox/faults',
  'POST /shared/stop/:token',
];

const nameOf = ({ method, url }) => `${method.replace('HEAD', 'GET')} ${url}`;
const bearer = (token) => ({ authorization: `Bearer ${token}` });

describeOnBoth('every route', (engine) => {
  const server = useServerWithRoutes({ engine });
  let owner, ids, stranger, closed;

  before(async () => {
    ({ admin: owner, ids } = await furnishedWorkspace(server));
    stranger = await server.workspace();
    // The website's routes take a cookie, and are walked in website/guard.test.js.
    closed = server.routes.filter(
      (route) =>
        !PUBLIC.includes(nameOf(route)) && route.method !== 'HEAD' && route.access !== 'cookie',
    );
  });

  /** Calls a route with the owner's ids in every place where one could count. */
  function send({ method, url }, headers, id = ids.skuId, body) {
    const { skuId, componentId, supplierId } = ids;
    const query = new URLSearchParams({ sku: skuId, skuId, payload: 'S1', step: 'component-gap' });
    const lists = { ids: [skuId], skuIds: [skuId] };
    const json = { ...lists, skuId, componentId, supplierId, title: 'Changed', reason: 'Changed' };
    const path = `${url.replaceAll(/:\w+/g, id)}?${query}`;
    return call(server.url, method, path, {
      headers,
      body: ['GET', 'DELETE'].includes(method) ? undefined : (body ?? json),
    });
  }

  async function assertAllGive(status, routes, headers) {
    assert.ok(routes.length > 0);
    for (const route of routes) {
      assert.equal((await send(route, headers)).status, status, nameOf(route));
    }
  }
  const withAccess = (...kinds) => closed.filter(({ access }) => kinds.includes(access));

  test('is closed, but for those listed as public', () => {
    const open = server.routes.filter(({ access }) => access === 'public').map(nameOf);
    assert.deepEqual([...new Set(open)].sort(), PUBLIC);
  });

  test('refuses no token and a made-up one', async () => {
    const named = { 'x-workspace-id': owner.workspaceId };
    await assertAllGive(401, closed, named);
    await assertAllGive(401, closed, { ...named, ...bearer('made-up') });
  });

  test('keeps app tokens and back-office keys apart', async () => {
    await assertAllGive(401, withAccess('key'), owner.headers());
    const key = { ...owner.headers(), ...bearer(await keyFor(server, owner)) };
    await assertAllGive(401, withAccess('workspace', 'user', 'user-or-workspace'), key);
  });

  test("refuses a stranger who names the owner's workspace", async () => {
    const headers = { ...owner.headers(), ...bearer(stranger.accessToken) };
    await assertAllGive(403, withAccess('workspace', 'user-or-workspace'), headers);
    const key = bearer(await keyFor(server, stranger));
    await assertAllGive(403, withAccess('key'), { ...headers, ...key });
  });

  test("shows and changes nothing for a stranger who knows the owner's ids", async () => {
    const paths = [`/skus/${ids.skuId}`, '/supplier-requests', '/reminders'];
    const ownersView = () => Promise.all(paths.map(async (path) => (await owner.get(path)).body));
    const earlier = await ownersView();
    const secrets = /Secret|Capsula|Larkfield/;
    for (const view of earlier) assert.match(JSON.stringify(view), secrets);

    const key = bearer(await keyFor(server, stranger));
    const upload = uploadForm({}, await smallPhoto());
    for (const route of closed) {
      const headers = route.access === 'key' ? key : stranger.headers();
      const takesId = route.url.includes(':');
      for (const id of takesId ? Object.values(ids) : [undefined]) {
        for (const form of route.method === 'POST' ? [null, upload] : [null]) {
          const reply = await send(route, headers, id, form);
          const { status } = reply;
          // A stranger may have a table of their own workspace, which is read like any other reply.
          const isTable = !takesId && reply.headers.get('content-type') === 'text/csv';
          const body = isTable ? String(reply.body) : reply.body;
          const said = `${nameOf(route)} gave ${status}`;
          assert.ok(status < 500 && (!takesId || status >= 400), said);
          assert.ok(!Buffer.isBuffer(body) || body.length === 0, `${said} and a file`);
          assert.doesNotMatch(JSON.stringify(body), secrets, said);
        }
      }
    }
    assert.deepEqual(await ownersView(), earlier);
  });
});
