import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { InputError } from '../errors.js';

// Longer than any request may take, or any command waits for a lock.
const ABANDONED_AFTER_MS = 3_600_000;

export const spoolFolder = (config) => path.join(config.dataDir, 'spool');

async function openFolder(folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // What root stored among another user's files, that user's server could not read.
  if (process.geteuid?.() === 0 && (await stat(folder)).uid !== 0)
    throw new InputError('Run this as the user who owns DATA_DIR, and not as root.');
}

/**
 * Writes a Buffer or stream to a temporary file while hashing it, then hands the file to
 * `keep(temporaryPath, stored)`. Gives `stored`: `{ fileKey, sha256, bytes }`.
 */
export async function spool(folder, source, keep) {
  await openFolder(folder);
  const temporary = path.join(folder, randomUUID());
  const hash = createHash('sha256');
  let bytes = 0;
  async function* measure(chunks) {
    for await (const chunk of chunks) {
      hash.update(chunk);
      bytes += chunk.length;
      yield chunk;
    }
  }
  try {
    const chunks = source instanceof Uint8Array ? [source] : source;
    await writeFile(temporary, measure(chunks), { mode: 0o600, flush: true });
    const sha256 = hash.digest('hex');
    const stored = { fileKey: sha256, sha256, bytes };
    await keep(temporary, stored);
    return stored;
  } finally {
    await rm(temporary, { force: true });
  }
}

/** Removes what a killed process left half written. */
export async function sweepSpool({ config }) {
  const folder = spoolFolder(config);
  await openFolder(folder);
  for (const name of await readdir(folder)) {
    const file = path.join(folder, name);
    const written = await stat(file).catch(() => null);
    if (written && Date.now() - written.mtimeMs > ABANDONED_AFTER_MS)
      await rm(file, { force: true });
  }
}
