export async function up(db) {
  // One draft a link, however many pages its list of parts takes.
  await db.schema.alterTable('answerLinks').addColumn('draft', 'text').execute();
  await db
    .updateTable('answerLinks')
    .set(({ selectFrom }) => ({
      draft: selectFrom('answerDrafts')
        .select('content')
        .whereRef('linkId', '=', 'answerLinks.id')
        .where('sheet', '=', ''),
    }))
    .execute();
  await db.schema.dropTable('answerDrafts').execute();
}
