import { posix } from 'node:path';
import { unescape } from 'node:querystring';
import { promisify } from 'node:util';
import { Parser } from 'htmlparser2';
import yauzl from 'yauzl';
import { MEGABYTE, TABLE_LIMITS } from './limits.js';
import { holdTo, ImportError } from './problems.js';

const MAX_DEPTH = 64;
const localName = (tag) => tag.slice(tag.indexOf(':') + 1);

// The format compares the names of parts in any letter case, and programs rely on that.
const partKey = (path) => unescape(path).toLowerCase();

function listParts(zip) {
  holdTo(TABLE_LIMITS.workbookParts, zip.entryCount, 'parts in its workbook');
  return new Promise((resolve, reject) => {
    const parts = new Map();
    zip.on('error', reject);
    zip.on('end', () => resolve(parts));
    zip.on('entry', (entry) => {
      parts.set(partKey(entry.fileName), entry);
      zip.readEntry();
    });
    zip.readEntry();
  });
}

function holdToUnpackedSize(bytes) {
  if (bytes <= TABLE_LIMITS.unpackedBytes) return;
  throw new ImportError(
    `The sheet is too large: it unpacks to more than the limit of ${TABLE_LIMITS.unpackedBytes / MEGABYTE} MB. Save it as CSV, or split it.`,
  );
}

/** Opens the ZIP that an XLSX file is, and streams its XML parts. Only what is read counts. */
export async function openArchive(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes, { lazyEntries: true });
  const parts = await listParts(zip);
  const has = (path) => parts.has(partKey(path));
  let unpacked = 0;

  /** Calls `open(tag, attributes, parent)` and `close(tag, text, parent)`, until `isDone()` or the end. */
  async function scan(path, { open, close, isDone }) {
    const ancestors = [];
    let text = '';
    let sinceLastTag = 0;
    const parser = new Parser(
      {
        onopentag(tag, attributes) {
          const name = localName(tag);
          open?.(name, attributes, ancestors.at(-1));
          if (ancestors.push(name) > MAX_DEPTH) throw new Error(`${path} is nested too deeply`);
          text = '';
          sinceLastTag = 0;
        },
        ontext: (piece) => (text += piece),
        onclosetag: () => {
          const name = ancestors.pop();
          close?.(name, text, ancestors.at(-1));
        },
      },
      { xmlMode: true },
    );
    const part = parts.get(partKey(path));
    if (!part) throw new Error(`it has no ${path}`);
    // yauzl holds a part to the size that it declares.
    if (!isDone) holdToUnpackedSize(unpacked + part.uncompressedSize);
    const decoder = new TextDecoder();
    for await (const chunk of await promisify(zip.openReadStream).call(zip, part)) {
      holdToUnpackedSize((unpacked += chunk.length));
      sinceLastTag += chunk.length;
      parser.write(decoder.decode(chunk, { stream: true }));
      if (sinceLastTag > MEGABYTE) throw new Error(`a value in ${path} is larger than 1 MB`);
      if (isDone?.()) return;
    }
    if (ancestors.length > 0) throw new Error(`${path} is cut short`);
  }

  /** What the part at `path`, or with '' the package, points to: `{ id, type, path }`. */
  async function relationsOf(path) {
    const { dir, base } = posix.parse(path);
    const relations = [];
    await scan(posix.join(dir, '_rels', `${base}.rels`), {
      open(tag, { Id: id, Type = '', Target = '' }) {
        if (tag !== 'Relationship') return;
        const target = posix.resolve('/', dir, Target.replaceAll('\\', '/')).slice(1);
        relations.push({ id, type: posix.basename(Type), path: target });
        holdTo(TABLE_LIMITS.workbookParts, relations.length, 'parts in its workbook');
      },
    });
    return relations;
  }

  return { has, scan, relationsOf };
}
