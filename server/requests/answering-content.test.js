import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openForm } from '../testing/answer-form.js';
import { pdfSaying, skuByCode } from '../testing/documents.js';
import { askedAboutRange, useMailingServer, workspaceWithCap } from '../testing/requests.js';
import { describeOnBoth } from '../testing/storage.js';
import { acceptAnswer } from './review.js';

const METALS = { lead: '12', cadmium: '<BG 2', mercury: 'ND (MDL=2)', chromium_vi: '≤ 0.0008 %' };

describeOnBoth("what the supplier's page takes", (engine) => {
  const server = useMailingServer({ engine });

  test('a statement alone, with its last day', async () => {
    const { ask, read, address } = await workspaceWithCap(server);
    const { body: request } = await ask();
    const form = await openForm(request.answerUrl);
    assert.match(await form.press('send', { heavy_metals: 'none added' }), /attach your statement/);
    form.values.heavy_metals = '';
    const files = { 'statement.pdf': await pdfSaying('Not intentionally added') };
    assert.match(
      await form.press('send', { name: 'Desk', validUntil: '2029-02-30' }, files),
      /Give a date/,
    );
    await form.press('send', { validUntil: '2029-02-28' });
    const { answer } = await read(request);
    assert.deepEqual(
      [answer.entries, answer.files.length, answer.validUntil],
      [[], 1, '2029-02-28'],
    );
    assert.match(
      (await server.mailsTo(address)).map(({ text }) => text).join(),
      /a statement[^]*28 Feb\w* 2029/,
    );
  });

  test('the four metals apart, added up', async () => {
    const { ask, read } = await workspaceWithCap(server);
    const { body: request } = await ask();
    const form = await openForm(request.answerUrl);
    assert.match(form.html, /content in the material, not migration/);
    assert.match(
      await form.press('send', { name: 'Desk', lead: '12' }),
      /<details open>[^]*all four/,
    );
    await form.press('send', METALS);
    const [{ measures }] = (await read(request)).answer.entries;
    assert.deepEqual(
      measures.map(({ id, value }) => `${id} ${value}`),
      ['heavy_metals 24', 'lead 12', 'cadmium 2', 'mercury 2', 'chromium_vi 8'],
    );
  });

  test('an empty weight only after asking', async () => {
    const { url, requests } = await askedAboutRange(server, 3, ['heavy_metals', 'weight']);
    const form = await openForm(url);
    const asked = await form.press('send', {
      part: [1, 2],
      heavy_metals: '5',
      'weight-1': '2',
      name: 'Desk',
    });
    assert.deepEqual(/have no weight<\/h2>([^]*?)<\/ul>/.exec(asked)[1].match(/CAP-\d/g), [
      'CAP-2',
    ]);
    assert.equal((await requests()).get('CAP-1').answer, null);
    await form.press('confirm');
    assert.ok((await requests()).get('CAP-2').answer.unanswered.includes('weight'));
  });

  test('a renewal has the last answer filled in, without its files', async () => {
    const { admin, ask, read } = await workspaceWithCap(server);
    const { body: first } = await ask();
    const files = { 'report-2027.pdf': await pdfSaying('Report') };
    await (await openForm(first.answerUrl)).press('send', { ...METALS, name: 'Desk' }, files);
    await acceptAnswer(server.context, first.id);

    const { body: renewal } = await ask({ fields: ['heavy_metals'] });
    const form = await openForm(renewal.answerUrl);
    assert.match(form.html, /Your last answer[^]*Lead: 12 mg\/kg[^]*report-2027\.pdf/);
    assert.deepEqual(
      [form.values.heavy_metals, form.values.chromium_vi, form.values.evidence],
      [[''], ['≤8'], undefined],
    );
    await form.press('send', { lead: '3', name: 'Desk' });
    assert.equal((await read(renewal)).answer.entries[0].measures[0].value, 15);
    assert.ok(!(await skuByCode(admin, 'S1')).components[0].missingFields.includes('heavy_metals'));
  });

  test('where the last answers differ, each is offered for its own parts', async () => {
    const { admin, url, requests } = await askedAboutRange(server, 3, ['recycled_content']);
    const form = await openForm(url);
    const lapsing = { name: 'Desk', validUntil: '2027-06-20' };
    await form.press('send', { ...lapsing, part: [1, 2], recycled_content: '30' });
    await form.press('send', { ...lapsing, recycled_content: '50' });
    const asked = [...(await requests()).values()];
    for (const { id } of asked) await acceptAnswer(server.context, id);

    const { body } = await admin.post('/supplier-requests/batch', {
      supplierId: asked[0].supplierId,
    });
    const renewal = await openForm(body.items[0].answerUrl);
    assert.deepEqual(renewal.values.recycled_content, ['']);
    await renewal.press('repeat-3');
    assert.deepEqual([renewal.values.recycled_content, renewal.values.part], [['50'], ['3']]);
  });
});
