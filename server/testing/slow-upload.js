import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * Sends half of a form, on a connection that stays open as a proxy's does. `finish()` sends the
 * rest, and gives `{ status, body }`.
 */
export async function startUpload(url, headers, form) {
  const encoded = new Response(form);
  const bytes = Buffer.from(await encoded.arrayBuffer());
  const sending = request(url, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { ...headers, ...Object.fromEntries(encoded.headers), 'content-length': bytes.length },
  });
  const replied = once(sending, 'response');
  // An upload that is never finished fails, with nobody waiting for it.
  replied.catch(() => {});
  const half = Math.floor(bytes.length / 2);
  sending.write(bytes.subarray(0, half));
  return {
    giveUp: () => sending.destroy(),
    async finish() {
      await new Promise((resolve) => sending.end(bytes.subarray(half), resolve));
      const [reply] = await replied;
      return { status: reply.statusCode, body: await json(reply) };
    },
  };
}
