import { fileTypeFromBuffer } from 'file-type';
import { Piscina } from 'piscina';
import { refuse } from './refuse.js';

// A phone can't paint behind a transparent picture, so it sends that as WebP.
const ACCEPTED = /^image\/(jpeg|webp|hei[cf](-sequence)?)$/;
let pool;

/** An upright JPEG of limited size with no metadata. The bytes decide the type, not their label. */
export async function normalisePhoto(bytes) {
  const type = await fileTypeFromBuffer(bytes).catch(() => null);
  if (!ACCEPTED.test(type?.mime)) throw refuse('not_a_photo');
  // HEIC is decoded in WebAssembly, which would hold up every other request on the main thread.
  pool ??= new Piscina({
    filename: new URL('./normalise-worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 30_000,
  });
  const { jpeg, problem } = await pool.run({ bytes, isHeic: type.mime.startsWith('image/hei') });
  if (problem) throw refuse(problem, problem === 'too_many_pixels' ? 413 : 400);
  return Buffer.from(jpeg);
}
