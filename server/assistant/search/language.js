import { setImmediate as breathe } from 'node:timers/promises';
import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { fold } from '@packaging-tracker/rules/search';
import { onceEach } from '../../platform/once-each.js';
import { writtenIn } from '../summaries.js';
import { vocabularyOf } from './vocabulary.js';
import { wordsOf } from './words.js';

const openingOf = (word) => word.slice(0, 5);

const knownIn = onceEach((language) => {
  const { filler, bySpelling } = vocabularyOf(language);
  const passages = [...writtenIn(language).values()].flatMap((summary) => summary.passages);
  const written = wordsOf(passages.map(({ heading, text }) => `${heading} ${text}`).join(' '));
  // The English list of filler holds every country code, "de" and "es" among them.
  const common = [...filler].filter((word) => language !== 'en' || word.length > 2);
  const words = new Set([...common, ...bySpelling.keys(), ...[...new Set(written)].map(fold)]);
  return { words, openings: new Set([...words].map(openingOf)) };
});

let loading;
async function loadLanguages() {
  for (const language of LANGUAGES) {
    vocabularyOf(language);
    await breathe();
    knownIn(language);
    await breathe();
  }
}

/** The language that knows most of a question's words. A tie goes to the reader's own. */
export async function languageOf(question, preferred) {
  await (loading ??= loadLanguages());
  const spellings = wordsOf(question).map(fold);
  const familiarity = (language) => {
    const { words, openings } = knownIn(language);
    const points = (word) => (words.has(word) ? 2 : Number(openings.has(openingOf(word))));
    return spellings.reduce((sum, word) => sum + (/\d|^.$/.test(word) ? 0 : points(word)), 0);
  };
  return [preferred, ...LANGUAGES]
    .map((language) => ({ language, points: familiarity(language) }))
    .sort((a, b) => b.points - a.points)[0].language;
}
