import assert from 'node:assert/strict';
import { once } from 'node:events';
import { buffer, text } from 'node:stream/consumers';
import { it } from 'node:test';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { createWorkspace } from '../core/workspaces.js';
import { spawnCommand } from '../testing/command.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { fileWith } from '../testing/table-files.js';
import { exportSkus } from './export-skus.js';
import { importSkus } from './import-skus.js';

const PIECES = [...'=+-@\'",;|#\t\n éż0', '007', 'SUM(A1)', '＝', '\u00a0'];
const awkwardText = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 4 })
  .map((pieces) => `${pieces.join('')}x`);
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 4 });
const thousandths = (max) => fc.integer({ min: 0, max: max * 1000 }).map((count) => count / 1000);

const skuRow = fc.record({
  sku_name: awkwardText,
  grade: maybe(fc.constantFrom('A', 'NR')),
  markets: fc.subarray(['DE', 'NA', 'GR']),
  doc_state: fc.constantFrom('issued', 'draft', null),
  doc_valid_until: maybe(fc.constantFrom('2020-01-02', '2099-12-31')),
  gtin: fc.subarray(['96385074', '9521234010425', '036000291452']),
  qr_payload: maybe(awkwardText),
  food_contact: maybe(fc.boolean()),
  component: awkwardText,
  material: maybe(awkwardText),
  part_code: maybe(awkwardText),
  weight_g: maybe(thousandths(2000)),
  quantity: maybe(thousandths(3)),
  weight_share: maybe(thousandths(2)),
  packaging_level: maybe(fc.constantFrom('sales', 'transport')),
  supplier: maybe(awkwardText),
  missing_fields: fc.array(fc.oneof(awkwardText, fc.constant('pfas')), { maxLength: 3 }),
});

describeOnBoth('exporting SKUs', (engine) => {
  const server = useServer({ engine, now: null });

  async function exported(workspaceId) {
    let bytes;
    await exportSkus(server.context, workspaceId, async (csv) => (bytes = await buffer(csv)));
    return bytes;
  }

  it('writes no formula, and reads back with nothing changed, here or elsewhere', async () => {
    const { context } = server;
    const rows = fc.sample(skuRow, { seed: 40, numRuns: 1200 }).map((row, index) => ({
      ...row,
      part_code: row.part_code && row.part_code + index,
      sku_code: `${['00', '=', "'-"][index % 3]}${index}`,
    }));
    const [one, other] = [await createWorkspace(context, 'A'), await createWorkspace(context, 'B')];
    await importSkus(context, one.id, { rows });
    const bytes = await exported(one.id);
    const formulas = parse(bytes, { bom: true })
      .flat()
      .filter((cell) => /^[=+\-@＝\t\r]/.test(cell));
    assert.deepEqual(formulas, []);

    const path = fileWith(bytes);
    const { unchanged, ignoredColumns } = await importSkus(context, one.id, { path });
    assert.deepEqual([unchanged, ignoredColumns], [1200, []]);
    await importSkus(context, other.id, { path });
    assert.equal(String(await exported(other.id)), String(bytes));
  });

  it('writes the stored DoC state, and a SKU with no components', async () => {
    const lapsed = { code: '007', name: '=Jar', docState: 'issued', docValidUntil: '2020-01-02' };
    const { workspaceId } = await server.workspace([lapsed]);
    const { stdout } = await server.command(['export', 'skus', '--workspace', workspaceId]);
    assert.equal(stdout.split('\n')[1], `007,'=Jar,,,issued,2020-01-02${','.repeat(21)}`);
  });

  it('ends quietly when its reader stops early', async () => {
    const { workspaceId } = await server.workspace([{ code: 'A', name: 'Jar' }]);
    const child = spawnCommand(['export', 'skus', '--workspace', workspaceId], { env: server.env });
    child.stdout.destroy();
    assert.deepEqual(await Promise.all([text(child.stderr), once(child, 'exit')]), ['', [0, null]]);
  });
});
