import { documentStanding } from '@packaging-tracker/rules/evidence/standing';
import { documentsBy } from '../core/evidence/documents.js';
import { loadSupplierCounts } from '../core/findings/supplier-counts.js';
import { partsInUse, rangeOfSupplier } from '../core/parts/in-use.js';
import { partsOwing } from '../core/parts/owed.js';
import { allSuppliers, pageOfSuppliers, requireSupplier } from '../core/suppliers.js';
import { groupBy, inSnapshot } from '../platform/db/helpers.js';
import { guardFormula } from '../platform/tables/formula-guard.js';
import { csvFor } from '../reports/csv.js';
import { overdueCounts } from '../requests/overdue.js';

const MOST_LISTED = 500;

/** Each part that a supplier owes something for is in exactly one of their four counts. */
async function withCounts(db, workspaceId, suppliers) {
  const counts = await loadSupplierCounts(
    db,
    suppliers.map(({ id }) => id),
  );
  const overdue = await overdueCounts(db, workspaceId);
  return suppliers.map((supplier) => {
    const {
      unaskedCount: askableCount,
      partlyAskedCount,
      waitingCount,
      reviewCount,
    } = counts.get(supplier.id);
    const overdueCount = Math.min(overdue.get(supplier.id) ?? 0, askableCount);
    return {
      ...supplier,
      askableCount,
      unaskedCount: askableCount - overdueCount,
      overdueCount,
      waitingCount: waitingCount + partlyAskedCount,
      reviewCount,
    };
  });
}

export const listSuppliers = (context, workspaceId, query) =>
  inSnapshot(context.db, async (db) => {
    const page = await pageOfSuppliers(db, workspaceId, query);
    return { ...page, items: await withCounts(db, workspaceId, page.items) };
  });

const byLastDay = (a, b) => (a.validUntil ?? 'none').localeCompare(b.validUntil ?? 'none');

/** The papers in use about these parts, each once however many parts it is about. */
async function papersOf(db, uses, { workspace, t }) {
  const byPart = await documentsBy(db, 'partKey', uses.keys(), (query) =>
    query.where('status', '=', 'current'),
  );
  return Array.from(
    groupBy([...byPart.values()].flat(), ({ filingId }) => filingId).values(),
    (alike) => ({
      ...alike[0],
      title: alike[0].title ?? t(`documents:kinds.${alike[0].kind}`),
      standing: documentStanding(alike[0], null, workspace.assessedOn),
      skuId: uses.get(alike[0].partKey).sku.id,
      partCount: alike.length,
    }),
  )
    .sort(byLastDay)
    .slice(0, MOST_LISTED);
}

/** A supplier with their counts, and the first of their parts and of the papers about those. */
export const showSupplier = (context, id, caller) =>
  inSnapshot(context.db, async (db) => {
    const { id: workspaceId, assessedOn } = caller.workspace;
    const [supplier] = await withCounts(db, workspaceId, [
      await requireSupplier(db, workspaceId, id),
    ]);
    const { partCount, partKeys } = await rangeOfSupplier(db, id, MOST_LISTED);
    const uses = await partsInUse(db, partKeys, assessedOn);
    const owed = new Map((await partsOwing(db, partKeys)).map((part) => [part.partKey, part]));
    const parts = partKeys.map((partKey) => {
      const {
        id: componentId,
        skuId,
        name: partName,
        partCode,
        lastDay,
      } = uses.get(partKey).component;
      const { fields: owedFields = [], ...owing } = owed.get(partKey) ?? {};
      return { partKey, componentId, skuId, partName, partCode, ...owing, owedFields, lastDay };
    });
    return { ...supplier, partCount, parts, evidence: await papersOf(db, uses, caller) };
  });

const COUNT_COLUMNS = {
  parts_overdue: 'overdueCount',
  parts_unasked: 'unaskedCount',
  parts_waiting: 'waitingCount',
  parts_to_review: 'reviewCount',
};

/** Every supplier with their counts, as a spreadsheet in the caller's language reads it. */
export const overviewCsv = (context, { workspace, language }) =>
  inSnapshot(context.db, async (db) => {
    const suppliers = await withCounts(db, workspace.id, await allSuppliers(db, workspace.id));
    const csv = csvFor(language);
    const rows = suppliers.map((supplier) => [
      ...[supplier.name, supplier.contactEmail, supplier.language].map((cell) =>
        guardFormula(cell ?? ''),
      ),
      ...Object.values(COUNT_COLUMNS).map((count) => supplier[count]),
      workspace.assessedOn,
    ]);
    const columns = [
      'supplier',
      'supplier_email',
      'supplier_language',
      ...Object.keys(COUNT_COLUMNS),
      'as_of',
    ];
    return Buffer.from(csv.header(columns) + csv.rows(rows));
  });
