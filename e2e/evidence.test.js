import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { withdrawDocument } from '../server/core/evidence/withdraw.js';
import { acceptAnswer, rejectAnswer } from '../server/requests/review.js';
import { addDocuments, pdfSaying, skuByCode } from '../server/testing/documents.js';
import {
  cap,
  newSupplier,
  postAnswer,
  skuWith,
  workspaceWithCap,
} from '../server/testing/requests.js';
import { documentRow, inDialog, openDocument, receive, shareButton } from './support/documents.js';
import {
  appInstalled,
  button,
  describeInBrowser,
  openTab,
  screenshots,
  see,
} from './support/index.js';
import { portfolioStored } from './support/stored.js';

const NOW = '2027-06-15T09:00:00Z';
const REVIEWER = { name: 'Reviewer', email: 'reviewer@example.com' };
const BREACH = 'Heavy metals, sum of all four: 140 mg/kg. The limit in Article 5(4) is 100 mg/kg.';

const within = (page, testId, text) =>
  page.getByTestId(testId).filter({ visible: true }).getByText(text).first().waitFor();

const assertAbsent = async (page, text) =>
  assert.equal(await page.getByText(text).filter({ visible: true }).count(), 0);

/** The screen must pass `check` with the server, and again after a restart without it. */
async function onlineAndOffline(page, check) {
  await check();
  await Promise.all([appInstalled(page), portfolioStored(page)]);
  await page.context().setOffline(true);
  await page.reload();
  await see(page, /^Offline/);
  await check();
  await page.context().setOffline(false);
}

const bareCap = (more) => cap(newSupplier(), { missingFields: [], ...more });
const report = (more) => ({ kind: 'substance', issued_at: '2022-03-01', ...more });
const doc = (issuedOn, more) => ({
  sku_code: 'S1',
  kind: 'doc',
  issued_at: issuedOn,
  says: `Issued on ${issuedOn}`,
  ...more,
});

