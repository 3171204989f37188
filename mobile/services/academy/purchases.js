import { i18n } from '../../localization';
import { academy } from '../api/academy';
import { ApiError } from '../api/errors';
import { billingFor } from '../device/billing';

/** What is on sale here, as `{ sandbox, available, prices }`, with prices by product id. */
export async function loadOffer(productIds) {
  const sandbox = await academy.isSandbox();
  const billing = billingFor({ sandbox });
  const products = (await billing?.listProducts(productIds)) ?? [];
  return {
    sandbox,
    available: Boolean(billing),
    prices: Object.fromEntries(products.map(({ productId, price }) => [productId, price])),
  };
}

/** True once the course is unlocked, and false if the buyer cancelled. `onPaid` comes in between. */
export async function buyCourse(offer, productId, onPaid) {
  const purchase = await billingFor(offer)
    .purchase(productId)
    .catch(() => Promise.reject(new ApiError({ message: i18n.t('academy:buy.failed') })));
  if (!purchase) return false;
  onPaid();
  await academy.verifyPurchase(purchase);
  return true;
}

/**
 * Has the store's purchases verified, and gives the number of paid courses that the account then
 * owns. One refused receipt does not hold back the others.
 */
export async function restoreCourses(offer) {
  const purchases = await billingFor(offer).restore();
  const results = await Promise.allSettled(purchases.map(academy.verifyPurchase));
  const errors = results.flatMap(({ reason }) => reason ?? []);
  const error = errors.find(({ refused }) => !refused || errors.length === results.length);
  if (error) throw error;
  return (await academy.courses()).filter(({ owned, free }) => owned && !free).length;
}
