import { COLOURS } from './document.js';
import { eastAsianFont, printable, runsOf } from './fonts.js';

export const LINE_SPACING = 1.38;

export const contentWidth = ({ page }) => page.width - page.margins.left - page.margins.right;

export const roomLeft = (pdf) => pdf.page.maxY() - pdf.y;

export function ensureRoom(pdf, height) {
  if (roomLeft(pdf) < height) pdf.addPage();
}

function useFont(pdf, { size, bold }, eastAsian) {
  if (eastAsian) pdf.registerFont('eastAsian', eastAsianFont());
  return pdf.font(eastAsian ? 'eastAsian' : bold ? 'bold' : 'regular').fontSize(size);
}

const widthOf = (pdf, text, style) =>
  runsOf(text).reduce(
    (width, run) => width + useFont(pdf, style, run.eastAsian).widthOfString(run.text),
    0,
  );

/** Cuts a word that is wider than a line, after a separator where there is one. */
function cutWord(pdf, word, style, width) {
  const pieces = [];
  let piece = '';
  let used = 0;
  for (const character of word) {
    const advance = widthOf(pdf, character, style);
    if (piece && used + advance > width) {
      const joint = piece.search(/[^/_-]*$/);
      const end = joint > piece.length / 2 ? joint : piece.length;
      pieces.push(piece.slice(0, end));
      piece = piece.slice(end);
      used = widthOf(pdf, piece, style);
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
  const space = widthOf(pdf, ' ', style);
  const lines = [];
  for (const paragraph of printable(String(text ?? '')).split(/\r\n?|\n/)) {
    let line = '';
    let used = 0;
    for (const word of paragraph.split(/[ \p{Cc}]+/u).filter(Boolean)) {
      const wordWidth = widthOf(pdf, word, style);
      if (line && used + space + wordWidth <= width) {
        line += ` ${word}`;
        used += space + wordWidth;
        continue;
      }
      if (line) lines.push(line);
      const pieces = wordWidth > width ? cutWord(pdf, word, style, width) : [word];
      line = pieces.pop();
      used = pieces.length > 0 ? widthOf(pdf, line, style) : wordWidth;
      lines.push(...pieces);
    }
    lines.push(line);
  }
  return lines;
}

const ASCENT = 0.93;
const ONE_LINE = { lineBreak: false, baseline: 'alphabetic' };
const SLACK_BEFORE = { center: 0.5, right: 1 };

/** Draws one of `wrap`'s lines without moving the cursor. */
export function drawLine(pdf, line, style, { x, y, width }) {
  const { colour = 'ink', align } = style;
  const cursor = pdf.y;
  pdf.fillColor(COLOURS[colour] ?? colour);
  pdf.x = align in SLACK_BEFORE ? x + (width - widthOf(pdf, line, style)) * SLACK_BEFORE[align] : x;
  for (const { text, eastAsian } of runsOf(line)) {
    useFont(pdf, style, eastAsian).text(text, pdf.x, y + style.size * ASCENT, ONE_LINE);
  }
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
