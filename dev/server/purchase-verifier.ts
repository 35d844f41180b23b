import type { PurchaseVerifier } from '@marva/server/modules/chat/purchase-verifier';

/** Confirms any product and any purchase id, except an id that starts with `fail`. */
export const fakePurchaseVerifier: PurchaseVerifier = {
    verifyPurchase: ({ purchaseId }) =>
        Promise.resolve(!purchaseId.startsWith('fail')),
};
