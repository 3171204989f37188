/**
 * What each kind of word does, as a multiple of its rarity: its `weight` in the ranking, its `worth`
 * as evidence for a passage that has it, and its `cost` to a passage that lacks it.
 */
const KINDS = {
  // What the regulation is about: PFAS, deposits, fines.
  subjects: { weight: 1.2, worth: 1.5, cost: 0.4 },
  // What is asked about a subject, in words that other topics share: keep, sign, register.
  aspects: { weight: 1, worth: 0.8, cost: 0.2 },
  // What people mention in passing: bottles, cardboard, coffee. Alone they prove little.
  things: { weight: 0.65, worth: 0.5, cost: 0.1 },
  // Signs that a question is about duties for packaging at all: must, allowed, packaging.
  cues: { weight: 0.3, worth: 0, cost: 0 },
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

// What a scheme charges, or a country levies, is never in the regulation.
const NATIONAL_RATES = [
  ['aspects:fee', 'general:named-country'],
  ['aspects:fee', 'things:amount'],
  ['things:amount', 'general:named-country'],
  ['things:price', 'general:named-country'],
];
const NATIONAL_RATE_COST = 8;
const COMING_YEAR = /^number:20(2[6-9]|3\d|40)$/;

/** The `evidence` and `lack` that a question brings to every passage, whatever its words. */
export function priorOf(meanings) {
  const terms = new Set(meanings.flat());
  const cues = [...terms].filter((term) => term.startsWith('cues:') || COMING_YEAR.test(term));
  const asksRate = NATIONAL_RATES.some((pair) => pair.every((term) => terms.has(term)));
  return { evidence: cues.length, lack: asksRate ? NATIONAL_RATE_COST : 0 };
}

/** A question's meanings, each once, weighed by their rarity in an index. */
export function weigh(meanings, { size, postings }) {
  const distinct = new Map(meanings.map((terms) => [terms.join(), terms]));
  let unknowns = 0;
  return [...distinct.values()].map((terms) => {
    const found = Math.max(...terms.map((term) => postings.get(term)?.size ?? 0));
    const rarity = Math.log(1 + size / (found + 1));
    const [kind] = terms[0].split(':');
    const unknown = kind === 'word' && !found;
    const { weight, worth, cost } = KINDS[unknown ? 'unknown' : kind];
    // The first strange word may be the topic. Many of them are rather a story told around it.
    const fading = unknown ? 1 / (unknowns += 1) : 1;
    return { terms, weight: weight * rarity, worth: worth * rarity, cost: cost * rarity * fading };
  });
}
