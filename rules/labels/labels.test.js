import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { needsSamples, samplesDir } from '../../server/testing/needs.js';
import fc from 'fast-check';
import { findLabel, indexSkus, matchLabel } from './match.js';
import { parseLabel } from './parse.js';

const GTIN = '04012345000016';

test('every way of writing a GTIN gives the same 14 digits', () => {
  for (const [payload, symbology] of [
    ['4012345000016', 'ean13'],
    ['401234500001612', 'ean13'],
    ['4 012345 000016', 'manual'],
    ['4012345000016\r\n', 'manual'],
    [GTIN, 'itf14'],
    [`]C101${GTIN}10LOT7`, 'code128'],
    [`(01)${GTIN}(10)LOT7`, 'manual'],
    [`(10) LOT7 (01) ${GTIN}`, 'manual'],
    [`01 ${GTIN}`, 'manual'],
    [`1727123101${GTIN}`, 'datamatrix'],
    [`10LOT7\u001d01${GTIN}`, 'datamatrix'],
    [`10LOT7<GS>01${GTIN}`, 'manual'],
    [`https://brand.example/01/${GTIN}/`, 'qr'],
    [`https://brand.example/01/archive/01/${GTIN}/10/01`, 'qr'],
    [`HTTPS://BRAND.EXAMPLE/GTIN/4012345000016`, 'qr'],
  ]) {
    assert.equal(parseLabel(payload, symbology).gtin, GTIN, payload);
  }
});

test('a number that only looks like a GTIN is none', () => {
  for (const payload of [
    '4012345000017',
    `(02)${GTIN}(37)12`,
    `10LOT01${GTIN}`,
    'https://brand.example/414/4012345000016',
    'SKU-4012345000016',
  ]) {
    assert.equal(parseLabel(payload, 'manual').gtin, null, payload);
  }
});

test('the symbology decides between EAN-8 and UPC-E, and typed digits may be either', () => {
  assert.deepEqual(parseLabel('01234565', 'ean8').gtins, ['00000001234565']);
  assert.deepEqual(parseLabel('01234565', 'org.gs1.UPC-E').gtins, ['00012345000065']);
  assert.deepEqual(parseLabel('01234565').gtins, ['00000001234565', '00012345000065']);
});

test('the published scanner payloads give their GTINs', needsSamples(), () => {
  const cases = JSON.parse(readFileSync(`${samplesDir}/labels.json`, 'utf8'));
  for (const { payload, symbology, gtin14, note } of cases) {
    assert.equal(parseLabel(payload, symbology).gtin, gtin14, `${note}: ${payload}`);
  }
});

const sku = (code, fields) => ({ code, qrPayload: code, gtins: [], ...fields });
const index = indexSkus([
  sku('SKU-1042', { gtins: [GTIN] }),
  sku('SKU-1041', { gtins: [GTIN] }),
  sku('JAR', { qrPayload: `https://brand.example/01/${GTIN}` }),
  sku('TRAY', { qrPayload: 'https://brand.example/p/Tray' }),
  sku('036602301467'),
  sku('TUB-1', { qrPayload: 'https://brand.example/dpp?id=1' }),
  sku('TUB-2', { qrPayload: 'https://brand.example/dpp?id=2' }),
  sku('LID-1', { qrPayload: 'brand.example/app#/p/1' }),
  sku('APP', { qrPayload: 'https://brand.example/app' }),
  sku('CHEESE', { gtins: ['02112345000008'] }),
  sku('HAM', { gtins: ['02876500000004'] }),
]);
const codesFor = (payload) => matchLabel(index, payload).map(({ code }) => code);

test('a code matches whatever its letter case or scanner prefix', () => {
  assert.deepEqual(codesFor(']Q1sku-1042\n'), ['SKU-1042']);
});

test('an exact payload beats a GTIN, and a shared GTIN gives every SKU', () => {
  assert.deepEqual(codesFor(`https://brand.example/01/${GTIN}`), ['JAR']);
  assert.deepEqual(codesFor(`https://other.example/01/${GTIN}`), ['SKU-1041', 'SKU-1042']);
});

