/** A SKU's row and detail have gained fields, so every device must fetch each of them again. */
export async function up(db) {
  await db
    .updateTable('workspaces')
    .set((column) => ({ revision: column('revision', '+', 1) }))
    .execute();
  await db
    .updateTable('skus')
    .set(({ selectFrom }) => ({
      revision: selectFrom('workspaces')
        .select('workspaces.revision')
        .whereRef('workspaces.id', '=', 'skus.workspaceId'),
    }))
    .execute();
}
