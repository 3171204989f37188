import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addDocuments } from '../testing/documents.js';
import { skuWith } from '../testing/requests.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

describeOnBoth('the level’s history', (engine) => {
  const server = useServer({ engine });
  const goTo = (day) => server.context.clock.set(`${day}T12:00:00Z`);
  const historyOf = async (user) =>
    (await user.all('/level-history')).map(({ date, level }) => `${date} ${level}`);

  async function company() {
    goTo('2027-06-01');
    const user = await server.workspace([
      skuWith('A', [], { docValidUntil: '2027-06-04' }),
      skuWith('B', [], { docValidUntil: '2027-06-09' }),
      skuWith('C', []),
      skuWith('D', []),
    ]);
    await addDocuments(server, user, [
      { sku_code: 'A|B|C', kind: 'substance' },
      { sku_code: 'D', kind: 'substance', valid_until: '2027-06-11' },
    ]);
    return user;
  }

  it('has each lapse on its own day, though nobody looked in between', async () => {
    const user = await company();
    goTo('2027-06-20');
    assert.deepEqual(await historyOf(user), [
      '2027-06-01 100',
      '2027-06-05 75',
      '2027-06-10 50',
      '2027-06-12 25',
    ]);
  });

  it('keeps the level with which a day ends, and no day that ends as it began', async () => {
    const user = await company();
    const setState = (docState) => server.save(user.workspaceId, [{ code: 'C', docState }]);
    goTo('2027-06-02');
    await setState('draft');
    assert.deepEqual(await historyOf(user), ['2027-06-01 100', '2027-06-02 75']);
    await setState('issued');
    assert.deepEqual(await historyOf(user), ['2027-06-01 100']);
  });

  it('is empty for a workspace that has had no SKUs', async () => {
    assert.deepEqual(await historyOf(await server.workspace()), []);
  });
});
