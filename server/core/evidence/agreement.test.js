import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assessPortfolio, complianceLevel } from '@packaging-tracker/rules';
import { addDays } from '@packaging-tracker/rules/calendar';
import { deriveStanding } from '@packaging-tracker/rules/evidence/standing';
import fc from 'fast-check';
import { acceptAnswer, rejectAnswer } from '../../requests/review.js';
import { fillerPdf } from '../../testing/backoffice.js';
import { capRow, companyWith } from '../../testing/evidence.js';
import { unzip } from '../../testing/packs.js';
import { postAnswer } from '../../testing/requests.js';
import { useServer } from '../../testing/server.js';
import { describeOnBoth } from '../../testing/storage.js';
import { changePortfolio } from '../change.js';
import { withdrawDocument } from './withdraw.js';

const pick = (...values) => fc.constantFrom(...values);
const day = pick(-40, 0, 1, 20, 31, 32, 70).map((days) => addDays('2027-06-15', days));
const maybeDay = fc.oneof(pick(''), day);
const code = pick('A', 'B', 'C');
const choice = fc.nat(20);

const row = fc.record({
  sku_code: code,
  doc_state: pick('issued', 'issued', 'draft', 'expired'),
  doc_valid_until: maybeDay,
  food_contact: pick('yes', 'no', 'no'),
  material: pick('PP', 'PP', 'PVC'),
  part_code: pick('C-1', 'C-1', 'C-2', ''),
  missing_fields: pick('', '', 'heavy_metals'),
  heavy_metals: pick('', '', '<5', '140'),
  results_valid_until: maybeDay,
});
const paper = fc.oneof(
  fc.record({
    sku_code: code,
    kind: pick('doc'),
    issued_at: pick('', '2026-01-01', '2027-01-01'),
    valid_until: maybeDay,
    language: pick('', 'de'),
  }),
  fc.record({ sku_code: code, kind: pick('substance', 'dossier'), valid_until: maybeDay }),
  fc.record({
    supplier: pick('Capsula'),
    kind: pick('substance'),
    covers: pick('', 'pfas', 'heavy_metals'),
    valid_until: maybeDay,
  }),
);
const move = fc.oneof(
  { arbitrary: fc.record({ row }), weight: 3 },
  { arbitrary: fc.record({ paper }), weight: 3 },
  fc.record({ withdraw: choice }),
  fc.record({ answer: pick('12', '140'), about: choice }),
  fc.record({
    verdict: pick('accept', 'accept', 'reject'),
    about: choice,
    validUntil: fc.option(day),
  }),
  { arbitrary: fc.record({ day }), weight: 2 },
);

const one = (list, index) => list[index % list.length];
const ROW_FIELDS = [
  'docState',
  'docValidUntil',
  'hasGaps',
  'beyondLimit',
  'docFileMissing',
  'evidenceLastDay',
];
const standingOf = (sku) => ROW_FIELDS.map((field) => sku[field]);

