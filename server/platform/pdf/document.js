import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { openSync } from 'fontkit';
import PDFDocument from 'pdfkit';

const FONT_FILES = { regular: 'DejaVuSans.ttf', bold: 'DejaVuSans-Bold.ttf' };

const STANDARD_FONTS = Object.entries({ regular: 'Helvetica', bold: 'Helvetica-Bold' });

export const COLOURS = {
  ink: '#171717',
  muted: '#455a64',
  accent: '#047857',
  line: '#cfd6d2',
  tint: '#eef3f0',
  warning: '#a3261c',
  warningTint: '#fbeeec',
};

const FIRST_LIGATURE = 0xfb00;

function openFont(file) {
  const font = openSync(createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${file}`));
  // fontkit remembers a glyph's character from its first use. An E first met as part of an É
  // would have none, and drop out of copied text in every later document.
  for (const codePoint of font.characterSet) {
    if (codePoint < FIRST_LIGATURE) font.glyphForCodePoint(codePoint);
  }
  return font;
}

// Parsing a font costs more than a short document does, so documents share them.
let fonts;
const embeddedFonts = () =>
  (fonts ??= Object.entries(FONT_FILES).map(([name, file]) => [name, openFont(file)]));

/**
 * An A4 pdfkit document with the fonts `regular` and `bold`, which cover every EU language.
 * `standardFonts` is four times as quick, for fixed text in western European letters only.
 * The same content and `createdAt` give the same bytes. Other options are pdfkit's.
 */
export function createPdf({ title, language, createdAt, standardFonts, ...options }) {
  const pdf = new PDFDocument({
    size: 'A4',
    margins: { top: 56, bottom: 64, left: 50, right: 50 },
    font: null,
    lang: language,
    displayTitle: true,
    info: { Title: title, CreationDate: new Date(createdAt) },
    ...options,
  });
  for (const [name, font] of standardFonts ? STANDARD_FONTS : embeddedFonts())
    pdf.registerFont(name, font);
  return pdf.font('regular').fillColor(COLOURS.ink);
}

export function pdfBytes(pdf) {
  pdf.end();
  return buffer(pdf);
}
