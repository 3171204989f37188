import { addDays } from '../calendar.js';
import { docStateOn } from '../doc-state.js';
import { extended } from '../extended.js';
import { componentStanding, lastDayOf, NO_END } from './component-standing.js';
import {
  declarationsInForce,
  declaring,
  entryFor,
  hasEnded,
  hasGaps,
  requiredFields,
  speaksFor,
} from './coverage.js';

export const LAPSE_WARNING_DAYS = 30;

/** The kinds of document that a SKU's standing rests on. Others matter only if they can lapse. */
export const STANDING_KINDS = ['doc', 'substance'];

export const DOCUMENT_STANDINGS = [
  'current',
  'expired',
  'not_issued',
  'draft',
  'superseded',
  'withdrawn',
];

const DOC_STANDINGS = {
  issued: 'current',
  expired: 'expired',
  draft: 'not_issued',
  missing: 'not_issued',
};

/** A SKU's DoC state and last day are those of its current version. */
export function documentStanding(document, sku, today) {
  if (document.status !== 'current') return document.status;
  if (document.kind === 'doc') return DOC_STANDINGS[docStateOn(sku, today)];
  return hasEnded(document, today) ? 'expired' : 'current';
}

/** Whether it was given for one of the pack's parts, but when that was of another material. */
const isUnconfirmed = (document, sku) =>
  document.status === 'current' &&
  Boolean(document.coveredParts) &&
  sku.components.some((part) => entryFor(document, part) && !speaksFor(document, part));

/** The last days of what the pack relies on, beside its parts' evidence and its DoC. */
function packLastDays(sku, declarations) {
  const papers = sku.documents.filter(
    ({ kind, standing }) => kind !== 'doc' && kind !== 'substance' && standing === 'current',
  );
  const fields = sku.components.length === 0 ? requiredFields(sku) : [];
  return [
    ...papers.map(({ validUntil }) => validUntil),
    ...fields.map((field) => lastDayOf(declaring(declarations, field))),
  ];
}

/** The latest day up to `today`, and the first after it, on which time alone changes something. */
function turningDays(sku, today) {
  const lastDays = new Set([sku.docValidUntil]);
  for (const { status, validUntil } of sku.documents)
    if (status === 'current') lastDays.add(validUntil);
  for (const { results } of sku.components)
    for (const { review, validUntil } of results)
      if (review === 'accepted') lastDays.add(validUntil);
  const days = [...lastDays]
    .filter(Boolean)
    .flatMap((day) => [addDays(day, -LAPSE_WARNING_DAYS), addDays(day, 1)])
    // The day after 9999-12-31 has no such form, and never comes.
    .filter((day) => /^\d/.test(day))
    .sort();
  return {
    changedOn: days.filter((day) => day <= today).pop() ?? null,
    changesOn: days.find((day) => day > today) ?? null,
  };
}

/**
 * The standing of a SKU, its documents and its components on a day, from its record alone: its
 * `documents`, and each component's `listedFields` and `results`. Everything that shows or counts a
 * standing has it from here.
 */
export function deriveStanding(record, today) {
  const documents = record.documents.map((document) =>
    extended(document, {
      standing: documentStanding(document, record, today),
      unconfirmed: isUnconfirmed(document, record),
    }),
  );
  const sku = extended(record, { documents, docState: docStateOn(record, today) });
  const declarations = declarationsInForce(sku, today);
  const setting = { declarations, today, horizon: addDays(today, LAPSE_WARNING_DAYS) };
  sku.components = record.components.map((component) => componentStanding(component, sku, setting));
  const lastDays = [
    ...sku.components.map(({ lastDay }) => lastDay),
    ...packLastDays(sku, declarations),
  ];
  const { changedOn, changesOn } = turningDays(sku, today);
  return extended(sku, {
    changedOn,
    changesOn,
    hasGaps: hasGaps(sku, today),
    beyondLimit: sku.components.some(({ breaches }) => breaches.length > 0),
    docFileMissing:
      sku.docState === 'issued' &&
      !documents.some(({ kind, status }) => kind === 'doc' && status === 'current'),
    evidenceLastDay: lastDays.filter((day) => day && day !== NO_END).sort()[0] ?? null,
  });
}

/** A SKU in full as it stands on `today`, which may be later than the day it was read. */
export const skuOn = (sku, today) =>
  sku.changesOn && sku.changesOn <= today ? deriveStanding(sku, today) : sku;
