import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { PASSWORD } from '../server/testing/client.js';
import { spawnServer } from '../server/testing/command.js';
import { pdfSaying } from '../server/testing/documents.js';
import { linkIn, startMailServer } from '../server/testing/mail-server.js';
import { needsSamples, samplesDir, skipWithout } from '../server/testing/needs.js';
import { useServer } from '../server/testing/server.js';
import { createStorage } from '../server/testing/storage.js';
import { until } from '../server/testing/until.js';
import { websiteLinkIn } from '../server/testing/website.js';
import { addWebsiteScenes } from './screens/website-scenes.js';
import { inspectWebsitePage, sweepWebsite } from './screens/website-sweep.js';
import { chromiumPath, launchChromium } from './support/chromium.js';
import { button, openDevice, see, shown, signIn } from './support/index.js';

const skip = skipWithout(chromiumPath, 'Chromium on the PATH or at CHROMIUM_PATH');

const menu = (page, name) =>
  page.getByRole('navigation', { name: 'Workspace' }).getByText(name).click();
const upload = (name, buffer) => ({ name, buffer, mimeType: 'application/octet-stream' });

async function importFile(page, kind, file, columns = {}) {
  await menu(page, 'Import');
  await page.locator(`form[action*="/new/${kind}"] [type=file]`).setInputFiles(file);
  await page.locator(`form[action*="/new/${kind}"] button`).click();
  for (const [ours, theirs] of Object.entries(columns))
    await page.getByLabel(ours, { exact: true }).selectOption(theirs);
  await button(page, 'Show what will change').click();
  await button(page, 'Import now').click();
  await see(page, 'File imported');
}

describe('the website, from an empty server', { skip: skip || needsSamples().skip }, () => {
  const problems = [];
  let storage, inbox, server, browser;
  before(async () => {
    [storage, inbox, browser] = await Promise.all([
      createStorage(),
      startMailServer(),
      launchChromium(),
    ]);
    server = await spawnServer({
      env: { ...storage.env, SMTP_URL: inbox.url, LOG_LEVEL: 'error' },
    });
  });
  after(async () => {
    await Promise.all([browser.close(), server.stop(), inbox.close()]);
    await storage.remove();
  });
  const device = (size) => openDevice(browser, server.url, { size, problems });

  it('takes a company to a higher level with no other command', async () => {
    await until(() => websiteLinkIn(server.output()));
    const site = await device('tablet');
    await site.goto(websiteLinkIn(server.output()));
    assert.deepEqual(await inspectWebsitePage(site, 'setup', { widths: [1024] }), []);
    await site.getByLabel('Company name').focus();
    for (const text of ['Corner Brands', 'Compliance lead', 'lead@corner.example', PASSWORD]) {
      await site.keyboard.type(text);
      await site.keyboard.press('Tab');
    }
    await site.keyboard.press('Enter');
    await see(site, 'Start with your SKUs');

    await importFile(
      site,
      'skus',
      path.join(samplesDir, 'portfolio/packagings-mousquetaires.csv'),
      {
        'SKU code *': 'GTIN',
        'Barcode (GTIN)': 'GTIN',
        'SKU name': 'Nom produit',
        Component: "Type d'emballage",
        Material: 'Matériau',
        'Weight in grams': 'Poids unitaire vide en gramme',
        'Quantity in a pack': 'Nombre d’unités de composants',
        'Share of the weight': '% en poids',
      },
    );
    const suppliers = 'Lieferant;E-Mail\nPapeterie;quality@papeterie.example\n';
    await importFile(site, 'suppliers', upload('suppliers.csv', Buffer.from(suppliers)), {
      'Supplier *': 'Lieferant',
      'Supplier’s email': 'E-Mail',
    });

    const code = '3250390017165';
    await menu(site, 'Documents');
    const names = [`${code} DoC 2026-07-01.pdf`, 'scan.pdf'];
    const papers = await Promise.all(
      names.map(async (name) => upload(name, await pdfSaying(name))),
    );
    await site.getByLabel('Drop files here').setInputFiles(papers);
    await button(site, 'Upload and match').click();
    const scan = site.getByRole('group', { name: 'scan.pdf' });
    await scan.getByLabel('Kind').selectOption('substance');
    await scan.getByLabel('SKU code').fill(code);
    await scan.getByText('More details').click();
    await scan.getByLabel('Component').fill('Film / Enveloppage / Feuille / Housse');
    await button(site, 'Show what will change').click();
    await button(site, 'File now').click();
    await see(site, 'Documents filed');

    await menu(site, 'People');
    const colleague = { email: 'sourcing@corner.example', password: 'their own password' };
    await site.getByLabel('Email').fill(colleague.email);
    await button(site, 'Send the invitation').click();
    const app = await device('phone');
    await app.goto(websiteLinkIn((await inbox.mailTo(colleague.email)).text));
    await app.getByLabel('Your name').fill('Sourcing lead');
    await app.getByLabel('New password').fill(colleague.password);
    await button(app, 'Accept the invitation').click();
    await app.getByText('Open the app in this browser').click();
    await signIn(app, colleague);
    await see(app, /^0 of [\d,]+/);

    await menu(site, 'SKUs');
    await site.getByLabel('Code, name or barcode').fill(code);
    await button(site, 'Search').click();
    await site.waitForURL('**/skus?q=*');
    await site.getByRole('link', { name: code }).click();
    await see(site, 'DoC issued');
    const skuInApp = `./sku/${site.url().split('/').at(-1)}`;
    await app.goto(skuInApp);
    await app
      .getByRole('button', { name: /^Ask supplier/ })
      .first()
      .click();
    await see(app, 'Étui / Fourreau');
    await app.getByText('Choose a supplier').first().click();
    await app.getByText('Papeterie').first().click();
    await button(app, 'Send request').click();

    const supplier = await device('phone');
    await supplier.goto(linkIn(await inbox.mailTo('quality@papeterie.example')));
    const values = {
      heavy_metals: '12',
      pfas_single: '<10',
      pfas_sum: '<100',
      pfas_total: '4',
      name: 'Lab',
    };
    for (const [name, value] of Object.entries(values))
      await supplier.fill(`[name=${name}]`, value);
    await supplier.getByLabel('Attach evidence files').setInputFiles(papers[1]);
    await button(supplier, 'Send answer').click();
    await see(supplier, 'Your answer was received');

    await app.goto(skuInApp);
    await shown(app, 'Do this on the website').click();
    await see(app, 'Limit: 100 mg/kg');
    await button(app, 'Accept').click();
    await see(app, 'Answer accepted');
    await app.goto('./');
    await see(app, /^1 of [\d,]+/);
    assert.deepEqual(problems, []);
  });
});

describe('every page of the website, on a small phone with large German text', { skip }, () => {
  const server = useServer();
  let browser;
  before(async () => (browser = await launchChromium()));
  after(() => browser.close());

  it('has no fault of layout or access', async () => {
    const hardest = { language: 'de', textScale: 2, widths: [360] };
    const { faults } = await sweepWebsite(browser, server, await addWebsiteScenes(server), hardest);
    assert.equal(faults.length, 0, faults.join('\n'));
  });
});
