import path from 'node:path';
import { brusselsDate } from '@packaging-tracker/rules/calendar';
import { closesGap, declaresSubstances } from '@packaging-tracker/rules/requests/answer';
import { fileDocuments } from '../documents/file-documents.js';
import { groupBy, selectAll } from '../platform/db/helpers.js';
import { readRequest, requestRows } from './rows.js';
import { inEnglish } from './wording.js';

/**
 * Evidence is filed for its part alone. Its title names the fields that it supplied, so that a
 * later "report.pdf" about something else does not supersede it.
 */
function filingsOf({ id, partKey, partName, fields, answer, timeline }, skuId) {
  const subject = answer.entries
    .filter(closesGap)
    .map(({ field }) => inEnglish.fieldLabel(field))
    .join(', ');
  return answer.files.map(({ fileKey, fileName, mime, bytes }) => ({
    skuId,
    kind: declaresSubstances(fields, answer.entries) ? 'substance' : 'dossier',
    title: [subject.slice(0, 80), path.parse(fileName).name].filter(Boolean).join(': '),
    partKey,
    component: partName,
    issuedOn: brusselsDate(timeline.find(({ kind }) => kind === 'accepted').at),
    fileKey,
    mime,
    bytes,
    sourceId: id,
  }));
}

/** Gives each `{ skuId, partKey }` the evidence of its part's accepted answers, if it lacks it. */
export async function fileAcceptedEvidence(change, uses) {
  const rows = await selectAll(new Set(uses.map(({ partKey }) => partKey)), (keys) =>
    requestRows(change.trx)
      .where('partKey', 'in', keys)
      .where('review', '=', 'accepted')
      .orderBy('answeredAt'),
  );
  const accepted = groupBy(rows.map(readRequest), ({ partKey }) => partKey);
  await fileDocuments(
    change,
    uses.flatMap(({ skuId, partKey }) =>
      (accepted.get(partKey) ?? []).flatMap((request) => filingsOf(request, skuId)),
    ),
  );
}
