import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KNOWN_FIELDS } from '@packaging-tracker/rules/fields';
import { pdfSaying } from '../testing/documents.js';
import {
  askedAboutRange,
  openPage,
  postAnswer,
  ticked,
  useMailingServer,
} from '../testing/requests.js';
import { describeOnBoth } from '../testing/storage.js';

describeOnBoth("the supplier's page for a range", (engine) => {
  const server = useMailingServer({ engine });

  test('one statement and one file answer a range, but each part has its own weight', async () => {
    const { admin, url, requests } = await askedAboutRange(server, 40, ['heavy_metals', 'weight']);
    const all = ticked((await openPage(url)).body, 'part');
    assert.equal(all.length, 40);
    const inputs = {
      part: all.slice(0, 39),
      heavy_metals: '12',
      'weight-1': '2',
      'weight-2': '3',
      'weight-40': '4,5',
      'weight-excuse': 'not_available',
      'weight-reason': 'Not weighed',
    };
    const report = await pdfSaying('Range');
    await postAnswer(url, inputs, { 'range.pdf': report });

    const after = await requests();
    const weightOf = (code) => after.get(code).answer.entries[1];
    assert.deepEqual(
      [weightOf('CAP-2').measures[0].value, weightOf('CAP-3').status],
      [3, 'not_available'],
    );
    assert.equal([...after.values()].filter(({ answer }) => answer?.files.length === 1).length, 39);
    assert.equal((await admin.get('/notifications')).body.items.length, 1);

    const { body } = await openPage(url);
    assert.ok(body.includes('CAP-40') && body.includes('range.pdf') && !body.includes('CAP-39'));
    assert.ok(body.includes('value="4,5"') && !body.includes('value="12"'));
    const again = await postAnswer(url, inputs, { 'range.pdf': report });
    assert.match(again.headers.get('location'), /done=sent&repeated=39$/);
    assert.equal((await openPage(url)).body, body);
    assert.deepEqual([after.get('CAP-40').state, ticked(body, 'evidence')], ['opened', []]);
  });

  test('a range of 150 parts is one page', async () => {
    const { url } = await askedAboutRange(server, 150, ['heavy_metals', 'pfas']);
    assert.equal(ticked((await openPage(url)).body, 'part').length, 150);
  });

  test('any range stays under 50 KB a page, and its pages make one answer', async () => {
    const { url, requests } = await askedAboutRange(server, 130, KNOWN_FIELDS);
    const pageOf = async (number) => (await openPage(`${url}?page=${number}`)).body;
    const [first, second] = [await pageOf(1), await pageOf(2)];
    assert.ok(Buffer.byteLength(first) < 50_000, `${Buffer.byteLength(first)} bytes`);

    const [exception, weighed, ...others] = ticked(second, 'part');
    const onSecond = (weight, intent) =>
      postAnswer(`${url}?page=2`, {
        part: [weighed, ...others],
        heavy_metals: '<5',
        [`weight-${weighed}`]: weight,
        intent,
      });
    await onSecond('heavy', 'previous');
    assert.ok((await pageOf(1)).includes('value="&lt;5"'));
    const refused = await postAnswer(url, { part: ticked(first, 'part'), heavy_metals: '<5' });
    assert.ok(refused.body.includes('value="heavy"') && refused.body.includes('Write one number'));

    await onSecond('2,5', 'confirm');
    const after = await requests();
    assert.deepEqual(
      [...after.values()].filter(({ answer }) => !answer).map(({ partCode }) => partCode),
      [`CAP-${exception}`],
    );
    assert.equal(after.get(`CAP-${weighed}`).answer.entries[1].measures[0].value, 2.5);
  });
});
