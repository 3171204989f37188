import { fieldNames } from '@packaging-tracker/rules/field-names';

/** Results, breaches and last days in words, the same on a SKU, in its history and on a request. */
export function evidenceWording(translate, format) {
  const t = (key, values) => translate(`evidence:${key}`, values);
  const names = fieldNames((key) => translate(`rules:${key}`));

  const amount = ({ value, unit, belowLimit, orEqual }) =>
    translate(`requests:answer.${orEqual ? 'atMost' : belowLimit ? 'belowLimit' : 'amount'}`, {
      value: format.exact(value),
      unit,
    });

  return {
    /** A result's value, as lines. */
    value({ status, measures = [], text, reason }) {
      if (reason) return [t(status === 'not_applicable' ? 'waiver' : 'notAvailable', { reason })];
      if (measures.length === 0) return [text];
      return measures.map((measure) =>
        t('measure', { name: names.measureUnderField(measure.id), amount: amount(measure) }),
      );
    },

    breach: ({ measure, value, unit, limit, article }) =>
      t('breach', {
        name: names.measure(measure),
        amount: amount({ value, unit }),
        limit: amount({ value: limit, unit }),
        article,
      }),

    lastDay: (day, today) => t(day < today ? 'wasValid' : 'validUntil', { day: format.day(day) }),

    /** Who gave a piece of evidence, and who accepted it. */
    origin: ({ givenBy, acceptedBy }) => [
      givenBy && t('givenBy', { who: givenBy }),
      acceptedBy && t('acceptedBy', { who: acceptedBy }),
    ],

    resolution: ({ kind, reason, by }) => [
      t(`resolutions.${kind}`),
      reason && t('reason', { reason }),
      by && t('decidedBy', { who: by }),
    ],
  };
}
