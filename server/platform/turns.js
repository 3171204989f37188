import { Mutex, withTimeout } from 'async-mutex';
import { storageBusy } from './errors.js';

/**
 * Gives `inTurn(key, work)`, which runs the works of one key one after another. With `waitMs`, a
 * work that has waited that long is refused as busy.
 */
export function createTurns(waitMs) {
  const lines = new Map();
  const newMutex = () => (waitMs ? withTimeout(new Mutex(), waitMs, storageBusy()) : new Mutex());
  return async function inTurn(key, work) {
    if (!lines.has(key)) lines.set(key, { mutex: newMutex(), length: 0 });
    const line = lines.get(key);
    line.length += 1;
    try {
      return await line.mutex.runExclusive(work);
    } finally {
      line.length -= 1;
      if (line.length === 0) lines.delete(key);
    }
  };
}
