import { readdirSync, readFileSync } from 'node:fs';
import { parseCourseText } from './course-text.js';

const folder = new URL('../content/courses/', import.meta.url);
const read = (path) => readFileSync(new URL(path, folder), 'utf8');

const catalogue = JSON.parse(read('catalogue.json'));
const coursesByLanguage = new Map();

export const courseLanguages = readdirSync(folder, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

/**
 * Every course with its lessons and questions, in teaching order. This includes paid text, so
 * check the reader's entitlements before any of it leaves the server.
 */
export function coursesIn(language) {
  const written = courseLanguages.includes(language) ? language : 'en';
  if (!coursesByLanguage.has(written)) {
    coursesByLanguage.set(
      written,
      catalogue.map((entry) => loadCourse(entry, written)),
    );
  }
  return coursesByLanguage.get(written);
}

export const findCourse = (courseId, language) =>
  coursesIn(language).find(({ id }) => id === courseId);

/** A course's right answers. They are kept off the course so that no reply can carry them. */
export function answerKey(courseId) {
  return catalogue
    .find((entry) => entry.id === courseId)
    .lessons.flatMap((lesson) =>
      lesson.answers.map((optionId) => ({ lessonId: lesson.id, optionId })),
    )
    .map((answer, index) => ({ questionId: questionId(courseId, index), ...answer }));
}

function loadCourse({ id, productId, lessons }, language) {
  const text = parseCourseText(read(`${language}/${id}.md`));
  return {
    id,
    productId,
    free: productId === null,
    language,
    title: text.title,
    summary: text.summary,
    lessons: text.lessons.map((lesson, index) => ({
      id: lessons[index].id,
      courseId: id,
      order: index + 1,
      articles: lessons[index].articles,
      ...lesson,
    })),
    questions: text.questions.map((question, index) => ({
      id: questionId(id, index),
      ...question,
    })),
  };
}

function questionId(courseId, index) {
  return `${courseId}-q${index + 1}`;
}
