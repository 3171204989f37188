import assert from 'node:assert/strict';
import { it } from 'node:test';
import { acceptAnswer, rejectAnswer } from '../../requests/review.js';
import { fillerPdf } from '../../testing/backoffice.js';
import { capRow, companyWith, PASSING_PFAS } from '../../testing/evidence.js';
import { useServer } from '../../testing/server.js';
import { describeOnBoth } from '../../testing/storage.js';
import { resolveResult } from './review-part.js';

const BOTH = ['heavy_metals', 'pfas'];
const wholePack = (sku_code, more) => ({ sku_code, kind: 'substance', ...more });

describeOnBoth('gaps', (engine) => {
  const server = useServer({ engine });
  const ruleOf = async ({ admin }) => (await admin.get('/next-step')).body.ruleId;

  it('follow from an export with no results, and its supplier can be asked', async () => {
    const company = await companyWith(
      server,
      capRow('FOOD'),
      capRow('UNSURE', { food_contact: '' }),
      capRow('DRY', { food_contact: 'no' }),
    );
    assert.deepEqual(await Promise.all(['FOOD', 'UNSURE', 'DRY'].map(company.gaps)), [
      BOTH,
      BOTH,
      ['heavy_metals'],
    ]);
    assert.equal(await company.level(), 0);
    assert.deepEqual(await company.advisories().then((all) => all['doc-file-missing']), 3);
    const { id: componentId, supplierId } = await company.part('FOOD');
    const asked = await company.admin.post('/supplier-requests', { componentId, supplierId });
    assert.deepEqual([asked.status, asked.body.fields], [201, BOTH]);
  });

  it('stay on a SKU with no components until a declaration covers all of it', async () => {
    const company = await companyWith(server, {
      sku_code: 'A',
      sku_name: 'Jar',
      doc_state: 'issued',
    });
    await company.file(wholePack('A', { covers: 'heavy_metals', title: 'Metals' }));
    assert.deepEqual([(await company.sku('A')).hasGaps, await company.level()], [true, 0]);
    await company.file(wholePack('A', { covers: 'PFAS', title: 'PFAS' }));
    assert.deepEqual([(await company.sku('A')).hasGaps, await company.level()], [false, 100]);
  });

  it('that were typed close on evidence about the part, and not on the whole pack', async () => {
    const company = await companyWith(server, capRow('A', { missing_fields: 'pfas' }));
    await company.file(wholePack('A'));
    assert.deepEqual(await company.gaps('A'), ['pfas']);
    await company.file({
      supplier: 'Capsula',
      part_code: 'c-1',
      kind: 'substance',
      covers: 'pfas',
    });
    assert.deepEqual(await company.gaps('A'), []);
  });

  it('close on passing results, while the declaration is still owed', async () => {
    const company = await companyWith(
      server,
      capRow('A', { heavy_metals: '12,5', ...PASSING_PFAS }),
    );
    const { missingFields, owedFields, supplierId } = await company.part('A');
    assert.deepEqual([missingFields, owedFields, await company.level()], [[], BOTH, 100]);
    assert.equal(await ruleOf(company), 'missing-substance-declaration');
    assert.equal((await company.admin.get(`/suppliers/${supplierId}/owed`)).body.partCount, 1);
  });

  it('stay on half a PFAS result, and on a detection limit above the legal one', async () => {
    const company = await companyWith(server);
    const { notices } = await company.load(
      capRow('A', { heavy_metals: '<200', pfas_single: '1', pfas_sum: '2' }),
    );
    assert.match(notices.join(), /prove nothing.*heavy_metals of Cap in A; pfas of Cap in A/);
    assert.deepEqual(
      [await company.gaps('A'), (await company.sku('A')).beyondLimit],
      [BOTH, false],
    );
  });

  it('stay on "at most" a limit that fails when it is reached', async () => {
    const company = await companyWith(server);
    const bounds = {
      heavy_metals: '≤ 100',
      pfas_single: '≤ 25',
      pfas_sum: '<250',
      pfas_total: '1',
    };
    await company.load(capRow('A', bounds));
    assert.deepEqual(await company.gaps('A'), ['pfas']);
  });

  it("are not closed for PFAS by a supplier's report on heavy metals", async () => {
    const company = await companyWith(server, capRow('A'));
    const report = { 'report.pdf': fillerPdf() };
    await acceptAnswer(
      server.context,
      await company.answered('A', ['heavy_metals'], { heavy_metals: '3' }, report),
    );
    assert.deepEqual(await company.gaps('A'), ['pfas']);
    assert.equal(await ruleOf(company), 'missing-substance-declaration');
  });

  it('open when a failing answer arrives, whatever is on file, and outlast its rejection', async () => {
    const company = await companyWith(
      server,
      capRow('A', { heavy_metals: '<5' }),
      capRow('B', { heavy_metals: '' }),
    );
    await company.file(wholePack('A, B'));
    const id = await company.answered('A', ['heavy_metals'], { heavy_metals: '140' });
    assert.deepEqual([await company.gaps('B'), await company.level()], [['heavy_metals'], 0]);
    await rejectAnswer(server.context, id, { reason: 'Too high' });
    await company.load(capRow('A', { heavy_metals: '' }));
    await company.load(capRow('A', { heavy_metals: '<5' }));
    await company.goTo('2040-01-01T12:00:00Z');
    const [{ value, limit, article }] = (await company.part('B')).breaches;
    assert.deepEqual([value, limit, article], [140, 100, '5(4)']);
    assert.equal((await company.advisories())['beyond-limit'], 2);

    await company.load(capRow('A', { heavy_metals: '20' }));
    assert.deepEqual([await company.gaps('B'), await company.level()], [[], 100]);
  });

  it("stay for the company's own failing result when its cell is emptied", async () => {
    const company = await companyWith(server, capRow('A', { heavy_metals: '140' }));
    await company.file(wholePack('A'));
    await company.load(capRow('A', { heavy_metals: '' }));
    assert.deepEqual(await company.gaps('A'), ['heavy_metals']);
  });

  it('from a failing result end with an override, or the word that it was another part', async () => {
    for (const [kind, gaps] of [
      ['override', ['pfas']],
      ['not_this_part', BOTH],
    ]) {
      const company = await companyWith(server, capRow('A', { heavy_metals: '140' }));
      const resolve = (more) =>
        resolveResult(server.context, company.workspaceId, {
          skuCode: 'a',
          component: 'cap',
          kind,
          reason: 'Glass',
          ...more,
        });
      await assert.rejects(resolve({ reason: ' ' }), { code: 'reason_needed' });
      await resolve({ by: { email: 'quality@example.com' } });
      await assert.rejects(resolve(), { code: 'nothing_to_resolve' });
      await company.load(capRow('A', { heavy_metals: '140' }));
      const { missingFields, breaches, results } = await company.part('A');
      assert.deepEqual(
        [missingFields, breaches, results[0].resolution.by],
        [gaps, [], 'quality@example.com'],
      );
    }
  });

  it('come back when an overridden answer is rejected', async () => {
    const company = await companyWith(server, capRow('A', { food_contact: 'no' }));
    const id = await company.answered('A', ['heavy_metals'], { heavy_metals: '140' });
    await acceptAnswer(server.context, id, { override: true, reason: 'Recycled glass' });
    assert.equal(await company.level(), 100);
    await rejectAnswer(server.context, id, { reason: 'It is not glass' });
    assert.equal((await company.advisories())['beyond-limit'], 1);
  });

  it('are waived by "not applicable", with an override where the field plainly applies', async () => {
    for (const [field, isFlagged] of [
      ['recycled_content', false],
      ['weight', true],
      ['food_contact_declaration', true],
    ]) {
      const company = await companyWith(server, capRow('A', { missing_fields: field }));
      const id = await company.answered('A', [field], {
        [`${field}-excuse`]: 'not_applicable',
        [`${field}-reason`]: 'Not for caps',
      });
      if (isFlagged)
        await assert.rejects(acceptAnswer(server.context, id), { code: 'override_needed' });
      await acceptAnswer(server.context, id, {
        override: isFlagged,
        by: { email: 'quality@example.com' },
      });
      const { missingFields, results } = await company.part('A');
      assert.deepEqual([missingFields, results[0].standing], [BOTH, 'waiver']);
      const { detail } = (await company.history('A')).find(
        ({ kind }) => kind === 'answer_accepted',
      );
      assert.deepEqual(
        [detail.waivers, detail.by],
        [[{ field, reason: 'Not for caps' }], 'quality@example.com'],
      );
    }
  });
});
