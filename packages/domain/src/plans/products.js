import { getEffectivePlan, isHigherPlan, PLAN_KEYS } from './planLimits.js';

export const PLAN_PERIODS = ['monthly', 'yearly', 'lifetime'];

/** What the app stores sell. `productId` is the identifier registered with each store. */
export const PLAN_PRODUCTS = PLAN_KEYS.filter((plan) => plan !== 'free').flatMap((plan) =>
  PLAN_PERIODS.map((planPeriod) => ({ productId: `${plan}_${planPeriod}`, plan, planPeriod })),
);

/** Returns the element of PLAN_PRODUCTS that has `productId`, or undefined. */
export function findPlanProduct(productId) {
  return PLAN_PRODUCTS.find((product) => product.productId === productId);
}

/** Returns whether `product` is a higher plan than `current`, or a longer period of the same plan. */
export function isUpgradeProduct(product, current) {
  if (product.plan !== current.plan) return isHigherPlan(product.plan, current.plan);
  return (
    product.plan !== 'free' &&
    PLAN_PERIODS.indexOf(product.planPeriod) > PLAN_PERIODS.indexOf(current.planPeriod)
  );
}

function getExpiryMs({ planExpiresAt }) {
  return planExpiresAt ? new Date(planExpiresAt).getTime() : Infinity;
}

/** Returns whether `purchase` gives `user` a higher plan at `now`, or the same plan for longer. */
export function shouldApplyPurchase(user, purchase, now) {
  const currentPlan = getEffectivePlan(user, now);
  const purchasedPlan = getEffectivePlan(purchase, now);
  if (purchasedPlan !== currentPlan) return isHigherPlan(purchasedPlan, currentPlan);
  return purchasedPlan !== 'free' && getExpiryMs(purchase) > getExpiryMs(user);
}
