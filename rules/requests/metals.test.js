import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFieldAnswer } from './answer.js';

const read = (lead, cadmium, mercury, chromium, sum) =>
  readFieldAnswer('heavy_metals', {
    values: { lead, cadmium, mercury, chromium_vi: chromium, heavy_metals: sum },
  });

function sumOf(...typed) {
  const [{ id, value, belowLimit }] = read(...typed).entry.measures;
  assert.equal(id, 'heavy_metals');
  return `${belowLimit ? '<' : ''}${value}`;
}

test('a metal below its detection limit counts at that limit in the sum', () => {
  assert.equal(sumOf('12', '<2', 'ND (MDL=2)', '<8'), '24');
  assert.equal(sumOf('<2', '<2', '<2', '<8'), '<14');
  assert.equal(sumOf('0,1', '0,2', '0', '0'), '0.3');
  assert.equal(read('1', '2', '3', '4').entry.measures.length, 5);
});

test('a stated sum never hides what the metals add up to', () => {
  assert.equal(sumOf('150', '1', '1', '1', '15'), '153');
  assert.equal(sumOf('150', '1', '1', '1', '<100'), '153');
  assert.equal(sumOf('<50', '<50', '<50', '<50', '150'), '200');
  assert.equal(sumOf('12', '', '', '', '<100'), '<100');
  assert.equal(read('150', '', '', '', '<100').errors[0].error, 'sumBelowMetals');
});

test('some of the metals make no sum', () => {
  const inputs = read('12', '<2', '', '').errors.map(({ input }) => input);
  assert.deepEqual(inputs, ['mercury', 'chromium_vi']);
});
