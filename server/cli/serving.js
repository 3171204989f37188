import { InvalidArgumentError } from 'commander';

function asPort(value) {
  if (!/^\d+$/.test(value) || Number(value) > 65_535)
    throw new InvalidArgumentError('Use a number from 0 to 65535.');
  return Number(value);
}

export const withAddressOptions = (command) =>
  command
    .option('--port <number>', 'the port; 0 picks a free one', asPort, 8040)
    .option('--host <host>', 'the address to listen on', '127.0.0.1');

/** Serves until a signal, lets running requests finish, and returns. The caller closes the context. */
export async function serveUntilStopped(context, address, onListening = () => {}) {
  const { listen } = await import('../http/listen.js');
  const server = await listen(context, address);
  const stopped = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, resolve);
  });
  console.log(`Listening on ${server.url}`);
  await onListening(server.url);
  context.log.info({ signal: await stopped }, 'finishing running requests');
  await server.close();
}
