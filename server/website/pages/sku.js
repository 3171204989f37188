import { DOC_STATES } from '@packaging-tracker/rules/doc-state';
import { MAX_PDF_BYTES } from '@packaging-tracker/rules/documents/limits';
import { entryFor, mayTouchFood, speaksFor } from '@packaging-tracker/rules/evidence/coverage';
import { GRADES } from '@packaging-tracker/rules/grades';
import { confirmEvidence, resolveResult } from '../../core/evidence/review-part.js';
import { withdrawDocument } from '../../core/evidence/withdraw.js';
import { setArchived } from '../../core/skus/archive.js';
import { detailSkus } from '../../core/skus/detail.js';
import { docFamilyOf } from '../../core/skus/doc-family.js';
import { findSku } from '../../core/skus/queries.js';
import { importSkus } from '../../imports/import-skus.js';
import { eraseFromPacks, packsHolding } from '../../packs/erase.js';
import { notFound } from '../../platform/errors.js';
import { receiveFiles } from '../uploads/receive.js';
import { createUpload } from '../uploads/rows.js';
import { resultRows } from '../values.js';

/** What can be changed by hand, as the import's cells. */
const cellsOf = (sku) => ({
  grade: sku.grade ?? '',
  markets: sku.markets.join(', '),
  food_contact: { true: 'yes', false: 'no' }[sku.foodContact] ?? '',
  doc_state: sku.docState,
  doc_valid_until: sku.docValidUntil ?? '',
});

export default function declare({ workspace: site }, context) {
  async function loadSku({ params, workspaceId, caller }) {
    const row = await findSku(context.db, params.id);
    if (row?.workspaceId !== workspaceId) throw notFound();
    // The features' sections are about the portfolio, which an archived SKU has left.
    const hooks = row.archivedAt ? { skuSection: [] } : context.hooks;
    const [sku] = await detailSkus({ ...context, hooks }, [row], caller);
    return { requests: [], findings: [], ...sku, archivedAt: row.archivedAt };
  }

  async function page(visit) {
    const { t, workspaceId } = visit;
    const sku = await loadSku(visit);
    const withdrawn = sku.documents.filter(({ status }) => status === 'withdrawn');
    const worded = (group) => (value) => [value, t(`skus.${group}.${value}`)];
    return {
      ...{ template: 'sku', title: sku.name, subtitle: sku.code, sku, cells: cellsOf(sku) },
      family: await docFamilyOf(context.db, sku),
      packCounts: await packsHolding(
        context,
        workspaceId,
        withdrawn.map(({ id }) => id),
      ),
      rowsOf: (result) => resultRows(visit, result, mayTouchFood(sku)),
      hasUnconfirmedDocument: (part) =>
        sku.documents.some(
          (one) => one.unconfirmed && entryFor(one, part) && !speaksFor(one, part),
        ),
      today: context.clock.today(),
      choices: {
        grade: [['', '—'], ...GRADES.map((grade) => [grade, grade])],
        doc_state: DOC_STATES.map(worded('docStates')),
        food_contact: [['', '—'], ...['yes', 'no'].map(worded('answers'))],
      },
    };
  }
  site.page('/skus/:id', page);

  /** `operate(visit, sku)` may give more to say of what it changed. */
  function change(name, { action, done }, operate) {
    async function act(visit) {
      const sku = await loadSku(visit);
      const detail = await operate(visit, sku);
      const subject = [sku.code, detail].filter(Boolean).join(': ');
      return { to: visit.path('skus', sku.id), done, subject };
    }
    site.form(`/skus/:id/${name}`, act, { action, page });
  }

  change(
    'edit',
    { action: 'editRecords', done: 'skuChanged' },
    async ({ form, workspaceId }, sku) => {
      // Only what this person changed is saved, so an old page undoes nobody's work.
      const changed = Object.keys(cellsOf(sku))
        .filter((column) => form.text(column) !== form.text(`${column}-shown`))
        .map((column) => [column, form.text(column) || null]);
      const rows = [{ sku_code: sku.code, ...Object.fromEntries(changed) }];
      await importSkus(context, workspaceId, { rows }, { byHand: true });
      return changed.map(([column, value]) => `${column} → ${value ?? '—'}`).join(', ');
    },
  );

  for (const [name, done] of [
    ['archive', 'archived'],
    ['restore', 'restored'],
  ]) {
    change(name, { action: 'editRecords', done }, async ({ workspaceId }, { code }) => {
      await setArchived(context, workspaceId, [code], name === 'archive');
    });
  }

  const changeDocument = (name, done, operate) =>
    change(`documents/:documentId/${name}`, { action: 'editRecords', done }, async (visit, sku) => {
      const document = sku.documents.find(({ id }) => id === visit.params.documentId);
      if (!document) throw notFound();
      await operate(context, document.id, { workspaceId: visit.workspaceId, by: visit.by });
      return document.fileName;
    });
  changeDocument('withdraw', 'withdrawn', withdrawDocument);
  changeDocument('erase', 'erased', eraseFromPacks);

  const partOf = ({ params, by }, { code }) => ({
    skuCode: code,
    component: params.componentId,
    by,
  });
  change(
    'parts/:componentId/resolve/:resultId',
    { action: 'override', done: 'resolved' },
    async (visit, sku) => {
      const { form, params, workspaceId } = visit;
      const terms = {
        kind: form.text('kind'),
        reason: form.text('reason'),
        resultId: params.resultId,
      };
      await resolveResult(context, workspaceId, { ...partOf(visit, sku), ...terms });
      return terms.reason;
    },
  );
  change('parts/:componentId/confirm', { done: 'confirmed' }, async (visit, sku) => {
    await confirmEvidence(context, visit.workspaceId, partOf(visit, sku));
  });

  site.form(
    '/skus/:id/doc',
    async (visit) => {
      const { form, workspaceId, user, path } = visit;
      const sku = await loadSku(visit);
      const files = await receiveFiles(
        visit,
        { mostFiles: 1, mostBytes: MAX_PDF_BYTES },
        context.files.put,
      );
      const family = form.text('scope') === 'family' ? await docFamilyOf(context.db, sku) : [];
      const row = {
        ...{ file: files[0].name, kind: 'doc', sku_code: [...new Set([sku.code, ...family])] },
        ...Object.fromEntries(
          ['issued_at', 'valid_until', 'language'].map((name) => [name, form.text(name) || null]),
        ),
      };
      const upload = {
        workspaceId,
        authorId: user.id,
        kind: 'documents',
        files,
        data: { rows: [row] },
      };
      return {
        to: path('documents', await createUpload(context, { ...upload, state: 'checking' })),
      };
    },
    { page },
  );
}
