// Runs on a thread of its own, with its own connections, so that reading a file holds up no request.
import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { openTracker } from '../../open-tracker.js';
import { createClock } from '../../platform/clock.js';
import { outageOf } from '../../platform/errors.js';
import { spoolFolder } from '../../platform/files/spool.js';
import { refusalIn } from '../failures.js';
import { filesOf, moveUpload } from './rows.js';
import { STEPS } from './steps.js';

/** The importers read from disk, and the store may be elsewhere. */
async function withFilesOnDisk({ config, db, files }, upload, work) {
  const folder = spoolFolder(config);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const paths = new Map();
  try {
    for (const { name, fileKey } of await filesOf(db, upload.id)) {
      paths.set(name, path.join(folder, randomUUID()));
      await writeFile(paths.get(name), await files.read(fileKey), { mode: 0o600 });
    }
    await work(paths);
  } finally {
    for (const file of paths.values()) await rm(file, { force: true });
  }
}

/** Takes an upload through its present state. `progress` is shared memory for `[done, total]`. */
export default async function advance({ config, now, upload, progress }) {
  const clock = createClock();
  clock.set(now);
  const context = await openTracker(config, { clock });
  const onProgress = (done, total) => progress.set([done, total]);
  try {
    await withFilesOnDisk(context, upload, (paths) =>
      STEPS[upload.state]({ context, upload, paths, onProgress }),
    );
  } catch (error) {
    const refusal = refusalIn(error);
    if (!refusal) throw error;
    const { key, values, message, details } = refusal;
    const problem = { key, values, message, details: { causes: details?.causes } };
    await moveUpload(context, upload, 'matching', { problem }).catch((failure) => {
      // The upload then stays as it is, and is tried again when its lease ends.
      if (!outageOf(failure)) throw failure;
    });
  } finally {
    await context.close();
  }
}
