export const EU_MARKETS = new Set(
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' '),
);

export const isEuMarket = (market) => EU_MARKETS.has(market);

export function countEuMarkets(markets) {
  let count = 0;
  for (const market of markets) if (EU_MARKETS.has(market)) count += 1;
  return count;
}

/** Market codes, with `EU-27` in place of all the Member States. */
export const marketsInShort = (markets) =>
  countEuMarkets(markets) === EU_MARKETS.size
    ? ['EU-27', ...markets.filter((market) => !isEuMarket(market))]
    : markets;
