import { fieldDefinition, isKnownField, KNOWN_FIELDS } from '@packaging-tracker/rules/fields';
import { takesAnswer } from '@packaging-tracker/rules/requests/states';

// Estimated bytes of markup. With the frame, the styles and the script, a page stays under 50 KB.
const PAGE_BYTES = 34_000;
const TICK_BYTES = 90;
const BOX_BYTES = 210;
const QUESTION_BYTES = 1400;
const HEADING_BYTES = 40;

const isPerPart = (field) => fieldDefinition(field).perPart;
export const needsKey = ({ fields }) => JSON.stringify(fields.toSorted());

/** What a part adds to a page that already has `seen`, a set of fields and of needs. */
function bytesOf(request, seen) {
  const name = Buffer.byteLength(request.partName + (request.partCode ?? ''));
  const needs = needsKey(request);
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
    if (pages.length === 0 || bytes + bytesOf(request, seen) > PAGE_BYTES) {
      pages.push([]);
      [seen, bytes] = [new Set(sharedFields), sharedFields.length * QUESTION_BYTES];
    }
    pages.at(-1).push(request);
    bytes += bytesOf(request, seen);
    for (const key of [needsKey(request), ...request.fields]) seen.add(key);
  }
  return pages;
}

function inputsOf(key, field, parts) {
  const { measures } = fieldDefinition(field);
  if (measures.length === 0) return [{ name: key }];
  if (!isPerPart(field)) return measures.map((measure) => ({ name: measure, measure }));
  return measures.flatMap((measure) =>
    parts.map((part) => ({ name: `${measure}-${part.position}`, measure, part })),
  );
}

/**
 * Decides what the form asks. Each field is asked once, however many parts need it. `requests` are
 * all those behind the link, closed ones too, so that input names never shift under a draft.
 *
 * A very long list of parts takes several `pages`, which share one draft and one answer. Each shows
 * every known field, but only its own parts' ticks, weights and free-text questions.
 */
export function planSheet(requests, now) {
  const waiting = requests.filter((request) => takesAnswer(request, now));
  const everyField = [...new Set([...KNOWN_FIELDS, ...requests.flatMap(({ fields }) => fields)])];
  const questions = everyField.flatMap((field, index) => {
    const parts = waiting.filter(({ fields }) => fields.includes(field));
    if (parts.length === 0) return [];
    const key = isKnownField(field) ? field : `other_${index}`;
    return [{ key, field, parts, inputs: inputsOf(key, field, parts) }];
  });

  const sharedFields = questions.map(({ field }) => field).filter(isKnownField);
  const pages = paginate(waiting, sharedFields).map((parts, index) => {
    const here = new Set(parts);
    const shown = questions
      .filter(
        (question) => isKnownField(question.field) || question.parts.some((part) => here.has(part)),
      )
      .map((question) => ({
        ...question,
        inputs: question.inputs.filter(({ part }) => !part || here.has(part)),
      }));
    return { number: index + 1, parts, questions: shown };
  });
  return { waiting, questions, pages };
}
