import assert from 'node:assert/strict';
import { it } from 'node:test';
import { markQuiz, passes } from './quiz.js';
import { levelFor, xpFor, xpToNextLevel } from './xp.js';

it('marks a quiz without revealing the right options', () => {
  const key = ['one', 'two', 'three'].map((questionId) => ({ questionId, optionId: 'a' }));
  assert.deepEqual(markQuiz(key, { one: 'a', two: 'b' }), {
    score: 33,
    review: [
      { questionId: 'one', correct: true },
      { questionId: 'two', correct: false },
      { questionId: 'three', correct: false },
    ],
  });
});

it('passes at 70', () => {
  assert.deepEqual([69, 70, 100].map(passes), [false, true, true]);
});

it('gives the score for a first pass, and nothing for a fail before it', () => {
  const gained = [0, 69, 70, 80].map((score) => xpFor(score, { passedBefore: false }));
  assert.deepEqual(gained, [0, 0, 70, 80]);
});

it('gives a rounded tenth for any attempt after the first pass', () => {
  const gained = [0, 44, 45, 100].map((score) => xpFor(score, { passedBefore: true }));
  assert.deepEqual(gained, [0, 4, 5, 10]);
});

it('starts a level at every 500 XP', () => {
  assert.deepEqual([0, 499, 500, 1000].map(levelFor), [1, 1, 2, 3]);
  assert.deepEqual([0, 499, 500].map(xpToNextLevel), [500, 1, 500]);
});
