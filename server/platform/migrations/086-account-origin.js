export async function up(db) {
  // The workspace whose key chose the user's password. Null where the operator did.
  await db.schema.alterTable('users').addColumn('createdByWorkspaceId', 'text').execute();
}