describeOnBoth('a standing', (engine) => {
  const server = useServer({ engine });

  async function make(
    company,
    skus,
    { row: cells, paper: filing, withdraw, answer, verdict, about, ...rest },
  ) {
    const { admin } = company;
    if (cells) await company.load(capRow(cells.sku_code, cells));
    if (filing) await company.file(filing);
    if (rest.day) server.context.clock.set(`${rest.day}T12:00:00Z`);
    const document =
      withdraw !== undefined &&
      one(
        skus.flatMap(({ documents }) => documents),
        withdraw,
      );
    if (document) await withdrawDocument(server.context, document.id);
    if (answer) {
      const [{ id: componentId, supplierId }] = one(skus, about).components;
      const { body } = await admin.post('/supplier-requests', {
        componentId,
        supplierId,
        fields: ['heavy_metals'],
      });
      await postAnswer(body.answerUrl, { heavy_metals: answer }, { 'report.pdf': fillerPdf() });
    }
    const reviewable =
      verdict &&
      (await admin.all('/supplier-requests')).filter(
        (request) => request.answer?.review.status !== 'rejected',
      );
    const request = verdict && one(reviewable, about);
    if (request && verdict === 'accept')
      await acceptAnswer(server.context, request.id, {
        override: true,
        validUntil: rest.validUntil,
      });
    if (request && verdict === 'reject')
      await rejectAnswer(server.context, request.id, { reason: 'No' });
  }

  /** All that is stored of an assessment, to compare with one from nothing. */
  async function storedFindings(workspaceId) {
    const { db } = server.context;
    const own = (table, order) =>
      db
        .selectFrom(table)
        .selectAll()
        .where('workspaceId', '=', workspaceId)
        .orderBy(order)
        .execute();
    const skus = (await own('skus', 'id')).map(({ revision, ...sku }) => sku);
    const findings = db
      .selectFrom('findings')
      .selectAll()
      .where(
        'skuId',
        'in',
        skus.map(({ id }) => id),
      );
    return [
      skus,
      await findings.orderBy('skuId').orderBy('ruleId').orderBy('subject').execute(),
      await own('components', 'id'),
      await own('documents', 'id'),
    ];
  }

  async function assertAgreement({ admin, level }) {
    const card = (await admin.get('/next-step')).body;
    const today = card.assessedOn;
    const rows = await admin.all('/skus');
    const skus = (await admin.post('/skus/details', { ids: rows.map(({ id }) => id) })).body.items;
    for (const sku of skus) {
      assert.deepEqual(standingOf(rows.find(({ id }) => id === sku.id)), standingOf(sku));
      assert.deepEqual(standingOf(deriveStanding(sku, today)), standingOf(sku));
    }
    const compliant = skus.filter(({ docState, hasGaps }) => docState === 'issued' && !hasGaps);
    assert.equal(await level(), complianceLevel(compliant.length, skus.length));
    const { counts } = assessPortfolio({ skus, today });
    for (const { ruleId, count } of card.trace.slice(0, 4))
      assert.equal(count, counts[ruleId], ruleId);
    return skus;
  }

  async function assertPackAgrees({ admin }, skus) {
    const { body } = await admin.get(
      `/evidence-pack?${skus.map(({ id }) => `sku=${id}`).join('&')}`,
    );
    const manifest = JSON.parse((await unzip(body)).get('manifest.json'));
    assert.deepEqual(
      manifest.skus.map(({ docState }) => docState),
      skus.map(({ docState }) => docState),
    );
    for (const { skuCode, sha256, standing } of manifest.documents) {
      const { documents } = skus.find((sku) => sku.code === skuCode);
      assert.ok(documents.some((shown) => shown.sha256 === sha256 && shown.standing === standing));
    }
  }

  it('is the same in the list, the detail, the level, the pack and a fresh assessment', async () => {
    const holds = fc.asyncProperty(
      fc.array(move, { minLength: 16, maxLength: 20 }),
      async (moves) => {
        const company = await companyWith(
          server,
          capRow('A'),
          capRow('B'),
          capRow('C', { part_code: '' }),
        );
        const { workspaceId } = company;
        let skus = await assertAgreement(company);
        for (const next of moves) {
          await make(company, skus, next);
          skus = await assertAgreement(company);
        }
        await assertPackAgrees(company, skus);
        const stored = await storedFindings(workspaceId);
        await server.context.db
          .updateTable('workspaces')
          .set({ rulesVersion: 0 })
          .where('id', '=', workspaceId)
          .execute();
        await changePortfolio(server.context, workspaceId, () => {});
        assert.deepEqual(await storedFindings(workspaceId), stored);
      },
    );
    await fc.assert(holds, {
      seed: 2025,
      numRuns: Number(process.env.PROPERTY_RUNS ?? 6),
      endOnFailure: true,
    });
  });
});
