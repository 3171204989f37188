import { isEuMarket, marketsInShort } from '../../markets.js';
import { redesignId } from '../item-ids.js';
import { thenMostEuMarkets } from '../priority.js';

// More would fill the card, so they are given by their codes.
const MARKETS_NAMED = 5;

function marketsOf(sku, format) {
  const markets = sku.markets.filter(isEuMarket);
  return markets.length > MARKETS_NAMED
    ? marketsInShort(markets).join(', ')
    : format.countries(markets);
}

export default {
  id: 'not-recyclable',
  article: '6(3)',
  hits: (sku) => sku.grade === 'NR' && sku.markets.some(isEuMarket),
  priority: (sku) => thenMostEuMarkets(0, sku),
  item: redesignId,
  explain: ({ sku }, { format }) => ({
    values: { markets: marketsOf(sku, format) },
    dueOn: '2030-01-01',
    dueConditional: true,
  }),
};
