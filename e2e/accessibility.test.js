import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, before, describe, it } from 'node:test';
import { skipWithout } from '../server/testing/needs.js';
import { useServer } from '../server/testing/server.js';
import { addCompany } from './screens/company.js';
import { CAMERA, sweep } from './screens/sweep.js';
import { chromiumPath, launchChromium } from './support/chromium.js';

const MAIN_SCENES = [
  'sign-in',
  'home',
  'why',
  'action-plan',
  'deadlines',
  'portfolio',
  'filters',
  'scanner',
  'sku',
  'sku-history',
  'viewer',
  'share-question',
  'evidence-pack',
  'storage',
  'more',
];

// The hardest case for layout. `npm run screens` takes every other size, language and state.
const HARDEST = {
  language: 'de',
  textScale: 2,
  widths: [360],
  schemes: ['light', 'dark'],
  inEveryScheme: (scene) => MAIN_SCENES.includes(scene),
};

const routes = readdirSync(new URL('../mobile/app', import.meta.url), { recursive: true })
  .filter((file) => file.endsWith('.jsx') && !/_layout|\+not-found/.test(file))
  .map((file) => file.replace(/\(\w+\)\/|\/?index\b|\.jsx$/g, ''));

const skip = skipWithout(chromiumPath, 'Chromium on the PATH or at CHROMIUM_PATH');

describe('every screen, on a small phone with large German text', { skip }, () => {
  const server = useServer();
  let browser;
  before(async () => (browser = await launchChromium(CAMERA)));
  after(() => browser.close());

  it('is in the sweep, and has no fault of layout or access', async () => {
    const { faults, paths } = await sweep(browser, server, await addCompany(server), HARDEST);
    assert.equal(faults.length, 0, faults.join('\n'));

    const visited = (route) =>
      paths.some((path) => new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(path));
    const missed = routes.filter((route) => !visited(route));
    assert.deepEqual(missed, [], `Add a scene to e2e/screens/scenes.js for: ${missed}`);
  });
});
