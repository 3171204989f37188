import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { markQuiz, passes } from '@packaging-tracker/rules/academy/quiz';
import { LANGUAGES, localeOf } from '@packaging-tracker/rules/languages';
import { answerKey, courseLanguages, coursesIn, findCourse } from './catalogue.js';

const english = coursesIn('en');

function monthsIn(language) {
  // Beside a day, so that Polish gives the form that dates use.
  const format = new Intl.DateTimeFormat(localeOf(language), { day: 'numeric', month: 'long' });
  const nameOf = (month) =>
    format.formatToParts(new Date(2030, month, 15)).find(({ type }) => type === 'month').value;
  return Array.from({ length: 12 }, (_, month) => nameOf(month));
}

/** What a translation must keep of each line: its place in the layout, numbers, dates and annexes. */
function factsOf(text, months) {
  const date = new RegExp(`(\\d+)(?:\\.|er|º)?\\s(?:de )?(${months.join('|')})`, 'g');
  return text.split('\n').map((line) => ({
    marker: /^(### |- |$)/.exec(line)?.[0],
    numbers: line.match(/\d+/g)?.sort(),
    dates: [...line.matchAll(date)].map(([, day, month]) => [day, months.indexOf(month)]),
    annexes: line.match(/\b(II|IV|V|VII|VIII|IX)(?!\p{L})/gu),
  }));
}

function skeletonOf({ title, summary, lessons, questions, language, ...course }) {
  const months = monthsIn(language);
  const facts = (text) => factsOf(text, months);
  return {
    ...course,
    introduction: [title, summary].map(facts),
    lessons: lessons.map((lesson) => ({
      ...lesson,
      title: facts(lesson.title),
      bodyMarkdown: facts(lesson.bodyMarkdown),
    })),
    questions: questions.map(({ id, text, options }) => ({
      id,
      text: facts(text),
      options: options.map((option) => ({ id: option.id, text: facts(option.text) })),
    })),
  };
}

const byLength = (options) => options.toSorted((a, b) => a.text.length - b.text.length);
const GUESSES = {
  shortest: (options) => byLength(options)[0],
  longest: (options) => byLength(options).at(-1),
  ...Object.fromEntries([0, 1, 2, 3].map((at) => [`option ${at + 1}`, (options) => options[at]])),
};

it('has eight courses, of which the first is free, in every language', () => {
  assert.deepEqual(
    english.map(({ free }) => free),
    [true, ...Array(7).fill(false)],
  );
  assert.deepEqual(courseLanguages.toSorted(), LANGUAGES.toSorted());
});

it('gives each course three lessons with an example and articles, and ten keyed questions', () => {
  for (const { id, lessons, questions } of english) {
    assert.equal(lessons.length, 3);
    for (const { bodyMarkdown, articles } of lessons) {
      assert.match(bodyMarkdown, /^### Worked example$/m);
      const cited = bodyMarkdown.match(/(?<=Art\. )\d+(, \d+)*( and \d+)?/g)?.join(' ') ?? '';
      for (const number of cited.match(/\d+/g) ?? []) assert.ok(articles.includes(number), number);
    }
    assert.equal(questions.length, 10);
    assert.deepEqual(
      answerKey(id).map(({ questionId }) => questionId),
      questions.map((question) => question.id),
    );
    for (const { options } of questions)
      assert.equal(options.map((option) => option.id).join(''), 'abcd');
  }
});

for (const language of LANGUAGES) {
  describe(`the courses in ${language}`, () => {
    it('have the same lessons, questions, options, numbers and dates as in English', () => {
      for (const original of english) {
        assert.deepEqual(skeletonOf(findCourse(original.id, language)), skeletonOf(original));
      }
    });

    it("cannot be passed by an option's position or length", () => {
      for (const { id, questions } of coursesIn(language)) {
        for (const [name, guess] of Object.entries(GUESSES)) {
          const answers = questions.map((question) => [question.id, guess(question.options).id]);
          const { score } = markQuiz(answerKey(id), Object.fromEntries(answers));
          assert.ok(!passes(score), `${name} scores ${score} in ${id}`);
        }
      }
    });
  });
}
