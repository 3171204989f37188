import { COLOURS } from './document.js';

export const LINE_SPACING = 1.38;

export const contentWidth = ({ page }) => page.width - page.margins.left - page.margins.right;

export const roomLeft = (pdf) => pdf.page.maxY() - pdf.y;

export function ensureRoom(pdf, height) {
  if (roomLeft(pdf) < height) pdf.addPage();
}

export const useStyle = (pdf, { size, bold, colour = 'ink' }) =>
  pdf
    .font(bold ? 'bold' : 'regular')
    .fontSize(size)
    .fillColor(COLOURS[colour] ?? colour);

/** Cuts a word that is wider than a line, after a separator where there is one. */
function cutWord(pdf, word, width) {
  const pieces = [];
  let piece = '';
  let used = 0;
  for (const character of word) {
    const advance = pdf.widthOfString(character);
    if (piece && used + advance > width) {
      const joint = piece.search(/[^/_-]*$/);
      const end = joint > piece.length / 2 ? joint : piece.length;
      pieces.push(piece.slice(0, end));
      piece = piece.slice(end);
      used = pdf.widthOfString(piece);
    }
    piece += character;
    used += advance;
  }
  return [...pieces, piece];
}

/**
 * Text as lines that fit a width. pdfkit can wrap too, but it does not give the lines, and
 * without them a table row cannot continue on the next page.
 */
export function wrap(pdf, text, style, width) {
  useStyle(pdf, style);
  const space = pdf.widthOfString(' ');
  const lines = [];
  for (const paragraph of String(text ?? '').split(/\r\n?|\n/)) {
    let line = '';
    let used = 0;
    for (const word of paragraph.split(/[ \p{Cc}]+/u).filter(Boolean)) {
      const wordWidth = pdf.widthOfString(word);
      if (line && used + space + wordWidth <= width) {
        line += ` ${word}`;
        used += space + wordWidth;
        continue;
      }
      if (line) lines.push(line);
      const pieces = wordWidth > width ? cutWord(pdf, word, width) : [word];
      line = pieces.pop();
      used = pdf.widthOfString(line);
      lines.push(...pieces);
    }
    lines.push(line);
  }
  return lines;
}

/** Draws one line without moving the cursor. */
export function drawLine(pdf, line, style, { x, y, width }) {
  const cursor = pdf.y;
  useStyle(pdf, style);
  const left = style.align === 'right' ? x + width - pdf.widthOfString(line) : x;
  pdf.text(line, left, y, { lineBreak: false });
  pdf.y = cursor;
}

export function drawRule(pdf, y, colour = COLOURS.line) {
  const { left } = pdf.page.margins;
  pdf
    .moveTo(left, y)
    .lineTo(left + contentWidth(pdf), y)
    .lineWidth(0.5)
    .stroke(colour);
}
