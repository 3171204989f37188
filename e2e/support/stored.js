import { setTimeout } from 'node:timers/promises';
import { storedText } from './device.js';

/** Waits until what the page has stored, as one text, passes the test. */
export async function untilStored(page, holds, tries = 300) {
  if (holds(await storedText(page))) return;
  if (tries === 0) throw new Error(`Never stored: ${holds}`);
  await setTimeout(100);
  await untilStored(page, holds, tries - 1);
}

/** The portfolio's token is the last thing that a sync stores. */
export const portfolioStored = (page) => untilStored(page, (text) => text.includes('syncToken'));