test('the case of a host and a last slash do not matter, but the rest of an address does', () => {
  assert.deepEqual(codesFor('HTTPS://BRAND.EXAMPLE/p/Tray/'), ['TRAY']);
  assert.deepEqual(codesFor('https://brand.example/p/tray'), []);
  assert.deepEqual(codesFor('https://brand.example/p/Tray?id=2'), []);
});

test('an address is found whatever its scheme, fragment or tracking, and a real query decides', () => {
  for (const [payload, codes] of [
    ['https://brand.example/p/Tray?utm_source=pack&fbclid=1', ['TRAY']],
    ['https://brand.example/p/Tray/#materials', ['TRAY']],
    ['http://brand.example/p/Tray', ['TRAY']],
    ['Brand.example/p/Tray', ['TRAY']],
    ['http://brand.example/dpp?utm_medium=qr&id=2#top', ['TUB-2']],
    ['https://brand.example/dpp?utm_medium=qr', []],
    ['https://brand.example/app?utm_medium=qr#/p/1', ['LID-1']],
    [`other.example/01/${GTIN}`, ['SKU-1041', 'SKU-1042']],
  ]) {
    assert.deepEqual(codesFor(payload), codes, payload);
  }
});

test('a pallet label, a product code or a weighed item gives the SKU, or a candidate', () => {
  const FOREIGN = '04006381333931';
  for (const [payload, codes, certain] of [
    [`]e001${GTIN}3103001750`, ['SKU-1041', 'SKU-1042'], true],
    [`(00)340123450000000017(02)${GTIN}(37)12`, ['SKU-1041', 'SKU-1042'], true],
    [`]C102${GTIN}3712`, ['SKU-1041', 'SKU-1042'], true],
    ['(240) Tray', ['TRAY'], true],
    [`01${GTIN}240SKU-1042\u001d10LOT7`, ['SKU-1042'], true],
    [`https://other.example/01/${GTIN}?240=SKU%2D1041`, ['SKU-1041'], true],
    [`(01)${FOREIGN}(240)TRAY`, ['TRAY'], false],
    ['240TRAY', ['TRAY'], false],
    ['2112345000008', ['CHEESE'], true],
    ['2112345678900', ['CHEESE'], false],
    ['2876503012998', ['HAM'], false],
    ['https://brand.example/app#/p/2', ['APP'], false],
  ]) {
    const found = findLabel(index, payload);
    assert.deepEqual(
      [found.skus.map(({ code }) => code), found.certain],
      [codes, certain],
      payload,
    );
  }
});

test('a wrong check digit is noticed', () => {
  const typed = ['4012345000017', '4 012345 000016', '01234565', '12345', 'SKU-1'];
  assert.deepEqual(
    typed.filter((text) => parseLabel(text, 'manual').wrongCheckDigit),
    ['4012345000017'],
  );
});

test('a code that is a GTIN matches with or without its leading zero', () => {
  assert.deepEqual(codesFor('0036602301467'), ['036602301467']);
});

test('no text makes the parser or the matcher throw', () => {
  const pieces = [
    ']C1',
    ']E4',
    '(01)',
    '01',
    '00',
    '/',
    '?',
    '%',
    '\u001d',
    'https://',
    '240',
    'a.de',
    GTIN,
    ' ',
  ];
  const piece = fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: 'binary' }));
  const symbologies = fc.constantFrom('upc_e', 'ean13', 'constructor', '', null, undefined);
  fc.assert(
    fc.property(fc.array(piece), symbologies, (parts, symbology) => {
      const { gtin } = parseLabel(parts.join(''), symbology);
      assert.match(gtin ?? GTIN, /^\d{14}$/);
      assert.ok(Array.isArray(matchLabel(index, parts.join(''), symbology)));
    }),
    { seed: 40, numRuns: 3000 },
  );
});
