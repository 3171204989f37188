import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { column, read, valuesIn } from '../../testing/read-tables.js';
import { csvFile, workbookFile } from '../../testing/table-files.js';

describe('placeholders', () => {
  const WORDS = ['-', '—', 'n/a', 'N.A.', 'None', '(none)', 'NaN', 'FALSE', 'NULL', 'keine'];
  const FOREIGN = ['néant', 'ninguno', 'nessuno', 'n.v.t.', 'nie dotyczy', 'nenhum'];
  const COLUMNS = ['part_code', 'supplier', 'supplier_email', 'weight_g', 'gtin', 'missing_fields'];

  for (const name of COLUMNS) {
    it(`are empty cells in ${name}`, async () => {
      assert.deepEqual(new Set(await column(name, [...WORDS, ...FOREIGN])), new Set([null]));
    });
  }

  it('are counted, also where a workbook holds FALSE', async () => {
    const rows = [
      ['sku_code', 'part_code', 'weight_g'],
      ['A', false, '-'],
      ['B', false, 2],
    ];
    const { notices } = await read(await workbookFile({ rows }));
    assert.deepEqual(notices, [
      'Took 3 placeholders for empty cells: 2 in part_code ("false"), 1 in weight_g ("-").',
    ]);
  });

  it('leave a word alone that is a value in its column', async () => {
    assert.deepEqual(await column('markets', ['NA', 'NO', 'n/a', 'N.A.']), [
      ['NA'],
      ['NO'],
      null,
      null,
    ]);
    assert.deepEqual(await column('food_contact', ['FALSE', 'n/a']), [false, null]);
    assert.deepEqual(await column('sku_name', ['NAN', 'Nada', 'n/a']), ['NAN', 'Nada', null]);
    assert.deepEqual(await column('part_code', ['NA-1', '0']), ['NA-1', '0']);
    assert.deepEqual(await column('doc_state', ['brak']), ['missing']);
  });

  it("never pass for a SKU's code, which may be any other word", async () => {
    const rows = await valuesIn(csvFile('sku_code', 'UNKNOWN', 'NONE', 'NA'));
    assert.deepEqual(
      rows.map((row) => row.sku_code),
      ['UNKNOWN', 'NONE', 'NA'],
    );
    const path = csvFile('sku_code,component', 'A,Jar', 'n/a,Lid');
    await assert.rejects(read(path), /Row 3, sku_code: "n\/a" is a placeholder/);
  });

  it('do not hide a result that says nothing was detected', async () => {
    assert.deepEqual(await column('heavy_metals', ['-', 'n/a', '<5']), [null, null, '<5']);
    await assert.rejects(column('heavy_metals', ['n.d.', 'N/D', 'none']), /3 problems/);
  });

  it('never take an unknown gap for none', async () => {
    const cells = ['pfas, -', 'unknown', 'no', '?'];
    assert.deepEqual(await column('missing_fields', cells), [['pfas'], ['unknown'], null, ['?']]);
  });
});

