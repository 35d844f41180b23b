export const calendarRecords = {};
