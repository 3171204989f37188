import { PHOTO_LIMITS } from '@packaging-tracker/rules/photos';
import { refuse } from './refuse.js';

const LIMITS = { fileSize: PHOTO_LIMITS.megabytes * 2 ** 20, files: 1, fields: 5, fieldSize: 4000 };
const ID = /^[\w-]{1,100}$/;
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

async function readParts(request) {
  const parts = new Map();
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      parts.set(part.fieldname, part.file ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? refuse('too_large', 413) : refuse('bad_upload');
  }
  return Object.fromEntries(parts);
}

const isText = (value) => typeof value === 'string' && !value.includes('\0');

/** The checked parts of a multipart upload, which may come in any order. */
export async function readUpload(request) {
  const { file, id = '', caption = '', takenAt = '' } = await readParts(request);
  const wellFormed =
    Buffer.isBuffer(file) &&
    [id, caption, takenAt].every(isText) &&
    (!id || ID.test(id)) &&
    (!takenAt || (INSTANT.test(takenAt) && !Number.isNaN(Date.parse(takenAt))));
  if (!wellFormed) throw refuse('bad_upload');
  // Forms send each line break as two characters.
  const words = caption.replaceAll('\r\n', '\n').trim();
  if ([...words].length > PHOTO_LIMITS.captionLength) throw refuse('caption_too_long');
  return {
    file,
    id: id || undefined,
    caption: words || null,
    takenAt: takenAt ? new Date(takenAt).toISOString() : null,
  };
}
