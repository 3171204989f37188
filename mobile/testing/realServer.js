import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { buffer } from 'node:stream/consumers';

import { serverUrl } from '../config/server';
import { http } from '../services/api/transport';
import { system } from './fakeFileSystem';

const COMMAND = path.resolve(__dirname, '../../server/cli/main.js');

async function addressOf(server) {
  for await (const line of createInterface(server.stdout)) {
    const [, address] = line.match(/^Listening on (\S+)/) ?? [];
    if (address) return address;
  }
  throw new Error('The demo server did not start');
}

/**
 * Starts the demo server, and gives it the app's calls and downloads. Jest has no XMLHttpRequest,
 * so they travel by Node's client. `isBusy` says whether one is on its way.
 */
export async function connectToDemoServer() {
  const server = spawn(process.execPath, [COMMAND, 'demo', '--memory', '--port', '0'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const address = await addressOf(server);
  server.stdout.resume();
  let running = 0;

  async function call(url, { method, headers, data }) {
    running += 1;
    try {
      const outgoing = request(url.replace(serverUrl(), address), {
        method,
        headers,
        agent: false,
      });
      const [reply] = await once(outgoing.end(data), 'response');
      return { status: reply.statusCode, body: await buffer(reply) };
    } finally {
      running -= 1;
    }
  }

  http.defaults.adapter = async (config) => {
    const headers = config.headers.toJSON();
    // As axios's own adapter for a phone does.
    if (config.data === undefined) delete headers['Content-Type'];
    const { status, body } = await call(http.getUri(config), { ...config, headers });
    return { status, data: body.toString(), config };
  };
  system.serve = (url, headers) => call(url, { headers });

  return {
    isBusy: () => running > 0,
    async stop() {
      server.kill();
      await once(server, 'exit');
    },
  };
}
