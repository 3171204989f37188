import { listOf, pageQuery } from '../platform/schemas.js';
import { listLinks } from './listing.js';
import { linkSchema } from './schemas.js';

export const listSchema = {
  summary: "The workspace's customer links, newest first",
  querystring: pageQuery(50, 200),
  response: { 200: listOf(linkSchema) },
};

export default async function routes(app, context) {
  app.get('/links', { schema: listSchema, config: { action: 'seeSharing' } }, ({ caller, query }) =>
    listLinks(context, caller.workspace.id, query),
  );
}
