import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openForm } from '../testing/answer-form.js';
import { pdfSaying } from '../testing/documents.js';
import {
  askedAboutRange,
  openPage,
  postAnswer,
  useMailingServer,
  workspaceWithCap,
} from '../testing/requests.js';
import { describeOnBoth } from '../testing/storage.js';
import { rejectAnswer } from './review.js';

const valueOf = ({ answer }) => answer?.entries[0].measures[0].value;

describeOnBoth("the supplier's page, open in several places", (engine) => {
  const server = useMailingServer({ engine });

  async function twoForms(size = 1, fields = ['heavy_metals', 'material_composition']) {
    const range = await askedAboutRange(server, size, fields);
    const all = () => range.admin.all('/supplier-requests');
    return { ...range, all, phone: await openForm(range.url), laptop: await openForm(range.url) };
  }

  test("a letter typed on a phone keeps the laptop's draft, and neither is sent unseen", async () => {
    const { url, phone, laptop, all } = await twoForms(3);
    await laptop.press(
      'save',
      { heavy_metals: '12', part: [1, 2] },
      { 'lab.pdf': await pdfSaying('A') },
    );
    assert.match(await phone.autosave({ comment: 'x' }), /changes from another device/);
    assert.match(await phone.autosave({ comment: '' }), /changes from another device/);
    await phone.autosave({ comment: 'y' });
    const { values } = await openForm(url);
    assert.deepEqual(
      [values.heavy_metals, values.comment, values.part, values.evidence.length],
      [['12'], ['y'], ['1', '2'], 1],
    );

    assert.match(await phone.press('send', { name: 'Phone' }), /also changed on another device/);
    assert.deepEqual((await all()).map(valueOf), [undefined, undefined, undefined]);
    assert.match(await phone.press('send'), /Your answer was received/);
    assert.deepEqual((await all()).map(valueOf).sort(), [12, 12, undefined]);
  });

  test('a box that both changed is replaced only by a button, which shows what it held', async () => {
    const { url, phone, laptop } = await twoForms();
    await laptop.autosave({ heavy_metals: '10' });
    for (const typed of ['18', '180'])
      assert.match(await phone.autosave({ heavy_metals: typed }), /same box differently/);
    assert.deepEqual((await openForm(url)).values.heavy_metals, ['10']);
    assert.match(await phone.press('save'), /The other device had “10” here/);
    assert.deepEqual((await openForm(url)).values.heavy_metals, ['180']);
  });

  test('a second answer is a correction to review, and its sender is told', async () => {
    const { admin, phone, laptop, all } = await twoForms();
    await laptop.press('send', { heavy_metals: '10', name: 'First' });
    assert.match(await phone.autosave({ heavy_metals: '1,800' }), /send it as a correction/);
    assert.match(await phone.press('send', { name: 'Second' }), /as a correction[^]*two ways/);
    assert.match(await phone.press('send', { heavy_metals: '180' }), /got yours as a correction/);

    const [correction, first] = await admin.all('/supplier-requests?state=review');
    assert.deepEqual([valueOf(first), valueOf(correction)], [10, 180]);
    assert.deepEqual(
      [
        correction.answer.corrects,
        correction.answer.respondent.name,
        correction.answer.flags[0].kind,
      ],
      [first.id, 'Second', 'beyond_limit'],
    );
    const [notice] = await admin.all('/notifications');
    assert.deepEqual(
      [notice.title, notice.targetId],
      ['Capsula Srl sent a correction', correction.id],
    );
    assert.equal((await all()).length, 2);
  });

  test('answers sent at the same moment lose no value, and a repeat adds nothing', async () => {
    const { phone, laptop, all } = await twoForms();
    const again = await openForm(phone.url);
    const send = async (form, heavy_metals) => {
      const page = await form.press('send', { heavy_metals, name: 'Desk' });
      return page.includes('another device') ? form.press('send') : page;
    };
    await Promise.all([send(phone, '10'), send(laptop, '180')]);
    assert.match(await send(again, '10'), /same answer had already been sent/);
    assert.deepEqual((await all()).map(valueOf).sort(), [10, 180]);
  });

  test('a link takes ten corrections, and says that a further one was not recorded', async () => {
    const { url, all } = await twoForms();
    for (let value = 0; value <= 10; value += 1) await postAnswer(url, { heavy_metals: value });
    assert.match((await postAnswer(url, { heavy_metals: 11 })).body, /was not recorded/);
    assert.equal((await all()).length, 11);
  });

  test('an old form leaves nothing in the draft for the other parts', async () => {
    const { url, phone, laptop } = await twoForms(4);
    await laptop.press('send', { part: [1, 2], heavy_metals: '10', name: 'First' });
    await phone.autosave({ heavy_metals: '99' });
    assert.deepEqual((await openForm(url)).values.heavy_metals, ['']);

    await phone.autosave({ part: [3] });
    const { values } = await openForm(url);
    assert.deepEqual([values.heavy_metals, values.part], [['99'], ['3']]);
  });

  test('parts that were cancelled meanwhile are said not to have been recorded', async () => {
    const { admin, url, phone, laptop, requests } = await twoForms(3);
    const cancel = async (code) =>
      admin.post(`/supplier-requests/${(await requests()).get(code).id}/cancel`);
    await cancel('CAP-1');
    const typed = { heavy_metals: '10', name: 'Desk' };
    const some = await laptop.press('send', { ...typed, part: [1, 2] });
    assert.match(some, /was received[^]*not recorded for them\. Number of parts: 1/);

    await cancel('CAP-3');
    const none = await phone.press('send', { ...typed, part: [3] });
    assert.match(none, /<h1>Where this request stands[^]*was not recorded/);
    assert.match(
      (await openPage(url)).body,
      /was cancelled[^]*CAP-1[^]*CAP-3[^]*has your answer[^]*CAP-2/,
    );
  });

  test("the page's script is told of a cancellation, and not to try again", async () => {
    const { admin, phone, all } = await twoForms();
    await admin.post(`/supplier-requests/${(await all())[0].id}/cancel`);
    assert.match(await phone.autosave({ heavy_metals: '1' }), /cancelled or closed meanwhile/);
  });

  test('the link says that an answer was rejected, and why', async () => {
    const { body: request } = await (await workspaceWithCap(server)).ask();
    await (await openForm(request.answerUrl)).press('send', { heavy_metals: '1', name: 'Desk' });
    await rejectAnswer(server.context, request.id, { reason: 'For <another> article' });
    const { body } = await openPage(request.answerUrl);
    assert.match(body, /<h1>Your answer was not accepted[^]*For &lt;another&gt; article/);
    assert.doesNotMatch(body, /has your answer|Thank you/);
  });
});