describe('the unit of a weight', () => {
  const weights = async (lines, map) =>
    (await valuesIn({ path: csvFile(...lines), map })).map((row) => row.weight_g);

  const forms = {
    'the cell': ['sku_code;weight_g', 'A;0,25 kg', 'B;12g'],
    'the heading': ['sku_code;Weight (kg)', 'A;0,25', 'B;12 g'],
    'a heading in another language': ['sku_code;Gewicht in kg', 'A;0,25', 'B;0,012'],
    'our own column': ['sku_code;weight_unit;weight_g', 'A;KG;0,25', 'B;;12'],
    'a column named Unit': ['sku_code;Unit;grade;Weight', 'A;kg;A;0,25', 'B;mg;A;12000'],
    'the next column': ['sku_code;weight_g;GEWEI', 'A;0,25;KGM', 'B;12;GRM'],
    'a row of units': ['sku_code;weight_g;quantity', ';[kg];pcs', 'A;0,25;1', 'B;0,012;1'],
  };
  for (const [place, lines] of Object.entries(forms)) {
    it(`may stand in ${place}`, async () => assert.deepEqual(await weights(lines), [250, 12]));
  }

  it('may stand in a mapped heading', async () => {
    assert.deepEqual(await weights(['sku_code;NET_KG', 'A;0,25'], { weight_g: 'NET_KG' }), [250]);
  });

  it('is not taken from a column about something else', async () => {
    const lines = ['sku_code;weight_g;Content;Content unit;Unit', 'A;12;1;kg;pcs'];
    assert.deepEqual(await weights(lines), [12]);
    const other = ['sku_code;weight_g;Unit', 'A;12;kg'];
    assert.deepEqual(await weights(other, { weight_unit: null }), [12]);
    assert.deepEqual(await weights(['sku_code;weight_g;Weight (kg)', 'A;12;1']), [12]);
  });

  it('is refused when it is unknown, or stated in two ways', async () => {
    const header = 'sku_code;weight_g;Weight unit';
    await assert.rejects(weights([header, 'A;2;stone']), /"stone" is not a unit of weight/);
    await assert.rejects(weights([header, 'A;2 g;kg']), /is in g, but the row's unit is kg/);
    await assert.rejects(
      weights(['sku_code;weight_g;quantity;Unit', 'A;2;0,2;kg']),
      /follows quantity/,
    );
    await assert.rejects(weights([header, 'A;11;t']), /from 0 to 10,000,000 g/);
    await assert.rejects(weights([header, 'A;12.500;kg']), /ambiguous/);
    await assert.rejects(weights(['sku_code;units', ';1000 pcs', 'A;2']), /Row 2.*row of units/);
  });

  it('is shown with examples of how the numbers were read', async () => {
    const { asRead } = await read(csvFile('sku_code;Weight (kg)', 'A;0,25'));
    assert.deepEqual(asRead.numbers, [{ column: 'weight_g', written: '0,25', value: 250 }]);
  });
});

describe('the unit of a result', () => {
  it('may stand in its heading, or in a row of units', async () => {
    const path = csvFile('sku_code;Metals (%);pfas_sum', ';;ppm', 'A;0,002;≤0,1', 'B;7 ppm;');
    const rows = await valuesIn({ path, map: { heavy_metals: 'Metals (%)' } });
    assert.deepEqual(rows.map(Object.values), [
      ['A', '20', '≤100'],
      ['B', '7', null],
    ]);
  });
});

describe('words in our eight languages', () => {
  it('name markets, and EU stands for all 27', async () => {
    const cells = [
      'Deutschland, Pays-Bas|Włochy',
      'Czech Republic',
      'de fr/UK',
      'Espana',
      'UE, Norway',
    ];
    const [names, spaced, codes, plain, union] = await column('markets', cells);
    assert.deepEqual(
      [names, spaced, codes, plain],
      [['DE', 'NL', 'IT'], ['CZ'], ['DE', 'FR', 'GB'], ['ES']],
    );
    assert.deepEqual([union.length, union.includes('MT'), union.at(-1)], [28, true, 'NO']);
    await assert.rejects(column('markets', ['Europe']), /"Europe" is not a country/);
  });

  it('say yes and no, and name a DoC state or a language', async () => {
    const yes = ['Ja', 'oui', 'Sí', 'sì', 'tak', 'Sim', 'WAAR'];
    assert.deepEqual(new Set(await column('food_contact', yes)), new Set([true]));
    const no = ['Nein', 'non', 'nee', 'nie', 'Não', 'FAŁSZ'];
    assert.deepEqual(new Set(await column('food_contact', no)), new Set([false]));
    await assert.rejects(column('food_contact', ['0.1', '-1']), /2 problems/);
    const states = await column('doc_state', ['Ausgestellt', 'expirée', 'Bozza', 'em falta']);
    assert.deepEqual(states, ['issued', 'expired', 'draft', 'missing']);
    assert.deepEqual(await column('supplier_language', ['Deutsch', 'Polish']), ['de', 'pl']);
  });
});

describe('a GTIN that an export held as a number', () => {
  it('may end in .0, and have lost its first zero', async () => {
    const cells = ['9521234010425.0', '36000291452.0', '0'];
    assert.deepEqual(await column('gtin', cells), [['09521234010425'], ['00036000291452'], null]);
  });
});

describe('a row of totals', () => {
  const HEADER = 'Note;sku_code;component;weight_g';

  it('is skipped when it says so, and the summary names it', async () => {
    const totals = [';A Total;;5', ';;Summe:;5', 'Razem;;;5', ';Grand total;;5,0 g'];
    const { rows, notices } = await read(csvFile(HEADER, ';A;Jar;5', ...totals));
    assert.equal(rows.length, 1);
    assert.deepEqual(notices, ['Skipped the totals in row 3, 4, 5, 6.']);
  });

  it('may follow a rule of dashes, and add up what is no amount', async () => {
    const lines = ['A;9521234010425;60', '---;---;---', 'Total;9521234010425;160'];
    assert.equal((await valuesIn(csvFile('sku_code;gtin;weight_share', ...lines))).length, 1);
  });

  it('is named as the cause when it has only numbers', async () => {
    await assert.rejects(read(csvFile(HEADER, ';A;Jar;5', ';;;5')), /Row 3: .*row of totals/);
  });

  it('is not a SKU or a component that has such a word in its name', async () => {
    const { rows } = await read(csvFile(HEADER, ';Total Care;Tube;5', ';;Total wrap;1', ';;2;1'));
    assert.equal(rows.length, 3);
  });
});
