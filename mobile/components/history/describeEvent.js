import { fieldNames } from '@packaging-tracker/rules/field-names';
import { mayTouchFood } from '@packaging-tracker/rules/evidence/coverage';
import { excessesOf } from '@packaging-tracker/rules/evidence/results';
import { marketsInShort } from '@packaging-tracker/rules/markets';

import { evidenceWording } from '../evidence/wording';

const LOOKS = {
  sku_created: ['plus', 'success'],
  sku_changed: ['pencil-outline', 'info'],
  sku_archived: ['archive-outline', 'neutral'],
  sku_restored: ['archive-arrow-up-outline', 'success'],
  components_changed: ['puzzle-outline', 'info'],
  doc_lapsed: ['calendar-remove-outline', 'danger'],
  document_filed: ['file-plus-outline', 'success'],
  document_amended: ['file-edit-outline', 'info'],
  document_withdrawn: ['file-cancel-outline', 'warning'],
  evidence_lapsed: ['calendar-remove-outline', 'danger'],
  evidence_confirmed: ['check', 'success'],
  result_recorded: ['flask-outline', 'info'],
  result_resolved: ['account-alert-outline', 'warning'],
  request_sent: ['send-outline', 'violet'],
  request_answered: ['email-check-outline', 'violet'],
  request_supplied: ['file-check-outline', 'success'],
  request_cancelled: ['email-remove-outline', 'neutral'],
  request_expired: ['timer-sand-complete', 'warning'],
  answer_accepted: ['check', 'success'],
  answer_rejected: ['close', 'danger'],
  pack_shared: ['folder-zip-outline', 'violet'],
  photo_added: ['camera-outline', 'info'],
  photo_deleted: ['image-remove', 'neutral'],
};

function changedFields({ changes }, t, format) {
  const wordings = {
    grade: (grade) => t(`common:grade.${grade ?? 'none'}`),
    docState: (state) => t(`docStates.${state}`),
    docValidUntil: (day) => day && format.day(day),
    foodContact: (is) =>
      t(`portfolio:sku.foodContact.${{ true: 'yes', false: 'no' }[is] ?? 'unknown'}`),
    markets: (codes) => marketsInShort(codes).map(format.country).join(', '),
    gtins: (gtins) => gtins.join(', '),
  };
  return Object.entries(changes).map(([field, { from, to }]) => {
    const word = (value) => (wordings[field] ?? ((text) => text))(value) || t('none');
    return t('change', { field: t(`fields.${field}`), from: word(from), to: word(to) });
  });
}

const changedComponents = (detail, t, format) =>
  ['added', 'changed', 'removed']
    .filter((how) => detail[how].length > 0)
    .map((how) => t(`components.${how}`, { names: format.list(detail[how]) }));

const aboutDocument = ({ kind, title, version, language, component, draft }, t) => [
  title ?? t(`documents:kinds.${kind}`),
  [
    t('documents:version', { version }),
    language?.toUpperCase(),
    draft && t('documents:standing.draft'),
  ]
    .filter(Boolean)
    .join(' · '),
  component && t('documents:covers', { component }),
];

const namesFor = (t) => fieldNames((key) => t(`rules:${key}`));

const endedOn = ({ validUntil }, t, format) => t('validUntil', { day: format.day(validUntil) });

const lastDayOf = ({ validUntil }, t, format) =>
  validUntil && t('evidence:validUntil', { day: format.day(validUntil) });

const aboutRequest = ({ part, supplier, fields }, t, format) => [
  `${part} · ${supplier}`,
  fields.length > 0 && t('asked', { fields: format.list(fields.map(namesFor(t).name)) }),
];

function aboutReview(detail, t, format) {
  const { waivers = [], overridden, reason, by } = detail;
  return [
    ...aboutRequest(detail, t, format),
    ...waivers.map((waiver) => t('waived', { ...waiver, field: namesFor(t).title(waiver.field) })),
    overridden && t('evidence:resolutions.override'),
    reason && t('evidence:reason', { reason }),
    lastDayOf(detail, t, format),
    by && t('evidence:decidedBy', { who: by }),
  ];
}

function aboutResult({ part, field, value, resolution }, t, format, sku) {
  const wording = evidenceWording(t, format);
  const excesses = excessesOf({ field, value }, mayTouchFood(sku));
  return [
    `${part} · ${namesFor(t).title(field)}`,
    ...(excesses.length > 0 ? excesses.map(wording.breach) : wording.value(value)),
    ...(resolution ? wording.resolution(resolution) : []),
  ];
}

function aboutEvidence(detail, t, format, sku) {
  const { part, material, by, resultId, validUntil } = detail;
  if (!validUntil)
    return [
      [part, material].filter(Boolean).join(' · '),
      by && t('evidence:decidedBy', { who: by }),
    ];
  const about = resultId ? aboutResult : aboutDocument;
  return [...about(detail, t, format, sku), endedOn(detail, t, format)];
}

// By the first word of the kind.
const LINES = {
  sku: (detail, ...wording) => (detail.changes ? changedFields(detail, ...wording) : []),
  components: changedComponents,
  doc: (...about) => [endedOn(...about)],
  document: (detail, t, format) => [...aboutDocument(detail, t), lastDayOf(detail, t, format)],
  request: aboutRequest,
  answer: aboutReview,
  result: aboutResult,
  evidence: aboutEvidence,
  pack: ({ author, documentCount }, t) => [
    [author, t('pack:documents', { count: documentCount })].filter(Boolean).join(' · '),
  ],
  photo: ({ caption, author }, t) => [caption, author && t('photoBy', { author })],
};

/** An event's icon, tone, title and lines. A newer server's unknown kind still gets a place. */
export function describeEvent({ kind, detail }, t, format, sku) {
  if (!LOOKS[kind])
    return { icon: 'dots-horizontal', tone: 'neutral', title: t('events.other'), lines: [] };
  const [icon, tone] = LOOKS[kind];
  const lines = LINES[kind.split('_')[0]](detail, t, format, sku).filter(Boolean);
  if (kind === 'result_recorded' && excessesOf(detail, mayTouchFood(sku)).length > 0)
    return { icon: 'alert-octagon', tone: 'danger', title: t('events.result_failed'), lines };
  const title = t(kind === 'pack_shared' ? 'pack:records.event' : `events.${kind}`);
  return { icon, tone, title, lines };
}
