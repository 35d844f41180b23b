import { createAssignmentReader } from '../circles/assignment';
import type { Member } from '../circles/records';
import type { NotificationText } from '../notifications/notification';
import { hasPermission } from '../permissions';
import {
    createIdField,
    createTextField,
    createTimeField,
} from '../validation/fields';

const ASSIGNMENT_TEXT: NotificationText = {
    en: { title: 'A task was assigned to you', body: 'Open Marva to see it.' },
    he: { title: 'משימה חדשה באחריותך', body: 'הפרטים מחכים במרווה.' },
    ar: { title: 'مهمة جديدة بعهدتك', body: 'التفاصيل في مارفا.' },
    ru: { title: 'Вам поручена задача', body: 'Подробности — в Марве.' },
};

/** The input fields that routines and single tasks share. */
export const taskFields = {
    title: createTextField(200),
    time: createTimeField().nullable().optional(),
    assigneeId: createIdField().nullable().optional(),
};

/** False for a missing assignee, a former member, and one whose role cannot mark tasks: anyone may then take the task. */
export function isActiveAssignee(
    assignee: Member | undefined,
): assignee is Member {
    return !!assignee && hasPermission(assignee.role, 'care.mark');
}

export const prepareAssignment = createAssignmentReader(ASSIGNMENT_TEXT);
