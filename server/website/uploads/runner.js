import { Piscina } from 'piscina';
import { moveUpload, readUpload, RUNNING_STATES, UPLOAD_JOB } from './rows.js';

export const UPLOADS_AT_ONCE = 2;

const LEASE_MS = 30_000;
const MOST_ATTEMPTS = 3;
/** A confirmed import would rather wait for another than fail. */
const LOCK_WAIT_MS = 600_000;

let pool;

/** `[done, total]` for each upload that this server is working on. */
const running = new Map();

export function progressOf({ id }) {
  const [done, total] = running.get(id) ?? [];
  return { done, total };
}

// Leases run on real time, which the sandbox's clock does not move.
const leaseEnd = () => new Date(Date.now() + LEASE_MS).toISOString();

const updateAttempt = (db, { id, version, attempts }, values) =>
  db
    .updateTable('uploads')
    .set(values)
    .where((is) => is.and({ id, version, attempts }));

const waitingUploads = (db) =>
  db
    .selectFrom('uploads')
    .select(['id', 'version', 'attempts'])
    .where('state', 'in', RUNNING_STATES)
    .where((is) => is('leasedUntil', 'is', null).or('leasedUntil', '<', new Date().toISOString()))
    .orderBy('createdAt')
    .limit(UPLOADS_AT_ONCE + 1)
    .execute();

async function runOnThread({ config, clock, db, log }, upload) {
  pool ??= new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: UPLOADS_AT_ONCE,
    idleTimeout: 120_000,
  });
  const renew = () =>
    updateAttempt(db, upload, { leasedUntil: leaseEnd() })
      .execute()
      .catch((err) => log.debug({ err }, "an upload's lease was not renewed"));
  const renewal = setInterval(renew, LEASE_MS / 3);
  const { trustProxy, ...plain } = config;
  await pool
    .run({
      config: { ...plain, lockWaitMs: LOCK_WAIT_MS },
      now: clock.instant(),
      upload,
      progress: running.get(upload.id),
    })
    .finally(() => clearInterval(renewal));
}

async function attempt(context, waiting) {
  const claim = { attempts: waiting.attempts + 1, leasedUntil: leaseEnd() };
  const row = await updateAttempt(context.db, waiting, claim).returningAll().executeTakeFirst();
  if (!row) return;
  const upload = readUpload(row);
  try {
    if (upload.attempts > MOST_ATTEMPTS) throw new Error('The server stopped on each attempt.');
    await runOnThread(context, upload);
  } catch (err) {
    context.log.error({ err, uploadId: upload.id }, 'an upload failed');
    await moveUpload(context, upload, 'matching', { problem: { key: 'common:errors.internal' } });
  }
}

/** Works on one upload that waits for the server, or that a server left when it stopped. */
export async function runNextUpload(context) {
  const waiting = (await waitingUploads(context.db)).find(({ id }) => !running.has(id));
  if (!waiting) return;
  running.set(waiting.id, new Int32Array(new SharedArrayBuffer(8)));
  await attempt(context, waiting).finally(() => running.delete(waiting.id));
  context.jobs.nudge(UPLOAD_JOB);
}
