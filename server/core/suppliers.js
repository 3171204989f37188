import { matchKey } from '@packaging-tracker/rules/codes';
import { upsertAll } from '../platform/db/helpers.js';
import { notFound } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { decodeCursor, pageOf } from '../platform/paging.js';

const suppliersOf = (db, workspaceId) =>
  db.selectFrom('suppliers').selectAll().where('workspaceId', '=', workspaceId);

export const allSuppliers = (db, workspaceId) => suppliersOf(db, workspaceId).execute();

export const requireSupplier = (db, workspaceId, id) =>
  suppliersOf(db, workspaceId).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export async function listSuppliers({ db }, workspaceId, { cursor, limit }) {
  const [after] = decodeCursor(cursor, ['string']) ?? [''];
  const rows = await suppliersOf(db, workspaceId)
    .where('nameKey', '>', after)
    .orderBy('nameKey')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit, (row) => [row.nameKey]);
}

/**
 * Adds or updates suppliers, each `{ name, contactEmail?, language? }`. Gives all of the
 * workspace's `byName` (its `matchKey`), and the `changedSuppliers` among those it had before.
 */
export async function saveSuppliers(change, suppliers) {
  const { trx, workspaceId } = change;
  const stored = await suppliersOf(trx, workspaceId).execute();
  const byName = new Map(stored.map((row) => [row.nameKey, row]));
  const altered = new Map();
  for (const { name, contactEmail, language } of suppliers) {
    const nameKey = matchKey(name);
    const before = byName.get(nameKey);
    const row = {
      ...(before ?? {
        id: newId(),
        workspaceId,
        name,
        nameKey,
        contactEmail: null,
        language: null,
      }),
    };
    if (contactEmail !== undefined) row.contactEmail = contactEmail;
    if (language !== undefined) row.language = language;
    if (before && before.contactEmail === row.contactEmail && before.language === row.language)
      continue;
    byName.set(nameKey, row);
    altered.set(nameKey, row);
  }
  await upsertAll(trx, 'suppliers', [...altered.values()], ['id']);
  if (altered.size > 0) change.touchWorkspace();
  const changedSuppliers = stored.map(({ nameKey }) => altered.get(nameKey)).filter(Boolean);
  return { byName, changedSuppliers };
}
