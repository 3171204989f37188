import { fieldDefinition, isKnownField, KNOWN_FIELDS } from '@packaging-tracker/rules/fields';

// Estimated bytes of markup. With the frame, the styles and the script, a page stays under 50 KB.
const PAGE_BYTES = 34_000;
const TICK_BYTES = 90;
const BOX_BYTES = 210;
const QUESTION_BYTES = 1400;
const HEADING_BYTES = 40;

export const isPerPart = (field) => fieldDefinition(field).perPart;
export const needsKey = ({ fields }) => JSON.stringify(fields.toSorted());

export const excuseName = (question) => `${question.key}-excuse`;
export const reasonName = (question) => `${question.key}-reason`;

/** What a part adds to a page that already has `seen`, a set of fields and of needs. */
function bytesOf(request, needs, seen) {
  const name = Buffer.byteLength(request.partName + (request.partCode ?? ''));
  const newQuestions = request.fields.filter((field) => !seen.has(field));
  return (
    TICK_BYTES +
    name +
    request.fields.filter(isPerPart).length * (BOX_BYTES + name) +
    (seen.has(needs) ? 0 : HEADING_BYTES + 2 * Buffer.byteLength(needs)) +
    newQuestions.reduce((sum, field) => sum + QUESTION_BYTES + 2 * Buffer.byteLength(field), 0)
  );
}

function paginate(requests, sharedFields) {
  const pages = [];
  let seen, bytes;
  for (const request of requests) {
    const needs = needsKey(request);
    if (pages.length === 0 || bytes + bytesOf(request, needs, seen) > PAGE_BYTES) {
      pages.push({ number: pages.length + 1, parts: [] });
      [seen, bytes] = [new Set(sharedFields), sharedFields.length * QUESTION_BYTES];
    }
    pages.at(-1).parts.push(request);
    bytes += bytesOf(request, needs, seen);
    for (const key of [needs, ...request.fields]) seen.add(key);
  }
  return pages;
}

/**
 * Decides what the form asks about the `waiting` ones among a link's `requests`. `questions` maps
 * each field to its one question, however many parts need it. Closed requests count too, so that
 * input names never shift under a draft.
 *
 * A very long list of parts takes several `pages`, which share one draft and one answer.
 */
export function planSheet(requests, waiting) {
  const everyField = new Set([...KNOWN_FIELDS, ...requests.flatMap(({ fields }) => fields)]);
  const questions = new Map(
    [...everyField].map((field, index) => {
      const key = isKnownField(field) ? field : `other_${index}`;
      return [field, { key, field, index, parts: [] }];
    }),
  );
  for (const part of waiting)
    for (const field of part.fields) questions.get(field).parts.push(part);
  for (const [field, { parts }] of questions) if (parts.length === 0) questions.delete(field);

  const sharedFields = KNOWN_FIELDS.filter((field) => questions.has(field));
  return { waiting, questions, sharedFields, pages: paginate(waiting, sharedFields) };
}

/** A question's boxes. Only a field of which each part has its own needs the `parts`. */
export function inputsOf({ key, field }, parts) {
  const { measures, addends = [], perPart } = fieldDefinition(field);
  if (measures.length === 0) return [{ name: key }];
  if (!perPart) {
    return [
      ...measures.map((measure) => ({ name: measure, measure })),
      ...addends.map((measure) => ({ name: measure, measure, isAddend: true })),
    ];
  }
  return parts
    .filter(({ fields }) => fields.includes(field))
    .flatMap((part) =>
      measures.map((measure) => ({ name: `${measure}-${part.position}`, measure, part })),
    );
}

/** What a page of these parts asks: every known field, and their own weights and free text. */
export const questionsFor = (sheet, parts) =>
  [...new Set([...sheet.sharedFields, ...parts.flatMap(({ fields }) => fields)])]
    .map((field) => sheet.questions.get(field))
    .sort((a, b) => a.index - b.index)
    .map((question) => ({ ...question, inputs: inputsOf(question, parts) }));

export const inputNames = (sheet, parts) =>
  questionsFor(sheet, parts).flatMap((question) => [
    ...question.inputs.map(({ name }) => name),
    excuseName(question),
    reasonName(question),
  ]);
