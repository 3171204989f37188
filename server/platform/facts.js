/** Small facts about the installation itself. */
export const readFact = async (db, name) =>
  (await db.selectFrom('facts').select('value').where('name', '=', name).executeTakeFirst())
    ?.value ?? null;

/** Stores a fact unless it has a value already, and gives the value that stands. */
export async function settleFact(db, name, value) {
  const known = await readFact(db, name);
  if (known !== null) return known;
  await db
    .insertInto('facts')
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readFact(db, name);
}
