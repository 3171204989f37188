import { isBranch } from './parse.js';

const MAX_INLINE_LIST_LENGTH = 120;

export const isRecord = (value) => isBranch(value) && !Array.isArray(value);
export const isText = (value) => typeof value === 'string' && value !== '';

/** A `{ value, unit }` pair as one value. */
export function summariseMeasure(record, wording) {
  const { value, unit, ...rest } = record;
  const isMeasure = isText(unit) && (typeof value === 'number' || isText(value));
  return isMeasure ? { value: wording.measure(value, unit), rest } : null;
}

/**
 * Turns JSON into flat rows of `{ depth, label, value }`. A layout knows its standard's habits:
 * `tidy(record, wording)` rewrites a record's fields for reading, and `summarise(record, wording)`
 * may give `{ label?, value, rest }` to put its gist on its first row.
 */
export function outliner(layout, wording) {
  function listRows(label, list, depth) {
    if (list.length <= 1) return valueRows(label, list[0] ?? null, depth);
    if (!list.some(isBranch)) {
      const line = list.map(wording.text).join('; ');
      if (line.length <= MAX_INLINE_LIST_LENGTH) return [{ depth, label, value: line }];
    }
    const items = (itemDepth) =>
      list.flatMap((item, index) =>
        valueRows(null, item, itemDepth, wording.phrase('item', { number: index + 1 })),
      );
    return label === null ? items(depth) : [{ depth, label, value: null }, ...items(depth + 1)];
  }

  function valueRows(label, value, depth, placeholder = null) {
    if (Array.isArray(value)) return listRows(label ?? placeholder, value, depth);
    if (!isBranch(value)) return [{ depth, label, value: wording.text(value) }];
    const record = layout.tidy(value, wording);
    const summary = layout.summarise(record, wording);
    if (summary) {
      const inner = fieldRows(summary.rest, depth + 1);
      if (summary.label && label !== null) {
        const rows = [{ depth, label: summary.label, value: summary.value }, ...inner];
        return [{ depth, label, value: null }, ...rows.map(indent)];
      }
      const isHeading = label === null && !summary.label && inner.length > 0;
      const first = isHeading
        ? { label: summary.value, value: null }
        : { label: summary.label ?? label, value: summary.value };
      return [{ depth, ...first }, ...inner];
    }
    const heading = label ?? placeholder;
    if (heading === null) return fieldRows(record, depth);
    const inner = fieldRows(record, depth + 1);
    return [
      { depth, label: heading, value: inner.length > 0 ? null : wording.text(null) },
      ...inner,
    ];
  }

  const indent = (row) => ({ ...row, depth: row.depth + 1 });
  const fieldRows = (record, depth) =>
    Object.entries(record).flatMap(([key, value]) => valueRows(wording.label(key), value, depth));

  return (content) => {
    if (content === undefined) return [];
    return isRecord(content)
      ? fieldRows(layout.tidy(content, wording), 0)
      : valueRows(null, content, 0);
  };
}
