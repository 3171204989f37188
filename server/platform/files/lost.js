import { chunksOf } from '../db/helpers.js';
import { Refusal } from '../errors.js';

const CHECKS_AT_ONCE = 32;

function lost({ log }, fileKey, name) {
  log.error({ fileKey }, 'a stored file is lost: restore it from a backup');
  return new Refusal(410, 'files:errors.file_lost', { values: { name } });
}

const refuseIfLost = (context, fileKey, name) => async (error) => {
  throw (await context.files.has(fileKey)) ? error : lost(context, fileKey, name);
};

/** A stream of a file that a record points to. If the store has lost it, a refusal that names it. */
export const readStored = (context, fileKey, name) =>
  context.files.read(fileKey).catch(refuseIfLost(context, fileKey, name));

/** The same as a Buffer. One that has not the `bytes` on record counts as lost. */
export async function readStoredWhole(context, fileKey, name, bytes) {
  const whole = await context.files.readWhole(fileKey).catch(refuseIfLost(context, fileKey, name));
  if (whole.length !== bytes) throw lost(context, fileKey, name);
  return whole;
}

/**
 * Stored `{ path, bytes, sha256 }` files, made ready for `streamZip`. A lost one is refused now,
 * since a download that has begun can only break.
 */
export async function storedForZip(context, files) {
  const check = async ({ sha256, path }) => {
    if (!(await context.files.has(sha256))) throw lost(context, sha256, path);
  };
  const distinct = new Map(files.map((file) => [file.sha256, file])).values();
  for (const some of chunksOf(distinct, CHECKS_AT_ONCE)) await Promise.all(some.map(check));
  return files.map((file) => ({ ...file, open: () => context.files.read(file.sha256) }));
}
