import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { EU_MARKETS } from '@packaging-tracker/rules/markets';
import { fromFixedWords, Invalid, list } from '../platform/tables/cells.js';
import { synonymsFrom, wordKey, wordSet } from '../platform/tables/words.js';

// Intl also names groups, test regions and places that ISO 3166 only reserves a code for.
const NOT_COUNTRIES = new Set('AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' '));
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const OTHER_SPELLINGS = synonymsFrom({
  CZ: 'Czech Republic, Tschechische Republik, République tchèque, República Checa, Repubblica Ceca, Republika Czeska',
  GB: 'UK, Great Britain, Großbritannien',
  GR: 'EL',
  NL: 'The Netherlands, Holland',
  TR: 'Turkey',
  US: 'USA',
});

const namesIn = (language) => new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });

const THE_UNION = wordSet(
  'EU, UE, EU-27, UE-27',
  ...LANGUAGES.map((language) => namesIn(language).of('EU')),
);

const nameKey = (name) => wordKey(String(name).replace(/ (and|&) /, ' '));

function indexCountries() {
  const names = LANGUAGES.map(namesIn);
  const codes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(
    (code) =>
      !NOT_COUNTRIES.has(code) &&
      new Intl.Locale(`und-${code}`).region === code &&
      names[0].of(code) !== undefined,
  );
  const spellings = [
    ...codes.flatMap((code) => [code, ...names.map((one) => one.of(code))].map((n) => [n, code])),
    ...Object.entries(OTHER_SPELLINGS),
  ];
  const index = new Map();
  for (const [spelling, code] of spellings) {
    const key = nameKey(spelling);
    // A name that means two countries, in two languages, means neither.
    index.set(key, index.has(key) && index.get(key) !== code ? null : code);
  }
  return index;
}

let countries;
const countryNamed = (cell) => (countries ??= indexCountries()).get(nameKey(cell));

const NOT_A_COUNTRY = new Invalid(
  'is not a country. Expected two-letter ISO country codes, such as DE or FR, or their names.',
);

/** One country, by its ISO code or its name in one of our languages. */
export const market = fromFixedWords((cell) =>
  // N.A. and n.d. are no way to write a country's code.
  /^\p{L}\.\p{L}\.?$/u.test(cell) && !/^U\.[KS]/.test(cell)
    ? NOT_A_COUNTRY
    : (countryNamed(cell) ?? NOT_A_COUNTRY),
);

const oneOrAll = (cell) => (THE_UNION.has(wordKey(cell)) ? [...EU_MARKETS] : market(cell));

// Spaces and slashes separate codes, but a name may hold them too.
const entry = fromFixedWords((cell) => {
  const whole = oneOrAll(cell);
  if (!(whole instanceof Invalid)) return whole;
  const several = String(cell)
    .split(/[ /+]+/)
    .flatMap(oneOrAll);
  return several.some((one) => one instanceof Invalid) ? whole : several;
});

/** A list of countries, in which "EU" stands for all the Member States. */
export const markets = list(entry);
