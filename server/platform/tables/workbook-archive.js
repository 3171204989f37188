import { promisify } from 'node:util';
import { Parser } from 'htmlparser2';
import yauzl from 'yauzl';
import { MEGABYTE, TABLE_LIMITS } from './limits.js';
import { figure, ImportError } from './problems.js';

const MAX_DEPTH = 64;
const localName = (tag) => tag.slice(tag.indexOf(':') + 1);

/** Lists the parts, refusing by their declared sizes. yauzl then holds each part to its size. */
function listParts(zip) {
  if (zip.entryCount > TABLE_LIMITS.workbookParts) {
    throw new ImportError(
      `The workbook has more than ${figure(TABLE_LIMITS.workbookParts)} parts. Save the one sheet on its own.`,
    );
  }
  return new Promise((resolve, reject) => {
    const parts = new Map();
    let unpackedBytes = 0;
    zip.on('error', reject);
    zip.on('end', () => resolve(parts));
    zip.on('entry', (entry) => {
      parts.set(entry.fileName, entry);
      unpackedBytes += entry.uncompressedSize;
      if (unpackedBytes <= TABLE_LIMITS.unpackedBytes) return zip.readEntry();
      reject(
        new ImportError(
          `The workbook is too large: it unpacks to more than the limit of ${TABLE_LIMITS.unpackedBytes / MEGABYTE} MB. Save it as CSV, or split it.`,
        ),
      );
    });
    zip.readEntry();
  });
}

/** Opens the ZIP that an XLSX file is, and streams its XML parts. */
export async function openArchive(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes, { lazyEntries: true });
  const parts = await listParts(zip);

  /** Calls `open(tag, attributes, parent)` and `close(tag, text)`, until `isDone()` or the end. */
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
    if (!parts.has(path)) throw new Error(`it has no ${path}`);
    const stream = await promisify(zip.openReadStream).call(zip, parts.get(path));
    const decoder = new TextDecoder();
    for await (const chunk of stream) {
      sinceLastTag += chunk.length;
      parser.write(decoder.decode(chunk, { stream: true }));
      if (sinceLastTag > MEGABYTE) throw new Error(`a value in ${path} is larger than 1 MB`);
      if (isDone?.()) return;
    }
    if (ancestors.length > 0) throw new Error(`${path} is cut short`);
  }

  return { scan };
}
