/** A deleted account keeps its row, without name or address, for the records that point to it. */
export async function up(db) {
  await db.schema.alterTable('users').addColumn('deletedAt', 'text').execute();
}
