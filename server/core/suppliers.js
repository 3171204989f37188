import { matchKey } from '@packaging-tracker/rules/codes';
import { sql } from 'kysely';
import { precompiled, upsertAll } from '../platform/db/helpers.js';
import { notFound } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { decodeCursor, pageOf } from '../platform/paging.js';
import { lookAlikes } from './supplier-names.js';

const suppliersOf = (db, workspaceId) =>
  db.selectFrom('suppliers').selectAll().where('workspaceId', '=', workspaceId);

export const allSuppliers = (db, workspaceId) =>
  suppliersOf(db, workspaceId).orderBy('nameKey').execute();

const supplierRows = precompiled((db, workspaceId, id) =>
  suppliersOf(db, workspaceId).where('id', '=', id),
);

export const findSupplier = async (db, workspaceId, id) =>
  (await supplierRows(db, workspaceId, id))[0];

export async function requireSupplier(db, workspaceId, id) {
  const supplier = await findSupplier(db, workspaceId, id);
  if (!supplier) throw notFound();
  return supplier;
}

const aliasesOf = (db, workspaceId) =>
  db.selectFrom('supplierAliases').selectAll().where('workspaceId', '=', workspaceId).execute();

/** A workspace's suppliers by the `matchKey` of their names, and of the names that they had. */
export async function suppliersByName(db, workspaceId) {
  const suppliers = await allSuppliers(db, workspaceId);
  const byId = new Map(suppliers.map((supplier) => [supplier.id, supplier]));
  return new Map([
    ...suppliers.map((supplier) => [supplier.nameKey, supplier]),
    ...(await aliasesOf(db, workspaceId)).map(({ nameKey, supplierId }) => [
      nameKey,
      byId.get(supplierId),
    ]),
  ]);
}

/** A page of suppliers by name. With `search`, those whose name holds it. */
export async function pageOfSuppliers(db, workspaceId, { cursor, limit, search }) {
  const [after] = decodeCursor(cursor, ['string']) ?? [''];
  const pattern = `%${matchKey(search ?? '').replace(/[!%_]/g, '!$&')}%`;
  const rows = await suppliersOf(db, workspaceId)
    .where('nameKey', '>', after)
    .$if(Boolean(search), (query) => query.where(sql`"nameKey" like ${pattern} escape '!'`))
    .orderBy('nameKey')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit, (row) => [row.nameKey]);
}

/** An old name may correct its supplier's contact, but not bring back the one that it had. */
const contactUnderAlias = ({ contactEmail, language }, alias) =>
  contactEmail && contactEmail !== alias.contactEmail
    ? { contactEmail, language: language ?? undefined }
    : {};

/**
 * What saving suppliers, each `{ name, contactEmail?, language? }`, would do. Gives all of the
 * workspace's `byName`, as `suppliersByName` does, the `newSuppliers`, the `changedSuppliers` among
 * those it had, and as `similarNames` each new name with one that it may be another spelling of.
 */
export async function planSuppliers({ trx, workspaceId }, suppliers) {
  const byName = await suppliersByName(trx, workspaceId);
  const aliases = new Map(
    (await aliasesOf(trx, workspaceId)).map((alias) => [alias.nameKey, alias]),
  );
  const before = new Map(Array.from(byName.values(), (row) => [row, { ...row }]));
  const newSuppliers = [];
  // Old names go first, so that what a sheet says under the present name holds.
  const isAlias = ({ name }) => Number(aliases.has(matchKey(name)));
  for (const given of [...suppliers].sort((a, b) => isAlias(b) - isAlias(a))) {
    const nameKey = matchKey(given.name);
    if (!byName.has(nameKey)) {
      newSuppliers.push({
        id: newId(),
        workspaceId,
        name: given.name,
        nameKey,
        contactEmail: null,
        language: null,
      });
      byName.set(nameKey, newSuppliers.at(-1));
    }
    const { contactEmail, language } = aliases.has(nameKey)
      ? contactUnderAlias(given, aliases.get(nameKey))
      : given;
    const row = byName.get(nameKey);
    if (contactEmail !== undefined) row.contactEmail = contactEmail;
    if (language !== undefined) row.language = language;
  }
  const changedSuppliers = [...before]
    .filter(([row, old]) => row.contactEmail !== old.contactEmail || row.language !== old.language)
    .map(([row]) => row);
  const similarNames = lookAlikes(newSuppliers, [...before.keys()]);
  return { byName, newSuppliers, changedSuppliers, similarNames };
}

/** Adds and updates suppliers, and gives what `planSuppliers` does. */
export async function saveSuppliers(change, suppliers) {
  const plan = await planSuppliers(change, suppliers);
  const rows = [...plan.newSuppliers, ...plan.changedSuppliers];
  await upsertAll(change.trx, 'suppliers', rows, ['id']);
  if (rows.length > 0) change.touchWorkspace();
  for (const changed of change.context.hooks.contactsChanged)
    await changed(change, plan.changedSuppliers);
  return plan;
}
