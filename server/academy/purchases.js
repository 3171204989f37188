import { Refusal } from '../platform/errors.js';
import { coursesIn } from './catalogue.js';
import { VERIFIERS } from './verifiers.js';

const refuse = (code) => new Refusal(400, `academy:errors.${code}`);

async function verifiedId(context, purchase) {
  for (const verify of VERIFIERS) {
    const transactionId = await verify(purchase, context);
    if (transactionId) return transactionId;
  }
  throw refuse('receipt_refused');
}

/** Grants the course that a receipt paid for. Its owner may present it any number of times. */
export async function redeemPurchase(context, userId, purchase) {
  const course = coursesIn('en').find(({ productId }) => productId === purchase.productId);
  if (!course) throw refuse('unknown_product');
  const receiptId = await verifiedId(context, purchase);

  // On a conflict, each insert rewrites the key with itself, so that it returns the earlier row.
  return context.db.transaction().execute(async (db) => {
    const holder = await db
      .insertInto('receipts')
      .values({ id: receiptId, userId, verifiedAt: context.clock.instant() })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ id: receiptId }))
      .returning('userId')
      .executeTakeFirstOrThrow();
    if (holder.userId !== userId) throw refuse('receipt_in_use');

    const entitlement = await db
      .insertInto('entitlements')
      .values({ userId, courseId: course.id, receiptId })
      .onConflict((conflict) => conflict.columns(['userId', 'courseId']).doUpdateSet({ userId }))
      .returningAll()
      .executeTakeFirstOrThrow();
    return { ...entitlement, source: 'purchase' };
  });
}
