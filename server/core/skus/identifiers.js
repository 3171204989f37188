/** All that a workspace's SKUs and parts go by, archived ones too, for finding them in free text. */
export async function allIdentifiers(db, workspaceId) {
  const skus = await db
    .selectFrom('skus')
    .select(['id', 'code', 'name', 'gtins'])
    .where('workspaceId', '=', workspaceId)
    .execute();
  const parts = await db
    .selectFrom('components')
    .innerJoin('suppliers', 'suppliers.id', 'supplierId')
    .select(['suppliers.name as supplier', 'partCode', 'components.name'])
    .distinct()
    .where('suppliers.workspaceId', '=', workspaceId)
    .where('retiredAt', 'is', null)
    .execute();
  return { skus: skus.map((sku) => ({ ...sku, gtins: JSON.parse(sku.gtins) })), parts };
}
