import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addDocuments } from '../testing/documents.js';
import {
  askedAboutRange,
  cap,
  newSupplier,
  postAnswer,
  skuWith,
  useMailingServer,
  workspaceWithCap,
} from '../testing/requests.js';
import { describeOnBoth } from '../testing/storage.js';

const cardOf = async (user) => (await user.get('/next-step')).body;
const gapStep = async (user) => (await user.all('/action-plan?rule=component-gap'))[0];
const firstItem = async (user) => (await user.all('/action-plan?grouped=true'))[0];

async function supplierWork(user) {
  const counts = new Map((await cardOf(user)).advisories.map(({ id, count }) => [id, count]));
  return [counts.get('suppliers-to-ask'), counts.get('answers-to-review')];
}

describeOnBoth('asking from the plan', (engine) => {
  const server = useMailingServer({ engine });
  const noFood = { foodContact: false };

  it('leads from a missing declaration to its supplier, then to the request and the answer', async () => {
    const { admin, ask, supplierId } = await workspaceWithCap(server, { sku: noFood });
    const before = await cardOf(admin);
    assert.equal(before.ruleId, 'missing-substance-declaration');
    assert.match(before.reason, /Capsula Srl can give it for Cap \(C-28\)\.$/);
    assert.deepEqual(
      [before.asking.stage, before.asking.supplierId, before.onWebsite],
      ['ask', supplierId, false],
    );

    const request = (await ask({ componentId: before.asking.componentId })).body;
    const { asking, reason } = await cardOf(admin);
    assert.deepEqual([asking.stage, asking.requestId], ['waiting', request.id]);
    assert.match(reason, /has been asked about Cap \(C-28\), and is to answer by \d+ \w+ 2027/);

    await postAnswer(request.answerUrl, { heavy_metals: '12' });
    assert.ok((await cardOf(admin)).websiteUrl.endsWith(`/review/${request.id}`));
  });

  it('leaves a declaration that no supplier can give to the website', async () => {
    const card = await cardOf(await server.workspace([skuWith('A', [{ name: 'Cap' }])]));
    assert.deepEqual([card.asking, card.onWebsite], [null, true]);
  });

  it('says what was not asked, and promises no level until everything is', async () => {
    const part = { missingFields: ['heavy_metals', 'weight', 'recycled_content'] };
    const { admin, ask } = await workspaceWithCap(server, { part, sku: noFood });
    const request = (await ask({ fields: ['heavy_metals'] })).body;
    const step = await gapStep(admin);
    assert.equal(step.title, 'Ask Capsula Srl for the rest about Cap (C-28)');
    assert.match(step.reason, /Not asked for: recycled content and weight\.$/);
    assert.deepEqual([step.asking.stage, step.levelChange], ['partlyAsked', null]);
    assert.equal((await firstItem(admin)).title, 'Ask Capsula Srl for the rest');

    await admin.post(`/supplier-requests/${request.id}/cancel`);
    await ask();
    const inFull = await gapStep(admin);
    assert.deepEqual([inFull.asking.stage, inFull.levelChange.to], ['waiting', 100]);
  });

  it('notices when an import makes another SKU of the part lack more, and when it no longer does', async () => {
    const { admin, ask, supplier } = await workspaceWithCap(server, { skus: 2, sku: noFood });
    await ask();
    const saveSecond = (components, foodContact) =>
      server.save(admin.workspaceId, [{ code: 'S2', components, foodContact }]);
    await saveSecond([cap(supplier)], true);
    assert.match((await gapStep(admin)).reason, /Not asked for: PFAS\./);
    await saveSecond([], true);
    assert.equal((await gapStep(admin)).asking.stage, 'waiting');
  });

  it('promises no level for an answer that leaves a field out', async () => {
    const part = { missingFields: ['heavy_metals', 'recycled_content'] };
    const { admin, ask } = await workspaceWithCap(server, { part, sku: noFood });
    await postAnswer((await ask()).body.answerUrl, { heavy_metals: '12' });
    const { asking, levelChange } = await gapStep(admin);
    assert.deepEqual([asking.stage, levelChange], ['review', null]);
  });

  it('counts an answer once however many parts it covers, and suppliers until they are asked', async () => {
    const { admin, url } = await askedAboutRange(server, 3, ['heavy_metals']);
    assert.deepEqual(await supplierWork(admin), [undefined, undefined]);
    await postAnswer(url, { part: [1, 2], heavy_metals: '12' });
    assert.deepEqual(await supplierWork(admin), [undefined, 1]);
    await postAnswer(url, { part: 3, heavy_metals: '14' });
    await server.save(admin.workspaceId, [skuWith('NEW', [cap(newSupplier({ name: 'Lids' }))])]);
    assert.deepEqual(await supplierWork(admin), [1, 2]);
  });

  it('counts a supplier whose declaration is about to lapse, though no rule hits', async () => {
    const { admin } = await workspaceWithCap(server, { part: { missingFields: [] } });
    await addDocuments(server, admin, [
      { supplier: 'Capsula Srl', kind: 'substance', valid_until: '2027-06-30' },
    ]);
    assert.equal((await cardOf(admin)).ruleId, 'none');
    assert.deepEqual(await supplierWork(admin), [1, undefined]);
    await server.save(admin.workspaceId, [{ code: 'S1', components: [] }]);
    assert.deepEqual(await supplierWork(admin), [undefined, undefined]);
  });
});
