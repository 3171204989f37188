import { fieldDefinition, MEASURES } from '../fields.js';
import { parseMeasurement } from './measurement.js';

/** What a supplier may say in place of a value. Each needs a reason. */
export const EXCUSES = ['not_applicable', 'not_available'];

/** Most likely a sum copied in mg/kg, which would pass at a thousand times the limit. */
function sumIsBelowSingle(measures) {
  const [single, sum] = ['pfas_single', 'pfas_sum'].map((id) =>
    measures.find((one) => one.id === id),
  );
  return single && sum && !single.belowLimit && sum.value < single.value;
}

// Rounded, so that 0.1 + 0.2 is not a hair above 0.3.
const totalOf = (measures) =>
  Number(measures.reduce((sum, { value }) => sum + value, 0).toPrecision(12));

/**
 * The sum that counts, where its addends were given too. One below a detection limit counts at that
 * limit, and of two sums the higher stands. Gives `{sum}` or `{errors}`.
 */
function addUp(id, addends, parsed) {
  const stated = parsed.find((measure) => measure.id === id);
  const given = parsed.filter((measure) => measure !== stated);
  if (given.length === addends.length) {
    const total = totalOf(given);
    if (stated && !stated.belowLimit)
      return { sum: { ...stated, value: Math.max(stated.value, total) } };
    return { sum: { id, value: total, belowLimit: given.every(({ belowLimit }) => belowLimit) } };
  }
  if (!stated) {
    const lacking = addends.filter((addend) => !given.some((measure) => measure.id === addend));
    return { errors: lacking.map((input) => ({ input, error: 'everyMetalNeeded' })) };
  }
  return stated.value < totalOf(given.filter(({ belowLimit }) => !belowLimit))
    ? { errors: [{ input: id, error: 'sumBelowMetals' }] }
    : { sum: stated };
}

/** A field's value from measures that have been read, each `{ id, value, belowLimit }`. */
export function valueOfMeasures(field, measures) {
  const isGiven = (id) => MEASURES[id].optional || measures.some((measure) => measure.id === id);
  return {
    status: fieldDefinition(field).measures.every(isGiven) ? 'provided' : 'incomplete',
    measures: measures.map((measure) => ({ ...measure, unit: MEASURES[measure.id].unit })),
  };
}

function readValues(field, { text = '', values = {} }) {
  const { measures: ids, addends = [] } = fieldDefinition(field);
  if (ids.length === 0) return { entry: text ? { field, status: 'provided', text } : null };

  const parsed = [...ids, ...addends]
    .filter((id) => values[id])
    .map((id) => ({ id, ...parseMeasurement(values[id], id) }));
  const errors = parsed
    .filter(({ error }) => error)
    .map(({ id, ...problem }) => ({ input: id, ...problem }));
  if (errors.length > 0) return { errors };
  if (parsed.length === 0) return { entry: null };
  if (sumIsBelowSingle(parsed)) return { errors: [{ input: 'pfas_sum', error: 'sumBelowSingle' }] };

  const given = parsed.filter(({ id }) => addends.includes(id));
  if (given.length > 0) {
    const { sum, errors: faults } = addUp(ids[0], addends, parsed);
    if (faults) return { errors: faults };
    return { entry: { field, ...valueOfMeasures(field, [sum, ...given]) } };
  }
  return { entry: { field, ...valueOfMeasures(field, parsed) } };
}

/**
 * Reads what was typed for one field: `values` by measure or `text`, or else an `excuse` with its
 * `reason`. Gives `{entry}`, null for a field left blank, or `{errors: [{input, error}]}`.
 */
export function readFieldAnswer(field, typed) {
  const { excuse, reason } = typed;
  const refuse = (input, error) => ({ errors: [{ input, error }] });
  const { entry, errors } = readValues(field, typed);

  if (EXCUSES.includes(excuse)) {
    if (entry || errors) return refuse('excuse', 'valueAndExcuse');
    if (!reason) return refuse('reason', 'reasonNeeded');
    return { entry: { field, status: excuse, reason } };
  }
  if (errors) return { errors };
  if (!reason) return { entry };
  return entry ? { entry: { ...entry, reason } } : refuse('excuse', 'excuseNeeded');
}

/** Whether accepting this entry closes its gap. "Not available" and half a PFAS result do not. */
export const closesGap = ({ status }) => status === 'provided' || status === 'not_applicable';

export const unansweredFields = (fields, entries) =>
  fields.filter((field) => !entries.some((entry) => entry.field === field));

/** The fields whose gaps stay open even if the answer is accepted. */
export const unsuppliedFields = (fields, entries) =>
  unansweredFields(fields, entries.filter(closesGap));

export const isStatementAlone = ({ entries }) => entries.length === 0;

/**
 * The fields that an answer did not supply, and that a reviewer may find its files to cover.
 * A weight or a recycled share needs its figure.
 */
export const coverableFields = (fields, { entries, files }) =>
  unsuppliedFields(fields, entries).filter((field) => {
    const { substance, measures } = fieldDefinition(field);
    return files.length > 0 && (substance || measures.length === 0);
  });

/** The fields that an accepted answer leaves open, given what its reviewer found it to cover. */
export const fieldsLeftOpen = (fields, { entries, review }) =>
  unsuppliedFields(fields, entries).filter((field) => !review.covers?.includes(field));
