import type { ServerModule } from '../context';
import { syncModule } from '../sync/module';
import { authModule } from './auth/module';
import { calendarModule } from './calendar/module';
import { chatModule } from './chat/module';
import { circlesModule } from './circles/module';
import { expensesModule } from './expenses/module';
import { medicationsModule } from './medications/module';
import { membersModule } from './members/module';
import { notificationsModule } from './notifications/module';
import { operationsModule } from './operations/module';
import { payrollModule } from './payroll/module';
import { tasksModule } from './tasks/module';

export const MODULES: readonly ServerModule[] = [
    syncModule,
    authModule,
    calendarModule,
    chatModule,
    circlesModule,
    expensesModule,
    medicationsModule,
    membersModule,
    notificationsModule,
    operationsModule,
    payrollModule,
    tasksModule,
];
