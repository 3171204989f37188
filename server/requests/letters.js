import { unansweredFields } from '@packaging-tracker/rules/requests/answer';
import { fieldDefinition } from '@packaging-tracker/rules/fields';
import { renderLetter } from '../mail/letter.js';
import { groupBy } from '../platform/db/helpers.js';
import { onceEach } from '../platform/once-each.js';

const LISTED_PARTS = 200;
/** A longer list would push the link off a phone's screen. */
const LINES_ABOVE_LINK = 8;

/** The first `most` items, each in the words of `lineOf`, and a line that counts the rest. */
export function shortList({ t }, items, lineOf, most = LISTED_PARTS) {
  const [list, more] = [items.slice(0, most).map((item) => lineOf(item)), items.length - most];
  return { list: more > 0 ? [...list, t('mail.more', { count: more })] : list };
}

const partList = (wording, requests) => shortList(wording, requests, wording.partLabel);

function neededList(wording, requests) {
  const { t, partLabel, fieldList } = wording;
  const line = (request) =>
    t('mail.partNeeds', { part: partLabel(request), fields: fieldList(request.fields) });
  return shortList(wording, requests, line);
}

function neededSummary(wording, requests) {
  const asked = groupBy(
    requests.flatMap(({ fields }) => fields),
    (field) => field,
  );
  const line = ([field, { length: count }]) =>
    wording.t('mail.fieldCount', { field: wording.fieldLabel(field), count });
  return shortList(wording, [...asked], line, LINES_ABOVE_LINK);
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
    link.isNewLink && { text: t('mail.request.newLink') },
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

const exactNumbers = onceEach(
  (language) =>
    new Intl.NumberFormat(language, { maximumSignificantDigits: 15, useGrouping: false }),
);

/** An entry in words. With `part`, its values are named as that part's own. */
export function statedLines({ t, fieldLabel, measureLabel, language }, entry, part) {
  const line = (label, value) => t('mail.receipt.line', { label, value });
  const label = fieldLabel(entry.field);
  return [
    ...(entry.measures ?? []).map(({ id, value, unit, belowLimit, orEqual }) => {
      const amount = `${exactNumbers(language).format(value)} ${unit}`;
      return line(
        measureLabel(id, part),
        belowLimit
          ? t(orEqual ? 'mail.receipt.atMost' : 'mail.receipt.below', { value: amount })
          : amount,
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

export function receiptLetter(wording, answer) {
  const { answers, respondent, comment, validUntil, files, answeredAt } = answer;
  const { t, day, fieldList } = wording;
  const unanswered = new Set(
    answers.flatMap(({ request, entries }) => unansweredFields(request.fields, entries)),
  );
  // Parts share the entry of a field that was asked once.
  const stated = new Map(
    answers.flatMap(({ request, entries }) =>
      entries.map((entry) => [
        entry,
        answers.length > 1 && fieldDefinition(entry.field).perPart && request,
      ]),
    ),
  );
  const lines = shortList(wording, [...stated], (one) => statedLines(wording, ...one)).list.flat();
  const lacking = shortList(wording, [...unanswered], (field) => field, LINES_ABOVE_LINK).list;
  return letter(wording, t('mail.receipt.subject'), [
    { text: t('mail.receipt.intro', { name: respondent.name, date: day(answeredAt) }) },
    ...(lines.length > 0
      ? [
          { text: t('mail.receipt.values') },
          { list: [...new Set(lines)] },
          lacking.length > 0 && {
            text: t('mail.receipt.unanswered', { fields: fieldList(lacking) }),
          },
        ]
      : [{ text: t('mail.receipt.statement') }]),
    validUntil && { text: t('mail.receipt.validUntil', { date: day(validUntil) }) },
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
