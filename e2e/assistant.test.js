import assert from 'node:assert/strict';
import { it } from 'node:test';
import { importLawContent, madeUpLaw } from '../server/testing/law.js';
import { button, describeInBrowser, screenshots, see } from './support/index.js';
import { SMALL_PORTFOLIO } from './support/records.js';

const field = (page) => page.getByLabel('Your question');

async function citedInView(page) {
  await page.waitForFunction(() => {
    const box = document.querySelector('[data-testid=cited]')?.getBoundingClientRect();
    return box?.height > 0 && box.top > 0 && box.bottom < window.innerHeight;
  });
  return page.getByTestId('cited').textContent();
}

describeInBrowser('the assistant', ({ server, open }) => {
  it('keeps the chat across a citation and a relaunch, until it is cleared', async () => {
    const page = await open(await server.workspace(), { path: 'assistant' });
    await see(page, 'This is not legal advice');
    await screenshots(page, 'assistant-empty', ['small', 'phone']);
    await button(page, 'What must my supplier give me?').click();
    await page.getByRole('link', { name: /Article 16/ }).click();
    await button(page, 'Back').click();

    await field(page).fill('Who won the match?');
    await field(page).press('Enter');
    await see(page, "I couldn't find a sourced answer");
    await page.reload();
    await see(page, "I couldn't find a sourced answer");
    assert.equal(await page.getByTestId('answer').count(), 2);
    await screenshots(page, 'assistant-declined', ['small', 'phone']);

    await button(page, 'Clear chat').click();
    await button(page, 'Clear').click();
    await see(page, 'This is not legal advice');
  });

  it('opens at the last question, holds back a long one, and gives a refused one back', async () => {
    const user = await server.workspace();
    for (let n = 0; n < 30; n += 1) await user.post('/assistant', { question: `Article ${n + 1}` });
    const page = await open(user, { path: 'assistant' });
    await see(page, /^Article 30$/);
    await page.waitForFunction(() => {
      const log = document.querySelector('[role=log]');
      const question = [...log.children[0].children].at(-2).getBoundingClientRect();
      const { top, bottom } = log.getBoundingClientRect();
      return question.top >= top && question.bottom <= bottom;
    });
    await field(page).fill('a'.repeat(501));
    await see(page, '501 / 500');
    assert.ok(await button(page, 'Send').isDisabled());

    await field(page).fill('What are the fines?');
    await button(page, 'Send').click();
    await see(page, "You have asked all of today's questions");
    assert.equal(await field(page).inputValue(), 'What are the fines?');
    await screenshots(page, 'assistant-limit', ['phone']);

    await button(page, 'Show earlier messages').click();
    await page.getByTestId('answer').nth(29).waitFor();
  });

  it('shows the chat offline, but takes no question', async () => {
    const user = await server.workspace();
    await user.post('/assistant', { question: 'What are the fines?' });
    const page = await open(user, { path: 'assistant' });
    await field(page).fill('And the deposits?');
    await see(page, 'sets its own penalties');
    await page.context().setOffline(true);
    await see(page, 'You can ask again when you’re back online');
    assert.ok(await button(page, 'Send').isDisabled());
    await screenshots(page, 'assistant-offline', ['phone']);
  });

  it('opens a cited lesson', async () => {
    const user = await server.workspace();
    const [lesson] = (await user.get('/courses/fundamentals')).body.lessons;
    const question = lesson.bodyMarkdown.split('\n\n')[0].slice(0, 500);
    await user.post('/assistant', { question });
    const page = await open(user, { path: 'assistant' });
    await page.getByRole('link', { name: `Lesson: ${lesson.title}` }).click();
    await page.getByRole('heading', { name: lesson.title }).first().waitFor();
  });

  it('opens the article of the next step and of a deadline', async () => {
    const page = await open(await server.workspace(SMALL_PORTFOLIO));
    await see(page, 'Why this step');
    await screenshots(page, 'home-assistant', ['phone']);
    await page
      .getByTestId('next-step')
      .getByRole('link', { name: /Art\. / })
      .click();
    await see(page, 'Our summary, not the official text');
    await page.goto('./deadlines');
    await page
      .getByRole('link', { name: /Art\. / })
      .first()
      .click();
    await see(page, 'Our summary, not the official text');
  });

  it('heads an answer with its topic, and opens its citation at that passage', async () => {
    const user = await server.workspace();
    await user.post('/assistant', { question: 'Is the Green Dot still allowed?' });
    const page = await open(user, { path: 'assistant' });
    await page.getByRole('heading', { name: 'The EPR symbol' }).waitFor();
    await screenshots(page, 'assistant-heading', ['phone']);
    await page.getByRole('link', { name: /Article 12/ }).click();
    assert.match(await citedInView(page), /^The EPR symbol/);
    await screenshots(page, 'article-passage', ['phone']);
  });

  it('opens a quotation at its line of the official text, which shows tables as tables', async () => {
    const quoted = 'The observatory shall publish its almanac at every solstice.';
    const table =
      '<table class="oj-table"><tr><td/><td>Format</td></tr><tr><td>1.</td><td>Nets</td></tr></table>';
    const body = `${'<p>An earlier paragraph.</p>'.repeat(40)}<p>${quoted}</p>${table}`;
    await importLawContent(server, madeUpLaw({ bodies: { art_31: body } }));
    const user = await server.workspace();
    await user.post('/assistant', { question: 'Is there an observatory almanac at solstice?' });
    const page = await open(user, { path: 'assistant' });
    await page.getByRole('link', { name: /Article 31/ }).click();
    assert.equal(await citedInView(page), quoted);
    await page.getByRole('columnheader', { name: 'Format' }).waitFor();
    assert.deepEqual(await page.getByRole('cell').allTextContents(), ['', '1.', 'Nets']);
  });
});
