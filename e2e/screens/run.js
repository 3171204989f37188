// Checks every screen at each size, scheme, text size and state, and saves the pictures.
// npm run screens -- FOLDER [PASS...]
import { mkdirSync } from 'node:fs';
import { startServer } from '../../server/testing/server.js';
import { launchChromium } from '../support/chromium.js';
import { addCompany } from './company.js';
import { CAMERA, sweep } from './sweep.js';
import { addWebsiteScenes } from './website-scenes.js';
import { sweepWebsite } from './website-sweep.js';

const PASSES = {
  sizes: { language: 'en', widths: [360, 390, 820, 1200], schemes: ['light', 'dark'] },
  large: { language: 'en', widths: [360, 820], textScale: 2 },
  german: { language: 'de', widths: [360] },
  'german-large': { language: 'de', widths: [360], textScale: 2 },
  polish: { language: 'pl', widths: [360] },
  website: { language: 'en', widths: [360, 820, 1200], isWebsite: true },
  'website-large': { language: 'de', widths: [360], textScale: 2, isWebsite: true },
  ...Object.fromEntries(
    ['empty', 'loading', 'error', 'offline'].map((state) => [
      state,
      { language: 'en', widths: [360], state },
    ]),
  ),
};

const [folder, ...named] = process.argv.slice(2);
if (!folder || named.some((name) => !PASSES[name])) {
  console.error(`Give a folder for the pictures, then any of: ${Object.keys(PASSES).join(', ')}`);
  process.exit(1);
}
mkdirSync(folder, { recursive: true });

const server = await startServer();
const browser = await launchChromium(CAMERA);
try {
  const company = await addCompany(server);
  for (const name of named.length > 0 ? named : Object.keys(PASSES)) {
    const { isWebsite, ...pass } = { ...PASSES[name], folder };
    const { faults } = await (isWebsite
      ? sweepWebsite(browser, server, await addWebsiteScenes(server), pass)
      : sweep(browser, server, company, pass));
    console.log([`${name}: ${faults.length} faults`, ...faults].join('\n  '));
    if (faults.length > 0) process.exitCode = 1;
  }
} finally {
  await browser.close();
  await server.close();
}
