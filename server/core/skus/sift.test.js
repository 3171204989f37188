import assert from 'node:assert/strict';
import { it } from 'node:test';
import { capRow, companyWith } from '../../testing/evidence.js';
import { useServer } from '../../testing/server.js';
import { describeOnBoth } from '../../testing/storage.js';
import { changePortfolio } from '../change.js';
import { saveSkus } from './save.js';
import { siftRecords } from './sift.js';

describeOnBoth('sifting a sheet', (engine) => {
  const server = useServer({ engine });

  it('lets an unchanged import finish, with its notices, while another holds the lock', async () => {
    const rows = [capRow('A', { missing_fields: 'pfas', heavy_metals: '3' }), capRow('B')];
    const company = await companyWith(server, ...rows);
    await company.file({ supplier: 'Capsula', kind: 'substance' });
    const { unchanged, notices } = await changePortfolio(server.context, company.workspaceId, () =>
      company.load(...rows),
    );
    assert.equal(unchanged, 2);
    assert.match(notices.join(), /kept as supplied: pfas of Cap in A/);
  });

  it('leaves a SKU that changed meanwhile to be saved', async () => {
    const records = [
      { code: 'A', name: 'Jar' },
      { code: 'B', name: 'Tin' },
    ];
    const admin = await server.workspace(records);
    const sifted = await siftRecords(server.context, admin.workspaceId, records);
    await server.save(admin.workspaceId, [{ code: 'A', name: 'Renamed' }]);
    const saved = await changePortfolio(server.context, admin.workspaceId, (change) =>
      saveSkus(change, records, { sifted }),
    );
    assert.deepEqual([saved.updated, saved.unchanged], [1, 1]);
    assert.deepEqual((await admin.all('/skus')).map(({ name }) => name).sort(), ['Jar', 'Tin']);
  });

  it('saves thousands of rows as it saves a few', async () => {
    const rows = Array.from({ length: 1100 }, (_, index) =>
      capRow(`S${index}`, {
        part_code: `C-${index}`,
        heavy_metals: index % 2 ? '3' : '',
        food_contact: 'no',
      }),
    );
    const company = await companyWith(server, ...rows);
    assert.deepEqual(
      [await company.level(), await company.gaps('S998'), await company.gaps('S999')],
      [50, ['heavy_metals'], []],
    );
  });
});
