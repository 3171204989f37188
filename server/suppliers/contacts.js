import { requireSupplier } from '../core/suppliers.js';
import { importSuppliers } from './import-suppliers.js';

/** Changes one supplier's contact as a row of a sheet would: undefined keeps, and empty clears. */
export async function changeContact(context, workspaceId, id, { contactEmail, language }) {
  const { name } = await requireSupplier(context.db, workspaceId, id);
  const row = { supplier: name, supplier_email: contactEmail, supplier_language: language };
  return importSuppliers(context, workspaceId, { rows: [row] });
}
