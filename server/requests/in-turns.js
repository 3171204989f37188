import { setImmediate } from 'node:timers/promises';
import { chunksOf } from '../platform/db/helpers.js';

/** A few requests at a time. SQLite never yields, so thousands at once would hold up every read. */
export async function* inTurns(requests) {
  for (const some of chunksOf(requests, 100)) {
    await setImmediate();
    yield some;
  }
}
