import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { outageOf, Refusal } from '../errors.js';
import { countUse, refuseIfSpent, spend } from '../rate-limit.js';

const isView = ({ method }) => method !== 'POST';

/**
 * Counts a visit to a `page` that a secret link opens: against its link, or against its address
 * if there is no such link. Views and posts are counted apart, so that a mail scanner can never
 * keep a post out.
 */
export function installThrottle(app, context, page) {
  app.decorateRequest('viewLimit', null);
  // A view is counted after its reply, so that it never waits for an import's write lock.
  app.addHook('onResponse', async ({ viewLimit }) => {
    if (viewLimit) await countUse(context, viewLimit);
  });

  /** Gives the seconds to wait if the visit is one too many, or else 0. */
  return async function secondsToWait(request, link) {
    const limit = {
      key: `${page} ${isView(request) ? 'view' : 'post'} ${link ? `link ${link.id}` : request.ip}`,
      most: REQUEST_LIMITS.visitsPerWindow,
      windowMs: REQUEST_LIMITS.visitWindowMs,
    };
    try {
      await (isView(request) ? refuseIfSpent(context, [limit]) : spend(context, limit));
    } catch (error) {
      if (error instanceof Refusal) return error.retryAfter;
      // In an outage the visit goes on, since the form then comes back with all that was typed.
      if (!outageOf(error)) throw error;
    }
    if (isView(request)) request.viewLimit = limit;
    return 0;
  };
}
