// Files that are modelled on the faults that users of other importers have reported.
import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';
import { skuByCode } from '../testing/documents.js';
import { useServer } from '../testing/server.js';
import { casesDir, needsCases } from '../testing/table-files.js';
import { importSkus } from './import-skus.js';

describe('the outside cases', needsCases(), () => {
  const server = useServer();

  async function skusIn(name) {
    const user = await server.workspace();
    await importSkus(server.context, user.workspaceId, { path: path.join(casesDir, name) });
    return Promise.all((await user.all('/skus')).map(({ code }) => skuByCode(user, code)));
  }

  const codes = (skus) => skus.map(({ code }) => code).sort();
  const names =
    (...some) =>
    (skus) =>
      some.map((code) => skus.find((sku) => sku.code === code).name);
  const parts = (skus) => skus.flatMap(({ components }) => components);

  const readings = [
    ['date1904.xlsx', ([sku]) => [sku.docValidUntil, sku.docState], ['2029-12-31', 'issued']],
    [
      'part-code-false.xlsx',
      (skus) => [...new Map(parts(skus).map((part) => [part.partKey, part.partCode])).values()],
      [null, null],
    ],
    ['code-format.xlsx', codes, ['001-042', '10.10', 'P0077']],
    ['weight-kg-format.xlsx', (skus) => parts(skus)[0].weightG, 250],
    ['bool-word.xlsx', ([sku]) => sku.foodContact, true],
    ['inline-and-value.xlsx', codes, ['1042']],
    ['equals-quote.csv', codes, ['00123', '00124']],
    ['workbook2.xlsx', codes, ['A1']],
    ['wide-other-sheet.xlsx', codes, ['A1']],
    ['macroman-de.csv', names('A1'), ['Kräutertee Beutel']],
    ['few-accents.csv', names('A01', 'A02'), ['Café crème', 'Müsli']],
  ];
  for (const [name, pick, right] of readings) {
    it(`reads ${name}`, async () => assert.deepEqual(pick(await skusIn(name)), right));
  }

  it('refuses stray-quote.csv', () =>
    assert.rejects(skusIn('stray-quote.csv'), /Row 2: .*quotation/));
  it('refuses merged-weight.xlsx', () => assert.rejects(skusIn('merged-weight.xlsx'), /G2:G3/));
});
