import { closesGap } from '@packaging-tracker/rules/requests/answer';
import { writeMeasurement } from '@packaging-tracker/rules/requests/measurement';
import { groupBy, selectAll } from '../../platform/db/helpers.js';
import { excuseName, inputsOf, isPerPart, reasonName } from './sheet.js';

/** Each part's earlier answers from this supplier, newest first. A rejected one is not offered. */
async function earlierAnswers(db, link, parts) {
  const rows = await selectAll(new Set(parts.map(({ partKey }) => partKey)), (keys) =>
    db
      .selectFrom('requests')
      .select(['partKey', 'fields', 'answer', 'answeredAt'])
      .where('partKey', 'in', keys)
      .where('supplierId', '=', link.supplierId)
      .where('linkId', '<>', link.id)
      .where('review', 'in', ['accepted', 'pending'])
      .where('answer', 'is not', null)
      .orderBy('answeredAt', 'desc'),
  );
  const answers = rows.map(({ fields, answer, ...row }) => ({
    ...JSON.parse(answer),
    ...row,
    fields: JSON.parse(fields),
  }));
  return groupBy(answers, ({ partKey }) => partKey);
}

/** What was last said about each field that is asked again, or null if nothing was. */
function lastSaid(part, answers = []) {
  const [entries, sources] = [[], new Set()];
  for (const field of part.fields) {
    const entryIn = (answer) => answer.entries.find((entry) => entry.field === field);
    const source = answers.find((answer) =>
      entryIn(answer)
        ? closesGap(entryIn(answer))
        : answer.fields.includes(field) && answer.files.length > 0,
    );
    if (source) sources.add(source);
    if (source && entryIn(source)) entries.push(entryIn(source));
  }
  if (sources.size === 0) return null;
  const used = answers.filter((answer) => sources.has(answer));
  const fileNames = used.flatMap(({ files }) => files.map(({ fileName }) => fileName));
  return { part, entries, answeredAt: used[0].answeredAt, fileNames: [...new Set(fileNames)] };
}

/**
 * The last answers about the waiting parts, as lists of `{ part, entries, answeredAt, fileNames }`.
 * The parts in one list got the same answer, but for their weights.
 */
export async function loadLastAnswers(db, link, { waiting }) {
  const earlier = await earlierAnswers(db, link, waiting);
  const said = waiting.flatMap((part) => lastSaid(part, earlier.get(part.partKey)) ?? []);
  const likeness = ({ entries, fileNames }) =>
    JSON.stringify([entries.filter(({ field }) => !isPerPart(field)), fileNames]);
  return [...groupBy(said, likeness).values()];
}

function textsOfEntry(question, part, { status, measures = [], text, reason }) {
  if (status !== 'provided')
    return [
      [excuseName(question), status],
      [reasonName(question), reason],
    ];
  if (text) return [[question.key, text]];
  const inputs = inputsOf(question, [part]);
  const measureIn = (input) => measures.find(({ id }) => id === input.measure);
  const addends = inputs.filter(({ isAddend }) => isAddend);
  // A sum that was worked out is left empty, so that it follows a change to its addends.
  return (addends.length > 0 && addends.every(measureIn) ? addends : inputs)
    .filter(measureIn)
    .map((input) => [input.name, writeMeasurement(measureIn(input))]);
}

/** The boxes that repeat a last answer. Its files and last day are not carried over. */
export const textsOfLastAnswer = (alike, { questions }) =>
  Object.fromEntries(
    alike.flatMap(({ part, entries }) =>
      entries.flatMap((entry) => textsOfEntry(questions.get(entry.field), part, entry)),
    ),
  );

/** The draft with one last answer filled in, and only its parts ticked. */
export function withLastAnswer(draft, alike, sheet) {
  const replaced = new Set(
    alike.flatMap(({ part }) =>
      part.fields.flatMap((field) => {
        const question = sheet.questions.get(field);
        const boxes = inputsOf(question, [part]).map(({ name }) => name);
        return [...boxes, excuseName(question), reasonName(question)];
      }),
    ),
  );
  const kept = Object.entries(draft.texts).filter(([name]) => !replaced.has(name));
  return {
    ...draft,
    texts: { ...Object.fromEntries(kept), ...textsOfLastAnswer(alike, sheet) },
    parts: alike.map(({ part }) => part.position),
  };
}
