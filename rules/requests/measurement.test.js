import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseMeasurement, writeMeasurement } from './measurement.js';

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
    '1e-5': 0.00001,
    '1,250E+02': 125,
    '2 × 10⁻³ mg/kg': 0.002,
  };
  for (const [typed, value] of Object.entries(cases)) {
    assert.deepEqual(parseMeasurement(typed, 'heavy_metals'), { value, belowLimit: false }, typed);
  }
  assert.equal(parseMeasurement('10 µg/kg', 'pfas_single').value, 10);
});

test('reads a result below the detection limit as that limit', () => {
  const spellings = ['<2', '< 2,0 mg/kg', '＜2', 'n.d. (<2)', 'ND <2', '<LOD (2 ppm)'];
  const named = ['<BG 2', 'ND (MDL=2)', 'N.D. (RL: 2 mg/kg)', '< LOQ (2)', '<2 mg/kg (BG)'];
  for (const typed of [...spellings, ...named, 'below detection limit of 2', 'less than 2']) {
    assert.deepEqual(
      parseMeasurement(typed, 'heavy_metals'),
      { value: 2, belowLimit: true },
      typed,
    );
  }
});

test('a bound that may be reached is kept apart from one that may not', () => {
  for (const typed of ['≤ 5', '<=5', 'max. 5 ppm'])
    assert.deepEqual(parseMeasurement(typed, 'lead'), {
      value: 5,
      belowLimit: true,
      orEqual: true,
    });
});

test('converts between shares by weight, exactly', () => {
  const cases = [
    ['0,02 mg/kg', 'pfas_single', 20],
    ['0.025 ppm', 'pfas_single', 25],
    ['<10 ng/g', 'pfas_sum', 10],
    ['750 ppb', 'pfas_total', 0.75],
    ['<0.01 %', 'heavy_metals', 100],
    ['0.07 % w/w', 'heavy_metals', 700],
    ['1,250 %', 'heavy_metals', 12_500],
    ['1e-5 %', 'heavy_metals', 0.1],
  ];
  for (const [typed, measure, value] of cases)
    assert.equal(parseMeasurement(typed, measure).value, value, typed);
});

test('what is written is read back the same', () => {
  const value = fc.tuple(fc.integer({ min: 1, max: 999_999 }), fc.nat(14));
  const bound = fc.constantFrom(
    { belowLimit: false },
    { belowLimit: true },
    { belowLimit: true, orEqual: true },
  );
  const property = fc.property(value, bound, ([digits, places], kind) => {
    const measurement = { value: Number(`${digits}e-${places}`), ...kind };
    assert.deepEqual(parseMeasurement(writeMeasurement(measurement), 'lead'), measurement);
  });
  fc.assert(property, { seed: 5 });
});

test('refuses what could be read in two ways, or not at all', () => {
  const cases = [
    ['1,250', 'heavy_metals', 'ambiguous'],
    ['<1.250', 'pfas_sum', 'ambiguous'],
    ['n.d.', 'heavy_metals', 'detectionLimitNeeded'],
    ['below detection limit', 'heavy_metals', 'detectionLimitNeeded'],
    ['<0', 'heavy_metals', 'aboveZeroNeeded'],
    ['<BG', 'heavy_metals', 'detectionLimitNeeded'],
    ['0,02 mg', 'pfas_single', 'wrongUnit'],
    ['<0,01 mg/dm²', 'lead', 'migrationUnit'],
    ['2 mg/L', 'lead', 'migrationUnit'],
    ['5 ppm', 'recycled_content', 'wrongUnit'],
    ['101 %', 'heavy_metals', 'tooLarge'],
    ['2 kg', 'weight', 'wrongUnit'],
    ['0', 'weight', 'aboveZeroNeeded'],
    ['<5', 'recycled_content', 'exactValueNeeded'],
    ['101', 'recycled_content', 'tooLarge'],
    ...[
      '-1',
      '>100',
      '10-20',
      '10³',
      '≥5',
      'LOQ 2',
      '7 (LOQ 2)',
      '1,2,3',
      '12 5',
      '1.250.5',
      'ok',
    ].map((typed) => [typed, 'heavy_metals', 'notANumber']),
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
