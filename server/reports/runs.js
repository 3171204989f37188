import { Semaphore } from 'async-mutex';
import { createTurns } from '../platform/turns.js';

const RUNS_AT_ONCE = 3;

/**
 * Makes reports one run at a time for each workspace, and for a few workspaces at once. A workspace
 * has one place in that queue, so it cannot crowd out another. A run takes the workspace as it is
 * when it begins, so all who ask before then share it.
 */
export function createRuns(make) {
  const [inTurn, places] = [createTurns(), new Semaphore(RUNS_AT_ONCE)];
  const [notBegun, unfinished] = [new Map(), new Set()];
  return {
    reportsFor(caller) {
      const key = `${caller.workspace.id} ${caller.language}`;
      if (notBegun.has(key)) return notBegun.get(key);
      const run = inTurn(caller.workspace.id, () =>
        places.runExclusive(() => {
          notBegun.delete(key);
          return make(caller);
        }),
      ).finally(() => unfinished.delete(run));
      notBegun.set(key, run);
      unfinished.add(run);
      return run;
    },
    finished: () => Promise.allSettled(unfinished),
  };
}
