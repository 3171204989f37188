import assert from 'node:assert/strict';
import { it } from 'node:test';
import { changePortfolio } from '../core/change.js';
import { openTracker } from '../open-tracker.js';
import { holderOf, keyFor } from '../testing/backoffice.js';
import { signedIn } from '../testing/client.js';
import { skuByCode } from '../testing/documents.js';
import { capRow, companyWith, PASSING_PFAS } from '../testing/evidence.js';
import { skuWith } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { until } from '../testing/until.js';
import { onWebsite } from '../testing/website.js';

// More than a server has connections to PostgreSQL.
const WAITING_WRITES = 25;

describeOnBoth("while another process holds a workspace's lock", (engine) => {
  const server = useServer({ engine, now: '2027-06-15T21:55:00Z' });

  /** Runs `meanwhile` during a change that ends only after it, so whatever waits for that fails. */
  async function duringChangeOf({ workspaceId }, meanwhile) {
    const { config, clock } = server.context;
    const importer = await openTracker(config, { clock });
    await changePortfolio(importer, workspaceId, meanwhile).finally(importer.close);
  }

  it('anyone signs in, refreshes and signs out, in the app and on the website', async () => {
    const [importing, stranger] = [await server.workspace(), await server.workspace()];
    const office = holderOf(server, await keyFor(server, importing));
    const write = (_, n) => office.put('/skus', { rows: [{ sku_code: `S${n}`, sku_name: 'Jar' }] });
    let writes;
    await duringChangeOf(importing, async () => {
      writes = Array.from({ length: WAITING_WRITES }, write);
      const { email } = stranger;
      const guess = { email, password: 'a wrong guess', deviceId: 'phone' };
      assert.equal((await server.anyone.post('/auth/login', guess)).status, 401);
      const phone = await signedIn(server.url, stranger);
      const { refreshToken } = phone;
      assert.equal((await phone.post('/auth/refresh', { refreshToken })).status, 200);
      assert.equal((await phone.post('/auth/logout', { refreshToken })).status, 204);
      assert.equal((await (await onWebsite(server, stranger)).at()).status, 200);
      if (engine === 'postgres') await server.save(stranger.workspaceId, [skuWith('OWN', [])]);
    });
    for (const { status } of await Promise.all(writes)) assert.equal(status, 200);
  });

  it('another workspace reads across midnight, and sees what has lapsed', async () => {
    const importing = await server.workspace();
    const stranger = await server.workspace([skuWith('S1', [], { docValidUntil: '2027-06-15' })]);
    const { id } = await skuByCode(stranger, 'S1');
    const { syncToken } = (await stranger.get('/skus')).body;
    await duringChangeOf(importing, async () => {
      server.context.clock.set('2027-06-15T22:00:01Z');
      for (const path of ['/next-step', '/skus', '/workspaces', '/supplier-requests'])
        assert.equal((await stranger.get(path)).status, 200, path);
      assert.equal((await stranger.get(`/skus/${id}`)).body.docState, 'expired');
    });
    const changed = async () => (await stranger.get(`/skus?since=${syncToken}`)).body.items;
    await until(async () => (await changed())[0]?.docState === 'expired');
    const history = await stranger.all(`/skus/${id}/history`);
    assert.equal(history.filter(({ kind }) => kind === 'doc_lapsed').length, 1);
  });

  it("a SKU's detail has the step for a gap that opened at that midnight", async () => {
    const results = { heavy_metals: '12', ...PASSING_PFAS, results_valid_until: '2027-06-15' };
    const stranger = await companyWith(server, capRow('S1', results));
    const { id, hasGaps, components } = await stranger.sku('S1');
    const [{ supplierId }] = components;
    assert.equal(hasGaps, false);
    await duringChangeOf(await server.workspace(), async () => {
      await stranger.goTo('2027-06-15T22:00:02Z');
      const { status, body } = await stranger.admin.get(`/skus/${id}`);
      assert.deepEqual([status, body.hasGaps], [200, true]);
      const step = body.findings.find(({ ruleId }) => ruleId === 'component-gap');
      assert.deepEqual([step.skuCount, step.skus], [1, [{ id, code: 'S1' }]]);

      for (const path of [
        '/action-plan',
        '/action-plan?grouped=true',
        '/suppliers',
        `/suppliers/${supplierId}`,
      ])
        assert.equal((await stranger.admin.get(path)).status, 200, path);
      const site = await onWebsite(server, stranger.admin);
      for (const page of [[], ['skus'], ['skus', id], ['suppliers', supplierId], ['review']])
        assert.equal((await site.at(...page)).status, 200, page.join('/'));
    });
  });
});
