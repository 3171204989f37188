import { isKnownField } from './fields.js';

/** Fields and measures in words. `t` looks up `MESSAGES`; a company's own wording stays as it is. */
export function fieldNames(t) {
  const form = (key) => (field) => (isKnownField(field) ? t(`fields.${field}.${key}`) : field);
  return {
    name: form('name'),
    title: form('title'),
    hint: (field) => (isKnownField(field) ? t(`fields.${field}.hint`) : null),
    measure: (id) => t(`measures.${id}.name`),
    measureUnderField: (id) => t(`measures.${id}.underField`),
  };
}
