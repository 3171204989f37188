import assert from 'node:assert/strict';
import { afterEach, it } from 'node:test';
import { parse } from 'csv-parse/sync';
import { setArchived } from '../core/skus/archive.js';
import { importSkus } from '../imports/import-skus.js';
import { importVolumes } from '../imports/import-volumes.js';
import { acceptAnswer } from '../requests/review.js';
import { holderOf, keyFor } from '../testing/backoffice.js';
import { skuByCode } from '../testing/documents.js';
import { postAnswer, useMailingServer } from '../testing/requests.js';
import { QUIET_DAY } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { csvFile } from '../testing/table-files.js';

const HEADER =
  'sku_code,sku_name,component,material,material_category,weight_g,quantity,packaging_level,supplier,supplier_email,missing_fields';

// The clock stands in 2027, so 2026 is the last finished year.
describeOnBoth("a finished year's EPR worksheet", (engine) => {
  const server = useMailingServer({ engine });
  afterEach(() => server.setClock(QUIET_DAY));

  const skuFile = (lines) =>
    csvFile(HEADER, ...lines.map((line) => line.replace(/^(\w+),/, '$1,Pack,')));
  const load = ({ workspaceId }, lines, options) =>
    importSkus(server.context, workspaceId, { path: skuFile(lines) }, options);
  const sell = ({ workspaceId }, ...lines) =>
    importVolumes(server.context, workspaceId, {
      path: csvFile('sku_code,market,year,units,period', ...lines),
    });

  async function sheetOf({ workspaceId }, market = 'DE') {
    const user = await server.member(workspaceId);
    const report = (await user.all('/reports')).find((one) => one.market === market);
    const { body } = await user.get(`/files/${report.workings.fileKey}`);
    const kg = Object.fromEntries(
      report.rows.map(({ category, weightKg }) => [category, weightKg]),
    );
    return { ...report, kg, lines: parse(body, { bom: true, columns: true }) };
  }
  const totalOf = async (...which) => (await sheetOf(...which)).totalKg;

  async function supplyWeight(admin, code, grams) {
    const [{ id: componentId, supplierId }] = (await skuByCode(admin, code)).components;
    const { body } = await admin.post('/supplier-requests', {
      componentId,
      supplierId,
      fields: ['weight'],
    });
    await postAnswer(body.answerUrl, { 'weight-1': String(grams) });
    await acceptAnswer(server.context, body.id);
  }

  it("follows a redesign, a correction, a supplier's weight and an archived SKU", async () => {
    const admin = await server.workspace();
    const [jar, lid, tray] = [
      'JAR,Jar,Glass,1,200',
      'JAR,Lid,Steel,4,10',
      'JAR,Tray,Board,2,120,0.125,grouped',
    ];
    const others = [
      'CAP,Cap,PP,12,,2,,Acme,acme@example.test,weight',
      'OLD,Box,Board,2,30,,transport',
    ];
    await load(admin, [jar, lid, tray, ...others, 'TIN,Tin,Steel,4,500']);
    await sell(
      admin,
      'JAR,DE,2026,1000',
      'CAP,DE,2026,300',
      'OLD,DE,2026,40',
      'TIN,DE,2026,7',
      'JAR,FR,2027,100',
    );

    const redesign = await load(admin, ['JAR,Jar,Glass,1,170', 'JAR,Lid,PP,12,4', tray]);
    assert.match(
      redesign.notices.join(),
      /for 2026 and earlier stay as they were.*JAR.*--weights-from 2026/,
    );
    const correction = await load(admin, ['TIN,Tin,Steel,4,50'], { weightsFrom: 2026 });
    assert.match(correction.notices.join(), /from 2026 on now follow this file: TIN/);
    await supplyWeight(admin, 'CAP', 2.5);
    await setArchived(server.context, admin.workspaceId, ['OLD'], true);

    const { kg, levels, lines, totalKg, fileName } = await sheetOf(admin);
    const [trays, boxes] = [1000 * 120 * 0.125, 40 * 30];
    const grams = { 1: 1000 * 200, 2: trays + boxes, 4: 1000 * 10 + 7 * 50, 12: 300 * 2.5 * 2 };
    const total = grams[1] + grams[2] + grams[4] + grams[12];
    assert.deepEqual([fileName, totalKg], ['EPR_DE_2026.csv', total / 1000]);
    for (const [category, sum] of Object.entries(grams)) {
      const own = lines.filter((line) => line.material_category === category);
      assert.equal(kg[category], sum / 1000);
      assert.equal(Math.round(own.reduce((all, line) => all + line.weight_kg * 1000, 0)), sum);
    }
    assert.deepEqual(levels, [
      { level: 'sales', weightKg: (total - trays - boxes) / 1000 },
      { level: 'grouped', weightKg: trays / 1000 },
      { level: 'transport', weightKg: boxes / 1000 },
    ]);
    assert.equal(lines.length, 6);
    assert.equal(
      Object.values(lines.find(({ sku_code }) => sku_code === 'CAP')).join(),
      'DE,2026,CAP,Pack,Cap,PP,12,sales,300,2.5,supplier,2,100,1.5',
    );
    assert.equal(await totalOf(admin, 'FR'), (100 * (170 + 4 + 120 * 0.125)) / 1000);
  });

  it('keeps what each year ended with, and a correction holds from its year on', async () => {
    const admin = await server.workspace();
    const weigh = (grams, options) => load(admin, [`A,Jar,Glass,1,${grams}`], options);
    await weigh(200);
    await weigh(190);
    await weigh(180);
    await server.setClock('2029-01-10T10:00:00Z');
    await weigh(150);
    await sell(
      admin,
      'A,AT,2025,1000',
      'A,BE,2026,1000',
      'A,CZ,2027,1000',
      'A,DE,2028,1000',
      'A,ES,2029,1000',
    );
    async function totals() {
      const all = [];
      for (const market of ['AT', 'BE', 'CZ', 'DE', 'ES']) all.push(await totalOf(admin, market));
      return all;
    }
    assert.deepEqual(await totals(), [200, 200, 180, 180, 150]);
    await weigh(150, { weightsFrom: 2028, dryRun: true });
    assert.equal(await totalOf(admin, 'DE'), 180);
    await weigh(150, { weightsFrom: 2028 });
    assert.deepEqual(await totals(), [200, 200, 180, 150, 150]);
    await weigh(151, { weightsFrom: 2026 });
    assert.deepEqual(await totals(), [200, 151, 151, 151, 151]);
  });

  it('takes a weight, a category or a level that was missing, but only the first', async () => {
    const admin = await server.workspace();
    await load(admin, ['A,Jar,Glass,1,200', 'A,Box,Board,,', 'A,Film,PE,11,']);
    await sell(admin, 'A,DE,2026,1000');
    assert.deepEqual(
      (await load(admin, ['A,Jar,Glass,1,200', 'A,Box,Board,2,', 'A,Film,PE,11,'])).notices,
      [],
    );
    await load(admin, ['A,Jar,Glass,1,170', 'A,Box,Board,2,', 'A,Film,PE,11,']);
    await load(admin, ['A,Jar,Glass,1,170', 'A,Box,Board,2,20,,grouped', 'A,Film,Paper,2,3']);
    await load(admin, ['A,Jar,Glass,1,170', 'A,Box,Board,2,15,,grouped', 'A,Film,Paper,2,3']);
    const { kg, levels, omittedCount } = await sheetOf(admin);
    assert.deepEqual([kg, levels.at(-1).weightKg, omittedCount], [{ 1: 200, 2: 20 }, 20, 1]);
  });

  it("keeps a supplier's weight when the part is later replaced or weighed anew", async () => {
    const admin = await server.workspace();
    await load(admin, ['A,Cap,PP,12,,,,Acme,acme@example.test,weight']);
    await sell(admin, 'A,DE,2026,1000');
    await supplyWeight(admin, 'A', 3);
    await load(admin, ['A,Cap,PP,12,2,,,Acme,acme@example.test']);
    await load(admin, ['A,Cap,PP,12,1,,,Bolt,bolt@example.test']);
    assert.equal(await totalOf(admin), 3);
  });

  it('is partial until its months and quarters cover the year', async () => {
    const admin = await server.workspace();
    await load(admin, ['A,Jar,Glass,1,100']);
    await sell(admin, 'A,DE,2026,10,Q1', 'A,DE,2026,10,Q2', 'A,DE,2026,10,Q3');
    assert.equal((await sheetOf(admin)).fileName, 'EPR_DE_2026_partial-year.csv');
    await sell(admin, 'A,DE,2026,1,10', 'A,DE,2026,1,11', 'A,DE,2026,1,12');
    const { fileName, totalKg } = await sheetOf(admin);
    assert.deepEqual([fileName, totalKg], ['EPR_DE_2026.csv', 3.3]);
  });

  it('takes a missing weight of a reworded part, and a correction, from the back office', async () => {
    const admin = await server.workspace();
    const office = holderOf(server, await keyFor(server, admin));
    const cap = {
      sku_code: 'A',
      sku_name: 'A',
      component: 'Cap',
      supplier: 'Acme',
      part_code: 'C',
    };
    const put = (values, options) =>
      office.put('/skus', { rows: [{ ...cap, ...values }], ...options });
    await put({ material: 'PP' });
    await sell(admin, 'A,DE,2026,1000');
    await put({ material: 'Polypropylene' });
    await put({ weight_g: 3 });
    await put({ weight_g: 2 });
    assert.equal(await totalOf(admin), 3);
    await put({ weight_g: 2 }, { weightsFrom: 2026 });
    assert.equal(await totalOf(admin), 2);
  });

  it('is corrected by the command, which refuses a year that has not begun', async () => {
    const admin = await server.workspace();
    await load(admin, ['A,Jar,Glass,1,100']);
    await sell(admin, 'A,DE,2026,1000');
    const file = skuFile(['A,Jar,Glass,1,90']);
    const run = (year) =>
      server.command([
        'import',
        'skus',
        file,
        '--workspace',
        admin.workspaceId,
        '--weights-from',
        year,
      ]);
    for (const year of ['2999', 'last']) assert.match((await run(year)).stderr, /between 2000 and/);
    await run('2026');
    assert.equal(await totalOf(admin), 90);
  });
});
