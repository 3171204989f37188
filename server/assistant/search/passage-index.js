import { setImmediate as letOthersRun } from 'node:timers/promises';
import MiniSearch from 'minisearch';
import { keywordsOf } from './keywords.js';
import { readWords } from './words.js';

const SEPARATOR = '\n';
// Words that say little still settle a tie.
const LEAST_BOOST = 0.2;
const YEAR = /^20\d\d$/;

/** The terms to index a text under. One that names a year says when something starts. */
export function termsIn(text, language) {
  const terms = keywordsOf(readWords(text, language), language, { forIndex: true }).flat();
  return terms.some((term) => YEAR.test(term)) ? [...terms, 'when', 'start'] : terms;
}

/**
 * A search over passages: it takes keywords and gives `{ passage, score, matchedTerms }`, best
 * first. `fieldsOf(passage)` gives the terms of its `heading` and its `text`.
 */
export async function indexPassages(passages, fieldsOf) {
  const index = new MiniSearch({
    fields: ['heading', 'text'],
    tokenize: (joined) => joined.split(SEPARATOR),
    processTerm: (term) => term,
  });
  for (const [id, passage] of passages.entries()) {
    const { heading, text } = fieldsOf(passage);
    index.add({ id, heading: heading.join(SEPARATOR), text: text.join(SEPARATOR) });
    await letOthersRun();
  }
  return (keywords) => {
    const weights = new Map(keywords.flatMap(({ terms, weight }) => terms.map((t) => [t, weight])));
    const hits = index.search([...weights.keys()].join(SEPARATOR), {
      boostTerm: (term) => Math.max(weights.get(term), LEAST_BOOST),
    });
    return hits.map(({ id, score, queryTerms }) => ({
      passage: passages[id],
      score,
      matchedTerms: queryTerms,
    }));
  };
}
