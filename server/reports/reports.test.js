import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { afterEach, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { parse } from 'csv-parse/sync';
import { importSkus } from '../imports/import-skus.js';
import { importVolumes } from '../imports/import-volumes.js';
import { setArchived } from '../core/skus/archive.js';
import { acceptAnswer, rejectAnswer } from '../requests/review.js';
import { needsSamples, samplesDir } from '../testing/needs.js';
import { cap, newSupplier, postAnswer, skuWith, useMailingServer } from '../testing/requests.js';
import { skuByCode } from '../testing/documents.js';
import { addDocuments } from '../testing/documents.js';
import { pdfText } from '../testing/pdf-text.js';
import { QUIET_DAY } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { csvFile } from '../testing/table-files.js';

const example = (name) => fileURLToPath(new URL(`../../examples/${name}.csv`, import.meta.url));
const rowsOf = (bytes) => parse(bytes, { bom: true, columns: true });
const ONE_OMITTED = 'omitted SKUs that lack a weight or a volume: 1';
const JAR = { name: 'Jar', materialCategory: 1, weightG: 150 };

describeOnBoth('reports', (engine) => {
  const server = useMailingServer({ engine });
  afterEach(() => server.setClock(QUIET_DAY));

  const loadVolumes = ({ workspaceId }, ...lines) =>
    importVolumes(server.context, workspaceId, {
      path: csvFile('sku_code,market,year,units', ...lines),
    });

  /** A market's file: its name, and its lines without the columns that they all share. */
  async function sheetOf(admin, market) {
    const { fileName, fileKey } = (await admin.all('/reports')).find(
      (one) => one.market === market,
    );
    const rows = rowsOf((await admin.get(`/files/${fileKey}`)).body);
    return [
      fileName,
      ...rows.map((row) => `${row.material_category} ${row.weight_kg || row.material}`),
    ];
  }

  it("count a supplier's weight only while it is accepted", async () => {
    const part = { materialCategory: 12, quantity: 2, missingFields: ['weight'] };
    const admin = await server.workspace([skuWith('A', [cap(newSupplier(), part), JAR])]);
    await loadVolumes(admin, 'A,DE,2026,1000');
    const [{ id: componentId, supplierId }] = (await skuByCode(admin, 'A')).components;
    const { body: request } = await admin.post('/supplier-requests', { componentId, supplierId });
    await postAnswer(request.answerUrl, { 'weight-1': '2,4' });
    const without = ['EPR_DE_2026_incomplete.csv', '1 150.000', ONE_OMITTED];
    assert.deepEqual(await sheetOf(admin, 'DE'), without);
    await acceptAnswer(server.context, request.id);
    assert.deepEqual(await sheetOf(admin, 'DE'), ['EPR_DE_2026.csv', '1 150.000', '12 4.800']);
    await rejectAnswer(server.context, request.id, { reason: 'Wrong part' });
    assert.deepEqual(await sheetOf(admin, 'DE'), without);
  });

  it('count what an archived SKU sold, and give no total where nothing is known', async () => {
    const records = [
      skuWith('SOLD', [JAR]),
      skuWith('GONE', [JAR]),
      skuWith('NEW', [JAR], { markets: ['FR'] }),
    ];
    const admin = await server.workspace(records);
    await loadVolumes(admin, 'SOLD,DE,2026,10', 'SOLD,DE,2025,7');
    await setArchived(server.context, admin.workspaceId, ['SOLD', 'GONE'], true);
    assert.deepEqual(await sheetOf(admin, 'DE'), ['EPR_DE_2026.csv', '1 1.500']);
    assert.deepEqual(await sheetOf(admin, 'FR'), ['EPR_FR_2026_incomplete.csv', ONE_OMITTED]);
    const { totalKg, omitted } = (await admin.all('/reports')).find(
      ({ market }) => market === 'FR',
    );
    assert.deepEqual([totalKg, omitted.map(({ code }) => code)], [null, ['NEW']]);
  });

  it('call a year partial until its volumes are imported after its end', async () => {
    const admin = await server.workspace([skuWith('A', [JAR])]);
    await loadVolumes(admin, 'A,DE,2027,10');
    const fileName = async () => (await sheetOf(await server.member(admin.workspaceId), 'DE'))[0];
    assert.equal(await fileName(), 'EPR_DE_2027_partial-year.csv');
    await server.setClock('2028-01-02T10:00:00Z');
    assert.equal(await fileName(), 'EPR_DE_2027_partial-year.csv');
    await loadVolumes(admin, 'A,DE,2027,10');
    assert.equal(await fileName(), 'EPR_DE_2027.csv');
  });

  it('are remade when a DoC lapses overnight, and the old ones are forgotten', async () => {
    const admin = await server.workspace([skuWith('A', [JAR], { docValidUntil: '2027-06-15' })]);
    await addDocuments(server, admin, [{ sku_code: 'A', kind: 'substance' }]);
    const fileOf = ({ fileKey }) => admin.get(`/files/${fileKey}`);
    const [before] = await admin.all('/reports');
    assert.deepEqual((await admin.all('/reports'))[0], before);
    await server.setClock('2027-06-15T22:30:00Z');
    const [after] = await admin.all('/reports');
    assert.match(await pdfText((await fileOf(before)).body), /Compliance level: 100%/);
    assert.match(
      await pdfText((await fileOf(after)).body),
      /16 June 2027.*Compliance level: 0%.*The level over time.*From 100% on 15 June 2027 to 0% on 16 June/,
    );
    await server.setClock('2027-06-16T11:00:00Z');
    assert.deepEqual([(await fileOf(before)).status, (await fileOf(after)).status], [404, 200]);
  });

  it('follow the data, and match a separate calculation for the demo company', async () => {
    const admin = await server.workspace();
    assert.equal((await admin.all('/reports')).length, 1);
    await importSkus(server.context, admin.workspaceId, { path: example('skus') });
    await importVolumes(server.context, admin.workspaceId, { path: example('volumes') });
    const [baseline, ...sheets] = await admin.all('/reports');
    const bytesOf = async ({ fileKey }) => (await admin.get(`/files/${fileKey}`)).body;
    assert.match(
      await pdfText(await bytesOf(baseline)),
      /Compliance level: \d+%.*Action plan.*All SKUs.*Name\s+Markets.*Strawberry jam/,
    );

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
    const admin = await server.workspace([], '=Shop');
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
    await loadVolumes(admin, ...lines);
    const [, sheet] = (await admin.get('/reports', { 'accept-language': 'de' })).body.items;
    const csv = String((await admin.get(`/files/${sheet.fileKey}`)).body);
    const [, kilograms] = csv.match(
      /^\uFEFFmarket;.*\r\nFR;2026;unclassified;Nicht zugeordnet;(\d+,\d{3});full_year;'=Shop;/,
    );
    assert.ok(Math.abs(kilograms.replace(',', '.') - grams * 5) < 0.001);
  });
});
