import { SKU_LEVEL } from './sku-columns.js';
import { firstFew } from '../platform/tables/problems.js';
import { evidenceNotices } from './evidence-notices.js';

const COLUMN_OF = Object.fromEntries(
  Object.entries(SKU_LEVEL).map(([column, { field }]) => [field, column]),
);

export function shown(value) {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return String(value ?? '') || '(empty)';
}

function pastYearNotices({ lastYear, weightsFrom, kept, changed }) {
  return [
    kept.length > 0 &&
      !weightsFrom &&
      `The EPR figures for ${lastYear} and earlier stay as they were, and the new components or weights count from ${lastYear + 1}: ${firstFew(kept)}. If this is a correction, import the file again with --weights-from ${lastYear}.`,
    changed.length > 0 &&
      `The EPR figures from ${weightsFrom} on now follow this file: ${firstFew(changed)}.`,
  ];
}

/** What someone should know after `saveSuppliers`. */
export function supplierNotices({ changedSuppliers, similarNames }) {
  const contacts = changedSuppliers.map(
    ({ name, contactEmail, language }) =>
      `${name} (${contactEmail ?? 'no email'}, ${language ?? 'no language'})`,
  );
  const pairs = similarNames.map(({ name, like }) => `"${name}" beside "${like}"`);
  return [
    contacts.length > 0 &&
      `New contact details for: ${firstFew(contacts)}. Their open requests follow a new address.`,
    pairs.length > 0 &&
      `New suppliers whose names are like another's: ${pairs.join('; ')}. Where they are one, merge them, on the website or with "supplier merge".`,
  ].filter(Boolean);
}

/** What someone should know after `saveSkus`, beyond the counts. */
export function noticesOf(saved) {
  const { keptSupplied, archivedCodes } = saved;
  const supplied = keptSupplied.map(
    ({ code, component, field }) => `${field} of ${component} in ${code}`,
  );
  return [
    ...evidenceNotices(saved),
    ...pastYearNotices(saved.pastYears),
    supplied.length > 0 &&
      `Listed as missing, but already supplied by evidence about the part, and kept as supplied: ${firstFew(supplied)}.`,
    archivedCodes.length > 0 &&
      `These SKUs are archived and stay so, until "sku restore" brings them back: ${firstFew(archivedCodes)}.`,
    ...supplierNotices(saved),
  ].filter(Boolean);
}

/** One line on what an import does to one SKU. */
export function changeLine({ code, isNew, changes, components, results }) {
  if (isNew) return `+ ${code}  ${changes.name.to}`;
  const values = Object.entries(changes).map(
    ([field, { from, to }]) => `${COLUMN_OF[field]} ${shown(from)} → ${shown(to)}`,
  );
  const parts = Object.entries(components ?? {})
    .filter(([, names]) => names.length > 0)
    .map(([what, names]) => `components ${what}: ${names.join(', ')}`);
  if (results) parts.push(`results changed: ${results.join(', ')}`);
  return `~ ${code}  ${[...values, ...parts].join('; ')}`;
}
