import { upToDate } from '../core/change.js';
import { sendHeldFile } from '../platform/files/send-held.js';
import {
  arrayOf,
  date,
  flag,
  idParams,
  listOf,
  nullable,
  object,
  text,
  textUpTo,
} from '../platform/schemas.js';
import { listRequests, showRequest } from '../requests/present.js';
import { acceptAnswer, rejectAnswer } from '../requests/review.js';
import { requestListQuery, requestSchema } from '../requests/schemas.js';

const verdict = {
  reason: text,
  wholeAnswer: flag,
  by: { ...textUpTo(254), format: 'email', description: "The reviewer's address" },
};

const acceptance = {
  ...verdict,
  override: flag,
  validUntil: nullable({ ...date, format: 'date' }),
  covers: {
    ...arrayOf(text),
    maxItems: 100,
    description: "The fields that the answer's files cover",
  },
};

function readingRoutes(app, context, config) {
  const currentId = async ({ workspace }) => (await upToDate(context, workspace)).id;

  const list = {
    summary: 'Supplier requests, newest first, without their answer links',
    querystring: requestListQuery,
    response: { 200: listOf(requestSchema) },
  };
  app.get('/backoffice/supplier-requests', { schema: list, config }, async ({ caller, query }) =>
    listRequests(context, await currentId(caller), query),
  );

  const one = {
    summary: 'One supplier request',
    params: idParams,
    response: { 200: requestSchema },
  };
  app.get(
    '/backoffice/supplier-requests/:id',
    { schema: one, config },
    async ({ caller, params }) => showRequest(context, await currentId(caller), params.id),
  );

  const file = {
    summary: "The bytes of one of the workspace's files",
    params: object({ fileKey: text }, ['fileKey']),
  };
  app.get(
    '/backoffice/files/:fileKey',
    { schema: file, config, compress: false },
    (request, reply) => sendHeldFile(context, context.hooks.findFile, request, reply),
  );
}

export default function requestRoutes(app, context, config) {
  function verdictRoute(name, summary, body, operation) {
    const options = {
      schema: { summary, params: idParams, body, response: { 200: requestSchema } },
      config,
      async preValidation(request) {
        request.body ??= {};
      },
    };
    app.post(
      `/backoffice/supplier-requests/:id/${name}`,
      options,
      ({ caller, params, body: given }) =>
        operation(context, params.id, {
          ...given,
          workspaceId: caller.workspace.id,
          by: given.by && { email: given.by.toLowerCase() },
        }),
    );
  }

  readingRoutes(app, context, config);
  verdictRoute('accept', "Accepts a supplier's answer", object(acceptance), acceptAnswer);
  const summary = "Rejects a supplier's answer, and tells them why";
  verdictRoute('reject', summary, object(verdict, ['reason']), rejectAnswer);
}
