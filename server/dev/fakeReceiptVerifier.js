const RECEIPT_PATTERN = /^fake (?<productId>\w+) (?<transactionId>[\w-]+)( (?<expiresAt>\S+))?$/;

/** Accepts the fake Billing's receipts: `fake <productId> <transactionId> [<expiresAt>]`. */
export const fakeReceiptVerifier = {
  async verifyReceipt(receipt) {
    const match = receipt.match(RECEIPT_PATTERN);
    if (!match) return null;
    const { productId, transactionId, expiresAt = null } = match.groups;
    return { productId, transactionId, expiresAt };
  },
};
