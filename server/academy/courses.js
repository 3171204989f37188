import { passes } from '@packaging-tracker/rules/academy/quiz';
import { notFound } from '../platform/errors.js';
import { courseLanguages, coursesIn } from './catalogue.js';
import { ownedCourseIds, requireOwned } from './entitlements.js';

async function bestScores({ db }, userId) {
  const rows = await db
    .selectFrom('quizAttempts')
    .select(({ fn }) => ['courseId', fn.max('score').as('score')])
    .where('userId', '=', userId)
    .groupBy('courseId')
    .execute();
  return new Map(rows.map(({ courseId, score }) => [courseId, score]));
}

async function readLessonIds({ db }, userId) {
  const rows = await db
    .selectFrom('lessonReads')
    .select('lessonId')
    .where('userId', '=', userId)
    .execute();
  return new Set(rows.map(({ lessonId }) => lessonId));
}

/** Every course with the caller's progress. Only those that they own have lessons and questions. */
export async function listCourses(context, { user, language }) {
  const [owned, scores, read] = await Promise.all(
    [ownedCourseIds, bestScores, readLessonIds].map((load) => load(context, user.id)),
  );
  return coursesIn(language).map(({ lessons, questions, ...course }) => ({
    ...course,
    languages: courseLanguages,
    lessonCount: lessons.length,
    questionCount: questions.length,
    owned: owned.has(course.id),
    bestScore: scores.get(course.id) ?? null,
    passed: passes(scores.get(course.id) ?? 0),
    ...(owned.has(course.id) && {
      lessons: lessons.map((lesson) => ({ ...lesson, read: read.has(lesson.id) })),
      questions,
    }),
  }));
}

export async function getCourse(context, caller, courseId) {
  const course = (await listCourses(context, caller)).find(({ id }) => id === courseId);
  if (!course) throw notFound();
  return course;
}

export async function markLessonRead(context, userId, lessonId) {
  const course = coursesIn('en').find(({ lessons }) => lessons.some(({ id }) => id === lessonId));
  if (!course) throw notFound();
  await requireOwned(context, userId, course.id);
  await context.db
    .insertInto('lessonReads')
    .values({ userId, lessonId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
