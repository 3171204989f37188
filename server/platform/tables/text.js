import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import { ImportError, quoted } from './problems.js';

const LATIN = ['windows-1252', 'windows-1250', 'windows-1257'];
const CODE_PAGES = [...LATIN, 'windows-1251', 'windows-1253'];
const detectEncodings = ['utf-8', 'utf-16', 'utf-16-le', ...CODE_PAGES];
const READ_BY_DETECTOR = 200_000;
const RESAVE = 'Save it as XLSX or "CSV UTF-8"';

// A code page is told by the file's language, so a few foreign names among English ones are a toss-up.
function showsItsLanguage(text) {
  const lines = text.slice(0, READ_BY_DETECTOR).split(/[\r\n]+/);
  const accented = lines.filter((line) => /(?![a-z])\p{L}/iu.test(line));
  return accented.length >= Math.max(10, lines.length / 5);
}

function refuseIfAmbiguous(bytes, text) {
  const rival = LATIN.map((page) => iconv.decode(bytes, page)).find((other) => other !== text);
  if (!rival) return;
  let at = 0;
  while (text[at] === rival[at]) at += 1;
  const around = bytes.subarray(Math.max(0, at - 12), at + 20);
  const readings = CODE_PAGES.map(
    (page) => `\n  --encoding ${page}  ${quoted(iconv.decode(around, page))}`,
  );
  throw new ImportError(
    `The file does not name its encoding, and reads in more than one way. ${RESAVE}, or pass the option that spells this right:${readings.join('')}`,
  );
}

/** Gives `{ text, guessedEncoding }` for the bytes of a text file. */
export function decodeText(bytes, chosenEncoding) {
  const encoding =
    chosenEncoding ?? (isUtf8(bytes) ? 'utf-8' : detect(bytes, { detectEncodings }).encoding);
  if (!iconv.encodingExists(encoding)) {
    throw new ImportError(
      `The file is not text in a known encoding. ${RESAVE}, or pass an --encoding such as windows-1252.`,
    );
  }
  const text = iconv.decode(bytes, encoding);
  if (chosenEncoding || /^utf/i.test(encoding)) return { text };
  if (showsItsLanguage(text)) return { text, guessedEncoding: encoding.toLowerCase() };
  refuseIfAmbiguous(bytes, text);
  return { text };
}
