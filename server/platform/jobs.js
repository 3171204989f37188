import { Mutex } from 'async-mutex';

/**
 * Runs timed work. A job is `{ name, everyMs, run(context) }`, and must be safe to run on several
 * servers at once. In one process it never overlaps itself, and a slow job delays no other.
 */
export function createJobRunner(context) {
  let jobs = [];
  let running = false;

  async function runOnce(job) {
    job.queued = false;
    try {
      await job.run(context);
    } catch (error) {
      context.log.error(
        { err: error, job: job.name },
        'timed work failed, and will be tried again',
      );
    }
  }

  function queue(job) {
    if (!running || job.queued) return;
    job.queued = true;
    job.turn.runExclusive(() => running && runOnce(job));
  }

  return {
    register(definitions) {
      jobs = definitions.map((job) => ({ ...job, turn: new Mutex() }));
    },
    start() {
      running = true;
      for (const job of jobs) {
        job.timer = setInterval(queue, job.everyMs, job).unref();
        queue(job);
      }
    },
    /** Runs a job soon rather than at its next turn. Call it after the commit that made the work. */
    nudge(name) {
      for (const job of jobs) if (job.name === name) setImmediate(queue, job);
    },
    /** Finishes all that is due now. Two rounds, since one job can make work for another. */
    async runDue() {
      for (const job of [...jobs, ...jobs]) await job.turn.runExclusive(() => runOnce(job));
    },
    async stop() {
      running = false;
      for (const job of jobs) clearInterval(job.timer);
      await Promise.all(jobs.map((job) => job.turn.waitForUnlock()));
    },
  };
}
