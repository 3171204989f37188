import { article5Flags } from '@packaging-tracker/rules/requests/article5';
import { partMayTouchFood } from '../core/parts/queries.js';
import { inTurns } from './in-turns.js';
import { inEnglish } from './wording.js';

/** Worked out on each read, since a pack's food contact can change after the answer. */
export async function flagsOf(db, { partKey, answer: { entries } }) {
  const flags = article5Flags(entries, { mayTouchFood: true });
  const anyPack = article5Flags(entries, { mayTouchFood: false });
  return flags.length === anyPack.length || (await partMayTouchFood(db, partKey)) ? flags : anyPack;
}

export async function* withFlags(db, requests) {
  for await (const some of inTurns(requests))
    for (const request of some) yield { request, flags: await flagsOf(db, request) };
}

export const describeFlag = (flag) =>
  inEnglish.t(`flags.${flag.kind}`, {
    ...flag,
    field: inEnglish.fieldLabel(flag.field),
    measure: flag.measure && inEnglish.measureLabel(flag.measure),
  });
