import { findPlanProduct, PLAN_PRODUCTS } from '@toli/domain';
import moment from 'moment';

const SAMPLE_PRICES_PAISE = {
  player: { monthly: 4900, yearly: 39900, lifetime: 99900 },
  captain: { monthly: 9900, yearly: 79900, lifetime: 199900 },
  club: { monthly: 19900, yearly: 159900, lifetime: 399900 },
};
const PERIOD_DURATIONS = { monthly: { months: 1 }, yearly: { years: 1 } };

/** Returns a receipt in the format of the server's fake ReceiptVerifier. */
function buildReceipt(productId) {
  const transactionId = Math.random().toString(36).slice(2);
  const duration = PERIOD_DURATIONS[findPlanProduct(productId).planPeriod];
  const expiry = duration ? [moment().add(duration).toISOString()] : [];
  return ['fake', productId, transactionId, ...expiry].join(' ');
}

/** Returns a Billing whose purchases succeed at once. `storeReceipts` are earlier purchases. */
export function createFakeBilling({ isStoreAvailable = true, storeReceipts = [] } = {}) {
  const receipts = [...storeReceipts];
  const products = PLAN_PRODUCTS.map(({ productId, plan, planPeriod }) => ({
    productId,
    pricePaise: SAMPLE_PRICES_PAISE[plan][planPeriod],
  }));
  return {
    getProducts: async () => (isStoreAvailable ? products : []),
    async purchase(productId) {
      receipts.push(buildReceipt(productId));
      return receipts.at(-1);
    },
    restore: async () => receipts,
  };
}
