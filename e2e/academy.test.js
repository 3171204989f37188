import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';
import { LANGUAGE_NAMES } from '@packaging-tracker/rules/languages';
import { coursesIn, findCourse } from '../server/academy/catalogue.js';
import { pdfText } from '../server/testing/pdf-text.js';
import { answersTo } from '../server/testing/quiz.js';
import { courseCard, fillInQuiz } from './support/academy.js';
import {
  appInstalled,
  button,
  describeInBrowser,
  openTab,
  screenshots,
  see,
  shown,
} from './support/index.js';

const owns = async (user, courseId) => (await user.get(`/courses/${courseId}`)).body.owned;

/** Runs in the page: the words of an element that lie on more than one line. */
const brokenWords = ({ firstChild: text }) =>
  [...text.data.matchAll(/\p{L}+/gu)].flatMap(({ 0: word, index }) => {
    const range = document.createRange();
    range.setStart(text, index);
    range.setEnd(text, index + word.length);
    return range.getClientRects().length > 1 ? [word] : [];
  });

describeInBrowser('the academy', ({ server, open }) => {
  it('shows a course beside the list on a tablet, and ticks off its lessons', async () => {
    const page = await open(await server.workspace(), { path: 'academy', size: 'tablet' });
    await courseCard(page, 'fundamentals').click();
    await button(page, 'Start the course').click();
    await page.getByRole('link', { name: 'Article 71' }).click();
    await see(page, 'Our summary, not the official text');
    await button(page, 'Back').click();
    await button(page, 'Next lesson').click();
    await see(page, 'Lesson 2 of 3');
    await button(page, 'Back').click();
    await see(page, '2 of 3 lessons read');
    await button(page, 'Continue the course').waitFor();
    await screenshots(page, 'academy-course');
  });

  it('reads an unopened lesson offline after a relaunch, and reports it later', async () => {
    const user = await server.workspace();
    await user.post('/purchases/verify', { productId: 'course.epr', receipt: 'sandbox:offline' });
    const page = await open(user, { path: 'academy', serviceWorkers: 'allow' });
    await see(page, 'Owned');
    await appInstalled(page);

    await page.context().setOffline(true);
    await page.goto('./lessons/epr-report');
    await see(page, 'Once the register under Article 44 exists');
    await button(page, 'Back').click();
    await openTab(page, 'Academy');
    await see(page, '1 of 3 lessons read');
    await page.reload();
    await see(page, '1 of 3 lessons read');
    await courseCard(page, 'labelling').click();
    await see(page, 'Connect to buy this course');

    const reported = page.waitForResponse('**/lessons/epr-report/read');
    await page.context().setOffline(false);
    await reported;
    assert.equal((await user.get('/courses/epr')).body.lessons[2].read, true);
  });

  it('keeps the answers when a reply is lost, and counts the attempt once', async () => {
    const user = await server.workspace();
    const page = await open(user, { path: 'quiz/fundamentals' });
    await fillInQuiz(page, 'fundamentals', 9);
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();

    const loseReply = (route) => route.fetch().then(() => route.abort());
    await page.route('**/quiz-attempts', loseReply, { times: 1 });
    await button(page, 'Submit').click();
    await see(page, 'The server can’t be reached');
    await button(page, 'Submit').click();
    await see(page, '+90 XP');
    assert.equal((await user.get('/progress')).body.xp, 90);
  });

  it('points to the lessons behind a failed quiz, and starts it afresh', async () => {
    const page = await open(await server.workspace(), { path: 'quiz/fundamentals' });
    await fillInQuiz(page, 'fundamentals', 6);
    await button(page, 'Submit').click();
    for (const text of ['Not passed this time', '+0 XP', '4 questions to review']) {
      await see(page, text);
    }
    await screenshots(page, 'academy-failed', ['small']);
    await shown(page, 'Read again: What starts when').click();
    await see(page, 'Lesson 3 of 3');
    await button(page, 'Back').click();
    await button(page, 'Retake').click();
    await see(page, 'Question 1 of 10');
    assert.equal(await page.getByRole('radio', { checked: true }).count(), 0);
  });

  it('lists and shares certificates', async () => {
    const user = await server.workspace();
    const page = await open(user, { path: 'certificates' });
    await see(page, 'No certificates yet');
    const courseId = 'fundamentals';
    await user.post('/quiz-attempts', { courseId, answers: answersTo(courseId, 10) });
    await page.reload();
    const saved = page.waitForEvent('download');
    await page.getByRole('button', { name: /^Share the certificate/ }).click();
    const file = await saved;
    assert.equal(file.suggestedFilename(), `Certificate - ${findCourse(courseId, 'en').title}.pdf`);
    assert.match(await pdfText(await readFile(await file.path())), /score of 100%/);
    await screenshots(page, 'academy-certificates');
  });

  it('unlocks nothing on a failed or cancelled purchase, and restores a paid one', async () => {
    const user = await server.workspace();
    const page = await open(user, { path: 'courses/labelling' });
    const buyWhenIt = async (outcome) => {
      await page.getByRole('radio', { name: outcome }).click();
      await button(page, 'Buy').click();
    };
    await buyWhenIt('Fails');
    await see(page, 'The store couldn’t complete the purchase');
    await buyWhenIt('Is cancelled');
    await see(page, 'Purchase cancelled');
    await button(page, 'Restore purchases').click();
    await see(page, 'No purchases to restore');

    await page.route('**/purchases/verify', (route) => route.abort(), { times: 1 });
    await buyWhenIt('Succeeds');
    await see(page, 'without paying again');
    assert.equal(await owns(user, 'labelling'), false);
    await button(page, 'Finish unlocking').waitFor();
    assert.equal(await button(page, 'Buy').count(), 0);
    await screenshots(page, 'academy-paid', ['small']);

    const secondDevice = await open(user, { path: 'courses/labelling' });
    await button(secondDevice, 'Restore purchases').click();
    await see(secondDevice, '1 course restored');
    await button(secondDevice, 'Start the course').waitFor();
    await button(page, 'Finish unlocking').click();
    await button(page, 'Start the course').waitFor();
  });

  it('buys once on a double tap', async () => {
    const page = await open(await server.workspace(), { path: 'courses/epr' });
    const purchases = [];
    page.on('request', (one) => one.method() === 'PUT' && purchases.push(one.url()));
    await button(page, 'Buy').evaluate((buy) => [buy.click(), buy.click()]);
    await button(page, 'Start the course').waitFor();
    assert.equal(purchases.length, 1);
  });

  it('shows the result after a double tap, and leaves no failed result under a pass', async () => {
    const page = await open(await server.workspace(), { path: 'courses/fundamentals' });
    await page.getByRole('button', { name: /Quiz/ }).click();
    await fillInQuiz(page, 'fundamentals', 6);
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 1000);
    const scored = page.waitForResponse('**/quiz-attempts');
    await button(page, 'Submit').click();
    await scored;
    while ((await button(page, 'Done').count()) === 0) await page.clock.runFor(10);
    assert.ok(await button(page, 'Done').isDisabled());
    await page.clock.resume();

    await shown(page, 'Read again: What starts when').click();
    await button(page, 'Take the quiz').click();
    await fillInQuiz(page, 'fundamentals', 8);
    await button(page, 'Submit').click();
    await see(page, 'You passed');
    await button(page, 'Done').click();
    await see(page, 'Best score 80%');
    assert.equal(await page.getByText('Not passed this time').count(), 0);
  });

  for (const language of ['nl', 'de']) {
    it(`breaks no word of a course's title in ${language} on a small phone`, async () => {
      const user = await server.workspace();
      const page = await open(user, { path: 'language', size: 'small' });
      const saved = page.waitForResponse((reply) => reply.request().method() === 'PATCH');
      await page.getByRole('radio', { name: LANGUAGE_NAMES[language] }).click();
      await saved;
      await page.goto('./academy');
      for (const { title } of coursesIn(language)) {
        await page.getByRole('button', { name: title }).click();
        const heading = page.getByRole('heading', { name: title });
        await heading.waitFor();
        assert.deepEqual(await heading.evaluate(brokenWords), []);
        await page.goBack();
      }
    });
  }
});

describeInBrowser(
  'the academy with no store',
  ({ server, open }) => {
    it('says that buying is unavailable, and shows neither a price nor a paid lesson', async () => {
      const page = await open(await server.workspace(), { path: 'lessons/substances-pfas' });
      await button(page, 'See all courses').click();
      await courseCard(page, 'substances').click();
      await see(page, 'Buying is unavailable');
      assert.equal(await page.getByText(/€|^Buy$|Test store|Restore purchases/).count(), 0);
      await screenshots(page, 'academy-unavailable', ['phone']);
    });
  },
  { sandbox: false },
);
