import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { outageOf } from '../../platform/errors.js';
import { keepEvidenceFile } from '../evidence-files.js';

const { fileBytes, filesPerSubmission } = REQUEST_LIMITS;
const TEXT_BYTES = 1024 * 1024;

export const MOST_BYTES = fileBytes * filesPerSubmission + TEXT_BYTES;

export const MULTIPART_OPTIONS = {
  limits: { fileSize: fileBytes, fieldSize: 8 * 1024, parts: 1000 },
  throwFileSizeLimit: false,
};

async function readParts(request, keep) {
  const posted = { form: new URLSearchParams(), uploads: [], tooMany: false };
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      posted.form.append(part.fieldname, part.value);
    } else if (!part.filename || posted.uploads.length === filesPerSubmission) {
      // A browser sends a file box that was left empty as a nameless file.
      posted.tooMany ||= Boolean(part.filename);
      part.file.resume();
    } else {
      const content = await part.toBuffer();
      const upload = { name: part.filename, content: part.file.truncated ? null : content };
      posted.uploads.push(await keep(upload).catch((failure) => ({ failure })));
    }
  }
  return posted;
}

/**
 * Reads a posted form to its end, so that a refused file costs nothing that was typed. Each file is
 * stored as it arrives, so that only one is in memory. Gives `{ form, uploads, tooMany }`, or null
 * for a body that cannot be read.
 */
export async function readPostedForm(context, link, request) {
  const keep = (upload) => keepEvidenceFile(context, link, upload);
  if (request.isMultipart()) return readParts(request, keep).catch(() => null);
  return typeof request.body === 'string'
    ? { form: new URLSearchParams(request.body), uploads: [] }
    : null;
}

/** The `fileIds` of the files that were stored, and the `problems` with the others. */
export function sortUploads({ uploads, tooMany }) {
  const problems = tooMany ? [{ name: 'files', error: 'tooManyFiles' }] : [];
  const fileIds = [];
  for (const { id, failure, ...problem } of uploads) {
    if (failure && !outageOf(failure)) throw failure;
    if (id) fileIds.push(id);
    else problems.push({ name: 'files', ...(failure ? { error: 'unavailable' } : problem) });
  }
  return { fileIds, problems, any: uploads.length > 0 };
}
