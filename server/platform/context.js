import { chmod, mkdir, stat } from 'node:fs/promises';
import { createClock } from './clock.js';
import { migrate } from './db/migrate.js';
import { openDatabase, openSessionsFile } from './db/open-database.js';
import { moveSessionsToFile } from './db/sessions-file.js';
import { InputError } from './errors.js';
import { enterInLedger } from './files/ledger.js';
import { openFiles } from './files/open-files.js';
import { createJobRunner } from './jobs.js';
import { createLog } from './log.js';
import { createTurns } from './turns.js';

const STICKY = 0o1000;

async function makePrivateFolder(folder) {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    // Closing a folder such as /tmp would break every other program.
    if ((await stat(folder)).mode & STICKY) throw new Error('all users share it');
    await chmod(folder, 0o700);
  } catch (error) {
    throw new InputError(
      `${folder} cannot be the data folder (${error.code ?? error.message}). Set DATA_DIR to a folder that this user owns, and that holds nothing else.`,
    );
  }
}

/** Opens the storage as it is: nothing is migrated, and stored files enter no ledger. */
export async function openStorage(config, { clock = createClock(), logTo, beforeStoring } = {}) {
  await makePrivateFolder(config.dataDir);
  const log = createLog(config, logTo);
  const context = {
    config,
    clock,
    log,
    db: await openDatabase(config, log),
    sessionsFile: await openSessionsFile(config),
    inTurn: createTurns(config.lockWaitMs),
    files: await openFiles(config, beforeStoring),
  };
  context.jobs = createJobRunner(context);
  context.close = async () => {
    await context.jobs.stop();
    context.files.close();
    await context.db.destroy();
    await context.sessionsFile?.destroy();
  };
  return context;
}

/** `{ config, clock, log, db, sessionsFile, inTurn, files, jobs, hooks, close }`, on a database that is up to date. */
export async function openContext(config, { hooks, ...options } = {}) {
  const context = await openStorage(config, {
    ...options,
    beforeStoring: (fileKey) => enterInLedger(context.db, fileKey),
  });
  try {
    await migrate(context.db);
    await moveSessionsToFile(context);
  } catch (error) {
    await context.close();
    throw error;
  }
  return Object.assign(context, { hooks });
}
