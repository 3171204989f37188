import { KNOWN_FIELDS } from '@packaging-tracker/rules/fields';
import { fieldDefinition, isKnownField } from '@packaging-tracker/rules/requests/fields';
import { takesAnswer } from '@packaging-tracker/rules/requests/states';

// Estimated bytes of markup. With the frame and the styles, a full sheet stays under 50 KB.
const SHEET_BYTES = 32_000;
const PART_BYTES = 230;
const QUESTION_BYTES = 1400;

function fitOnSheet(requests) {
  const fields = new Set();
  let bytes = 0;
  const overflow = requests.findIndex((request, index) => {
    const lines = 1 + request.fields.filter((field) => fieldDefinition(field).perPart).length;
    const name = request.partName + (request.partCode ?? '');
    bytes += lines * (PART_BYTES + Buffer.byteLength(name)) + request.fields.join(', ').length;
    for (const field of request.fields) {
      if (!fields.has(field)) bytes += QUESTION_BYTES + 2 * Buffer.byteLength(field);
      fields.add(field);
    }
    return index > 0 && bytes > SHEET_BYTES;
  });
  return overflow === -1 ? requests : requests.slice(0, overflow);
}

function inputsOf(key, field, parts) {
  const { measures, perPart } = fieldDefinition(field);
  if (measures.length === 0) return [{ name: key }];
  if (!perPart) return measures.map((measure) => ({ name: measure, measure }));
  return measures.flatMap((measure) =>
    parts.map((part) => ({ name: `${measure}-${part.position}`, measure, part })),
  );
}

/**
 * Decides what one view of the page asks. Each field is asked once, however many parts need it.
 * `requests` are all those behind the link, closed ones too, so that input names never shift under
 * a draft. `part` narrows the sheet to one position; `from` starts a long list further down.
 */
export function planSheet(requests, now, { part, from } = {}) {
  const waiting = requests.filter((request) => takesAnswer(request, now));
  const only = waiting.find(({ position }) => position === part);
  const start = Math.max(
    0,
    waiting.findIndex(({ position }) => position >= from),
  );
  const parts = only ? [only] : fitOnSheet(waiting.slice(start));

  const everyField = [...new Set([...KNOWN_FIELDS, ...requests.flatMap(({ fields }) => fields)])];
  const questions = everyField.flatMap((field, index) => {
    const needing = parts.filter(({ fields }) => fields.includes(field));
    if (needing.length === 0) return [];
    const key = isKnownField(field) ? field : `other_${index}`;
    return [{ key, field, parts: needing, inputs: inputsOf(key, field, needing) }];
  });

  return {
    query: only ? `?part=${part}` : start > 0 ? `?from=${from}` : '',
    waiting,
    parts,
    rest: only ? [] : waiting.filter((request) => !parts.includes(request)),
    nextFrom: only ? undefined : waiting[start + parts.length]?.position,
    questions,
  };
}
