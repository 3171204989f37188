import { changePortfolio } from '../core/change.js';
import { eraseWithdrawnFile } from '../core/evidence/erase-file.js';
import { detailSkus } from '../core/skus/detail.js';
import { skusById } from '../core/skus/queries.js';
import { requireWorkspace } from '../core/workspaces.js';
import { chunksOf, selectAll } from '../platform/db/helpers.js';
import { Refusal } from '../platform/errors.js';
import { translator } from '../platform/i18n.js';
import { eraseWithdrawnUpload } from '../requests/answer-files.js';

const keptFiles = (db, workspaceId) =>
  db
    .selectFrom('packFiles')
    .innerJoin('packs', 'packs.id', 'packId')
    .select(['packId', 'skuId', 'documentId', 'fileKey'])
    .where('workspaceId', '=', workspaceId)
    .where('fileKey', 'is not', null);

const countPacks = (files) => new Set(files.map(({ packId }) => packId)).size;

/** For each of these documents that recorded packs still hold, in how many: a Map by its id. */
export async function packsHolding({ db }, workspaceId, documentIds) {
  const files = await selectAll(documentIds, (ids) =>
    keptFiles(db, workspaceId).where('documentId', 'in', ids),
  );
  const holding = (id) => countPacks(files.filter(({ documentId }) => documentId === id));
  return new Map(files.map(({ documentId }) => [documentId, holding(documentId)]));
}

async function documentsInUse(context, workspaceId, files) {
  const skus = await skusById(
    context.db,
    files.map(({ skuId }) => skuId),
  );
  const caller = {
    workspace: await requireWorkspace(context.db, workspaceId),
    t: translator('en'),
  };
  const documents = (await detailSkus(context, [...skus.values()], caller)).flatMap(
    (sku) => sku.documents,
  );
  return new Set(documents.filter(({ status }) => status !== 'withdrawn').map(({ id }) => id));
}

/**
 * Erases a withdrawn document from every recorded pack, leaving its hash. A file that was misfiled
 * for several SKUs goes wherever it has been withdrawn, and stays where it belongs. If it belongs
 * nowhere, pruning then takes it from the store. Gives `{ packCount }`.
 */
export const eraseFromPacks = (context, documentId, { workspaceId }) =>
  changePortfolio(context, workspaceId, async (change) => {
    const kept = keptFiles(change.trx, workspaceId);
    const named = await kept.where('documentId', '=', documentId).limit(1).executeTakeFirst();
    if (!named) throw new Refusal(404, 'packs:errors.not_in_packs');

    const copies = await kept.where('fileKey', '=', named.fileKey).execute();
    const inUse = await documentsInUse(change.context, workspaceId, copies);
    if (inUse.has(documentId)) throw new Refusal(409, 'packs:errors.not_withdrawn');

    const misfiled = copies.filter((copy) => !inUse.has(copy.documentId));
    for (const ids of chunksOf(new Set(misfiled.map((copy) => copy.documentId)))) {
      await change.trx
        .updateTable('packFiles')
        .set({ fileKey: null, erasedAt: change.now })
        .where('documentId', 'in', ids)
        .where('erasedAt', 'is', null)
        .execute();
    }
    await eraseWithdrawnFile(change, named.fileKey);
    await eraseWithdrawnUpload(change, named.fileKey);
    return { packCount: countPacks(misfiled) };
  });
