import { pickChangedFields } from '@marva/domain/collections';
import {
    addExpense,
    editExpense,
    expenseDeletion,
    removeReceipt,
    type NewExpenseInput,
} from '@marva/domain/expenses/mutations';
import type { Expense } from '@marva/domain/expenses/records';
import { pickExpectedValues } from '@marva/domain/sync/edit-conflict';
import { deleteWithUndo, submitMutation } from '../sync/mutations';
import { discardPendingReceipts, saveWithReceipt } from './pending-receipts';

export interface ReceiptChange {
    /** A newly picked photo, which replaces any receipt. */
    photoUri: string | null;
    isRemoved: boolean;
}

/** Adds an expense, or changes the fields of `original` that `input` changes. */
export async function saveExpense(
    input: NewExpenseInput,
    { photoUri, isRemoved }: ReceiptChange,
    original?: Expense,
): Promise<void> {
    const { id } = input;
    const submitExpense = async (): Promise<void> => {
        if (!original) return submitMutation(addExpense, input);
        const patch = pickChangedFields(original, input, [
            ['amount', 'currency'],
        ]);
        if (Object.keys(patch).length > 0)
            await submitMutation(editExpense, {
                ...patch,
                id,
                expectedValues: pickExpectedValues(original, patch),
            });
    };
    if (photoUri) return saveWithReceipt(id, photoUri, submitExpense);

    await submitExpense();
    if (!original || !isRemoved) return;
    // A pending photo may already be on the server under a name that this form has not seen.
    const wasPending = (await discardPendingReceipts(id)) > 0;
    await submitMutation(removeReceipt, {
        id,
        receiptPath: wasPending ? null : original.receiptPath,
    });
}

export function deleteExpense(id: string, message: string): Promise<void> {
    return deleteWithUndo(expenseDeletion, id, message);
}
