import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  actionPlan,
  assessPortfolio,
  describeItem,
  describeNextStep,
  describeStep,
  groupedPlan,
} from '@packaging-tracker/rules';
import fc from 'fast-check';
import { mergeSuppliers } from '../core/merge-suppliers.js';
import { setArchived } from '../core/skus/archive.js';
import { websiteLink } from '../core/website-link.js';
import { wordingIn } from '../platform/i18n.js';
import { addDocuments } from '../testing/documents.js';
import {
  CODES,
  day,
  FIRST_DAY,
  skuRecord,
  skuRecords,
  skusInFull,
} from '../testing/random-company.js';
import { cap, newSupplier, skuWith } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

const code = fc.constantFrom(...CODES);
const codes = fc.subarray(CODES, { minLength: 1, maxLength: 3 });
const move = fc.oneof(
  { arbitrary: fc.record({ record: code.chain(skuRecord) }), weight: 3 },
  fc.record({ date: day }),
  fc.record({ declare: codes, until: day }),
  fc.record({ sign: codes }),
  fc.record({ shelve: codes, archived: fc.boolean() }),
  { arbitrary: fc.record({ ask: fc.nat(), inPart: fc.boolean() }), weight: 2 },
);

/** What a dashboard works out for itself from the API's data must be what the server says. */
async function assertSameAsFresh({ context }, user) {
  const { workspaceId, ...card } = (await user.get('/next-step')).body;
  const skus = await skusInFull(user);
  const open = await user.all('/supplier-requests?state=open');
  const portfolio = {
    skus,
    deadlines: await user.all('/deadlines'),
    today: card.assessedOn,
    partProgress: Object.fromEntries(
      open.map((one) => [one.partKey, { ...one, stage: 'waiting', requestId: one.id }]),
    ),
  };
  const fresh = assessPortfolio(portfolio);
  const setting = {
    wording: wordingIn('en'),
    today: portfolio.today,
    counts: fresh.counts,
    websiteLink: (...page) => websiteLink(context.config, workspaceId, ...page),
  };
  assert.deepEqual(card, describeNextStep(fresh, setting));
  assert.deepEqual(
    await user.all('/action-plan?limit=9'),
    actionPlan(portfolio).map((step) => describeStep(step, setting)),
  );
  assert.deepEqual(
    await user.all('/action-plan?grouped=true&limit=5'),
    groupedPlan(portfolio).map((item) => describeItem(item, setting)),
  );
  return skus;
}

describeOnBoth('stored findings', (engine) => {
  const server = useServer({ engine });

  async function make(
    { record, date, declare, until, sign, shelve, archived, ask, inPart },
    user,
    skus,
  ) {
    const file = (some, row) => addDocuments(server, user, [{ sku_code: some.join('|'), ...row }]);
    if (record) await server.save(user.workspaceId, [record]);
    if (date) server.context.clock.set(`${date}T12:00:00Z`);
    if (declare) await file(declare, { kind: 'substance', valid_until: until, says: until });
    if (sign) await file(sign, { kind: 'doc', issued_at: '2027-12-01', says: sign.join() });
    if (shelve) await setArchived(server.context, user.workspaceId, shelve, archived);
    const parts = skus.flatMap((sku) => sku.components);
    const owed = parts.filter((part) => part.supplierId && part.owedFields.length > 0);
    if (ask === undefined || owed.length === 0) return;
    const { id: componentId, supplierId, owedFields } = owed[ask % owed.length];
    const fields = inPart ? owedFields.slice(0, 1) : undefined;
    await user.post('/supplier-requests', { componentId, supplierId, fields });
  }

  it('equal a fresh assessment after any run of imports, requests and clock moves', async () => {
    const runs = fc.array(move, { minLength: 8, maxLength: 12 });
    const holds = fc.asyncProperty(skuRecords, runs, async (records, moves) => {
      server.context.clock.set(`${FIRST_DAY}T12:00:00Z`);
      const user = await server.workspace(records);
      let skus = await assertSameAsFresh(server, user);
      for (const one of moves) {
        await make(one, user, skus);
        skus = await assertSameAsFresh(server, user);
      }
    });
    await fc.assert(holds, { seed: 2025, numRuns: 3, endOnFailure: true });
  });

  it('lapse a DoC at midnight in Brussels, for the list, the level, the card and a sync', async () => {
    server.context.clock.set('2027-06-15T21:55:00Z');
    const user = await server.workspace([
      { code: 'A', name: 'Jar', docState: 'issued', docValidUntil: '2027-06-15' },
      { code: 'B', name: 'Tin', docState: 'issued', docValidUntil: '2027-06-16' },
    ]);
    await addDocuments(server, user, [{ sku_code: 'A, B', kind: 'substance' }]);
    const { syncToken } = (await user.get('/skus')).body;
    server.context.clock.set('2027-06-15T22:00:00Z');
    assert.equal((await user.get('/workspaces')).body.items[0].complianceLevel, 50);
    assert.equal((await user.get('/next-step')).body.ruleId, 'expired-doc');
    const { items } = (await user.get(`/skus?since=${syncToken}`)).body;
    assert.deepEqual(
      items.map((sku) => [sku.code, sku.docState]),
      [['A', 'expired']],
    );
    assert.equal((await user.get(`/skus/${items[0].id}/history`)).body.items[0].kind, 'doc_lapsed');
  });

  it('follow a supplier into the one that it is merged with', async () => {
    const [kept, merged] = ['Zeta', 'Alpha'].map((name) => newSupplier({ name }));
    const user = await server.workspace([
      skuWith('A', [cap(kept), cap(merged, { name: 'Lid', partCode: null })]),
      skuWith('B', [cap(merged), cap(merged, { name: 'Seal', partCode: 'S-1' })]),
    ]);
    const [, { components }] = await assertSameAsFresh(server, user);
    const { id: componentId, supplierId } = components[0];
    await user.post('/supplier-requests', { componentId, supplierId });
    await mergeSuppliers(server.context, user.workspaceId, { from: 'Alpha', into: 'Zeta' });
    await assertSameAsFresh(server, user);
    const [{ supplier, skuCount }] = await user.all('/action-plan?grouped=true');
    assert.deepEqual([supplier.name, skuCount], ['Zeta', 2]);
  });

  it('are rebuilt when the version of the rules changes', async () => {
    const user = await server.workspace([
      { code: 'A', name: 'Jar', components: [{ name: 'Cap', missingFields: ['pfas'] }] },
    ]);
    const outdated = { rulesVersion: 0, counts: '{"skus":7}' };
    await server.context.db
      .updateTable('workspaces')
      .set(outdated)
      .where('id', '=', user.workspaceId)
      .execute();
    await assertSameAsFresh(server, user);
  });
});
