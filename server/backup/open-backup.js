import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import { refuseNewer } from '../platform/db/migrate.js';
import { schemaOf } from '../platform/db/schema.js';
import { InputError } from '../platform/errors.js';
import { fileKeysIn, FORMAT, MANIFEST, tableEntry } from './format.js';

async function check(zip) {
  const entries = new Map();
  zip.on('entry', (entry) => entries.set(entry.fileName, entry));
  await once(zip, 'end');
  async function read(name) {
    if (!entries.has(name)) throw new Error(`it lacks ${name}`);
    return promisify(zip.openReadStream).call(zip, entries.get(name));
  }

  const { format, migrations, sha256 } = await json(await read(MANIFEST));
  if (format > FORMAT)
    throw new InputError(
      'The backup was written by a newer release. Upgrade packaging-tracker first.',
    );
  await refuseNewer(migrations, 'The backup');
  const { tables } = await schemaOf(migrations);
  for (const name of new Set([...tables.map(tableEntry), ...Object.keys(sha256)])) {
    const hash = createHash('sha256');
    for await (const chunk of await read(name)) hash.update(chunk);
    if (hash.digest('hex') !== sha256[name]) throw new Error(`${name} does not match its checksum`);
  }
  return { migrations, tables, fileKeys: fileKeysIn(sha256), read, close: () => zip.close() };
}

/** Opens a backup after checking every byte that a restore would use. */
export async function openBackup(file) {
  let zip;
  try {
    zip = await promisify(yauzl.open)(file, { autoClose: false });
    return await check(zip);
  } catch (error) {
    zip?.close();
    if (error instanceof InputError || error.syscall === 'open') throw error;
    throw new InputError(
      `${file} is damaged, or is not a backup (${error.message}). Nothing was restored.`,
    );
  }
}
