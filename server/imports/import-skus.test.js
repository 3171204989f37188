import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import { withdrawDocument } from '../core/evidence/withdraw.js';
import { addDocuments } from '../testing/documents.js';
import { needsSamples, samplesDir } from '../testing/needs.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { csvFile } from '../testing/table-files.js';
import { importSkus } from './import-skus.js';

const counts = ({ created, updated, unchanged }) => [created, updated, unchanged];
const PARTS = 'sku_code,sku_name,component,material,supplier,part_code,missing_fields';

describeOnBoth('importing SKUs', (engine) => {
  const server = useServer({ engine, now: null });

  async function company() {
    const admin = await server.workspace();
    const { workspaceId } = admin;
    return Object.assign(admin, {
      load: (...lines) => importSkus(server.context, workspaceId, { path: csvFile(...lines) }),
      run: (...args) => server.command([...args, '--workspace', workspaceId]),
      async sku(code) {
        const { id } = (await admin.all('/skus')).find((sku) => sku.code === code);
        return (await admin.get(`/skus/${id}`)).body;
      },
    });
  }

  it('stores the values in their usual form, and guesses none', async () => {
    const { load, sku } = await company();
    await load(
      'sku_code,sku_name,grade,markets,doc_state,gtin,food_contact,component,missing_fields',
      'A,Jar,nr,el|uk;de,Issued,9521234010425|96385074,Yes,Lid,Heavy metals;Ink supplier',
      'B,Box,,,,,,,',
    );
    const shown = async (code) => {
      const { grade, markets, docState, gtins, qrPayload, foodContact, ...rest } = await sku(code);
      const gaps = rest.components.map((part) => part.missingFields);
      return [grade, markets, docState, gtins, qrPayload, foodContact, gaps];
    };
    const gtins = ['09521234010425', '00000096385074'];
    const gaps = [['heavy_metals', 'Ink supplier', 'pfas']];
    assert.deepEqual(await shown('A'), [
      'NR',
      ['GR', 'GB', 'DE'],
      'issued',
      gtins,
      'A',
      true,
      gaps,
    ]);
    assert.deepEqual(await shown('B'), [null, [], 'missing', [], 'B', null, []]);
  });

  it("takes a SKU's columns repeated, or left empty after its first row", async () => {
    const { load, sku } = await company();
    const result = await load(
      'sku_code,sku_name,markets,component',
      'A,Jar,DE|FR,Jar',
      ',,,Lid',
      'B,Box,,Box',
      'a,,FR|DE,Label',
    );
    assert.deepEqual(counts(result), [2, 0, 0]);
    const names = (await sku('A')).components.map(({ name }) => name);
    assert.deepEqual(names, ['Jar', 'Lid', 'Label']);
  });

  it('keeps what the file lacks, and clears what it leaves empty', async () => {
    const { load, sku } = await company();
    await load('sku_code,sku_name,grade,markets,component,weight_g', 'A,Jar,B,DE,Lid,4', 'B,Box');
    const [lid] = (await sku('A')).components;
    const result = await load('sku_code,grade,weight_g', 'a,,9');
    assert.deepEqual([counts(result), result.ignoredColumns], [[0, 1, 0], ['weight_g']]);
    assert.deepEqual(counts(await load('sku_code,component', 'A,Lid')), [0, 0, 1]);
    const { name, grade, markets, components } = await sku('A');
    assert.deepEqual([name, grade, markets, components], ['Jar', null, ['DE'], [lid]]);
    await load('sku_code,component', 'A,');
    assert.deepEqual((await sku('A')).components, []);
    assert.equal((await sku('B')).name, 'Box');
  });

  it('keeps the id of a component with the same part code, or else the same name', async () => {
    const { load, sku } = await company();
    const ids = async () => (await sku('A')).components.map(({ id }) => id);
    await load(PARTS, 'A,Jar,Lid,Steel,Acme,L1,', 'A,,Film,PE', 'A,,Film,PE', 'A,,Tag,Paper');
    const [lid, film, secondFilm, tag] = await ids();
    await load(PARTS, 'A,Jar,Film,PE', 'A,,Cap,Tin,ACME,l1,', 'A,,Film,PE', 'A,,Tag,Card');
    const after = await ids();
    assert.deepEqual(after.slice(0, 3), [film, lid, secondFilm]);
    assert.equal(after[3], tag);
    await load(PARTS, 'A,Jar,Cap,Tin,Other,L1,');
    assert.notEqual((await ids())[0], lid);
  });

  it('refuses a whole file for all of its faults at once', async () => {
    const { load, all } = await company();
    const { details } = await load(
      'sku_code,sku_name,grade,component,weight_g,supplier,supplier_email',
      'A,Jar,A,Jar,1,Acme,a@acme.example',
      'A,Jar,B,Lid,1,acme,b@acme.example',
      'B,,A,Box,x,,',
      ',Tin,A,Tin,1,,',
      'C,Tub,A,,5,,',
      'D,Pot,A,Pot,5,Other,nobody',
      'E,Good,A,Pot,5,,',
    ).catch((error) => error);
    assert.deepEqual(
      details.problems.map(({ row, column }) => `${row} ${column}`),
      [
        '3 grade',
        '3 supplier_email',
        '4 weight_g',
        '4 sku_name',
        '5 sku_code',
        '6 component',
        '7 supplier_email',
      ],
    );
    assert.match(details.problems[0].message, /disagrees with "A" in row 2/);
    assert.deepEqual([await all('/skus'), await all('/suppliers')], [[], []]);
  });

  it("says when a supplier's address changes", async () => {
    const { load, all } = await company();
    const header = 'sku_code,sku_name,component,supplier,supplier_email';
    await load(header, 'A,Jar,Jar,Acme,', 'A,,Lid,Acme,old@acme.example');
    const { notices } = await load(header, 'B,Box,Box,Acme,new@acme.example');
    assert.match(notices.join(), /Acme \(new@acme.example/);
    assert.equal((await all('/suppliers'))[0].contactEmail, 'new@acme.example');
  });

  it('keeps what evidence supplied when an older sheet comes again', async () => {
    const { load, sku, workspaceId } = await company();
    const sheet = [PARTS, 'A,Jar,Lid,Steel,Acme,L1,pfas|weight'];
    await load(...sheet);
    const declaration = { supplier: 'Acme', part_code: 'L1', kind: 'substance' };
    await addDocuments(server, { workspaceId }, [declaration]);
    const gaps = async (code) => (await sku(code)).components[0].missingFields;

    const result = await load(...sheet, 'B,Tub,Lid,Steel,Acme,L1,pfas');
    assert.deepEqual(counts(result), [1, 0, 1]);
    assert.match(result.notices.join(), /kept as supplied: pfas of Lid in A; pfas of Lid in B/);
    assert.deepEqual([await gaps('A'), await gaps('B')], [['weight'], []]);
    await withdrawDocument(server.context, (await sku('A')).documents[0].id);
    assert.deepEqual(
      [await gaps('A'), await gaps('B')],
      [
        ['pfas', 'weight', 'heavy_metals'],
        ['pfas', 'heavy_metals'],
      ],
    );
  });

  it('shows a dry run without changing anything, and exits 1 on a refusal', async () => {
    const { load, run, get } = await company();
    await load('sku_code,sku_name,grade', 'A,Jar,A');
    const before = (await get('/skus')).body;
    const file = csvFile('sku_code,sku_name,grade,Colour', 'A,Jar,C,red', 'B,Box,,red');
    const { stdout, stderr } = await run('import', 'skus', file, '--dry-run');
    assert.match(stdout, /~ A {2}grade A → C\n\+ B {2}Box\nDry run: 1 would be created, 1 updated/);
    assert.match(stderr, /Ignored columns: Colour/);
    const refused = await run('import', 'skus', csvFile('sku_code,grade', 'A,Z'), '--json');
    assert.deepEqual([refused.code, refused.stdout], [1, '']);
    assert.match(refused.stderr, /Row 2, grade: "Z"/);
    assert.deepEqual((await get('/skus')).body, before);
  });

  it('archives a SKU until it is restored, whatever a sheet still lists', async () => {
    const { load, run, get, sku, all, workspaceId } = await company();
    await load('sku_code,sku_name,doc_state', 'A,Jar,expired', 'B,Box,issued');
    await addDocuments(server, { workspaceId }, [{ sku_code: 'B', kind: 'substance' }]);
    const { syncToken } = (await get('/skus')).body;
    const { id } = await sku('A');
    assert.equal((await run('sku', 'archive', 'B', 'Z')).code, 1);
    assert.deepEqual((await run('sku', 'archive', 'a', '--json')).json, { archived: 1 });
    assert.deepEqual((await get(`/skus?since=${syncToken}`)).body.removed, [id]);

    const { notices } = await load('sku_code,sku_name', 'A,Large jar');
    assert.match(notices.join(), /archived and stay so.*: A/);
    assert.equal((await all('/workspaces'))[0].complianceLevel, 100);
    assert.notEqual((await get('/next-step')).body.ruleId, 'expired-doc');

    await run('sku', 'restore', 'A');
    assert.equal((await sku('A')).name, 'Large jar');
    assert.equal((await get('/next-step')).body.targetId, id);
  });

  it(
    "reads a retailer's own file, and changes nothing the second time",
    needsSamples(),
    async () => {
      const { run, get } = await company();
      const sample = (name) => path.join(samplesDir, 'portfolio', name);
      const args = [sample('packagings-mousquetaires.csv'), '--map', sample('map.json'), '--json'];
      assert.deepEqual(counts((await run('import', 'skus', ...args)).json), [18, 0, 0]);
      const { items, syncToken } = (await get('/skus')).body;
      const details = await Promise.all(items.map(({ id }) => get(`/skus/${id}`)));
      assert.equal(details.flatMap(({ body }) => body.components).length, 50);
      assert.equal((await get('/next-step')).body.ruleId, 'missing-substance-declaration');
      assert.deepEqual(counts((await run('import', 'skus', ...args)).json), [0, 0, 18]);
      assert.equal((await get('/skus')).body.syncToken, syncToken);
    },
  );
});
