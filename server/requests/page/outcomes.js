import { groupBy } from '../../platform/db/helpers.js';
import { shortList } from '../letters.js';

const LISTED_PARTS = 20;

function outcomeOf({ state, answer, review }) {
  if (review === 'rejected') return answer.corrects ? 'correctionRejected' : 'rejected';
  if (answer) return answer.corrects ? 'corrected' : 'answered';
  // Answered with no answer: the buyer has what was asked for from elsewhere.
  return { cancelled: 'cancelled', answered: 'settled' }[state] ?? 'expired';
}

const reasonOf = ({ timeline }) => timeline.findLast(({ kind }) => kind === 'rejected')?.reason;

/** What became of the parts that wait no longer: `{ title, text, reason, parts }` for each. */
export function outcomesOf({ wording, requests, sheet }) {
  const { t, partLabel } = wording;
  const waiting = new Set(sheet.waiting);
  const closed = requests.filter((request) => !waiting.has(request));
  const groups = groupBy(closed, (request) => `${outcomeOf(request)} ${reasonOf(request)}`);
  return [...groups.values()].map((alike) => {
    const kind = outcomeOf(alike[0]);
    return {
      title: t(`page.closed.${kind}.title`),
      text: t(`page.closed.${kind}.text`),
      reason: reasonOf(alike[0]),
      parts: shortList(wording, alike, partLabel, LISTED_PARTS).list,
    };
  });
}
