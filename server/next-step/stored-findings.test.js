import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  actionPlan,
  assessPortfolio,
  describeNextStep,
  describeStep,
} from '@packaging-tracker/rules';
import { addDays } from '@packaging-tracker/rules/calendar';
import fc from 'fast-check';
import { importSkus } from '../imports/import-skus.js';
import { wordingIn } from '../platform/i18n.js';
import { addDocuments } from '../testing/documents.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

// Deadlines fall on 12 February 2028, so these days run into their window and out again.
const day = fc.constantFrom(0, 1, 2, 31, 32, 33, 45).map((days) => addDays('2028-01-01', days));
const code = fc.constantFrom('A', 'B', 'C', 'D');
const skuRows = fc
  .record({
    sku: fc.record({
      sku_code: code,
      grade: fc.constantFrom('A', 'A', 'NR', ''),
      markets: fc.constantFrom('DE', 'DE,FR', 'GB'),
      doc_state: fc.constantFrom('issued', 'issued', 'issued', 'draft', 'expired'),
      doc_valid_until: fc.oneof(fc.constant(''), day),
      food_contact: fc.constantFrom('yes', 'no', ''),
    }),
    parts: fc.subarray(['Cap', 'Jar', 'Lid'], { minLength: 1 }),
    withGaps: fc.subarray(['Cap', 'Jar', 'Lid']),
  })
  .map(({ sku, parts, withGaps }) =>
    parts.map((component) => ({
      ...sku,
      sku_name: 'Pack',
      component,
      part_code: component === 'Lid' ? '' : component,
      supplier: 'Parts Ltd',
      missing_fields: withGaps.includes(component) ? 'weight' : '',
    })),
  );
const move = fc.oneof(
  { arbitrary: fc.record({ rows: skuRows }), weight: 3 },
  fc.record({ day }),
  fc.record({ declare: code }),
);

/** What a dashboard works out for itself from the API's data must be what the server says. */
async function assertSameAsFresh(user) {
  const { workspaceId, ...card } = (await user.get('/next-step')).body;
  const skus = [];
  for (const { id } of await user.all('/skus')) skus.push((await user.get(`/skus/${id}`)).body);
  const portfolio = { skus, deadlines: await user.all('/deadlines'), today: card.assessedOn };
  const fresh = assessPortfolio(portfolio);
  const setting = { wording: wordingIn('en'), today: portfolio.today, counts: fresh.counts };
  assert.deepEqual(card, describeNextStep(fresh, setting));
  assert.deepEqual(
    await user.all('/action-plan?limit=5'),
    actionPlan(portfolio).map((step) => describeStep(step, setting)),
  );
  return skus;
}

describeOnBoth('stored findings', (engine) => {
  const server = useServer({ engine });

  it('equal a fresh assessment after any run of imports and clock moves', async () => {
    const runs = fc.array(move, { minLength: 8, maxLength: 12 });
    const holds = fc.asyncProperty(runs, async (moves) => {
      server.context.clock.set('2028-01-01T12:00:00Z');
      const user = await server.workspace();
      let skus = [];
      for (const { rows, day: date, declare } of moves) {
        if (rows) await importSkus(server.context, user.workspaceId, { rows });
        if (date) server.context.clock.set(`${date}T12:00:00Z`);
        if (skus.some((sku) => sku.code === declare))
          await addDocuments(server, user, [{ sku_code: declare, kind: 'substance' }]);
        skus = await assertSameAsFresh(user);
      }
    });
    await fc.assert(holds, { seed: 2025, numRuns: 8, endOnFailure: true });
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
    await assertSameAsFresh(user);
  });
});
