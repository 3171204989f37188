import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseMeasurement } from './measurement.js';

test('reads numbers as laboratories print them', () => {
  const cases = {
    '12,5': 12.5,
    ' 12.5 MG/KG ': 12.5,
    '12ppm': 12,
    '0,025': 0.025,
    ',5': 0.5,
    0: 0,
    '1 250': 1250,
    '1\u202f250,5': 1250.5,
    "1'250.5": 1250.5,
    '1.250,5': 1250.5,
    '1,250.5': 1250.5,
    '1,2500': 1.25,
  };
  for (const [typed, value] of Object.entries(cases)) {
    assert.deepEqual(parseMeasurement(typed, 'heavy_metals'), { value, belowLimit: false }, typed);
  }
  assert.equal(parseMeasurement('10 µg/kg', 'pfas_single').value, 10);
});

test('reads a result below the detection limit as that limit', () => {
  const spellings = ['<2', '< 2,0 mg/kg', '＜2', 'n.d. (<2)', 'ND <2', '<LOD (2 ppm)'];
  for (const typed of [...spellings, 'below detection limit of 2', 'less than 2']) {
    assert.deepEqual(
      parseMeasurement(typed, 'heavy_metals'),
      { value: 2, belowLimit: true },
      typed,
    );
  }
});

test('refuses what could be read in two ways, or not at all', () => {
  const cases = [
    ['1,250', 'heavy_metals', 'ambiguous'],
    ['<1.250', 'pfas_sum', 'ambiguous'],
    ['n.d.', 'heavy_metals', 'detectionLimitNeeded'],
    ['below detection limit', 'heavy_metals', 'detectionLimitNeeded'],
    ['<0', 'heavy_metals', 'aboveZeroNeeded'],
    ['0,02 mg/kg', 'pfas_single', 'wrongUnit'],
    ['2 kg', 'weight', 'wrongUnit'],
    ['0', 'weight', 'aboveZeroNeeded'],
    ['<5', 'recycled_content', 'exactValueNeeded'],
    ['101', 'recycled_content', 'tooLarge'],
    ...['-1', '>100', '10-20', '1e3', '1,2,3', '12 5', '1.250.5', 'ok'].map((typed) => [
      typed,
      'heavy_metals',
      'notANumber',
    ]),
  ];
  for (const [typed, measure, error] of cases) {
    assert.equal(parseMeasurement(typed, measure).error, error, typed);
  }
});

test('three decimals are no doubt where thousands are impossible', () => {
  assert.equal(parseMeasurement('33,333 %', 'recycled_content').value, 33.333);
});

test('both spellings offered for an ambiguous number are then read as meant', () => {
  const parts = [fc.integer({ min: 1, max: 999 }), fc.stringMatching(/^\d{3}$/)];
  const property = fc.property(...parts, fc.constantFrom('.', ','), (left, right, mark) => {
    const { whole, decimal } = parseMeasurement(`${left}${mark}${right}`, 'heavy_metals');
    assert.equal(parseMeasurement(whole, 'heavy_metals').value, Number(`${left}${right}`));
    assert.equal(parseMeasurement(decimal, 'heavy_metals').value, Number(`${left}.${right}`));
  });
  fc.assert(property, { seed: 5 });
});
