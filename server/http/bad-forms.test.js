import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { rejectAnswer } from '../requests/review.js';
import { fillerPdf, keyFor } from '../testing/backoffice.js';
import { furnishedWorkspace, smallPhoto } from '../testing/every-route.js';
import { ODD_TEXT } from '../testing/odd-values.js';
import { openPage, workspaceWithCap } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth, spooled } from '../testing/storage.js';
import { onWebsite } from '../testing/website.js';

const SAMPLING = { seed: 202540, numRuns: 80 };
const PHOTO = await smallPhoto();
const PDF = fillerPdf();

const oddText = fc.constantFrom(
  ...ODD_TEXT,
  '../../a.pdf',
  '1e999',
  '<0',
  '99999999999',
  'é'.repeat(9000),
);
const oddFile = fc.constantFrom(
  ...[PDF, PHOTO].flatMap((bytes) => [bytes, bytes.subarray(0, 3), bytes.subarray(0, -20)]),
  ...['', '{"a": "\\u0000\\ud800"}', '[', 'null', 'PK\x03\x04', '\0\0\0\x18ftypheic'],
);

/** A well-formed part is `{ name, value }`, and with `fileName` a file. */
function oddPart(names) {
  const name = fc.oneof({ arbitrary: fc.constantFrom(...names), weight: 8 }, oddText);
  const typed = fc.constantFrom('null', '1', '{}', '[[]]', '{"toString": 1}', '{');
  return fc.oneof(
    { arbitrary: fc.record({ name, value: oddText }), weight: 5 },
    fc.record({ name, value: typed, type: fc.constant('application/json') }),
    fc.record({ name, value: oddText, type: fc.constant('text/plain; charset=utf-16le') }),
    fc.record({ name, value: oddFile, fileName: oddText }),
  );
}

function encode(parts) {
  const encoded = parts.flatMap(({ name, value, fileName, type }) => [
    `--b\r\nContent-Disposition: form-data; name="${name}"`,
    fileName === undefined ? '' : `; filename="${fileName}"`,
    type ? `\r\nContent-Type: ${type}` : '',
    ...['\r\n\r\n', value, '\r\n'],
  ]);
  return Buffer.concat([...encoded, '--b--\r\n'].map((piece) => Buffer.from(piece)));
}

/** A good form with a few parts replaced, repeated or left out, and at times badly framed. */
function formsNear(good, otherNames) {
  const file = good.find(({ fileName }) => fileName);
  const changes = fc.record({
    odd: fc.array(oddPart([...good.map(({ name }) => name), ...otherNames]), { maxLength: 2 }),
    upload: fc.oneof(
      fc.constant(file),
      fc.record({ name: fc.constant(file.name), value: oddFile, fileName: oddText }),
      fc.record({
        name: fc.constant(file.name),
        value: fc.constant(file.value),
        fileName: oddText,
      }),
    ),
    without: fc.nat({ max: good.length * 6 }),
    framing: fc.constantFrom(
      ...Array(8).fill('whole'),
      'repeated',
      'cut',
      'unbounded',
      'urlencoded',
    ),
    cutAt: fc.noBias(fc.nat({ max: 99 })),
  });
  return changes.map(({ odd, upload, without, framing, cutAt }) => {
    const isReplaced = ({ name }) =>
      framing !== 'repeated' && odd.some((part) => part.name === name);
    const kept = good.filter((part, index) => index !== without && !isReplaced(part));
    const parts = [...kept.map((part) => (part === file ? upload : part)), ...odd];
    if (framing === 'urlencoded')
      return { body: new URLSearchParams(parts.map(({ name, value }) => [name, value])) };
    const body = encode(parts);
    return {
      body: framing === 'cut' ? body.subarray(0, (body.length * cutAt) / 100) : body,
      headers: {
        'content-type': `multipart/form-data${framing === 'unbounded' ? '' : '; boundary=b'}`,
      },
    };
  });
}

const partsOf = (fields) => Object.entries(fields).map(([name, value]) => ({ name, value }));

