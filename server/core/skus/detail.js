import { setImmediate as letOthersRun } from 'node:timers/promises';
import { matchKey } from '@packaging-tracker/rules/codes';
import { MAX_DETAIL_COMPONENTS } from '@packaging-tracker/rules/documents/limits';
import { inSnapshot, selectAll } from '../../platform/db/helpers.js';
import { InputError } from '../../platform/errors.js';
import { translator } from '../../platform/i18n.js';
import { decodeCursor, pageOf } from '../../platform/paging.js';
import { upToDate } from '../change.js';
import { presentDocuments } from '../evidence/present.js';
import { weightInForce } from '../parts/weights.js';
import { requireWorkspace } from '../workspaces.js';
import { liveSkusAmong, requireSku, skusByCode } from './queries.js';
import { withStanding } from './standing.js';

/** Stored SKUs as the API shows them, with their components and documents. */
async function presentInFull(db, rows, { workspace, t }) {
  const skus = await withStanding(db, rows, workspace.assessedOn, { everyDocument: true });
  for (const sku of skus) {
    sku.qrPayload ??= sku.code;
    sku.documents = presentDocuments(sku, t);
    for (const component of sku.components)
      component.weightG = weightInForce(component, component.results);
  }
  return skus;
}

/** Stored SKUs in full, with the section that each feature adds. */
export async function detailSkus(context, rows, caller) {
  const skus = await presentInFull(context.db, rows, caller);
  for (const { name, load } of context.hooks.skuSection) {
    const lists = await load(context, skus, caller);
    for (const sku of skus) sku[name] = lists.get(sku.id) ?? [];
  }
  return skus;
}

export const skuDetail = (context, id, caller) =>
  inSnapshot(context.db, async (db) => {
    const row = await requireSku(db, caller.workspace.id, id);
    return (await detailSkus({ ...context, db }, [row], caller))[0];
  });

/** How many of these SKUs are loaded at once: at least the first. */
async function countThatFit(db, rows) {
  const counts = await selectAll(
    rows.map(({ id }) => id),
    (ids) =>
      db
        .selectFrom('components')
        .select(['skuId', db.fn.countAll().as('count')])
        .where('skuId', 'in', ids)
        .groupBy('skuId'),
  );
  const sizes = new Map(counts.map(({ skuId, count }) => [skuId, count]));
  let room = MAX_DETAIL_COMPONENTS;
  return rows.filter(({ id }, index) => (room -= sizes.get(id) ?? 0) >= 0 || index === 0).length;
}

/**
 * Many SKUs in full, as they all stood at one moment, by code. Ids that are not the workspace's
 * are left out.
 */
export const skuDetails = (context, ids, caller) =>
  inSnapshot(context.db, async (db) => {
    const rest = await liveSkusAmong(db, caller.workspace.id, ids);
    const skus = [];
    while (rest.length > 0) {
      const rows = rest.splice(0, await countThatFit(db, rest));
      skus.push(...(await detailSkus({ ...context, db }, rows, caller)));
      await letOthersRun();
    }
    return skus;
  });

/** One page of the same. */
export const skuDetailsPage = (context, { ids, cursor }, caller) =>
  inSnapshot(context.db, async (db) => {
    const [after = ''] = decodeCursor(cursor, ['string']) ?? [];
    const all = await liveSkusAmong(db, caller.workspace.id, ids);
    const rest = all.filter(({ codeKey }) => codeKey > after);
    const length = await countThatFit(db, rest);
    const { items, nextCursor } = pageOf(rest, length, ({ codeKey }) => [codeKey]);
    return { items: await detailSkus({ ...context, db }, items, caller), nextCursor };
  });

/** Every version of the documents of the SKU with this code, archived or not. */
export async function listDocuments(context, workspaceId, code) {
  const workspace = await upToDate(context, await requireWorkspace(context.db, workspaceId));
  const row = (await skusByCode(context.db, workspaceId, [code])).get(matchKey(code));
  if (!row) throw new InputError(`That workspace has no SKU ${code}.`);
  return (await presentInFull(context.db, [row], { workspace, t: translator('en') }))[0].documents;
}
