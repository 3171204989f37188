import { fitsMaterial } from '@packaging-tracker/rules/evidence/coverage';
import { resultsBy } from '../evidence/results.js';

/** These parts' results, oldest first, by part key, as `weightInForce` takes them. */
export const suppliedByPart = (db, partKeys) => resultsBy(db, 'partKey', partKeys);

/**
 * A component's weight: its supplier's accepted figure, where the company's own was lacking. A
 * figure that has lapsed reopens the gap, but is still the best that is known.
 */
export function weightInForce(component, results = []) {
  const { weightG, listedFields } = component;
  const stated = results.findLast(
    (result) =>
      result.field === 'weight' && result.review === 'accepted' && fitsMaterial(result, component),
  )?.value.measures?.[0].value;
  return stated && (weightG === null || listedFields.includes('weight')) ? stated : weightG;
}
