import { fold } from '@packaging-tracker/rules/search';

/** What two spellings of a word share when they differ only in case, accents, spaces or dots. */
export const wordKey = (word) =>
  fold(String(word)).replace(/[\s_']+|(?<!^)[.-](?!\d)|(?<=\p{L})[.-]/gu, '');

/** The keys of the words in comma-separated lists. */
export const wordSet = (...lists) =>
  new Set(lists.flatMap((words) => words.split(', ').map(wordKey)));

/** From `{ choice: 'word, other word' }` to the `{ word: choice }` that `oneOf` takes. */
export const synonymsFrom = (wordsByChoice) =>
  Object.fromEntries(
    Object.entries(wordsByChoice).flatMap(([choice, words]) =>
      words.split(', ').map((word) => [word, choice]),
    ),
  );
