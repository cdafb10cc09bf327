import { createHouseAds } from '../features/ads/houseAds';

/**
 * @typedef {object} Billing
 * @property {() => Promise<{ productId: string, pricePaise: number }[]>} getProducts
 * @property {(productId: string) => Promise<string | null>} purchase Resolves to the receipt, or to
 *   null if the user cancels.
 * @property {() => Promise<string[]>} restore Resolves to the store account's receipts.
 */

/**
 * No billing library is connected, so the store has no products and no receipts.
 * @type {Billing}
 */
const unavailableBilling = {
  getProducts: async () => [],
  async purchase(productId) {
    throw new Error(`productId ${productId} is not for sale because no store is connected`);
  },
  restore: async () => [],
};

export function createVendorServices() {
  return { ads: createHouseAds({ rewardedDurationSeconds: 15 }), billing: unavailableBilling };
}
