import { insertAll, precompiled, upsertAll } from '../../platform/db/helpers.js';
import { hashSecret } from '../../platform/ids.js';

export const replaceLaw = (db, language, texts) =>
  db.transaction().execute(async (trx) => {
    // First, since its row lock makes a second import wait for this one.
    const edition = { language, digest: hashSecret(JSON.stringify(texts)) };
    await upsertAll(trx, 'lawEditions', [edition], ['language']);
    await trx.deleteFrom('lawTexts').where('language', '=', language).execute();
    const rows = texts.map((text, position) => ({ ...text, language, position }));
    await insertAll(trx, 'lawTexts', rows);
  });

const editionRows = precompiled((db) => db.selectFrom('lawEditions').selectAll());

/** The imported languages, each as `{ language, digest, load() }`. */
export const officialEditions = async (db) =>
  (await editionRows(db)).map((edition) => ({
    ...edition,
    load: () =>
      db
        .selectFrom('lawTexts')
        .selectAll()
        .where('language', '=', edition.language)
        .orderBy('position')
        .execute(),
  }));

/** Of things that each have a `language`, the reader's own, or else the English one. */
export const inLanguageOrEnglish = (candidates, language) =>
  candidates.find((one) => one.language === language) ??
  candidates.find((one) => one.language === 'en');

export async function officialText(db, ref, language) {
  const rows = await db
    .selectFrom('lawTexts')
    .selectAll()
    .where('language', 'in', [language, 'en'])
    .where('ref', '=', ref)
    .execute();
  return inLanguageOrEnglish(rows, language);
}
