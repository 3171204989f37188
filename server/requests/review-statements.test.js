import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openForm } from '../testing/answer-form.js';
import { holderOf, keyFor } from '../testing/backoffice.js';
import { pdfSaying, skuByCode } from '../testing/documents.js';
import { askedAboutRange, useMailingServer, workspaceWithCap } from '../testing/requests.js';
import { describeOnBoth } from '../testing/storage.js';
import { mailedAnswerForm, recordMailedAnswer } from './mailed-answer.js';

const DAY_MS = 86_400_000;

describeOnBoth('reading and reviewing answers', (engine) => {
  const server = useMailingServer({ engine, now: null });

  async function asked(options) {
    const company = await workspaceWithCap(server, options);
    const { body: request } = await company.ask();
    const office = holderOf(server, await keyFor(server, company.admin));
    return {
      ...company,
      request,
      office,
      form: await openForm(request.answerUrl),
      accept: (body, { id } = request) => office.post(`/supplier-requests/${id}/accept`, body),
      cap: async () => (await skuByCode(company.admin, 'S1')).components[0],
    };
  }
  const statement = async () => ({ 'statement.pdf': await pdfSaying('Not intentionally added') });

  test('a statement alone counts for what the reviewer says that it covers', async () => {
    const { admin, form, accept, cap } = await asked({
      sku: { foodContact: true },
      part: { missingFields: ['heavy_metals', 'food_contact_declaration', 'recycled_content'] },
    });
    await form.press('send', { name: 'Desk', validUntil: '2099-01-31' }, await statement());
    assert.equal((await accept({})).body.code, 'covers_needed');
    for (const field of ['recycled_content', 'weight'])
      assert.equal((await accept({ covers: [field] })).body.code, 'cannot_cover');

    const covers = ['heavy_metals', 'food_contact_declaration'];
    assert.deepEqual((await accept({ covers })).body.answer.review.covers, covers);
    assert.deepEqual((await cap()).missingFields.toSorted(), ['pfas', 'recycled_content']);
    const [filed] = (await skuByCode(admin, 'S1')).documents;
    assert.deepEqual(
      [filed.kind, filed.covers, filed.validUntil],
      ['substance', ['heavy_metals'], '2099-01-31'],
    );
  });

  test('the commands show the comment, and take what a statement covers', async () => {
    const { admin, request, form, cap } = await asked();
    await form.press(
      'send',
      { name: 'Desk', comment: 'Blue\ncaps only', validUntil: '2020-01-01' },
      await statement(),
    );
    const listed = await server.command(['request', 'list', '--workspace', admin.workspaceId]);
    assert.match(
      listed.stdout,
      /Comment: Blue caps only[^]*--covers what it covers of: heavy_metals/,
    );
    const accepted = await server.command([
      'request',
      'accept',
      request.id,
      '--covers',
      'heavy_metals',
      '--valid-until',
      'none',
    ]);
    assert.match(accepted.stdout, /Supplied for 1 SKU: heavy_metals/);
    assert.deepEqual((await cap()).missingFields, []);
  });

  test('a failing correction counts at once, though the first answer was accepted', async () => {
    const { admin, request, form, accept, cap } = await asked();
    const second = await openForm(request.answerUrl);
    await form.press('send', { name: 'First', heavy_metals: '10' });
    await accept({});
    await second.press('send', { name: 'Second', heavy_metals: '180' });
    const { breaches, missingFields } = await cap();
    assert.deepEqual(
      [breaches.map(({ value }) => value), missingFields],
      [[180], ['heavy_metals']],
    );
    const [correction] = await admin.all('/supplier-requests?state=review');
    assert.equal((await accept({}, correction)).body.code, 'override_needed');
  });

  test('a refused whole answer names the flagged part, and an accepted one counts its parts', async () => {
    const { admin, url, requests } = await askedAboutRange(server, 3, ['weight']);
    const excuse = { 'weight-excuse': 'not_applicable', 'weight-reason': 'Sold by length' };
    const typed = { name: 'Desk', 'weight-1': '2', 'weight-3': '2', ...excuse };
    await (await openForm(url)).press('send', typed);
    const office = holderOf(server, await keyFor(server, admin));
    const path = `/supplier-requests/${(await requests()).get('CAP-1').id}/accept`;
    const { body: refusal } = await office.post(path, { wholeAnswer: true });
    assert.deepEqual(refusal.message.match(/CAP-\d/g), ['CAP-2']);
    assert.equal(
      (await office.post(path, { wholeAnswer: true, override: true })).body.reviewedCount,
      3,
    );
  });

  test('the back office reads answers and their files, of its own workspace alone', async () => {
    const [{ request, form, office }, other] = [await asked(), await asked()];
    const files = await statement();
    await form.press('send', { name: 'Desk', heavy_metals: '7' }, files);
    const { items } = (await office.get('/supplier-requests?state=review')).body;
    const { body: one } = await office.get(`/supplier-requests/${request.id}`);
    assert.deepEqual([items.map(({ id }) => id), one.answerUrl], [[request.id], null]);
    const file = `/files/${one.answer.files[0].fileKey}`;
    assert.deepEqual((await office.get(file)).body, Buffer.from(files['statement.pdf']));
    for (const path of [file, `/supplier-requests/${request.id}`])
      assert.equal((await other.office.get(path)).status, 404);
  });

  test('an answer that came by mail is checked, and recorded with who entered it', async () => {
    const { admin, address, request, read } = await asked();
    await server.mailsTo(address);
    const scope = { workspaceId: admin.workspaceId, by: { email: admin.email } };
    const { general, questions } = await mailedAnswerForm(server.context, request.id, scope);
    assert.deepEqual([general.email.value, questions[0].inputs[0].name], [address, 'heavy_metals']);
    const record = (value, more) =>
      recordMailedAnswer(server.context, request.id, {
        ...scope,
        typed: { name: 'Desk', email: address, heavy_metals: value },
        ...more,
      });
    assert.match((await record('1,250')).form.problems[0].text, /two ways/);
    await assert.rejects(record('12', { workspaceId: 'another' }), { status: 404 });
    assert.equal((await record('12')).counts.answered, 1);
    const { enteredBy, review } = (await read(request)).answer;
    assert.deepEqual([enteredBy, review.status], [admin.email, 'pending']);
    assert.equal((await server.mailsTo(address)).length, 1);
  });

  test('a late answer is listed as answered', async () => {
    const { request, form, office } = await asked();
    await server.setClock(server.context.clock.instant(15 * DAY_MS));
    const listed = async (state) =>
      (await office.get(`/supplier-requests?state=${state}`)).body.items.map(({ id }) => id);
    assert.deepEqual([await listed('answered'), await listed('expired')], [[], [request.id]]);
    await form.press('send', { name: 'Desk', heavy_metals: '7' });
    assert.deepEqual(await listed('answered'), [request.id]);
  });
});
