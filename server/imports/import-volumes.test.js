import assert from 'node:assert/strict';
import { it } from 'node:test';
import { requireWorkspace } from '../core/workspaces.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { csvFile, fileWith, workbookWith } from '../testing/table-files.js';
import { importVolumes } from './import-volumes.js';

const sheet = (...lines) => csvFile('SKU code;Market;Year;Units', ...lines);

describeOnBoth('importing volumes', (engine) => {
  const server = useServer({ engine, now: null });
  const company = async () => (await server.workspace([{ code: 'A', name: 'Jar' }])).workspaceId;
  const load = (id, ...lines) => importVolumes(server.context, id, { path: sheet(...lines) });
  const stored = async (id) =>
    (
      await server.context.db
        .selectFrom('volumes')
        .select(['market', 'year', 'units'])
        .where('workspaceId', '=', id)
        .orderBy('market')
        .execute()
    ).map(Object.values);

  it('replaces the figure for a SKU, market and year, and no other', async () => {
    const id = await company();
    const file = sheet('a;DE;2026;12.500', 'A;el;2026;3.000.000.000');
    const { json } = await server.command(['import', 'volumes', file, '--workspace', id, '--json']);
    assert.deepEqual(json, { rows: 2 });
    await load(id, 'A;DE;2026;0');
    assert.deepEqual(await stored(id), [
      ['DE', 2026, 0],
      ['GR', 2026, 3e9],
    ]);
  });

  it('raises the revision, which dates the reports, only when a figure differs', async () => {
    const id = await company();
    async function revisionAfter(line) {
      await load(id, line);
      return (await requireWorkspace(server.context.db, id)).revision;
    }
    const first = await revisionAfter('A;DE;2026;5');
    assert.equal(await revisionAfter('A;DE;2026;5'), first);
    assert.equal(await revisionAfter('A;DE;2026;6'), first + 1);
  });

  const loadPeriods = (id, ...lines) =>
    importVolumes(server.context, id, {
      path: csvFile(
        'sku_code;market;year;period;units',
        ...lines.map((line) => `A;DE;2026;${line}`),
      ),
    });
  const unitsAfter = async (id, ...lines) => {
    await loadPeriods(id, ...lines);
    return (await stored(id))[0][2];
  };

  it('adds up months and quarters, and a period replaces itself', async () => {
    const id = await company();
    assert.equal(await unitsAfter(id, '1;10', 'Februar;10', '2026-03;10', 'Q2;100'), 130);
    assert.equal(await unitsAfter(id, 'T3 2026;1000'), 1130);
    assert.equal(await unitsAfter(id, '02;15', 'q3;1000'), 1135);
  });

  it('lets a period replace those of another kind that it overlaps, and says so', async () => {
    const id = await company();
    assert.deepEqual((await loadPeriods(id, '1;10', '2;10', '4;5')).notices, []);
    assert.match((await loadPeriods(id, 'Q1;50')).notices[0], /no longer count: A DE 2026/);
    assert.deepEqual(await stored(id), [['DE', 2026, 55]]);
    assert.equal(await unitsAfter(id, ';700'), 700);
    assert.equal(await unitsAfter(id, '12;8'), 8);
  });

  it('counts what a dry run would change, and stores nothing', async () => {
    const id = await company();
    await load(id, 'A;DE;2026;5', 'A;FR;2026;5');
    const path = sheet('A;DE;2026;5', 'A;FR;2026;6', 'A;IT;2026;7');
    const { created, updated, unchanged } = await importVolumes(
      server.context,
      id,
      { path },
      { dryRun: true },
    );
    assert.deepEqual([created, updated, unchanged], [1, 1, 1]);
    assert.deepEqual(await stored(id), [
      ['DE', 2026, 5],
      ['FR', 2026, 5],
    ]);
  });

  it('refuses a period beside one that holds it, or in another year', async () => {
    const id = await company();
    await assert.rejects(loadPeriods(id, ';700', '3;10'), /Row 3.*month 3, and row 2 the whole/);
    await assert.rejects(loadPeriods(id, '3;10', 'Q1;30'), /Row 3.*Q1, and row 2 month 3/);
    await assert.rejects(loadPeriods(id, '2025-03;10'), /is in 2025, but the year is 2026/);
    await assert.rejects(loadPeriods(id, '13;10', 'Q5;1'), /"13" is not a period[^]*"Q5"/);
    assert.deepEqual(await stored(id), []);
  });

  it('reads a Month column, and countries by name', async () => {
    const id = await company();
    const lines = ['A,Allemagne,2026,Q1,1,7', 'A,Germany,2026,Q1,2,7', 'Total,,,,,14'];
    const path = csvFile('sku_code,market,year,Quarter,Month,units', ...lines);
    await importVolumes(server.context, id, { path });
    assert.deepEqual(await stored(id), [['DE', 2026, 14]]);
  });

  it('never counts a subtotal, or one figure merged over two markets', async () => {
    const id = await company();
    await assert.rejects(load(id, 'A;DE;2026;5', 'Summe;DE;2026;5'), /Row 3.*row of totals/);
    const row = (...cells) =>
      `<row>${cells.map((text) => `<c t="str"><v>${text}</v></c>`).join('')}</row>`;
    const rows = [row('sku_code', 'market', 'year', 'units'), row('A', 'DE', 2026, 5)];
    const xml = `${rows.join('')}${row('A', 'FR', 2026)}<mergeCell ref="D2:D3"/>`;
    const path = fileWith(await workbookWith(xml));
    await assert.rejects(importVolumes(server.context, id, { path }), /Row 3.*D2:D3/);
  });

  it('refuses the whole file, naming each fault', async () => {
    const id = await company();
    const lines = ['A;DE;2026;5', 'A;DE;2026;6', 'Z;DE;2026;1', 'A;EU;26;-1', 'A;FR;2026;'];
    const { details } = await load(id, ...lines).catch((error) => error);
    assert.deepEqual(
      details.problems.map(({ row, column }) => `${row} ${column}`),
      ['3 units', '4 sku_code', '5 market', '5 year', '5 units', '6 units'],
    );
    assert.deepEqual(await stored(id), []);
  });
});
