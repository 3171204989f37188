import { DOCUMENT_KINDS } from '@packaging-tracker/rules/documents/kinds';
import { MAX_PACK_SKUS } from '@packaging-tracker/rules/documents/limits';
import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { sendDownload } from '../platform/download.js';
import { arrayOf, id, idParams, listOf, object, oneOf, pageQuery } from '../platform/schemas.js';
import { ZIP } from '../platform/zip.js';
import { handOutPack } from './hand-out.js';
import { forgetPack } from './record.js';
import { listPacks, recordedZip, showPack } from './recorded.js';
import { packDetailSchema, packSchema } from './schemas.js';

const sendZip = (reply, { stream, fileName, bytes }) =>
  sendDownload(reply, stream, { mime: ZIP, fileName, bytes });

export default async function routes(app, context) {
  // A HEAD would build the whole ZIP, and record a pack that nobody got.
  const download = { compress: false, exposeHeadRoute: false };

  const handOut = {
    summary: "A ZIP of some SKUs' current documents, with an index. It is recorded as handed out",
    querystring: object(
      {
        sku: { ...arrayOf(id), minItems: 1, maxItems: MAX_PACK_SKUS },
        kind: arrayOf(oneOf(DOCUMENT_KINDS)),
        language: oneOf(LANGUAGES),
      },
      ['sku'],
    ),
  };
  app.get('/evidence-pack', { schema: handOut, ...download }, async ({ caller, query }, reply) => {
    const pack = await handOutPack(context, query, caller);
    const forgetIfBrokenOff = () => {
      if (pack.stream.writableEnded && reply.statusCode === 200) return;
      pack.stream.destroy();
      forgetPack(context, pack.id).catch((err) =>
        context.log.error({ err }, 'a pack that never arrived stays on record'),
      );
    };
    if (reply.raw.destroyed) forgetIfBrokenOff();
    else reply.raw.once('close', forgetIfBrokenOff);
    return sendZip(reply, pack);
  });

  const config = { action: 'seeSharing' };
  const list = {
    summary: 'The packs handed out, newest first',
    querystring: pageQuery(50, 200),
    response: { 200: listOf(packSchema) },
  };
  app.get('/packs', { schema: list, config }, ({ caller, query }) =>
    listPacks(context, caller.workspace.id, query),
  );

  const show = {
    summary: 'What a pack held, and what has changed since',
    params: idParams,
    response: { 200: packDetailSchema },
  };
  app.get('/packs/:id', { schema: show, config }, ({ caller, params }) =>
    showPack(context, params.id, caller),
  );

  const again = { summary: 'A pack that was handed out, byte for byte', params: idParams };
  app.get('/packs/:id/file', { schema: again, config, ...download }, async (request, reply) =>
    sendZip(reply, await recordedZip(context, request.caller.workspace.id, request.params.id)),
  );
}
