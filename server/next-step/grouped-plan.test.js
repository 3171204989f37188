import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { kindOf } from '@packaging-tracker/rules/next-step/item-ids';
import fc from 'fast-check';
import { addDocuments, pdfSaying } from '../testing/documents.js';
import { CODES, skuRecords } from '../testing/random-company.js';
import { cap, newSupplier, skuWith } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

const itemsOf = (user, query = '') => user.all(`/action-plan?grouped=true${query}`);
const stepsOf = (user, { id }) => user.all(`/action-plan?item=${encodeURIComponent(id)}`);
const levelOf = async (user) => (await user.get('/workspaces')).body.items[0].complianceLevel;

describeOnBoth('the grouped plan', (engine) => {
  const server = useServer({ engine });

  it('makes one item of a shared DoC, of the same parts, and of all that a supplier owes', async () => {
    const part = (name, partCode) => cap(newSupplier({ name }), { partCode, missingFields: [] });
    const [lid, seal, jar] = [part('alpha', 'L'), part('alpha', 'S'), part('Zeta', 'J')];
    const film = { name: 'Film', material: 'PET/AL' };
    const lapsed = { docValidUntil: '2027-01-31' };
    const admin = await server.workspace([
      ...['OLD-1', 'OLD-2', 'OLD-3'].map((code) => skuWith(code, [], lapsed)),
      ...['NR-1', 'NR-2'].map((code) => skuWith(code, [film], { grade: 'NR' })),
      skuWith('BOTH', [jar, lid]),
      skuWith('TWO', [lid, seal]),
      skuWith('JAR', [jar]),
    ]);
    await addDocuments(server, admin, [
      { sku_code: 'OLD-1|OLD-2', kind: 'doc', issued_at: '2026-01-31' },
      { sku_code: 'OLD-1|OLD-2|OLD-3|NR-1|NR-2', kind: 'substance' },
    ]);

    const items = await itemsOf(admin, '&limit=2');
    assert.deepEqual(
      items.map((item) => [item.title, item.stepCount, item.skuCount, item.levelChange?.to]),
      [
        ['Renew one Declaration of Conformity for 2 SKUs', 2, 2, 50],
        ['Renew the Declaration of Conformity for OLD-3', 1, 1, 38],
        ['Plan one recyclable pack for 2 SKUs', 2, 2, undefined],
        // Neither of its parts alone would free TWO, and BOTH waits for Zeta as well.
        ['Ask alpha for all that they owe', 4, 2, 38],
        ['Ask Zeta for all that they owe', 2, 2, 38],
      ],
    );
    assert.equal(items[0].firstStepId, (await admin.get('/next-step')).body.id);
    assert.match(items[0].websiteUrl, /\/manage\/w\/[\w-]+\/documents$/);
    assert.ok(items[1].websiteUrl.endsWith(`/skus/${items[1].skuId}`));
    assert.deepEqual(await itemsOf(admin, '&rule=component-gap'), items.slice(3));
    assert.deepEqual(await itemsOf(admin, '&rule=not-recyclable'), [items[2]]);
    assert.deepEqual(await stepsOf(await server.workspace(), items[3]), []);
  });

  it('says when a supplier cannot be asked for want of an address', async () => {
    const admin = await server.workspace([skuWith('A', [cap({ name: 'Capsula Srl' })])]);
    const [{ title, supplier, websiteUrl, actionLabel }] = await itemsOf(admin);
    assert.match(title, /^Add an email address for Capsula Srl/);
    assert.deepEqual([supplier.stage, actionLabel], ['noAddress', null]);
    assert.ok(websiteUrl.endsWith(`/suppliers/${supplier.id}`));
  });
});

