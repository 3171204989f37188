import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

// The headless shell draws no windows of its own, which halves the work of a test.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export const findProgram = (names) =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => names.map((name) => path.join(folder, name)))
    .find(existsSync);

export const chromiumPath = process.env.CHROMIUM_PATH ?? findProgram(NAMES);

export const launchChromium = (args = []) =>
  chromium.launch({ executablePath: chromiumPath, args });
