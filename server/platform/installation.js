/** Small values about the installation itself. */
export const installationValue = async (db, name) =>
  (await db.selectFrom('facts').select('value').where('name', '=', name).executeTakeFirst())
    ?.value ?? null;

/** Stores a value unless there is one already, and gives the value that stands. */
export async function setInstallationValueOnce(db, name, value) {
  const known = await installationValue(db, name);
  if (known !== null) return known;
  await db
    .insertInto('facts')
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return installationValue(db, name);
}
