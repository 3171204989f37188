import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { sessionsDb } from '../platform/db/sessions-file.js';
import { offerSetup } from '../accounts/new-workspace.js';
import { changePortfolio } from '../core/change.js';
import { fillerPdf } from '../testing/backoffice.js';
import { PASSWORD, signedIn } from '../testing/client.js';
import { startMailServer } from '../testing/mail-server.js';
import { workspaceWithCap } from '../testing/requests.js';
import { QUIET_DAY, startServer, useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { fileNamed, onWebsite, openBrowser, websiteLinkIn } from '../testing/website.js';

const later = (hours) => new Date(Date.parse(QUIET_DAY) + hours * 3_600_000).toISOString();
const login = (server, email, password) =>
  server.anyone.post('/auth/login', { email, password, deviceId: 'phone' });

describeOnBoth('the first run', (engine) => {
  const server = useServer({ engine });

  it('lets one link make one workspace, and keeps what was typed when refused', async () => {
    const links = [await offerSetup(server.context), await offerSetup(server.context)];
    const pages = await Promise.all(links.map((link) => openBrowser(server).open(link)));
    const form = { workspaceName: '<b>Dairy', name: 'Ida', email: 'ida@example.com' };
    const refused = await pages[0].submit('', { ...form, password: 'short' });
    assert.equal(refused.status, 400);
    assert.deepEqual(refused.form('').values.workspaceName, ['<b>Dairy']);

    const results = await Promise.all(
      pages.map((page, n) => page.submit('', { ...form, email: `${n}@x.eu`, password: PASSWORD })),
    );
    assert.deepEqual(results.map(({ status }) => status).sort(), [200, 404]);
    assert.match(results.find(({ status }) => status === 200).body, /<h1>&lt;b&gt;Dairy<\/h1>/);
    assert.equal(await offerSetup(server.context), null);
    for (const link of links) assert.equal((await openBrowser(server).open(link)).status, 404);
  });
});

describeOnBoth('accounts, with a mail server', (engine) => {
  let inbox, server;
  before(async () => {
    inbox = await startMailServer();
    server = await startServer({ engine, env: { SMTP_URL: inbox.url } });
  });
  after(async () => {
    await server.close();
    await inbox.close();
  });

  it('invite by a link that only the mail holds, which survives a scanner and works once', async () => {
    const admin = await server.workspace();
    const site = await onWebsite(server, admin, { 'x-forwarded-host': 'elsewhere.example' });
    const email = 'new@example.com';
    const sent = await (await site.at('people')).submit('/invite', { email, language: 'de' });
    assert.equal(websiteLinkIn(sent.body), undefined);
    const mail = await inbox.mailTo(email);
    assert.equal(mail.subject, 'Einladung zu Test company');
    const link = websiteLinkIn(mail.text);
    assert.ok(link.startsWith(server.url));
    const stored = await server.context.db.selectFrom('accountLinks').selectAll().execute();
    assert.ok(!JSON.stringify(stored).includes(link.split('/').at(-1)));

    await openBrowser(server).open(link);
    const page = await openBrowser(server).open(link);
    assert.match((await page.submit('', { name: 'Noor', password: PASSWORD })).text, /Welcome/);
    assert.equal((await page.submit('', { password: 'another password' })).status, 404);
    const phone = await signedIn(server.url, { email });
    assert.equal((await phone.get('/workspaces')).body.items[0].role, 'member');
  });

  it('reset a password alike for any address, once, and sign out every device', async () => {
    const user = await server.workspace();
    const elsewhere = await onWebsite(server, user);
    const ask = async (email) => {
      const page = await openBrowser(server).open('/manage/forgot-password');
      const { status, text } = await page.submit('', { email });
      return [status, text];
    };
    for (let count = 1; count <= 6; count += 1) {
      const known = await ask(user.email);
      assert.deepEqual(await ask('nobody@example.com'), known);
      assert.equal(known[0], count <= 5 ? 200 : 429);
    }
    const [first, second] = [await inbox.mailTo(user.email), await inbox.mailTo(user.email, 2)];
    const page = await openBrowser(server).open(websiteLinkIn(first.text));
    assert.equal((await user.get('/me')).status, 200);
    assert.equal((await page.submit('', { password: 'short' })).status, 400);
    assert.equal((await page.submit('', { password: 'a new password' })).status, 200);

    assert.equal((await user.get('/me')).status, 401);
    assert.match((await elsewhere.at()).path, /sign-in/);
    assert.equal((await openBrowser(server).open(websiteLinkIn(second.text))).status, 404);
    assert.equal((await login(server, user.email, 'a new password')).status, 200);
    assert.deepEqual(inbox.to('nobody@example.com'), []);
  });

  it('let a reset link lapse after an hour, and an invitation or a cookie after a week', async () => {
    const admin = await server.workspace();
    const site = await onWebsite(server, admin);
    await (await site.at('people')).submit('/invite', { email: 'late@example.com' });
    await (await site.open('/manage/forgot-password')).submit('', { email: admin.email });
    const mails = [await inbox.mailTo(admin.email), await inbox.mailTo('late@example.com')];
    const statuses = () =>
      Promise.all(mails.map(async ({ text }) => (await site.open(websiteLinkIn(text))).status));
    await server.setClock(later(2));
    assert.deepEqual(await statuses(), [404, 200]);
    await server.setClock(later(7 * 24 + 1));
    assert.deepEqual(await statuses(), [404, 404]);
    assert.match((await site.at()).path, /sign-in/);
  });
});

describeOnBoth('accounts, with no mail server', (engine) => {
  const server = useServer({ engine, now: null });

  async function copiedLink(admin, email, role = 'member') {
    const people = await (await onWebsite(server, admin)).at('people');
    return /value="(http[^"]+)"/.exec((await people.submit('/invite', { email, role })).body)[1];
  }

  it('give an admin no way into an account that exists', async () => {
    const [admin, other] = [await server.workspace(), await server.workspace()];
    const browser = openBrowser(server);
    const page = await browser.open(await copiedLink(admin, other.email));
    assert.equal((await page.submit('', { name: 'Me', password: 'my own choice' })).status, 401);
    assert.ok(!browser.cookies.has('tracker_session'));
    assert.equal((await other.get('/workspaces')).body.items.length, 1);
    await page.submit('', { password: PASSWORD });
    assert.equal((await other.get('/workspaces')).body.items.length, 2);
  });

  it('keep an account made on a copied link out of other workspaces', async () => {
    const [admin, { workspaceId }] = [await server.workspace(), await server.workspace()];
    const page = await openBrowser(server).open(await copiedLink(admin, 'taken@example.com'));
    await page.submit('', { password: PASSWORD });
    const add = ['user', 'add', 'taken@example.com', '--workspace', workspaceId, '--role', 'admin'];
    assert.match((await server.command(add)).stderr, /someone else chose/);
  });

  it("end an admin's invitations with their role, and never lose the last admin", async () => {
    const first = await server.workspace();
    const second = await server.member(first.workspaceId);
    const link = await copiedLink(second, 'way-back@example.com', 'admin');
    const sites = [await onWebsite(server, first), await onWebsite(server, second)];
    const [one, other] = await Promise.all(sites.map((site) => site.at('people')));
    await one.submit(`${second.user.id}/role`, { role: 'member' });
    assert.equal((await other.submit(`${first.user.id}/remove`)).status, 403);
    assert.equal((await openBrowser(server).open(link)).status, 404);

    for (const refused of [
      await one.submit(`${first.user.id}/remove`),
      await one.submit(`${first.user.id}/role`, { role: 'viewer' }),
      await (await sites[0].open('/manage/account')).submit('/delete', { password: PASSWORD }),
    ])
      assert.match(refused.text, /would be left with no admin/);
    assert.equal((await server.command(['user', 'delete', first.email])).code, 1);
    assert.match((await sites[0].at('people', 'activity')).text, /Role changed.*Member/);
  });

  it('act once on a form that is sent twice', async () => {
    const admin = await server.workspace();
    const page = await (await onWebsite(server, admin)).open('/manage/workspaces');
    const send = () => page.submit('/workspaces', { workspaceName: 'Second' });
    const paths = [...(await Promise.all([send(), send()])), await send()].map(({ path }) => path);
    assert.equal(new Set(paths).size, 1);
    assert.equal((await admin.get('/workspaces')).body.items.length, 2);
  });

  it('sign out a lost device, and on a new password all others', async () => {
    const user = await server.workspace();
    const other = await onWebsite(server, user);
    const { id } = await sessionsDb(server.context)
      .selectFrom('sessions')
      .select('id')
      .where((is) => is('userId', '=', user.user.id).and('cookieHash', 'is', null))
      .executeTakeFirst();
    const page = await (await onWebsite(server, user)).open('/manage/account');
    await page.submit(`${id}/sign-out`);
    assert.equal((await user.get('/me')).status, 401);
    assert.doesNotMatch((await other.at()).path, /sign-in/);

    const change = (password) => page.submit('/password', { password, newPassword: 'the second' });
    assert.equal((await change('a wrong guess')).status, 401);
    assert.match((await change(PASSWORD)).text, /Password changed/);
    assert.match((await other.at()).path, /sign-in/);
  });

  it('sign in, read and sign out while an import holds the workspace', async () => {
    const admin = await server.workspace();
    await changePortfolio(server.context, admin.workspaceId, async () => {
      const site = await onWebsite(server, admin);
      assert.equal((await site.at('skus')).status, 200);
      assert.match(
        (await (await site.open('/manage/account')).submit('/manage/sign-out')).text,
        /signed out/,
      );
    });
  });

  it("let the operator delete a workspace's only account", async () => {
    const admin = await server.workspace();
    const { json } = await server.command(['user', 'delete', admin.email, '--json']);
    assert.deepEqual(json, { id: admin.user.id });
    assert.equal((await admin.get('/me')).status, 401);
    assert.equal((await login(server, admin.email, PASSWORD)).status, 401);
  });

  it('share the limit on wrong passwords with the app, and lead nowhere else', async () => {
    const { email } = await server.workspace();
    for (const next of ['//elsewhere.example', '/manage/../app/', 'https://elsewhere.example']) {
      const page = await openBrowser(server).open('/manage/sign-in');
      assert.match(
        (await page.submit('', { email, password: PASSWORD, next })).path,
        /^\/manage\/w\//,
      );
    }
    for (let guess = 0; guess < 10; guess += 1) await login(server, email, 'a guess');
    const page = await openBrowser(server).open('/manage/sign-in');
    assert.equal((await page.submit('', { email, password: PASSWORD })).status, 429);
  });

  it('erase a deleted account from every table, and keep its requests', async () => {
    const { admin, ask, read } = await workspaceWithCap(server);
    const email = 'leaver@example.com';
    const invite = ['user', 'invite', email, '--workspace', admin.workspaceId, '--role', 'member'];
    const { url } = (await server.command([...invite, '--json'])).json;
    const browser = openBrowser(server);
    const invitation = await browser.open(new URL(url).pathname);
    await invitation.submit('', { name: 'Leaver Lane', password: PASSWORD });
    const leaver = await signedIn(server.url, { email, workspaceId: admin.workspaceId });
    const { body: request } = await ask({}, leaver);
    const mailed = await browser.open(`/manage/w/${admin.workspaceId}/review/${request.id}`);
    const files = fileNamed('report.pdf', fillerPdf());
    const answer = await mailed.submit('/by-mail', { heavy_metals: '5', files });
    assert.match((await answer.submit('/accept')).text, /Answer accepted/);
    await leaver.post('/reminders', { title: 'Leaver plans', fireAt: '2090-01-01T00:00:00Z' });
    await server.context.jobs.runDue();

    const account = await browser.open('/manage/account');
    assert.equal((await account.submit('/delete', { password: 'a wrong guess' })).status, 401);
    assert.match((await account.submit('/delete', { password: PASSWORD })).text, /is deleted/);
    assert.equal((await leaver.get('/me')).status, 401);
    assert.equal((await read(request)).answer.review.by, '—');
    const { db } = server.context;
    for (const { name } of await db.introspection.getTables()) {
      const rows = JSON.stringify(await db.selectFrom(name).selectAll().execute());
      assert.doesNotMatch(rows, /leaver/i, name);
    }
    assert.equal((await server.command(invite)).code, 0);
  });
});
