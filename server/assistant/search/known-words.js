import { setImmediate as letOthersRun } from 'node:timers/promises';
import { LANGUAGES } from '@packaging-tracker/rules/languages';
import MiniSearch from 'minisearch';
import { coursesIn } from '../../academy/catalogue.js';
import { onceEach } from '../../platform/once-each.js';
import { writtenIn } from '../summaries.js';
import { vocabularyOf } from './vocabulary.js';
import { readWords, spellingsOf } from './words.js';

const SHORTEST_CORRECTED = 4;
const LONG_WORD = 7;
const EDITS_PER_LETTER = 0.2;
const OPENING_LETTERS = 5;

/** The words of one language's summaries, lessons and quizzes. */
export const contentWords = onceEach((language) => {
  const texts = [
    ...[...writtenIn(language).values()]
      .flatMap(({ passages }) => passages)
      .flatMap(({ heading, text }) => [heading, text]),
    ...coursesIn(language).flatMap(({ lessons, questions }) => [
      ...lessons.map(({ bodyMarkdown }) => bodyMarkdown),
      ...questions.map(({ text }) => text),
    ]),
  ];
  const words = readWords([...new Set(texts.join(' ').split(/\P{L}+/u))].join(' '), language);
  return {
    spellings: new Set(words.map(({ spelling }) => spelling)),
    stems: new Set(words.map(({ stem }) => stem)),
  };
});

const spellChecker = onceEach((language) => {
  const index = new MiniSearch({ idField: 'spelling', fields: ['spelling'] });
  index.addAll([...vocabularyOf(language).spellings].map((spelling) => ({ spelling })));
  return index;
});

/** Short words with one letter changed are mostly other words ("toys", "tons"), not slips. */
function isLikelySlip(typed, meant) {
  if (!meant.startsWith(typed.slice(0, 2))) return false;
  const lacksAnInnerLetter = meant.length > typed.length && meant.at(-1) === typed.at(-1);
  return typed.length >= LONG_WORD || lacksAnInnerLetter;
}

/** An unknown word becomes the vocabulary's word that it is a slip for, if there is one. */
export function correctTypo(word, language) {
  const { spelling, stem } = word;
  const { stopWords, spellings, byStem } = vocabularyOf(language);
  const isKnown =
    [stopWords, spellings, vocabularyOf('en').spellings].some((list) => list.has(spelling)) ||
    [byStem, contentWords(language).stems].some((list) => list.has(stem));
  if (isKnown || spelling.length < SHORTEST_CORRECTED || /\d/.test(spelling)) return word;
  const [nearest] = spellChecker(language).search(spelling, {
    fuzzy: EDITS_PER_LETTER,
    maxFuzzy: 2,
    filter: ({ id }) => isLikelySlip(spelling, id),
  });
  return nearest ? readWords(nearest.id, language)[0] : word;
}

const openingOf = (word) => word.slice(0, OPENING_LETTERS);

const wordsOfLanguage = onceEach((language) => {
  const { stopWords, spellings } = vocabularyOf(language);
  // The English stop words hold every country code, "de" and "es" among them.
  const common = [...stopWords].filter((word) => language !== 'en' || word.length > 2);
  const whole = new Set([...common, ...spellings, ...contentWords(language).spellings]);
  return { whole, openings: new Set([...whole].map(openingOf)) };
});

let loading;
async function loadLanguages() {
  for (const language of LANGUAGES) {
    for (const load of [vocabularyOf, contentWords, wordsOfLanguage]) {
      load(language);
      await letOthersRun();
    }
  }
}

/** The language that knows most of a question's words. A tie goes to the reader's own. */
export async function languageOf(question, preferred) {
  await (loading ??= loadLanguages());
  const spellings = spellingsOf(question).filter((word) => !/\d|^.$/.test(word));
  const wordsKnown = (language) => {
    const { whole, openings } = wordsOfLanguage(language);
    const count = (isKnown) => spellings.filter(isKnown).length;
    return count((word) => whole.has(word)) + count((word) => openings.has(openingOf(word)));
  };
  return [preferred, ...LANGUAGES]
    .map((language) => ({ language, known: wordsKnown(language) }))
    .sort((a, b) => b.known - a.known)[0].language;
}
