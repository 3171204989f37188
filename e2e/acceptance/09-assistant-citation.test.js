import assert from 'node:assert/strict';
import { it } from 'node:test';
import { officialLawFile } from '../../server/testing/law.js';
import { needsSamples } from '../../server/testing/needs.js';
import { button, describeInBrowser, screenshots, see } from '../support/index.js';

describeInBrowser('acceptance 9: assistant citation', ({ server, open }) => {
  async function openCitation() {
    const page = await open(await server.workspace());
    await button(page, 'Ask the assistant').click();
    await page.getByLabel('Your question').fill('Which article covers substance restrictions?');
    await button(page, 'Send').click();
    const citation = page.getByTestId('answer').getByRole('link', { name: /Article 5/ });
    await citation.waitFor();
    await screenshots(page, 'assistant');
    await citation.click();
    await page.getByRole('heading', { name: 'Article 5', exact: true }).waitFor();
    return page;
  }

  it('opens our summary, labelled as one, until the official text is imported', async () => {
    const page = await openCitation();
    await see(page, 'Our summary, not the official text');
    await see(page, 'together must not exceed 100 mg/kg');
    await page.getByRole('link', { name: 'Read it on EUR-Lex' }).waitFor();
    await screenshots(page, 'article-summary');
  });

  it('opens the official words, with credit, after that', needsSamples(), async () => {
    assert.equal((await server.command(['import', 'law', officialLawFile()])).code, 0);
    const page = await openCitation();
    await see(page, 'shall not exceed 100 mg/kg');
    await see(page, '© European Union');
    await screenshots(page, 'article-official');

    await page.getByRole('tab', { name: 'Summary' }).click();
    await see(page, 'Our summary, not the official text');

    await page.goto('./articles/Annex V');
    await page.getByRole('columnheader', { name: 'Packaging format' }).scrollIntoViewIfNeeded();
    await screenshots(page, 'article-table');
  });
});
