import type { Role } from '@marva/domain/permissions';
import { addTask, updateTask } from '@marva/domain/tasks/mutations';
import { getInstanceId } from '@marva/domain/tasks/schedule';
import { addTemplate } from '@marva/domain/tasks/template-mutations';
import { addDays, getWeekday } from '@marva/domain/time/local-date';
import { addMinutes } from '@marva/domain/time/zoned-time';
import { randomUUID } from 'node:crypto';
import type { Demo } from './demo';

const ROUTINE_HISTORY_DAYS = 8;
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const ROUTINES: {
    title: string;
    time: string;
    repeatDays: number[];
    role: Role;
    skipNote?: string;
}[] = [
    {
        title: 'Help with shower and dressing',
        time: '08:30',
        repeatDays: EVERY_DAY,
        role: 'caregiver',
    },
    {
        title: 'Hip exercises',
        time: '10:30',
        repeatDays: [0, 2, 4],
        role: 'caregiver',
    },
    {
        title: 'Short walk outside',
        time: '16:00',
        repeatDays: EVERY_DAY,
        role: 'caregiver',
        skipNote: 'Heavy rain',
    },
    {
        title: 'Evening phone call',
        time: '19:00',
        repeatDays: EVERY_DAY,
        role: 'family',
    },
];

export async function seedTasks(demo: Demo): Promise<void> {
    for (const { role, skipNote, ...routine } of ROUTINES) {
        const templateId = randomUUID();
        await demo.submitMutation(
            'admin',
            addTemplate,
            { id: templateId, ...routine, assigneeId: demo.userIds[role] },
            demo.getInstant(-ROUTINE_HISTORY_DAYS, '07:00'),
        );
        for (
            let dayOffset = -ROUTINE_HISTORY_DAYS;
            dayOffset <= 0;
            dayOffset++
        ) {
            const date = addDays(demo.today, dayOffset);
            const weekday = getWeekday(date);
            const doneAt = addMinutes(
                demo.getInstant(dayOffset, routine.time),
                demo.pickInteger(10, 35),
            );
            const isUnmarked = role === 'family' && dayOffset === -4;
            if (
                !routine.repeatDays.includes(weekday) ||
                doneAt > demo.now ||
                isUnmarked
            )
                continue;
            const note = dayOffset === -2 ? skipNote : undefined;
            await demo.submitMutation(
                weekday === 6 ? 'admin' : role,
                updateTask,
                {
                    id: getInstanceId(templateId, date),
                    templateId,
                    date,
                    state: note ? 'skipped' : 'done',
                    note,
                },
                doneAt,
            );
        }
    }

    const createdAt = demo.getInstant(-1, '20:40');
    await demo.submitMutation(
        'admin',
        addTask,
        { id: randomUUID(), title: 'Pick up prescriptions', date: demo.today },
        createdAt,
    );
    await demo.submitMutation(
        'family',
        addTask,
        {
            id: randomUUID(),
            title: 'Return the borrowed walker',
            date: addDays(demo.today, 3),
            assigneeId: demo.userIds.admin,
        },
        createdAt,
    );
}
