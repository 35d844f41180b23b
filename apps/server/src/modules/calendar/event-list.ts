import {
    convertTimezone,
    hasOccurrenceIn,
} from '@marva/domain/calendar/occurrences';
import type { CalendarEvent } from '@marva/domain/calendar/records';
import type { ListPage } from '@marva/domain/sync/records';
import { createObjectSchema } from '@marva/domain/validation/fields';
import { sql } from 'kysely';
import { buildListPage, decodeCursor } from '../../http/cursor';
import { defineCircleRoute } from '../../http/route';
import {
    assertDateRange,
    listCursorSchema,
    listQueryFields,
    MAX_PAGE_SIZE,
} from '../../sync/list-route';
import { buildRecordQuery } from '../../sync/record-store';

/** Lists the events and series that have an occurrence in the dates, latest start first. */
export const listEventsRoute = defineCircleRoute({
    method: 'GET',
    path: '/events',
    permission: 'care.read',
    schema: createObjectSchema(listQueryFields),
    async handle({ context, input, access }): Promise<ListPage<CalendarEvent>> {
        const { from, to, limit, cursor } = input;
        assertDateRange(input);
        const start = sql<string>`(data->>'start') COLLATE "C"`;
        let query = buildRecordQuery(context.db, access, { type: 'event' })
            .select(sql<CalendarEvent>`data`.as('event'))
            .orderBy(start, 'desc')
            .orderBy('id', 'desc');
        if (from)
            query = query.where(
                sql<boolean>`(sort_key IS NULL OR sort_key >= ${from})`,
            );
        if (to) query = query.where(sql<boolean>`data->>'firstDate' <= ${to}`);
        if (cursor) {
            const { sortKey, id } = decodeCursor(listCursorSchema, cursor);
            query = query.where(
                sql<boolean>`(${start}, id) < (${sortKey}, ${id})`,
            );
        }

        const events = (await query.execute())
            .map(({ event }) => event)
            .filter(
                (event) =>
                    !(from ?? to) ||
                    hasOccurrenceIn(event, input, access.timezone),
            );
        const page = buildListPage(
            events,
            Number(limit ?? MAX_PAGE_SIZE),
            (event) => ({ sortKey: event.start, id: event.id }),
        );
        return {
            ...page,
            items: page.items.map((event) =>
                convertTimezone(event, access.timezone),
            ),
        };
    },
});
