import { calendarRecords } from './calendar/records';
import { circleRecords } from './circles/records';
import { expenseRecords } from './expenses/records';
import { medicationRecords } from './medications/records';
import { noteRecords } from './notes/records';
import { payrollRecords } from './payroll/records';
import { taskRecords } from './tasks/records';
import { vitalRecords } from './vitals/records';

/** Every type of synchronized record, by its name in the change feed. */
export const recordDefinitions = {
    ...circleRecords,
    ...vitalRecords,
    ...calendarRecords,
    ...medicationRecords,
    ...taskRecords,
    ...noteRecords,
    ...payrollRecords,
    ...expenseRecords,
};
