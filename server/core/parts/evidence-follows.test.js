import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { PassThrough } from 'node:stream';
import { it } from 'node:test';
import { exportSkus } from '../../imports/export-skus.js';
import { importSkus } from '../../imports/import-skus.js';
import { acceptAnswer } from '../../requests/review.js';
import { fillerPdf } from '../../testing/backoffice.js';
import { capRow, companyWith, PASSING_PFAS } from '../../testing/evidence.js';
import { postAnswer } from '../../testing/requests.js';
import { useServer } from '../../testing/server.js';
import { describeOnBoth } from '../../testing/storage.js';
import { fileWith } from '../../testing/table-files.js';
import { confirmEvidence } from '../evidence/review-part.js';
import { withdrawDocument } from '../evidence/withdraw.js';

const BOTH = ['heavy_metals', 'pfas'];
const uncoded = (code, cells) => capRow(code, { part_code: '', ...cells });

describeOnBoth("a part's evidence", (engine) => {
  const server = useServer({ engine });

  /** A company whose SKU A has a cap with an accepted answer and its report. */
  async function withAnswer(...rows) {
    const company = await companyWith(server, ...rows);
    const inputs = { heavy_metals: '12', ...PASSING_PFAS };
    company.requestId = await company.answered('A', BOTH, inputs, { 'report.pdf': fillerPdf() });
    await acceptAnswer(server.context, company.requestId);
    company.holds = async (code) => (await company.part(code)).owedFields.length === 0;
    return company;
  }

  it('is stored once, shown on every SKU with the part, and withdrawn everywhere', async () => {
    const company = await withAnswer(capRow('A'), capRow('B'));
    await company.load(capRow('LATER'));
    const lists = await Promise.all(
      ['A', 'B', 'LATER'].map(async (code) => (await company.sku(code)).documents),
    );
    const [[{ id, fileKey }]] = lists;
    assert.deepEqual(
      lists.map((list) => list.map((one) => one.id)),
      [[id], [id], [id]],
    );

    await withdrawDocument(server.context, id);
    const { answer } = (await company.admin.get(`/supplier-requests/${company.requestId}`)).body;
    assert.deepEqual(
      [(await company.sku('LATER')).documents[0].standing, answer.files[0].standing],
      ['withdrawn', 'withdrawn'],
    );
    assert.equal((await company.admin.get(`/files/${fileKey}`)).status, 404);
  });

  it("can be filed for a supplier's range as it is now", async () => {
    const company = await companyWith(
      server,
      capRow('A'),
      uncoded('B'),
      capRow('OTHER', { supplier: 'Other' }),
    );
    await company.file({ supplier: 'capsula', kind: 'substance' });
    await company.load(capRow('NEW', { part_code: 'C-2' }));
    assert.deepEqual(await Promise.all(['A', 'B', 'OTHER', 'NEW'].map(company.gaps)), [
      [],
      [],
      BOTH,
      BOTH,
    ]);
    await withdrawDocument(server.context, (await company.sku('A')).documents[0].id);
    assert.deepEqual(await company.gaps('B'), BOTH);
  });

  it('is refused for an unknown supplier or part, and for kinds that are about a pack', async () => {
    const company = await companyWith(server, capRow('A'));
    const { details } = await company
      .file(
        { supplier: 'Nobody', kind: 'substance' },
        { supplier: 'Capsula', part_code: 'C-9', kind: 'substance' },
        { supplier: 'Capsula', kind: 'doc' },
        { part_code: 'C-1', kind: 'substance' },
        { kind: 'substance' },
        { sku_code: 'A', kind: 'doc', issued_at: '2027-01-02', valid_until: '2027-01-01' },
      )
      .catch((error) => error);
    assert.deepEqual(
      details.problems.map(({ column }) => column),
      ['supplier', 'part_code', 'supplier', 'part_code', 'sku_code', 'valid_until'],
    );
  });

  it('stays when the part gains a code, and when one SKU takes it away again', async () => {
    const company = await withAnswer(uncoded('A'), uncoded('NEVER-SHARED'));
    assert.equal(await company.holds('NEVER-SHARED'), false);
    const { notices } = await company.load(capRow('A'), capRow('B', { material: 'Polypropylene' }));
    assert.deepEqual(
      [await company.holds('A'), await company.holds('B'), notices],
      [true, true, []],
    );
    await company.load(uncoded('A'));
    assert.deepEqual([await company.holds('A'), await company.holds('B')], [true, true]);
    await company.load(uncoded('A', { heavy_metals: '140' }));
    assert.deepEqual([await company.holds('A'), await company.holds('B')], [false, true]);
  });

  it('is merged with that of a code that exists, and a failing result stands', async () => {
    const company = await companyWith(server, uncoded('A'), capRow('B', { heavy_metals: '140' }));
    const inputs = { heavy_metals: '12', ...PASSING_PFAS };
    await acceptAnswer(
      server.context,
      await company.answered('A', BOTH, inputs, { 'report.pdf': fillerPdf() }),
    );
    await company.load(capRow('A'));
    assert.deepEqual(
      [await company.gaps('A'), await company.gaps('B')],
      [['heavy_metals'], ['heavy_metals']],
    );
    const { documents, requests } = await company.sku('B');
    assert.deepEqual([documents.length, requests.length], [1, 1]);
  });

  it('keeps both open requests of two parts that turn out to be one', async () => {
    const company = await companyWith(server, uncoded('A'), capRow('B'));
    for (const code of ['A', 'B']) {
      const { id: componentId, supplierId } = await company.part(code);
      await company.admin.post('/supplier-requests', { componentId, supplierId });
    }
    await company.load(capRow('A'));
    assert.deepEqual(
      (await company.sku('A')).requests.map(({ state }) => state),
      ['sent', 'sent'],
    );
  });

  it('waits, after a change of material, for the old wording or a reviewer', async () => {
    const company = await withAnswer(uncoded('A'));
    const pvc = uncoded('A', { material: 'PVC' });
    const dryRun = await importSkus(
      server.context,
      company.workspaceId,
      { rows: [pvc] },
      { dryRun: true },
    );
    assert.equal(
      dryRun.notices.filter((notice) => /Cap in A: the material has changed/.test(notice)).length,
      3,
    );
    assert.equal(await company.holds('A'), true);
    await company.load(pvc);
    assert.deepEqual(
      [await company.gaps('A'), (await company.sku('A')).documents[0].unconfirmed],
      [BOTH, true],
    );
    const steps = await company.admin.all('/action-plan');
    assert.deepEqual(
      steps
        .filter(({ reason }) => /confirm it on the website/.test(reason))
        .map(({ ruleId }) => ruleId),
      ['missing-substance-declaration', 'component-gap'],
    );
    await company.load(uncoded('A', { material: 'pp' }));
    assert.equal(await company.holds('A'), true);
    await company.load(pvc);
    await confirmEvidence(server.context, company.workspaceId, { skuCode: 'A', component: 'Cap' });
    assert.equal(await company.holds('A'), true);
  });

  it('stays with the old part under another code or supplier, and returns with it', async () => {
    for (const [old, other] of [
      [capRow('A'), capRow('A', { part_code: 'C-2' })],
      [capRow('A'), capRow('A', { supplier: 'Other' })],
      [uncoded('A'), uncoded('A', { supplier: 'Other' })],
    ]) {
      const company = await withAnswer(old);
      const { notices } = await company.load(other);
      assert.match(notices.join(), /answer on heavy_metals does not count for Cap in A.*new part/);
      assert.deepEqual(
        [await company.gaps('A'), (await company.sku('A')).documents[0].standing],
        [BOTH, 'superseded'],
      );
      await company.load(old);
      assert.equal(await company.holds('A'), true);
    }
  });

  it('is not shared through an uncoded part that the SKU once had', async () => {
    const company = await companyWith(server);
    for (const row of [
      uncoded('A'),
      uncoded('A', { supplier: 'Other' }),
      uncoded('A'),
      capRow('A'),
      capRow('A', { part_code: 'C-2' }),
    ])
      await company.load(row);
    await company.load(capRow('A', { part_code: 'C-2' }), uncoded('A'), capRow('B'));
    await company.file({ supplier: 'Capsula', part_code: 'C-1', kind: 'substance' });
    assert.deepEqual((await company.sku('A')).components[1].missingFields, BOTH);
  });

  it('includes an answer that was still to come when the code was taken away', async () => {
    const company = await companyWith(server, capRow('A', { food_contact: 'no' }));
    const { id: componentId, supplierId } = await company.part('A');
    const { body } = await company.admin.post('/supplier-requests', { componentId, supplierId });
    await company.load(uncoded('A', { food_contact: 'no' }));
    await postAnswer(body.answerUrl, { heavy_metals: '3' }, { 'report.pdf': fillerPdf() });
    await acceptAnswer(server.context, body.id);
    assert.deepEqual((await company.part('A')).owedFields, []);
  });

  it('keeps its last day through a sheet about other results', async () => {
    const company = await companyWith(
      server,
      capRow('A', { ...PASSING_PFAS, results_valid_until: '2028-01-01' }),
    );
    await company.load(capRow('A', { heavy_metals: '3', results_valid_until: '2030-01-01' }));
    const { results } = await company.part('A');
    assert.deepEqual(
      results.map(({ validUntil }) => validUntil),
      ['2028-01-01', '2030-01-01'],
    );
    const exported = { heavy_metals: '3', ...PASSING_PFAS, results_valid_until: '2028-01-01' };
    assert.equal((await company.load(capRow('A', exported))).unchanged, 1);
  });

  it('adds no row for each SKU and file when it is accepted', async () => {
    const codes = Array.from({ length: 60 }, (_, index) => `S${index}`);
    const company = await withAnswer(...['A', ...codes].map((code) => capRow(code)));
    const rowsIn = (table) =>
      server.context.db
        .selectFrom(table)
        .selectAll()
        .where('workspaceId', '=', company.workspaceId)
        .execute();
    const filed = (await rowsIn('events')).filter(({ kind }) => kind === 'document_filed');
    assert.deepEqual(
      [(await rowsIn('documents')).length, filed.length, await company.holds('S59')],
      [1, 1, true],
    );
  });

  it('is not carried to another code by a sheet in between that names none', async () => {
    const company = await withAnswer(capRow('A'));
    await company.load(uncoded('A'));
    await company.load(capRow('A', { part_code: 'C-2' }));
    assert.deepEqual(await company.gaps('A'), BOTH);
  });

  it('from a whole-pack declaration is for the parts that the pack had, or its first ones', async () => {
    const company = await companyWith(server, { sku_code: 'A', sku_name: 'Jar' });
    await company.file({ sku_code: 'A', kind: 'substance', title: 'Statement' });
    await company.load(uncoded('A'));
    await company.load(capRow('A'));
    assert.deepEqual(await company.gaps('A'), []);
    const { notices } = await company.load(capRow('A', { part_code: 'C-2' }));
    assert.match(notices.join(), /whole-pack declaration "Statement".*needs its own evidence/);
    assert.deepEqual(await company.gaps('A'), BOTH);
    const second = await company.file({ sku_code: 'A', kind: 'substance', title: 'New statement' });
    assert.match(second.notices.join(), /stays current beside the new one.*: A/);
  });

  it('from rows that disagree is refused', async () => {
    const company = await companyWith(server);
    const refusal = company.load(
      capRow('A', { heavy_metals: '12' }),
      capRow('B', { heavy_metals: '12.0 ppm' }),
      capRow('C', { heavy_metals: '13' }),
    );
    await assert.rejects(refusal, /disagrees with "12"/);
    await assert.rejects(company.load(capRow('A', { heavy_metals: '1,250' })), /two ways/);
    await assert.rejects(
      company.load(capRow('A', { pfas_single: '20', pfas_sum: '0.1' })),
      /pfas_sum/,
    );
  });

  it('is left as it is by an export that is imported again', async () => {
    const own = { heavy_metals: '1.2340', pfas_single: '<1', results_valid_until: '2029-01-01' };
    const company = await withAnswer(
      capRow('A', { doc_state: 'draft', missing_fields: 'pfas, weight' }),
      uncoded('B', own),
    );
    await company.file({
      sku_code: 'A',
      kind: 'doc',
      issued_at: '2027-01-01',
      valid_until: '2028-01-01',
    });
    const before = [await company.sku('A'), await company.sku('B')];
    const output = new PassThrough();
    const [csv] = await Promise.all([
      text(output),
      exportSkus(server.context, company.workspaceId, output),
    ]);
    assert.doesNotMatch(csv.split('\n').slice(1).join(), /heavy_metals|pfas|,12,/);
    const { unchanged, notices } = await importSkus(server.context, company.workspaceId, {
      path: fileWith(csv),
    });
    assert.deepEqual([unchanged, notices], [2, []]);
    assert.deepEqual([await company.sku('A'), await company.sku('B')], before);
  });
});
