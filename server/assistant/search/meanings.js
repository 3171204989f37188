import { fold } from '@packaging-tracker/rules/search';
import { conceptsOf, vocabularyOf } from './vocabulary.js';
import { stemOf, wordsOf } from './words.js';

const COMPOUNDING = new Set(['de', 'nl']);
const SHORTEST_PIECE = 4;
const LONGEST_PIECE = 30;
const LONGEST_ENDING = 3;
const MOST_SKIPPED = 3;

const REF_WORDS = [
  [/^art(i[ck]\w+|igo|ykul\w*)?$/, /^\d+$/, ''],
  [/^(annexe?|anhang|anexo|allegato|bijlage|zalaczni\w+)$/, /^[ivx]+$/, 'Annex '],
  [/^(recital|erwagungsgrund|consideran\w+|overweging|motyw\w*)$/, /^\d+$/, 'Recital '],
];

export const refTerm = (ref) => `ref:${ref}`;

function namedRef([first, second]) {
  const form = REF_WORDS.find(
    ([name, number]) => name.test(first.spelling) && number.test(second?.spelling),
  );
  return form && { length: 2, term: refTerm(form[2] + second.spelling.toUpperCase()) };
}

function isFormOf(part, word, vocabulary) {
  if (word?.spelling === part.spelling) return true;
  if (word?.stem !== part.stem || vocabulary.filler.has(part.spelling)) return false;
  return conceptsOf(word, vocabulary)?.[0] === conceptsOf(part, vocabulary)?.[0];
}

/** How many words a phrase takes up, or 0. Filler may come between: "how much [does it] cost". */
function phraseLength(parts, words, vocabulary) {
  const isFiller = (word) => vocabulary.filler.has(word?.spelling);
  let at = 0;
  for (const [index, part] of parts.entries()) {
    const fits = () => isFormOf(part, words[at], vocabulary);
    const rigid = index === 0 || isFiller(part) || (index === 1 && isFiller(parts[0]));
    const furthest = rigid ? at : at + MOST_SKIPPED;
    while (at < furthest && !fits() && isFiller(words[at])) at += 1;
    if (!fits()) return 0;
    at += 1;
  }
  return at;
}

function longestPhrase(words, vocabulary) {
  return (vocabulary.phrasesByFirstStem.get(words[0].stem) ?? [])
    .map(({ term, parts }) => ({ term, length: phraseLength(parts, words, vocabulary) }))
    .filter(({ length }) => length > 0)
    .sort((a, b) => b.length - a.length)[0];
}

function longestPiece(spelling, start, vocabulary) {
  const furthest = Math.min(spelling.length, start + LONGEST_PIECE);
  for (let end = furthest; end >= start + SHORTEST_PIECE; end -= 1) {
    const stem = spelling.slice(start, end);
    if (vocabulary.bySpelling.has(stem)) return { end, terms: vocabulary.bySpelling.get(stem) };
    const terms = conceptsOf({ spelling: spelling.slice(start), stem }, vocabulary);
    if (terms) return { end, terms };
  }
  return null;
}

/** The known words inside a compound. A long stretch of anything else is a word of its own. */
function compoundMeanings(spelling, vocabulary) {
  const meanings = [];
  let rest = '';
  for (let start = 0; start < spelling.length;) {
    const piece = longestPiece(spelling, start, vocabulary);
    if (piece) meanings.push(piece.terms);
    rest += piece ? ' ' : spelling[start];
    start = piece?.end ?? start + 1;
  }
  const others = rest.split(' ').filter((other) => other.length > SHORTEST_PIECE + 1);
  return meanings.length > 0 ? [...meanings, ...others.map((other) => [`word:${other}`])] : null;
}

/** Stemmers miss some endings, above all on words typed without their accents. */
function byOpening(spelling, vocabulary) {
  const piece = longestPiece(spelling, 0, vocabulary);
  const close = piece?.end > SHORTEST_PIECE && spelling.length - piece.end <= LONGEST_ENDING;
  return close ? [piece.terms] : null;
}

function wordMeanings({ word, spelling, stem }, language) {
  const vocabulary = vocabularyOf(language);
  if (vocabulary.bySpelling.has(spelling)) return [vocabulary.bySpelling.get(spelling)];
  if (/\d/.test(word)) return [[`number:${word}`]];
  if (word.length < 2 || vocabulary.filler.has(spelling)) return [];
  const concepts = conceptsOf({ spelling, stem }, vocabulary);
  if (concepts) return [concepts];
  if (vocabulary.fillerStems.has(stem)) return [];
  // The trade borrows English words and abbreviations in every language.
  const borrowed = vocabularyOf('en').bySpelling.get(spelling);
  if (borrowed) return [borrowed];
  const split = COMPOUNDING.has(language) ? compoundMeanings : byOpening;
  return split(spelling, vocabulary) ?? [[`word:${stem}`]];
}

/**
 * What a text says: for each informative word or phrase, the terms that it may stand for. A term
 * is a concept, `ref:5`, `number:2030` or, failing those, `word:` and a stem. With `overlapping`,
 * the words of a phrase also count singly.
 */
export function meaningsOf(text, language, { overlapping = false } = {}) {
  const words = wordsOf(text).map((word) => ({
    word,
    spelling: fold(word),
    stem: stemOf(word, language),
  }));
  const meanings = [];
  for (let at = 0; at < words.length;) {
    const ahead = words.slice(at, at + 8);
    // A passage that only mentions an article is not what a question about that article wants.
    const phrase =
      (!overlapping && namedRef(ahead)) || longestPhrase(ahead, vocabularyOf(language));
    if (phrase) meanings.push([phrase.term]);
    const singly = overlapping || !phrase;
    if (singly) meanings.push(...wordMeanings(words[at], language));
    at += singly ? 1 : phrase.length;
  }
  return meanings;
}
