import { LRUCache } from 'lru-cache';
import { coursesIn } from '../../academy/catalogue.js';
import { onceEach } from '../../platform/once-each.js';
import { summariesIn, writtenIn } from '../summaries.js';
import { indexPassages } from './passage-index.js';

// Each index is built at the first question that needs it.

const LONGEST_QUOTE = 1200;

const fieldsOf = (language, { title, heading = '', words = '', text }) => [
  { language, boost: 0.7, text: title },
  { language, boost: 2, text: heading },
  { language, boost: 1.5, text: words },
  { language, boost: 1, text },
];

/** A translated passage is also found by the concepts of its English original. */
export const summaryIndex = onceEach((language) =>
  indexPassages(
    [...writtenIn('en').values()].flatMap((english) => {
      const { ref } = english;
      const shown = summariesIn(language).get(ref);
      const versions = [...new Set([english, shown])];
      return english.passages.map(({ also }, index) => ({
        ref,
        also,
        text: shown.passages[index].text,
        fields: versions
          .flatMap((one) => fieldsOf(one.language, { title: one.title, ...one.passages[index] }))
          .map((field) => ({ ...field, boost: field.boost / Math.sqrt(versions.length) })),
      }));
    }),
  ),
);

/** A paragraph stays with the list that it introduces. Worked examples are invented, so left out. */
const lessonParagraphs = (markdown) =>
  markdown
    .split(/^### /m)[0]
    .replaceAll('**', '')
    .trim()
    .split(/\n\n(?![-|]|\d+\. )/)
    .filter((paragraph) => !paragraph.includes('|'));

export const lessonIndex = onceEach((language) =>
  indexPassages(
    coursesIn(language).flatMap((course) =>
      course.lessons.flatMap(({ id, title, articles, bodyMarkdown }) =>
        lessonParagraphs(bodyMarkdown).map((text) => ({
          lesson: { id, title, articles, courseId: course.id },
          text,
          fields: fieldsOf(course.language, { title, text }),
        })),
      ),
    ),
  ),
);

/** A paragraph with its points or, where that is too long, each point under the opening words. */
function officialParagraphs(text) {
  return text.split(/\n(?!\t)/).flatMap((paragraph) => {
    const [opening, ...points] = paragraph.split(/\n\t(?=[^\t])/);
    const whole = paragraph.length <= LONGEST_QUOTE || points.length === 0;
    return whole ? [paragraph] : points.map((point) => `${opening}\n[…] ${point}`);
  });
}

const officialIndexes = new LRUCache({
  max: 8,
  fetchMethod: async (digest, stale, { context: edition }) =>
    indexPassages(
      (await edition.load()).flatMap(({ ref, title, text }) =>
        officialParagraphs(text).map((paragraph) => ({
          ref,
          title,
          text: paragraph.replaceAll('\t', ''),
          fields: fieldsOf(edition.language, { title, text: paragraph }),
        })),
      ),
    ),
});

export const officialIndex = (edition) =>
  officialIndexes.fetch(edition.digest, { context: edition });
