import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { resolveResult } from '../core/evidence/review-part.js';
import { acceptAnswer } from '../requests/review.js';
import { holderOf, keyFor } from '../testing/backoffice.js';
import { addDocuments, pdfSaying, skuByCode } from '../testing/documents.js';
import { packPath, unzip } from '../testing/packs.js';
import { pdfText } from '../testing/pdf-text.js';
import { cap, newSupplier, postAnswer, skuWith } from '../testing/requests.js';
import { useServer } from '../testing/server.js';

const ALL_CLEAR = /No document is missing/;
const by = { name: 'Quality lead', email: 'lead@example.com' };

describe("a pack's own files", () => {
  const server = useServer();

  async function packOf(user, kinds, language = 'en') {
    const skus = await user.all('/skus');
    const { body } = await user.get(`${packPath(skus, kinds)}&language=${language}`);
    const files = await unzip(body);
    if (process.env.SCREENSHOTS_DIR) {
      const name = `index-${kinds ?? 'all'}-${skus.length}-SKUs-${language}.pdf`;
      await writeFile(`${process.env.SCREENSHOTS_DIR}/${name}`, files.get('index.pdf'));
    }
    return {
      paths: [...files.keys()],
      index: await pdfText(files.get('index.pdf')),
      missing: String(files.get('MISSING.txt')),
      manifest: JSON.parse(files.get('manifest.json')),
    };
  }

  test('name every DoC that is not in force, and give no all-clear beside a warning', async () => {
    const STATES = {
      'draft-only': { docState: 'draft' },
      expired: { docState: 'issued', docValidUntil: '2027-01-31' },
      'expired-without-file': { docState: 'expired' },
      'issued-with-draft': { docState: 'issued' },
      'issued-without-file': { docState: 'issued' },
      'never-issued': { docState: 'missing' },
      'not-issued': { docState: 'draft' },
    };
    const codes = Object.keys(STATES);
    const user = await server.workspace(codes.map((code) => ({ code, name: 'Jar' })));
    await addDocuments(server, user, [
      { sku_code: 'draft-only, issued-with-draft', kind: 'doc' },
      { sku_code: 'expired, not-issued', kind: 'doc', issued_at: '2026-01-01' },
    ]);
    await server.save(
      user.workspaceId,
      codes.map((code) => ({ code, ...STATES[code] })),
    );

    const { index, missing, manifest, paths } = await packOf(user, ['doc']);
    assert.deepEqual(
      manifest.warnings.map(({ skuCode, reason }) => [skuCode, reason]),
      codes.map((code) => [code, code]),
    );
    const frontPage = index.slice(0, index.indexOf(' · Jar')).replace(/- /g, '-');
    for (const code of codes) {
      assert.match(missing, new RegExp(`^${code}\tDeclaration of Conformity\t`, 'm'));
      assert.ok(frontPage.includes(`${code} Declaration of Conformity`), code);
    }
    assert.doesNotMatch(index + missing, ALL_CLEAR);
    assert.match(paths.join(), /_EXPIRED\.pdf,.*_NOT-ISSUED\.pdf/);
  });

  test("a customer's pack names no supplier, and two translations are equals", async () => {
    const user = await server.workspace([skuWith('S1', [cap(newSupplier())])]);
    const doc = (language, issued_at) => ({ sku_code: 'S1', kind: 'doc', language, issued_at });
    await addDocuments(server, user, [doc('en', '2026-01-01')]);
    await addDocuments(server, user, [doc('en', '2027-01-01'), doc('de', '2027-01-01')]);
    const { index, missing, manifest } = await packOf(user, ['doc']);
    assert.match(missing, ALL_CLEAR);
    assert.doesNotMatch(index + JSON.stringify(manifest), /Capsula|C-28|dossier|v\d · /);
  });

  test("an authority's Article 5 table shows each part's evidence, people, dates and flaws", async () => {
    const supplier = newSupplier();
    const names = ['Sound', 'Failing', 'Overridden', 'Waived', 'Mixed up', 'Lapsed', 'Bare'];
    const parts = names.map((name, n) => cap(supplier, { name, partCode: `P-${n}` }));
    const user = await server.workspace([skuWith('S1', parts), skuWith('S2', [])]);
    const { workspaceId } = user;
    const { components } = await skuByCode(user, 'S1');
    async function answer(name, inputs, review) {
      const { id: componentId, supplierId } = components.find((part) => part.name === name);
      const { body } = await user.post('/supplier-requests', { componentId, supplierId });
      await postAnswer(body.answerUrl, inputs, { 'lab.pdf': await pdfSaying(name) });
      if (review) await acceptAnswer(server.context, body.id, { workspaceId, by, ...review });
    }
    await answer('Sound', { heavy_metals: '<5' }, { validUntil: '2028-03-31' });
    await answer('Failing', { heavy_metals: '140' });
    await answer(
      'Overridden',
      { heavy_metals: '120' },
      { override: true, reason: 'Recycled glass' },
    );
    const waiver = { 'heavy_metals-excuse': 'not_applicable', 'heavy_metals-reason': 'Pure wood' };
    await answer('Waived', waiver, { override: true, reason: 'Agreed' });
    await answer('Mixed up', { heavy_metals: '900' });
    const mixUp = { kind: 'not_this_part', reason: 'Another sample', by };
    await resolveResult(server.context, workspaceId, {
      skuCode: 'S1',
      component: 'Mixed up',
      ...mixUp,
    });
    const dated = { kind: 'substance', issued_at: '2026-01-01' };
    await addDocuments(server, user, [
      { ...dated, sku_code: 'S1', component: 'Lapsed', valid_until: '2027-01-31' },
      { ...dated, sku_code: 'S2' },
    ]);

    const { index, manifest, missing } = await packOf(user);
    const standings = manifest.article5.map(({ part, rows }) => [
      part,
      rows.map((row) => row.standing).join(),
    ]);
    assert.deepEqual(standings, [
      ['Sound', 'current,current'],
      ['Failing', 'beyond_limit,missing'],
      ['Overridden', 'override,current'],
      ['Waived', 'waiver,missing'],
      ['Mixed up', 'not_this_part,missing'],
      ['Lapsed', 'expired,missing'],
      ['Bare', 'missing'],
      [null, 'current'],
    ]);
    assert.match(
      index,
      /<\s5\smg\/kg Given on 15 June 2027 by: Quality desk.*Accepted on 15 June 2027 by: Quality lead.*Until 31 March 2028/,
    );
    assert.match(index, /140\smg\/kg.*BEYOND THE LIMIT Limit: 100\smg\/kg/);
    assert.match(index, /OVERRIDE.*Recycled glass.*Pure wood.*WAIVER.*SET ASIDE.*Another sample/);
    assert.match(missing, /beyond a limit for: Failing\./);
    assert.doesNotMatch((await packOf(user, undefined, 'de')).index, /article5\.|packFlaws\./);
  });

  test('the Article 5 table says when a result proves nothing, or was for another material', async () => {
    const user = await server.workspace();
    const office = holderOf(server, await keyFor(server, user));
    const row = (component, more) => ({ sku_code: 'S1', sku_name: 'Jar', component, ...more });
    const vague = row('Vague', { material: 'PP', heavy_metals: '<200' });
    await office.put('/skus', { rows: [vague, row('Reworded', { material: 'PP' })] });
    const declaration = { kind: 'substance', issued_at: '2026-01-01', component: 'Reworded' };
    await addDocuments(server, user, [{ sku_code: 'S1', ...declaration }]);
    await office.put('/skus', { rows: [vague, row('Reworded', { material: 'PVC' })] });

    const { manifest, missing, paths } = await packOf(user);
    const standings = manifest.article5.map(({ rows }) => rows[0].standing);
    assert.deepEqual(standings, ['unproven', 'unconfirmed']);
    assert.match(paths.join(), /Reworded_v1_UNCONFIRMED\.pdf/);
    assert.doesNotMatch(missing, ALL_CLEAR);
  });
});
