import { photoFileName } from '@packaging-tracker/rules/documents/file-names';

const photoRows = (db) =>
  db
    .selectFrom('photos')
    .innerJoin('users', 'users.id', 'photos.authorId')
    .innerJoin('skus', 'skus.id', 'photos.skuId')
    .selectAll('photos')
    .select(['users.displayName as author', 'skus.code as skuCode']);

const present = (row) =>
  row && {
    ...row,
    state: 'uploaded',
    mime: 'image/jpeg',
    fileName: photoFileName(row.skuCode, row.id),
  };

export const findPhoto = async (db, id) =>
  present(await photoRows(db).where('photos.id', '=', id).executeTakeFirst());

export async function photosBySku({ db }, skus) {
  const lists = new Map(skus.map(({ id }) => [id, []]));
  if (lists.size === 0) return lists;
  const rows = await photoRows(db)
    .where('skuId', 'in', [...lists.keys()])
    .orderBy('photos.createdAt', 'desc')
    .orderBy('photos.id', 'desc')
    .execute();
  for (const row of rows) lists.get(row.skuId).push(present(row));
  return lists;
}

export const findPhotoFile = async ({ db }, fileKey, { workspace }) =>
  present(
    await photoRows(db)
      .where('photos.workspaceId', '=', workspace.id)
      .where('fileKey', '=', fileKey)
      .limit(1)
      .executeTakeFirst(),
  );
