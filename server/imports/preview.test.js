import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import iconv from 'iconv-lite';
import { fileWith, workbookFile } from '../testing/table-files.js';
import { VOLUME_COLUMNS } from './import-volumes.js';
import { previewImport } from './preview.js';
import { SKU_COLUMNS } from './sku-columns.js';

describe('the preview of an import', () => {
  const lines = [
    'Stückliste 2027;;;;',
    'Artikel-Nr.;Bezeichnung;Gewicht (g);Lieferant;Lager',
    '007;Kräutertee;12,5;Müller;1',
    '008;Gewürzglas groß;1.200,5;Müller;2',
  ];
  const path = () => fileWith(iconv.encode(lines.join('\r\n'), 'windows-1252'));

  it('suggests a map, and shows text and numbers as they were read', async () => {
    const { map, headings, asRead } = await previewImport({ path: path() }, SKU_COLUMNS);
    assert.deepEqual(map, {
      sku_code: 'Artikel-Nr.',
      sku_name: 'Bezeichnung',
      weight_g: 'Gewicht (g)',
      supplier: 'Lieferant',
    });
    assert.deepEqual(headings.at(-2), { heading: 'Lieferant', examples: ['Müller'] });
    assert.deepEqual(asRead.texts, ['Kräutertee', 'Müller', 'Gewürzglas groß']);
    assert.deepEqual(asRead.numbers.at(-1), {
      column: 'weight_g',
      written: '1.200,5',
      value: 1200.5,
    });
  });

  it('puts what the person chose before any suggestion', async () => {
    const source = { path: path(), map: { sku_code: 'Lager', supplier: null } };
    const { map } = await previewImport(source, SKU_COLUMNS);
    assert.deepEqual([map.sku_code, map.supplier], ['Lager', undefined]);
  });

  it('lists the sheets and headings of a workbook that has none of our columns', async () => {
    const file = await workbookFile({
      Notes: [['Hello']],
      Sales: [
        ['X', 'Y'],
        [1, 2],
      ],
    });
    const { sheet, sheets, headings, map } = await previewImport({ path: file }, VOLUME_COLUMNS);
    assert.deepEqual([sheet, sheets, headings.length, map], ['Sales', ['Notes', 'Sales'], 2, {}]);
  });
});
