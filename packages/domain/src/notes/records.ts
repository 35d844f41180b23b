export const noteRecords = {};
