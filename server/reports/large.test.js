import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import { uploadForm } from '../testing/backoffice.js';
import { skuByCode } from '../testing/documents.js';
import { pdfText } from '../testing/pdf-text.js';
import { skuWith } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { createRuns } from './runs.js';
import { SKUS_IN_PDF } from './sku-list.js';

describe('reports', () => {
  const server = useServer();

  it('list the SKUs that need work first, and all of them in a CSV', async () => {
    const usual = Array.from({ length: SKUS_IN_PDF }, (_, n) => skuWith(`A${1000 + n}`, []));
    const admin = await server.workspace([...usual, skuWith('Z', [], { grade: 'NR', name: '=1' })]);
    const [baseline, germany] = await admin.all('/reports');
    const bytesOf = async ({ fileKey }) => (await admin.get(`/files/${fileKey}`)).body;
    const text = await pdfText(await bytesOf(baseline));
    assert.match(text, /has 2,000 of the 2,001 SKUs.* Z =1 .* A1000 /);
    assert.doesNotMatch(text, /A2999/);
    const rows = parse(await bytesOf(baseline.skuList), { bom: true, columns: true });
    assert.deepEqual([rows.length, rows.at(-1).sku_name, rows.at(-1).grade], [2001, "'=1", 'NR']);
    assert.deepEqual([germany.omittedCount, germany.omitted.length], [2001, 100]);
  });

  it('stay as they are after a photo, but not after an edit', async () => {
    const admin = await server.workspace([skuWith('A', [])]);
    const first = await admin.all('/reports');
    const create = { width: 8, height: 8, channels: 3, background: 'red' };
    const form = uploadForm({}, await sharp({ create }).jpeg().toBuffer());
    const { id } = await skuByCode(admin, 'A');
    const { body: photo } = await admin.post(`/skus/${id}/photos`, form);
    assert.equal((await admin.delete(`/photos/${photo.id}`)).status, 204);
    assert.deepEqual(await admin.all('/reports'), first);
    await server.save(admin.workspaceId, [{ code: 'A', grade: 'C' }]);
    assert.notEqual((await admin.all('/reports'))[0].id, first[0].id);
  });

  it("are made one run at a time for a workspace, and hold up no other's", async () => {
    const begun = [];
    const runs = createRuns(
      ({ workspace }) => new Promise((end) => begun.push({ id: workspace.id, end })),
    );
    async function ask(id) {
      runs.reportsFor({ workspace: { id }, language: 'en' });
      await letOthersRun();
    }
    const order = () => begun.map(({ id }) => id).join(' ');
    for (const id of [...Array(6).fill('large'), 'small']) await ask(id);
    assert.equal(order(), 'large small');
    begun[0].end();
    await letOthersRun();
    for (const { end } of begun) end();
    await runs.finished();
    assert.equal(order(), 'large small large');
  });
});
