import { createConflictError } from '../errors';
import { buildExpense } from '../expenses/mutations';
import { DEFAULT_CURRENCY } from '../money';
import { updateEditorIds } from '../sync/edit-conflict';
import {
    defineMutation,
    deleteRecord,
    NO_WRITES,
    putRecord,
    type RecordWrite,
} from '../sync/mutation';
import {
    findRecord,
    findStoredRecord,
    listRecords,
    requireRecord,
    type RecordReader,
} from '../sync/reads';
import { addMonths, getMonthStart } from '../time/local-date';
import { toLocalDate } from '../time/zoned-time';
import {
    createIdField,
    createObjectSchema,
    createOptionalTextField,
} from '../validation/fields';
import { getPayslipExpenseId, getPayslipStatus } from './payslip-history';
import type { Payslip } from './records';

/** Adds the total cost of an effective payslip to the expenses, unless its month already has one. */
export const addPayslipExpense = defineMutation({
    name: 'payslip.addExpense',
    method: 'POST',
    path: '/payslips/:id/expense',
    permission: 'payroll.manage',
    isOnlineOnly: true,
    schema: createObjectSchema({
        id: createIdField(),
        note: createOptionalTextField(500),
    }),
    *apply({ id, note }, context) {
        const payslip = yield* requireRecord('payslip', id);
        const { caregiverId, month, totalCost } = payslip;
        const expenseId = getPayslipExpenseId(payslip);
        if ((yield* findRecord('expense', expenseId))?.payslipId)
            return NO_WRITES;

        const status = getPayslipStatus(
            payslip,
            yield* listRecords('payslip', { where: { caregiverId, month } }),
        );
        if (status !== 'final' || totalCost === 0) {
            throw createConflictError(
                'payslip_not_payable',
                `payslip "${id}" must be final with a totalCost above 0, received status "${status}" and totalCost ${totalCost}`,
            );
        }
        const today = toLocalDate(context.now, context.timezone);
        const payDate = getMonthStart(addMonths(month, 1));
        const expense = buildExpense(
            {
                id: expenseId,
                amount: totalCost,
                category: 'caregiver',
                date: payDate < today ? payDate : today,
                payerId: context.actor.id,
                note,
                payslipId: id,
            },
            context,
        );
        return { writes: [putRecord('expense', expense)] };
    },
});

/** Moves the month's expense to `correction`. A deleted one is updated too, so that a restore has the corrected amount. */
export function* updatePayslipExpense(
    correction: Payslip,
    actorId: string,
): RecordReader<RecordWrite[]> {
    const stored = yield* findStoredRecord(
        'expense',
        getPayslipExpenseId(correction),
    );
    // Family members read expenses and can choose their ids, so only one that an admin created from a payslip follows it.
    if (!stored?.record.payslipId) return [];
    if (correction.totalCost === 0)
        return [deleteRecord('expense', stored.record)];
    const cost = { amount: correction.totalCost, currency: DEFAULT_CURRENCY };
    const record = {
        ...stored.record,
        ...cost,
        editorIds: updateEditorIds(
            stored.record.editorIds,
            stored.record,
            cost,
            actorId,
        ),
        payslipId: correction.id,
    };
    return [{ type: 'expense', record, isDeleted: stored.isDeleted }];
}
