import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { lastAnswerAt, stateAt } from '@packaging-tracker/rules/requests/states';
import { shortList, statedLines } from '../letters.js';
import { inputMaker, questionViews } from './inputs-view.js';
import { outcomesOf } from './outcomes.js';
import { partsView } from './parts-view.js';
import { seenOf } from './seen.js';
import { isPerPart } from './sheet.js';
import { maxLengthOf } from './typed.js';

const LISTED = 8;
/** Further ones take their place as these are answered. */
const LAST_ANSWERS_SHOWN = 3;

/** Relative, to work behind any proxy. It keeps the language that the visitor chose. */
export const addressOf = ({ link, wording: { language } }, query) =>
  `${link.token}?${language === link.language ? '' : `language=${language}&`}${query}`;

/** For a colleague who does not read the supplier's language. Each is named in its own words. */
const otherLanguages = ({ link, wording, browserLanguage }) =>
  [...new Set([link.language, browserLanguage, 'en'])]
    .filter((code) => code !== wording.language)
    .map((code) => ({ code, name: new Intl.DisplayNames(code, { type: 'language' }).of(code) }));

function lastAnswerViews({ wording, lastAnswers, isRenewal, sheet }) {
  const { t, day, partLabel } = wording;
  return lastAnswers.slice(0, LAST_ANSWERS_SHOWN).map((alike) => {
    const [{ part, entries, answeredAt, fileNames }] = alike;
    const shown = entries.filter(({ field }) => alike.length === 1 || !isPerPart(field));
    const parts = shortList(wording, alike, (one) => partLabel(one.part), LISTED).list;
    return {
      title: t('page.lastAnswer.title', { date: day(answeredAt) }),
      lines: shown.flatMap((entry) => statedLines(wording, entry)),
      notes: [
        isRenewal && entries.length > 0 && t('page.lastAnswer.filledIn'),
        fileNames.length > 0 && t('page.lastAnswer.files', { files: fileNames.join(', ') }),
        alike.length < sheet.waiting.length &&
          t('page.lastAnswer.parts', { parts: parts.join('; ') }),
      ].filter(Boolean),
      intent: !isRenewal && `repeat-${part.position}`,
    };
  });
}

/** The files of the form, which its script also fetches alone after an upload. */
export function evidenceView({ wording, draft }, files, problems, maker) {
  const { t } = wording;
  const { input } = maker ?? inputMaker(wording, draft.texts, problems);
  return {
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
  };
}

/** Everything that the form's template prints. */
export function formView(visit) {
  const { wording, link, sheet, page, draft, files, notices, now, sendsMail } = visit;
  const { problems = [], unweighed = [], isCorrection } = visit;
  const { t, day, partLabel } = wording;
  const maker = inputMaker(wording, draft.texts, problems);
  const { input, listProblems } = maker;
  const { dueAt } = page.parts[0];
  const heading = t('page.title');
  const personal = (name, attributes) =>
    input(name, t(`page.${name}`), { attributes: { maxlength: maxLengthOf(name), ...attributes } });
  const late = stateAt(page.parts[0], now) === 'expired';
  const isHeldBack = problems.length + unweighed.length > 0;

  return {
    t,
    heading,
    title: isHeldBack ? t('page.titleWithErrors', { title: heading }) : heading,
    from: t('page.from', { date: day(dueAt) }),
    message: link.message,
    notices: [
      ...notices,
      isCorrection && t('page.progress.answered'),
      late && t('page.late', { date: day(dueAt), lastDate: day(lastAnswerAt(dueAt)) }),
    ].filter(Boolean),
    unweighed: shortList(wording, unweighed, partLabel, LISTED).list,
    outcomes: outcomesOf(visit)
      .filter(({ reason }) => reason)
      .slice(0, LAST_ANSWERS_SHOWN),
    lastAnswers: lastAnswerViews(visit),
    action: addressOf(visit, `page=${page.number}`),
    seen: seenOf(visit),
    languages: otherLanguages(visit),
    startAction: `${link.token}/start`,
    ...partsView(visit),
    questions: questionViews(wording, sheet, page.parts, input),
    filesHint: t('page.filesHint', {
      megabytes: REQUEST_LIMITS.fileBytes / 2 ** 20,
      files: REQUEST_LIMITS.filesPerSubmission,
    }),
    evidence: evidenceView(visit, files, problems, maker),
    validUntil: input('validUntil', t('page.validUntil'), {
      hintId: 'validUntil-hint',
      attributes: { type: 'date' },
    }),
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
