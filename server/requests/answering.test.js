import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import sharp from 'sharp';
import { hashSecret } from '../platform/ids.js';
import { countUse } from '../platform/rate-limit.js';
import { call } from '../testing/client.js';
import { pdfSaying } from '../testing/documents.js';
import {
  newSupplier,
  openPage,
  postAnswer,
  ticked,
  useMailingServer,
  workspaceWithCap,
} from '../testing/requests.js';
import { describeOnBoth } from '../testing/storage.js';
import { findLink } from './links.js';

const photo = (format) =>
  sharp({
    create: {
      width: 300,
      height: 300,
      channels: 3,
      background: '#888',
      noise: { type: 'gaussian' },
    },
  })
    .toFormat(format)
    .toBuffer();

describeOnBoth("the supplier's page", (engine) => {
  const logged = [];
  const server = useMailingServer({
    engine,
    env: { LOG_LEVEL: 'debug' },
    logTo: { write: (line) => logged.push(line) },
  });

  async function asked(missingFields = ['heavy_metals']) {
    const workspace = await workspaceWithCap(server, { part: { missingFields } });
    const { body: request } = await workspace.ask();
    return { ...workspace, request, url: request.answerUrl, now: () => workspace.read(request) };
  }

  test('following the link changes nothing; starting on the form opens the request', async () => {
    const { url, now } = await asked();
    await Promise.all([openPage(url), openPage(`${url}/start`), call(url, 'HEAD', '')]);
    assert.equal((await now()).state, 'sent');
    await call(url, 'POST', '/start');
    assert.equal((await now()).state, 'opened');
  });

  test('the link stays out of logs and referrers, and the page names no SKU', async () => {
    const { url } = await asked();
    const { headers, body } = await openPage(url);
    await postAnswer(url, { heavy_metals: 'x' });
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
    assert.ok(!body.includes('Bottle S1'));
    assert.ok(logged.join('').includes('/answer/:token'));
    assert.ok(!logged.join('').includes(url.split('/').at(-1)));
    assert.equal((await openPage(`${url}0`)).status, 404);
  });

  test('an answer keeps its values, who gave it and what was left out, and is receipted', async () => {
    const { admin, url, request, now } = await asked([
      'heavy_metals',
      'pfas',
      'weight',
      'recycled_content',
    ]);
    const report = await pdfSaying('Lab report');
    const inputs = {
      heavy_metals: '< 2,5',
      'weight-1': '2,4',
      'pfas-excuse': 'not_available',
      'pfas-reason': 'At the lab',
      email: 'lab@capsula.example',
    };
    const files = { 'Prüfbericht.pdf': report, 'scan.pdf': await photo('png') };
    assert.equal((await postAnswer(url, inputs, files)).status, 303);

    const { state, answer, timeline } = await now();
    assert.deepEqual(
      [state, timeline.map(({ kind }) => kind)],
      ['answered', ['sent', 'opened', 'answered']],
    );
    assert.deepEqual(answer.entries, [
      {
        field: 'heavy_metals',
        status: 'provided',
        measures: [{ id: 'heavy_metals', value: 2.5, unit: 'mg/kg', belowLimit: true }],
      },
      { field: 'pfas', status: 'not_available', reason: 'At the lab' },
      {
        field: 'weight',
        status: 'provided',
        measures: [{ id: 'weight', value: 2.4, unit: 'g', belowLimit: false }],
      },
    ]);
    assert.deepEqual(
      [answer.unanswered, answer.respondent.name],
      [['recycled_content'], 'Quality desk'],
    );
    assert.deepEqual(
      answer.files.map(({ fileName }) => fileName),
      ['Prüfbericht.pdf', 'scan.png'],
    );
    assert.deepEqual(
      (await admin.get(`/files/${answer.files[0].fileKey}`)).body,
      Buffer.from(report),
    );
    assert.equal(
      (await (await server.workspace()).get(`/files/${answer.files[0].fileKey}`)).status,
      404,
    );

    const [receipt] = await server.mailsTo('lab@capsula.example');
    assert.match(
      receipt.text,
      /below the detection limit of 2\.5 mg\/kg[^]*At the lab[^]*Prüfbericht\.pdf/,
    );
    const [notice] = (await admin.get('/notifications')).body.items;
    assert.deepEqual([notice.title, notice.targetId], ['Capsula Srl has answered', request.id]);
    await postAnswer(url, { heavy_metals: '999', intent: 'confirm' });
    assert.deepEqual((await now()).answer, answer);
  });

  test('an error loses nothing that was typed or attached', async () => {
    const { url, now } = await asked(['heavy_metals', 'material_composition']);
    const report = await pdfSaying('Kept');
    const files = {
      'good.pdf': report,
      'cut.pdf': report.subarray(0, 900),
      'cut.jpg': (await photo('jpeg')).subarray(0, 5000),
      'page.pdf': '<html>',
      'empty.pdf': '',
      'huge.pdf': Buffer.concat([report, Buffer.alloc(REQUEST_LIMITS.fileBytes)]),
    };
    const { status, body } = await postAnswer(
      url,
      { heavy_metals: '1,250', material_composition: '100% PP' },
      files,
    );
    assert.equal(status, 400);
    assert.match(body, /Write 1250 for the whole number, or 1,2500 for the decimal/);
    for (const name of ['cut.pdf', 'cut.jpg', 'page.pdf', 'empty.pdf'])
      assert.ok(body.includes(`${name} is not a complete`), name);
    assert.match(body, /huge\.pdf is larger than 20 MB/);
    assert.ok(body.includes('value="1,250"') && body.includes('100% PP</textarea>'));

    await postAnswer(url, { heavy_metals: '1,25', evidence: ticked(body, 'evidence') });
    assert.deepEqual(
      (await now()).answer.files.map(({ fileName }) => fileName),
      ['good.pdf'],
    );
  });

  test('a draft is resumed from the link, and the buyer sees none of it', async () => {
    const { admin, url, now } = await asked();
    const draftFile = await pdfSaying('Draft');
    assert.equal(
      (
        await postAnswer(
          url,
          { heavy_metals: 'about 3', name: '', intent: 'save' },
          { 'draft.pdf': draftFile },
        )
      ).status,
      303,
    );
    const { body } = await openPage(url);
    assert.ok(body.includes('value="about 3"') && body.includes('draft.pdf'));
    const { state, answer } = await now();
    assert.deepEqual([state, answer], ['opened', null]);
    const { fileKey } = await server.context.files.put(draftFile);
    assert.equal((await admin.get(`/files/${fileKey}`)).status, 404);
  });

  test("a visitor can leave the supplier's language, and stays in the one chosen", async () => {
    const { ask } = await workspaceWithCap(server, { supplier: newSupplier({ language: 'pl' }) });
    const { answerUrl } = (await ask()).body;
    assert.match(
      (await openPage(answerUrl)).body,
      /<html lang="pl">[^]*formaction="\?language=en"/,
    );
    const inEnglish = `${answerUrl}?language=en`;
    assert.match((await openPage(inEnglish)).body, /action="\w+\?language=en[^]*Send answer/);
    const { headers } = await postAnswer(inEnglish, { heavy_metals: '1' });
    assert.match(headers.get('location'), /\?language=en&done=received$/);
  });

  test('an empty or anonymous answer is not taken', async () => {
    const { url } = await asked();
    assert.match((await postAnswer(url, {})).body, /Answer at least one question/);
    assert.match((await postAnswer(url, { heavy_metals: '1', name: ' ' })).body, /Give your name/);
    assert.match(
      (await postAnswer(url, { heavy_metals: '1', email: 'a@b.eu, c@d.eu' })).body,
      /Give one email/,
    );
    assert.equal((await call(url, 'POST', '', { body: { heavy_metals: 1 } })).status, 400);
  });

  test('the wrong contact names another, and the author is told once', async () => {
    const { admin, url, now } = await asked();
    const refer = (contactEmail) =>
      call(url, 'POST', '', {
        body: new URLSearchParams({ intent: 'refer', contactName: 'Regulatory', contactEmail }),
      });
    assert.equal((await refer('nobody')).status, 400);
    for (const attempt of [1, 2])
      assert.equal((await refer('reg@capsula.example')).status, 303, `attempt ${attempt}`);
    const { items } = (await admin.get('/notifications')).body;
    assert.deepEqual(
      items.map(({ body }) => body.includes('reg@capsula.example')),
      [true],
    );
    assert.deepEqual((await now()).timeline.at(-1).contact, {
      name: 'Regulatory',
      email: 'reg@capsula.example',
    });
  });

  test('too many visits to a link are refused for a while, and views keep no answer out', async () => {
    const [{ url }, other] = [await asked(), await asked()];
    const { id } = await findLink(server.context.db, 'token', url.split('/').at(-1));
    const useUp = async (kind) => {
      const limit = { key: `answer ${kind} link ${id}`, windowMs: 60_000 };
      await countUse(server.context, limit);
      await server.context.db
        .updateTable('rateCounts')
        .set({ count: REQUEST_LIMITS.visitsPerWindow })
        .where('key', '=', hashSecret(limit.key))
        .execute();
    };
    const save = async () => (await postAnswer(url, { intent: 'save' })).status;

    await useUp('view');
    const { status, headers, body } = await openPage(url);
    assert.deepEqual([status, headers.has('retry-after')], [429, true]);
    assert.match(body, /<h1>Please wait/);
    assert.deepEqual([await save(), (await openPage(other.url)).status], [303, 200]);
    await useUp('post');
    assert.equal(await save(), 429);
    await server.setClock(server.context.clock.instant(REQUEST_LIMITS.visitWindowMs));
    assert.deepEqual([await save(), (await openPage(url)).status], [303, 200]);
  });
});
