export async function up(db) {
  await db.schema.alterTable('skus').renameColumn('tallies', 'countedIn').execute();
  for (const table of ['findings', 'partSteps'])
    await db.schema.alterTable(table).renameColumn('lifts', 'newlyCompliant').execute();
}
