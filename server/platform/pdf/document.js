import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { mainFonts } from './fonts.js';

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
  for (const [name, font] of standardFonts ? STANDARD_FONTS : mainFonts())
    pdf.registerFont(name, font);
  return pdf.font('regular').fillColor(COLOURS.ink);
}

export function pdfBytes(pdf) {
  pdf.end();
  return buffer(pdf);
}
