import { findPlanProduct, shouldApplyPurchase } from '@toli/domain';
import { ApiError } from '../../apiError.js';
import { runInTransaction } from '../../context.js';
import { announceToUsers } from '../../live/announcements.js';
import * as queries from './plansQueries.js';

async function recordPurchase(context, purchase) {
  const { database, now, user } = context;
  const currentPlan = await queries.lockUserPlan(database, user.id);
  const isOwnPurchase = await queries.upsertPurchase(database, {
    ...purchase,
    userId: user.id,
    createdAt: now,
  });
  if (!isOwnPurchase) {
    throw new ApiError(409, 'receipt_already_used', 'receipt was accepted for another user');
  }
  if (!shouldApplyPurchase(currentPlan, purchase, now)) return;
  await queries.updateUserPlan(database, user.id, purchase);
  announceToUsers(context, [user.id], { entity: 'account' });
}

/** Grants the plan in `receipt`. The expiry is the store's, so a repeated receipt extends nothing. */
export async function redeemReceipt(requestContext, receipt) {
  // Verified before the transaction, so that a slow store holds no database connection.
  const verifiedReceipt = await requestContext.receiptVerifier.verifyReceipt(receipt);
  const product = findPlanProduct(verifiedReceipt?.productId);
  if (!product) {
    throw new ApiError(422, 'receipt_rejected', 'receipt is not a verified purchase of a plan');
  }
  const { transactionId, expiresAt } = verifiedReceipt;
  await runInTransaction(requestContext, (context) =>
    recordPurchase(context, { ...product, transactionId, planExpiresAt: expiresAt }),
  );
}
