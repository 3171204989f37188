import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  daysLeft,
  dueAtFor,
  nextReminderAt,
  nextReview,
  nextState,
  stateAt,
  takesAnswer,
} from './states.js';

const DAY = 86_400_000;
const sentAt = '2027-03-20T09:00:00.000Z';
const day = (days, ms = 0) => new Date(Date.parse(sentAt) + days * DAY + ms).toISOString();
const sent = { state: 'sent', dueAt: dueAtFor(sentAt) };

test('a request expires at 14 days exactly', () => {
  assert.equal(stateAt(sent, day(14, -1)), 'sent');
  assert.equal(stateAt(sent, day(14)), 'expired');
  assert.equal(nextState(sent, 'cancel', day(14)), null);
  assert.deepEqual(
    [day(0), day(13), day(14, -1)].map((now) => daysLeft(sent.dueAt, now)),
    [14, 1, 0],
  );
});

test('an expired request takes one late answer for 30 days, and stays expired', () => {
  assert.equal(nextState(sent, 'answer', day(44, -1)), 'expired');
  assert.equal(takesAnswer(sent, day(44)), false);
  assert.equal(takesAnswer({ ...sent, state: 'expired', answeredAt: day(15) }, day(16)), false);
});

test('reminders fall on days 7 and 12, and a missed one is not made up', () => {
  const after = (days) => nextReminderAt({ sentAt, dueAt: day(14) }, day(days));
  assert.deepEqual([0, 7, 12, 13].map(after), [day(7), day(12), null, null]);
});

test('an accepted answer can be rejected, but not the other way round', () => {
  assert.equal(nextReview('accepted', 'reject'), 'rejected');
  assert.equal(nextReview('rejected', 'accept'), null);
  assert.equal(nextReview(null, 'accept'), null);
});

test('no sequence of events and clock changes reaches a forbidden state', () => {
  const allowed = new Set([
    ...['opened', 'answered', 'cancelled', 'expired'].map((to) => `sent>${to}`),
    ...['answered', 'cancelled', 'expired'].map((to) => `opened>${to}`),
    'expired>expired',
  ]);
  const step = fc.tuple(
    fc.constantFrom('open', 'answer', 'cancel', 'expire'),
    fc.integer({ min: 0, max: 60 }),
  );
  const property = fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
    const request = { ...sent };
    for (const [event, days] of steps) {
      const state = nextState(request, event, day(days));
      if (!state) continue;
      assert.ok(allowed.has(`${request.state}>${state}`), `${request.state} to ${state}`);
      if (days >= 14) assert.equal(state, 'expired');
      if (event === 'answer') {
        assert.ok(!request.answeredAt && days < 44);
        request.answeredAt = day(days);
      }
      request.state = state;
    }
  });
  fc.assert(property, { seed: 5, numRuns: 2000 });
});
