import { coveredParts } from './read-draft.js';
import { fileCell, writeSeen } from './seen.js';
import { inputNames } from './sheet.js';
import { GENERAL_NAMES, PERSONAL_NAMES, textsOf } from './typed.js';

const postedParts = (form) => new Set(form.getAll('part').map(Number));

/** Whether the part at a position was ticked for the visitor, on the posted page or another. */
export function ticksIn(form, seen) {
  const posted = postedParts(form);
  return (position) => posted.has(position) || (!seen.shows(position) && seen.wasTicked(position));
}

/** The draft as the visitor has it on screen, with `fileIds` that have just been uploaded. */
export function ownDraft(form, seen, sheet, fileIds) {
  const posted = postedParts(form);
  const shown = sheet.waiting.filter(
    ({ position }) => seen.shows(position) || posted.has(position),
  );
  return {
    texts: textsOf(form, [...inputNames(sheet, shown), ...GENERAL_NAMES]),
    parts: sheet.waiting.map(({ position }) => position).filter(ticksIn(form, seen)),
    fileIds: [...new Set([...form.getAll('evidence'), ...fileIds])],
  };
}

/**
 * Adds what the visitor changed to the stored draft, and keeps what others changed. `differs` says
 * that the result is not what the visitor has on screen. Where both changed a box, `clashes` has the
 * other's text; the visitor's replaces it only if they pressed a button, and so will be shown that.
 */
export function mergeDraft({ draft: stored, sheet, now }, own, seen, { inBackground, sending }) {
  // Once an answer has been sent, the stored draft is a new one, which this form never showed.
  const isStale = seen.round !== (stored.round ?? 0);
  const held = isStale ? (name, text) => !text : seen.held;
  const [texts, clashes] = [{ ...stored.texts }, []];
  let differs = false;

  for (const [name, mine] of Object.entries(own.texts)) {
    const theirs = texts[name] ?? '';
    if (mine === theirs) continue;
    if (PERSONAL_NAMES.includes(name)) {
      // Whoever sends the answer does so in their own name.
      if (sending || !held(name, mine)) texts[name] = mine;
    } else if (held(name, mine)) {
      differs = true;
    } else {
      const clash = !held(name, theirs);
      if (clash) clashes.push({ name, theirs });
      if (!clash || !inBackground) texts[name] = mine;
    }
  }

  function mergeTicks(all, [mine, theirs], wasTicked) {
    const [byMe, byThem] = [new Set(mine), new Set(theirs)];
    return all.filter((key) => {
      const ticked = (byMe.has(key) === wasTicked(key) ? byThem : byMe).has(key);
      differs ||= ticked !== byMe.has(key);
      return ticked;
    });
  }
  const positionsOf = (parts) => parts.map(({ position }) => position);
  const storedParts = positionsOf(coveredParts(stored, sheet));
  const parts = isStale
    ? own.parts
    : mergeTicks(positionsOf(sheet.waiting), [own.parts, storedParts], seen.wasTicked);
  const files = [own.fileIds, stored.fileIds ?? []];
  const fileIds = mergeTicks([...new Set(files.flat())], files, (id) => held(fileCell(id), id));

  const filled = Object.fromEntries(Object.entries(texts).filter(([, text]) => text));
  const draft = { round: stored.round, texts: filled, parts, fileIds, savedAt: now };
  return { draft, clashes, differs };
}

/** The form's fingerprint after a save in the background. A clash stays one until it is shown. */
export function seenAfterSaving(seen, own, { draft, clashes }) {
  const unsettled = Object.fromEntries(clashes.map(({ name }) => [name, '\0']));
  const texts = { ...own.texts, ...unsettled };
  return writeSeen({ ...seen, round: draft.round, ticked: own.parts, texts, fileIds: own.fileIds });
}
