import { sendDownload } from '../download.js';
import { notFound } from '../errors.js';
import { readStored, readStoredWhole } from './lost.js';

// Up to here, setting up a stream costs more than sending the file, and holds as much memory.
const SMALL_BYTES = 262_144;

/** Knowing a key grants nothing: one of `finders` must hold the request's file for its caller. */
export async function sendHeldFile(context, finders, { params: { fileKey }, caller }, reply) {
  for (const find of finders) {
    const file = await find(context, fileKey, caller);
    if (!file) continue;
    const read = file.bytes > 0 && file.bytes <= SMALL_BYTES ? readStoredWhole : readStored;
    return sendDownload(reply, await read(context, fileKey, file.fileName, file.bytes), file);
  }
  throw notFound();
}
