export interface Purchase {
    productId: string;
    purchaseId: string;
}

/** Confirms a purchase with the store that sold it. */
export interface PurchaseVerifier {
    verifyPurchase(purchase: Purchase): Promise<boolean>;
}

/** Marva has no store adapter, so no purchase is confirmed; an operator grants credit. */
export const unavailablePurchaseVerifier: PurchaseVerifier = {
    verifyPurchase: () => Promise.resolve(false),
};
