import { markDose } from '@marva/domain/medications/dose-mutations';
import { addMedication } from '@marva/domain/medications/mutations';
import { addNote } from '@marva/domain/notes/mutations';
import { addTask } from '@marva/domain/tasks/mutations';
import { randomUUID } from 'node:crypto';

export const screens = [
    {
        name: 'inbox',
        path: '/notifications',
        // Opening the inbox marks it as read, so this case does not share the demo.
        isEmpty: true,
        async setUp({ circle: { admin, family, caregiver, professional } }) {
            const medicationId = randomUUID();
            await admin.submitMutation(addMedication, {
                id: medicationId,
                name: 'Ramipril',
                doseText: '5 mg',
                times: ['14:00'],
            });
            await caregiver.submitMutation(markDose, {
                medicationId,
                date: '2027-01-07',
                time: '14:00',
                state: 'given',
            });
            await family.submitMutation(addTask, {
                id: randomUUID(),
                title: 'Buy gloves',
                assigneeId: admin.id,
            });
            await professional.submitMutation(addNote, {
                id: randomUUID(),
                text: 'The wound is clean.',
            });
        },
    },
    { name: 'empty', path: '/notifications', role: 'caregiver', isEmpty: true },
    { name: 'settings', path: '/settings/notifications' },
    {
        name: 'reminders-off',
        path: '/today',
        role: 'caregiver',
        async interact({ page, t }) {
            await page.context().clearPermissions();
            await page.reload();
            await page.getByText(t('notifications.remindersOff')).waitFor();
        },
    },
];
