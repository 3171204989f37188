import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { LANGUAGES, localeOf } from '@packaging-tracker/rules/languages';
import { isEuMarket } from '@packaging-tracker/rules/markets';
import { onceEach } from '../../platform/once-each.js';
import { readWords } from './words.js';

const require = createRequire(import.meta.url);
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const REGION_CODES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));

const fileOf = onceEach((language) =>
  JSON.parse(readFileSync(new URL(`../../content/vocabulary/${language}.json`, import.meta.url))),
);

/** Each concept's kind: the group that the vocabulary lists it in. */
export const conceptKinds = onceEach(
  () =>
    new Map([
      ['member-state', 'general'],
      ['month', 'general'],
      ...Object.entries(fileOf('en')).flatMap(([kind, concepts]) =>
        Object.keys(concepts).map((concept) => [concept, kind]),
      ),
    ]),
);

/** `[concept, name]` for every country, so that none is known better than another. */
function countryEntries(language) {
  const names = new Intl.DisplayNames(localeOf(language), { type: 'region', fallback: 'none' });
  const isCurrent = (code) => new Intl.Locale(`und-${code}`).region === code;
  return REGION_CODES.filter((code) => names.of(code) && isCurrent(code) && code !== 'EU').map(
    (code) => [isEuMarket(code) ? 'member-state' : 'outside-eu', names.of(code)],
  );
}

function calendarAndLanguageEntries(language) {
  const months = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  const languages = new Intl.DisplayNames(language, { type: 'language' });
  return [
    ...Array.from({ length: 12 }, (_, month) => ['month', months.format(Date.UTC(2000, month))]),
    ...LANGUAGES.map((code) => ['language', languages.of(code)]),
  ];
}

const add = (map, key, value) => map.set(key, [...new Set([...(map.get(key) ?? []), value])]);

/** One language's words for the concepts that all languages share, from `content/vocabulary/`. */
export const vocabularyOf = onceEach((language) => {
  const stopWords = readWords(require('stopwords-iso')[language].join(' '), language);
  const vocabulary = {
    stopWords: new Set(stopWords.map(({ spelling }) => spelling)),
    spellings: new Set(),
    bySpelling: new Map(),
    byStem: new Map(),
    phrasesByFirstStem: new Map(),
  };
  const written = Object.values(fileOf(language))
    .flatMap(Object.entries)
    .flatMap(([concept, entries]) => entries.split(', ').map((entry) => [concept, entry]));
  const standard = [...countryEntries(language), ...calendarAndLanguageEntries(language)];
  for (const [concept, entry] of [...written, ...standard]) {
    const words = readWords(entry, language);
    const [{ spelling, stem }] = words;
    for (const word of words) vocabulary.spellings.add(word.spelling);
    if (words.length > 1) {
      add(vocabulary.phrasesByFirstStem, stem, { concept, parts: words });
    } else {
      add(vocabulary.bySpelling, spelling, concept);
      add(vocabulary.byStem, stem, { concept, spelling });
    }
  }
  return vocabulary;
});

function sharedLength(one, other) {
  let length = 0;
  while (length < one.length && one[length] === other[length]) length += 1;
  return length;
}

/** A word's concepts. "Recycled" and "recyclable" share a stem, so the nearest spelling decides. */
export function conceptsOf({ spelling, stem }, { bySpelling, byStem }) {
  if (bySpelling.has(spelling)) return bySpelling.get(spelling);
  const entries = byStem.get(stem);
  if (!entries) return null;
  const nearness = (entry) => sharedLength(entry.spelling, spelling);
  const nearest = Math.max(...entries.map(nearness));
  const best = entries.filter((entry) => nearness(entry) === nearest);
  return [...new Set(best.map(({ concept }) => concept))];
}
