import { oneLine } from '../../mail/letter.js';
import { badInput, Refusal, tooLarge } from '../../platform/errors.js';

const LONGEST_NAME = 255;
const FIELD_LIMITS = { fields: 1000, fieldSize: 16 * 1024 };

/** The browser's name for a file, as text that is told apart from the others. */
function nameFor({ filename }, files) {
  const name = oneLine(filename).slice(-LONGEST_NAME).toWellFormed() || 'file';
  const isTaken = (one) => files.some((file) => file.name === one);
  let distinct = name;
  for (let count = 2; isTaken(distinct); count += 1) distinct = '_'.repeat(count - 1) + name;
  return distinct;
}

function readFailure(error, { mostFiles, mostBytes }) {
  if (error instanceof Refusal || error.syscall) return error;
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return tooLarge(mostBytes);
  if (error.code === 'FST_FILES_LIMIT')
    return new Refusal(413, 'website:errors.too_many_files', { values: { most: mostFiles } });
  return error.code && !/^(FST_|ERR_STREAM|ECONNRESET)/.test(error.code)
    ? error
    : badInput(error.message);
}

/**
 * Reads a multipart form. Each file's stream goes to `keep`, and the other fields become the visit's
 * `form`. Gives `{ name, ...what keep gave }` for each file. `allBytes` limits them together.
 */
export async function receiveFiles({ request }, limits, keep) {
  const { mostFiles, mostBytes, allBytes = mostBytes, isOptional } = limits;
  const mostSent = allBytes + FIELD_LIMITS.fields * FIELD_LIMITS.fieldSize;
  if (Number(request.headers['content-length']) > mostSent) throw tooLarge(allBytes);
  const files = [];
  const fields = (request.body = Object.create(null));
  try {
    const options = { limits: { ...FIELD_LIMITS, files: mostFiles, fileSize: mostBytes } };
    for await (const part of request.parts(options)) {
      if (!part.file) {
        if (part.valueTruncated || typeof part.value !== 'string' || part.value.includes('\0'))
          throw badInput(part.fieldname);
        (fields[part.fieldname] ??= []).push(part.value);
      } else if (!part.filename) part.file.resume();
      else files.push({ name: nameFor(part, files), ...(await keep(part.file)) });
      if (part.file?.truncated) throw tooLarge(mostBytes);
      if (files.reduce((sum, { bytes }) => sum + bytes, 0) > allBytes) throw tooLarge(allBytes);
    }
    if (request.raw.readableAborted) throw badInput('the upload was cut short');
  } catch (error) {
    throw readFailure(error, limits);
  }
  if (files.length === 0 && !isOptional) throw new Refusal(400, 'website:errors.no_file');
  return files;
}
