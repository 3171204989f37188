import { closesGap } from '../requests/answer.js';
import { article5Flags } from '../requests/article5.js';
import { fitsMaterial, hasEnded } from './coverage.js';

export const RESULT_STANDINGS = [
  'current',
  'waiver',
  'expired',
  'beyond_limit',
  'unproven',
  'unconfirmed',
  'pending',
  'set_aside',
];

/** The ways in which a reviewer ends a result beyond a limit. */
export const RESOLUTIONS = ['override', 'not_this_part'];

export const isInForce = ({ standing }) => standing === 'current' || standing === 'waiver';

export const flagsOfResult = ({ field, value }, mayTouchFood) =>
  article5Flags([{ field, ...value }], { mayTouchFood });

export const excessesOf = (result, mayTouchFood) =>
  flagsOfResult(result, mayTouchFood).filter(({ kind }) => kind === 'beyond_limit');

const isAccepted = ({ review, resolution }) =>
  review === 'accepted' && resolution?.kind !== 'not_this_part';

const passes = (result, mayTouchFood) =>
  closesGap(result.value) &&
  (result.resolution?.kind === 'override' || flagsOfResult(result, mayTouchFood).length === 0);

/** The results for the same field that arrived after this one, and were accepted as they stand. */
const laterPasses = (result, component, mayTouchFood, since = result.arrivedAt) =>
  component.results.filter(
    (other) =>
      other.field === result.field &&
      other.arrivedAt > since &&
      isAccepted(other) &&
      passes(other, mayTouchFood) &&
      fitsMaterial(other, component),
  );

/**
 * A passing result ends an earlier failure for good: that it lapses later brings none back. A waiver
 * or too high a detection limit ends none, overridden or not, since neither measures anything.
 */
const isOvertaken = (failure, component, mayTouchFood) =>
  laterPasses(failure, component, mayTouchFood, failure.standsSince ?? failure.arrivedAt).some(
    (other) => flagsOfResult(other, mayTouchFood).every(({ kind }) => kind === 'beyond_limit'),
  );

/** A supplier's answer counts until their next is accepted. The company's own stay beside both. */
const isRenewed = (result, component, mayTouchFood) =>
  Boolean(result.requestId) &&
  laterPasses(result, component, mayTouchFood).some(({ requestId }) => requestId);

/** What one of a component's `results` is worth today. */
export function resultStanding(result, component, { mayTouchFood, today }) {
  if (!result.resolution && excessesOf(result, mayTouchFood).length > 0)
    return isOvertaken(result, component, mayTouchFood) ? 'set_aside' : 'beyond_limit';
  if (result.review === 'pending') return 'pending';
  if (!isAccepted(result)) return 'set_aside';
  if (!passes(result, mayTouchFood)) return 'unproven';
  if (!fitsMaterial(result, component)) return 'unconfirmed';
  if (isRenewed(result, component, mayTouchFood)) return 'set_aside';
  if (hasEnded(result, today)) return 'expired';
  return result.value.status === 'not_applicable' ? 'waiver' : 'current';
}

/** Whether a component has a result that was given for another material, and awaits a reviewer. */
export const hasUnconfirmedResult = ({ results }) =>
  Boolean(results?.some(({ standing }) => standing === 'unconfirmed'));
