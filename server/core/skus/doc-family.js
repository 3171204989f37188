/** The codes of the SKUs in the portfolio whose current DoC is the same file as one of this SKU's. */
export async function docFamilyOf(db, { id, workspaceId }) {
  const currentDocs = db
    .selectFrom('documents')
    .where('kind', '=', 'doc')
    .where('status', '=', 'current');
  const own = await currentDocs.select('fileKey').where('skuId', '=', id).execute();
  if (own.length === 0) return [];
  const rows = await currentDocs
    .innerJoin('skus', 'skus.id', 'skuId')
    .select(['code', 'skus.workspaceId', 'archivedAt'])
    .where(
      'fileKey',
      'in',
      own.map(({ fileKey }) => fileKey),
    )
    .execute();
  const family = rows.filter((row) => row.workspaceId === workspaceId && !row.archivedAt);
  return [...new Set(family.map(({ code }) => code))].sort();
}
