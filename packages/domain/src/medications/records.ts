export const medicationRecords = {};
