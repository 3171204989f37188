import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import { addDocuments } from '../server/testing/documents.js';
import { needsSamples, samplesDir } from '../server/testing/needs.js';
import { button, describeInBrowser, openTab, screenshots, see, SIZES } from './support/index.js';
import { SMALL_PORTFOLIO } from './support/records.js';

const row = (page, name) => page.getByTestId('sku-row').filter({ hasText: name });

/** The list recycles its rows, so their order on screen is not their order in the page. */
const listShows = (page, codes) =>
  page.waitForFunction(
    (wanted) =>
      [...document.querySelectorAll('[data-testid="sku-row"]')]
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((node) => node.textContent.match(/SKU-\d+/)[0])
        .join() === wanted,
    codes.join(),
  );

/** The small portfolio, in which only the SKUs with components have gaps. */
async function smallCompany(server) {
  const user = await server.workspace(SMALL_PORTFOLIO);
  await addDocuments(server, user, [
    { sku_code: 'SKU-9, SKU-10, SKU-12', kind: 'substance', issued_at: '2027-01-04' },
  ]);
  return user;
}

describeInBrowser('the portfolio', ({ server, open }) => {
  it('puts NR and gaps first, and searches whatever the case or accents', async () => {
    const page = await open(await smallCompany(server), { path: 'portfolio' });
    await listShows(page, ['SKU-12', 'SKU-11', 'SKU-13', 'SKU-9', 'SKU-10']);
    await screenshots(page, 'portfolio', ['small', 'phone']);

    const search = page.getByRole('searchbox');
    await search.fill('FRAICHE creme');
    await listShows(page, ['SKU-9']);
    await see(page, '1 of 5 SKUs');
    await search.fill('no such thing');
    await button(page, 'Clear search and filters').click();
    await see(page, /^5 SKUs$/);
  });

  it('filters by grade, market, DoC state and gaps', async () => {
    const page = await open(await smallCompany(server), { path: 'portfolio' });
    await button(page, 'Filters').click();
    const steps = [
      ['Germany', '3 SKUs'],
      ['Has gaps', '2 SKUs'],
      ['DoC issued', '1 SKU'],
      ['Grade A', '0 SKUs'],
    ];
    for (const [name, count] of steps) {
      await page.getByRole('checkbox', { name }).click();
      await button(page, `Show ${count}`).waitFor();
    }
    await screenshots(page, 'filters');
    await button(page, 'Close').click();
    await button(page, 'Remove filter: Grade A').click();
    await listShows(page, ['SKU-11']);
    await screenshots(page, 'filtered', ['phone']);
  });

  it('says which pasted codes the filter hides', async () => {
    const path = 'portfolio?show=has-gaps';
    const page = await open(await smallCompany(server), { path });
    await button(page, 'Remove filter: Has gaps').waitFor();
    await page.getByRole('searchbox').fill('SKU-11, SKU-12, SKU-99');
    await see(page, 'Hidden by the filter: SKU-12');
    await see(page, /^No match for: SKU-99$/);
    await screenshots(page, 'hidden-by-filter', ['phone']);
    await button(page, 'Remove the filter').click();
    await listShows(page, ['SKU-12', 'SKU-11']);
  });

  it('shows how many of a component a pack has', async () => {
    const components = [{ name: 'Can', material: 'Aluminium', weightG: 13.5, quantity: 6 }];
    const user = await server.workspace([{ code: 'SKU-6', name: 'Six-pack', components }]);
    const page = await open(user, { path: 'portfolio' });
    await row(page, 'Six-pack').click();
    await see(page, 'Aluminium · 6 × 13.5 g');
  });

  it('opens filtered from each advisory on Home', async () => {
    const page = await open(await server.workspace(SMALL_PORTFOLIO));
    const advisories = [
      [/has no issued Declaration/, 'SKU-10'],
      [/lapses within 30 days/, 'SKU-9'],
      [/has no recyclability grade/, 'SKU-13'],
    ];
    await page.getByRole('button', { name: /^Show \d more/ }).click();
    for (const [name, code] of advisories) {
      await page.getByRole('button', { name }).click();
      await listShows(page, [code]);
      await openTab(page, 'Home');
    }
  });

  it('shows a SKU with its findings, components and gaps', async () => {
    const page = await open(await server.workspace(SMALL_PORTFOLIO), { path: 'portfolio' });
    await row(page, 'Vinegar bottle').click();
    const cap = page.getByTestId('component').filter({ hasText: 'Caps Ltd · C-28' });
    await cap.getByText(/Missing: .*PFAS/).waitFor();
    const summary = await page.getByTestId('sku-summary').innerText();
    assert.match(summary, /Not graded[^]*DoC expired[^]*31 May 2027[^]*Germany/);
    await page.getByTestId('findings').getByText('Was due 31 May 2027').waitFor();
    await screenshots(page, 'sku', ['small', 'phone']);
  });

  it('keeps the selection when a tablet is folded and unfolded', async () => {
    const user = await server.workspace(SMALL_PORTFOLIO);
    const page = await open(user, { path: 'portfolio', size: 'tablet' });
    const detail = page.getByRole('heading', { name: 'Olive oil bottle' });
    await row(page, 'Olive oil bottle').click();
    await detail.waitFor();
    assert.ok(await row(page, 'Coffee pouch').isVisible());
    await screenshots(page, 'portfolio', ['tablet']);

    await page.setViewportSize(SIZES.phone);
    await row(page, 'Coffee pouch').waitFor({ state: 'hidden' });
    assert.ok(await detail.isVisible());
    await page.setViewportSize(SIZES.tablet);
    await row(page, 'Coffee pouch').waitFor();
    await openTab(page, 'Home');
    await openTab(page, 'Portfolio');
    await detail.waitFor();

    await page.setViewportSize(SIZES.phone);
    await button(page, 'Back').click();
    await row(page, 'Coffee pouch').waitFor();
  });

  it('shows a real retailer’s spreadsheet, with its next step', needsSamples(), async () => {
    const user = await server.workspace();
    const [table, map] = ['packagings-mousquetaires.csv', 'map.json'].map((name) =>
      path.join(samplesDir, 'portfolio', name),
    );
    await server.command(['import', 'skus', table, '--map', map, '--workspace', user.workspaceId]);
    const page = await open(user);
    await see(page, '18 SKUs have this issue');
    await screenshots(page, 'sample-home', ['phone']);
    await button(page, (await user.get('/next-step')).body.actionLabel).click();
    await page.getByTestId('component').first().waitFor();
    await screenshots(page, 'sample-sku', ['phone']);
    await button(page, 'Back').click();
    await openTab(page, 'Portfolio');
    await see(page, /^18 SKUs$/);
  });

  it('starts a selection from Reports, and keeps its ticks across searches', async () => {
    const page = await open(await server.workspace(SMALL_PORTFOLIO), { path: 'reports' });
    await page.getByRole('button', { name: /^Evidence pack/ }).click();
    await row(page, 'Coffee pouch').click();
    await page.getByRole('searchbox').fill('bottle');
    await button(page, 'Select all 2').click();
    await see(page, '3 selected');
    await page.getByRole('searchbox').fill(`${SMALL_PORTFOLIO[0].code}, UNKNOWN-1`);
    await see(page, 'No match for: UNKNOWN-1');
    await screenshots(page, 'selection', ['phone']);
  });
});
