import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { MAX_PDF_BYTES } from '@packaging-tracker/rules/documents/limits';
import {
  MAX_PASSPORT_BYTES,
  parsePassport,
  PassportError,
} from '@packaging-tracker/rules/passport/parse';
import { fileTypeFromBuffer } from 'file-type';

export const PDF = 'application/pdf';
export const JSON_FILE = 'application/json';

const HEAD_BYTES = 4100;
const END_MARK = '%%EOF';
const OBJECT_MARK = ' 0 obj';
const UNREADABLE = {
  ENOENT: 'does not exist',
  ENOTDIR: 'does not exist',
  EACCES: 'may not be read',
};

/** Its message completes "The file …". */
export class UnfitFile extends Error {}

const megabytes = (bytes) => `${bytes / 1024 / 1024} MB`;

/** One pass over the file for its checksum, its first bytes and whether it ends as a PDF does. */
async function scan(path) {
  const hash = createHash('sha256');
  let head;
  let bytes = 0;
  let overlap = Buffer.alloc(0);
  let isClosed = false;
  for await (const chunk of createReadStream(path, { highWaterMark: 256 * 1024 })) {
    head ??= chunk.subarray(0, HEAD_BYTES);
    hash.update(chunk);
    bytes += chunk.length;
    // A revised or web-optimised PDF has early end marks too: only one after the last object counts.
    const window = Buffer.concat([overlap, chunk]);
    const [end, object] = [window.lastIndexOf(END_MARK), window.lastIndexOf(OBJECT_MARK)];
    if (end !== object) isClosed = end > object;
    overlap = window.subarray(-OBJECT_MARK.length);
  }
  return { sha256: hash.digest('hex'), bytes, head, isClosed };
}

async function checkPassport(path, bytes) {
  if (bytes > MAX_PASSPORT_BYTES) {
    throw new UnfitFile(`is larger than ${megabytes(MAX_PASSPORT_BYTES)}, the limit for JSON`);
  }
  const content = await readFile(path);
  if (!isUtf8(content)) throw new UnfitFile('is neither a PDF nor JSON saved as UTF-8');
  try {
    parsePassport(content.toString());
  } catch (error) {
    throw error instanceof PassportError ? new UnfitFile(error.message) : error;
  }
}

async function checkSize(path) {
  const details = await stat(path);
  if (!details.isFile()) throw new UnfitFile('is a folder or a device, not a file');
  if (details.size === 0) throw new UnfitFile('is empty');
  if (details.size > MAX_PDF_BYTES) {
    throw new UnfitFile(`is larger than ${megabytes(MAX_PDF_BYTES)}`);
  }
}

async function inspect(path, { mayBeJson, name }) {
  await checkSize(path);
  const { sha256, bytes, head, isClosed } = await scan(path);
  const type = await fileTypeFromBuffer(head);
  if (type && type.mime !== PDF) {
    const wanted = mayBeJson ? 'a PDF or JSON' : 'a PDF';
    throw new UnfitFile(`holds ${type.ext.toUpperCase()} data, not ${wanted}`);
  }
  const extension = extname(name).toLowerCase();
  // Readers accept a few stray bytes before the header, and some scanners write them.
  if (/^[^{<]{0,1024}%PDF-\d/.test(head.toString('latin1'))) {
    if (extension === '.json') throw new UnfitFile('is named as JSON but is a PDF');
    if (!isClosed) throw new UnfitFile('is a PDF that has been cut short; copy or export it again');
    return { sha256, bytes, mime: PDF };
  }
  if (!mayBeJson || extension === '.pdf') throw new UnfitFile('is not a PDF');
  await checkPassport(path, bytes);
  return { sha256, bytes, mime: JSON_FILE };
}

/** Judges a file by its content and gives `{ sha256, bytes, mime }`, or throws UnfitFile. */
export const inspectFile = (path, { mayBeJson, name }) =>
  inspect(path, { mayBeJson, name }).catch((error) => {
    if (!error.syscall) throw error;
    throw new UnfitFile(UNREADABLE[error.code] ?? `cannot be read (${error.code})`);
  });
