import { answerKey } from '../academy/catalogue.js';

/** Answers to a course's quiz, of which the first `right` are right and the rest wrong. */
export const answersTo = (courseId, right) =>
  Object.fromEntries(
    answerKey(courseId).map(({ questionId, optionId }, index) => [
      questionId,
      index < right ? optionId : optionId === 'a' ? 'b' : 'a',
    ]),
  );
