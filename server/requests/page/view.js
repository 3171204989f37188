import { EXCUSES } from '@packaging-tracker/rules/requests/answer';
import { fieldDefinition, MEASURES } from '@packaging-tracker/rules/fields';
import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { lastAnswerAt, stateAt } from '@packaging-tracker/rules/requests/states';
import { partsView } from './parts-view.js';
import { excuseName, maxLengthOf, reasonName } from './typed.js';

const FILE_LIMITS = {
  megabytes: REQUEST_LIMITS.fileBytes / 2 ** 20,
  megapixels: REQUEST_LIMITS.imagePixels / 1e6,
  files: REQUEST_LIMITS.filesPerSubmission,
  filesInAll: REQUEST_LIMITS.filesPerLink,
  megabytesInAll: REQUEST_LIMITS.bytesPerLink / 2 ** 20,
};

/** Makes the form's inputs, each with what was typed and its error, and lists those errors. */
function inputMaker(t, texts, problems) {
  const labels = new Map();
  const messageOf = ({ error, ...details }) =>
    t(`page.errors.${error}`, { ...FILE_LIMITS, ...details });
  return {
    input(name, label, { attributes, listedAs = label, ...options } = {}) {
      labels.set(name, listedAs);
      const error = problems
        .filter((problem) => problem.name === name)
        .map(messageOf)
        .join(' ');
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
  const { perPart } = fieldDefinition(question.field);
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
      perPart && question.inputs.length < count && t('page.boxesElsewhere'),
      wording.fieldHint(question.field),
    ]
      .filter(Boolean)
      .join(' '),
    inputs: question.inputs.map(box),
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

/** Relative, to work behind any proxy. It keeps the language that the visitor chose. */
export const addressOf = ({ link, wording: { language } }, query) =>
  `${link.token}?${language === link.language ? '' : `language=${language}&`}${query}`;

/** For a colleague who does not read the supplier's language. Each is named in its own words. */
const otherLanguages = ({ link, wording, browserLanguage }) =>
  [...new Set([link.language, browserLanguage, 'en'])]
    .filter((code) => code !== wording.language)
    .map((code) => ({ code, name: new Intl.DisplayNames(code, { type: 'language' }).of(code) }));

/** Everything that the form's template prints. */
export function formView(visit) {
  const { wording, link, sheet, page, draft, files, problems, notices, now, sendsMail } = visit;
  const { t, day } = wording;
  const { input, listProblems } = inputMaker(t, draft.texts, problems);
  const { dueAt } = page.parts[0];
  const heading = t('page.title');
  const personal = (name, attributes) =>
    input(name, t(`page.${name}`), { attributes: { maxlength: maxLengthOf(name), ...attributes } });
  const late = stateAt(page.parts[0], now) === 'expired';

  return {
    t,
    heading,
    title: problems.length > 0 ? t('page.titleWithErrors', { title: heading }) : heading,
    from: t('page.from', { date: day(dueAt) }),
    message: link.message,
    notices: [
      ...notices,
      ...(late ? [t('page.late', { date: day(dueAt), lastDate: day(lastAnswerAt(dueAt)) })] : []),
    ],
    action: addressOf(visit, `page=${page.number}`),
    languages: otherLanguages(visit),
    startAction: `${link.token}/start`,
    ...partsView(visit),
    questions: page.questions.map((question) => questionView(wording, question, sheet, input)),
    filesHint: t('page.filesHint', FILE_LIMITS),
    upload: input('files', t('page.addFiles'), {
      hintId: 'files-hint',
      listedAs: null,
      attributes: { type: 'file', multiple: 'multiple', accept: '.pdf,.jpg,.jpeg,.png' },
    }),
    files: files.map(({ id, fileName }) => ({
      name: 'evidence',
      value: id,
      label: fileName,
      checked: draft.fileIds?.includes(id),
    })),
    sendsMail,
    respondent: [
      personal('name', { autocomplete: 'name', required: 'required' }),
      personal('email', { type: 'email', autocomplete: 'email', required: 'required' }),
      personal('jobTitle', { autocomplete: 'organization-title' }),
      input('comment', t('page.comment'), { multiline: true }),
    ],
    referral: [personal('contactName'), personal('contactEmail', { type: 'email' })],
    problems: listProblems(),
  };
}
