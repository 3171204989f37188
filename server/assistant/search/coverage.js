import { refTerm } from './keywords.js';

/** What a passage shares with a question must weigh more than this many times what it leaves out. */
const COVERED_TO_MISSING = 2;
const WEIGHT_OF_A_CLEAR_TOPIC = 2;
const LEAST_WEIGHT_FOR_A_QUOTE = 3;
const NAMES_OF_THE_FIELD = ['packaging', 'this-regulation'];

export const weightOf = (keywords) => keywords.reduce((sum, { weight }) => sum + weight, 0);
const ofKind = (keywords, wanted) => keywords.filter(({ kind }) => kind === wanted);

/** The keywords that a search's hit holds, and the asked ones that it lacks. */
export function coverageOf(keywords, { matchedTerms }) {
  const isCovered = ({ terms }) => terms.some((term) => matchedTerms.includes(term));
  return {
    covered: keywords.filter(isCovered),
    missing: keywords.filter((keyword) => keyword.asked && !isCovered(keyword)),
  };
}

/**
 * The narrowest of a summary passage's topics that the question names, or undefined. A topic is a
 * list of groups of concepts, and is named by one concept from each group.
 */
export function topicNamed(keywords, { ref, topics }) {
  const terms = new Set(keywords.flatMap((keyword) => keyword.terms));
  return [...topics, [[refTerm(ref)]]]
    .filter((groups) => groups.every((group) => group.some((term) => terms.has(term))))
    .sort((a, b) => b.length - a.length)[0];
}

/** Whether a summary passage speaks of what is asked, and not just of something near it. */
export function summaryCovers({ covered, missing }) {
  // Beside a clear topic, a thing is only an example: the limit for lead holds for a jar as for a
  // box. Without one, the thing is what is asked about.
  const examples = ofKind(missing, 'things');
  if (examples.length > 0 && weightOf(covered) < WEIGHT_OF_A_CLEAR_TOPIC) return false;
  // One strange word may be another topic. More of them say no more than that.
  const gaps = missing.filter(({ kind }) => kind !== 'things' && kind !== 'strangeWords');
  const against = weightOf([...gaps, ...ofKind(missing, 'strangeWords').slice(0, 1)]);
  const namesTheField = [...covered, ...missing].some(({ terms }) =>
    NAMES_OF_THE_FIELD.includes(terms[0]),
  );
  const support = weightOf([...covered, ...examples]) + Number(namesTheField);
  return support > COVERED_TO_MISSING * against;
}

/** The law and the lessons name no topics, so a quotation must hold every keyword that is asked. */
export const quotationCovers = ({ covered, missing }) =>
  weightOf(missing) === 0 &&
  weightOf(covered.filter(({ asked }) => asked)) >= LEAST_WEIGHT_FOR_A_QUOTE;
