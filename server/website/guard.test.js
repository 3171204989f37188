import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { sessionsDb } from '../platform/db/sessions-file.js';
import { may } from '@packaging-tracker/rules/roles';
import { fillerPdf } from '../testing/backoffice.js';
import { call } from '../testing/client.js';
import { furnishedWorkspace, useServerWithRoutes } from '../testing/every-route.js';
import { ODD_TEXT } from '../testing/odd-values.js';
import { postAnswer } from '../testing/requests.js';
import { describeOnBoth } from '../testing/storage.js';
import { fileNamed, onWebsite, openBrowser, settled } from '../testing/website.js';

const SECRETS = /Secret|Capsula|Larkfield/;
const FIELDS = ['name', 'email', 'role', 'reason', 'kind', 'grade', 'skuCodes', 'version', 'into'];
/** Which of the owner's records an `:id` names, by the word before it. */
const ID_AFTER = {
  ...{ skus: 'skuId', review: 'requestId', suppliers: 'supplierId', links: 'linkId' },
  ...{ import: 'uploadId', documents: 'papersId', people: 'userId' },
  ...{ invitations: 'invitationId', devices: 'sessionId' },
};

describeOnBoth('every route of the website', (engine) => {
  const server = useServerWithRoutes({ engine });
  let owner, ids, routes, closed, inWorkspace;

  /** A signed-in browser, with a token that its own forms would carry. */
  async function visitor(user) {
    const browser = await onWebsite(server, user);
    const [token] = (await browser.open('/manage/account')).form('/name').values._csrf;
    return { ...browser, token, workspaceId: user.workspaceId };
  }

  before(async () => {
    ({ admin: owner, ids } = await furnishedWorkspace(server));
    const site = await onWebsite(server, owner);
    const { answerUrl } = (await owner.get(`/supplier-requests/${ids.requestId}`)).body;
    await postAnswer(answerUrl, { heavy_metals: '140' });
    const link = await (
      await site.at('links')
    ).submit('/links', { name: 'Secret', skuCodes: 'S1' });
    const file = fileNamed('Secret.csv', 'sku_code\nS1');
    const upload = await settled(
      server,
      site,
      await (await site.at('import')).submit('/skus', { file }),
    );
    await (await site.at('people')).submit('/invite', { email: 'secret@example.com' });
    const { db } = server.context;
    const firstId = async (table, from = db) =>
      (await from.selectFrom(table).select('id').executeTakeFirst()).id;
    const files = fileNamed('Secret.pdf', fillerPdf());
    const papers = await settled(
      server,
      site,
      await (await site.at('documents')).submit('', { files }),
    );
    const [linkId, uploadId, papersId] = [link, upload, papers].map(
      ({ path }) => path.split(/[/?]/)[5],
    );
    Object.assign(ids, { linkId, uploadId, papersId, userId: owner.user.id });
    Object.assign(ids, {
      invitationId: await firstId('accountLinks'),
      sessionId: await firstId('sessions', sessionsDb(server.context)),
    });

    routes = server.routes.filter(
      ({ url, method }) => url.startsWith('/manage') && method !== 'HEAD',
    );
    closed = routes.filter(({ access }) => access !== 'public');
    inWorkspace = closed.filter(({ url }) => url.includes(':workspaceId'));
  });

  function send(browser, { method, url }, { workspaceId = ids.workspaceId, ...more } = {}) {
    const { token = browser.token, headers, value = 'Changed' } = more;
    const path = url
      .replace(':workspaceId', workspaceId)
      .replaceAll(
        /:(\w+)/g,
        (whole, name) => ids[name] ?? ids[ID_AFTER[/(\w+)\/:id/.exec(url)?.[1]]] ?? 'skus',
      );
    const fields = [...FIELDS, 'q', 'cursor', 'filter', 'done'].map((name) => [name, value]);
    const values = new URLSearchParams([...fields, ['_csrf', token]]);
    return method === 'GET'
      ? browser.send(method, `${path}?${more.value ? values : ''}`, undefined, headers)
      : browser.send(method, path, values, headers);
  }

  async function assertNothingChanges(work) {
    const { db } = server.context;
    const own = (table, column = 'workspaceId') =>
      db.selectFrom(table).selectAll().where(column, '=', ids.workspaceId).execute();
    const record = async () => [
      await own('workspaces', 'id'),
      ...(await Promise.all(
        ['activity', 'uploads', 'memberships', 'accountLinks'].map((table) => own(table)),
      )),
      (await owner.get('/me')).body,
    ];
    const earlier = await record();
    await work();
    assert.deepEqual(await record(), earlier);
  }

  const assertAllRefuse = (browser, some, statuses, options) =>
    assertNothingChanges(async () => {
      assert.ok(some.length > 0);
      for (const route of some) {
        const { status, body } = await send(browser, route, options);
        assert.ok(statuses.includes(status), `${route.method} ${route.url} gave ${status}`);
        assert.doesNotMatch(String(body), /Secret|Capsula/);
      }
    });

  test("shows the owner every page, so that the refusals below are the guard's", async () => {
    const browser = await visitor(owner);
    for (const route of closed.filter(({ method }) => method === 'GET'))
      assert.equal((await send(browser, route)).status, 200, route.url);
  });

  test('gives nothing without a cookie, for a made-up one, or for a token of the app', async () => {
    assert.ok(closed.every(({ access }) => access === 'cookie'));
    const cookies = ['made-up', owner.accessToken, owner.refreshToken].map((secret) => ({
      cookie: `tracker_session=${secret}`,
    }));
    for (const headers of [{}, owner.headers(), ...cookies]) {
      for (const [method, status] of [
        ['GET', 303],
        ['POST', 401],
      ]) {
        const some = closed.filter((route) => route.method === method);
        await assertAllRefuse(openBrowser(server), some, [status], { headers });
      }
    }
  });

  test("has a cookie that opens nothing in the app's API", async () => {
    const secret = (await visitor(owner)).cookies.get('tracker_session');
    const headers = { cookie: `tracker_session=${secret}`, authorization: `Bearer ${secret}` };
    assert.equal((await call(server.url, 'GET', '/me', { headers })).status, 401);
    assert.equal((await server.anyone.post('/auth/refresh', { refreshToken: secret })).status, 401);
  });

  test("refuses another workspace's cookie, and a viewer", async () => {
    await assertAllRefuse(await visitor(await server.workspace()), inWorkspace, [403]);
    await assertAllRefuse(
      await visitor(await server.member(ids.workspaceId, 'viewer')),
      inWorkspace,
      [403],
    );
  });

  test("keeps a member from an admin's routes", async () => {
    const admins = inWorkspace.filter(({ action }) => !may('member', action));
    const open = inWorkspace.filter((route) => route.method === 'POST' && !admins.includes(route));
    for (const { url } of open)
      assert.match(url, /:workspaceId\/(documents|review)|\/doc$|\/confirm$/);
    await assertAllRefuse(
      await visitor(await server.member(ids.workspaceId, 'member')),
      admins,
      [403],
    );
  });

  test('refuses a post from another site', async () => {
    const [browser, other] = [await visitor(owner), await visitor(await server.workspace())];
    const posts = routes.filter(({ method }) => method === 'POST');
    for (const token of ['', other.token]) await assertAllRefuse(browser, posts, [403], { token });
    for (const site of ['cross-site', 'same-site'])
      await assertAllRefuse(browser, posts, [403], { headers: { 'sec-fetch-site': site } });
  });

  test("shows and changes nothing for a stranger who knows the owner's ids", async () => {
    const stranger = await visitor(await server.workspace());
    await assertNothingChanges(async () => {
      for (const route of closed.filter(({ url }) => /:(id|fileKey)\b/.test(url))) {
        const { status, body } = await send(stranger, route, { workspaceId: stranger.workspaceId });
        assert.ok([400, 404, 409].includes(status), `${route.method} ${route.url} gave ${status}`);
        assert.doesNotMatch(String(body), SECRETS);
      }
    });
  });

  test('never gives a 500 for odd text', async () => {
    const browser = await visitor(owner);
    const kept = routes.filter(({ url }) => !/sign-out|\*/.test(url));
    for (const [index, route] of kept.entries()) {
      for (const value of ODD_TEXT.filter((text, place) => (place + index) % 3 === 0)) {
        const { status } = await send(browser, route, { value });
        assert.ok(
          status < 500,
          `${route.method} ${route.url} gave ${status} for ${value.slice(0, 40)}`,
        );
      }
    }
  });
});
