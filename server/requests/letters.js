import { unansweredFields } from '@packaging-tracker/rules/requests/answer';
import { fieldDefinition } from '@packaging-tracker/rules/fields';
import { renderLetter } from '../mail/letter.js';
import { groupBy } from '../platform/db/helpers.js';

const LISTED_PARTS = 200;
/** A longer list would push the link off a phone's screen. */
const LINES_ABOVE_LINK = 8;

function shortList({ t }, lines, most = LISTED_PARTS) {
  const more = lines.length - most;
  return { list: more > 0 ? [...lines.slice(0, most), t('mail.more', { count: more })] : lines };
}

const partList = (wording, requests) => shortList(wording, requests.map(wording.partLabel));

function neededList(wording, requests) {
  const { t, partLabel, fieldList } = wording;
  const line = (request) =>
    t('mail.partNeeds', { part: partLabel(request), fields: fieldList(request.fields) });
  return shortList(wording, requests.map(line));
}

function neededSummary(wording, requests) {
  const asked = groupBy(
    requests.flatMap(({ fields }) => fields),
    (field) => field,
  );
  const lines = [...asked].map(([field, { length: count }]) =>
    wording.t('mail.fieldCount', { field: wording.fieldLabel(field), count }),
  );
  return shortList(wording, lines, LINES_ABOVE_LINK);
}

function letter({ t, language }, subject, blocks) {
  const frame = [{ text: t('mail.greeting') }, ...blocks, { note: t('mail.replyNote') }];
  return renderLetter({ language, subject, blocks: frame });
}

const quoted = (heading, quote) => (quote ? [{ text: heading }, { quote }] : []);

function invitation(wording, requests, { url, message }) {
  const { t } = wording;
  const isRange = requests.length > LINES_ABOVE_LINK;
  return [
    (isRange ? neededSummary : neededList)(wording, requests),
    // The link comes before the author's message, so that it is the first one in the mail.
    { url, label: t('mail.answerButton') },
    ...quoted(t('mail.request.message'), message),
    { text: t('mail.request.law') },
    { note: t('mail.noAccount') },
    ...(isRange ? [{ text: t('mail.request.parts') }, neededList(wording, requests)] : []),
  ];
}

const subjectOf = ({ t }, kind, requests) =>
  requests.length === 1
    ? t(`mail.${kind}.subject`, { part: requests[0].partName })
    : t(`mail.${kind}.subjectSeveral`, { count: requests.length });

export function requestLetter(wording, requests, link) {
  const { t, day } = wording;
  return letter(wording, subjectOf(wording, 'request', requests), [
    { text: t('mail.request.intro', { date: day(requests[0].dueAt) }) },
    ...invitation(wording, requests, link),
  ]);
}

export function reminderLetter(wording, requests, link) {
  const { t, day } = wording;
  const date = day(requests[0].dueAt);
  return letter(wording, t('mail.reminder.subject', { date }), [
    { text: t('mail.reminder.intro', { date }) },
    ...invitation(wording, requests, link),
  ]);
}

export function cancellationLetter(wording, requests, { othersStand }) {
  const { t } = wording;
  return letter(wording, subjectOf(wording, 'cancellation', requests), [
    { text: t('mail.cancellation.intro') },
    partList(wording, requests),
    othersStand && { text: t('mail.cancellation.othersStand') },
  ]);
}

export function rejectionLetter(wording, requests, reason) {
  const { t } = wording;
  return letter(wording, subjectOf(wording, 'rejection', requests), [
    { text: t('mail.rejection.intro') },
    ...quoted(t('mail.rejection.reason'), reason),
    { text: t('mail.rejection.next') },
    { text: t('mail.rejection.parts') },
    partList(wording, requests),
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
  const { t, day, fieldList } = wording;
  const unanswered = new Set(
    answers.flatMap(({ request, entries }) => unansweredFields(request.fields, entries)),
  );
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
    { text: t('mail.receipt.values') },
    shortList(wording, [...new Set(stated)]),
    unanswered.size > 0 && {
      text: t('mail.receipt.unanswered', { fields: fieldList([...unanswered]) }),
    },
    ...quoted(t('mail.receipt.comment'), comment),
    files.length > 0 && { text: t('mail.receipt.files') },
    files.length > 0 && { list: files.map(({ fileName }) => fileName) },
    { text: t('mail.receipt.parts') },
    partList(
      wording,
      answers.map(({ request }) => request),
    ),
  ]);
}
