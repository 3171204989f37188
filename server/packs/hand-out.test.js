import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sha256Of } from '../platform/zip.js';
import { addDocuments, pdfSaying } from '../testing/documents.js';
import { packPath, unzip } from '../testing/packs.js';
import { pdfText } from '../testing/pdf-text.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

describeOnBoth('the evidence pack', (engine) => {
  const server = useServer({ engine });
  const components = [{ name: 'Bottle' }, { name: 'Cap' }];

  test('it holds the current documents with checksums, and says what is expired or missing', async () => {
    const user = await server.workspace([
      { code: 'A', name: 'Lapsed', docState: 'issued', docValidUntil: '2027-01-31', components },
      { code: 'B', name: 'No file', docState: 'issued' },
    ]);
    await addDocuments(server, user, [
      { sku_code: 'A', kind: 'doc', says: 'Old', issued_at: '2026-01-01' },
      { sku_code: 'A', kind: 'doc', says: 'Current', issued_at: '2026-02-01' },
      { sku_code: 'A, B', kind: 'doc', says: 'Draft' },
      { sku_code: 'A', kind: 'dossier' },
      { sku_code: 'A', kind: 'substance', component: 'Cap' },
      { sku_code: 'B', kind: 'substance' },
    ]);
    const { body, headers } = await user.get(packPath(await user.all('/skus')));
    assert.match(headers.get('content-disposition'), /2-SKUs_Evidence-Pack_2027-06-15\.zip/);
    assert.equal(Number(headers.get('content-length')), body.length);
    const files = await unzip(body);
    const expired = 'A/A_Declaration-of-Conformity_v2_EXPIRED.pdf';
    assert.deepEqual(
      [...files.keys()],
      [
        ...['index.pdf', 'MISSING.txt', 'manifest.json', 'SHA256SUMS', expired],
        ...['A/A_Technical-Dossier_v1.pdf', 'A/A_Substance-Declaration_Cap_v1.pdf'],
        'B/B_Substance-Declaration_v1.pdf',
      ],
    );
    assert.deepEqual(files.get(expired), await pdfSaying('Current'));
    const checksums = [...files]
      .filter(([name]) => name !== 'SHA256SUMS')
      .map(([name, content]) => `${sha256Of(content)}  ${name}\n`);
    assert.equal(String(files.get('SHA256SUMS')), checksums.join(''));
    assert.deepEqual(JSON.parse(files.get('manifest.json')).missing, [
      { skuCode: 'A', kind: 'substance' },
      { skuCode: 'B', kind: 'doc' },
      { skuCode: 'B', kind: 'dossier' },
    ]);
    assert.match(String(files.get('MISSING.txt')), /by a declaration in force: Bottle/);
    assert.match(
      await pdfText(files.get('index.pdf')),
      /has expired for: A\..*only file is a draft.*EXPIRED/,
    );
    const french = await user.get(`${packPath(await user.all('/skus'))}&language=fr`);
    assert.match(String((await unzip(french.body)).get('MISSING.txt')), /^Documents manquants/);
  });

  test('codes and titles cannot escape their folder or overwrite one another', async () => {
    const codes = ['../x', 'x', 'X?', 'index.pdf', 'NUL', 'Ελλάδα'];
    const user = await server.workspace(codes.map((code) => ({ code, name: code })));
    const rows = ['a/b', 'a\\b'].map((title) => ({
      sku_code: codes.join(),
      kind: 'substance',
      title,
    }));
    await addDocuments(server, user, rows);
    const names = [
      ...(await unzip((await user.get(packPath(await user.all('/skus')))).body)).keys(),
    ];
    assert.equal(new Set(names.map((name) => name.toLowerCase())).size, 4 + 2 * codes.length);
    for (const name of names.slice(4))
      assert.match(name, /^(?!index\.pdf\/|NUL\/)\p{L}[\p{L}\w.-]*\/\p{L}[\p{L}\w.-]*$/u);
  });

  test('it takes 1 to 200 SKUs, all of the workspace', async () => {
    const user = await server.workspace(
      Array.from({ length: 201 }, (_, n) => ({ code: `S${n}`, name: 'Jar' })),
    );
    const skus = await user.all('/skus');
    const foreign = await (await server.workspace([{ code: 'S0', name: 'Jar' }])).all('/skus');
    const lists = [[skus[0]], [skus[0], skus[0]], skus.slice(1), skus, [], [skus[0], ...foreign]];
    const statuses = [];
    for (const list of lists) statuses.push((await user.get(packPath(list))).status);
    assert.deepEqual(statuses, [200, 200, 200, 400, 400, 404]);
  });
});
