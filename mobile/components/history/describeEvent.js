import { fieldNames } from '@packaging-tracker/rules/field-names';

const LOOKS = {
  sku_created: ['plus', 'success'],
  sku_changed: ['pencil-outline', 'info'],
  sku_archived: ['archive-outline', 'neutral'],
  sku_restored: ['archive-arrow-up-outline', 'success'],
  components_changed: ['puzzle-outline', 'info'],
  doc_lapsed: ['calendar-remove-outline', 'danger'],
  document_filed: ['file-plus-outline', 'success'],
  document_withdrawn: ['file-cancel-outline', 'warning'],
  request_sent: ['send-outline', 'violet'],
  request_answered: ['email-check-outline', 'violet'],
  request_cancelled: ['email-remove-outline', 'neutral'],
  request_expired: ['timer-sand-complete', 'warning'],
  answer_accepted: ['check', 'success'],
  answer_rejected: ['close', 'danger'],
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
    markets: (codes) => codes.map(format.country).join(', '),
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

function aboutRequest({ part, supplier, fields }, t, format) {
  const { name } = fieldNames((key) => t(`rules:${key}`));
  return [
    `${part} · ${supplier}`,
    fields.length > 0 && t('asked', { fields: format.list(fields.map(name)) }),
  ];
}

// By the first word of the kind.
const LINES = {
  sku: (detail, ...wording) => (detail.changes ? changedFields(detail, ...wording) : []),
  components: changedComponents,
  doc: ({ validUntil }, t, format) => [t('validUntil', { day: format.day(validUntil) })],
  document: aboutDocument,
  request: aboutRequest,
  answer: aboutRequest,
  photo: ({ caption, author }, t) => [caption, author && t('photoBy', { author })],
};

/** An event's icon, tone, title and lines. A newer server's unknown kind still gets a place. */
export function describeEvent({ kind, detail }, t, format) {
  if (!LOOKS[kind])
    return { icon: 'dots-horizontal', tone: 'neutral', title: t('events.other'), lines: [] };
  const [icon, tone] = LOOKS[kind];
  const lines = LINES[kind.split('_')[0]](detail, t, format).filter(Boolean);
  return { icon, tone, title: t(`events.${kind}`), lines };
}
