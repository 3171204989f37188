import assert from 'node:assert/strict';
import { truncateSync } from 'node:fs';
import { describe, it } from 'node:test';
import iconv from 'iconv-lite';
import { column, read, valuesIn } from '../../testing/read-tables.js';
import { csvFile, fileWith } from '../../testing/table-files.js';

describe('a CSV file', () => {
  const CLEAN = 'sku_code,sku_name,weight_g\n007,Crème brûlée,12.5\nB-2,Müsli à la française,3\n';
  const GERMAN = CLEAN.replaceAll(',', ';').replace('12.5', '12,5');
  const forms = {
    'commas and UTF-8': CLEAN,
    'a byte-order mark and Windows line ends': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
    'semicolons and decimal commas': GERMAN,
    'tabs and UTF-16': iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf-16'),
    'a sep= line, a title and empty rows': `sep=;\nPackaging, "2027";;\n\n${GERMAN};;\n \n`,
    'other spellings of the headings': CLEAN.replace(/.*/, 'SKU Code, sku-name ,Weight (g)'),
    'separate accents': CLEAN.normalize('NFD'),
    'a separator after each data row': CLEAN.replace(/(\d)\n/g, '$1,\n'),
  };
  for (const [form, content] of Object.entries(forms)) {
    it(`reads the same with ${form}`, async () => {
      assert.deepEqual(await valuesIn(fileWith(content)), [
        { sku_code: '007', sku_name: 'Crème brûlée', weight_g: 12.5 },
        { sku_code: 'B-2', sku_name: 'Müsli à la française', weight_g: 3 },
      ]);
    });
  }

  const savedIn = (encoding, names) =>
    fileWith(
      iconv.encode(
        ['sku_code;sku_name', ...names.map((name) => `A;${name}`)].join('\r\n'),
        encoding,
      ),
    );
  const namesIn = async (source) => (await valuesIn(source)).map((row) => row.sku_name);

  for (const [encoding, ...some] of [
    ['windows-1250', 'Śledź w śmietanie', 'Pączki z różą', 'Słoik'],
    ['windows-1251', 'Буркан за мед', 'Кутия за чай', 'Капачка'],
    ['windows-1252', 'Crème fraîche', 'Boîte à thé', 'Pâté de campagne'],
    ['windows-1253', 'Ελαιόλαδο', 'Βάζο για μέλι', 'Καπάκι'],
    ['macroman', 'Kräutertee', 'Gewürzglas', 'Öl, große Flasche'],
    ['windows-1257', 'Šķīvis', 'Piena pudele ar vāciņu', 'Stikla burka ievārījumam'],
  ]) {
    it(`reads a file that is written in a language of ${encoding}, and says so`, async () => {
      const names = Array(4).fill(some).flat();
      assert.deepEqual(await namesIn(savedIn(encoding, names)), names);
      const { notices } = await read(savedIn(encoding, names));
      assert.match(
        notices[0],
        new RegExp(`^Read the text as ${encoding}: "${some[0]}".*--encoding`),
      );
    });
  }

  it('reads a short Windows file whose letters are the same in each code page', async () => {
    const names = ['Müsli 5 €', 'Größe XL', 'Café'];
    assert.deepEqual(await namesIn(savedIn('windows-1252', names)), names);
  });

  it('reads a few accents among many English names, however late they come', async () => {
    for (const count of [20, 10_000]) {
      const names = [...Array(count).fill('Cardboard box for bottles'), 'Crème brûlée', 'Pâté'];
      for (const encoding of ['windows-1252', 'utf-8']) {
        assert.deepEqual(await namesIn(savedIn(encoding, names)), names);
      }
    }
  });

  it('takes the encoding that it is told', async () => {
    const path = fileWith(iconv.encode('sku_code\nŠķīvis\n', 'windows-1257'));
    assert.deepEqual(await valuesIn({ path, encoding: 'windows-1257' }), [{ sku_code: 'Šķīvis' }]);
    await assert.rejects(read({ path, encoding: 'utf-8' }), /characters that were lost/);
  });

  it('reads a code that is written as a formula, and a text of several lines', async () => {
    const lines = ['="007","Jar, round\nand lid",A', '"=""0,8""",\'="x",B'];
    assert.deepEqual(
      (await valuesIn(csvFile('sku_code,sku_name,grade', ...lines))).map(Object.values),
      [
        ['007', 'Jar, round and lid', 'A'],
        ['0,8', '="x"', 'B'],
      ],
    );
  });

  it('groups problems by cause, and never echoes a whole long cell', async () => {
    const lines = Array.from({ length: 200 }, (_, n) => `A${n};Z${n % 2};${'x'.repeat(400)}`);
    const { message, details } = await read(csvFile('sku_code;grade;sku_name', ...lines)).catch(
      (error) => error,
    );
    assert.deepEqual(
      details.causes.map(({ column, count, examples }) => [
        column,
        count,
        examples.map(({ row }) => row),
      ]),
      [
        ['sku_name', 200, [2, 3, 4, 5, 6]],
        ['grade', 200, [2, 3, 4, 5, 6]],
      ],
    );
    assert.match(
      message,
      /400 problems, with 2 causes[^]*199 more like it, in row 3 \("Z1"\), 4, 5/,
    );
    assert.equal(message.split('\n').length, 5);
    assert.doesNotMatch(JSON.stringify([message, details]), /x{81}/);
  });

  it('keeps empty cells between tabs', async () => {
    assert.deepEqual(await valuesIn(csvFile('sku_code\tgrade\tsku_name', '\t\tLid')), [
      { sku_code: null, grade: null, sku_name: 'Lid' },
    ]);
  });

  it('takes columns from a map, and lists those that it ignores', async () => {
    const path = csvFile('Brand,EAN,Poids,Poids %', 'X,9521234010425,4,50');
    const map = { sku_code: 'ean', gtin: 'EAN', weight_g: 'Poids', weight_share: 'Poids %' };
    const { rows, ignoredColumns } = await read({ path, map });
    assert.deepEqual(rows, [
      {
        row: 2,
        sku_code: '9521234010425',
        gtin: ['09521234010425'],
        weight_g: 4,
        weight_share: 50,
      },
    ]);
    assert.deepEqual(ignoredColumns, ['Brand']);
    await assert.rejects(read({ path, map: { sku_code: 'Nr' } }), /"Nr", but there is no such/);
    await assert.rejects(read({ path, map: { EAN: 'sku_code' } }), /keys are our column names/);
  });

  it('reports every fault at once, by the row number that a spreadsheet shows', async () => {
    const path = csvFile('Title', '', 'sku_code,grade,markets', 'A,D,DE', '', 'B,#N/A,DE|XX|FRA');
    const { details, message } = await read(path).catch((error) => error);
    assert.deepEqual(
      details.problems.map(({ row, column, value }) => [row, column, value]),
      [
        [4, 'grade', 'D'],
        [6, 'grade', '#N/A'],
        [6, 'markets', 'XX, FRA'],
      ],
    );
    assert.match(message, /Row 4, grade: "D" is not known. Expected one of A, B, C, NR/);
  });

  const refusals = [
    ['is empty', '', /file is empty/],
    ['has no code column', 'Nr;Name\n1;x\n', /no sku_code column[^]*"Nr", "Name"/],
    ['has a column twice', 'sku_code,grade,Grade\nA,A,B\n', /both read as grade/],
    ['has an unquoted separator', 'sku_code,sku_name\nA,Box, large\n', /Row 2: It has 3 cells/],
    ['leaves a quote open', 'sku_code,sku_name\nA,"Box\nB,Lid\n', /Row 2 has a quotation mark/],
    [
      'closes a quote rows later',
      'sku_code,sku_name,grade\nA,"Box,A\nB,Lid 3",C\n',
      /Row 2: .*whole rows/,
    ],
    [
      'does so in an ignored column',
      'sku_code;x;grade\nA;"a;A\nB;b;B\nC;"c";C\n',
      /Row 2: .*whole rows/,
    ],
    [
      'does so in short rows',
      'sku_code,sku_name,grade,gtin,x,y\nA,"a,A\nB,b",C\nD,d,A\n',
      /Row 2: .*whole rows/,
    ],
    ['does so in its only column', 'sku_code\n"A\nB\nC"\n', /Row 2: .*whole rows/],
    ['is cut short', 'sku_code,sku_name,grade\nA,Box,A\nB,Li', /Row 3: .*cut short/],
    ['has a shortened GTIN', 'sku_code;gtin\nA;6,93217E+12\n', /scientific notation by Excel/],
    ['has a shortened code', 'sku_code\n6.93217E+12\n', /scientific notation by Excel/],
    ['has a wrong GTIN', 'sku_code,gtin\nA,9521234010426\n', /wrong check digit/],
    ['has an endless row', `sku_code\n${'x'.repeat(200_000)}`, /longer than 100,000/],
    ['has too many rows', `sku_code\n${'a\n'.repeat(500_001)}`, /limit of 500,000 rows/],
    ['has too many columns', `sku_code${',x'.repeat(500)}\n`, /limit of 500 columns/],
    ['is mostly separators', `sku_code,grade\n${','.repeat(2e7)}`, /limit of 20,000,000 cells/],
    ['is an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old .xls workbook/],
  ];
  for (const [fault, content, cause] of refusals) {
    it(`is refused when it ${fault}`, () => assert.rejects(read(fileWith(content)), cause));
  }

  it('is refused unread when it is too large', async () => {
    const path = fileWith('');
    truncateSync(path, 101 * 1024 * 1024);
    await assert.rejects(read(path), /limit is 100 MB/);
  });
});

describe('dates and numbers', () => {
  const dates = (...cells) => column('doc_valid_until', cells);

  it('reads the usual ways to write a day', async () => {
    const cells = [
      '2027-12-31',
      '31.12.2027',
      '31/12/2027',
      '31 Dec 2027',
      '31. Dezember 2027',
      '31 grudnia 2027',
      '31 de diciembre de 2027',
      '2027/12/31 00:00',
    ];
    assert.deepEqual(new Set(await dates(...cells)), new Set(['2027-12-31']));
    assert.deepEqual(await dates('01.02.2027', '03/03/2027'), ['2027-02-01', '2027-03-03']);
    await assert.rejects(dates('31.02.2027'), /is not a date/);
    await assert.rejects(dates('46752'), /serial number/);
  });

  it('settles day and month by the rest of the column, or not at all', async () => {
    assert.equal((await dates('01/02/2027', '31/12/2027'))[0], '2027-02-01');
    assert.equal((await dates('01/02/2027', '12/31/2027'))[0], '2027-01-02');
    await assert.rejects(dates('01/02/2027'), /day and month cannot be told apart/);
    await assert.rejects(dates('01/02/2027', '31/12/2027', '12/31/2027'), /Row 2.*ambiguous/);
  });

  it('settles the decimal mark by the rest of the file, or not at all', async () => {
    assert.deepEqual(await column('weight_g', ['1.234', '2,5']), [1234, 2.5]);
    assert.deepEqual(await column('weight_g', ['1.234', '2.5 g']), [1.234, 2.5]);
    assert.deepEqual(await column('weight_g', ['1\u00a0234,5', '0.125']), [1234.5, 0.125]);
    assert.deepEqual(await column('weight_g', ['1.234'], ','), [1.234]);
    const [row] = await valuesIn(csvFile('sku_code;weight_g;weight_share', 'A;1,234;12,5'));
    assert.equal(row.weight_g, 1.234);
    await assert.rejects(column('weight_g', ['1,234']), /ambiguous.*1234 or 1.2340/);
    await assert.rejects(column('weight_g', ['"1,234"'], ','), /ambiguous/);
    for (const wrong of ['-1', '1.2.3', 'heavy', '5 ml', '+', '1e400']) {
      await assert.rejects(column('weight_g', [wrong]), /Expected a number/);
    }
  });

  it('reads thousands in a count, but never takes 1.000 for one or a thousand unaided', async () => {
    assert.deepEqual(await column('units', ['12.500', '1.200.000']), [12_500, 1_200_000]);
    assert.deepEqual(await column('units', ['1.000', '12.500']), [1000, 12_500]);
    await assert.rejects(column('units', ['1.000'], ','), /ambiguous.*Write 1000 or 1\.(?!\d)/);
    await assert.rejects(column('units', ['12.5']), /whole number/);
  });

  it('reads shares as percentages, and refuses a column that may hold fractions', async () => {
    assert.deepEqual(await column('weight_share', ['99,5', '0,5', '5 %']), [99.5, 0.5, 5]);
    await assert.rejects(column('weight_share', ['0.95', '0.05']), /0.95% or 95%/);
    await assert.rejects(column('weight_share', ['101']), /from 0 to 100/);
  });
});

describe('rows given as objects', () => {
  it('go through the same checks, and a key that a row lacks is not an empty cell', async () => {
    const rows = [
      { sku_code: 'A', markets: ['de', 'EL'], weight_g: '1.234', food_contact: false, other: {} },
      { sku_code: 'B', markets: null, weight_g: 2 },
    ];
    assert.deepEqual((await valuesIn({ rows })).map(Object.values), [
      ['A', ['DE', 'GR'], false, 1.234],
      ['B', null, undefined, 2],
    ]);
    await assert.rejects(read({ rows: [{ sku_code: 'A', grade: 'Z' }] }), /Row 1, grade: "Z"/);
    await assert.rejects(read({ rows: [{ sku_code: { a: 1 } }] }), /Row 1, sku_code/);
    await assert.rejects(read({ rows: ['A'] }), /each an object/);
  });
});