/** Posts each form to `await target()`. Some must be taken, or the rest never reached the work. */
async function assertNo500(forms, target, sampling = SAMPLING) {
  const statuses = new Set();
  for (const { body, headers } of fc.sample(forms, sampling)) {
    const { url, ...sender } = await target();
    const reply = await fetch(url, {
      ...{ method: 'POST', body, headers: { ...sender, ...headers } },
      ...{ redirect: 'manual', signal: AbortSignal.timeout(60_000) },
    });
    await reply.arrayBuffer();
    assert.ok(
      reply.status < 500,
      `${reply.status} for ${JSON.stringify(String(body).slice(0, 4000))}`,
    );
    statuses.add(reply.status);
  }
  assert.ok(statuses.has(400) && Math.min(...statuses) < 400, [...statuses].join());
}

describeOnBoth('generated bad forms never get a 500', (engine) => {
  const server = useServer({ engine, sandbox: false });

  test('as a photo or a document', async () => {
    const { admin, ids } = await furnishedWorkspace(server);
    const photo = [{ name: 'file', value: PHOTO, fileName: 'a.jpg' }];
    await assertNo500(formsNear(photo, ['id', 'caption', 'takenAt']), () => ({
      url: `${server.url}/skus/${ids.skuId}/photos`,
      ...admin.headers(),
    }));

    const authorization = `Bearer ${await keyFor(server, admin)}`;
    for (const [kind, value] of [
      ['substance', PDF],
      ['dpp', '{"name": "Jar"}'],
    ]) {
      const document = [
        { name: 'file', value, fileName: 'a' },
        ...partsOf({ sku_code: 'S1', kind }),
      ];
      await assertNo500(
        formsNear(document, ['title', 'language', 'issued_at', 'component']),
        () => ({ url: `${server.url}/backoffice/documents`, authorization }),
        { ...SAMPLING, numRuns: SAMPLING.numRuns / 2 },
      );
    }
    assert.deepEqual(spooled(server.env), []);
    assert.equal((await admin.get(`/skus/${ids.skuId}`)).status, 200);
  });

  test('on the website', async () => {
    const { admin, ids } = await furnishedWorkspace(server);
    const site = await onWebsite(server, admin);
    const cookie = [...site.cookies].map((pair) => pair.join('=')).join('; ');
    const good = [
      { name: 'file', value: PDF, fileName: 'a.pdf' },
      ...partsOf({ issued_at: '2027-01-01' }),
    ];
    async function target() {
      const { action } = (await site.at('skus', ids.skuId)).form('/doc');
      return { url: server.url + action, cookie };
    }
    const forms = formsNear(good, ['language', 'scope', '_csrf']);
    await assertNo500(forms, target, { ...SAMPLING, numRuns: SAMPLING.numRuns / 2 });
  });

  test("on the supplier's page, nor spoil what the buyer reads", async () => {
    const part = { missingFields: ['heavy_metals', 'pfas', 'weight', 'a note'] };
    const { admin, ask, read } = await workspaceWithCap(server, { part });
    let { body: request } = await ask();
    const names = (await openPage(request.answerUrl)).body.match(/(?<=\sname=")[^"]+/g);
    const person = { name: 'Desk', email: 'desk@capsula.example' };
    const contact = { contactName: 'Lab', contactEmail: 'lab@capsula.example' };
    const forms = ['send', 'save', 'refer'].map((intent) => {
      const fields = partsOf({
        intent,
        part: '1',
        heavy_metals: '12',
        ...(intent === 'refer' ? contact : person),
      });
      return formsNear(
        [{ name: 'files', value: PDF, fileName: 'a.pdf' }, ...fields],
        [...names, 'evidence'],
      );
    });
    await assertNo500(fc.oneof(...forms), async () => {
      assert.equal((await openPage(request.answerUrl)).status, 200);
      const { state, answer } = await read(request);
      assert.ok(state);
      if (answer) {
        await rejectAnswer(server.context, request.id, { reason: 'Once more' });
        ({ body: request } = await ask());
      }
      return { url: request.answerUrl };
    });
    assert.equal((await admin.get('/notifications')).status, 200);
  });
});
