import assert from 'node:assert/strict';
import { test } from 'node:test';
import { freshnessOf } from './freshness.js';

const NOW = Date.parse('2027-03-02T08:00:00Z');
const YESTERDAY = NOW - 86_400_000;
const SKU = { revision: 4, docState: 'issued', docValidUntil: null };

const judge = (row, facts) =>
  freshnessOf({
    detail: { sku: SKU, at: YESTERDAY },
    row,
    reachable: true,
    now: NOW,
    today: '2027-03-02',
    ...facts,
  });

test('a sync that finds the SKU unchanged confirms it, while the server can be reached', () => {
  const row = { sku: SKU, at: NOW };
  assert.deepEqual(judge(row), { sku: SKU, confirmedAt: NOW, staleness: null });
  assert.equal(judge(row, { reachable: false }).staleness, 'unconfirmed');
});

test('silence confirms nothing, and nor does a list that lacks the SKU', () => {
  const unconfirmed = { sku: SKU, confirmedAt: YESTERDAY, staleness: 'unconfirmed' };
  assert.deepEqual(judge({ sku: SKU, at: YESTERDAY }), unconfirmed);
  assert.deepEqual(judge({ at: NOW }), unconfirmed);
});

test('a newer row can expire the stored DoC, but never renew it', () => {
  const lapsed = judge({ sku: { ...SKU, revision: 5, docValidUntil: '2027-03-01' }, at: NOW });
  assert.deepEqual(
    [lapsed.staleness, lapsed.confirmedAt, lapsed.sku.docState],
    ['changed', YESTERDAY, 'expired'],
  );
  const detail = { sku: { ...SKU, docState: 'expired' }, at: YESTERDAY };
  const renewed = judge({ sku: { ...SKU, revision: 5 }, at: NOW }, { detail });
  assert.deepEqual([renewed.staleness, renewed.sku.docState], ['changed', 'expired']);
});

test('a newer row that is no longer issued holds for the stored DoC too', () => {
  const { sku } = judge({ sku: { ...SKU, revision: 5, docState: 'draft' }, at: NOW });
  assert.equal(sku.docState, 'draft');
});
