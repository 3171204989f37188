import compress from '@fastify/compress';
import Fastify from 'fastify';
import backofficeRoutes from '../backoffice/routes.js';
import { installSandbox } from '../sandbox/routes.js';
import { WEBSITE_JOBS } from '../website/jobs.js';
import websiteRoutes from '../website/routes.js';
import { serveBrowserApp } from './browser-app.js';
import { installErrorReplies } from './error-replies.js';
import { serveFiles } from './file-route.js';
import { installGuard } from './guard.js';
import { serveHealth } from './health.js';
import { serveOpenApi } from './openapi.js';
import { installRequestLog } from './request-log.js';
import { setSecurityHeaders } from './security-headers.js';

/** The whole API on a context. It neither listens nor starts the timed work. */
export async function buildServer(context) {
  const app = Fastify({
    trustProxy: context.config.trustProxy,
    bodyLimit: 64 * 1024,
    // A photo on a poor mobile link takes many minutes.
    requestTimeout: 1_800_000,
    // What still arrives on an open connection during a shutdown is served.
    return503OnClosing: false,
    routerOptions: { maxParamLength: 320 },
    frameworkErrors: (error, request, reply) =>
      setSecurityHeaders(request, reply, () =>
        reply.code(400).send({ code: 'bad_input', message: error.message }),
      ),
  });
  app.addHook('onRequest', setSecurityHeaders);
  installRequestLog(app, context);
  installErrorReplies(app, context);
  await serveOpenApi(app);
  await app.register(compress, {
    threshold: 4096,
    // Up to here, setting up a stream costs more than compressing in one go.
    syncThreshold: 65_536,
    encodings: ['gzip'],
    globalDecompression: false,
  });
  if (context.config.sandbox) installSandbox(app, context);
  installGuard(app, context);

  serveHealth(app, context);
  serveFiles(app, context);
  await serveBrowserApp(app);
  // Each in its own scope, so that a feature's body parsers and hooks reach no other.
  for (const routes of [...context.hooks.routes, backofficeRoutes, websiteRoutes])
    await app.register(async (scope) => routes(scope, context));
  context.jobs.register([...context.hooks.jobs, ...WEBSITE_JOBS]);
  return app;
}
