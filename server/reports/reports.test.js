import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { parse } from 'csv-parse/sync';
import { importSkus } from '../imports/import-skus.js';
import { importVolumes } from '../imports/import-volumes.js';
import { needsSamples, samplesDir } from '../testing/needs.js';
import { pdfText } from '../testing/pdf-text.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { csvFile } from '../testing/table-files.js';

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

  it("match a separate calculation for a retailer's file, in German", needsSamples(), async () => {
    const admin = await server.workspace();
    const sample = (name) => `${samplesDir}/portfolio/${name}`;
    const [file, mapFile] = [sample('packagings-mousquetaires.csv'), sample('map.json')];
    await server.command([
      'import',
      'skus',
      file,
      '--map',
      mapFile,
      '--workspace',
      admin.workspaceId,
    ]);
    const map = JSON.parse(readFileSync(mapFile));
    const parts = parse(readFileSync(file), { bom: true, columns: true, delimiter: ',' });
    const figure = (part, column, usual) =>
      parseFloat(part[map[column]]?.replace(',', '.') || usual);
    const grams = parts.reduce(
      (sum, part) =>
        sum +
        (figure(part, 'weight_g', 0) *
          figure(part, 'quantity', 1) *
          figure(part, 'weight_share', 100)) /
          100,
      0,
    );
    const lines = (await admin.all('/skus')).map(({ code }) => `${code},FR,2026,5000`);
    const volumes = await csvFile(['sku_code,market,year,units', ...lines].join('\n'));
    await importVolumes(server.context, admin.workspaceId, { path: volumes });
    const [, sheet] = (await admin.get('/reports', { 'accept-language': 'de' })).body.items;
    const csv = String((await admin.get(`/files/${sheet.fileKey}`)).body);
    const [, kilograms] = csv.match(
      /^\uFEFFmarket;.*\r\nFR;2026;unclassified;Nicht zugeordnet;(\d+,\d{3})/,
    );
    assert.ok(Math.abs(kilograms.replace(',', '.') - grams * 5) < 0.001);
  });
});
