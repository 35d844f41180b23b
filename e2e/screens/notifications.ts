import { markDose } from '@marva/domain/medications/dose-mutations';
import { undoDoseMark } from '@marva/domain/medications/mark-mutations';
import { addNote } from '@marva/domain/notes/mutations';
import { addTask } from '@marva/domain/tasks/mutations';
import { createMedication } from '@marva/server/testing/medications';
import { randomUUID } from 'node:crypto';

export const screens = [
    {
        name: 'inbox',
        path: '/notifications',
        // Opening the inbox marks it as read, so this case does not share the demo.
        isEmpty: true,
        async setUp({ circle: { admin, family, caregiver, professional } }) {
            const slot = await createMedication(family, {
                times: ['12:00'],
                changedAt: '2027-01-06T06:00+02:00',
            });
            const earlierMark = {
                ...slot,
                date: '2027-01-06',
                state: 'skipped',
            };
            const markId = randomUUID();
            await caregiver.submitMutation(markDose, earlierMark, markId);
            await caregiver.submitMutation(undoDoseMark, {
                ...earlierMark,
                markId,
            });
            for (const member of [caregiver, family])
                await member.submitMutation(markDose, {
                    ...slot,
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
