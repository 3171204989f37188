import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { QUIET_DAY } from '../../server/testing/server.js';
import { openDevice } from '../support/index.js';
import { axeFaults, contrastFaults, layoutFaults } from './faults.js';
import { watchActivity } from './settle.js';

const LANGUAGES = new URL('../../mobile/localization/languages/', import.meta.url);
const HEIGHTS = { 360: 740, 390: 844, 820: 1180, 1200: 800 };
const KEYBOARD_HEIGHT = 300;
const TALLEST_PICTURE = 4000;
const BROWSER_FONT_SIZE = 16;

function translator(lng) {
  const folder = new URL(`${lng}/`, LANGUAGES);
  const namespaces = readdirSync(folder).map((file) => [
    path.basename(file, '.json'),
    JSON.parse(readFileSync(new URL(file, folder))),
  ]);
  const resources = { [lng]: Object.fromEntries(namespaces) };
  const i18n = createInstance();
  i18n.init({ lng, resources, defaultNS: 'common', initAsync: false, showSupportNotice: false });
  return i18n.t;
}

const heightOutOfSight = () =>
  Math.max(
    ...[...document.querySelectorAll('div')].map((div) => div.scrollHeight - div.clientHeight),
  );

/**
 * A device in one `language` and `textScale`. `inspect(scene)` checks what it shows at each of
 * `widths` and `schemes`. Faults collect in `faults`, and pictures in `folder` if there is one.
 */
export async function openInspector(browser, server, setup) {
  const { language, textScale = 1, widths, schemes = ['light'], state, folder } = setup;
  const { inEveryScheme = () => true } = setup;
  const t = translator(language);
  const faults = [];
  const narrowest = { width: widths[0], height: HEIGHTS[widths[0]] };
  // WebAuthn needs a host name.
  const url = server.url.replace('127.0.0.1', 'localhost');
  const device = { locale: language, viewport: narrowest, colorScheme: schemes[0] };
  const page = await openDevice(browser, url, { ...device, problems: faults });
  await page.clock.setSystemTime(QUIET_DAY);
  const devTools = await page.context().newCDPSession(page);
  const fontSizes = { standard: BROWSER_FONT_SIZE * textScale };
  await devTools.send('Page.setFontSizes', { fontSizes });
  const settle = watchActivity(page, state === 'loading' ? null : t('loading'));

  async function check(name, view, ...finders) {
    await settle();
    const { width } = page.viewportSize();
    const label = [name, state, language, textScale > 1 && 'large', width, view]
      .filter(Boolean)
      .join('.');
    if (folder) await page.screenshot({ path: path.join(folder, `${label}.png`) });
    for (const find of finders) {
      faults.push(...(await find(page)).map((fault) => `${label}: ${fault}`));
    }
  }

  async function atHeight(height, look) {
    await page.setViewportSize({ ...narrowest, height });
    await settle();
    await look();
    await page.setViewportSize(narrowest);
  }

  async function inspect({ name, form }) {
    for (const width of widths.toReversed()) {
      await page.setViewportSize({ width, height: HEIGHTS[width] });
      await check(name, schemes[0], layoutFaults, axeFaults);
      for (const colorScheme of inEveryScheme(name) ? schemes.slice(1) : []) {
        await page.emulateMedia({ colorScheme });
        await check(name, colorScheme, contrastFaults);
        await page.emulateMedia({ colorScheme: schemes[0] });
      }
    }
    if (folder && !state) {
      const whole = narrowest.height + (await page.evaluate(heightOutOfSight));
      await atHeight(Math.min(whole, TALLEST_PICTURE), () => check(name, 'whole'));
    }
    if (form && !state) {
      await atHeight(narrowest.height - KEYBOARD_HEIGHT, async () => {
        await page.locator('input:visible, textarea:visible').last().scrollIntoViewIfNeeded();
        await check(name, 'keyboard', layoutFaults);
      });
    }
  }

  return { page, t, faults, inspect };
}
