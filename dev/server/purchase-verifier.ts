import type { PurchaseVerifier } from '@marva/server/modules/chat/purchase-verifier';

/** The fake store reports only successful purchases to the server, so each is confirmed. */
export const fakePurchaseVerifier: PurchaseVerifier = {
    verifyPurchase: () => Promise.resolve(true),
};
