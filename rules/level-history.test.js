import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { levelChart, levelProgress } from './level-history.js';

const historyOf = (levels) => Object.entries(levels).map(([date, level]) => ({ date, level }));

describe('the level’s history', () => {
  const history = historyOf({ '2027-01-01': 20, '2027-03-01': 50, '2027-03-20': 45 });

  it('compares with the level that stood 30 days ago', () => {
    assert.deepEqual(levelProgress(history, '2027-03-30'), { points: 25, since: '2027-02-28' });
    assert.deepEqual(levelProgress(history, '2027-03-31'), { points: -5, since: '2027-03-01' });
    assert.deepEqual(levelProgress(history, '2028-01-01'), { points: 0, since: '2027-12-02' });
  });

  it('compares with the first day of a shorter history, and not at all on that day', () => {
    assert.deepEqual(levelProgress(history, '2027-01-05'), { points: 0, since: '2027-01-01' });
    assert.equal(levelProgress(history, '2027-01-01'), null);
    assert.equal(levelProgress([], '2027-01-01'), null);
  });

  it('draws each level until the next, and nothing while there were no SKUs', () => {
    const emptied = historyOf({ '2027-01-01': 20, '2027-01-03': null, '2027-01-04': 80 });
    assert.deepEqual(levelChart(emptied, '2027-01-04'), {
      from: '2027-01-01',
      to: '2027-01-04',
      current: 80,
      spans: [
        { level: 20, start: 0, width: 0.5 },
        { level: 80, start: 0.75, width: 0.25 },
      ],
    });
    assert.equal(levelProgress(emptied, '2027-01-03'), null);
  });
});
