import assert from 'node:assert/strict';
import { it } from 'node:test';
import { withdrawDocument } from '../server/core/evidence/withdraw.js';
import { createLink, revokeLink } from '../server/links/manage.js';
import { addDocuments } from '../server/testing/documents.js';
import { packPath, unzip } from '../server/testing/packs.js';
import { declaration, inDialog, JAR, receive, stock } from './support/documents.js';
import { button, describeInBrowser, screenshots, see, shown } from './support/index.js';

const FIRST = declaration('First issue', '2027-01-10');
const DOSSIER = { sku_code: JAR.code, kind: 'dossier', says: 'Drawings' };

describeInBrowser('packs and customer links', ({ server, open }) => {
  const openPreview = (user, sku) => open(user, { path: `evidence-pack?skus=${sku.id}` });

  it('gives a customer only the DoCs of 40 pasted codes, and the same bytes after a renewal', async () => {
    const skus = Array.from({ length: 45 }, (_, n) => ({ code: `JAR-${100 + n}`, name: 'Jar' }));
    const codes = skus.map(({ code }) => code);
    const rows = ['doc', 'dossier', 'substance'].map((kind) => ({
      sku_code: codes.join(),
      kind,
      issued_at: '2027-01-10',
    }));
    const { user } = await stock(server, rows, skus);
    const page = await open(user, { path: 'portfolio' });
    await page.getByRole('searchbox').fill(codes.slice(0, 40).join(' '));
    await button(page, 'Select SKUs').click();
    await button(page, 'Select all 40').click();
    await button(page, 'Evidence pack').click();
    await see(page, '40 documents');
    await screenshots(page, 'pack-customer');
    const sent = await receive(page, button(page, 'Share the pack'));
    const paths = [...(await unzip(sent.bytes)).keys()].slice(4);
    assert.deepEqual(
      paths,
      codes.slice(0, 40).map((code) => `${code}/${code}_Declaration-of-Conformity_v1.pdf`),
    );

    await addDocuments(server, user, [
      { ...rows[0], sku_code: 'JAR-107', issued_at: '2027-06-01' },
    ]);
    await page.goto(`${server.url}/app/reports`);
    await shown(page, 'Packs handed out').click();
    await page.getByTestId('pack').waitFor();
    await screenshots(page, 'packs');
    await page.getByTestId('pack').click();
    await see(page, '1 SKU has changed since');
    await see(page, 'Replaced: Declaration of Conformity · Version 1');
    await screenshots(page, 'pack-record');
    await button(page, 'Share this pack again').click();
    assert.deepEqual((await receive(page, inDialog(page, 'Share anyway'))).bytes, sent.bytes);
  });

  it('says that an authority’s pack is confidential, and what changed while it asked', async () => {
    const { user, sku } = await stock(server, [FIRST, DOSSIER]);
    const page = await openPreview(user, sku);
    await page.getByRole('radio', { name: /^Someone else/ }).click();
    await page.getByRole('checkbox', { name: 'Technical dossier' }).click();
    await see(page, '2 documents');
    await screenshots(page, 'pack-choice');
    await page.getByRole('radio', { name: /^An authority/ }).click();
    await button(page, 'Share the pack').click();
    await see(page, 'Share confidential papers?');

    await withdrawDocument(server.context, sku.documents[0].id);
    await inDialog(page, 'Share anyway').click();
    await see(page, 'The pack has changed since you opened it');
    await see(page.getByRole('dialog'), 'Withdrawn: Declaration of Conformity');
    await screenshots(page, 'pack-changed');
    assert.deepEqual(await user.all('/packs'), []);
    const { bytes } = await receive(page, inDialog(page, 'Share it as it is now'));
    assert.match([...(await unzip(bytes)).keys()].slice(4).join(), /^[^,]*Dossier[^,]*$/);
  });

  it('asks before an expired DoC goes to a customer', async () => {
    const { user, sku } = await stock(server, [{ ...FIRST, valid_until: '2027-05-31' }]);
    const page = await openPreview(user, sku);
    await button(page, 'Share the pack').click();
    await see(page.getByRole('dialog'), 'not in force for: SKU-1042');
    const { bytes } = await receive(page, inDialog(page, 'Share anyway'));
    assert.ok(bytes.includes('_EXPIRED.pdf'));
  });

  it('shows a pack in the history, but not to a viewer', async () => {
    const { user, sku } = await stock(server, [FIRST]);
    await user.get(packPath([sku]));
    const path = `sku/${sku.id}?tab=history`;
    const page = await open(user, { path });
    await see(page, 'Shared in an evidence pack');
    await screenshots(page, 'pack-history');
    await button(page, 'Open the pack').click();
    await see(page, 'Its documents haven’t changed since.');

    const viewer = await open(await server.member(user.workspaceId, 'viewer'), { path });
    await see(viewer, 'Document filed');
    assert.equal(await viewer.getByText('Shared in an evidence pack').count(), 0);
  });

  it('shares a link that gives its DoC, and never one that has been revoked meanwhile', async () => {
    const { user } = await stock(server, [FIRST]);
    const scope = { workspaceId: user.workspaceId };
    const fields = { skuCodes: [JAR.code, 'SKU-2001'], contactEmail: 'buyer@example.com' };
    const link = await createLink(server.context, { name: 'Northern Stores', ...fields }, scope);
    const page = await open(user, { path: 'links' });
    await page.evaluate(() => void (navigator.share = async ({ url }) => (window.shared = url)));
    const share = button(page, 'Share the link: Northern Stores');
    await share.click();
    assert.equal(await (await page.waitForFunction(() => window.shared)).jsonValue(), link.url);
    await screenshots(page, 'links');

    const customer = await page.context().newPage();
    await customer.goto(link.url);
    await screenshots(customer, 'customer-page');
    const file = await receive(customer, customer.getByRole('link', { name: /^Declaration/ }));
    assert.equal(file.name, 'SKU-1042_Declaration-of-Conformity_v1_de.pdf');

    await revokeLink(server.context, link.id, scope);
    await share.click();
    await see(page, 'This link has ended or been revoked.');
    assert.equal((await customer.reload()).status(), 404);
  });
});
