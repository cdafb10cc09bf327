/**
 * @typedef {object} VerifiedReceipt
 * @property {string} transactionId The store's identifier, the same for each renewal.
 * @property {string} productId A `productId` in PLAN_PRODUCTS.
 * @property {string | null} expiresAt Null for a lifetime purchase.
 *
 * @typedef {object} ReceiptVerifier
 * @property {(receipt: string) => Promise<VerifiedReceipt | null>} verifyReceipt Resolves to null
 *   unless the store confirms `receipt`.
 */

/**
 * No app store is connected, so no receipt can be confirmed.
 * @type {ReceiptVerifier}
 */
export const rejectingReceiptVerifier = { verifyReceipt: async () => null };
