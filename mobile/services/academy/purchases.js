import { i18n } from '../../localization';
import { academy } from '../api/academy';
import { ApiError } from '../api/errors';
import { billingFor } from '../device/billing';

const failure = (key) => new ApiError({ message: i18n.t(`academy:buy.${key}`) });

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

/** True once the course is unlocked, and false if the buyer cancelled. */
export async function buyCourse(offer, productId) {
  const purchase = await billingFor(offer)
    .purchase(productId)
    .catch(() => Promise.reject(failure('failed')));
  if (!purchase) return false;
  await academy
    .verifyPurchase(purchase)
    .catch((error) => Promise.reject(error.refused ? error : failure('paidButLocked')));
  return true;
}

/** Gives the number of courses restored. One refused receipt does not hold back the others. */
export async function restoreCourses(offer) {
  const purchases = await billingFor(offer).restore();
  const results = await Promise.allSettled(purchases.map(academy.verifyPurchase));
  const errors = results.flatMap(({ reason }) => reason ?? []);
  const courseIds = new Set(results.flatMap(({ value }) => value?.courseId ?? []));
  const error = errors.find(({ refused }) => !refused || courseIds.size === 0);
  if (error) throw error;
  return courseIds.size;
}
