import assert from 'node:assert/strict';
import { after, afterEach, before, describe } from 'node:test';
import { skipWithout } from '../../server/testing/needs.js';
import { useServer } from '../../server/testing/server.js';
import { chromiumPath, launchChromium } from './chromium.js';
import { openDevice, signIn } from './device.js';

export * from './device.js';

/**
 * Declares tests that drive the built app in Chromium against the real server, as
 * `suite({ server, open })`. `options` are `startServer`'s, plus Chromium's `args`.
 *
 * `open(user, { path, size, ...contextOptions })` gives a page on a new device, signed in as
 * `user` (`{ email, password }`) or at the sign-in screen when that is null. Devices are closed
 * after each test, which fails if a page had an error.
 */
export function describeInBrowser(name, suite, { args, ...options } = {}) {
  const skip = skipWithout(chromiumPath, 'Chromium on the PATH or at CHROMIUM_PATH');
  describe(name, { skip }, () => {
    const server = useServer(options);
    const problems = [];
    let browser;

    before(async () => (browser = await launchChromium(args)));
    after(() => browser.close());
    afterEach(async () => {
      await Promise.all(browser.contexts().map((context) => context.close()));
      assert.deepEqual(problems.splice(0), []);
    });

    async function open(user, { path = '', host = '127.0.0.1', prepare, ...device } = {}) {
      const url = server.url.replace('127.0.0.1', host);
      const page = await openDevice(browser, url, { ...device, problems });
      await prepare?.(page);
      await page.goto(`./${path.replace(/^\//, '')}`);
      if (user) await signIn(page, user);
      return page;
    }

    suite({ server, open });
  });
}
