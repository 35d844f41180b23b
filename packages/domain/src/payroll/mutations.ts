import {
    addCaregiver,
    deleteCaregiver,
    editCaregiver,
} from './caregiver-mutations';
import { addPayslipExpense } from './payslip-expense';
import {
    deletePayslipDraft,
    finalizePayslip,
    savePayslip,
} from './payslip-mutations';
import { approveShift, approveShifts, rejectShift } from './review-mutations';
import {
    editShift,
    logShift,
    shiftDeletion,
    startShift,
} from './shift-mutations';

export const payrollMutations = [
    addCaregiver,
    editCaregiver,
    deleteCaregiver,
    logShift,
    startShift,
    editShift,
    shiftDeletion.remove,
    shiftDeletion.restore,
    approveShift,
    rejectShift,
    approveShifts,
    savePayslip,
    finalizePayslip,
    deletePayslipDraft,
    addPayslipExpense,
];
