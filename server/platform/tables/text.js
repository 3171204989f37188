import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import { ImportError } from './problems.js';

/** The encodings that are told apart without `--encoding`. */
export const ENCODINGS = [
  ...['utf-8', 'utf-16', 'utf-16-le'],
  ...['windows-1252', 'windows-1250', 'windows-1257', 'windows-1251', 'windows-1253', 'macroman'],
];

// The detector reads only the start of what it is given, and a long file's accents may come late.
function fromFirstAccent(bytes) {
  const first = bytes.findIndex((byte) => byte > 127);
  return bytes.subarray(first - (first % 4096));
}

/** Gives `{ text, encoding }` for the bytes of a text file. */
export function decodeText(bytes, chosenEncoding) {
  const encoding =
    chosenEncoding ??
    (isUtf8(bytes)
      ? 'utf-8'
      : detect(fromFirstAccent(bytes), { detectEncodings: ENCODINGS }).encoding);
  if (!iconv.encodingExists(encoding)) {
    throw new ImportError(
      'The file is not text in a known encoding. Save it as XLSX or "CSV UTF-8", or pass an --encoding such as windows-1252.',
    );
  }
  return { text: iconv.decode(bytes, encoding), encoding: encoding.toLowerCase() };
}
