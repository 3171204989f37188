import { MAX_PDF_BYTES } from '@packaging-tracker/rules/documents/limits';
import { importDocuments } from '../documents/import-documents.js';
import { MEGABYTE } from '../platform/tables/limits.js';
import { InputError, tooLarge } from '../platform/errors.js';
import { spool, spoolFolder } from '../platform/files/spool.js';

export const UPLOAD_LIMITS = { files: 1, fileSize: MAX_PDF_BYTES, fields: 20, fieldSize: MEGABYTE };
const MOST_BYTES = MAX_PDF_BYTES + (UPLOAD_LIMITS.fields + 1) * MEGABYTE;

/** The bytes of a form's file. Its other parts, before and after, go into `cells`. */
async function* fileOfForm(request, cells) {
  let fileName;
  try {
    for await (const part of request.parts()) {
      if (part.file) {
        fileName = part.filename || 'file';
        yield* part.file;
      } else if (cells.has(part.fieldname)) throw new Error(`"${part.fieldname}" is there twice.`);
      else if (part.valueTruncated) throw new Error(`"${part.fieldname}" is longer than 1 MB.`);
      else cells.set(part.fieldname, part.value);
    }
    if (request.raw.readableAborted) throw new Error('the upload was cut short.');
    if (!fileName) throw new Error('attach the document as "file".');
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge(MAX_PDF_BYTES);
    throw new InputError(`The multipart form cannot be read: ${error.message}`);
  }
  cells.set('file', fileName);
}

/** Files the document in a multipart form, as one row of the documents table. */
export async function importUpload(context, request) {
  if (Number(request.headers['content-length']) > MOST_BYTES) throw tooLarge(MAX_PDF_BYTES);
  const cells = new Map();
  let result;
  await spool(spoolFolder(context.config), fileOfForm(request, cells), async (location) => {
    const source = { rows: [Object.fromEntries(cells)] };
    // Whatever the row calls its file, only the upload is ever read.
    result = await importDocuments(context, request.caller.workspace.id, source, {
      locate: () => location,
    });
  });
  return result;
}
