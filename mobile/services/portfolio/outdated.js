import { keys, PLAN_KEYS } from '../keys';
import { forgetDetails } from '../offline/details';
import { dropStored } from '../queries';

const startsWith = (key, start) => start.every((part, index) => key[index] === part);

// Release 1.0 stored SKUs and requests as queries too.
const isSecondCopy = ([name, , more]) =>
  name === 'requests' || name === 'all-requests' || (name === 'sku' && !more);

/**
 * Drops what a change to the portfolio has made untrue, so that it can't come back offline: the
 * plan as it was, and all that is held about the `removed` SKUs.
 */
export async function dropOutdated(cache, { scope, removed }) {
  const gone = new Set(removed);
  await cache.ready;
  await forgetDetails(cache, removed);
  await dropStored(
    scope,
    (key) =>
      PLAN_KEYS.some((start) => startsWith(key, start)) ||
      (startsWith(key, keys.sku()) && gone.has(key[1])) ||
      isSecondCopy(key),
  );
}
