export async function up(db) {
  await db.schema.alterTable('assistantMessages').addColumn('heading', 'text').execute();
  // The concepts that an answer was about, as JSON, from which a follow-up takes its subject.
  await db.schema.alterTable('assistantMessages').addColumn('subject', 'text').execute();
}
