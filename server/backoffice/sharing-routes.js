import { listLinks } from '../links/listing.js';
import { createLink, renewLinkAddress, revokeLink, updateLink } from '../links/manage.js';
import { listSchema } from '../links/routes.js';
import { linkFields, linkSchema } from '../links/schemas.js';
import { eraseFromPacks } from '../packs/erase.js';
import { idParams, integer, noContent, object } from '../platform/schemas.js';

const scopeOf = ({ workspace }) => ({ workspaceId: workspace.id });

export default function sharingRoutes(app, context, config) {
  const byId = (summary, more) => ({
    schema: { summary, params: idParams, response: { 200: linkSchema }, ...more },
    config,
  });

  app.get('/backoffice/links', { schema: listSchema, config }, ({ caller, query }) =>
    listLinks(context, caller.workspace.id, query),
  );

  const create = {
    summary: 'Makes a customer link',
    body: object(linkFields, ['name', 'skuCodes']),
    response: { 201: linkSchema },
  };
  app.post('/backoffice/links', { schema: create, config }, async ({ caller, body }, reply) =>
    reply.code(201).send(await createLink(context, body, scopeOf(caller))),
  );

  app.patch(
    '/backoffice/links/:id',
    byId('Changes the fields that are sent', { body: object(linkFields) }),
    ({ caller, params, body }) => updateLink(context, params.id, body, scopeOf(caller)),
  );

  app.post(
    '/backoffice/links/:id/address',
    byId('Gives a link a new address, and ends the old one'),
    ({ caller, params }) => renewLinkAddress(context, params.id, scopeOf(caller)),
  );

  app.delete(
    '/backoffice/links/:id',
    byId('Revokes a link', { response: noContent }),
    async ({ caller, params }, reply) => {
      await revokeLink(context, params.id, scopeOf(caller));
      return reply.code(204).send();
    },
  );

  app.post(
    '/backoffice/documents/:id/erase-from-packs',
    byId('Erases a withdrawn document from the recorded packs, and leaves its hash', {
      response: { 200: object({ packCount: integer }) },
    }),
    ({ caller, params }) => eraseFromPacks(context, params.id, scopeOf(caller)),
  );
}
