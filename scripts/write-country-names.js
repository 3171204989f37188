// Hermes has no Intl.DisplayNames, so the app carries the names that Node's CLDR data gives.
import { writeFileSync } from 'node:fs';

const TAGS = ['en-GB', 'de', 'fr', 'es', 'it', 'nl', 'pl', 'pt-PT'];
const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const codes = letters
  .flatMap((first) => letters.map((second) => first + second))
  .filter((region) => new Intl.Locale(`und-${region}`).region === region);

function namesIn(tag) {
  const names = new Intl.DisplayNames(tag, { type: 'region', fallback: 'none' });
  return Object.fromEntries(codes.map((code) => [code, names.of(code)]));
}

writeFileSync(
  new URL('../mobile/localization/countries.json', import.meta.url),
  `${JSON.stringify(Object.fromEntries(TAGS.map((tag) => [tag.slice(0, 2), namesIn(tag)])))}\n`,
);
