import { localeOf } from '@packaging-tracker/rules/languages';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import countries from './countries.json';
import { DATE_LOCALES } from './dateLocales';
import { i18n } from './index';

const MINUTE = 60_000;

function buildFormats(language) {
  const tag = localeOf(language);
  const t = i18n.getFixedT(language);
  const date = { day: 'numeric', month: 'short', year: 'numeric' };
  const time = { hour: '2-digit', minute: '2-digit' };
  const dated = (value, options) => new Date(value).toLocaleString(tag, options);
  const numbers = new Intl.NumberFormat(tag);
  const percents = new Intl.NumberFormat(tag, { style: 'percent' });

  return {
    /** A calendar date (YYYY-MM-DD) is the same day in every time zone; an instant is local. */
    day: (value) => dated(value, value.length === 10 ? { ...date, timeZone: 'UTC' } : date),
    time: (instant) => dated(instant, time),
    moment: (instant) => dated(instant, { ...date, ...time }),
    ago: (instant, now = Date.now()) =>
      now - new Date(instant) < MINUTE
        ? t('justNow')
        : formatDistanceStrict(instant, now, { addSuffix: true, locale: DATE_LOCALES[language] }),
    number: (value) => numbers.format(value),
    /** For a measured value, which rounding could carry across a legal limit. */
    exact: (value) => value.toLocaleString(tag, { maximumFractionDigits: 10 }),
    percent: (outOfHundred) => percents.format(outOfHundred / 100),
    bytes: (count) =>
      count < 1e6
        ? t('kilobytes', { size: numbers.format(Math.ceil(count / 1e3)) })
        : t('megabytes', { size: numbers.format(Math.round(count / 1e5) / 10) }),
    // Hermes has neither Intl.DisplayNames nor Intl.ListFormat.
    country: (code) => countries[language][code] ?? code,
    list: (items) =>
      items.length < 2
        ? items.join('')
        : t('list', { others: items.slice(0, -1).join(', '), last: items.at(-1) }),
  };
}

const built = {};

export const formatsFor = (language = i18n.language) =>
  (built[language] ??= buildFormats(language));
