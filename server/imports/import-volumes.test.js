import assert from 'node:assert/strict';
import { it } from 'node:test';
import { requireWorkspace } from '../core/workspaces.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';
import { csvFile } from '../testing/table-files.js';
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
