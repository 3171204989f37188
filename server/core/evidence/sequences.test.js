import assert from 'node:assert/strict';
import { it } from 'node:test';
import { acceptAnswer } from '../../requests/review.js';
import { fillerPdf } from '../../testing/backoffice.js';
import { capRow, companyWith } from '../../testing/evidence.js';
import { useServer } from '../../testing/server.js';
import { describeOnBoth } from '../../testing/storage.js';

const nonFood = (cells) => capRow('A', { food_contact: 'no', ...cells });

describeOnBoth('evidence in awkward sequences', (engine) => {
  const server = useServer({ engine });

  it('keeps a statement to the material that it came for, though accepted later', async () => {
    const sheet = (cells) =>
      nonFood({ part_code: '', missing_fields: 'material_composition', ...cells });
    const company = await companyWith(server, sheet());
    const covers = ['material_composition', 'heavy_metals'];
    const id = await company.answered('A', covers, {}, { 'statement.pdf': fillerPdf() });
    await company.load(sheet({ material: 'PVC' }));
    await acceptAnswer(server.context, id, { covers });
    assert.deepEqual(await company.gaps('A'), covers);
    await company.load(sheet());
    assert.deepEqual(await company.gaps('A'), []);
  });

  it('names a result beyond a limit that an import leaves with the old part', async () => {
    for (const cells of [{ component: 'Screw cap' }, { supplier: 'Other' }]) {
      const company = await companyWith(server, nonFood({ part_code: '' }));
      await company.answered('A', undefined, { heavy_metals: '140' });
      const { notices } = await company.load(nonFood({ part_code: '', ...cells }));
      assert.match(notices.join('\n'), /result beyond a limit for heavy_metals .* Cap in A/);
    }
  });

  it('lets no earlier pass end a failure that arrives after the clock was set back', async () => {
    const company = await companyWith(server, nonFood({ heavy_metals: '<5' }));
    await company.goTo('2027-05-01T10:00:00Z');
    await company.answered('A', ['heavy_metals'], { heavy_metals: '140' });
    assert.equal((await company.sku('A')).beyondLimit, true);
  });

  it('records a lapse once, though its day passes twice', async () => {
    const lastDays = { doc_valid_until: '2027-07-01', results_valid_until: '2027-07-01' };
    const company = await companyWith(server, nonFood({ heavy_metals: '5', ...lastDays }));
    for (const day of ['07-05', '06-20', '07-05']) {
      await company.goTo(`2027-${day}T10:00:00Z`);
      await company.level();
    }
    const kinds = (await company.history('A')).map(({ kind }) => kind);
    assert.deepEqual(kinds.filter((kind) => /lapsed/.test(kind)).sort(), [
      'doc_lapsed',
      'evidence_lapsed',
    ]);
  });
});
