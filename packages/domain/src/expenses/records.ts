export const expenseRecords = {};
