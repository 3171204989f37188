import { refTerm } from './keywords.js';

/** What a passage shares with a question must weigh more than this many times what it leaves out. */
const COVERED_TO_MISSING = 2;
const WEIGHT_OF_A_CLEAR_TOPIC = 2;
const LEAST_KEYWORDS_FOR_A_QUOTE = 3;
const NAMES_OF_THE_FIELD = ['packaging', 'this-regulation'];

export const weightOf = (keywords) => keywords.reduce((sum, { weight }) => sum + weight, 0);
const ofKind = (keywords, ...kinds) => keywords.filter(({ kind }) => kinds.includes(kind));
const namesTheField = (keywords) =>
  keywords.some(({ terms }) => NAMES_OF_THE_FIELD.includes(terms[0]));

/** The keywords that a search's hit holds, and the asked ones that it lacks. */
export function coverageOf(keywords, { matchedTerms }) {
  const isCovered = ({ terms }) => terms.some((term) => matchedTerms.includes(term));
  return {
    keywords,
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

/**
 * "What is the fine for speeding?" is told from "What is the fine?" by one word. So a question that
 * names no packaging, and shares few concepts with the passage, may have no word left over.
 */
function mayBeOfAnotherField({ keywords, covered, missing }) {
  if (namesTheField(keywords) || ofKind(keywords, 'formats').length > 0) return false;
  const concepts = ofKind(covered, 'subjects', 'sharedSubjects', 'aspects').length;
  const lacks = (kind) => ofKind(missing, kind).length > 0;
  if (lacks('strangeWords')) return concepts <= 2;
  return lacks('ordinaryWords') && concepts <= 1 && ofKind(covered, 'subjects').length === 0;
}

/** Whether a summary passage speaks of what is asked, and not just of something near it. */
export function summaryCovers(coverage) {
  if (mayBeOfAnotherField(coverage)) return false;
  const { keywords, covered, missing } = coverage;
  // Beside a clear topic, a thing is only an example: the limit for lead holds for a jar as for a
  // box. Without one, the thing is what is asked about.
  const examples = ofKind(missing, 'formats', 'things');
  if (examples.length > 0 && weightOf(covered) < WEIGHT_OF_A_CLEAR_TOPIC) return false;
  const against = weightOf([
    ...ofKind(missing, 'subjects', 'sharedSubjects', 'aspects', 'ordinaryWords'),
    // Several strange words say no more than one does.
    ...ofKind(missing, 'strangeWords').slice(0, 1),
  ]);
  const support = weightOf([...covered, ...ofKind(missing, 'formats')]);
  return support + Number(namesTheField(keywords)) > COVERED_TO_MISSING * against;
}

/** The law and the lessons name no topics, so a quotation must hold every keyword that is asked. */
export const quotationCovers = ({ covered, missing }) =>
  weightOf(missing) === 0 &&
  covered.filter(({ asked, weight }) => asked && weight > 0).length >= LEAST_KEYWORDS_FOR_A_QUOTE;
