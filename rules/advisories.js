import { addDays } from './calendar.js';
import { docStateOn } from './doc-state.js';
import { LAPSE_WARNING_DAYS } from './evidence/standing.js';

/**
 * What the rules leave unsaid, so that "Nothing due" never reads as "all is well".
 * `on(today)` gives the test for one SKU; a row of `GET /skus` is enough for it.
 */
export const ADVISORIES = [
  { id: 'beyond-limit', on: () => (sku) => Boolean(sku.beyondLimit) },
  {
    id: 'doc-not-issued',
    // An expired DoC is not counted again here: it is the first rule's.
    on: () => (sku) => sku.docState === 'missing' || sku.docState === 'draft',
  },
  { id: 'doc-file-missing', on: () => (sku) => Boolean(sku.docFileMissing) },
  {
    id: 'doc-lapsing',
    on(today) {
      const horizon = addDays(today, LAPSE_WARNING_DAYS);
      return (sku) =>
        Boolean(sku.docValidUntil) &&
        sku.docValidUntil <= horizon &&
        docStateOn(sku, today) === 'issued';
    },
  },
  {
    id: 'evidence-lapsing',
    on(today) {
      const horizon = addDays(today, LAPSE_WARNING_DAYS);
      return (sku) => Boolean(sku.evidenceLastDay) && sku.evidenceLastDay <= horizon;
    },
  },
  {
    id: 'not-graded',
    on: () => (sku) => !sku.grade,
  },
];

const [ALARM, ...OTHERS] = ADVISORIES.map(({ id }) => id);

/** By weight: the alarm, then what can be done now, which counts answers and suppliers. */
export const ADVISORY_IDS = [ALARM, 'answers-to-review', 'suppliers-to-ask', ...OTHERS];

/** The test that one advisory applies to a SKU, for filtering a list. */
export const advisoryTest = (id, today) =>
  ADVISORIES.find((advisory) => advisory.id === id)?.on(today);
