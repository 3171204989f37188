import { docStateOn } from '../doc-state.js';

// A connected app syncs every minute, so an older answer means that syncs aren't getting through.
const TRUSTED_MS = 2 * 60_000;

/**
 * How sure a device can be that its copy of a SKU is current. `detail` and `row` are its copies of the SKU in full and
 * in the list, each `{ sku, at }`, and `sku` may be absent.
 *
 * `staleness` is 'changed' when the list shows the detail to be out of date, 'unconfirmed' when the
 * server hasn't been heard from lately, and otherwise null.
 */
export function freshnessOf({ detail, row, reachable, now, today }) {
  if (row.sku?.revision > detail.sku?.revision) {
    // A DoC that is no longer issued says so at once. A renewal waits for its file to be known.
    const docState = docStateOn(row.sku, today);
    const sku = docState === 'issued' ? detail.sku : { ...detail.sku, docState };
    return { sku, confirmedAt: detail.at, staleness: 'changed' };
  }
  const listAgrees = row.sku && (!detail.sku || row.sku.revision === detail.sku.revision);
  const confirmedAt = Math.max(detail.at, listAgrees ? row.at : 0);
  const trusted = reachable && Math.abs(now - confirmedAt) <= TRUSTED_MS;
  return { sku: detail.sku, confirmedAt, staleness: trusted ? null : 'unconfirmed' };
}
