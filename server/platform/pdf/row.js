import { COLOURS } from './document.js';
import { contentWidth, drawLine, drawRule, LINE_SPACING, roomLeft, wrap } from './text.js';

// A taller row is split over pages rather than moved whole.
const MAX_UNBROKEN_HEIGHT = 200;

/**
 * Draws cells (`{ text, x, width, size, bold, colour, align }`) side by side, across as many
 * pages as they need. `keep` is the room that must remain below, for a heading's first lines.
 */
export function drawRow(pdf, cells, { padding = 0, fill, ruled, keep = 0, onNewPage } = {}) {
  const lineHeight = Math.max(...cells.map((cell) => cell.size)) * LINE_SPACING;
  const columns = cells.map((cell) => wrap(pdf, cell.text, cell, cell.width));
  const lineCount = Math.max(...columns.map((lines) => lines.length));
  const heightOf = (count) => count * lineHeight + 2 * padding;
  const turnPage = () => {
    pdf.addPage();
    onNewPage?.();
  };

  if (roomLeft(pdf) < Math.min(heightOf(lineCount), MAX_UNBROKEN_HEIGHT) + keep) turnPage();
  for (let first = 0; first < lineCount;) {
    if (first > 0) turnPage();
    const fitting = Math.max(1, Math.floor((roomLeft(pdf) - 2 * padding) / lineHeight + 1e-6));
    const count = Math.min(lineCount - first, fitting);
    const { left } = pdf.page.margins;
    const top = pdf.y;
    if (fill) pdf.rect(left, top, contentWidth(pdf), heightOf(count)).fill(COLOURS[fill]);
    cells.forEach((cell, column) => {
      columns[column].slice(first, first + count).forEach((line, index) => {
        const y = top + padding + index * lineHeight + 1;
        if (line) drawLine(pdf, line, cell, { x: left + cell.x, y, width: cell.width });
      });
    });
    pdf.y = top + heightOf(count);
    first += count;
  }
  if (ruled) drawRule(pdf, pdf.y);
}
