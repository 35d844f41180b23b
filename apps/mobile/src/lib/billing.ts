export type PurchaseResult =
    { purchaseId: string } | { error: 'cancelled' | 'failed' | 'unavailable' };

export interface BillingService {
    purchase(productId: string): Promise<PurchaseResult>;
}

/** Marva has no store adapter; an operator grants chat credit. */
export const unavailableBilling: BillingService = {
    purchase: () => Promise.resolve({ error: 'unavailable' }),
};
