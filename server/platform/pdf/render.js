import { BLOCKS } from './blocks.js';
import { createPdf, pdfBytes } from './document.js';
import { contentWidth, drawLine, drawRule, wrap } from './text.js';

const FOOTER_STYLE = { size: 7.5, colour: 'muted' };
const PAGE_NUMBER_WIDTH = 60;

function drawFooters(pdf, footer) {
  const { count } = pdf.bufferedPageRange();
  const width = contentWidth(pdf);
  const lines = wrap(pdf, footer, FOOTER_STYLE, width - PAGE_NUMBER_WIDTH).slice(0, 2);
  for (let page = 0; page < count; page += 1) {
    pdf.switchToPage(page);
    const place = { x: pdf.page.margins.left, y: pdf.page.maxY() + 20, width };
    drawRule(pdf, place.y - 6);
    lines.forEach((line, index) =>
      drawLine(pdf, line, FOOTER_STYLE, { ...place, y: place.y + index * 10 }),
    );
    drawLine(pdf, `${page + 1} / ${count}`, { ...FOOTER_STYLE, align: 'right' }, place);
  }
}

/**
 * The bytes of a PDF described as plain data, with its text already translated:
 * `{ title, language, createdAt, footer, blocks }`. A block is one of
 *
 *     { type: 'title', text, subtitle? }      { type: 'heading', text }
 *     { type: 'paragraph', text, bold?, colour? }      { type: 'note', text, warning? }
 *     { type: 'rows', rows: [{ label, value, depth? }] }      { type: 'pageBreak' }
 *     { type: 'table', columns: [{ title, width?, align? }], rows: [[cell]] }
 *
 * A cell or value is text or `{ text, bold?, colour? }`, and column widths are shares.
 */
export function renderPdf({ footer, blocks, ...options }) {
  const pdf = createPdf({ ...options, bufferPages: true });
  for (const block of blocks) BLOCKS[block.type](pdf, block);
  drawFooters(pdf, footer);
  return pdfBytes(pdf);
}
