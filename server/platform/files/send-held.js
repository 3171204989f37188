import { sendDownload } from '../download.js';
import { notFound } from '../errors.js';
import { readStored } from './lost.js';

/** Knowing a key grants nothing: one of `finders` must hold the request's file for its caller. */
export async function sendHeldFile(context, finders, { params: { fileKey }, caller }, reply) {
  for (const find of finders) {
    const file = await find(context, fileKey, caller);
    if (file) return sendDownload(reply, await readStored(context, fileKey, file.fileName), file);
  }
  throw notFound();
}
