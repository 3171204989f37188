export const PASS_SCORE = 70;

export const passes = (score) => score >= PASS_SCORE;

/**
 * Marks `answers` (question id to option id) against a key of `{ questionId, optionId }`. An
 * unanswered question is wrong. The review keeps the key's other fields, but not the right option.
 */
export function markQuiz(key, answers) {
  const review = key.map(({ optionId, ...question }) => ({
    ...question,
    correct: answers[question.questionId] === optionId,
  }));
  const right = review.filter(({ correct }) => correct).length;
  return { score: Math.round((100 * right) / key.length), review };
}
