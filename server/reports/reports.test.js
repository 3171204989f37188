import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { parse } from 'csv-parse/sync';
import { importSkus } from '../imports/import-skus.js';
import { importVolumes } from '../imports/import-volumes.js';
import { pdfText } from '../testing/pdf-text.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

const example = (name) => fileURLToPath(new URL(`../../examples/${name}.csv`, import.meta.url));
const rowsOf = (bytes) => parse(bytes, { bom: true, columns: true });

describeOnBoth('reports', (engine) => {
  const server = useServer({ engine });

  it('follow the data, and match a separate calculation for the demo company', async () => {
    const admin = await server.workspace();
    assert.equal((await admin.all('/reports')).length, 1);
    await importSkus(server.context, admin.workspaceId, { path: example('skus') });
    await importVolumes(server.context, admin.workspaceId, { path: example('volumes') });
    const [baseline, ...sheets] = await admin.all('/reports');
    const bytesOf = async ({ fileKey }) => (await admin.get(`/files/${fileKey}`)).body;
    assert.match(await pdfText(await bytesOf(baseline)), /Action plan.*Strawberry jam/);

    const parts = rowsOf(readFileSync(example('skus')));
    const volumes = rowsOf(readFileSync(example('volumes')));
    const expected = {};
    for (const { sku_code, market, units } of volumes.filter(({ year }) => year === '2026')) {
      for (const part of parts.filter((row) => row.sku_code === sku_code && row.weight_g)) {
        const key = `${market} ${part.material_category || 'unclassified'}`;
        const grams =
          (part.weight_g * (part.quantity || 1) * parseFloat(part.weight_share || 100)) / 100;
        expected[key] = (expected[key] ?? 0) + (units * grams) / 1000;
      }
    }
    const rows = (await Promise.all(sheets.map(bytesOf))).flatMap(rowsOf);
    const weighed = rows.filter((row) => row.material_category !== 'omitted');
    assert.equal(weighed.length, Object.keys(expected).length);
    for (const { market, material_category, weight_kg } of weighed) {
      assert.ok(Math.abs(expected[`${market} ${material_category}`] - weight_kg) < 0.001);
    }
    const stranger = await server.workspace();
    assert.equal((await stranger.get(`/files/${baseline.fileKey}`)).status, 404);
  });
});
