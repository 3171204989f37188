import assert from 'node:assert/strict';
import { it } from 'node:test';
import { acceptAnswer, rejectAnswer } from '../../requests/review.js';
import { fillerPdf } from '../../testing/backoffice.js';
import { capRow, companyWith } from '../../testing/evidence.js';
import { useServer } from '../../testing/server.js';
import { describeOnBoth } from '../../testing/storage.js';
import { mergeSuppliers } from '../merge-suppliers.js';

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

  it("nor a supplier's pass, where the later failure is the company's own", async () => {
    const company = await companyWith(server, nonFood());
    await acceptAnswer(
      server.context,
      await company.answered('A', undefined, { heavy_metals: '4' }),
    );
    await company.goTo('2027-05-01T10:00:00Z');
    await company.load(nonFood({ heavy_metals: '140' }));
    assert.equal((await company.sku('A')).beyondLimit, true);
  });

  it('counts an answer only until its renewal is accepted, and again if that is rejected', async () => {
    const company = await companyWith(server, nonFood());
    async function accepted(inputs, ...fileNames) {
      const files = Object.fromEntries(fileNames.map((name) => [name, fillerPdf()]));
      const id = await company.answered('A', ['heavy_metals'], inputs, files);
      await acceptAnswer(server.context, id);
      return id;
    }
    const values = async () =>
      (await company.part('A')).supplied.map(({ value }) => value.measures[0].value);
    await accepted({ heavy_metals: '4' }, '2026.pdf');
    const renewal = await accepted(
      { heavy_metals: '6', validUntil: '2027-08-01' },
      'a.pdf',
      'b.pdf',
    );
    const standings = (await company.sku('A')).documents.map(({ standing }) => standing);
    assert.deepEqual(standings.sort(), ['current', 'current', 'superseded']);
    assert.deepEqual(await values(), [6]);
    await company.goTo('2027-08-02T10:00:00Z');
    assert.deepEqual(await company.gaps('A'), ['heavy_metals']);
    await rejectAnswer(server.context, renewal, { reason: 'Another article' });
    assert.deepEqual([await values(), (await company.part('A')).owedFields], [[4], []]);
  });

  it('lets an overridden answer that measures nothing end no failure', async () => {
    const waiver = { 'heavy_metals-excuse': 'not_applicable', 'heavy_metals-reason': 'Inert' };
    for (const inputs of [waiver, { heavy_metals: '<200' }]) {
      const company = await companyWith(server, nonFood({ heavy_metals: '140' }));
      const id = await company.answered('A', undefined, inputs);
      await acceptAnswer(server.context, id, { override: true });
      assert.equal((await company.sku('A')).beyondLimit, true);
    }
  });

  it("gives no part's evidence to another thing that a later file gives its code", async () => {
    const company = await companyWith(server, nonFood({ heavy_metals: '5' }));
    const box = { component: 'Box', material: 'Board' };
    await assert.rejects(
      company.load(capRow('B', box)),
      /Row 1, part_code: "C-1" stands for "Box \(Board\)" here, and for "Cap \(PP\)" in SKU A/,
    );
    assert.equal((await company.load(nonFood(box), capRow('B', box))).created, 1);
    assert.equal((await company.load(capRow('C', { ...box, component: 'Carton' }))).created, 1);
  });

  it('reads the same sheet after two of its suppliers are merged', async () => {
    const other = { supplier: 'Capsula Srl', heavy_metals: '' };
    const sheet = [capRow('B', other), capRow('A', { heavy_metals: '5' })];
    const company = await companyWith(server, ...sheet);
    await mergeSuppliers(server.context, company.workspaceId, {
      from: 'Capsula Srl',
      into: 'Capsula',
    });
    await company.load(...sheet);
    assert.deepEqual(await company.gaps('B'), ['pfas']);
    await assert.rejects(
      company.load(sheet[1], capRow('B', { ...other, heavy_metals: '7' })),
      /Row 2, heavy_metals: "7" disagrees with "5" in row 1/,
    );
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
