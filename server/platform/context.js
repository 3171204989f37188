import { chmod, mkdir } from 'node:fs/promises';
import pino from 'pino';
import { createClock } from './clock.js';
import { migrate } from './db/migrate.js';
import { openDatabase } from './db/open-database.js';
import { openFiles } from './files/open-files.js';
import { createJobRunner } from './jobs.js';

// Drivers attach the failing row or address to an error, and those can hold secrets.
const err = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** Opens the storage as it is, without migrating. Operations take the result as `context`. */
export async function openStorage(
  config,
  { clock = createClock(), logTo = pino.destination(2) } = {},
) {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  await chmod(config.dataDir, 0o700);
  const log = pino({ level: config.logLevel, serializers: { err } }, logTo);
  const context = {
    config,
    clock,
    log,
    db: await openDatabase(config, log),
    files: await openFiles(config),
  };
  context.jobs = createJobRunner(context);
  context.close = async () => {
    await context.jobs.stop();
    context.files.close();
    await context.db.destroy();
  };
  return context;
}

/** `{ config, clock, log, db, files, jobs, close }`, on a database that is up to date. */
export async function openContext(config, options) {
  const context = await openStorage(config, options);
  try {
    await migrate(context.db);
  } catch (error) {
    await context.close();
    throw error;
  }
  return context;
}
