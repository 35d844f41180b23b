import auth from './auth.json';
import calendar from './calendar.json';
import chat from './chat.json';
import circles from './circles.json';
import common from './common.json';
import expenses from './expenses.json';
import medications from './medications.json';
import members from './members.json';
import notes from './notes.json';
import notifications from './notifications.json';
import payroll from './payroll.json';
import profile from './profile.json';
import report from './report.json';
import settings from './settings.json';
import sync from './sync.json';
import tasks from './tasks.json';
import today from './today.json';
import vitals from './vitals.json';

export const ar = {
    auth,
    calendar,
    chat,
    circles,
    common,
    expenses,
    medications,
    members,
    notes,
    notifications,
    payroll,
    profile,
    report,
    settings,
    sync,
    tasks,
    today,
    vitals,
};
