import { createHash } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import yazl from 'yazl';
import { inSnapshot } from '../platform/db/helpers.js';
import { appliedMigrations, refuseNewer } from '../platform/db/migrate.js';
import { InputError } from '../platform/errors.js';
import { fileEntry, FORMAT, isFileEntry, MANIFEST, tableEntry } from './format.js';
import { batchesOf, tablesOf } from './tables.js';

// Any stored file whose key a row mentions goes in. One named as a `fileKey`, in a column or in
// JSON, must be there.
const KEY = /("fileKey\\?":\\?")?([0-9a-f]{64})/g;

/** Adds one entry, waits until all of it has gone in, and gives its SHA-256. */
async function addEntry(zip, name, chunks, { compress, signal }) {
  const hash = createHash('sha256');
  const entry = new PassThrough();
  zip.addReadStream(entry, name, { compress });
  async function* hashing(source) {
    for await (const chunk of source) {
      hash.update(chunk);
      yield chunk;
    }
  }
  await pipeline(hashing(chunks), entry, { signal });
  return hash.digest('hex');
}

async function addDatabase(zip, db, signal) {
  const migrations = await appliedMigrations(db);
  if (migrations.length === 0) {
    throw new InputError('There is no data here to back up. Check DATA_DIR and DATABASE_URL.');
  }
  await refuseNewer(migrations, 'The database');
  const found = {
    migrations: migrations.sort(),
    sha256: {},
    rows: 0,
    keys: new Set(),
    needed: new Set(),
  };
  async function* lines(table) {
    for await (const rows of batchesOf(db, table)) {
      const text = rows.map((row) => `${JSON.stringify(row)}\n`).join('');
      for (const [, named, key] of text.matchAll(KEY)) (named ? found.needed : found.keys).add(key);
      found.rows += rows.length;
      yield text;
    }
  }
  for (const table of await tablesOf(migrations)) {
    found.sha256[tableEntry(table)] = await addEntry(zip, tableEntry(table), lines(table), {
      compress: true,
      signal,
    });
  }
  return found;
}

async function fill(zip, { db, files, clock }, { despiteDamage, signal }) {
  // Files never change and are stored before their rows, so the snapshot's files are all there.
  const { migrations, sha256, rows, keys, needed } = await inSnapshot(db, (trx) =>
    addDatabase(zip, trx, signal),
  );
  const damaged = new Set(needed);
  for await (const fileKey of files.keys()) {
    if (!needed.has(fileKey) && !keys.has(fileKey)) continue;
    const actual = await addEntry(zip, fileEntry(fileKey), await files.read(fileKey), {
      compress: false,
      signal,
    });
    damaged.add(fileKey);
    if (actual !== fileKey) continue;
    sha256[fileEntry(fileKey)] = fileKey;
    damaged.delete(fileKey);
  }
  if (damaged.size > 0 && !despiteDamage) {
    throw new InputError(
      `No backup was made: ${damaged.size} stored file(s) are missing or damaged, such as ${[...damaged][0]}. Check DATA_DIR and FILES_URL. To back up all the rest, add --despite-damage.`,
    );
  }
  const manifest = { format: FORMAT, createdAt: clock.instant(), migrations, sha256 };
  zip.addBuffer(Buffer.from(JSON.stringify(manifest)), MANIFEST);
  zip.end();
  return { rows, files: Object.keys(sha256).filter(isFileEntry).length, damaged: [...damaged] };
}

/** Writes the database, as of one moment, and its files. The file appears only once it is whole. */
export async function backUp(context, file, { despiteDamage = false } = {}) {
  if (existsSync(file)) throw new InputError(`${file} exists already. Give the backup a new name.`);
  const partial = `${file}.${process.pid}.partial`;
  const zip = new yazl.ZipFile();
  const failure = new AbortController();
  const { signal } = failure;
  const stopBoth = (error) => failure.abort(error);
  const [result] = await Promise.all([
    fill(zip, context, { despiteDamage, signal }).catch(stopBoth),
    pipeline(zip.outputStream, createWriteStream(partial, { mode: 0o600, flush: true }), {
      signal,
    }).catch(stopBoth),
  ]);
  if (signal.aborted) {
    await rm(partial, { force: true });
    throw signal.reason;
  }
  await rename(partial, file);
  return result;
}
