import { findCourse } from '../../server/academy/catalogue.js';
import { answersTo } from '../../server/testing/quiz.js';
import { button } from './device.js';

export const courseCard = (page, courseId) =>
  page.getByRole('button', { name: findCourse(courseId, 'en').title });

/** Answers an open quiz with `right` right answers, and stops short of submitting it. */
export async function fillInQuiz(page, courseId, right) {
  const answers = answersTo(courseId, right);
  for (const [index, { id, options }] of findCourse(courseId, 'en').questions.entries()) {
    if (index > 0) await button(page, 'Next').click();
    const { text } = options.find((option) => option.id === answers[id]);
    await page.getByRole('radio', { name: text, exact: true }).click();
  }
}
