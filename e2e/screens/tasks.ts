import { addTask } from '@marva/domain/tasks/mutations';
import { randomUUID } from 'node:crypto';
import { createPathResolver } from '../support/paths';

const createTaskResolver = (isMatch, suffix = '') =>
    createPathResolver(
        '/task-instances',
        isMatch,
        ({ id, date }) => `/tasks/day/${date}/${id}${suffix}`,
    );

export const screens = [
    { name: 'today', path: '/tasks', role: 'caregiver' },
    { name: 'routine', path: '/tasks?view=routine' },
    { name: 'history', path: '/tasks?view=history', role: 'professional' },
    { name: 'empty', path: '/tasks', isEmpty: true },
    {
        name: 'long-offline',
        path: '/tasks',
        isEmpty: true,
        async setUp({ member, circle }) {
            for (const [title, date, assigneeId] of [
                [
                    'Ask the physiotherapist whether the anticoagulant changes the exercises',
                    '2027-01-05',
                    null,
                ],
                [
                    'Записаться к гастроэнтерологу',
                    '2027-01-07',
                    circle.family.id,
                ],
                ['לחדש את המרשמים בקופת החולים', '2027-01-07', member.id],
            ])
                await member.submitMutation(addTask, {
                    id: randomUUID(),
                    title,
                    date,
                    assigneeId,
                });
        },
        async interact({ page, t }) {
            await page
                .getByRole('main')
                .getByText(t('tasks.overdue'))
                .waitFor();
            await page.context().setOffline(true);
            await page.getByRole('checkbox').last().click();
            await page.getByRole('main').getByText(t('sync.pending')).waitFor();
        },
    },
    {
        name: 'open-task',
        path: createTaskResolver((task) => !task.assigneeId),
    },
    {
        name: 'skipped-task',
        path: createTaskResolver((task) => task.state === 'skipped'),
    },
    { name: 'new-task', path: '/tasks/new' },
    {
        name: 'edit-one-day',
        path: createTaskResolver(
            (task) => task.templateId && task.state === 'open',
            '/edit',
        ),
    },
    { name: 'new-routine', path: '/tasks/routines/new', isEmpty: true },
    {
        name: 'edit-routine',
        async path(member) {
            const { id } = (await member.listItems('/task-templates')).find(
                (template) => template.repeatDays.length < 7,
            );
            return `/tasks/routines/${id}/edit`;
        },
    },
];
