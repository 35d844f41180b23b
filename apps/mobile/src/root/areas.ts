import type { Area } from '../navigation/area';
import { calendarArea } from '../screens/calendar/area';
import { chatArea } from '../screens/chat/area';
import { circlesArea } from '../screens/circles/area';
import { expensesArea } from '../screens/expenses/area';
import { medicationsArea } from '../screens/medications/area';
import { membersArea } from '../screens/members/area';
import { moreArea } from '../screens/more/area';
import { notesArea } from '../screens/notes/area';
import { notificationsArea } from '../screens/notifications/area';
import { payrollArea } from '../screens/payroll/area';
import { profileArea } from '../screens/profile/area';
import { reportArea } from '../screens/report/area';
import { settingsArea } from '../screens/settings/area';
import { syncArea } from '../screens/sync/area';
import { tasksArea } from '../screens/tasks/area';
import { todayArea } from '../screens/today/area';
import { vitalsArea } from '../screens/vitals/area';

/** In the order in which their parts appear on Today and More. */
export const AREAS: readonly Area[] = [
    circlesArea,
    profileArea,
    membersArea,
    todayArea,
    medicationsArea,
    tasksArea,
    calendarArea,
    vitalsArea,
    notesArea,
    reportArea,
    payrollArea,
    expensesArea,
    chatArea,
    notificationsArea,
    settingsArea,
    syncArea,
    moreArea,
];
