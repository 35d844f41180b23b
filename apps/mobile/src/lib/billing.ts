export type PurchaseError = 'cancelled' | 'failed' | 'unavailable';
export type PurchaseResult = { purchaseId: string } | { error: PurchaseError };

export interface BillingService {
    /** False without a store: the app then offers no purchase. */
    isAvailable: boolean;
    purchase(productId: string): Promise<PurchaseResult>;
}

/** Marva has no store adapter; an operator grants chat credit. */
export const unavailableBilling: BillingService = {
    isAvailable: false,
    purchase: () => Promise.resolve({ error: 'unavailable' }),
};
