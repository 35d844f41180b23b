import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { deleteRecord } from '../sync/mutation';
import { createTestCircle } from '../testing/test-circle';
import {
    addExpense,
    attachReceipt,
    editExpense,
    expenseDeletion,
    removeReceipt,
} from './mutations';
import { EXPENSE_CATEGORIES } from './records';
import { calculateTotals } from './totals';

function createExpense(overrides = {}, circle = createTestCircle()) {
    const input = {
        id: randomUUID(),
        amount: 100,
        category: 'medical',
        date: '2027-01-07',
        ...overrides,
    };
    const { error } = circle.applyMutation('family', addExpense, input);
    return {
        circle,
        input,
        error,
        id: input.id,
        getExpense: () => circle.getRecord('expense', input.id),
    };
}

describe('addExpense', () => {
    test.each([0.01, 19.99, 1_000_000])(
        'accepts the amount %d in the default currency',
        (amount) => {
            expect(createExpense({ amount }).getExpense()).toMatchObject({
                amount,
                currency: 'ILS',
                payerId: null,
                note: null,
            });
        },
    );

    test.each([
        ['amount', 0],
        ['amount', -5],
        ['amount', 1_000_000.01],
        ['amount', 1.005],
        ['amount', '12'],
        ['currency', 'SHEKEL'],
        ['currency', '₪'],
        ['category', 'food'],
        ['date', '2027-02-30'],
    ])('refuses %s %j', (field, value) => {
        expect(() => createExpense({ [field]: value })).toThrow(
            `${field} must`,
        );
    });

    test('normalizes the currency code', () => {
        expect(createExpense({ currency: ' usd ' }).getExpense().currency).toBe(
            'USD',
        );
    });

    test('no input sets payslipId or receiptPath', () => {
        const internalFields = {
            payslipId: randomUUID(),
            receiptPath: 'other.jpg',
        };
        const { circle, id, getExpense } = createExpense(internalFields);
        circle.applyMutation('admin', editExpense, { id, ...internalFields });
        expect(getExpense()).toMatchObject({
            payslipId: null,
            receiptPath: null,
        });
    });

    test('accepts a payer who has left and refuses one who never joined', () => {
        const circle = createTestCircle();
        const payerId = circle.userIds.caregiver;
        circle.storeOutcome({
            writes: [
                deleteRecord('member', circle.getRecord('member', payerId)),
            ],
        });
        expect(createExpense({ payerId }, circle).getExpense().payerId).toBe(
            payerId,
        );
        expect(
            createExpense({ payerId: randomUUID() }).error.details.issues,
        ).toMatchObject([{ path: 'payerId' }]);
    });

    test('a repeated add does not restore a deleted expense', () => {
        const { circle, id, input } = createExpense();
        circle.applyMutation('admin', expenseDeletion.remove, { id });
        expect(
            circle.applyMutation('family', addExpense, input).writes,
        ).toEqual([]);
    });
});

test('edits to different fields both survive', () => {
    const { circle, id, getExpense } = createExpense();
    circle.applyMutation('admin', editExpense, { id, amount: 110 });
    circle.applyMutation('family', editExpense, { id, note: 'Pharmacy' });
    expect(getExpense()).toMatchObject({ amount: 110, note: 'Pharmacy' });
});

test('the second of two edits of an amount is refused with the first editor', () => {
    const { circle, id, input, getExpense } = createExpense();
    const expectedValues = { amount: input.amount };
    circle.applyMutation('admin', editExpense, {
        id,
        amount: 110,
        expectedValues,
    });
    const { error } = circle.applyMutation('family', editExpense, {
        id,
        amount: 120,
        expectedValues,
    });
    expect(error).toMatchObject({
        code: 'expense_edited',
        details: { actorId: circle.userIds.admin },
    });
    expect(getExpense().amount).toBe(110);
});

test('a queued removal of a receipt retains its replacement', () => {
    const { circle, id, getExpense } = createExpense();
    circle.applyMutation('admin', attachReceipt, {
        id,
        receiptPath: 'second.jpg',
    });
    circle.applyMutation('family', removeReceipt, {
        id,
        receiptPath: 'first.jpg',
    });
    expect(getExpense().receiptPath).toBe('second.jpg');
    circle.applyMutation('family', removeReceipt, {
        id,
        receiptPath: 'second.jpg',
    });
    expect(getExpense().receiptPath).toBeNull();
});

describe('calculateTotals', () => {
    test('lists each currency separately, shekels first', () => {
        const totals = calculateTotals([
            { amount: 5, currency: 'EUR', category: 'home' },
            { amount: 0.1, currency: 'ILS', category: 'home' },
            { amount: 0.2, currency: 'ILS', category: 'medical' },
        ]);
        expect(totals).toMatchObject([
            {
                currency: 'ILS',
                amount: 0.3,
                byCategory: [{ key: 'medical' }, { key: 'home' }],
            },
            { currency: 'EUR', amount: 5 },
        ]);
    });

    test('category and payer subtotals sum exactly to the total of their currency', () => {
        const itemArbitrary = fc.record({
            minorUnits: fc.integer({ min: 1, max: 100_000_000 }),
            currency: fc.constantFrom('ILS', 'USD'),
            category: fc.constantFrom(...EXPENSE_CATEGORIES),
            payerId: fc.constantFrom(null, 'first', 'second'),
        });
        const sumDigits = (lines) =>
            lines.reduce(
                (sum, { amount }) =>
                    sum + Number(amount.toFixed(2).replace('.', '')),
                0,
            );
        fc.assert(
            fc.property(
                fc.array(itemArbitrary, { minLength: 1, maxLength: 60 }),
                (items) => {
                    for (const totals of calculateTotals(
                        items.map((item) => ({
                            ...item,
                            amount: item.minorUnits / 100,
                        })),
                    )) {
                        const expectedSum = items
                            .filter((item) => item.currency === totals.currency)
                            .reduce((sum, item) => sum + item.minorUnits, 0);
                        expect(totals.amount).toBe(expectedSum / 100);
                        expect(sumDigits(totals.byCategory)).toBe(expectedSum);
                        expect(sumDigits(totals.byPayer)).toBe(expectedSum);
                    }
                },
            ),
            { seed: 5 },
        );
    });
});
