// How an answer enters the record: its values when it arrives, and its files when it is accepted.
import path from 'node:path';
import { fitsMaterial, SUBSTANCE_FIELDS } from '@packaging-tracker/rules/evidence/coverage';
import { flagsOfResult } from '@packaging-tracker/rules/evidence/results';
import { closesGap } from '@packaging-tracker/rules/requests/answer';
import { fileDocuments } from '../core/evidence/file-documents.js';
import {
  instantAfter,
  mayFail,
  newResult,
  recordResult,
  resultsBy,
  saveResults,
} from '../core/evidence/results.js';
import { withdrawDocumentsFrom } from '../core/evidence/withdraw.js';
import { coveredPart, firstComponents, partsToday } from '../core/parts/queries.js';
import { describePerson } from '../core/people.js';
import { inEnglish } from './wording.js';

const resultsOf = (change, requests) =>
  resultsBy(
    change.trx,
    'requestId',
    requests.map(({ id }) => id),
  );

const componentsOf = (change, requests) =>
  firstComponents(
    change.trx,
    requests.map(({ partKey }) => partKey),
  );

/** An answer names its part's material as it is on arrival, since that may change before review. */
export async function withMaterials(change, requests) {
  const components = await componentsOf(change, requests);
  return requests.map((request) => {
    const { material } = coveredPart(components.get(request.partKey));
    return { ...request, answer: { ...request.answer, material } };
  });
}

const answeredPart = ({ partKey, answer }, component) =>
  fitsMaterial(answer, component) ? coveredPart(component) : { partKey, material: answer.material };

/** A value beyond a limit counts from this moment, and the others once they are accepted. */
export async function recordArrival(change, requests) {
  const parts = await partsToday(change.trx, requests);
  const earlier = await resultsBy(
    change.trx,
    'partKey',
    parts.flat().map(({ partKey }) => partKey),
  );
  const results = requests.flatMap(({ id: requestId, partName, answer }, index) =>
    answer.entries
      .filter(({ status }) => status !== 'not_available')
      .flatMap(({ field, ...value }) =>
        parts[index].map((part) => {
          const given = { field, value, requestId, givenBy: describePerson(answer.respondent) };
          const arrivedAt = instantAfter(change, earlier.get(part.partKey));
          const result = newResult(change, coveredPart(part), { ...given, arrivedAt });
          if (mayFail(result)) recordResult(change, 'result_recorded', result, partName);
          return result;
        }),
      ),
  );
  await saveResults(change.trx, results);
  change.touchParts(results.filter(mayFail).map(({ partKey }) => partKey));
}

/** A report covers what was asked, as far as its values would hold in any pack. */
const coversOf = (results) =>
  SUBSTANCE_FIELDS.filter((field) =>
    results.some(
      (result) =>
        result.field === field &&
        closesGap(result.value) &&
        (result.resolution?.kind === 'override' || flagsOfResult(result, true).length === 0),
    ),
  );

const isSubstanceValue = ({ field, value }) =>
  SUBSTANCE_FIELDS.includes(field) && value.status === 'provided';

/**
 * Files are filed for the request's part, and for any that has since been split from it. Their title
 * names the fields, so that a later "report.pdf" about something else does not supersede them.
 */
function filingsOf({ id: requestId, fields, answer }, part, results, terms) {
  const stated = fields.filter((field) => terms.covers?.includes(field));
  const covers = SUBSTANCE_FIELDS.filter(
    (field) => stated.includes(field) || coversOf(results).includes(field),
  );
  const supplied = results.filter(({ value }) => closesGap(value)).map(({ field }) => field);
  const subject = fields.filter((field) => supplied.includes(field) || covers.includes(field));
  const isDeclaration =
    results.some(isSubstanceValue) || covers.some((field) => stated.includes(field));
  const parts = new Map(
    [part, ...results].map(({ partKey, material }) => [partKey, [{ partKey, material }]]),
  );
  return [...parts].flatMap(([key, coveredParts]) =>
    answer.files.map(({ fileKey, fileName, mime, bytes }) => ({
      partKey: key,
      coveredParts,
      filingId: `${answer.id}/${fileKey}`,
      kind: isDeclaration ? 'substance' : 'dossier',
      title: [subject.map(inEnglish.fieldLabel).join(', ').slice(0, 80), path.parse(fileName).name]
        .filter(Boolean)
        .join(': '),
      covers,
      validUntil: terms.validUntil,
      fileKey,
      mime,
      bytes,
      requestId,
      givenBy: describePerson(answer.respondent),
      acceptedBy: terms.by,
    })),
  );
}

/** A field that is answered in words, and that the files cover, has their names as its answer. */
function resultsFromFiles(change, { id: requestId, answer }, covers, part) {
  const text = answer.files.map(({ fileName }) => fileName).join(', ');
  const given = {
    requestId,
    value: { status: 'provided', text },
    givenBy: describePerson(answer.respondent),
  };
  return covers
    .filter((field) => !SUBSTANCE_FIELDS.includes(field))
    .map((field) => newResult(change, part, { ...given, field }));
}

/**
 * Lets accepted answers count. Each is `{ request, overridden, validUntil, covers }`: `overridden`
 * lists the fields whose flags the reviewer overrode, and `covers` is their word on its files.
 */
export async function recordAcceptance(change, accepted, { by, reason }) {
  const { now } = change;
  const requests = accepted.map(({ request }) => request);
  const stored = await resultsOf(change, requests);
  const components = await componentsOf(change, requests);
  const filings = accepted.flatMap(({ request, overridden, validUntil, covers }) => {
    const results = stored.get(request.id) ?? [];
    const added = covers.filter((field) => !results.some((result) => result.field === field));
    const part = answeredPart(request, components.get(request.partKey));
    results.push(...resultsFromFiles(change, request, added, part));
    stored.set(request.id, results);
    for (const result of results) {
      Object.assign(result, { review: 'accepted', acceptedAt: now, acceptedBy: by, validUntil });
      if (overridden.includes(result.field))
        result.resolution = { kind: 'override', reason, by, at: now };
    }
    return filingsOf(request, part, results, { by, covers, validUntil });
  });
  const results = [...stored.values()].flat();
  await saveResults(change.trx, results);
  change.touchParts(results.map(({ partKey }) => partKey));
  await fileDocuments(change, filings);
}

/** What rejected answers supplied stops counting. A value beyond a limit stands, override or not. */
export async function recordRejection(change, requests, by) {
  const results = [...(await resultsOf(change, requests)).values()].flat();
  const counted = results.filter(({ review }) => review === 'accepted');
  for (const result of counted)
    if (result.resolution?.kind === 'override') result.resolution = null;
  await saveResults(
    change.trx,
    results.map((result) => ({ ...result, review: 'rejected' })),
  );
  change.touchParts(counted.map(({ partKey }) => partKey));
  await withdrawDocumentsFrom(
    change,
    requests.map(({ id }) => id),
    by,
  );
}

/** Takes back the acceptance of the values that hold only where no pack touches food. */
export async function reopenFoodResults(change, request) {
  const results = ((await resultsOf(change, [request])).get(request.id) ?? []).filter(
    (result) => !result.resolution && flagsOfResult(result, true).length > 0,
  );
  await saveResults(
    change.trx,
    results.map((result) => ({ ...result, review: 'pending' })),
  );
  change.touchParts(results.map(({ partKey }) => partKey));
}
