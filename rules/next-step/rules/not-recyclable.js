import { isEuMarket } from '../../markets.js';
import { thenMostEuMarkets } from '../priority.js';

export default {
  id: 'not-recyclable',
  article: '6(3)',
  hits: (sku) => sku.grade === 'NR' && sku.markets.some(isEuMarket),
  priority: (sku) => thenMostEuMarkets(0, sku),
  explain: ({ sku }, { format }) => ({
    values: { markets: format.countries(sku.markets.filter(isEuMarket)) },
    dueOn: '2030-01-01',
    dueConditional: true,
  }),
  messages: {
    label: 'Not recyclable in an EU market',
    title: 'Plan a recyclable pack for {{code}}',
    reason:
      '{{name}} is graded not recyclable. Its EU markets: {{markets}}. The grade is indicative until the EU publishes its method; unless exempt, such packs are barred from 2030 at the earliest.',
    action: 'Open {{code}}',
  },
};
