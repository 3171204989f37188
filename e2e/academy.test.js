import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';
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
    assert.equal(file.suggestedFilename(), 'certificate-fundamentals.pdf');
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
    await button(page, 'Restore purchases').click();
    await see(page, '1 course restored');
    await button(page, 'Start the course').waitFor();
  });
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
