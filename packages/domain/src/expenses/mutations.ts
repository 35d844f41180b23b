import isDeepEqual from 'fast-deep-equal';
import type { InferType } from 'yup';
import { createNotFoundError, createValidationError } from '../errors';
import { createAmountField, DEFAULT_CURRENCY } from '../money';
import { defineDeletionMutations } from '../sync/deletion-mutations';
import { applyEdit } from '../sync/edit-conflict';
import {
    defineMutation,
    NO_WRITES,
    putRecord,
    type MutationContext,
} from '../sync/mutation';
import {
    findStoredRecord,
    requireRecord,
    type RecordReader,
} from '../sync/reads';
import {
    createDateField,
    createEnumField,
    createIdField,
    createObjectSchema,
    createOptionalTextField,
    createRule,
    createStringField,
    makeOptional,
} from '../validation/fields';
import { normalizeTypedText } from '../validation/typed-text';
import { EXPENSE_CATEGORIES, type Expense } from './records';

const expenseFields = {
    amount: createAmountField(),
    currency: createStringField((text) =>
        normalizeTypedText(text).toUpperCase(),
    )
        .test(
            createRule<string>(
                'invalid_currency',
                'be a three-letter ISO 4217 code',
                (code) => /^[A-Z]{3}$/.test(code),
            ),
        )
        .optional(),
    category: createEnumField(EXPENSE_CATEGORIES),
    date: createDateField(),
    payerId: createIdField().nullable().optional(),
    note: createOptionalTextField(500),
};

const newExpenseSchema = createObjectSchema({
    id: createIdField(),
    ...expenseFields,
});
export type NewExpenseInput = InferType<typeof newExpenseSchema>;

export function buildExpense(
    input: NewExpenseInput & Partial<Pick<Expense, 'payslipId'>>,
    {
        circleId,
        actor,
        now,
    }: Pick<MutationContext, 'circleId' | 'actor' | 'now'>,
): Expense {
    return {
        id: input.id,
        circleId,
        amount: input.amount,
        currency: input.currency ?? DEFAULT_CURRENCY,
        category: input.category,
        date: input.date,
        payerId: input.payerId ?? null,
        note: input.note ?? null,
        receiptPath: null,
        payslipId: input.payslipId ?? null,
        createdBy: actor.id,
        createdAt: now,
        editorIds: {},
    };
}

/** Accepts a former member too: they may have left while the expense was queued. */
function* assertPayer(payerId: string | null | undefined): RecordReader<void> {
    if (payerId && !(yield* findStoredRecord('member', payerId))) {
        throw createValidationError({
            path: 'payerId',
            code: 'not_a_member',
            message: `payerId must be the id of a current or former member, received "${payerId}"`,
        });
    }
}

export const addExpense = defineMutation({
    name: 'expense.add',
    method: 'POST',
    path: '/expenses',
    permission: 'expenses.manage',
    schema: newExpenseSchema,
    *apply(input, context) {
        if (yield* findStoredRecord('expense', input.id)) return NO_WRITES;
        yield* assertPayer(input.payerId);
        return { writes: [putRecord('expense', buildExpense(input, context))] };
    },
});

export const editExpense = defineMutation({
    name: 'expense.edit',
    method: 'PATCH',
    path: '/expenses/:id',
    permission: 'expenses.manage',
    schema: createObjectSchema({
        id: createIdField(),
        ...makeOptional(expenseFields),
        /** The values that the actor saw in the edited fields. */
        expectedValues: createObjectSchema(
            makeOptional(expenseFields),
        ).optional(),
    }),
    *apply({ expectedValues, ...patch }, { actor }) {
        const expense = yield* requireRecord('expense', patch.id);
        const edited = applyEdit(expense, patch, {
            actorId: actor.id,
            expectedValues,
            conflictCode: 'expense_edited',
        });
        if (isDeepEqual(edited, expense)) return NO_WRITES;
        if (edited.payerId !== expense.payerId)
            yield* assertPayer(edited.payerId);
        return { writes: [putRecord('expense', edited)] };
    },
});

/** Has no generated route: the server applies it once it has stored an uploaded file as `receiptPath`. */
export const attachReceipt = defineMutation({
    name: 'expense.attachReceipt',
    method: 'POST',
    path: '/expenses/:id/receipt',
    permission: 'expenses.manage',
    schema: createObjectSchema({
        id: createIdField(),
        receiptPath: createStringField(),
    }),
    *apply({ id, receiptPath }) {
        // A deleted expense accepts its receipt, so that a restore brings back both.
        const stored = yield* findStoredRecord('expense', id);
        if (!stored)
            throw createNotFoundError(`expense "${id}" does not exist`);
        return {
            writes: [
                {
                    ...stored,
                    type: 'expense',
                    record: { ...stored.record, receiptPath },
                },
            ],
        };
    },
});

export const removeReceipt = defineMutation({
    name: 'expense.removeReceipt',
    method: 'DELETE',
    path: '/expenses/:id/receipt',
    permission: 'expenses.manage',
    schema: createObjectSchema({
        id: createIdField(),
        /** When given, a different receipt that was attached in the meantime is retained. */
        receiptPath: createOptionalTextField(64),
    }),
    *apply({ id, receiptPath }) {
        const expense = yield* requireRecord('expense', id);
        return expense.receiptPath &&
            expense.receiptPath === (receiptPath ?? expense.receiptPath)
            ? {
                  writes: [
                      putRecord('expense', { ...expense, receiptPath: null }),
                  ],
              }
            : NO_WRITES;
    },
});

export const expenseDeletion = defineDeletionMutations({
    type: 'expense',
    path: '/expenses',
    permission: 'expenses.manage',
});

export const expenseMutations = [
    addExpense,
    editExpense,
    removeReceipt,
    expenseDeletion.remove,
    expenseDeletion.restore,
];
