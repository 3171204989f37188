import { countEuMarkets, EU_MARKETS } from '../markets.js';

/** Orders by `first` (lowest leads), and among equals by most EU markets. */
export const thenMostEuMarkets = (first, sku) =>
  first * (EU_MARKETS.size + 1) + EU_MARKETS.size - countEuMarkets(sku.markets);

/** Text that sorts, code unit by code unit, by priority and then by each tie-breaker. */
export const rankOf = (priority, ...ties) =>
  [String(priority).padStart(12, '0'), ...ties].join('\u0001');

export const byRank = (a, b) => (a.rank < b.rank ? -1 : Number(a.rank > b.rank));
