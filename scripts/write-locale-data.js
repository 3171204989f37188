// Writes what the app carries for each language: Hermes has no Intl.DisplayNames for countries,
// and the bundler needs date-fns's locales imported by name.
import { writeFileSync } from 'node:fs';
import { LANGUAGES, localeOf } from '@packaging-tracker/rules/languages';
import * as dateFnsLocales from 'date-fns/locale';

const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const codes = letters
  .flatMap((first) => letters.map((second) => first + second))
  .filter((region) => new Intl.Locale(`und-${region}`).region === region);

function countriesIn(language) {
  const names = new Intl.DisplayNames(localeOf(language), { type: 'region', fallback: 'none' });
  return [language, Object.fromEntries(codes.map((code) => [code, names.of(code)]))];
}

function dateLocaleImport(language) {
  const [name, { code }] = [localeOf(language), language]
    .map((tag) => Object.entries(dateFnsLocales).find(([, locale]) => locale.code === tag))
    .find(Boolean);
  const imported = name === language ? name : `${name} as ${language}`;
  return `import { ${imported} } from 'date-fns/locale/${code}';`;
}

const write = (file, lines) =>
  writeFileSync(
    new URL(`../mobile/localization/${file}`, import.meta.url),
    `${lines.join('\n')}\n`,
  );

write('countries.json', [JSON.stringify(Object.fromEntries(LANGUAGES.map(countriesIn)))]);
write('dateLocales.js', [
  '// Written by scripts/write-locale-data.js.',
  ...LANGUAGES.toSorted().map(dateLocaleImport),
  '',
  `export const DATE_LOCALES = { ${LANGUAGES.join(', ')} };`,
]);
