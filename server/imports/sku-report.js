import { SKU_LEVEL } from './sku-columns.js';
import { figure } from '../platform/tables/problems.js';

const NAMED = 20;
const COLUMN_OF = Object.fromEntries(
  Object.entries(SKU_LEVEL).map(([column, { field }]) => [field, column]),
);

function some(names) {
  const more = names.length - NAMED;
  return names.slice(0, NAMED).join('; ') + (more > 0 ? `; and ${figure(more)} more` : '');
}

export function shown(value) {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return String(value ?? '') || '(empty)';
}

/** What someone should know after `saveSkus`, beyond the counts. */
export function noticesOf({ keptSupplied, archivedCodes, changedSuppliers }) {
  const supplied = keptSupplied.map(
    ({ code, component, field }) => `${field} of ${component} in ${code}`,
  );
  const contacts = changedSuppliers.map(
    ({ name, contactEmail, language }) =>
      `${name} (${contactEmail ?? 'no email'}, ${language ?? 'no language'})`,
  );
  return [
    supplied.length > 0 &&
      `Listed as missing, but already supplied by an accepted answer, and kept as supplied: ${some(supplied)}.`,
    archivedCodes.length > 0 &&
      `These SKUs are archived and stay so, until "sku restore" brings them back: ${some(archivedCodes)}.`,
    contacts.length > 0 && `New contact details for: ${some(contacts)}.`,
  ].filter(Boolean);
}

/** One line on what an import does to one SKU. */
export function changeLine({ code, isNew, changes, components }) {
  if (isNew) return `+ ${code}  ${changes.name.to}`;
  const values = Object.entries(changes).map(
    ([field, { from, to }]) => `${COLUMN_OF[field]} ${shown(from)} → ${shown(to)}`,
  );
  const parts = Object.entries(components ?? {})
    .filter(([, names]) => names.length > 0)
    .map(([what, names]) => `components ${what}: ${names.join(', ')}`);
  return `~ ${code}  ${[...values, ...parts].join('; ')}`;
}
