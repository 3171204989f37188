import { MEASURES } from '@packaging-tracker/rules/fields';
import { EXCUSES } from '@packaging-tracker/rules/requests/answer';
import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { groupBy } from '../../platform/db/helpers.js';
import { excuseName, isPerPart, questionsFor, reasonName } from './sheet.js';
import { maxLengthOf } from './typed.js';

const FILE_LIMITS = {
  megabytes: REQUEST_LIMITS.fileBytes / 2 ** 20,
  megapixels: REQUEST_LIMITS.imagePixels / 1e6,
  files: REQUEST_LIMITS.filesPerSubmission,
  filesInAll: REQUEST_LIMITS.filesPerLink,
  megabytesInAll: REQUEST_LIMITS.bytesPerLink / 2 ** 20,
};

/** Makes the form's inputs, each with what was typed and its error, and lists those errors. */
export function inputMaker({ t }, texts, problems) {
  const labels = new Map();
  const byName = groupBy(problems, ({ name }) => name);
  function messageOf({ error, theirs, ...details }) {
    const message = t(`page.errors.${error}`, {
      ...FILE_LIMITS,
      ...details,
      theirs: EXCUSES.includes(theirs) ? t(`excuses.${theirs}`) : theirs,
    });
    const takesStatement = error === 'notANumber' && MEASURES[details.name]?.detectable;
    return takesStatement ? `${message} ${t('page.errors.orStatement')}` : message;
  }
  return {
    input(name, label, { attributes, listedAs = label, ...options } = {}) {
      labels.set(name, listedAs);
      const error = (byName.get(name) ?? []).map(messageOf).join(' ');
      attributes ??= { maxlength: maxLengthOf(name) };
      return { name, label, value: texts[name] ?? '', error, attributes, ...options };
    },
    listProblems: () =>
      problems.map((problem) => {
        const [label, message] = [labels.get(problem.name), messageOf(problem)];
        return {
          name: problem.name,
          text: label ? t('page.errorLine', { label, message }) : message,
        };
      }),
  };
}

function boxLabel({ t, measureLabel, partLabel }, measure, part) {
  const { unit, optional } = MEASURES[measure];
  const label = t('page.withUnit', { label: part ? partLabel(part) : measureLabel(measure), unit });
  return optional ? t('page.optional', { label }) : label;
}

function questionView(wording, question, sheet, input) {
  const { t, fieldLabel } = wording;
  const title = fieldLabel(question.field);
  const hintId = `${question.key}-hint`;
  const excuse = input(excuseName(question), title);
  const count = question.parts.length;
  const box = ({ name, measure, part }) => {
    if (!measure) return input(name, title, { hintId, multiline: true });
    // A phone's number pad has no "<", which a detection limit needs.
    const attributes = { inputmode: !MEASURES[measure].detectable && 'decimal' };
    const label = boxLabel(wording, measure, sheet.waiting.length > 1 && part);
    return input(name, label, { hintId, attributes });
  };
  return {
    title,
    hintId,
    hint: [
      count < sheet.waiting.length && t('page.neededFor', { count }),
      isPerPart(question.field) && question.inputs.length < count && t('page.boxesElsewhere'),
      wording.fieldHint(question.field),
    ]
      .filter(Boolean)
      .join(' '),
    inputs: question.inputs.filter(({ isAddend }) => !isAddend).map(box),
    addends: question.inputs.filter(({ isAddend }) => isAddend).map(box),
    excuse: {
      ...excuse,
      options: ['', ...EXCUSES].map((value) => ({
        type: 'radio',
        name: excuse.name,
        value,
        label: t(value ? `excuses.${value}` : 'page.noExcuse'),
        checked: value === excuse.value,
      })),
    },
    reason: input(reasonName(question), t('page.reason'), {
      minor: true,
      listedAs: title,
      // The styles tell an empty box by its placeholder.
      attributes: { maxlength: REQUEST_LIMITS.answerLength, placeholder: ' ' },
    }),
  };
}

export const questionViews = (wording, sheet, parts, input) =>
  questionsFor(sheet, parts).map((question) => questionView(wording, question, sheet, input));
