import { sortBy } from '@marva/domain/collections';
import { listRecords } from '@marva/domain/sync/reads';
import type { ListPage } from '@marva/domain/sync/records';
import type { TaskInstance } from '@marva/domain/tasks/records';
import { listTasksOn } from '@marva/domain/tasks/schedule';
import { addDays, listDates } from '@marva/domain/time/local-date';
import { toLocalDate } from '@marva/domain/time/zoned-time';
import {
    createDateField,
    createIdField,
    createObjectSchema,
} from '@marva/domain/validation/fields';
import { sql } from 'kysely';
import type { ServerModule } from '../../context';
import { buildListPage, decodeCursor } from '../../http/cursor';
import { defineCircleRoute } from '../../http/route';
import {
    assertDateRange,
    listQueryFields,
    MAX_PAGE_SIZE,
} from '../../sync/list-route';
import { buildRecordQuery, runReader } from '../../sync/record-store';

/** Untouched instances are listed within this many days of today. */
const SCHEDULE_WINDOW_DAYS = 366;

const taskCursorSchema = createObjectSchema({
    date: createDateField(),
    id: createIdField(),
});

function getListKey({ date, id }: Pick<TaskInstance, 'date' | 'id'>): string {
    return date + id;
}

/** Lists stored tasks merged with the routines' untouched instances, newest first. Without `to`, the latter end today. */
const listTasksRoute = defineCircleRoute({
    method: 'GET',
    path: '/task-instances',
    permission: 'care.read',
    schema: createObjectSchema(listQueryFields),
    async handle({
        context: { db, clock },
        input: { from, to, limit, cursor },
        access,
    }): Promise<ListPage<TaskInstance>> {
        assertDateRange({ from, to });
        const pageSize = Number(limit ?? MAX_PAGE_SIZE);
        const position = cursor
            ? decodeCursor(taskCursorSchema, cursor)
            : undefined;
        let query = buildRecordQuery(db, access, {
            type: 'taskInstance',
            from,
            to,
        })
            .select('data')
            .orderBy('sort_key', 'desc')
            .orderBy('id', 'desc')
            .limit(pageSize + 1);
        if (position)
            query = query.where(
                sql<boolean>`(sort_key, id) < (${position.date}, ${position.id})`,
            );
        const [rows, templates] = await Promise.all([
            query.execute(),
            runReader(db, access, listRecords('taskTemplate')),
        ]);

        const today = toLocalDate(clock.getNow(), access.timezone);
        const windowStart = addDays(today, -SCHEDULE_WINDOW_DAYS);
        const windowEnd = addDays(today, SCHEDULE_WINDOW_DAYS);
        const lastDate = position?.date ?? to ?? today;
        const dates = listDates(
            from && from > windowStart ? from : windowStart,
            lastDate < windowEnd ? lastDate : windowEnd,
        );
        const tasksById = new Map<string, TaskInstance>();
        for (const date of dates.reverse()) {
            if (tasksById.size > pageSize) break;
            for (const task of listTasksOn(templates, [], date)) {
                if (!position || getListKey(task) < getListKey(position))
                    tasksById.set(task.id, task);
            }
        }
        for (const { data } of rows)
            tasksById.set(data.id, data as TaskInstance);

        return buildListPage(
            sortBy(tasksById.values(), getListKey, 'desc'),
            pageSize,
            ({ date, id }) => ({ date, id }),
        );
    },
});

export const tasksModule: ServerModule = { routes: [listTasksRoute] };
