import { docStateOn } from '../../doc-state.js';
import { hasGaps } from '../../evidence/coverage.js';
import { renewalId } from '../item-ids.js';
import { thenMostEuMarkets } from '../priority.js';

const AFTER_EVERY_DATE = 99_999_999;

// A DoC can be marked expired ahead of its date. That date then says nothing of how long ago.
const lapsedOn = (sku, today) =>
  sku.docValidUntil && sku.docValidUntil < today ? sku.docValidUntil : null;

const asNumber = (date) =>
  Number(date.slice(0, 4)) * 10_000 + Number(date.slice(5, 7)) * 100 + Number(date.slice(8));

export default {
  id: 'expired-doc',
  article: '39(2)',
  hits: (sku, today) => docStateOn(sku, today) === 'expired',
  priority(sku, today) {
    const date = lapsedOn(sku, today);
    return thenMostEuMarkets(date ? asNumber(date) : AFTER_EVERY_DATE, sku);
  },
  item: renewalId,
  makesCompliant: (sku, today) => !hasGaps(sku, today),
  explain({ sku }, { today, format }) {
    const date = lapsedOn(sku, today);
    return {
      reason: date ? 'reason' : 'reasonUndated',
      values: { date: date && format.date(date) },
      dueOn: date,
    };
  },
};
