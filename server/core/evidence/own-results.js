import { isDeepStrictEqual } from 'node:util';
import { fieldDefinition } from '@packaging-tracker/rules/fields';
import { resultStanding } from '@packaging-tracker/rules/evidence/results';
import { valueOfMeasures } from '@packaging-tracker/rules/requests/answer';
import { InputError } from '../../platform/errors.js';
import { coveredPart } from '../parts/queries.js';
import {
  instantAfter,
  mayFail,
  newResult,
  recordResult,
  resultsBy,
  saveResults,
} from './results.js';

/** The fields for which a sheet can hold the company's own result. */
export const OWN_RESULT_FIELDS = ['heavy_metals', 'pfas', 'recycled_content'];

/** Those of a part's results that its sheet holds now. */
export const isInSheet = ({ requestId, review }) => requestId === null && review === 'accepted';

/** The field's value once `measures` is applied to it: undefined keeps a measure, and null clears it. */
function valueAfter(field, held, measures) {
  const after = fieldDefinition(field).measures.flatMap((id) => {
    const measure =
      measures[id] === undefined ? held?.value.measures.find((one) => one.id === id) : measures[id];
    return measure ? [{ id, ...measure }] : [];
  });
  return after.length > 0 ? valueOfMeasures(field, after) : null;
}

/** A row has one last day, so it shows the earliest of its results'. */
export const lastDayInSheet = (results) =>
  results
    .filter(isInSheet)
    .map(({ validUntil }) => validUntil)
    .filter(Boolean)
    .sort()[0] ?? null;

/** A row's last day is that of the results which it has columns for, or with none of them all. */
function lastDayFor(field, { measures, validUntil }) {
  const isGiven = (id) => measures[id] !== undefined;
  const speaksOfField =
    fieldDefinition(field).measures.some(isGiven) || !Object.keys(measures).some(isGiven);
  return speaksOfField ? validUntil : undefined;
}

/** Brings one part's own results in line with its sheet. Gives `{ saved, added, cleared }`. */
function applyToPart(change, component, stored, row) {
  const outcome = { saved: [], added: [], cleared: [] };
  if (stored.length === 0 && !Object.values(row.measures).some(Boolean)) return outcome;
  const shownDay = lastDayInSheet(stored);
  for (const field of OWN_RESULT_FIELDS) {
    const own = stored.filter((result) => result.field === field && result.requestId === null);
    const held = own.find(isInSheet);
    const value = valueAfter(field, held, row.measures);
    // A value dates from when it first arrived, so one that comes back is the same result.
    let result = value && own.find((earlier) => isDeepStrictEqual(earlier.value, value));
    if (held && held !== result) outcome.saved.push({ ...held, review: 'replaced' });
    if (held && !value) outcome.cleared.push(held);
    if (!value) continue;
    const validUntil = lastDayFor(field, row);
    const lastDay = validUntil === undefined ? ((result ?? held)?.validUntil ?? null) : validUntil;
    if (held && held === result && (lastDay === held.validUntil || lastDay === shownDay)) continue;
    if (!result) {
      const times = { arrivedAt: instantAfter(change, stored), acceptedAt: change.now };
      result = newResult(change, coveredPart(component), { field, value, ...times });
      outcome.added.push(result);
    }
    outcome.saved.push(Object.assign(result, { review: 'accepted', validUntil: lastDay }));
  }
  return outcome;
}

/** Gives a test of whether an entry is its part's first in an import, which refuses one that differs. */
function firstOfPartTest() {
  const firstEntries = new Map();
  return (entry) => {
    const { partKey, name } = entry.component;
    const first = firstEntries.get(partKey);
    if (
      first &&
      first.results !== entry.results &&
      !isDeepStrictEqual(first.results, entry.results)
    ) {
      throw new InputError(
        `Nothing was imported: ${name} is one part in ${first.skuCode} and ${entry.skuCode}, but their results differ. Add the supplier and part_code columns to see the rows.`,
      );
    }
    if (!first) firstEntries.set(partKey, { results: entry.results, skuCode: entry.skuCode });
    return !first;
  };
}

/** Gives a function that picks, of an import's entries, those that would change their part's results. */
export function createOwnResultsCheck(change) {
  const isFirstOfPart = firstOfPartTest();
  return async (entries) => {
    entries.forEach(isFirstOfPart);
    const stored = await resultsBy(
      change.trx,
      'partKey',
      entries.map(({ component }) => component.partKey),
    );
    return entries.filter(({ component, results }) => {
      const own = stored.get(component.partKey)?.map((result) => ({ ...result })) ?? [];
      return applyToPart(change, component, own, results).saved.length > 0;
    });
  };
}

/**
 * Stores the company's own results, over all the batches of one import. The function that it gives
 * takes `[{ component, skuCode, mayTouchFood, results: { measures, validUntil } }]` and the keys of the parts that
 * are new, and gives those entries whose part's results the import has changed.
 */
export function createOwnResultsWriter(change, { stoppedEvidence, resultRemarks }) {
  const [isFirstOfPart, changedParts] = [firstOfPartTest(), new Set()];

  return async (entries, newPartKeys) => {
    const firsts = entries.filter(isFirstOfPart);
    const known = firsts
      .map(({ component }) => component.partKey)
      .filter((key) => !newPartKeys.has(key));
    const stored = await resultsBy(change.trx, 'partKey', known);
    const rows = [];
    for (const { component, skuCode, mayTouchFood, results } of firsts) {
      const { partKey, name } = component;
      const { saved, added, cleared } = applyToPart(
        change,
        component,
        stored.get(partKey) ?? [],
        results,
      );
      if (saved.length === 0) continue;
      rows.push(...saved);
      changedParts.add(partKey);
      if (!newPartKeys.has(partKey)) change.touchParts([partKey]);
      for (const result of added)
        if (!newPartKeys.has(partKey) || mayFail(result))
          recordResult(change, 'result_recorded', result, name);
      for (const result of added) {
        const standing = resultStanding(
          result,
          { ...component, results: [] },
          { mayTouchFood, today: change.today },
        );
        if (standing === 'beyond_limit' || standing === 'unproven')
          resultRemarks.push({ skuCode, component: name, field: result.field, standing });
      }
      for (const result of cleared.filter((one) => !mayFail(one)))
        stoppedEvidence.push({ skuCode, component: name, result, cause: 'emptied' });
    }
    await saveResults(change.trx, rows);
    return entries.filter(({ component }) => changedParts.has(component.partKey));
  };
}
