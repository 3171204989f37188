import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { onceEach } from '../once-each.js';

const FIRST_LIGATURE = 0xfb00;
const BEYOND_LATIN = /[^\p{ASCII}\u0080-\u017f]+/gu;
// pdfkit sets words from left to right, so these would read backwards.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const EAST_ASIAN = /[\u2e80-\u9fff\uac00-\ud7a3\uf900-\ufaff\uff00-\uffef]/;

const openFont = (file) => openSync(createRequire(import.meta.url).resolve(file));

function openDejaVu(file) {
  const font = openFont(`dejavu-fonts-ttf/ttf/${file}`);
  // fontkit remembers a glyph's character from its first use. An E first met as part of an É
  // would have none, and drop out of copied text in every later document.
  for (const codePoint of font.characterSet) {
    if (codePoint < FIRST_LIGATURE) font.glyphForCodePoint(codePoint);
  }
  return font;
}

/** `[name, font]` pairs. Parsing a font costs more than a short document, so documents share them. */
export const mainFonts = onceEach(() => [
  ['regular', openDejaVu('DejaVuSans.ttf')],
  ['bold', openDejaVu('DejaVuSans-Bold.ttf')],
]);

export const eastAsianFont = onceEach(() =>
  openFont('@fontsource/unifontex/files/unifontex-latin-400-normal.woff'),
);

const isPrintable = onceEach((letter) => {
  const has = (font) => font.hasGlyphForCodePoint(letter.codePointAt(0));
  if (EAST_ASIAN.test(letter)) return has(eastAsianFont());
  return !RIGHT_TO_LEFT.test(letter) && mainFonts().every(([, font]) => has(font));
});

const spelledOut = (letter) =>
  `[U+${letter.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;

/** Text in which letters that no font can set truly are written as `[U+05E9 U+05DD]`. */
export const printable = (text) =>
  text.normalize('NFC').replace(BEYOND_LATIN, (letters) =>
    Array.from(letters, (letter) => (isPrintable(letter) ? letter : spelledOut(letter)))
      .join('')
      .replaceAll('][', ' '),
  );

const EAST_ASIAN_RUN = new RegExp(`(${EAST_ASIAN.source}+)`);

/** Printable text as `{ text, eastAsian }` runs, each of one font. */
export const runsOf = (text) =>
  text
    .split(EAST_ASIAN_RUN)
    .map((run, index) => ({ text: run, eastAsian: index % 2 === 1 }))
    .filter((run) => run.text);
