import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addDocuments, pdfSaying } from '../server/testing/documents.js';
import { pdfText } from '../server/testing/pdf-text.js';
import {
  declaration,
  documentRow,
  inDialog,
  JAR,
  openDocument,
  receive,
  shareButton,
  stock,
  TRAY,
} from './support/documents.js';
import { button, describeInBrowser, openTab, screenshots, see } from './support/index.js';

const FIRST = declaration('First issue', '2027-01-10');
const SECOND = declaration('Second issue', '2027-05-02');
const DOSSIER = { sku_code: JAR.code, kind: 'dossier', says: 'Drawings' };
const PASSPORT = {
  sku_code: JAR.code,
  kind: 'dpp',
  file: 'passport.json',
  content: JSON.stringify({ name: 'Honey jar', weight: { value: 180, unit: 'GRM' } }),
};

describeInBrowser('sharing', ({ server, open }) => {
  const openSku = async (rows, skus) => {
    const { user, sku } = await stock(server, rows, skus);
    return { user, sku, page: await open(user, { path: `sku/${sku.id}?tab=documents` }) };
  };

  it('sends a current DoC at one tap, byte for byte, under a readable name', async () => {
    const { page } = await openSku([FIRST]);
    assert.deepEqual(await receive(page, shareButton(page, 'Version 1')), {
      name: 'SKU-1042_Declaration-of-Conformity_v1_de.pdf',
      bytes: await pdfSaying(FIRST.says),
    });
    await documentRow(page, 'On this device').waitFor();
  });

  it('uses the browser’s share sheet where it has one', async () => {
    const { page } = await openSku([FIRST]);
    await page.evaluate(() => {
      navigator.canShare = () => true;
      navigator.share = async ({ files: [{ name, type, size }] }) =>
        (window.shared = { name, type, size });
    });
    await shareButton(page, 'Version 1').click();
    assert.deepEqual(await (await page.waitForFunction(() => window.shared)).jsonValue(), {
      name: 'SKU-1042_Declaration-of-Conformity_v1_de.pdf',
      type: 'application/pdf',
      size: (await pdfSaying(FIRST.says)).length,
    });
  });

  it('offers version 2 when the version 1 on the device has been replaced', async () => {
    const { user, page } = await openSku([FIRST]);
    await openDocument(page, 'Version 1');
    await see(page, FIRST.says);
    await addDocuments(server, user, [SECOND]);

    await button(page, 'Share').click();
    await see(page, 'Version 2 is the current one');
    await screenshots(page, 'share-newer', ['small', 'phone']);
    assert.deepEqual(await receive(page, inDialog(page, 'Share version 2')), {
      name: 'SKU-1042_Declaration-of-Conformity_v2_de.pdf',
      bytes: await pdfSaying(SECOND.says),
    });

    await see(page, 'This version is superseded.');
    await screenshots(page, 'viewer-superseded');
    await button(page, 'Share').click();
    const old = await receive(page, inDialog(page, 'Share version 1 anyway'));
    assert.deepEqual(old.bytes, await pdfSaying(FIRST.says));
    await button(page, 'Open the current version').click();
    await see(page, SECOND.says);
  });

  it('asks before an expired DoC, a draft or the dossier goes', async () => {
    const lapsed = { ...JAR, docValidUntil: '2027-05-31' };
    const { page } = await openSku([FIRST, declaration('Draft'), DOSSIER], [lapsed]);
    const downloads = [];
    page.on('download', (download) => downloads.push(download));
    for (const [row, question] of [
      ['Expired', 'Share an expired document?'],
      ['Draft', 'Share a draft?'],
      ['Current', 'Share a confidential document?'],
    ]) {
      await shareButton(page, row).click();
      await see(page, question);
      await inDialog(page, 'Cancel').click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    }
    assert.equal(downloads.length, 0);
  });

  it('refuses a version that was withdrawn after it was opened', async () => {
    const { sku, page } = await openSku([FIRST]);
    await openDocument(page, 'Version 1');
    await see(page, FIRST.says);
    await server.command(['document', 'withdraw', sku.documents[0].id]);
    await button(page, 'Share').click();
    await see(page, 'This version can’t be shared');
    await inDialog(page, 'Close').click();
    await see(page, 'It can no longer be read or shared.');
  });

  it('sends a passport as the original or as a readable PDF', async () => {
    const { page } = await openSku([PASSPORT]);
    await shareButton(page, 'Version 1').click();
    const original = await receive(page, inDialog(page, 'As the original JSON'));
    assert.equal(original.bytes.toString(), PASSPORT.content);

    await shareButton(page, 'Version 1').click();
    const readable = await receive(page, inDialog(page, 'As a readable PDF'));
    assert.match(readable.name, /^SKU-1042_Digital-Product-Passport_v1.*_readable\.pdf$/);
    assert.match(await pdfText(readable.bytes), /180\sg/);
  });

  it('sends one pack for a selection, after showing what it lacks', async () => {
    const { user } = await stock(server, [FIRST, SECOND, DOSSIER]);
    const page = await open(user);
    // The card brings the server's date, which names the pack.
    await page.getByTestId('next-step').waitFor();
    await openTab(page, 'Portfolio');
    await button(page, 'Select SKUs').click();
    await button(page, 'Select all 2').click();
    await screenshots(page, 'selection', ['small', 'phone']);
    await button(page, 'Evidence pack').click();
    await page.getByRole('radio', { name: /^An authority/ }).click();
    await see(page, '2 SKUs have evidence that is missing or not in force');
    await see(page, `${TRAY.code} · 0 documents`);
    await screenshots(page, 'evidence-pack');

    await button(page, 'Share the pack').click();
    const pack = await receive(page, inDialog(page, 'Share anyway'));
    assert.equal(pack.name, '2-SKUs_Evidence-Pack_2027-06-15.zip');
    for (const name of ['SHA256SUMS', '_v2_de.pdf']) assert.ok(pack.bytes.includes(name));
  });

  it('never hands over a pack that was cut short', async () => {
    const { page } = await openSku([FIRST]);
    await page.route('**/evidence-pack?sku=*', async (route) => {
      const whole = await (await route.fetch()).body();
      await route.fulfill({ body: whole.subarray(0, whole.length / 2) });
    });
    await page.getByRole('button', { name: 'Evidence pack' }).click();
    await button(page, 'Share the pack').click();
    await see(page, 'The file didn’t arrive intact');
  });
});
