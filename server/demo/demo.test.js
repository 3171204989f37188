import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { it } from 'node:test';
import { atEnd } from '../testing/at-end.js';
import { call, signedIn } from '../testing/client.js';
import { runCommand, spawnServer } from '../testing/command.js';
import { skuByCode } from '../testing/documents.js';
import { storageFor } from '../testing/storage.js';
import { onWebsite } from '../testing/website.js';
import { DEMO_PASSWORD, DEMO_USERS } from './company.js';

const signIn = (url, email, workspaceId) =>
  signedIn(url, { email, workspaceId, password: DEMO_PASSWORD });

async function startDemo(t, env, ...options) {
  const demo = await spawnServer({ args: ['demo', ...options], env });
  atEnd(t, () => demo.stop());
  return demo;
}

it('the demo prints sign-ins that work, and has work for each rule', async (t) => {
  const env = await storageFor(t);
  const unusable = { DATABASE_URL: 'unusable', FILES_URL: 'unusable', SMTP_URL: 'unusable' };
  const demo = await startDemo(t, { ...env, ...unusable, TMPDIR: env.DATA_DIR }, '--memory');
  const sizes = [];
  for (const { email } of DEMO_USERS) {
    assert.ok(demo.output().includes(email));
    const workspaces = await (await signIn(demo.url, email)).all('/workspaces');
    sizes.push(workspaces.map(({ skuCount }) => skuCount));
  }
  assert.deepEqual(sizes, [[120], [120], [120], [0], [120, 0]]);

  const [{ id }] = await (await signIn(demo.url, DEMO_USERS[0].email)).all('/workspaces');
  const requests = await (
    await signIn(demo.url, DEMO_USERS[0].email, id)
  ).all('/supplier-requests');
  assert.deepEqual(
    requests.map(({ state, answer }) => answer?.review.status ?? state),
    ['opened', 'pending', 'accepted', 'cancelled', 'expired'],
  );
  const member = await signIn(demo.url, DEMO_USERS[1].email, id);
  const { advisories } = (await member.get('/next-step')).body;
  const counts = Object.fromEntries(advisories.map((advisory) => [advisory.id, advisory.count]));
  assert.deepEqual([counts['beyond-limit'], counts['evidence-lapsing']], [4, 4]);
  const [pouch] = (await skuByCode(member, 'SKU-1079')).components;
  assert.ok(pouch.results.some(({ standing }) => standing === 'waiver'));
  assert.match(demo.output(), /Open http:\/\/localhost:\d+\/app\//);

  await call(demo.url, 'POST', '/sandbox/clock', { body: { now: '2029-12-15T10:00:00Z' } });
  const admin = await signIn(demo.url, DEMO_USERS[0].email, id);
  assert.ok((await admin.all('/skus')).find(({ code }) => code === 'SKU-1042').hasGaps);
  assert.equal(new Set((await admin.all('/action-plan')).map(({ ruleId }) => ruleId)).size, 5);

  await demo.stop();
  assert.deepEqual(await readdir(env.DATA_DIR), []);
});

it('the demo is filled once a version, apart from the data that serve uses', async (t) => {
  const env = await storageFor(t);
  const first = await startDemo(t, env);
  assert.match(first.output(), /Importing its SKUs/);
  await first.stop();
  const second = await startDemo(t, env);
  assert.doesNotMatch(second.output(), /Importing/);
  assert.equal(
    (await (await signIn(second.url, DEMO_USERS[0].email)).all('/workspaces')).length,
    1,
  );
  assert.deepEqual((await runCommand(['workspace', 'list', '--json'], { env })).json.items, []);

  await second.stop();
  await writeFile(path.join(env.DATA_DIR, 'demo', 'recipe'), 'an earlier one');
  assert.match((await startDemo(t, env)).output(), /demo-previous[^]*Importing its SKUs/);
});

it("each link from the demo's plan to the website opens a page with a form", async (t) => {
  const demo = await startDemo(t, await storageFor(t), '--memory');
  const { email } = DEMO_USERS.find(({ role }) => role === 'admin');
  const [{ id }] = await (await signIn(demo.url, email)).all('/workspaces');
  const admin = await signIn(demo.url, email, id);
  const site = await onWebsite(demo, { email, password: DEMO_PASSWORD });
  const steps = [
    ...(await admin.all('/action-plan')),
    ...(await admin.all('/action-plan?grouped=true')),
  ];
  const links = new Set(steps.map(({ websiteUrl }) => websiteUrl).filter(Boolean));
  assert.ok(links.size > 3);
  for (const link of links) {
    const { pathname, search } = new URL(link);
    const page = await site.open(pathname + search);
    assert.deepEqual([page.status, page.path], [200, pathname + search]);
    assert.match(page.body, /<main[^]*<form/, link);
  }
});
