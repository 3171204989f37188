import { isTableRow, splitRef } from '@packaging-tracker/rules/articles';
import { LRUCache } from 'lru-cache';
import { coursesIn } from '../../academy/catalogue.js';
import { onceEach } from '../../platform/once-each.js';
import { summariesIn, writtenIn } from '../summaries.js';
import { indexPassages, termsIn } from './passage-index.js';
import { refTerm } from './keywords.js';

// Each search is built at the first question that needs it.

const LONGEST_QUOTE = 1200;

/** A translated passage is also found by the concepts of its English original. */
export const summarySearch = onceEach((language) => {
  const passages = [...writtenIn('en').values()].flatMap(({ ref, passages: originals }) =>
    originals.map(({ topics, also }, position) => {
      const { heading, text } = summariesIn(language).get(ref).passages[position];
      return { ref, position, heading, text, topics, also };
    }),
  );
  return indexPassages(passages, ({ ref, position, topics }) => {
    const versions = [...new Set([writtenIn('en').get(ref), summariesIn(language).get(ref)])];
    const terms = (field) =>
      versions.flatMap((version) => termsIn(version.passages[position][field], version.language));
    return {
      heading: terms('heading'),
      text: [...terms('text'), ...new Set(topics.flat(2)), refTerm(ref)],
    };
  });
});

const fieldsIn =
  (language) =>
  ({ heading, text, refs }) => ({
    heading: termsIn(heading, language),
    text: [...termsIn(text, language), ...refs.map(refTerm)],
  });

/** A paragraph stays with the list that it introduces. Worked examples are invented, so left out. */
const lessonParagraphs = (markdown) =>
  markdown
    .split(/^### /m)[0]
    .replaceAll('**', '')
    .trim()
    .split(/\n\n(?![-|]|\d+\. )/)
    .filter((paragraph) => !paragraph.includes('|'));

export const lessonSearch = onceEach((language) =>
  indexPassages(
    coursesIn(language).flatMap((course) =>
      course.lessons.flatMap(({ id, title, articles, bodyMarkdown }) =>
        lessonParagraphs(bodyMarkdown).map((text) => ({
          lessonId: id,
          courseId: course.id,
          refs: articles,
          heading: title,
          text,
        })),
      ),
    ),
    fieldsIn(language),
  ),
);

/**
 * A paragraph with its points or, where that is too long, each point under the opening words.
 * `position` is the line that it starts on. A table's row means nothing without its header.
 */
function officialParagraphs(text) {
  let line = 0;
  const placed = (part) => {
    const position = line;
    line += part.split('\n').length;
    return { position, text: part.replaceAll('\t', '') };
  };
  return text
    .split(/\n(?!\t)/)
    .flatMap((paragraph) => {
      const parts = paragraph.split(/\n\t(?=[^\t])/);
      if (paragraph.length <= LONGEST_QUOTE || parts.length === 1) return [placed(paragraph)];
      const [opening, ...points] = parts.map(placed);
      return points.map((point) => ({ ...point, text: `${opening.text}\n[…] ${point.text}` }));
    })
    .filter((paragraph) => !paragraph.text.split('\n').some(isTableRow));
}

const officialSearches = new LRUCache({
  max: 8,
  fetchMethod: async (digest, stale, { context: edition }) =>
    indexPassages(
      // Recitals explain the law and do not bind, so none is given as an answer.
      (await edition.load())
        .filter(({ ref }) => splitRef(ref).kind !== 'recital')
        .flatMap(({ ref, title, text }) =>
          officialParagraphs(text).map((paragraph) => ({
            ref,
            refs: [ref],
            heading: title,
            ...paragraph,
          })),
        ),
      fieldsIn(edition.language),
    ),
});

export const officialSearch = (edition) =>
  officialSearches.fetch(edition.digest, { context: edition });
