import { readFieldAnswer } from '@packaging-tracker/rules/requests/answer';
import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { oneLine } from '../../mail/letter.js';
import { isPublicEmailAddress } from '../../platform/email-address.js';
import { cleanText } from '../text.js';

const { answerLength, nameLength, emailLength } = REQUEST_LIMITS;

const MAX_LENGTHS = {
  name: nameLength,
  jobTitle: nameLength,
  email: emailLength,
  contactName: nameLength,
  contactEmail: emailLength,
};
export const maxLengthOf = (name) => MAX_LENGTHS[name] ?? answerLength;

export const excuseName = (question) => `${question.key}-excuse`;
export const reasonName = (question) => `${question.key}-reason`;

const textsOf = (form, names) =>
  Object.fromEntries(
    names
      .filter((name) => form.has(name))
      .map((name) => [name, (name in MAX_LENGTHS ? oneLine : cleanText)(form.get(name))]),
  );

export const inputNames = (questions) =>
  questions.flatMap((question) => [
    ...question.inputs.map(({ name }) => name),
    excuseName(question),
    reasonName(question),
  ]);

export const tickedIn = (form) => new Set(form.getAll('part').map(Number));

/** A draft with no `parts` covers them all. */
export function coveredParts({ parts }, { waiting }) {
  const ticked = new Set(parts);
  return parts ? waiting.filter(({ position }) => ticked.has(position)) : waiting;
}

function partsFrom(form, { draft, sheet, page }) {
  const intent = form.get('intent');
  if (intent === 'all') return undefined;
  if (intent === 'none') return [];
  const elsewhere = coveredParts(draft, sheet).filter((part) => !page.parts.includes(part));
  return [...tickedIn(form), ...elsewhere.map(({ position }) => position)];
}

/** The stored draft, with what one of its pages shows replaced by what was posted from it. */
export function draftFrom(form, visit) {
  const names = [...inputNames(visit.page.questions), 'name', 'email', 'jobTitle', 'comment'];
  const elsewhere = Object.entries(visit.draft.texts).filter(([name]) => !names.includes(name));
  return {
    texts: { ...Object.fromEntries(elsewhere), ...textsOf(form, names) },
    parts: partsFrom(form, visit),
    fileIds: form.getAll('evidence'),
    savedAt: visit.now,
  };
}

function personProblems(texts, nameInput, emailInput) {
  return [
    ...Object.keys(texts)
      .filter((name) => texts[name].length > maxLengthOf(name))
      .map((name) => ({ name, error: 'tooLong', max: maxLengthOf(name) })),
    !texts[nameInput] && { name: nameInput, error: 'nameNeeded' },
    !isPublicEmailAddress(texts[emailInput]) && { name: emailInput, error: 'emailNeeded' },
  ].filter(Boolean);
}

export function readReferral(form) {
  const texts = textsOf(form, ['contactName', 'contactEmail']);
  return {
    texts,
    contact: { name: texts.contactName, email: texts.contactEmail },
    problems: personProblems(texts, 'contactName', 'contactEmail'),
  };
}

function readQuestion(question, request, texts) {
  const inputs = question.inputs.filter(({ part }) => !part || part === request);
  // Where each part has a box of its own, an excuse speaks for the boxes left empty.
  const hasOwnValue =
    inputs.length < question.inputs.length && inputs.some(({ name }) => texts[name]);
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

/** What was typed only for parts that are not being answered yet, such as their weights. */
function unusedTexts(texts, sheet, answers) {
  const answered = new Set(answers.map(({ request }) => request));
  const names = sheet.questions.flatMap(({ inputs, parts }) =>
    inputs
      .filter(({ part }) => (part ? [part] : parts).every((request) => !answered.has(request)))
      .map(({ name }) => name),
  );
  return Object.fromEntries(names.filter((name) => texts[name]).map((name) => [name, texts[name]]));
}

/**
 * Turns a draft into an answer for each part that it covers, or into problems by input name.
 * A ticked part about which nothing was said is left waiting.
 */
export function readDraft(draft, sheet) {
  const { texts } = draft;
  const covered = coveredParts(draft, sheet);
  const problems = new Map();
  const answers = covered.flatMap((request) => {
    const results = sheet.questions
      .filter(({ field }) => request.fields.includes(field))
      .map((question) => readQuestion(question, request, texts));
    for (const problem of results.flatMap((result) => result.problems)) {
      problems.set(problem.name, problem);
    }
    const entries = results.map(({ entry }) => entry).filter(Boolean);
    return entries.length > 0 ? [{ request, entries }] : [];
  });

  if (covered.length === 0) {
    problems.set('part', { name: 'part', error: 'noParts' });
  } else if (answers.length === 0 && problems.size === 0) {
    problems.set('questions', { name: 'questions', error: 'nothingAnswered' });
  }
  for (const problem of personProblems(texts, 'name', 'email')) problems.set(problem.name, problem);

  return {
    answers,
    respondent: { name: texts.name, email: texts.email, jobTitle: texts.jobTitle || null },
    comment: texts.comment || null,
    problems: [...problems.values()],
    unused: unusedTexts(texts, sheet, answers),
  };
}
