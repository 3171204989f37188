import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { nextState, takesCorrection } from '@packaging-tracker/rules/requests/states';
import { groupBy } from '../platform/db/helpers.js';
import { newId } from '../platform/ids.js';

const contentOf = ({ entries, files, comment, validUntil }) =>
  JSON.stringify([entries, files.map(({ id }) => id), comment, validUntil ?? null]);

/**
 * Sorts an answer's parts (`[{ request, entries }]`) by what it is for each, given the link's
 * `requests` as they are now: `answered` for the first time, `corrected`, `repeated` to the letter,
 * or `closed` to it.
 */
export function sortAnswers(answers, whole, requests, now) {
  const byId = new Map(requests.map((request) => [request.id, request]));
  const corrections = requests.filter(({ answer }) => answer?.corrects);
  const correctionsOf = groupBy(corrections, ({ answer }) => answer.corrects);
  const hasRoom =
    new Set(corrections.map(({ answer }) => answer.id)).size < REQUEST_LIMITS.correctionsPerLink;

  function fateOf(request, entries) {
    if (nextState(request, 'answer', now)) return 'answered';
    if (!takesCorrection(request, now)) return 'closed';
    const content = contentOf({ ...whole, entries });
    const earlier = [request, ...(correctionsOf.get(request.id) ?? [])];
    if (earlier.some(({ answer }) => contentOf(answer) === content)) return 'repeated';
    return hasRoom ? 'corrected' : 'closed';
  }

  const sorted = { answered: [], corrected: [], repeated: [], closed: [] };
  for (const {
    request: { id },
    entries,
  } of answers) {
    const request = byId.get(id);
    sorted[fateOf(request, entries)].push({ request, entries });
  }
  return sorted;
}

/** A request of its own for a correction, so that each answer keeps its values and its review. */
export const correctionOf = (request, at, detail) => ({
  ...request,
  id: newId(),
  helpedCount: null,
  nonFoodOnly: null,
  timeline: [request.timeline[0], { kind: 'answered', at, ...detail }],
});
