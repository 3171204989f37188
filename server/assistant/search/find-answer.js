import { ASSISTANT_LIMITS } from '@packaging-tracker/rules/assistant';
import { inLanguageOrEnglish } from '../law/stored-law.js';
import { summariesIn } from '../summaries.js';
import { coverageOf, quotationCovers, summaryCovers, topicNamed, weightOf } from './coverage.js';
import { languageOf } from './known-words.js';
import { isSubject, keywordFor, readQuestion } from './question.js';
import { lessonSearch, officialSearch, summarySearch } from './sources.js';

const MOST_KEYWORDS_IN_A_FOLLOW_UP = 4;

/** A narrow topic beats a broad one, and what a passage leaves out counts against it. */
const fitOf = ({ score, topic, missing }) => (score * topic.length ** 2) / (1 + weightOf(missing));

/** The best of the passages whose topic the question names and that cover the rest of it. */
const bestSummary = (search, keywords) =>
  search(keywords)
    .map((hit) => ({ ...hit, topic: topicNamed(keywords, hit.passage) }))
    .filter(({ topic }) => topic)
    .map((hit) => ({ ...hit, ...coverageOf(keywords, hit) }))
    .filter(summaryCovers)
    .sort((a, b) => fitOf(b) - fitOf(a))[0];

/** A short question with no subject of its own is read as one more about `earlierSubject`. */
function followUp(search, keywords, earlierSubject, language) {
  const asksSomething = keywords.some(({ kind }) =>
    ['aspects', 'formats', 'things'].includes(kind),
  );
  const isShort = keywords.length <= MOST_KEYWORDS_IN_A_FOLLOW_UP;
  if (!isShort || !asksSomething || keywords.some(isSubject)) return null;
  const inherited = earlierSubject.map((term) => keywordFor([term], language));
  const hit = bestSummary(search, [...keywords, ...inherited]);
  // The inherited subject alone would pass for an answer, so all that is new must be covered.
  const answersIt = hit?.missing.every(({ kind }) => kind === 'general');
  return answersIt && inherited.some((keyword) => hit.covered.includes(keyword)) ? hit : null;
}

/** What a follow-up will be about: the subjects that named the topic, or else all that did. */
function subjectOf({ topic, covered }) {
  const concepts = topic.flat();
  const naming = covered.filter(({ terms }) => terms.some((term) => concepts.includes(term)));
  return (naming.some(isSubject) ? naming.filter(isSubject) : naming)
    .flatMap(({ terms }) => terms)
    .filter((term) => concepts.includes(term));
}

const quotations = (search, keywords) =>
  search(keywords)
    .filter((hit) => quotationCovers(coverageOf(keywords, hit)))
    .map(({ passage }) => passage);

function citationsFor({ ref, position, also = [] }, lesson, language) {
  const article = (cited) => ({
    type: 'article',
    ref: cited,
    title: summariesIn(language).get(cited)?.title ?? '',
  });
  const articles = ref ? [{ ...article(ref), position }, ...also.map(article)] : [];
  const lessons = lesson ? [{ type: 'lesson', ref: lesson.lessonId, title: lesson.heading }] : [];
  return [...articles.slice(0, ASSISTANT_LIMITS.citations - lessons.length), ...lessons];
}

/**
 * The passage that answers a question, as `{ heading, text, source, citations, subject }`, or null.
 * It is a summary in the question's language if one fits, else a paragraph of the official text or
 * of a lesson in one of `courseIds`. `language` is the reader's own, and `earlierSubject` the
 * `subject` of the answer before.
 */
export async function findAnswer(question, { language, courseIds, editions, earlierSubject = [] }) {
  const askedIn = await languageOf(question, language);
  const keywords = readQuestion(question, askedIn);
  const summaries = await summarySearch(askedIn);
  const summary =
    bestSummary(summaries, keywords) ?? followUp(summaries, keywords, earlierSubject, askedIn);
  const edition = !summary && inLanguageOrEnglish(editions, askedIn);
  const lessons = quotations(await lessonSearch(askedIn), keywords);
  const found = {
    summary: summary?.passage,
    official: edition && quotations(await officialSearch(edition), keywords)[0],
    lesson: lessons.find(({ courseId }) => courseIds.has(courseId)),
  };

  const source = Object.keys(found).find((name) => found[name]);
  if (!source) return null;
  const passage = found[source];
  return {
    heading: passage.heading || null,
    text: passage.text,
    source,
    citations: citationsFor(passage, found.lesson, language),
    subject: summary ? subjectOf(summary) : [],
  };
}
