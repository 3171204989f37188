// A part's `progress` is `{ stage, requestId, supplierName, dueAt, unaskedFields }`, or nothing
// while nobody has asked about it.
import { closesGap } from '../requests/answer.js';

/** In the order in which they come up, each with the name of a supplier's count of such parts. */
export const STAGE_COUNTS = {
  review: 'reviewCount',
  ask: 'unaskedCount',
  partlyAsked: 'partlyAskedCount',
  waiting: 'waitingCount',
};

export const stageOf = (progress) => progress?.stage ?? 'ask';

/** A request's progress, given the `fields` that it asked for and all that the part is owed. */
export function progressAgainst({ fields, ...progress }, owedFields) {
  const unaskedFields = fields ? owedFields.filter((field) => !fields.includes(field)).sort() : [];
  const isPartial = progress.stage === 'waiting' && unaskedFields.length > 0;
  return { ...progress, unaskedFields, stage: isPartial ? 'partlyAsked' : progress.stage };
}

export const partLabel = ({ name, partCode }) => (partCode ? `${name} (${partCode})` : name);

/** Whether an answer in review leaves a field out, or gives for it what proves nothing. */
const leavesGap = ({ missingFields, results }) =>
  Boolean(results) &&
  missingFields.some(
    (field) =>
      !results.some(
        (result) =>
          result.field === field && result.standing === 'pending' && closesGap(result.value),
      ),
  );

/** What a step adds to its explanation to say where the asking about a component stands. */
export function explainAsking(component, progress, format) {
  const stage = stageOf(progress);
  const supplierName = progress?.supplierName ?? component.supplierName ?? null;
  return {
    asking: {
      stage,
      componentId: component.id,
      supplierId: progress?.supplierId ?? component.supplierId ?? null,
      supplierName,
      requestId: progress?.requestId ?? null,
    },
    page: stage === 'review' ? ['review', progress.requestId] : null,
    // No level is promised for an answer that cannot close the gap.
    fallsShort: progress?.unaskedFields?.length > 0 || (stage === 'review' && leavesGap(component)),
    values: {
      part: partLabel(component),
      supplier: supplierName,
      unasked: format.fields(progress?.unaskedFields ?? []),
      date: progress?.dueAt && format.day(progress.dueAt),
    },
  };
}
