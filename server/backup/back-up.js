import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import yazl from 'yazl';
import { inSnapshot } from '../platform/db/helpers.js';
import { appliedMigrations, refuseNewer } from '../platform/db/migrate.js';
import { schemaOf } from '../platform/db/schema.js';
import { holdsSessions, SESSION_TABLES } from '../platform/db/sessions-file.js';
import { InputError } from '../platform/errors.js';
import { fileEntry, fileKeysIn, FORMAT, MANIFEST, tableEntry } from './format.js';
import { batchesOf } from './tables.js';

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

async function addDatabase(zip, { db, sessions }, signal) {
  const migrations = await appliedMigrations(db);
  if (migrations.length === 0) {
    throw new InputError('There is no data here to back up. Check DATA_DIR and DATABASE_URL.');
  }
  await refuseNewer(migrations, 'The database');
  const found = { migrations: migrations.sort(), sha256: {}, rows: 0, needed: new Set() };
  // Until the first start after an upgrade, the main database still has the sessions.
  const sessionsFrom = sessions && !(await holdsSessions(db)) ? sessions : db;
  async function* lines(table) {
    const source = SESSION_TABLES.includes(table) ? sessionsFrom : db;
    for await (const rows of batchesOf(source, table)) {
      for (const { fileKey, erasedAt } of rows) if (fileKey && !erasedAt) found.needed.add(fileKey);
      found.rows += rows.length;
      yield rows.map((row) => `${JSON.stringify(row)}\n`).join('');
    }
  }
  for (const table of (await schemaOf(migrations)).tables) {
    found.sha256[tableEntry(table)] = await addEntry(zip, tableEntry(table), lines(table), {
      compress: true,
      signal,
    });
  }
  return found;
}

/** The sessions' snapshot is the earlier one, so that the other has every user whom they name. */
function inSnapshots({ db, sessionsFile }, read) {
  if (!sessionsFile) return inSnapshot(db, (trx) => read({ db: trx }));
  return inSnapshot(sessionsFile, async (sessions) => {
    // A snapshot begins with its first read.
    await holdsSessions(sessions);
    return inSnapshot(db, (trx) => read({ db: trx, sessions }));
  });
}

async function fill(zip, storage, { despiteDamage, signal }) {
  const { files, clock } = storage;
  // Files are stored before their rows and outlast them by a day, so the snapshot's are all there.
  const { migrations, sha256, rows, needed } = await inSnapshots(storage, (snapshots) =>
    addDatabase(zip, snapshots, signal),
  );
  const damaged = new Set(needed);
  for await (const fileKey of files.keys()) {
    if (!needed.has(fileKey)) continue;
    const actual = await addEntry(zip, fileEntry(fileKey), await files.read(fileKey), {
      compress: false,
      signal,
    });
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
  return { rows, files: fileKeysIn(sha256).length, damaged: [...damaged] };
}

/** Writes the database, as of one moment, and its files. The file appears only once it is whole. */
export async function backUp(context, file, { despiteDamage = false } = {}) {
  if (existsSync(file)) throw new InputError(`${file} exists already. Give the backup a new name.`);
  const partial = `${file}.${process.pid}.partial`;
  const output = (await open(partial, 'w', 0o600)).createWriteStream({ flush: true });
  const zip = new yazl.ZipFile();
  const failure = new AbortController();
  const { signal } = failure;
  const stopBoth = (error) => failure.abort(error);
  const [result] = await Promise.all([
    fill(zip, context, { despiteDamage, signal }).catch(stopBoth),
    pipeline(zip.outputStream, output, { signal }).catch(stopBoth),
  ]);
  if (signal.aborted) {
    await rm(partial, { force: true });
    throw signal.reason;
  }
  await rename(partial, file);
  return result;
}
