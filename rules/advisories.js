import { addDays } from './calendar.js';
import { docStateOn } from './doc-state.js';

export const LAPSE_WARNING_DAYS = 30;

/**
 * What the five rules leave unsaid, so that "Nothing due" never reads as "all is well".
 * `on(today)` gives the test for one SKU; a row of `GET /skus` is enough for it.
 */
export const ADVISORIES = [
  {
    id: 'doc-not-issued',
    // An expired DoC is not counted again here: it is the first rule's.
    on: () => (sku) => sku.docState === 'missing' || sku.docState === 'draft',
    messages: {
      label_one: '{{count, number}} SKU has no issued Declaration of Conformity',
      label_other: '{{count, number}} SKUs have no issued Declaration of Conformity',
    },
  },
  {
    id: 'doc-lapsing',
    on(today) {
      const horizon = addDays(today, LAPSE_WARNING_DAYS);
      return (sku) =>
        Boolean(sku.docValidUntil) &&
        sku.docValidUntil <= horizon &&
        docStateOn(sku, today) === 'issued';
    },
    messages: {
      label_one: '{{count, number}} Declaration of Conformity lapses within 30 days',
      label_other: '{{count, number}} Declarations of Conformity lapse within 30 days',
    },
  },
  {
    id: 'not-graded',
    on: () => (sku) => !sku.grade,
    messages: {
      label_one: '{{count, number}} SKU has no recyclability grade',
      label_other: '{{count, number}} SKUs have no recyclability grade',
    },
  },
];

/** The test that one advisory applies to a SKU, for filtering a list. */
export const advisoryTest = (id, today) =>
  ADVISORIES.find((advisory) => advisory.id === id)?.on(today);
