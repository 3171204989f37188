import assert from 'node:assert/strict';
import { it } from 'node:test';
import { courseCard } from './support/academy.js';
import { button, describeInBrowser, openTab, screenshots, see, SIZES } from './support/index.js';
import { SMALL_PORTFOLIO } from './support/records.js';

const row = (page, name) => page.getByTestId('sku-row').filter({ hasText: name });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const topOf = async (locator) => (await locator.boundingBox()).y;
const jars = (length) =>
  Array.from({ length }, (_, index) => ({ code: `S${index}`, name: `Jar ${index}.`, grade: 'A' }));

async function scrollTo(page, name) {
  await row(page, 'Jar 0.').hover();
  await page.mouse.wheel(0, 4800);
  await row(page, name).scrollIntoViewIfNeeded();
  return topOf(row(page, name));
}

const assertNear = (actual, expected) =>
  assert.ok(Math.abs(actual - expected) < 40, `${actual} is not near ${expected}`);

describeInBrowser('a list and its detail', ({ server, open }) => {
  it('draws no more rows when it is folded, and keeps its place', async () => {
    const user = await server.workspace(jars(3000));
    const page = await open(user, { path: 'portfolio', size: 'tablet' });
    const top = await scrollTo(page, 'Jar 40.');
    await row(page, 'Jar 40.').click();
    await heading(page, 'Jar 40.').waitFor();
    const drawn = await page.getByTestId('sku-row').count();

    await page.setViewportSize({ ...SIZES.tablet, width: SIZES.phone.width });
    await row(page, 'Jar 40.').waitFor({ state: 'hidden' });
    await button(page, 'Back').click();
    await row(page, 'Jar 40.').waitFor();
    assertNear(await topOf(row(page, 'Jar 40.')), top);
    assert.ok((await page.getByTestId('sku-row').count()) <= drawn);
  });

  it('moves a SKU beside its list when the window widens', async () => {
    const page = await open(await server.workspace(jars(100)), { path: 'portfolio' });
    await scrollTo(page, 'Jar 40.');
    await row(page, 'Jar 40.').click();
    await heading(page, 'Jar 40.').waitFor();
    await page.setViewportSize(SIZES.tablet);
    await page.getByTestId('detail-pane').getByRole('heading', { name: 'Jar 40.' }).waitFor();
    await row(page, 'Jar 40.').and(page.locator('[aria-current]')).waitFor();
    assert.ok((await topOf(row(page, 'Jar 40.'))) < SIZES.tablet.height);
    await screenshots(page, 'unfolded', ['tablet']);
  });

  it('does the same with a course', async () => {
    const page = await open(await server.workspace(), { path: 'academy' });
    const list = page.getByTestId('list-pane');
    await courseCard(page, 'fundamentals').click();
    await button(page, 'Start the course').waitFor();
    await page.setViewportSize(SIZES.tablet);
    await button(page.getByTestId('detail-pane'), 'Start the course').waitFor();
    await list.locator('[aria-current]').waitFor();
  });

  it('has nothing selected after a change of workspace', async () => {
    const user = await server.workspace(SMALL_PORTFOLIO);
    const other = await server.workspace(jars(1));
    await server.member(other.workspaceId, 'member', user.email);
    const page = await open(user, { path: 'portfolio', size: 'tablet' });
    await page.getByRole('radio', { name: /5 SKUs/ }).click();
    await row(page, 'Coffee pouch').click();
    await heading(page, 'Coffee pouch').waitFor();
    await openTab(page, 'More');
    await page.getByRole('button', { name: /Switch workspace/ }).click();
    await page.getByRole('radio', { name: /1 SKU/ }).click();
    await openTab(page, 'Portfolio');
    await row(page, 'Jar 0.').waitFor();
    await see(page, 'Choose a SKU');
  });

  it('leaves room for a status bar once', async () => {
    const page = await open(await server.workspace(SMALL_PORTFOLIO), { path: 'portfolio' });
    const title = heading(page, 'Portfolio');
    await row(page, 'Coffee pouch').waitFor();
    const before = await topOf(title);
    const browser = await page.context().newCDPSession(page);
    await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47 } });
    await page.reload();
    await row(page, 'Coffee pouch').waitFor();
    assert.equal(await topOf(title), before + 47);
    assert.equal(await topOf(page.getByTestId('list-pane')), 0);
  });
});
