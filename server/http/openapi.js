import swagger from '@fastify/swagger';
import manifest from '../manifest.js';

const WORKSPACE_HEADER = { type: 'object', properties: { 'x-workspace-id': { type: 'string' } } };

function withAccess({ schema = {}, url, route }) {
  const { access = 'workspace' } = route.config ?? {};
  const headers = {
    workspace: { ...WORKSPACE_HEADER, required: ['x-workspace-id'] },
    'user-or-workspace': WORKSPACE_HEADER,
  }[access];
  const security =
    access === 'public' ? [] : [{ [access === 'key' ? 'backOfficeKey' : 'accessToken']: [] }];
  return { url, schema: { ...schema, security, ...(headers && { headers }) } };
}

export async function serveOpenApi(app) {
  const bearer = { type: 'http', scheme: 'bearer' };
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Packaging Compliance Tracker', version: manifest.version },
      components: { securitySchemes: { accessToken: bearer, backOfficeKey: bearer } },
    },
    transform: withAccess,
  });
  app.get('/openapi.json', { schema: { hide: true }, config: { access: 'public' } }, async () =>
    app.swagger(),
  );
}
