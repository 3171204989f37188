export async function up(db) {
  // An erased row keeps its file's hash, and no longer keeps the file.
  for (const table of ['documents', 'answerFiles'])
    await db.schema.alterTable(table).addColumn('erasedAt', 'text').execute();
}
