import { fold } from '@packaging-tracker/rules/search';

/** Search now passes over dashes, quotes and more letters, so the stored text must too. */
export async function up(db) {
  const rows = await db.selectFrom('requests').select(['id', 'searchText']).execute();
  for (const { id, searchText } of rows) {
    if (fold(searchText) === searchText) continue;
    await db
      .updateTable('requests')
      .set({ searchText: fold(searchText) })
      .where('id', '=', id)
      .execute();
  }
}
