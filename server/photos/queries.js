import { photoFileName } from '@packaging-tracker/rules/documents/file-names';
import { findSku } from '../core/skus/queries.js';
import { selectingAll } from '../platform/db/helpers.js';

const photoRows = (db) =>
  db
    .selectFrom('photos')
    .innerJoin('users', 'users.id', 'photos.authorId')
    .selectAll('photos')
    .select('users.displayName as author');

const present = (row, sku) => ({
  ...row,
  skuCode: sku.code,
  skuArchived: Boolean(sku.archivedAt),
  state: 'uploaded',
  mime: 'image/jpeg',
  fileName: photoFileName(sku.code, row.id),
});

async function firstOf(db, query) {
  const row = await query.limit(1).executeTakeFirst();
  return row && present(row, await findSku(db, row.skuId));
}

export const findPhoto = (db, id) => firstOf(db, photoRows(db).where('photos.id', '=', id));

export const wasDeleted = (db, workspaceId, id) =>
  db
    .selectFrom('deletedPhotos')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', id)
    .executeTakeFirst();

const photosOf = selectingAll((db, skuIds) =>
  photoRows(db)
    .where('skuId', 'in', skuIds)
    .orderBy('photos.createdAt', 'desc')
    .orderBy('photos.id', 'desc'),
);

export async function photosBySku({ db }, skus) {
  const byId = new Map(skus.map((sku) => [sku.id, sku]));
  const lists = new Map(skus.map(({ id }) => [id, []]));
  const rows = await photosOf(db, lists.keys());
  for (const row of rows) lists.get(row.skuId).push(present(row, byId.get(row.skuId)));
  return lists;
}

export const findPhotoFile = ({ db }, fileKey, { workspace }) =>
  firstOf(
    db,
    photoRows(db).where('photos.workspaceId', '=', workspace.id).where('fileKey', '=', fileKey),
  );
