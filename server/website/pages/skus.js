import { prepareSearch, searchSkus } from '../../core/skus/search.js';
import { skuLists } from '../waiting.js';

export default function declare({ workspace: site }, context) {
  site.page('/skus', async (visit) => {
    const { t, query, workspace } = visit;
    const [search, counter, cursor] = ['q', 'filter', 'cursor'].map(query.text);
    const wanted = { search: search.slice(0, 200), counter, cursor, limit: 50 };
    const { items, exact, nextCursor } = await searchSkus(context, workspace, wanted);
    prepareSearch(context, workspace);
    const first = exact && !counter && !cursor ? [exact] : [];
    return {
      ...{ template: 'skus', title: t('skus.title'), nextCursor },
      items: [...first, ...items.filter(({ id }) => counter || id !== exact?.id)],
      filters: [
        ['', t('skus.all')],
        ...skuLists(visit).map(({ id, label }) => [id, label]),
        ['archived', t('skus.archived')],
      ],
    };
  });
}
