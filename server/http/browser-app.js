import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { Refusal } from '../platform/errors.js';

const BROWSER_APP = fileURLToPath(new URL('../../dist/app', import.meta.url));

// The refresh token lives in this origin, so nothing but our own scripts may run or be called.
const POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self' blob: data:",
  "media-src 'self' blob:",
  "connect-src 'self' blob: data:",
  "worker-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const isBuilt = (file) => existsSync(path.join(BROWSER_APP, file));

export async function serveBrowserApp(app) {
  await app.register(fastifyStatic, {
    root: BROWSER_APP,
    serve: false,
    cacheControl: false,
    preCompressed: true,
  });
  const options = { schema: { hide: true }, config: { access: 'public' } };
  for (const url of ['/', '/app'])
    app.get(url, options, (request, reply) => reply.redirect('/app/'));

  app.get('/app/*', options, async (request, reply) => {
    const wanted = path.posix.normalize(`/${request.params['*']}`);
    const isAsset = /^\/(_expo|assets)\//.test(wanted);
    if (!isBuilt('index.html')) throw new Refusal(404, 'common:errors.app_not_built');
    reply.header('content-security-policy', POLICY);
    // Assets have their hash in their name. Any address that is no file is one of the app's screens.
    reply.header('cache-control', isAsset ? 'public, max-age=31536000, immutable' : 'no-cache');
    return reply.sendFile(
      isAsset || (path.extname(wanted) && isBuilt(wanted)) ? wanted : 'index.html',
    );
  });
}
