import { keys } from '../services/keys';
import { loadPortfolio } from '../services/portfolio/sync';
import { useWorkspaceQuery } from './useServerData';

/** Every SKU of the workspace: `data.skus` in the list's order, and the `data.markets` they use. */
export const usePortfolio = (options) =>
  useWorkspaceQuery(keys.portfolio, loadPortfolio, {
    // It has a store of its own, and comparing two large portfolios field by field is slow.
    persist: false,
    structuralSharing: false,
    ...options,
  });
