import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { outageOf } from '../errors.js';

export const ATTEMPTS = 5;
const FIRST_PAUSE_MS = 100;

const mayPass = (error) =>
  Boolean(outageOf(error)) ||
  error.$metadata?.httpStatusCode === 429 ||
  /^(TimeoutError|RequestTimeout)$/.test(error.name);

/** The client retries nothing that has a stream, which it cannot rewind. `send` opens a new one. */
export async function sendStream(send) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await send();
    } catch (error) {
      if (attempt === ATTEMPTS || !mayPass(error)) throw error;
      await sleep(FIRST_PAUSE_MS * 2 ** attempt * (0.5 + Math.random() / 2));
    }
  }
}

/**
 * An object as a stream that outlasts its connection, which either end closes while a reader
 * pauses. `get(range)` asks for the object, or for the rest of it.
 */
export async function resumableStream(get) {
  const first = await get();
  let body = first.Body;
  async function* chunks() {
    let [read, failures] = [0, 0];
    while (read < first.ContentLength) {
      try {
        for await (const chunk of body) {
          [read, failures] = [read + chunk.length, 0];
          yield chunk;
        }
        return;
      } catch (error) {
        failures += 1;
        if (stream.destroyed || failures === ATTEMPTS) throw error;
        if (read < first.ContentLength) body = (await get(`bytes=${read}-`)).Body;
        if (stream.destroyed) return void body.destroy();
      }
    }
  }
  const stream = Readable.from(chunks(), { objectMode: false });
  return stream.once('close', () => body.destroy());
}
