import { LANGUAGES, MESSAGES } from '@packaging-tracker/rules/languages';
import { setNumberFormat } from '@packaging-tracker/rules/number-format';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

const files = require.context('./languages', true, /\.json$/);

const resources = Object.fromEntries(LANGUAGES.map((code) => [code, { rules: MESSAGES[code] }]));
for (const file of files.keys()) {
  const [, language, feature] = file.match(/([^/]+)\/([^/]+)\.json$/);
  resources[language][feature] = files(file);
}

export const deviceLanguage = () =>
  getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => LANGUAGES.includes(code)) ?? 'en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: deviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});
setNumberFormat(i18n);
