import { article5Flags } from '@packaging-tracker/rules/requests/article5';
import { wordingFor } from '../requests/wording.js';

/** The limit that a measure could break in such a pack, as the rules would flag it. */
const limitOf = (field, id, mayTouchFood) =>
  article5Flags([{ field, measures: [{ id, value: Infinity }] }], { mayTouchFood })[0];

/** A supplier's or the company's value for a field, as rows of `{ label, value, limit, isFlagged }`. */
export function valueRows({ t, format, language }, entry, flags = []) {
  const { fieldLabel, measureLabel } = wordingFor({ language });
  const { field, status, measures = [], text, reason } = entry;
  const isFlagged = (id) => flags.some((flag) => flag.field === field && flag.measure === id);
  if (measures.length === 0) {
    const value = text ?? `${t(`requests:excuses.${status}`)}: ${reason}`;
    return [{ label: fieldLabel(field), value, isFlagged: isFlagged(undefined) }];
  }
  return measures.map(({ id, value, unit, belowLimit, orEqual }) => {
    const rule = limitOf(field, id, true);
    const limit = rule && { limit: format.number(rule.limit), unit, article: rule.article };
    return {
      label: measureLabel(id),
      value: `${belowLimit ? (orEqual ? '≤ ' : '< ') : ''}${format.number(value)} ${unit}`,
      limit: rule && t(limitOf(field, id, false) ? 'review.limit' : 'review.foodLimit', limit),
      isFlagged: isFlagged(id),
      isIncomplete: status === 'incomplete',
    };
  });
}

export const resultRows = (visit, { field, value }, mayTouchFood) =>
  valueRows(visit, { field, ...value }, article5Flags([{ field, ...value }], { mayTouchFood }));

export function flagText({ language }, flag) {
  const { t, fieldLabel, measureLabel } = wordingFor({ language });
  const measure = flag.measure && measureLabel(flag.measure);
  return t(`flags.${flag.kind}`, { ...flag, field: fieldLabel(flag.field), measure });
}
