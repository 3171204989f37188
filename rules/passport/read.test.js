import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { needsSamples, samplesDir } from '../../server/testing/needs.js';
import fc from 'fast-check';
import { createInstance } from 'i18next';
import { MESSAGES } from '../languages.js';
import { MAX_PASSPORT_DEPTH, MAX_PASSPORT_VALUES } from './parse.js';
import { readPassport } from './read.js';

const t = await createInstance().init({
  showSupportNotice: false,
  lng: 'en',
  resources: { en: { translation: MESSAGES.en } },
  interpolation: { escapeValue: false },
});
const english = { language: 'en', t };

const read = (data) => readPassport(JSON.stringify(data), english);
const lines = ({ sections }) =>
  sections.flatMap(({ title, rows }) => [
    `# ${title}`,
    ...rows.map(
      ({ depth, label, value }) =>
        ' '.repeat(depth) + [label, value?.replace('\u00a0', ' ')].filter(Boolean).join(': '),
    ),
  ]);

test('a UNTP passport reads as sections with units, and keeps fields it does not know', () => {
  const passport = read({
    type: ['DigitalProductPassport', 'VerifiableCredential'],
    credentialSubject: {
      product: { name: 'Jar', dimensions: { weight: { value: 180, unit: 'GRM' } } },
      materialsProvenance: [{ name: 'Glass', massFraction: 0.07, hazardous: false }],
      emissionsScorecard: { carbonFootprint: 0.9, declaredUnit: 'KGM' },
      depositScheme: 'None',
    },
  });
  assert.deepEqual([passport.layout, passport.title], ['untp', 'Jar']);
  assert.deepEqual(lines(passport), [
    ...['# Product', 'Name: Jar', '# Weight and size', 'Weight: 180 g'],
    ...['# Materials', 'Glass', ' Share of mass: 7 %', ' Hazardous: No'],
    ...['# Emissions', 'Carbon footprint: 0.9 kg CO₂e/kg'],
    ...['# Other information', 'Deposit scheme: None'],
  ]);
});

test('a Catena-X substance shows its concentration with its unit', () => {
  const lead = { id: [{ name: 'Lead' }], concentration: 4, unit: 'unit:partPerMillion' };
  const passport = read({
    metadata: { passportIdentifier: 'urn:uuid:1' },
    identification: { type: { nameAtManufacturer: 'Tray' } },
    materials: { substancesOfConcern: { applicable: true, content: [lead] } },
  });
  assert.equal(passport.layout, 'catena-x');
  assert.ok(lines(passport).includes(' Concentration: 4 ppm'));
});

test('an early UNTP passport reads as the others do, with its machinery set aside', () => {
  const passport = read({
    '@context': ['https://www.w3.org/2018/credentials/v1'],
    type: ['VerifiableCredential', 'ProductPassportCredential'],
    render: [{ template: '<div style="color: red">{{name}}</div>' }],
    proof: { jws: 'aB'.repeat(300) },
    credentialSubject: {
      product: {
        modelName: 'Jar',
        image: `data:image/png;base64,${'iVBOR'.repeat(100)}`,
        description: '<p>Clear &amp; <b>light</b></p>',
        materialsProvenance: [{ name: 'Glass' }],
      },
    },
  });
  assert.deepEqual(lines(passport), [
    ...['# Product', 'Model name: Jar', 'Image: Embedded file (see the original)'],
    ...['Description: Clear & light', '# Materials', 'Glass'],
  ]);
  assert.match(lines({ sections: [passport.technical] }).join(), /w3\.org.*Render.*Proof/);
});

test('other versions of Catena-X lose their wrappers, and keep their units', () => {
  const passport = read({
    typology: { shortName: 'Tray' },
    metadata: { economicOperator: { left: { id: 'BPNL1' } } },
    identification: {},
    characteristics: { lifeValue: 1, lifeUnit: 'unit:year', warrantyUnit: 'unit:day' },
    sustainability: { cO2FootprintTotal: 2, totalCO2e: 3 },
  });
  assert.deepEqual([passport.layout, passport.title], ['catena-x', 'Tray']);
  assert.deepEqual(lines(passport).slice(3), [
    ...['# Characteristics', 'Life value: 1 year', 'Warranty unit: days'],
    ...['# Sustainability', 'CO₂ footprint total: 2', 'Total CO₂e: 3'],
    ...['# About this passport', 'Economic operator', ' Identifier: BPNL1'],
  ]);
});

test('any other JSON is an outline, with long numbers intact', () => {
  const json = '\ufeff{"pallet_no":340123450000000018,"tags":["a","b"],"parts":[{"g":1},{"g":2}]}';
  assert.deepEqual(lines(readPassport(json, english)), [
    ...['# Overview', 'Pallet no: 340123450000000018', 'Tags: a; b'],
    ...['# Parts', 'Entry 1', ' G: 1', 'Entry 2', ' G: 2'],
  ]);
});

test('what is not JSON, too deep or too large is refused', () => {
  const nested = (depth) => `${'['.repeat(depth)}1${']'.repeat(depth)}`;
  assert.equal(readPassport(nested(MAX_PASSPORT_DEPTH), english).sections.length, 1);
  for (const [text, code] of [
    ['{"name":', 'not-json'],
    ['42', 'not-json'],
    [nested(MAX_PASSPORT_DEPTH + 1), 'too-deep'],
    [nested(100000), 'too-deep'],
    [JSON.stringify(Array(MAX_PASSPORT_VALUES + 1).fill(0)), 'too-large'],
  ]) {
    assert.throws(() => readPassport(text, english), { code });
  }
});

test('whatever stands in a known field, every row is plain text', () => {
  const keys = fc.constantFrom(
    ...`product name dimensions materialsProvenance materials value unit key id type content
    applicable metricName metricValue concentrationRange label data header constructor`.split(
      /\s+/,
    ),
  );
  const value = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.object({ key: keys, maxDepth: 3 }));
  fc.assert(
    fc.property(fc.dictionary(keys, value), (fields) => {
      const passports = [
        { type: 'DigitalProductPassport', credentialSubject: fields },
        { ...fields, metadata: { passportIdentifier: 'x' }, identification: fields },
        { fields, ...fields },
      ];
      for (const row of passports.flatMap((data) => read(data).sections.flatMap((s) => s.rows))) {
        assert.ok(
          [row.label, row.value].every((text) => text === null || typeof text === 'string'),
        );
      }
    }),
    { seed: 40, numRuns: 500 },
  );
});

test('the standards’ own samples are recognised', needsSamples(), () => {
  for (const name of readdirSync(`${samplesDir}/dpp`)) {
    const passport = readPassport(readFileSync(`${samplesDir}/dpp/${name}`, 'utf8'), english);
    assert.equal(passport.layout, name.startsWith('untp') ? 'untp' : 'catena-x');
    assert.ok(passport.title && passport.sections.length >= 8, name);
  }
});
