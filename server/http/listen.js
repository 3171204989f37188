import { InputError } from '../platform/errors.js';
import { buildServer } from './build-server.js';

/** Serves on a port and starts the timed work. `close` lets running requests finish. */
export async function listen(context, { host = '127.0.0.1', port = 0 } = {}) {
  const app = await buildServer(context);
  try {
    await app.listen({ host, port });
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new InputError(`Port ${port} is in use. Choose another with --port.`);
  }
  const url = `http://${host.includes(':') ? `[${host}]` : host}:${app.server.address().port}`;
  context.config.publicUrl ??= url;
  context.jobs.start();
  return { app, url, close: () => app.close() };
}
