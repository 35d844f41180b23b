export const payrollRecords = {};