describeInBrowser('evidence', ({ server, open }) => {
  beforeEach(() => server.setClock(NOW));

  const openSku = async (user, code, options) =>
    open(user, {
      path: `sku/${(await skuByCode(user, code)).id}`,
      serviceWorkers: 'allow',
      ...options,
    });
  const review = ({ workspaceId }, more) => ({ workspaceId, by: REVIEWER, ...more });

  it('finds the gaps of a pack that is only typed as issued, and can ask about them', async () => {
    const user = await server.workspace([skuWith('S1', [bareCap()], { foodContact: true })]);
    const page = await openSku(user, 'S1');
    await onlineAndOffline(page, async () => {
      await within(page, 'sku-summary', 'Marked as issued, but no file is on record');
      await within(page, 'component', 'Missing: heavy metals and PFAS');
    });
    await screenshots(page, 'evidence-bare');
    await button(page, 'Ask supplier').last().click();
    await button(page, 'Send request').click();
    await see(page, 'Heavy metals, PFAS');

    await page.goto('./');
    await page.getByTestId('level').getByText('0%', { exact: true }).waitFor();
    await page.goto('./portfolio?show=doc-file-missing');
    await button(page, 'Remove filter: DoC has no file').waitFor();
    for (const text of ['No DoC file', 'Has gaps']) await within(page, 'sku-row', text);
  });

  it('calls declarations that have ended expired, and asks before sharing one', async () => {
    const user = await server.workspace([skuWith('S1', [bareCap()])]);
    await addDocuments(server, user, [
      report({ sku_code: 'S1', title: 'Resin', says: 'Resin', valid_until: '2023-12-31' }),
      report({ sku_code: 'S1', title: 'Inks', says: 'Inks', valid_until: '2026-05-31' }),
    ]);
    const page = await openSku(user, 'S1');
    await onlineAndOffline(page, async () => {
      await documentRow(page, /Resin.*Ended on 31 Dec 2023.*Expired/).waitFor();
      await documentRow(page, /Inks.*Ended on 31 May 2026.*Expired/).waitFor();
      await within(page, 'documents-substance', 'No declaration in force for: heavy metals');
      await assertAbsent(page, /^Current($| as of)/);
    });
    await documentRow(page, 'Resin').scrollIntoViewIfNeeded();
    await screenshots(page, 'evidence-ended');
    await shareButton(page, 'Inks').click();
    assert.match((await receive(page, inDialog(page, 'Share anyway'))).name, /_EXPIRED\.pdf$/);
  });

  it('shows a statement filed for a part on each SKU with it, found by its supplier', async () => {
    const part = bareCap();
    const user = await server.workspace([skuWith('S1', [part]), skuWith('S2', [part])]);
    await addDocuments(server, user, [
      report({ supplier: 'Capsula Srl', part_code: 'C-28', title: 'Mailed statement' }),
    ]);
    const page = await openSku(user, 'S2');
    await onlineAndOffline(page, async () => {
      await documentRow(page, /Mailed statement.*Covers only: Cap.*Current/).waitFor();
      await button(page, 'Ask about this part').waitFor();
      await assertAbsent(page, /^(Gap|Missing:|No declaration)/);
    });

    await page.context().setOffline(true);
    await page.goto('./portfolio');
    await page.getByRole('searchbox').fill('capsula c-28');
    await within(page, 'sku-row', 'Found by: Capsula Srl · C-28');
    assert.equal(await page.getByTestId('sku-row').count(), 2);
    await assertAbsent(page, 'Has gaps');
  });

  it('keeps a rejected 140 mg/kg in red on Home, the list, the SKU and the pack', async () => {
    const { admin, ask } = await workspaceWithCap(server, { skus: 2 });
    const { id, answerUrl } = (await ask()).body;
    await postAnswer(answerUrl, { heavy_metals: '140' });
    await rejectAnswer(server.context, id, review(admin, { reason: 'Too high' }));
    await addDocuments(server, admin, [report({ sku_code: 'S1, S2' })]);

    const page = await open(admin, { serviceWorkers: 'allow' });
    const alarm = page.getByRole('button', { name: /beyond an Article 5 limit/ });
    await onlineAndOffline(page, () => alarm.waitFor());
    await alarm.click();
    await button(page, 'Remove filter: Beyond a legal limit').waitFor();
    await screenshots(page, 'evidence-list');
    await onlineAndOffline(page, () => within(page, 'sku-row', BREACH));

    await page.getByTestId('sku-row').first().click();
    await onlineAndOffline(page, async () => {
      await page.getByRole('alert').getByText(BREACH).waitFor();
      await within(page, 'result', 'Beyond the limit');
    });
    await screenshots(page, 'evidence-breach');
    await button(page, 'Open the answer').click();
    await see(page, 'Rejecting an answer does not clear a result beyond a limit.');
    await button(page, 'Back').click();
    await page.getByRole('button', { name: /^Evidence pack/ }).click();
    await page.getByRole('button', { name: /Bottle S1.*beyond .*limit/ }).waitFor();
    await assertAbsent(page, 'Nothing missing');
    await screenshots(page, 'evidence-pack', ['phone']);
  });

  it('shows a renewed DoC as current, and the old one as expired once that is withdrawn', async () => {
    const user = await server.workspace([skuWith('S1', [], { docValidUntil: '2027-01-31' })]);
    await addDocuments(server, user, [doc('2026-02-01')]);
    await addDocuments(server, user, [doc('2027-06-01')]);
    const page = await openSku(user, 'S1');
    const renewal = await receive(page, shareButton(page, 'Version 2'));
    assert.doesNotMatch(renewal.name, /EXPIRED/);
    await onlineAndOffline(page, async () => {
      await within(page, 'sku-summary', 'DoC issued');
      await documentRow(page, /Version 2.*Current/).waitFor();
    });

    const { id } = (await skuByCode(user, 'S1')).documents.find(({ version }) => version === 2);
    await withdrawDocument(server.context, id, review(user));
    await page.reload();
    await onlineAndOffline(page, async () => {
      await within(page, 'sku-summary', 'DoC expired');
      await documentRow(page, /Version 1.*Ended on 31 Jan 2027.*Expired/).waitFor();
      await assertAbsent(page, /^Current($| as of)/);
    });
  });

  it('marks a file under a draft state as not issued, and asks before sharing it', async () => {
    const user = await server.workspace([skuWith('S1', [])]);
    await addDocuments(server, user, [doc('2027-06-01')]);
    await server.save(user.workspaceId, [skuWith('S1', [], { docState: 'draft' })]);
    const page = await openSku(user, 'S1', { serviceWorkers: 'block' });
    await openDocument(page, 'Not issued');
    await see(page, 'This Declaration of Conformity is not marked as issued.');
    await button(page, 'Share').click();
    await see(page, 'Share a declaration that is not issued?');
    assert.match((await receive(page, inDialog(page, 'Share anyway'))).name, /_NOT-ISSUED\.pdf$/);
  });

  it('shows a waiver with its reason on the request, the SKU and its history', async () => {
    const part = { missingFields: ['weight'] };
    const { admin, ask } = await workspaceWithCap(server, { part });
    const { id, answerUrl } = (await ask()).body;
    const inputs = {
      heavy_metals: '<5',
      'weight-excuse': 'not_applicable',
      'weight-reason': 'Weighed with the bottle',
    };
    await postAnswer(answerUrl, inputs, { 'Lab.pdf': await pdfSaying('Lab report') });
    const page = await open(admin, { path: `requests/${id}` });
    await see(page, 'This plainly applies to the part');
    await acceptAnswer(server.context, id, review(admin, { override: true, reason: 'Checked' }));
    await page.reload();
    await see(page, 'Not applicable: Weighed with the bottle');
    await see(page, 'Reviewed by Reviewer (reviewer@example.com)');
    await screenshots(page, 'evidence-waiver-request');

    const { documents } = await skuByCode(admin, 'S1');
    await button(page, 'Open the SKU').click();
    const results = page.getByTestId('result');
    await results.filter({ hasText: /Weight.*Waiver.*Weighed with the bottle/ }).waitFor();
    await results.filter({ hasText: /In force.*< 5 mg\/kg.*Accepted by Reviewer/ }).waitFor();
    await screenshots(page, 'evidence-waiver');
    await openTab(page, 'History');
    await see(page, 'Waiver for Weight: Weighed with the bottle');
    await assertAbsent(page, /supplied/i);
    await screenshots(page, 'evidence-history', ['phone']);

    await withdrawDocument(server.context, documents[0].id, review(admin));
    await page.goto(`./requests/${id}`);
    await see(page, 'Withdrawn');
    assert.equal(await page.getByRole('button', { name: /Lab\.pdf/ }).count(), 0);
  });

  it('prefills what is lapsing, and reopens the gap at midnight with no network', async () => {
    const time = '2027-06-30T21:50:00Z';
    await server.setClock(time);
    const user = await server.workspace([skuWith('S1', [bareCap()])]);
    await addDocuments(server, user, [
      report({ sku_code: 'S1', component: 'Cap', title: 'Resin', valid_until: '2027-06-30' }),
    ]);
    const page = await open(user, {
      path: 'portfolio?show=evidence-lapsing',
      timezoneId: 'America/New_York',
      prepare: (device) => device.clock.install({ time }),
    });
    await page.getByTestId('sku-row').getByText('Evidence ends 30 Jun 2027').click();
    await documentRow(page, /Current.*Last day today/).waitFor();
    await within(page, 'component', 'Evidence ends soon, first on 30 Jun 2027: heavy metals');
    await button(page, 'Ask supplier').last().click();
    await page.getByRole('checkbox', { name: 'Heavy metals', checked: true }).waitFor();
    await see(page, 'Evidence ends within 30 days: heavy metals.');
    await screenshots(page, 'evidence-ask-lapsing', ['phone']);
    await button(page, 'Back').click();

    await page.context().setOffline(true);
    await page.clock.fastForward('11:00');
    await documentRow(page, /Ended on 30 Jun 2027.*Expired/).waitFor();
    await within(page, 'component', 'Missing: heavy metals');
    await within(page, 'findings', 'Something has expired since this list was made');
    await button(page, 'Back').click();
    await within(page, 'sku-row', 'Evidence ended 30 Jun 2027');

    await server.setClock('2027-06-30T22:01:00Z');
    await page.context().setOffline(false);
    await page.goto(`./sku/${(await skuByCode(user, 'S1')).id}?tab=history`);
    await see(page, 'Evidence expired');
  });

  it('asks about a part with no gap, for any field', async () => {
    const user = await server.workspace([skuWith('S1', [bareCap()])]);
    await addDocuments(server, user, [report({ sku_code: 'S1' })]);
    const page = await openSku(user, 'S1', { serviceWorkers: 'block' });
    await button(page, 'Ask about this part').click();
    await button(page, 'Send request').click();
    await see(page, 'Choose at least one.');
    await page.getByRole('checkbox', { name: 'Recycled content' }).click();
    await screenshots(page, 'evidence-ask-any');
    await button(page, 'Send request').click();
    await see(page, '14 days left');
    await assertAbsent(page, 'No longer needed');
    assert.deepEqual((await user.all('/supplier-requests'))[0].fields, ['recycled_content']);
  });

  it('says that evidence awaits confirmation after a part’s material changes', async () => {
    const part = bareCap({ partCode: null });
    const user = await server.workspace([skuWith('S1', [part])]);
    await addDocuments(server, user, [report({ sku_code: 'S1', component: 'Cap' })]);
    await server.save(user.workspaceId, [skuWith('S1', [{ ...part, material: 'PVC' }])]);
    const page = await openSku(user, 'S1', { serviceWorkers: 'block' });
    await documentRow(page, /material has changed.*To be confirmed/).waitFor();
    await within(page, 'component', 'Missing: heavy metals');
  });
});
