import { keys } from '../services/keys';
import { activeCache } from '../services/offline/cache';
import { dropOutdated } from '../services/portfolio/outdated';
import { loadPortfolio } from '../services/portfolio/sync';
import { useWorkspaceQuery } from './useServerData';

function load(context) {
  const cache = activeCache();
  return loadPortfolio(context, (change) => dropOutdated(cache, change));
}

/** Every SKU of the workspace: `data.skus` in the list's order, and the `data.markets` they use. */
export const usePortfolio = (options) =>
  useWorkspaceQuery(keys.portfolio, load, {
    // It has a store of its own, and comparing two large portfolios field by field is slow.
    persist: false,
    structuralSharing: false,
    ...options,
  });
