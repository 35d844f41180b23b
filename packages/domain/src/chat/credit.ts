import type { InferType } from 'yup';
import { createObjectSchema, createTextField } from '../validation/fields';

/** The store product that the app sells. Each confirmed purchase gives one conversation. */
export const CHAT_PRODUCT_ID = 'expert_conversation';

export interface ChatCredit {
    userId: string;
    sessionsLeft: number;
    lastPurchaseId: string | null;
}

export const purchaseSchema = createObjectSchema({
    productId: createTextField(200),
    purchaseId: createTextField(512),
});
export type Purchase = InferType<typeof purchaseSchema>;
