/**
 * What each kind of word does, as a multiple of its rarity: its `weight` in the ranking, its `worth`
 * as evidence for a passage that has it, and its `cost` to a passage that lacks it.
 */
export const KINDS = {
  // What the regulation is about: PFAS, deposits, fines.
  subjects: { weight: 1, worth: 1, cost: 0.3 },
  // What people mention in passing: bottles, cardboard, coffee. Alone they prove little.
  things: { weight: 0.8, worth: 0.5, cost: 0.1 },
  general: { weight: 0.3, worth: 0.25, cost: 0 },
  number: { weight: 0.4, worth: 0.25, cost: 0 },
  // Outside the vocabulary, but somewhere in the summaries.
  word: { weight: 0.7, worth: 0.4, cost: 0.4 },
  // In no summary at all, which is the commonest sign of another topic.
  unknown: { weight: 0.7, worth: 0.6, cost: 0.5 },
  // Marks of a question that the regulation does not answer: prices, taxes, other laws.
  outside: { weight: 0, worth: 0, cost: 2 },
  ref: { weight: 2, worth: 2, cost: 2 },
};

/** A question's meanings, each once, weighed by their rarity in an index. */
export function weigh(meanings, { size, postings }) {
  const distinct = new Map(meanings.map((terms) => [terms.join(), terms]));
  return [...distinct.values()].map((terms) => {
    const found = Math.max(...terms.map((term) => postings.get(term)?.size ?? 0));
    const rarity = Math.log(1 + size / (found + 1));
    const [kind] = terms[0].split(':');
    const { weight, worth, cost } = KINDS[kind === 'word' && !found ? 'unknown' : kind];
    return { terms, weight: weight * rarity, worth: worth * rarity, cost: cost * rarity };
  });
}
