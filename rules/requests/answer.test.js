import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closesGap, readFieldAnswer } from './answer.js';
import { article5Flags } from './article5.js';

const flagsOf = (field, values, mayTouchFood = true) =>
  article5Flags([readFieldAnswer(field, { values }).entry], { mayTouchFood }).map(
    ({ measure, kind }) => `${measure} ${kind}`,
  );

test('heavy metals pass at 100 mg/kg and fail above, in any pack', () => {
  assert.deepEqual(flagsOf('heavy_metals', { heavy_metals: '100' }), []);
  assert.deepEqual(flagsOf('heavy_metals', { heavy_metals: '100,1' }, false), [
    'heavy_metals beyond_limit',
  ]);
});

test('PFAS fail at their limits, unless the pack is known not to touch food', () => {
  const atLimits = { pfas_single: '25', pfas_sum: '250', pfas_total: '50' };
  assert.equal(flagsOf('pfas', atLimits).length, 3);
  assert.deepEqual(flagsOf('pfas', atLimits, false), []);
  assert.deepEqual(flagsOf('pfas', { pfas_single: '24,9', total_fluorine: '900' }), []);
});

test('a detection limit proves conformity only up to the legal limit', () => {
  assert.deepEqual(flagsOf('pfas', { pfas_single: '<25', pfas_sum: '<251' }), [
    'pfas_sum detection_limit_too_high',
  ]);
});

test('"at most" the limit proves conformity only where the limit itself passes', () => {
  assert.deepEqual(flagsOf('heavy_metals', { heavy_metals: '≤100' }), []);
  assert.deepEqual(flagsOf('pfas', { pfas_single: '≤25' }), [
    'pfas_single detection_limit_too_high',
  ]);
});

test('"not applicable" is flagged wherever the field plainly applies', () => {
  const always = ['heavy_metals', 'weight'];
  const forFood = [...always, 'pfas', 'food_contact_declaration'];
  const entries = [...forFood, 'recycled_content'].map((field) => ({
    field,
    status: 'not_applicable',
  }));
  const flagged = (mayTouchFood) =>
    article5Flags(entries, { mayTouchFood }).map(({ field }) => field);
  assert.deepEqual([flagged(true), flagged(false)], [forFood, always]);
});

test('only a whole answer or "not applicable" closes a gap', () => {
  const closes = (field, typed) => closesGap(readFieldAnswer(field, typed).entry);
  assert.ok(closes('pfas', { values: { pfas_single: '1', pfas_sum: '2', pfas_total: '3' } }));
  assert.ok(closes('pfas', { excuse: 'not_applicable', reason: 'Glass' }));
  assert.ok(closes('constructor', { text: 'Water-based ink' }));
  assert.ok(!closes('pfas', { values: { total_fluorine: '12' } }));
  assert.ok(!closes('pfas', { excuse: 'not_available', reason: 'At the laboratory' }));
});

test('a sum of PFAS cannot be below the highest one that was found', () => {
  const read = (single) =>
    readFieldAnswer('pfas', { values: { pfas_single: single, pfas_sum: '0,3' } });
  assert.deepEqual(read('20').errors, [{ input: 'pfas_sum', error: 'sumBelowSingle' }]);
  assert.ok(read('<20').entry);
});

test('an excuse needs a reason and cannot stand beside a value', () => {
  const errorOf = (typed) => readFieldAnswer('weight', typed).errors[0].error;
  assert.equal(errorOf({ excuse: 'not_available' }), 'reasonNeeded');
  assert.equal(errorOf({ reason: 'Discontinued' }), 'excuseNeeded');
  assert.equal(errorOf({ excuse: 'not_available', values: { weight: '3' } }), 'valueAndExcuse');
  assert.equal(readFieldAnswer('weight', {}).entry, null);
});
