import { fieldDefinition } from '@packaging-tracker/rules/requests/fields';
import { renderLetter } from '../mail/letter.js';

const LISTED_PARTS = 200;

function shortList({ t }, lines) {
  const more = lines.length - LISTED_PARTS;
  return {
    list: more > 0 ? [...lines.slice(0, LISTED_PARTS), t('mail.more', { count: more })] : lines,
  };
}

function neededList(wording, requests) {
  const { t, partLabel, fieldList } = wording;
  const line = (request) =>
    t('mail.partNeeds', { part: partLabel(request), fields: fieldList(request.fields) });
  return shortList(wording, requests.map(line));
}

function letter({ t, language }, subject, blocks) {
  const frame = [{ text: t('mail.greeting') }, ...blocks, { note: t('mail.replyNote') }];
  return renderLetter({ language, subject, blocks: frame });
}

const quoted = (heading, quote) => (quote ? [{ text: heading }, { quote }] : []);

// The link comes before anything that a user typed, so that it is the first one in the mail.
const invitation = ({ t }, { url, message }) => [
  { url, label: t('mail.answerButton') },
  ...quoted(t('mail.request.message'), message),
  { text: t('mail.request.law') },
  { note: t('mail.noAccount') },
];

export function requestLetter(wording, requests, { url, message }) {
  const { t, day } = wording;
  const subject =
    requests.length === 1
      ? t('mail.request.subject', { part: requests[0].partName })
      : t('mail.request.subjectSeveral', { count: requests.length });
  return letter(wording, subject, [
    { text: t('mail.request.intro', { date: day(requests[0].dueAt) }) },
    neededList(wording, requests),
    ...invitation(wording, { url, message }),
  ]);
}

export function reminderLetter(wording, requests, { url, message }) {
  const { t, day } = wording;
  const date = day(requests[0].dueAt);
  return letter(wording, t('mail.reminder.subject', { date }), [
    { text: t('mail.reminder.intro', { date }) },
    neededList(wording, requests),
    ...invitation(wording, { url, message }),
  ]);
}

export function cancellationLetter(wording, request, { othersStand }) {
  const { t, partLabel } = wording;
  return letter(wording, t('mail.cancellation.subject', { part: request.partName }), [
    { text: t('mail.cancellation.intro') },
    { list: [partLabel(request)] },
    othersStand && { text: t('mail.cancellation.othersStand') },
  ]);
}

export function rejectionLetter(wording, request, reason) {
  const { t, partLabel } = wording;
  return letter(wording, t('mail.rejection.subject', { part: request.partName }), [
    { text: t('mail.rejection.intro') },
    { list: [partLabel(request)] },
    ...quoted(t('mail.rejection.reason'), reason),
    { text: t('mail.rejection.next') },
  ]);
}

function statedLines({ t, fieldLabel, measureLabel, language }, entry, part) {
  const line = (label, value) => t('mail.receipt.line', { label, value });
  const label = fieldLabel(entry.field);
  const number = new Intl.NumberFormat(language, {
    maximumSignificantDigits: 15,
    useGrouping: false,
  });
  return [
    ...(entry.measures ?? []).map(({ id, value, unit, belowLimit }) => {
      const amount = `${number.format(value)} ${unit}`;
      return line(
        measureLabel(id, part),
        belowLimit ? t('mail.receipt.below', { value: amount }) : amount,
      );
    }),
    entry.text && line(label, entry.text),
    entry.reason &&
      line(
        label,
        entry.measures || entry.text
          ? entry.reason
          : line(t(`excuses.${entry.status}`), entry.reason),
      ),
  ].filter(Boolean);
}

export function receiptLetter(wording, { answers, respondent, comment, files, answeredAt }) {
  const { t, day, partLabel } = wording;
  const stated = answers.flatMap(({ request, entries }) =>
    entries.flatMap((entry) =>
      statedLines(
        wording,
        entry,
        answers.length > 1 && fieldDefinition(entry.field).perPart && request,
      ),
    ),
  );
  return letter(wording, t('mail.receipt.subject'), [
    { text: t('mail.receipt.intro', { name: respondent.name, date: day(answeredAt) }) },
    { text: t('mail.receipt.parts') },
    shortList(
      wording,
      answers.map(({ request }) => partLabel(request)),
    ),
    { text: t('mail.receipt.values') },
    shortList(wording, [...new Set(stated)]),
    ...quoted(t('mail.receipt.comment'), comment),
    files.length > 0 && { text: t('mail.receipt.files') },
    files.length > 0 && { list: files.map(({ fileName }) => fileName) },
  ]);
}
