import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A stored file that no longer has its checksum must break the download, not slip through. */
async function* verified({ path, sha256, open }) {
  const hash = createHash('sha256');
  for await (const chunk of await open()) {
    hash.update(chunk);
    yield chunk;
  }
  if (hash.digest('hex') !== sha256) throw new Error(`The stored file for ${path} is damaged`);
}

/**
 * Streams a ZIP of `{ path, content }` buffers, then `{ path, bytes, sha256, open }` files, each
 * opened only when its turn comes. PDFs are compressed already, and storing them as they are
 * gives the archive's size in advance.
 */
export async function streamArchive({ buffers, files, createdAt }) {
  const zip = new ZipFile();
  const options = { compress: false, mtime: new Date(createdAt) };
  const fail = (error) => zip.outputStream.destroy(error);
  let reading;
  zip.on('error', fail);
  zip.outputStream.on('close', () => reading?.destroy());

  for (const { path, content } of buffers) zip.addBuffer(content, path, options);
  for (const file of files) {
    zip.addReadStreamLazy(file.path, { ...options, size: file.bytes }, (begin) => {
      if (zip.outputStream.destroyed) return;
      reading = Readable.from(verified(file), { objectMode: false }).on('error', fail);
      begin(null, reading);
    });
  }
  const bytes = await new Promise((resolve) => zip.end(resolve));
  return { stream: zip.outputStream, bytes };
}