describe('the grouped plan of a company', () => {
  const server = useServer();

  it('has under 150 items for 800 SKUs and 60 suppliers, with every step in exactly one', async () => {
    const suppliers = Array.from({ length: 60 }, (_, n) => newSupplier({ name: `Supplier ${n}` }));
    const part = (name, n, from) => cap(suppliers[from % 60], { name, partCode: `${name}-${n}` });
    const families = Array.from({ length: 80 }, (_, family) =>
      Array.from({ length: 10 }, (__, member) => {
        const isRecyclable = family % 5 > 0;
        const parts = [part('Body', family, family), part('Cap', family % 25, (family % 25) * 7)];
        if (isRecyclable) parts.push(part('Label', `${family}-${member}`, family + 31));
        return skuWith(`F${family}-${member}`, parts, {
          grade: isRecyclable ? 'B' : 'NR',
          docValidUntil: family % 3 === 0 ? '2027-03-31' : '2029-03-31',
        });
      }),
    );
    const admin = await server.workspace(families.flat());
    const docs = families.map((skus, family) => ({
      sku_code: skus.map(({ code }) => code).join('|'),
      kind: 'doc',
      issued_at: '2026-03-31',
      says: `Family ${family}`,
    }));
    await addDocuments(server, admin, docs);

    const items = await itemsOf(admin);
    const steps = await admin.all('/action-plan?limit=500');
    const held = [];
    for (const item of items) {
      const own = await stepsOf(admin, item);
      assert.deepEqual([own.length, own[0].id], [item.stepCount, item.firstStepId]);
      held.push(...own.map(({ id }) => id));
    }
    assert.deepEqual(held.toSorted(), steps.map(({ id }) => id).toSorted());
    assert.equal(items[0].firstStepId, steps[0].id);
    // 27 renewals, 16 redesigns and 60 suppliers.
    assert.deepEqual([items.length, steps.length], [103, 1975]);
  });

  /** Does an item's work as its people would, knowing only what the API says. */
  async function complete(user, records, item, steps) {
    const codes = steps.map((step) => step.skus[0].code);
    const sku_code = codes.join('|');
    const save = (changed) => server.save(user.workspaceId, changed);
    const file = (rows) => addDocuments(server, user, rows);
    if (item.ruleId === 'expired-doc')
      return file([{ sku_code, kind: 'doc', issued_at: '2028-01-05', valid_until: '2030-01-01' }]);
    if (item.ruleId === 'not-recyclable') return save(codes.map((code) => ({ code, grade: 'B' })));
    if (!['supplier', 'part'].includes(kindOf(item.id)))
      return file([{ sku_code, kind: 'substance' }]);

    const isTheirs = (part) => part.supplier?.name === item.supplier?.name;
    const filled = (part) => (isTheirs(part) ? { ...part, missingFields: [] } : part);
    await save(
      records.map(({ code, components }) => ({ code, components: components.map(filled) })),
    );
    await file(
      records.flatMap(({ code, components }) =>
        components.filter(isTheirs).map(({ name }) => ({
          sku_code: code,
          kind: 'substance',
          component: name,
          content: pdf,
        })),
      ),
    );
  }

  let pdf;

  it('moves the level exactly as an item promised', async () => {
    pdf = await pdfSaying('Declared');
    server.context.clock.set('2028-01-10T12:00:00Z');
    const moved = new Set();
    const some = fc.subarray(CODES, { minLength: 1 });
    const holds = fc.asyncProperty(skuRecords, some, some, async (records, sharing, declared) => {
      async function company() {
        const user = await server.workspace(records);
        await addDocuments(server, user, [
          { sku_code: sharing.join('|'), kind: 'doc', issued_at: '2027-01-01', content: pdf },
          { sku_code: declared.join('|'), kind: 'substance', content: pdf },
        ]);
        return user;
      }
      const itemCount = (await itemsOf(await company())).length;
      for (let index = 0; index < itemCount; index += 1) {
        const user = await company();
        const [item, before] = [(await itemsOf(user))[index], await levelOf(user)];
        await complete(user, records, item, await stepsOf(user, item));
        const { from = before, to = before } = item.levelChange ?? {};
        assert.deepEqual([from, to], [before, await levelOf(user)], item.title);
        if (item.levelChange) moved.add(kindOf(item.id));
      }
    });
    const unsupplied = ['A', 'B', 'C'].map((code) => skuWith(code, [{ name: 'Label' }]));
    const examples = [[unsupplied, ['A'], ['C']]];
    await fc.assert(holds, { seed: 15, numRuns: 7, examples, endOnFailure: true });
    for (const kind of ['renewal', 'supplier', 'part']) assert.ok(moved.has(kind), kind);
  });
});
