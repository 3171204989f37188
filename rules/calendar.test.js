import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { brusselsDate, movedTo } from './calendar.js';

// Winter, summer, and the days on which the clocks change.
const DATES = ['2027-01-06', '2027-03-28', '2027-06-15', '2027-10-31'];
const INSTANTS = DATES.flatMap((date) =>
  Array.from({ length: 48 }, (_, halfHours) => Date.parse(date) + halfHours * 1_800_000),
);

describe('an instant that is moved to a date', () => {
  it('falls on that date in Brussels, at every time of day', () => {
    for (const instant of INSTANTS) {
      for (const date of DATES) assert.equal(brusselsDate(movedTo(date, instant)), date);
    }
  });

  it('stays as it is when it is on that date already', () => {
    for (const instant of INSTANTS) assert.equal(movedTo(brusselsDate(instant), instant), instant);
  });
});
