// `units` stays the year's total. `periods` has the months or quarters that it is the sum of, as JSON.
export async function up(db) {
  await db.schema.alterTable('volumes').addColumn('periods', 'text').execute();
}
