import { localBilling } from './localBilling';

/**
 * The store to buy from, or null if this build has none. A store adapter takes the place of the
 * null, and has:
 *
 * - `listProducts(productIds)`: `[{ productId, price }]`, with the price as the store words it.
 * - `purchase(productId)`: `{ productId, receipt }`, or null if the buyer cancels. Throws on failure.
 * - `restore()`: every `{ productId, receipt }` of the store account.
 */
export const billingFor = ({ sandbox }) => (sandbox ? localBilling : null);
