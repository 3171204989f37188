// Back and drafts depend on what each browser restores, so these run in two. Playwright turns the
// back-forward cache off and cannot drive Debian's Firefox, which Puppeteer does over WebDriver BiDi.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { after, afterEach, before, describe, it } from 'node:test';
import puppeteer from 'puppeteer-core';
import { skipWithout } from '../server/testing/needs.js';
import { askedAboutRange } from '../server/testing/requests.js';
import { useServer } from '../server/testing/server.js';
import { until } from '../server/testing/until.js';
import { chromiumPath, findProgram } from './support/chromium.js';

const BROWSERS = {
  Chromium: { executablePath: chromiumPath, headless: 'shell', args: ['--no-sandbox'] },
  Firefox: {
    executablePath: process.env.FIREFOX_PATH ?? findProgram(['firefox-esr', 'firefox']),
    browser: 'firefox',
  },
};

/** The server, with its pages' scripts forbidden. Turning them off in Firefox stops its driver too. */
async function withoutScripts(serverUrl) {
  const proxy = createServer((asked, reply) => {
    const { method, headers } = asked;
    const passOn = (answer) => {
      const policy = { 'content-security-policy': "script-src 'none'" };
      answer.pipe(reply.writeHead(answer.statusCode, { ...answer.headers, ...policy }));
    };
    asked
      .pipe(request(serverUrl + asked.url, { method, headers }, passOn))
      .on('error', () => reply.destroy());
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  return { url: `http://127.0.0.1:${proxy.address().port}`, close: () => proxy.close() };
}

const press = (page, intent) =>
  Promise.all([page.waitForNavigation(), page.click(`button[value="${intent}"]`)]);

// A page that is being replaced cannot be read, so both of these try again.
const read = (page, ...reading) => page.evaluate(...reading).catch(() => null);
const see = (page, text) =>
  until(async () => (await read(page, () => document.body.innerText))?.includes(text));

const valuesOf = (page, name) =>
  read(page, (input) => new FormData(document.forms.answer).getAll(input), name);

for (const [name, options] of Object.entries(BROWSERS)) {
  const skip = skipWithout(options.executablePath, `${name} on the PATH`);
  describe(`the supplier's page in ${name}`, { skip }, () => {
    const server = useServer();
    const pages = [];
    let browser, scriptless;
    before(async () => {
      browser = await puppeteer.launch({ ...options, timeout: 120_000 });
      scriptless = await withoutScripts(server.url);
    });
    after(() => browser.close().finally(scriptless.close));
    afterEach(() => Promise.all(pages.splice(0).map((page) => page.close())));

    for (const scripts of [true, false]) {
      const mode = scripts ? 'with scripts' : 'without scripts';

      async function open(url) {
        const page = await browser.newPage();
        pages.push(page);
        await page.goto(scripts ? url : url.replace(server.url, scriptless.url));
        return page;
      }

      it(`carries nothing over to other parts after Back, ${mode}`, async () => {
        const { url, requests } = await askedAboutRange(server, 8, ['heavy_metals']);
        const page = await open(url);
        assert.equal(await page.$eval('#finder', ({ hidden }) => hidden), !scripts);
        for (const part of [3, 4, 5, 6, 7, 8]) await page.click(`[name=part][value="${part}"]`);
        await page.type('#heavy_metals', '12');
        await page.type('#name', 'Desk');
        await press(page, 'send');
        await see(page, '6 parts still need an answer');

        await page.evaluate(() => window.history.back());
        await until(async () => {
          const shown = await read(page, () => [window.location.search, document.readyState]);
          return shown && !shown[0].includes('done') && shown[1] === 'complete';
        });
        // With no script to renew it, a cached page stays as it was left: about the same two parts.
        if (scripts) await until(async () => (await valuesOf(page, 'part'))?.length === 6);
        await press(page, 'send');
        const answered = [...(await requests()).values()].filter(({ answer }) => answer);
        assert.deepEqual(answered.map(({ partCode }) => partCode).sort(), ['CAP-1', 'CAP-2']);
      });

      it(`keeps the drafts of two devices, ${mode}`, async () => {
        const { url } = await askedAboutRange(server, 2, ['heavy_metals']);
        const [phone, laptop] = [await open(url), await open(url)];
        await laptop.type('#heavy_metals', '12');
        await press(laptop, 'save');
        await phone.bringToFront();
        await phone.type('#comment', 'x');
        if (scripts) await see(phone, 'changes from another device');
        await press(phone, 'save');
        assert.deepEqual(
          [await valuesOf(phone, 'heavy_metals'), await valuesOf(phone, 'comment')],
          [['12'], ['x']],
        );
      });

      it(`keeps what was just typed across a change of language, ${mode}`, async () => {
        const page = await open(`${(await askedAboutRange(server, 1, ['pfas'])).url}?language=pl`);
        await page.type('#pfas_sum', '<10');
        await press(page, 'language');
        await see(page, 'Send answer');
        assert.deepEqual(await valuesOf(page, 'pfas_sum'), ['<10']);
      });
    }
  });
}
