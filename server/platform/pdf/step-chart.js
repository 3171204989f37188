import { COLOURS } from './document.js';
import { contentWidth, drawLine, ensureRoom } from './text.js';

const HEIGHT = 110;
const AXIS_WIDTH = 34;
const LABEL = { size: 8, colour: 'muted' };
const RIGHT_LABEL = { ...LABEL, align: 'right' };

/**
 * A value that holds until it changes. `spans` are `{ start, width, height }` and `ticks` are
 * `{ height, text }`, all as shares of the chart; `ends` are the labels under its two ends.
 */
export function stepChart(pdf, { spans, ticks, ends }) {
  ensureRoom(pdf, HEIGHT + 34);
  const { left } = pdf.page.margins;
  const area = { x: left + AXIS_WIDTH, width: contentWidth(pdf) - AXIS_WIDTH };
  const bottom = pdf.y + 8 + HEIGHT;
  const xAt = (share) => area.x + share * area.width;
  const yAt = (share) => bottom - share * HEIGHT;

  for (const { start, width, height } of spans)
    pdf.rect(xAt(start), yAt(height), width * area.width, height * HEIGHT);
  pdf.fill(COLOURS.tint);
  for (const { height, text } of ticks) {
    pdf.moveTo(xAt(0), yAt(height)).lineTo(xAt(1), yAt(height)).lineWidth(0.5).stroke(COLOURS.line);
    drawLine(pdf, text, RIGHT_LABEL, { x: left, y: yAt(height) - 5, width: AXIS_WIDTH - 5 });
  }
  for (const { start, width, height } of spans)
    pdf.moveTo(xAt(start), yAt(height)).lineTo(xAt(start + width), yAt(height));
  pdf.lineWidth(2).stroke(COLOURS.accent);

  drawLine(pdf, ends[0], LABEL, { ...area, y: bottom + 4 });
  drawLine(pdf, ends[1], RIGHT_LABEL, { ...area, y: bottom + 4 });
  pdf.y = bottom + 22;
}
