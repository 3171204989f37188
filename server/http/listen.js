import { InputError } from '../platform/errors.js';
import { buildServer } from './build-server.js';

const DRAIN_MS = 25_000;

const ADVICE = {
  EADDRINUSE: ({ port }) => `Port ${port} is in use. Choose another with --port.`,
  EACCES: ({ port }) => `This user may not listen on port ${port}. Choose another with --port.`,
  EADDRNOTAVAIL: ({ host }) => `${host} is not this machine's address. Choose one with --host.`,
};

async function drain(app, { log }) {
  // A proxy keeps its connections open after their last reply, which would hold up the end.
  const idle = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => {
    log.warn('requests that are still running are cut off');
    app.server.closeAllConnections();
  }, DRAIN_MS);
  await app.close();
  clearInterval(idle);
  clearTimeout(deadline);
}

/** Serves on a port and starts the timed work. `close` lets running requests finish. */
export async function listen(context, { host = '127.0.0.1', port = 0 } = {}) {
  const app = await buildServer(context);
  await app.listen({ host, port }).catch((error) => {
    throw error.code in ADVICE ? new InputError(ADVICE[error.code]({ host, port })) : error;
  });
  const url = `http://${host.includes(':') ? `[${host}]` : host}:${app.server.address().port}`;
  context.config.publicUrl ??= url;
  context.jobs.start();
  return { app, url, close: () => drain(app, context) };
}
