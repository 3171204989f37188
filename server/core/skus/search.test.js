import assert from 'node:assert/strict';
import { it } from 'node:test';
import { useServer } from '../../testing/server.js';
import { describeOnBoth } from '../../testing/storage.js';
import { requireWorkspace } from '../workspaces.js';
import { setArchived } from './archive.js';
import { prepareSearch, searchSkus } from './search.js';

const COUNT = 1500;
const FLAVOURS = ['Crème', 'Müsli', 'Pesto'];

describeOnBoth('a search of SKUs', (engine) => {
  const server = useServer({ engine });
  const workspaceNow = (id) => requireWorkspace(server.context.db, id);

  async function found(workspaceId, wanted) {
    const codes = [];
    for (let cursor = ''; cursor !== null;) {
      const query = { ...wanted, cursor, limit: 400 };
      const page = await searchSkus(server.context, await workspaceNow(workspaceId), query);
      codes.push(...page.items.map(({ code }) => code));
      cursor = page.nextCursor;
    }
    return codes;
  }

  it('finds each match once and by code, as SKUs come in any order, change and leave', async () => {
    const records = Array.from({ length: COUNT }, (_, index) => ({
      code: `S${String((index * 617) % COUNT).padStart(4, '0')}`,
      name: FLAVOURS[index % 3],
    }));
    const codesOf = (flavour) =>
      records
        .filter(({ name }) => name === flavour)
        .map(({ code }) => code)
        .sort();
    const { workspaceId } = await server.workspace(records.slice(0, 700));
    // The rest arrive while the index is being made.
    prepareSearch(server.context, await workspaceNow(workspaceId));
    await server.save(workspaceId, records.slice(700));
    assert.deepEqual(await found(workspaceId, { search: 'musli' }), codesOf('Müsli'));

    const renamed = records.filter((_, index) => index % 100 === 1);
    for (const record of renamed) record.name = 'Ketchup';
    records.push({ code: 'A-FIRST', name: 'Ketchup' }, { code: 'Z-LAST', name: 'Ketchup' });
    await server.save(workspaceId, [...renamed, ...records.slice(COUNT)]);
    for (const flavour of [...FLAVOURS, 'Ketchup'])
      assert.deepEqual(await found(workspaceId, { search: flavour }), codesOf(flavour));

    assert.deepEqual(await found(workspaceId, { counter: 'archived' }), []);
    await setArchived(server.context, workspaceId, ['S1200'], true);
    assert.deepEqual(await found(workspaceId, { counter: 'archived' }), ['S1200']);
  });
});
