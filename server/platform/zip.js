import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export const ZIP = 'application/zip';

const DIRECTORY_RECORD_BYTES = 46;

/** A stored file that no longer has its checksum must break the download, not slip through. */
async function* verified({ path, sha256, open }) {
  const hash = createHash('sha256');
  for await (const chunk of await open()) {
    hash.update(chunk);
    yield chunk;
  }
  if (hash.digest('hex') !== sha256) throw new Error(`The stored file for ${path} is damaged`);
}

/** From a directory of 64 KB, yazl counts ZIP64 records that it writes only when told to. */
const countsZip64 = (files) =>
  files.reduce((sum, { path }) => sum + DIRECTORY_RECORD_BYTES + Buffer.byteLength(path), 0) >=
  0xffff;

/**
 * Streams a ZIP of `{ path, bytes, sha256, open }` files, each opened only when its turn comes.
 * PDFs are compressed already, and storing them as they are gives the archive's size in advance.
 * The same files and `day` give the same bytes, in any time zone.
 */
export async function streamZip(files, day) {
  const zip = new ZipFile();
  const options = { compress: false, mtime: new Date(`${day}T12:00`), forceDosTimestamp: true };
  const fail = (error) => zip.outputStream.destroy(error);
  let reading;
  zip.on('error', fail);
  zip.outputStream.on('close', () => reading?.destroy());

  for (const file of files) {
    zip.addReadStreamLazy(file.path, { ...options, size: file.bytes }, (begin) => {
      if (zip.outputStream.destroyed) return;
      reading = Readable.from(verified(file), { objectMode: false }).on('error', fail);
      begin(null, reading);
    });
  }
  const bytes = await new Promise((resolve) =>
    zip.end({ forceZip64Format: countsZip64(files) }, resolve),
  );
  return { stream: zip.outputStream, bytes };
}

export const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A file for `streamZip` that is in memory. */
export const fileOf = (path, content) => ({
  path,
  bytes: content.length,
  sha256: sha256Of(content),
  open: () => [content],
});
