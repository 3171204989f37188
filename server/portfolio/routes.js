import { arrayOf, idParams, listOf, pageQuery, text, textUpTo } from '../platform/schemas.js';
import { HISTORY_PAGE, historySchema, skuHistory } from '../core/history.js';
import { skuDetailSchema } from '../core/skus/schemas.js';
import { skuDetail } from '../core/skus/detail.js';
import { listRowSchema } from '../core/skus/list-rows.js';
import { syncSkus } from '../core/skus/sync.js';

export default async function routes(app, context) {
  const sync = {
    summary: 'Every SKU, or with `since` those that changed',
    querystring: pageQuery(1000, 5000, { since: textUpTo(200) }),
    response: { 200: listOf(listRowSchema, { removed: arrayOf(text), syncToken: text }) },
  };
  app.get('/skus', { schema: sync }, ({ caller, query }) =>
    syncSkus(context, caller.workspace, query),
  );

  const detail = {
    summary: 'One SKU in full',
    params: idParams,
    response: { 200: skuDetailSchema(context) },
  };
  app.get('/skus/:id', { schema: detail }, ({ caller, params }) =>
    skuDetail(context, params.id, caller),
  );

  const history = {
    summary: "A SKU's timeline, newest first",
    params: idParams,
    querystring: pageQuery(HISTORY_PAGE, 500),
    response: { 200: historySchema },
  };
  app.get('/skus/:id/history', { schema: history }, ({ caller, params, query }) =>
    skuHistory(context, caller.workspace.id, params.id, query, caller.role),
  );
}
