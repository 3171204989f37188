import { conceptKinds } from './vocabulary.js';
import { contentWords, correctTypo } from './known-words.js';
import { keywordsOf } from './keywords.js';
import { readWords } from './words.js';

/** How much a keyword says about what is asked, by its kind. */
const WEIGHTS = {
  // Terms of the trade: PFAS, recycled content.
  subjects: 3,
  // Subjects that everyday life shares: fines, deposits, passports.
  sharedSubjects: 2,
  // What is asked about a subject: keep, sign, exempt.
  aspects: 1,
  // What it is asked for: kinds of packaging, and other things such as materials or drinks.
  formats: 0.5,
  things: 0.5,
  general: 0,
  // Outside the vocabulary, but used in the summaries or lessons.
  ordinaryWords: 0.3,
  // Used nowhere in them, which is the commonest sign of another topic.
  strangeWords: 1,
};

// A short word before a full stop may be an abbreviation, as in "Art. 5" or "e.g. a box".
const SENTENCE_END = /(?<=(?:[\p{L}\d%]{4}|\p{Lu}{2})[.!:]|\?)\s+(?!\d)/u;

export const isSubject = ({ kind }) => kind === 'subjects' || kind === 'sharedSubjects';

function kindOf(term, language) {
  const [prefix, stem] = term.split(':');
  if (prefix === 'ref') return 'sharedSubjects';
  if (prefix !== 'word') return conceptKinds().get(term) ?? 'general';
  return contentWords(language).stems.has(stem) ? 'ordinaryWords' : 'strangeWords';
}

export function keywordFor(terms, language) {
  const kind = kindOf(terms[0], language);
  return { terms, kind, weight: WEIGHTS[kind] };
}

/**
 * A question's keywords, each once, as `{ terms, kind, weight, asked }`. Those of a sentence that
 * only sets the scene ("We import from Japan.") are not `asked`: an answer need not cover them.
 */
export function readQuestion(text, language) {
  const sentences = text.split(SENTENCE_END);
  const hasQuestionMark = text.includes('?');
  const keywords = sentences.flatMap((sentence) => {
    const words = readWords(sentence, language).map((word) => correctTypo(word, language));
    const asked = !hasQuestionMark || sentence.includes('?');
    return keywordsOf(words, language).map((terms) => ({ ...keywordFor(terms, language), asked }));
  });
  const askedLast = keywords.toSorted((a, b) => a.asked - b.asked);
  return [...new Map(askedLast.map((keyword) => [keyword.terms.join(), keyword])).values()];
}
