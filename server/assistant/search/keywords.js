import { conceptsOf, vocabularyOf } from './vocabulary.js';

const LANGUAGES_WITH_COMPOUNDS = new Set(['de', 'nl']);
const SHORTEST_PIECE = 4;
const LONGEST_PIECE = 30;
const LONGEST_ENDING = 3;
const LONGEST_PHRASE = 8;
const MOST_STOP_WORDS_IN_A_GAP = 3;

const REF_FORMS = [
  { name: /^art(i[ck]\w+|igo|ykul\w*)?$/, number: /^\d+$/, prefix: '' },
  {
    name: /^(annexe?|anhang|anexo|allegato|bijlage|zalaczni\w+)$/,
    number: /^[ivx]+$/,
    prefix: 'Annex ',
  },
  {
    name: /^(recital|erwagungsgrund|consideran\w+|overweging|motyw\w*)$/,
    number: /^\d+$/,
    prefix: 'Recital ',
  },
];

export const refTerm = (ref) => `ref:${ref}`;

function namedRef([first, second]) {
  const form = REF_FORMS.find(
    ({ name, number }) => name.test(first.spelling) && number.test(second?.spelling),
  );
  return form && { length: 2, term: refTerm(form.prefix + second.spelling.toUpperCase()) };
}

function isFormOf(part, word, vocabulary) {
  if (word?.spelling === part.spelling) return true;
  if (word?.stem !== part.stem || vocabulary.stopWords.has(part.spelling)) return false;
  return conceptsOf(word, vocabulary)?.[0] === conceptsOf(part, vocabulary)?.[0];
}

/** How many words a phrase takes up, or 0. Stop words may come between: "placed [on the] market". */
function phraseLength(parts, words, vocabulary) {
  const isStopWord = (word) => vocabulary.stopWords.has(word?.spelling);
  let at = 0;
  for (const [index, part] of parts.entries()) {
    const fits = () => isFormOf(part, words[at], vocabulary);
    const allowsNoGap = index === 0 || isStopWord(part) || (index === 1 && isStopWord(parts[0]));
    const furthest = allowsNoGap ? at : at + MOST_STOP_WORDS_IN_A_GAP;
    while (at < furthest && !fits() && isStopWord(words[at])) at += 1;
    if (!fits()) return 0;
    at += 1;
  }
  return at;
}

function longestPhrase(words, vocabulary) {
  return (vocabulary.phrasesByFirstStem.get(words[0].stem) ?? [])
    .map(({ concept, parts }) => ({
      term: concept,
      length: phraseLength(parts, words, vocabulary),
    }))
    .filter(({ length }) => length > 0)
    .sort((a, b) => b.length - a.length)[0];
}

function longestPiece(spelling, start, vocabulary) {
  const furthest = Math.min(spelling.length, start + LONGEST_PIECE);
  for (let end = furthest; end >= start + SHORTEST_PIECE; end -= 1) {
    const stem = spelling.slice(start, end);
    const terms =
      vocabulary.bySpelling.get(stem) ??
      conceptsOf({ spelling: spelling.slice(start), stem }, vocabulary);
    if (terms) return { end, terms };
  }
  return null;
}

/** The known words inside a compound. A long stretch of anything else is a word of its own. */
function splitCompound(spelling, vocabulary) {
  const known = [];
  let rest = '';
  for (let start = 0; start < spelling.length;) {
    const piece = longestPiece(spelling, start, vocabulary);
    if (piece) known.push(piece.terms);
    rest += piece ? ' ' : spelling[start];
    start = piece?.end ?? start + 1;
  }
  const others = rest
    .split(' ')
    .filter((other) => other.length > SHORTEST_PIECE + 1)
    .map((other) => [`word:${other}`]);
  return known.length > 0 ? [...known, ...others] : null;
}

/** Stemmers miss some endings, above all on words typed without their accents. */
function withoutEnding(spelling, vocabulary) {
  const piece = longestPiece(spelling, 0, vocabulary);
  const close = piece?.end > SHORTEST_PIECE && spelling.length - piece.end <= LONGEST_ENDING;
  return close ? [piece.terms] : null;
}

function readWord({ spelling, stem }, language) {
  const vocabulary = vocabularyOf(language);
  if (vocabulary.bySpelling.has(spelling)) return [vocabulary.bySpelling.get(spelling)];
  if (/\d/.test(spelling)) return [[spelling]];
  const namesAProvision = REF_FORMS.some(({ name }) => name.test(spelling));
  if (spelling.length < 2 || vocabulary.stopWords.has(spelling) || namesAProvision) return [];
  // The trade borrows English words and abbreviations in every language.
  const concepts =
    conceptsOf({ spelling, stem }, vocabulary) ?? vocabularyOf('en').bySpelling.get(spelling);
  if (concepts) return [concepts];
  const split = LANGUAGES_WITH_COMPOUNDS.has(language) ? splitCompound : withoutEnding;
  return split(spelling, vocabulary) ?? [[`word:${stem}`]];
}

/**
 * The keywords among `words`, each as the terms that it may stand for: concepts, `ref:5`, a
 * number or, failing those, `word:` and a stem. `forIndex` counts a phrase's words singly
 * too, and takes no mention of an article for that article.
 */
export function keywordsOf(words, language, { forIndex = false } = {}) {
  const keywords = [];
  for (let at = 0; at < words.length;) {
    const ahead = words.slice(at, at + LONGEST_PHRASE);
    const phrase = (!forIndex && namedRef(ahead)) || longestPhrase(ahead, vocabularyOf(language));
    if (phrase) keywords.push([phrase.term]);
    const singly = forIndex || !phrase;
    if (singly) keywords.push(...readWord(words[at], language));
    at += singly ? 1 : phrase.length;
  }
  return keywords;
}
