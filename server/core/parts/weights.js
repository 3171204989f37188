import { fitsMaterial } from '@packaging-tracker/rules/evidence/coverage';
import { resultsBy } from '../evidence/results.js';

/** These parts' results, oldest first, by part key, as `weightInForce` takes them. */
export const suppliedByPart = (db, partKeys) => resultsBy(db, 'partKey', partKeys);

export const lacksWeight = ({ weightG, listedFields }) =>
  weightG === null || listedFields.includes('weight');

/** Those of a part's results that are an accepted figure for this component's weight. */
export const acceptedWeights = (component, results = []) =>
  results.filter(
    (result) =>
      result.field === 'weight' &&
      result.review === 'accepted' &&
      result.value.measures?.length > 0 &&
      fitsMaterial(result, component),
  );

/**
 * A component's weight: its supplier's accepted figure, where the company's own was lacking. A
 * figure that has lapsed reopens the gap, but is still the best that is known.
 */
export function weightInForce(component, results) {
  const stated = acceptedWeights(component, results).at(-1)?.value.measures[0].value;
  return stated && lacksWeight(component) ? stated : component.weightG;
}
