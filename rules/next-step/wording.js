import { brusselsDate } from '../calendar.js';
import { fieldNames } from '../field-names.js';
import { localeOf } from '../languages.js';

/** How values read in one language. `t` looks up `MESSAGES`, as i18next's does. */
export function createWording(language, t) {
  const locale = localeOf(language);
  const dates = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  const lists = new Intl.ListFormat(locale);
  const regions = new Intl.DisplayNames(locale, { type: 'region' });
  const collator = new Intl.Collator(locale);
  const date = (day) => dates.format(new Date(day));
  const names = fieldNames(t);
  return {
    t,
    fieldNames: names,
    format: {
      date,
      day: (instant) => date(brusselsDate(instant)),
      list: (items) => lists.format(items),
      countries: (codes) =>
        lists.format(codes.map((code) => regions.of(code)).sort(collator.compare)),
      field: names.name,
      fields: (fields) => lists.format(fields.map(names.name)),
    },
  };
}
