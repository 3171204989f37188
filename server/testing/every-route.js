import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { after, before } from 'node:test';
import sharp from 'sharp';
import { uploadForm } from './backoffice.js';
import { addDocuments, skuByCode } from './documents.js';
import { workspaceWithCap } from './requests.js';
import { startServer } from './server.js';

/** Like `useServer`, with `routes`: `{ method, url, access, action }` for each, hidden ones included. */
export function useServerWithRoutes(options) {
  const server = { routes: [] };
  const collect = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url, config: { access = 'workspace', action } = {} }) => {
      server.routes.push(...[method].flat().map((each) => ({ method: each, url, access, action })));
    });
  before(async () => {
    subscribe('fastify.initialization', collect);
    Object.assign(server, await startServer(options));
    unsubscribe('fastify.initialization', collect);
  });
  after(() => server.close());
  return server;
}

export const smallPhoto = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();

/** A workspace with a record of each main kind. `ids` names them as routes do. */
export async function furnishedWorkspace(server) {
  const { admin, ask, supplierId } = await workspaceWithCap(server, {
    sku: { name: 'Secret jar' },
  });
  await addDocuments(server, admin, [{ sku_code: 'S1', kind: 'dossier' }]);
  const { id: skuId, components, documents } = await skuByCode(admin, 'S1');
  const { body: request } = await ask();
  const reminder = { title: 'Secret plan', fireAt: '2090-01-01T00:00:00Z', skuId };
  const { body: photo } = await admin.post(
    `/skus/${skuId}/photos`,
    uploadForm({}, await smallPhoto()),
  );
  const ids = {
    photoId: photo.id,
    photoKey: photo.fileKey,
    skuId,
    supplierId,
    componentId: components[0].id,
    documentId: documents[0].id,
    fileKey: documents[0].fileKey,
    requestId: request.id,
    reminderId: (await admin.post('/reminders', reminder)).body.id,
    workspaceId: admin.workspaceId,
  };
  return { admin, ids };
}
