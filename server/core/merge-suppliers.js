import { matchKey } from '@packaging-tracker/rules/codes';
import { chunksOf, groupBy } from '../platform/db/helpers.js';
import { InputError } from '../platform/errors.js';
import { changePortfolio } from './change.js';
import { mergeParts } from './parts/carry-evidence.js';
import { partKeysByCode, supplierCodeOf } from './parts/queries.js';
import { suppliersByName } from './suppliers.js';

/** A code that both suppliers have is one part. */
async function moveCodes(change, from, into) {
  const { trx } = change;
  const rows = await trx
    .deleteFrom('partCodes')
    .where('supplierId', '=', from.id)
    .returningAll()
    .execute();
  const codeUnderInto = ({ supplierCode }) => into.id + supplierCode.slice(from.id.length);
  const taken = await partKeysByCode(trx, rows.map(codeUnderInto));
  for (const row of rows) {
    const supplierCode = codeUnderInto(row);
    if (taken.has(supplierCode)) await mergeParts(change, row.partKey, taken.get(supplierCode));
    else
      await trx
        .insertInto('partCodes')
        .values({ ...row, supplierCode, supplierId: into.id })
        .execute();
  }
}

/**
 * A sheet that renamed the supplier made a new part of each one with no code, and retired the old.
 * They are one again where a SKU has the same wording under both names.
 */
async function rejoinUncodedParts(change, components) {
  const uncoded = components.filter((component) => !supplierCodeOf(component));
  const wording = ({ skuId, name, material }) =>
    [skuId, name, material ?? ''].map(matchKey).join('\n');
  const taken = new Set(
    components.filter((one) => !one.retiredAt || supplierCodeOf(one)).map(({ partKey }) => partKey),
  );
  for (const alike of groupBy(uncoded, wording).values()) {
    for (const { partKey, skuId, supplierId } of alike.filter(({ retiredAt }) => !retiredAt)) {
      const earlier = alike.find((one) => one.supplierId !== supplierId && !taken.has(one.partKey));
      if (!earlier) continue;
      taken.add(earlier.partKey);
      await mergeParts(change, earlier.partKey, partKey, { skuIds: [skuId] });
    }
  }
}

async function merge(change, from, into) {
  const { trx, workspaceId } = change;
  const components = await trx
    .selectFrom('components')
    .selectAll()
    .where('supplierId', 'in', [from.id, into.id])
    .execute();
  await moveCodes(change, from, into);
  await rejoinUncodedParts(change, components);
  const repoint = (table, column) =>
    trx
      .updateTable(table)
      .set({ [column]: into.id })
      .where(column, '=', from.id)
      .execute();
  for (const table of ['components', 'partProgress', 'supplierAliases'])
    await repoint(table, 'supplierId');
  await repoint('components', 'formerSupplierId');

  const contact = {
    contactEmail: into.contactEmail ?? from.contactEmail,
    language: into.language ?? from.language,
  };
  await trx.updateTable('suppliers').set(contact).where('id', '=', into.id).execute();
  const { hooks } = change.context;
  for (const merged of hooks.suppliersMerged) await merged(change, from, into);
  for (const changed of hooks.contactsChanged) await changed(change, [{ ...into, ...contact }]);
  await trx.deleteFrom('suppliers').where('id', '=', from.id).execute();
  const { name, nameKey, contactEmail } = from;
  await trx
    .insertInto('supplierAliases')
    .values({ workspaceId, name, nameKey, contactEmail, supplierId: into.id })
    .execute();

  const moved = components.filter(
    ({ supplierId, retiredAt }) => supplierId === from.id && !retiredAt,
  );
  for (const some of chunksOf(moved)) change.touch(some.map(({ skuId }) => skuId));
  change.touchWorkspace();
  return {
    id: into.id,
    name: into.name,
    partCount: new Set(moved.map(({ partKey }) => partKey)).size,
  };
}

/**
 * Moves one supplier's parts, requests and evidence to another, both given by name. The old name
 * stays as an alias, so sheets that use it go on working. Gives `{ id, name, partCount }`.
 */
export const mergeSuppliers = (context, workspaceId, names) =>
  changePortfolio(context, workspaceId, async (change) => {
    const byName = await suppliersByName(change.trx, workspaceId);
    const [from, into] = [names.from, names.into].map((name) => {
      const supplier = byName.get(matchKey(name));
      if (supplier) return supplier;
      throw new InputError(`This workspace has no supplier "${name}".`, {
        status: 404,
        code: 'not_found',
      });
    });
    if (from === into)
      throw new InputError(`"${names.from}" and "${names.into}" are one supplier already.`, {
        status: 409,
        code: 'same_supplier',
      });
    return merge(change, from, into);
  });
