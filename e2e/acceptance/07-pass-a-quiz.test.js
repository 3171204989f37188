import { it } from 'node:test';
import { answersTo } from '../../server/testing/quiz.js';
import { courseCard, fillInQuiz } from '../support/academy.js';
import { button, describeInBrowser, openTab, screenshots, see } from '../support/index.js';

describeInBrowser('acceptance 7: pass a quiz', ({ server, open }) => {
  it('with 80% gives 80 XP, a certificate and the new level', async () => {
    const user = await server.workspace();
    for (const { id, productId } of (await user.all('/courses')).slice(1, 6)) {
      await user.post('/purchases/verify', { productId, receipt: `sandbox:${id}` });
      await user.post('/quiz-attempts', { courseId: id, answers: answersTo(id, 9) });
    }
    const page = await open(user);
    await openTab(page, 'Academy');
    await see(page, '450 XP in total');
    await see(page, 'Level 1');

    await courseCard(page, 'fundamentals').click();
    await page.getByRole('button', { name: /^Quiz/ }).click();
    await fillInQuiz(page, 'fundamentals', 8);
    await screenshots(page, 'academy-quiz', ['small', 'phone', 'tablet']);
    await button(page, 'Submit').click();

    for (const text of ['You passed', /^80%$/, '+80 XP', 'New level', 'Level 2']) {
      await see(page, text);
    }
    await screenshots(page, 'academy-result');
    await page.getByRole('button', { name: /^View the certificate/ }).click();
    await see(page, 'Certificate of completion');
    await screenshots(page, 'academy-certificate');

    await button(page, 'Back').click();
    await button(page, 'Done').click();
    await see(page, 'Best score 80%');
    await button(page, 'Back').click();
    await see(page, '530 XP in total');
    await see(page, '6 certificates earned');
  });
});
