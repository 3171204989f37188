import { translator, wordingIn } from '../platform/i18n.js';
import { COLOURS, createPdf, pdfBytes } from '../platform/pdf/document.js';
import { drawLine, LINE_SPACING, wrap } from '../platform/pdf/text.js';

const FRAME = 28;
const SIDE = 90;

function drawFrame(pdf) {
  const { width, height } = pdf.page;
  const box = (inset) => pdf.roundedRect(inset, inset, width - 2 * inset, height - 2 * inset, 10);
  box(FRAME).lineWidth(3).stroke(COLOURS.accent);
  box(FRAME + 7)
    .lineWidth(0.5)
    .stroke(COLOURS.line);
}

function drawSeal(pdf, y) {
  const x = pdf.page.width / 2;
  pdf.circle(x, y, 32).fill(COLOURS.tint);
  pdf.circle(x, y, 25).fill(COLOURS.accent);
  pdf
    .moveTo(x - 11, y)
    .lineTo(x - 3, y + 8)
    .lineTo(x + 11, y - 8)
    .lineWidth(4)
    .lineCap('round')
    .lineJoin('round')
    .stroke('white');
}

/** Centres text in the band from `top`, in smaller type if that is what it takes to fit. */
function drawBand(pdf, text, { top, height, ...style }) {
  const width = pdf.page.width - 2 * SIDE;
  const lines = wrap(pdf, text, style, width);
  const step = style.size * LINE_SPACING;
  const spare = height - lines.length * step;
  if (spare < 0) return drawBand(pdf, text, { top, height, ...style, size: style.size * 0.9 });
  lines.forEach((line, index) => {
    const y = top + spare / 2 + index * step;
    drawLine(pdf, line, { ...style, align: 'center' }, { x: SIDE, y, width });
  });
}

export function drawCertificate({ id, holder, course, score, issuedAt, language }) {
  const t = (key, values) => translator(language)(`academy:certificate.${key}`, values);
  const date = wordingIn(language).format.day(issuedAt);
  const pdf = createPdf({
    title: `${t('title')}: ${course.title}`,
    language,
    createdAt: issuedAt,
    layout: 'landscape',
    margins: { top: FRAME, bottom: FRAME, left: SIDE, right: SIDE },
  });
  drawFrame(pdf);
  drawSeal(pdf, 100);
  const quiet = { size: 12, colour: 'muted' };
  const bands = [
    [t('title'), { top: 146, height: 42, size: 28, bold: true, colour: 'accent' }],
    [t('awardedTo'), { top: 208, height: 18, ...quiet }],
    [holder, { top: 228, height: 56, size: 30, bold: true }],
    [t('forCourse'), { top: 296, height: 18, ...quiet }],
    [course.title, { top: 316, height: 40, size: 21, bold: true, colour: 'accent' }],
    [t('subject'), { top: 358, height: 18, size: 12 }],
    [t('result', { score, date }), { top: 410, height: 20, size: 13 }],
    [t('scope'), { top: 490, height: 28, ...quiet, size: 9 }],
    [t('number', { id }), { top: 520, height: 14, ...quiet, size: 9 }],
  ];
  for (const [text, band] of bands) drawBand(pdf, text, band);
  return pdfBytes(pdf);
}
