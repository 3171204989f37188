import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES, MESSAGES } from '@packaging-tracker/rules/languages';
import { createWording } from '@packaging-tracker/rules/next-step/wording';
import { setNumberFormat } from '@packaging-tracker/rules/number-format';
import acceptLanguage from 'accept-language-parser';
import i18next from 'i18next';
import { LRUCache } from 'lru-cache';
import { onceEach } from './once-each.js';

const LOCALES = new URL('../locales/', import.meta.url);

function namespacesOf(language) {
  const read = (file) => JSON.parse(readFileSync(new URL(`${language}/${file}`, LOCALES), 'utf8'));
  const files = readdirSync(new URL(language, LOCALES));
  return {
    ...Object.fromEntries(files.map((file) => [file.replace('.json', ''), read(file)])),
    rules: MESSAGES[language],
  };
}

const i18n = i18next.createInstance();
i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((code) => [code, namespacesOf(code)])),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // Messages are plain text. Whoever puts one in a page escapes it there.
  interpolation: { escapeValue: false },
});
setNumberFormat(i18n);

/** `getFixedT` copies all of i18next's options at each call, which costs more than translating. */
function translatorIn(lng, ns) {
  const plain = new LRUCache({ max: 2000, memoMethod: (key) => i18n.t(key, { lng, ns }) });
  return (key, values) => (values ? i18n.t(key, { lng, ns, ...values }) : plain.memo(key));
}

/** `t('namespace:key', values)` for one language. */
export const translator = onceEach((language) => translatorIn(language, 'common'));

/** The rule engine's wording; its `format` writes dates, lists, countries and missing fields. */
export const wordingIn = onceEach((language) =>
  createWording(language, translatorIn(language, 'rules')),
);

/** The language of ours that best suits an `Accept-Language` header, or null. */
export const pickLanguage = (header) =>
  (header && acceptLanguage.pick(LANGUAGES, header.toLowerCase(), { loose: true })) || null;
