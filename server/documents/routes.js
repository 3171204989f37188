import { setImmediate as letOthersRun } from 'node:timers/promises';
import { MAX_DETAIL_SKUS, MAX_SIZED_SKUS } from '@packaging-tracker/rules/documents/limits';
import { MAX_LABEL_LENGTH } from '@packaging-tracker/rules/labels/parse';
import { sendDownload } from '../platform/download.js';
import {
  arrayOf,
  flag,
  id,
  idParams,
  integer,
  listOf,
  object,
  textUpTo,
} from '../platform/schemas.js';
import { skuDetailSchema, skuSchema } from '../core/skus/schemas.js';
import { HISTORY_PAGE, historySchema, skuHistory } from '../core/history.js';
import { PDF } from './inspect-file.js';
import { lookUpLabel } from '../core/skus/lookup.js';
import { skuDetailsPage } from '../core/skus/detail.js';
import { offlineSize } from '../core/skus/offline.js';
import { readablePassport } from './readable-passport.js';

const ids = (maxItems) => ({ ...arrayOf(id), minItems: 1, maxItems });
const onePage = (items) => ({ items, nextCursor: null });

export default async function routes(app, context) {
  const lookup = {
    summary: 'The SKUs that a scanned or typed label stands for',
    querystring: object({ payload: textUpTo(MAX_LABEL_LENGTH), symbology: textUpTo(50) }, [
      'payload',
    ]),
    response: { 200: listOf(skuSchema, { certain: flag }) },
  };
  app.get('/skus/lookup', { schema: lookup }, async ({ caller, query }) => {
    const { skus, certain } = await lookUpLabel(context, caller.workspace, query);
    return { ...onePage(skus), certain };
  });

  const details = {
    summary:
      'Many SKUs in full, to keep offline, in pages of 1,500 components. Unknown ids are left out. `history` adds its first page',
    body: object({ ids: ids(MAX_DETAIL_SKUS), history: flag, cursor: textUpTo(2000) }, ['ids']),
    response: {
      200: listOf(object({ ...skuDetailSchema(context).properties, history: historySchema })),
    },
  };
  app.post('/skus/details', { schema: details }, async ({ caller, body }) => {
    const page = await skuDetailsPage(context, body, caller);
    for (const sku of body.history ? page.items : []) {
      await letOthersRun();
      sku.history = await skuHistory(
        context,
        sku.workspaceId,
        sku.id,
        { limit: HISTORY_PAGE },
        caller.role,
      );
    }
    return page;
  });

  const size = {
    summary: 'The size of the current documents and drafts of some SKUs, or of all',
    body: object({ skuIds: ids(MAX_SIZED_SKUS) }),
    response: { 200: object({ skuCount: integer, fileCount: integer, bytes: integer }) },
  };
  app.post('/offline-size', { schema: size, bodyLimit: 256 * 1024 }, ({ caller, body }) =>
    offlineSize(context, caller.workspace.id, body.skuIds),
  );

  const readable = { summary: 'A JSON passport as a readable PDF', params: idParams };
  app.get(
    '/documents/:id/readable',
    { schema: readable, compress: false },
    async (request, reply) => {
      const { fileName, content } = await readablePassport(
        context,
        request.params.id,
        request.caller,
      );
      return sendDownload(reply, content, { mime: PDF, fileName });
    },
  );
}
