import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fold } from '@packaging-tracker/rules/search';
import { onceEach } from '../../platform/once-each.js';
import { stemOf, wordsOf } from './words.js';

const require = createRequire(import.meta.url);
const GROUPS = ['subjects', 'aspects', 'things', 'cues', 'general', 'outside'];

const add = (map, key, value) => map.set(key, [...new Set([...(map.get(key) ?? []), value])]);

/**
 * One language's words for the concepts that all languages share, from `content/vocabulary/`.
 * A concept's term is `group:name`, such as `subjects:deposit`.
 */
export const vocabularyOf = onceEach((language) => {
  const file = new URL(`../../content/vocabulary/${language}.json`, import.meta.url);
  const content = JSON.parse(readFileSync(file, 'utf8'));
  const filler = new Set(
    [...require('stopwords-iso')[language], ...wordsOf(content.filler)].map(fold),
  );
  const vocabulary = {
    filler,
    fillerStems: new Set(wordsOf(content.filler).map((word) => stemOf(word, language))),
    bySpelling: new Map(),
    byStem: new Map(),
    phrasesByFirstStem: new Map(),
  };
  for (const group of GROUPS) {
    for (const [name, entries] of Object.entries(content[group])) {
      const term = `${group}:${name}`;
      for (const words of entries.split(', ').map(wordsOf)) {
        const stems = words.map((word) => stemOf(word, language));
        if (words.length > 1) {
          const parts = words.map((word, index) => ({ spelling: fold(word), stem: stems[index] }));
          add(vocabulary.phrasesByFirstStem, stems[0], { term, parts });
        } else {
          add(vocabulary.bySpelling, fold(words[0]), term);
          add(vocabulary.byStem, stems[0], { term, spelling: fold(words[0]) });
        }
      }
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
  return [
    ...new Set(entries.filter((entry) => nearness(entry) === nearest).map(({ term }) => term)),
  ];
}
