import { drawRow } from './row.js';
import { stepChart } from './step-chart.js';
import { contentWidth, ensureRoom } from './text.js';

const BODY_SIZE = 9.5;
const TABLE_SIZE = 8.5;
const GUTTER = 6;
const INDENT = 10;
const MAX_INDENTS = 8;
const LABEL_SHARE = 0.38;

/** A cell is text, or `{ text, bold, colour }`. */
const styled = (cell) => (typeof cell === 'object' && cell !== null ? cell : { text: cell });

function drawAcross(pdf, cell, { inset = 0, after, ...options }) {
  drawRow(pdf, [{ x: inset, width: contentWidth(pdf) - 2 * inset, ...cell }], options);
  pdf.y += after;
}

function heading(pdf, { text }) {
  if (pdf.y > pdf.page.margins.top) pdf.y += 10;
  drawAcross(pdf, { text, size: 13, bold: true, colour: 'accent' }, { after: 3, keep: 70 });
}

function rows(pdf, { rows: entries }) {
  const width = contentWidth(pdf);
  const split = width * LABEL_SHARE;
  for (const { label, value, depth = 0 } of entries) {
    const x = Math.min(depth, MAX_INDENTS) * INDENT;
    const across = { x, width: width - x, size: BODY_SIZE };
    const options = { padding: 3, ruled: true };
    if (value == null) {
      drawRow(pdf, [{ ...across, text: label, bold: true }], { ...options, keep: 22 });
    } else if (label == null) {
      drawRow(pdf, [{ ...across, ...styled(value) }], options);
    } else {
      const labelCell = { ...across, width: split - x - GUTTER, text: label, colour: 'muted' };
      const valueCell = { ...across, x: split, width: width - split, ...styled(value) };
      drawRow(pdf, [labelCell, valueCell], options);
    }
  }
  pdf.y += 8;
}

function table(pdf, { columns, rows: entries }) {
  const unit = contentWidth(pdf) / columns.reduce((sum, { width = 1 }) => sum + width, 0);
  let edge = 0;
  const places = columns.map(({ width = 1, align }) => {
    const place = { x: edge + GUTTER / 2, width: width * unit - GUTTER, size: TABLE_SIZE, align };
    edge += width * unit;
    return place;
  });
  const cellsOf = (entry) => places.map((place, index) => ({ ...place, ...styled(entry[index]) }));
  const header = cellsOf(columns.map(({ title }) => ({ text: title, bold: true })));
  const drawHeader = () => drawRow(pdf, header, { padding: 4, fill: 'tint' });
  ensureRoom(pdf, 60);
  drawHeader();
  for (const entry of entries) {
    drawRow(pdf, cellsOf(entry), { padding: 3.5, ruled: true, onNewPage: drawHeader });
  }
  pdf.y += 10;
}

/** How each type of block is drawn. */
export const BLOCKS = {
  title(pdf, { text, subtitle }) {
    drawAcross(pdf, { text, size: 19, bold: true }, { after: subtitle ? 2 : 10 });
    if (subtitle) drawAcross(pdf, { text: subtitle, size: 10.5, colour: 'muted' }, { after: 12 });
  },
  heading,
  paragraph: (pdf, { text, bold, colour }) =>
    drawAcross(pdf, { text, bold, colour, size: BODY_SIZE }, { after: 7 }),
  note: (pdf, { text, warning }) =>
    drawAcross(
      pdf,
      { text, size: BODY_SIZE, colour: warning ? 'warning' : 'ink' },
      { inset: 9, padding: 7, fill: warning ? 'warningTint' : 'tint', after: 10 },
    ),
  rows,
  table,
  stepChart,
  pageBreak: (pdf) => pdf.addPage(),
};
