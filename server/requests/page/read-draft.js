import { readFieldAnswer } from '@packaging-tracker/rules/requests/answer';
import { onceEach } from '../../platform/once-each.js';
import { excuseName, inputsOf, isPerPart, reasonName } from './sheet.js';
import { personProblems } from './typed.js';

/** A draft with no `parts` covers them all. */
export function coveredParts({ parts }, { waiting }) {
  const ticked = new Set(parts);
  return parts ? waiting.filter(({ position }) => ticked.has(position)) : waiting;
}

function readQuestion(question, texts, part) {
  const inputs = inputsOf(question, [part]);
  // Where several parts each have a box, an excuse speaks for the boxes left empty.
  const hasOwnValue = part && question.parts.length > 1 && inputs.some(({ name }) => texts[name]);
  const { entry, errors = [] } = readFieldAnswer(question.field, {
    text: texts[question.key],
    values: Object.fromEntries(inputs.map(({ measure, name }) => [measure, texts[name]])),
    ...(!hasOwnValue && {
      excuse: texts[excuseName(question)],
      reason: texts[reasonName(question)],
    }),
  });
  const names = { excuse: excuseName(question), reason: reasonName(question) };
  const problems = errors.map(({ input, ...problem }) => ({
    name: names[input] ?? inputs.find(({ measure }) => measure === input).name,
    ...problem,
  }));
  return { entry, problems };
}

/** What was said about each part, as `{ request, entries }`, and what could not be read. */
function readParts(parts, { questions }, texts) {
  const problems = [];
  function read(field, part) {
    const result = readQuestion(questions.get(field), texts, part);
    problems.push(...result.problems);
    return result.entry;
  }
  const readShared = onceEach((field) => read(field) ?? null);
  const said = parts.map((request) => ({
    request,
    entries: request.fields
      .toSorted((a, b) => questions.get(a).index - questions.get(b).index)
      .map((field) => (isPerPart(field) ? read(field, request) : readShared(field)))
      .filter(Boolean),
  }));
  return { said, problems };
}

/**
 * A part about which nothing was said is left waiting, unless files are all that the answer has to
 * say: they are then a statement about each part, though not about its weight.
 */
function answersAmong(said, hasFiles) {
  const isShared = (field) => !isPerPart(field);
  const isStatement =
    hasFiles && !said.some(({ entries }) => entries.some(({ field }) => isShared(field)));
  return said.filter(
    ({ request, entries }) => entries.length > 0 || (isStatement && request.fields.some(isShared)),
  );
}

/** What was typed only for parts that are not being answered yet, such as their weights. */
function unusedTexts(texts, sheet, answers) {
  const answered = new Set(answers.map(({ request }) => request));
  const names = [...sheet.questions.values()].flatMap((question) => {
    const left = question.parts.filter((part) => !answered.has(part));
    if (isPerPart(question.field)) return inputsOf(question, left).map(({ name }) => name);
    if (left.length < question.parts.length) return [];
    const boxes = inputsOf(question).map(({ name }) => name);
    return [...boxes, excuseName(question), reasonName(question)];
  });
  return Object.fromEntries(names.filter((name) => texts[name]).map((name) => [name, texts[name]]));
}

const isDate = (text) =>
  /^20\d\d-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text);

/**
 * Turns a draft into an answer for each part that it covers, or into problems by input name.
 * `unweighed` are the answered parts whose weight was asked for and left empty.
 */
export function readDraft(draft, sheet) {
  const { texts, fileIds = [] } = draft;
  const covered = coveredParts(draft, sheet);
  const { said, problems } = readParts(covered, sheet, texts);
  const answers = answersAmong(said, fileIds.length > 0);

  if (covered.length === 0) problems.push({ name: 'part', error: 'noParts' });
  else if (answers.length === 0 && problems.length === 0)
    problems.push({ name: 'questions', error: 'nothingAnswered' });
  // A day that has passed is taken: refusing it would invite leaving it out, which claims more.
  if (texts.validUntil && !isDate(texts.validUntil))
    problems.push({ name: 'validUntil', error: 'notADate' });
  problems.push(...personProblems(texts, 'name', 'email'));

  const lacks = (entries) => (field) =>
    isPerPart(field) && !entries.some((entry) => entry.field === field);
  return {
    answers,
    fileIds,
    respondent: { name: texts.name, email: texts.email, jobTitle: texts.jobTitle || null },
    comment: texts.comment || null,
    validUntil: texts.validUntil || null,
    problems: [...new Map(problems.map((problem) => [problem.name, problem])).values()],
    unweighed: answers
      .filter(({ request, entries }) => request.fields.some(lacks(entries)))
      .map(({ request }) => request),
    unused: unusedTexts(texts, sheet, answers),
  };
}
