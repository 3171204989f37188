import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { read, valuesIn } from '../../testing/read-tables.js';
import { fileWith, workbookFile, workbookWith } from '../../testing/table-files.js';

describe('a workbook', () => {
  const text = (address, value) => `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const sheet = (heading, ...rows) =>
    `<sheetData><row r="1">${text('A1', 'sku_code')}${text('B1', heading)}</row>${rows.map((cells) => `<row>${cells}</row>`).join('')}</sheetData>`;
  const readXml = async (...parts) => valuesIn(fileWith(await workbookWith(...parts)));

  it('reads values as the sheet shows them', async () => {
    const day = { value: new Date('2027-12-31'), format: 'dd/mm/yyyy' };
    const path = await workbookFile({
      Notes: [['Read me']],
      Packs: [
        ['Packaging'],
        ['sku_code', 'gtin', 'doc_valid_until', 'weight_share', 'food_contact'],
        [{ value: 7, format: '000' }, 9521234010425, day, { value: 0.07, format: '0%' }, true],
        [1042, { value: 36000291452, format: '0' }, '31.12.2027', 50, false],
        ['C', null, null, { value: 1, format: '0.0%' }, null],
      ],
    });
    assert.deepEqual((await valuesIn(path)).map(Object.values), [
      ['007', '2027-12-31', ['09521234010425'], true, 7],
      ['1042', '2027-12-31', ['00036000291452'], false, 50],
      ['C', null, null, null, 100],
    ]);
    assert.match((await read(path)).notices[0], /Read the sheet "Packs", and not "Notes"/);
    await assert.rejects(read({ path, sheet: 'Notes' }), /no sku_code column/);
  });

  it('reads codes as their format shows them, and numbers in full', async () => {
    const shown = (value, format) => ({ value, format });
    const path = await workbookFile({
      Packs: [
        ['sku_code', 'weight_g', 'quantity'],
        [shown(3.5, '0.00'), shown(12.345, '0.0'), shown(2, '0" pcs"')],
        [shown(5, '"K-"000'), shown(0.5, '0.00" kg"'), shown(1234, '#,##0')],
        [shown(120034, '00\\.0000'), shown(2500, '0.0," kg"'), null],
        [shown(7.26, '0.0'), shown(40, '0\\ \\m\\g'), null],
        [shown(10420, '#,##0'), null, null],
      ],
    });
    assert.deepEqual((await valuesIn(path)).map(Object.values), [
      ['3.50', 12.345, 2],
      ['K-005', 500, 1234],
      ['12.0034', 2500, null],
      ['7.26', 0.04, null],
      ['10420', null, null],
    ]);
  });

  it("reads a result with its format's unit, and a note of several lines", async () => {
    const result = { value: 1.234, format: '"<"0.000" ppm"' };
    const rows = [
      ['sku_code', 'pfas_sum', 'Note'],
      ['A', result, 'Street 1\nTown, Land\nx, y, z'],
    ];
    assert.equal((await valuesIn(await workbookFile({ rows })))[0].pfas_sum, '<1234');
  });

  it('reads the ways in which other programs write a cell', async () => {
    const twice = '<c t="inlineStr"><v>A_x000d_1</v><is><t>A_x000d_1</t></is></c>';
    const rows = ['true', '1', 'false'].map((word) => `${twice}<c t="b"><v>${word}</v></c>`);
    assert.deepEqual((await readXml(sheet('food_contact', ...rows))).map(Object.values), [
      ['A 1', true],
      ['A 1', true],
      ['A 1', false],
    ]);
  });

  it('finds its parts by their relationships, in any letter case', async () => {
    const relation = (type, target) =>
      `<Relationships><Relationship Id="s" Type="x/${type}" Target="${target}"/></Relationships>`;
    const parts = {
      'xl/workbook.xml': null,
      '_rels/.rels': relation('officeDocument', '/Book/main.xml'),
      'book/Main.xml': '<workbook><sheets><sheet name="One" r:id="s"/></sheets></workbook>',
      'book/_rels/MAIN.xml.rels': relation('worksheet', '../XL/Sheet.xml'),
    };
    assert.equal((await readXml(sheet('grade', text('A2', 'A')), '', parts))[0].sku_code, 'A');
  });

  it('holds only the chosen sheet to the limits', async () => {
    const path = await workbookFile({ Days: [Array(600).fill(1)], Packs: [['sku_code'], ['A']] });
    assert.deepEqual(await valuesIn(path), [{ sku_code: 'A' }]);
    assert.deepEqual(await valuesIn({ path, sheet: 'packs' }), [{ sku_code: 'A' }]);
  });

  it('refuses a cell that holds the rows of a CSV file', async () => {
    const swallowed = text('A2', 'A') + text('B2', 'Jar\nB;Lid\nC;Box 12');
    await assert.rejects(readXml(sheet('sku_name', swallowed)), /Row 2: .*whole rows/);
  });

  it('counts days from 1904 when the workbook does', async () => {
    const xml = sheet('doc_valid_until', `${text('A2', 'A')}<c r="B2" s="1"><v>45290</v></c>`);
    assert.equal((await readXml(xml, 'date1904="1"'))[0].doc_valid_until, '2027-12-31');
    const book = `<workbook><workbookPr date1904="true"/><sheets><sheet name="One" r:id="sheet"/></sheets>
      <extLst><ext><x15:workbookPr chartTrackingRefBase="1"/></ext></extLst></workbook>`;
    const [row] = await readXml(xml, '', { 'xl/workbook.xml': book });
    assert.equal(row.doc_valid_until, '2027-12-31');
  });

  it('applies a merged cell to each of its rows', async () => {
    const rows = sheet('supplier', text('A2', 'A') + text('B2', 'Acme'), text('A3', 'B'));
    const read = await readXml(`${rows}<mergeCells><mergeCell ref="B2:B3"/></mergeCells>`);
    assert.deepEqual(read.map(Object.values), [
      ['A', 'Acme'],
      ['B', 'Acme'],
    ]);
  });

  it('never takes a broken formula for an empty cell, which would close a gap', async () => {
    for (const broken of ['<c r="B2" t="e"><v>#REF!</v></c>', '<c r="B2"><f>X1</f></c>']) {
      const xml = sheet('missing_fields', text('A2', 'A') + broken);
      await assert.rejects(readXml(xml), /Row 2, missing_fields.*spreadsheet error/);
    }
  });

  it('is refused when it is small on disk but huge to read', async () => {
    const bytes = await workbookWith(sheet('grade'));
    const sizeOfStyles = bytes.lastIndexOf('xl/styles.xml') - 22;
    bytes.writeUInt32LE(2 ** 30, sizeOfStyles);
    await assert.rejects(read(fileWith(bytes)), /unpacks to more than the limit of 400 MB/);
    bytes.writeUInt32LE(10, sizeOfStyles);
    await assert.rejects(read(fileWith(bytes)), /not a readable XLSX workbook/);

    const farDown = `${sheet('grade')}<row r="1000000000">${text('A1000000000', 'x')}</row>`;
    await assert.rejects(readXml(farDown), /limit of 500,000 rows/);
    await assert.rejects(readXml(sheet('grade', text('XFD2', 'x'))), /limit of 500 columns/);
    await assert.rejects(readXml('<a>'.repeat(100)), /nested too deeply/);
    await assert.rejects(readXml(sheet('grade', text('A2', 'x'.repeat(2e6)))), /larger than 1 MB/);
  });

  it('is refused when it is cut short', async () => {
    const bytes = await workbookWith(sheet('grade'));
    await assert.rejects(read(fileWith(bytes.subarray(0, 300))), /not a readable XLSX workbook/);
  });
});
