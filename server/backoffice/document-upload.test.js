import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { before, describe, it } from 'node:test';
import { MAX_PDF_BYTES } from '@packaging-tracker/rules/documents/limits';
import { fillerPdf, holderOf, keyFor, uploadForm } from '../testing/backoffice.js';
import { skuWith } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { startUpload } from '../testing/slow-upload.js';
import { spooled } from '../testing/storage.js';
import { until } from '../testing/until.js';

const FIELDS = { sku_code: 'S1', kind: 'dossier' };

describe('a document on its way in', () => {
  const server = useServer();
  let key;
  before(async () => (key = await keyFor(server, await server.workspace([skuWith('S1', [])]))));
  const start = (content) =>
    startUpload(
      `${server.url}/backoffice/documents`,
      { authorization: `Bearer ${key}` },
      uploadForm(FIELDS, content),
    );

  it('goes to disk as it arrives, and is removed if the sender gives up', async () => {
    const upload = await start(fillerPdf(3_000_000));
    await until(() => spooled(server.env).some((file) => statSync(file).size > 1_000_000));
    upload.giveUp();
    await until(() => spooled(server.env).length === 0);
  });

  it('may be 100 MB, and not a byte more', async () => {
    assert.equal((await (await start(fillerPdf(MAX_PDF_BYTES))).finish()).body.created, 1);
    const { status, body } = await (await start(fillerPdf(MAX_PDF_BYTES + 1))).finish();
    assert.equal(status, 413);
    assert.match(body.message, /100 MB/);
    assert.deepEqual(spooled(server.env), []);
  });

  it('comes alone, with at most 20 fields of 1 MB', async () => {
    const send = (form) => holderOf(server, key).post('/documents', form);
    const twoFiles = uploadForm(FIELDS, fillerPdf());
    twoFiles.append('file', new Blob([fillerPdf()]), 'second.pdf');
    const spare = (count) =>
      Object.fromEntries(Array.from({ length: count }, (_, n) => [`x${n}`, 1]));
    assert.equal((await send(uploadForm({ ...FIELDS, ...spare(18) }, fillerPdf()))).status, 200);
    for (const [form, cause] of [
      [twoFiles, /files limit/],
      [uploadForm({ ...FIELDS, ...spare(19) }, fillerPdf()), /fields limit/],
      [uploadForm({ ...FIELDS, title: 'x'.repeat(2 ** 20 + 1) }, fillerPdf()), /longer than 1 MB/],
    ]) {
      const { status, body } = await send(form);
      assert.equal(status, 400);
      assert.match(body.message, cause);
    }
  });
});
