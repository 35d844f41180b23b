import type { Purchase } from '@marva/domain/chat/credit';

export interface PurchaseVerifier {
    /** Resolves to whether the store sold `productId` under `purchaseId`. Rejects if the store is unreachable; the app then retries. */
    verifyPurchase(purchase: Purchase): Promise<boolean>;
}

/** Marva has no store adapter, so no purchase is confirmed; an operator grants credit. */
export const unavailablePurchaseVerifier: PurchaseVerifier = {
    verifyPurchase: () => Promise.resolve(false),
};
