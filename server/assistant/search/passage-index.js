import { setImmediate as breathe } from 'node:timers/promises';
import { meaningsOf, refTerm } from './meanings.js';

const SATURATION = 1.2;
const LENGTH_PENALTY = 0.4;
const REF_BOOST = 10;

function termCounts(fields, refs) {
  const counts = new Map(refs.map((ref) => [refTerm(ref), REF_BOOST]));
  for (const { text, language, boost } of fields) {
    for (const term of meaningsOf(text, language, { overlapping: true }).flat()) {
      // No passage answers a question about tax, even one that mentions a tax number.
      if (!term.startsWith('outside:')) counts.set(term, (counts.get(term) ?? 0) + boost);
    }
  }
  return counts;
}

/**
 * An inverted index over passages, each with `fields: [{ text, language, boost }]`. It yields
 * after every passage, so that other requests go on while it is built.
 */
export async function indexPassages(passages) {
  const counted = [];
  for (const { fields, ...passage } of passages) {
    counted.push({
      passage,
      counts: termCounts(fields, passage.lesson?.articles ?? [passage.ref]),
    });
    await breathe();
  }
  const usualSize = counted.reduce((sum, { counts }) => sum + counts.size, 0) / counted.length;
  const postings = new Map();
  for (const { passage, counts } of counted) {
    const damping = SATURATION * (1 + LENGTH_PENALTY * (counts.size / usualSize - 1));
    for (const [term, count] of counts) {
      if (!postings.has(term)) postings.set(term, new Map());
      postings.get(term).set(passage, count / (count + damping));
    }
  }
  return { size: counted.length, postings };
}

/**
 * Passages for weighed words, best first. `score` is BM25, `evidence` what the words that a passage
 * has are worth, and `coverage` that worth set against the `cost` of the words that it lacks.
 */
export function rankPassages({ postings }, { words, prior }) {
  const hits = new Map();
  const allCosts = words.reduce((sum, { cost }) => sum + cost, prior.lack);
  for (const { terms, weight, worth, cost } of words) {
    const strengths = new Map();
    for (const term of terms) {
      for (const [passage, strength] of postings.get(term) ?? []) {
        strengths.set(passage, Math.max(strength, strengths.get(passage) ?? 0));
      }
    }
    for (const [passage, strength] of strengths) {
      if (!hits.has(passage))
        hits.set(passage, { passage, score: 0, evidence: prior.evidence, lack: allCosts });
      const hit = hits.get(passage);
      hit.score += weight * strength;
      hit.evidence += worth;
      hit.lack -= cost;
    }
  }
  for (const hit of hits.values()) hit.coverage = hit.evidence / (hit.evidence + hit.lack);
  return [...hits.values()].sort((a, b) => b.score - a.score);
}
