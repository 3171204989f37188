import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDocuments, pdfSaying, skuByCode } from '../testing/documents.js';
import {
  askedAboutRange,
  cap,
  postAnswer,
  skuWith,
  useMailingServer,
  workspaceWithCap,
} from '../testing/requests.js';
import { describeOnBoth } from '../testing/storage.js';
import { acceptAnswer, rejectAnswer } from './review.js';

const gapsOf = async (admin, code) => (await skuByCode(admin, code)).components[0].missingFields;
const documentsOf = async (admin, code) =>
  (await skuByCode(admin, code)).documents.map(({ kind, status }) => `${kind} ${status}`);

describeOnBoth('reviewing an answer', (engine) => {
  const server = useMailingServer({ engine, now: null });

  async function answered(options, inputs, files) {
    const workspace = await workspaceWithCap(server, options);
    const { body: request } = await workspace.ask();
    assert.equal((await postAnswer(request.answerUrl, inputs, files)).status, 303);
    return { ...workspace, id: request.id };
  }

  test('accepting closes the gap on every SKU with the part, now and later; rejecting undoes it', async () => {
    const files = { 'report.pdf': await pdfSaying('Report') };
    const { admin, supplier, address, id, read } = await answered(
      { skus: 400 },
      { heavy_metals: '12' },
      files,
    );
    const level = async () => (await admin.all('/workspaces'))[0].complianceLevel;
    assert.deepEqual([await gapsOf(admin, 'S400'), await level()], [['heavy_metals'], 0]);

    assert.match((await server.command(['request', 'accept', id])).stdout, /Supplied for 400 SKUs/);
    assert.deepEqual([await gapsOf(admin, 'S400'), await level()], [[], 100]);
    assert.equal((await read({ id })).affectedCount, 400);
    await server.save(admin.workspaceId, [skuWith('LATER', [cap(supplier)])]);
    for (const code of ['S400', 'LATER']) {
      assert.deepEqual(
        [await gapsOf(admin, code), await documentsOf(admin, code)],
        [[], ['substance current']],
      );
    }

    assert.equal(
      (await server.command(['request', 'reject', id, '--reason', 'Wrong article'])).code,
      0,
    );
    for (const code of ['S400', 'LATER']) {
      assert.deepEqual(
        [await gapsOf(admin, code), await documentsOf(admin, code)],
        [['heavy_metals'], ['substance withdrawn']],
      );
    }
    assert.match((await server.mailsTo(address)).at(-1).text, /Wrong article/);
    await assert.rejects(acceptAnswer(server.context, id), { code: 'already_rejected' });
  });

  test("substance evidence declares that part alone, and other evidence leaves the pack's dossier", async () => {
    const files = { 'report.pdf': await pdfSaying('Report') };
    const substance = await answered({}, { heavy_metals: '12' }, files);
    await server.save(substance.admin.workspaceId, [
      skuWith('S1', [cap(substance.supplier), { name: 'Bottle' }]),
    ]);
    await acceptAnswer(server.context, substance.id);
    assert.match(
      (await substance.admin.get('/next-step')).body.reason,
      /still needs evidence for: Bottle/,
    );

    const other = await answered(
      { part: { missingFields: ['weight'] } },
      { 'weight-1': '2,4' },
      files,
    );
    await addDocuments(server, other.admin, [{ sku_code: 'S1', kind: 'dossier' }]);
    await acceptAnswer(server.context, other.id);
    assert.deepEqual(await documentsOf(other.admin, 'S1'), ['dossier current', 'dossier current']);
    assert.equal((await skuByCode(other.admin, 'S1')).components[0].weightG, 2.4);
  });

  test('"not available" and half a PFAS result clear nothing; "not applicable" does', async () => {
    const part = { missingFields: ['heavy_metals', 'pfas', 'recycled_content', 'weight'] };
    const inputs = {
      'heavy_metals-excuse': 'not_available',
      'heavy_metals-reason': 'Not tested',
      total_fluorine: '20',
      'recycled_content-excuse': 'not_applicable',
      'recycled_content-reason': 'Not plastic',
      intent: 'confirm',
    };
    const { admin, id } = await answered({ part }, inputs, { 'note.pdf': await pdfSaying('Note') });
    await acceptAnswer(server.context, id);
    assert.deepEqual(await gapsOf(admin, 'S1'), ['heavy_metals', 'pfas', 'weight']);
    assert.equal((await admin.get('/next-step')).body.ruleId, 'missing-substance-declaration');
  });

  test('a flagged value needs an override', async () => {
    const { admin, id } = await answered({}, { heavy_metals: '<150' });
    const listed = await server.command([
      'request',
      'list',
      '--workspace',
      admin.workspaceId,
      '--state',
      'review',
    ]);
    assert.match(listed.stdout, new RegExp(`${id}[^]*detection limit of 150`));
    const refused = await server.command(['request', 'accept', id]);
    assert.deepEqual([refused.code, await gapsOf(admin, 'S1')], [1, ['heavy_metals']]);
    assert.match(refused.stderr, /above the limit of 100 mg\/kg[^]*--override/);
    const { json } = await server.command(['request', 'accept', id, '--override', '--json']);
    assert.deepEqual([json.answer.review.overridden, await gapsOf(admin, 'S1')], [true, []]);
  });

  test('"not applicable" closes no Article 5 gap without an override, and the author is warned', async () => {
    const inputs = {
      'heavy_metals-excuse': 'not_applicable',
      'heavy_metals-reason': 'Only plastic',
    };
    const { admin, id } = await answered({}, inputs);
    await assert.rejects(acceptAnswer(server.context, id), { code: 'override_needed' });
    assert.match((await admin.all('/notifications'))[0].body, /does not show conformity/);
  });

  test('one verdict serves every part of one answer, and no part of another', async () => {
    const { admin, address, url, requests } = await askedAboutRange(server, 4, ['heavy_metals']);
    await postAnswer(url, { part: [1, 2, 3], heavy_metals: '<5' });
    await postAnswer(url, { part: 4, heavy_metals: '80' });
    const { id } = (await requests()).get('CAP-2');
    const level = async () => (await admin.all('/workspaces'))[0].complianceLevel;

    const accepted = await server.command(['request', 'accept', id, '--whole-answer']);
    assert.match(accepted.stdout, /Accepted for 3 parts/);
    assert.equal(await level(), 75);
    await rejectAnswer(server.context, id, { reason: 'Unsigned', wholeAnswer: true });
    assert.equal(await level(), 0);
    const rejections = (await server.mailsTo(address)).filter(({ text }) => /Unsigned/.test(text));
    assert.deepEqual(
      rejections.map(({ text }) => text.match(/CAP-\d/g)),
      [['CAP-1', 'CAP-2', 'CAP-3']],
    );
  });

  test('PFAS are flagged as soon as one pack with the part may touch food', async () => {
    const options = { part: { missingFields: ['pfas'] }, sku: { foodContact: false } };
    const { admin, supplier, id, read } = await answered(options, {
      pfas_single: '25',
      pfas_sum: '25',
      pfas_total: '1',
    });
    assert.deepEqual((await read({ id })).answer.flags, []);
    await server.save(admin.workspaceId, [
      skuWith('UNKNOWN', [cap(supplier)], { foodContact: null }),
    ]);
    assert.deepEqual(
      (await read({ id })).answer.flags.map(({ measure }) => measure),
      ['pfas_single'],
    );
  });

  test('high PFAS accepted for non-food packs go back to review when a pack turns to food', async () => {
    const options = {
      part: { missingFields: ['heavy_metals', 'pfas'] },
      sku: { foodContact: false },
    };
    const inputs = { heavy_metals: '1', pfas_single: '90', pfas_sum: '90', pfas_total: '1' };
    const { admin, id } = await answered(options, inputs, {
      'report.pdf': await pdfSaying('PFAS'),
    });
    await acceptAnswer(server.context, id);
    await server.save(admin.workspaceId, [{ code: 'S1', grade: 'B' }]);
    assert.deepEqual(await gapsOf(admin, 'S1'), []);

    await server.save(admin.workspaceId, [{ code: 'S1', foodContact: true }]);
    assert.deepEqual(await gapsOf(admin, 'S1'), ['pfas']);
    assert.match((await admin.all('/action-plan')).at(-1).title, /^Review the answer/);
    assert.match((await admin.all('/notifications'))[0].body, /may touch food/);
    await assert.rejects(acceptAnswer(server.context, id), { code: 'override_needed' });

    await acceptAnswer(server.context, id, { override: true });
    await server.save(admin.workspaceId, [{ code: 'S1', grade: 'A' }]);
    assert.deepEqual(
      [await gapsOf(admin, 'S1'), await documentsOf(admin, 'S1')],
      [[], ['substance current']],
    );
  });

  test("only an answer of one's own workspace can be reviewed", async () => {
    const { ask } = await workspaceWithCap(server);
    const { id } = (await ask()).body;
    await assert.rejects(acceptAnswer(server.context, id), { code: 'not_answered' });
    await assert.rejects(acceptAnswer(server.context, id, { workspaceId: 'another' }), {
      status: 404,
    });
    await assert.rejects(rejectAnswer(server.context, id, { reason: ' ' }), {
      code: 'reason_needed',
    });
  });

  test('the next step goes from asking to the next part, to waiting, to review, and back', async () => {
    const { admin, supplier, ask } = await workspaceWithCap(server);
    await server.save(admin.workspaceId, [
      skuWith('S1', [cap(supplier), cap(supplier, { name: 'Lid', partCode: 'L-1' })]),
    ]);
    await addDocuments(server, admin, [{ sku_code: 'S1', kind: 'substance' }]);
    const step = async () => (await admin.get('/next-step')).body;

    const { body: first } = await ask({ componentId: (await step()).targetId });
    assert.match((await step()).title, /^Ask Capsula/);
    await ask({ componentId: (await step()).targetId });
    assert.match((await step()).title, /^Waiting for Capsula Srl until/);
    await postAnswer(first.answerUrl, { heavy_metals: '1' });
    assert.match((await step()).title, /^Review the answer/);
    await rejectAnswer(server.context, first.id, { reason: 'No report' });
    assert.equal((await step()).targetId, first.componentId);
  });
});
