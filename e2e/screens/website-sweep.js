import path from 'node:path';
import { openDevice } from '../support/index.js';
import { axeFaults, contrastFaults, layoutFaults } from './faults.js';

const HEIGHT = 800;
const TALLEST_PICTURE = 4000;
const BROWSER_FONT_SIZE = 16;

// These checks are for an app that scrolls within its screen, and whose controls have no labels
// around them. `pageFaults` stands in for them.
const FOR_THE_APP = /^(off the screen|small target)/;

/** Runs in the page. */
function pageFaults() {
  const controls = [...document.querySelectorAll('a, button, input, select, textarea, summary')];
  const small = controls
    .filter((control) => control.checkVisibility() && !control.matches('.skip'))
    .map((control) => control.closest('label') ?? control)
    .filter(({ offsetHeight, offsetWidth }) => Math.min(offsetHeight, offsetWidth) < 44);
  return [
    ...small.map(({ outerHTML }) => `small target: ${outerHTML.slice(0, 120)}`),
    ...(document.documentElement.scrollWidth > innerWidth ? ['scrolls sideways'] : []),
  ];
}

/** Text that only a screen reader gets is clipped on purpose. */
async function visibleFaults(page) {
  const setUnseen = (hidden) =>
    page.$$eval(
      '.unseen, .skip',
      (nodes, value) => nodes.forEach((node) => (node.hidden = value)),
      hidden,
    );
  await setUnseen(true);
  const faults = (await layoutFaults(page)).filter((fault) => !FOR_THE_APP.test(fault));
  await setUnseen(false);
  return [...faults, ...(await page.evaluate(pageFaults))];
}

// Playwright's own `fullPage` sets the browser's text size back.
async function savePicture(page, file) {
  const size = page.viewportSize();
  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({ ...size, height: Math.min(height, TALLEST_PICTURE) });
  await page.screenshot({ path: file });
  await page.setViewportSize(size);
}

/** Checks the page that is showing at each of `widths`, light and dark. Gives its faults. */
export async function inspectWebsitePage(page, name, { widths, folder, suffix = '' }) {
  const faults = [];
  for (const width of widths) {
    await page.setViewportSize({ width, height: HEIGHT });
    for (const [colorScheme, finders] of [
      ['dark', [contrastFaults]],
      ['light', [visibleFaults, axeFaults]],
    ]) {
      const label = `website-${name}${suffix}.${width}.${colorScheme}`;
      await page.emulateMedia({ colorScheme });
      if (folder) await savePicture(page, path.join(folder, `${label}.png`));
      for (const find of finders)
        faults.push(...(await find(page)).map((fault) => `${label}: ${fault}`));
    }
  }
  return faults;
}

/** Takes a browser in one `language` and `textScale` through the scenes of `addWebsiteScenes`. */
export async function sweepWebsite(browser, server, scenes, { language, textScale = 1, ...setup }) {
  const faults = [];
  const page = await openDevice(browser, server.url, { locale: language, problems: faults });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', {
    fontSizes: { standard: BROWSER_FONT_SIZE * textScale },
  });
  const suffix = `.${language}${textScale > 1 ? '.large' : ''}`;
  async function inspectAll(paths) {
    for (const [name, address] of Object.entries(paths)) {
      await page.goto(address);
      faults.push(...(await inspectWebsitePage(page, name, { ...setup, suffix })));
      // Without this, large text could pass by not being large.
      const fontSize = await page.evaluate(() =>
        parseFloat(getComputedStyle(document.body).fontSize),
      );
      if (fontSize !== BROWSER_FONT_SIZE * textScale)
        faults.push(`${name}: the text is ${fontSize} high`);
    }
  }
  await inspectAll(scenes.signedOut);
  await page.goto('/manage/sign-in');
  await page.fill('[name=email]', scenes.admin.email);
  await page.fill('[name=password]', scenes.admin.password);
  await page.press('[name=password]', 'Enter');
  await page.waitForURL('**/w/*');
  await inspectAll(scenes.signedIn);
  await page.context().close();
  return { faults };
}
