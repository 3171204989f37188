import { setTimeout as sleep } from 'node:timers/promises';

const GIVE_UP_MS = 60_000;

/** Waits for something that another process does and announces to nobody. */
export async function until(holds) {
  const giveUpAt = performance.now() + GIVE_UP_MS;
  while (!(await holds())) {
    if (performance.now() > giveUpAt) throw new Error(`This never came to hold: ${holds}`);
    await sleep(20);
  }
}
