// Each form carries a fingerprint of the draft that it was filled in from, in its input `seen`.
// That tells what its visitor changed from what somebody else has changed since.
import { createHash } from 'node:crypto';
import { coveredParts } from './read-draft.js';
import { inputNames } from './sheet.js';
import { GENERAL_NAMES } from './typed.js';

const MARK_LENGTH = 6;
const FORMAT = /^(-?\d{1,9})\.(\d{1,9})\.(\d{1,9})\.([\da-f]{1,2000})\.((?:[\w-]{12})*)$/;

/** The round of a form whose values are not the stored draft's, so that all count as new. */
export const UNSAVED = -1;

const markOf = (text) =>
  createHash('sha256').update(text).digest('base64url').slice(0, MARK_LENGTH);

/** The name under which a ticked file counts as a filled box. */
export const fileCell = (id) => `file ${id}`;

/**
 * `round` counts the answers sent before the form was made. It shows the parts from position
 * `first` to `last`, and `ticked` are the positions ticked on any page.
 */
export function writeSeen({ round = 0, first, last, ticked, texts, fileIds = [] }) {
  const bits = ticked.reduce((all, position) => all | (1n << BigInt(position)), 0n);
  const cells = [...Object.entries(texts), ...fileIds.map((id) => [fileCell(id), id])]
    .filter(([, text]) => text)
    .map(([name, text]) => markOf(name) + markOf(text));
  return [round, first, last, bits.toString(16), cells.join('')].join('.');
}

/** The fingerprint of the form that a visit shows. */
export function seenOf({ draft, sheet, page }) {
  const parts = page?.parts ?? [];
  const names = [...inputNames(sheet, parts), ...GENERAL_NAMES];
  return writeSeen({
    ...draft,
    first: parts[0]?.position ?? 0,
    last: parts.at(-1)?.position ?? 0,
    ticked: coveredParts(draft, sheet).map(({ position }) => position),
    texts: Object.fromEntries(names.map((name) => [name, draft.texts[name]])),
  });
}

/** Null for anything that `writeSeen` did not write. */
export function readSeen(written) {
  const [, round, first, last, ticks, cells] = FORMAT.exec(written) ?? [];
  if (!round) return null;
  const bits = BigInt(`0x${ticks}`);
  const marks = new Map(
    (cells.match(/.{12}/g) ?? []).map((cell) => [
      cell.slice(0, MARK_LENGTH),
      cell.slice(MARK_LENGTH),
    ]),
  );
  return {
    round: Number(round),
    first: Number(first),
    last: Number(last),
    shows: (position) => position >= Number(first) && position <= Number(last),
    wasTicked: (position) => ((bits >> BigInt(position)) & 1n) === 1n,
    held: (name, text) => marks.get(markOf(name)) === (text ? markOf(text) : undefined),
  };
}
