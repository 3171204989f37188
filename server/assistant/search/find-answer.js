import { ASSISTANT_LIMITS } from '@packaging-tracker/rules/assistant';
import { inLanguageOrEnglish } from '../law/stored-law.js';
import { summariesIn } from '../summaries.js';
import { languageOf } from './language.js';
import { meaningsOf } from './meanings.js';
import { rankPassages } from './passage-index.js';
import { lessonIndex, officialIndex, summaryIndex } from './sources.js';
import { priorOf, weigh } from './weigh.js';

const BARS = {
  summary: { coverage: 0.57, evidence: 3 },
  // Long texts hold most words somewhere, so they must account for nearly the whole question.
  quotation: { coverage: 0.9, evidence: 8 },
  // How near the best score another passage must come to be cited too.
  rival: { share: 0.85 },
};

const clears = (bar) => (hit) => hit.coverage >= bar.coverage && hit.evidence >= bar.evidence;

function citationsFor({ passages, lesson, language }) {
  const [best, ...others] = passages;
  const also = best?.also ?? [];
  const refs = [best?.ref, also[0], ...others.map(({ ref }) => ref), ...also].filter(Boolean);
  const articles = [...new Set(refs)].map((ref) => ({
    type: 'article',
    ref,
    title: summariesIn(language).get(ref)?.title ?? '',
  }));
  const lessons = lesson ? [{ type: 'lesson', ref: lesson.id, title: lesson.title }] : [];
  return [...articles.slice(0, ASSISTANT_LIMITS.citations - lessons.length), ...lessons];
}

/**
 * The passage that answers a question, as `{ text, source, citations }`, or null. It is a summary
 * in the question's language if one fits, else a paragraph of the official text or of a lesson in
 * one of `courseIds`. `language` is the reader's own.
 */
export async function findAnswer(question, { language, courseIds, editions }) {
  const asked = await languageOf(question, language);
  const index = await summaryIndex(asked);
  const meanings = meaningsOf(question, asked);
  const query = { words: weigh(meanings, index), prior: priorOf(meanings) };
  const edition = inLanguageOrEnglish(editions, asked);

  const ranked = rankPassages(index, query);
  const summaries = ranked
    .filter(({ score }) => score >= BARS.rival.share * ranked[0].score)
    .filter(clears(BARS.summary))
    .map(({ passage }) => passage);
  const quotable = (source) =>
    rankPassages(source, query)
      .filter(clears(BARS.quotation))
      .map(({ passage }) => passage);
  const [official] = edition ? quotable(await officialIndex(edition)) : [];
  const taught = quotable(await lessonIndex(asked)).find(({ lesson }) =>
    courseIds.has(lesson.courseId),
  );

  const found = { summary: summaries[0], official, lesson: taught };
  const source = Object.keys(found).find((name) => found[name]);
  if (!source) return null;
  const passages = [...summaries, official].filter(Boolean);
  const citations = citationsFor({ passages, lesson: taught?.lesson, language });
  return { text: found[source].text, source, citations };
}
