import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkDigit } from '@packaging-tracker/rules/gtin';
import { addDocuments, pdfSaying, skuByCode } from '../testing/documents.js';
import { pdfText } from '../testing/pdf-text.js';
import { useServer } from '../testing/server.js';
import { describeOnBoth } from '../testing/storage.js';

const GTIN = '04012345000016';
const LINK = `https://brand.example/01/${GTIN}`;
const SKUS = [
  { code: 'A-1', name: 'Jar', gtins: [GTIN] },
  { code: 'A-2', name: 'New jar', gtins: [GTIN], qrPayload: LINK },
  { code: 'Ü-3', name: 'Tray' },
];

describeOnBoth('looking up a label', (engine) => {
  const server = useServer({ engine });

  test('an exact payload or code beats a GTIN, within the workspace only', async () => {
    const [user, stranger] = [await server.workspace(SKUS), await server.workspace()];
    const codes = async (payload, who = user) =>
      (await who.get(`/skus/lookup?${new URLSearchParams({ payload })}`)).body.items.map(
        ({ code }) => code,
      );
    assert.deepEqual(await codes(LINK), ['A-2']);
    assert.deepEqual(await codes(`]d201${GTIN}10LOT\u001d21X`), ['A-1', 'A-2']);
    assert.deepEqual(await codes('ü-3'), ['Ü-3']);
    for (const payload of ['', '%', 'A-', "' or 1=1"]) assert.deepEqual(await codes(payload), []);
    assert.deepEqual(await codes(GTIN, stranger), []);
    assert.equal((await user.get('/skus/lookup')).status, 400);
  });

  test('numbers given out in a series are not taken for one weighed item', async () => {
    function gtinOf(serial) {
      const digits = `02112345${String(serial).padStart(5, '0')}`;
      return digits + checkDigit(digits);
    }
    const user = await server.workspace(
      Array.from({ length: 30 }, (_, n) => ({ code: `N${n}`, name: 'Jar', gtins: [gtinOf(n)] })),
    );
    const codes = async (serial) =>
      (await user.get(`/skus/lookup?payload=${gtinOf(serial)}`)).body.items.map(({ code }) => code);
    assert.deepEqual([await codes(29), await codes(500)], [['N29'], []]);
  });

  test('an address is found with tracking, and a weighed item is only a candidate', async () => {
    const user = await server.workspace([
      { code: 'TUB', name: 'Tub', qrPayload: 'https://brand.example/p?id=1' },
      { code: 'BRIE', name: 'Brie', gtins: ['02112345000008'] },
    ]);
    for (const [payload, code, certain] of [
      ['brand.example/p?id=1&utm_source=pack#top', 'TUB', true],
      ['2112345678900', 'BRIE', false],
    ]) {
      const { body } = await user.get(`/skus/lookup?${new URLSearchParams({ payload })}`);
      assert.deepEqual([body.items.map((sku) => sku.code), body.certain], [[code], certain]);
    }
  });
});

describeOnBoth('keeping SKUs offline', (engine) => {
  const server = useServer({ engine });

  test('a viewer gets many details at once, and the size of the distinct files', async () => {
    const admin = await server.workspace(SKUS);
    await addDocuments(server, admin, [
      { sku_code: 'A-1', kind: 'dossier', says: 'Old', issued_at: '2026-01-01' },
      { sku_code: 'A-1, A-2', kind: 'dossier', says: 'Shared' },
    ]);
    const viewer = await server.member(admin.workspaceId, 'viewer');
    const foreign = await skuByCode(await server.workspace(SKUS), 'A-1');
    const [jar, tray] = [await skuByCode(viewer, 'A-1'), await skuByCode(viewer, 'Ü-3')];
    const details = await viewer.post('/skus/details', { ids: [jar.id, foreign.id] });
    assert.deepEqual(details.body, { items: [jar], nextCursor: null });

    const size = async (body) => (await viewer.post('/offline-size', body)).body;
    const bytes = (await pdfSaying('Shared')).length;
    assert.deepEqual(await size({}), { skuCount: 3, fileCount: 1, bytes });
    assert.deepEqual(await size({ skuIds: [tray.id, foreign.id] }), {
      skuCount: 1,
      fileCount: 0,
      bytes: 0,
    });
  });
});

describeOnBoth('a downloaded document', (engine) => {
  const server = useServer({ engine });

  test('keeps the accents of its name, in a header that is plain ASCII', async () => {
    const user = await server.workspace(SKUS);
    await addDocuments(server, user, [{ sku_code: 'A-1', kind: 'substance', title: 'Étiquette' }]);
    const [{ fileKey }] = (await skuByCode(user, 'A-1')).documents;
    const { headers } = await user.get(`/files/${fileKey}`);
    assert.match(headers.get('content-disposition'), /^[ -~]+_%C3%89tiquette_v1\.pdf$/);
  });

  test('of a passport reads as the app shows it, and names its original', async () => {
    const user = await server.workspace(SKUS);
    const content = JSON.stringify({
      netWeight: { value: 180, unit: 'GRM' },
      note: '<b>Glass</b>',
    });
    await addDocuments(server, user, [
      { sku_code: 'A-1', kind: 'dossier' },
      { sku_code: 'A-1', kind: 'dpp', file: 'passport.json', content },
    ]);
    const [dossier, passport] = (await skuByCode(user, 'A-1')).documents;
    const { body, headers } = await user.get(`/documents/${passport.id}/readable`);
    assert.match(
      headers.get('content-disposition'),
      /A-1_Digital-Product-Passport_v1_readable\.pdf/,
    );
    assert.match(
      await pdfText(body),
      new RegExp(`Net weight 180 g Note <b>Glass</b>.*${passport.sha256}`),
    );
    assert.equal((await user.get(`/documents/${dossier.id}/readable`)).status, 400);
    const stranger = await server.workspace();
    assert.equal((await stranger.get(`/documents/${passport.id}/readable`)).status, 404);
  });
});
