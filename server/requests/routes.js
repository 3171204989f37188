import { wholeList } from '../platform/paging.js';
import { flag, idParams, integer, listOf, object } from '../platform/schemas.js';
import { askForEverything, askSupplier, countOwedParts, previewRequest } from './ask.js';
import { runCampaign } from './campaign.js';
import { cancelRequest } from './cancel.js';
import pageRoutes from './page/routes.js';
import { listRequests, showRequest, showRequestsOfLink } from './present.js';
import { resendRequest } from './reissue.js';
import {
  askSchema,
  batchSchema,
  campaignOutcome,
  campaignSchema,
  previewSchema,
  requestListQuery,
  requestSchema,
} from './schemas.js';

const config = { action: 'askSupplier' };
const createdOrRepeated = (schema) => ({ 200: schema, 201: schema });

export default async function routes(app, context) {
  const show = (caller, id) => showRequest(context, caller.workspace.id, id, caller);

  const ask = {
    summary: 'Ask a supplier about a component',
    body: askSchema,
    response: createdOrRepeated(requestSchema),
  };
  app.post('/supplier-requests', { schema: ask, config }, async ({ caller, body }, reply) => {
    const { id, created } = await askSupplier(context, caller, body);
    reply.code(created ? 201 : 200);
    return show(caller, id);
  });

  const batch = {
    summary: 'Ask for everything that a supplier owes, in one mail',
    body: batchSchema,
    response: createdOrRepeated(listOf(requestSchema, { remaining: integer })),
  };
  app.post(
    '/supplier-requests/batch',
    { schema: batch, config },
    async ({ caller, body }, reply) => {
      const { linkId, created, remaining } = await askForEverything(context, caller, body);
      reply.code(created ? 201 : 200);
      return { ...wholeList(await showRequestsOfLink(context, linkId, caller)), remaining };
    },
  );

  const campaign = {
    schema: {
      summary: 'Ask every supplier, or some, for all that they owe, in one mail each',
      body: campaignSchema,
      response: createdOrRepeated(campaignOutcome),
    },
    config,
    bodyLimit: 256 * 1024,
    async preValidation(request) {
      request.body ??= {};
    },
  };
  app.post('/supplier-requests/campaign', campaign, async ({ caller, body }, reply) => {
    const { created, outcome } = await runCampaign(context, caller, body);
    return reply.code(created ? 201 : 200).send(outcome);
  });

  const list = {
    summary: 'Supplier requests, newest first',
    querystring: requestListQuery,
    response: { 200: listOf(requestSchema) },
  };
  app.get('/supplier-requests', { schema: list }, ({ caller, query }) =>
    listRequests(context, caller.workspace.id, query, caller),
  );

  const one = {
    summary: 'One supplier request',
    params: idParams,
    response: { 200: requestSchema },
  };
  app.get('/supplier-requests/:id', { schema: one }, ({ caller, params }) =>
    show(caller, params.id),
  );

  const cancel = {
    ...one,
    summary: 'Cancel an open request, or all that are open in its mail, and tell the supplier',
    querystring: object({ wholeMail: flag }),
  };
  app.post(
    '/supplier-requests/:id/cancel',
    { schema: cancel, config },
    async ({ caller, params, query }) => {
      await cancelRequest(context, caller, params.id, query);
      return show(caller, params.id);
    },
  );

  const resend = {
    ...one,
    summary: 'Mail an open request again, with all that is open in its mail',
  };
  app.post(
    '/supplier-requests/:id/resend',
    { schema: resend, config },
    async ({ caller, params }) => {
      await resendRequest(context, caller, params.id);
      return show(caller, params.id);
    },
  );

  const preview = {
    summary: 'What a request about this component would ask',
    params: idParams,
    response: { 200: previewSchema },
  };
  app.get('/components/:id/request-preview', { schema: preview }, ({ caller, params }) =>
    previewRequest(context, caller.workspace.id, params.id),
  );

  const owed = {
    summary: 'How many parts this supplier has yet to be asked about',
    params: idParams,
    response: { 200: object({ partCount: integer }) },
  };
  app.get('/suppliers/:id/owed', { schema: owed }, ({ caller, params }) =>
    countOwedParts(context, caller.workspace.id, params.id),
  );

  await app.register(async (scope) => pageRoutes(scope, context));
}
