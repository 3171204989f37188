import assert from 'node:assert/strict';
import { it } from 'node:test';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

const cap = {
  name: 'Cap',
  partCode: 'C-1',
  supplier: { name: 'Caps Ltd' },
  missingFields: ['pfas'],
};

describeOnBoth('the action plan', (engine) => {
  const server = useServer({ engine });

  it('lists every step in order, a page at a time, starting with the next step', async () => {
    const admin = await server.workspace([
      {
        code: 'B',
        name: 'Bottle',
        grade: 'NR',
        markets: ['DE'],
        docState: 'issued',
        components: [cap],
      },
      { code: 'A', name: 'Jar', grade: 'A', docState: 'issued', components: [cap] },
      { code: 'C', name: 'Tin', grade: 'A', docState: 'issued', docValidUntil: '2027-06-14' },
    ]);
    const steps = await admin.all('/action-plan?limit=2');
    assert.deepEqual(
      steps.map((step) => [
        step.ruleId,
        step.skus.map(({ code }) => code).join(),
        step.levelChange?.to,
      ]),
      [
        ['expired-doc', 'C', undefined],
        ['not-recyclable', 'B', undefined],
        ['missing-substance-declaration', 'B', undefined],
        ['missing-substance-declaration', 'A', undefined],
        ['missing-substance-declaration', 'C', undefined],
        ['component-gap', 'A,B', 67],
      ],
    );
    assert.equal((await admin.get('/next-step')).body.id, steps[0].id);
    assert.deepEqual(
      await admin.all('/action-plan?limit=2&rule=missing-substance-declaration'),
      steps.slice(2, 5),
    );

    const heldBack = await admin.all(
      `/action-plan/skus?limit=1&step=${encodeURIComponent(steps[5].id)}`,
    );
    assert.deepEqual(
      heldBack.map(({ code }) => code),
      ['A', 'B'],
    );
    const { findings } = (await admin.get(`/skus/${heldBack[1].id}`)).body;
    assert.deepEqual(
      findings.map(({ id }) => id),
      [steps[1].id, steps[2].id, steps[5].id],
    );
    assert.match(
      findings[2].reason,
      /Bottle \(B\) is missing: PFAS and heavy metals\. The part holds back 2 SKUs/,
    );
    assert.equal(
      (await admin.get(`/skus/${heldBack[1].id}/history`)).body.items[0].kind,
      'sku_created',
    );
  });
});
