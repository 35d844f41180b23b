import { createValidationError } from '@marva/domain/errors';
import {
    getRecordDefinition,
    getSortKey,
    getSortKeyBounds,
    type AnyRecord,
    type RecordType,
} from '@marva/domain/sync/records';
import {
    createDateField,
    createIdField,
    createObjectSchema,
    createRule,
    createStringField,
    createTextField,
} from '@marva/domain/validation/fields';
import { sql } from 'kysely';
import { buildListPage, cursorField, decodeCursor } from '../http/cursor';
import { defineCircleRoute, type Route } from '../http/route';
import { buildRecordQuery } from './record-store';

export const MAX_PAGE_SIZE = 1000;

export const listCursorSchema = createObjectSchema({
    sortKey: createStringField(),
    id: createIdField(),
});
const limitField = createStringField()
    .test(
        createRule<string>(
            'invalid',
            `be an integer from 1 to ${MAX_PAGE_SIZE}`,
            (text) => /^[1-9]\d*$/.test(text) && Number(text) <= MAX_PAGE_SIZE,
        ),
    )
    .optional();

export const dateRangeFields = {
    from: createDateField().optional(),
    to: createDateField().optional(),
};
export const listQueryFields = {
    ...dateRangeFields,
    limit: limitField,
    cursor: cursorField,
};

export function assertDateRange({
    from,
    to,
}: {
    from?: string;
    to?: string;
}): void {
    if (from && to && to < from) {
        throw createValidationError({
            path: 'to',
            code: 'invalid_date',
            message: `to must not be before from (${from}), received ${to}`,
        });
    }
}

function getListPosition(type: RecordType, record: AnyRecord): object {
    const listField = getRecordDefinition(type).history?.listField;
    return {
        sortKey: listField
            ? Reflect.get(record, listField)
            : (getSortKey(type, record) ?? ''),
        id: record.id,
    };
}

/** Defines the list route of `type`: live records, newest first. */
export function defineListRoute(type: RecordType, path: string): Route {
    const {
        readPermission,
        listFilters = [],
        history,
        canRead,
    } = getRecordDefinition(type);
    const filterFields = Object.fromEntries(
        listFilters.map((field) => [field, createTextField(100).optional()]),
    );
    const dateKey = history?.listField
        ? sql<string>`(data->>${sql.lit(history.listField)}) COLLATE "C"`
        : sql<string>`sort_key`;
    const sortKey = sql<string>`coalesce(${dateKey}, '')`;
    return defineCircleRoute({
        method: 'GET',
        path,
        permission: readPermission,
        schema: createObjectSchema({
            ...filterFields,
            ...listQueryFields,
        }),
        async handle({ context, input, access, response }) {
            const { from, to, limit, cursor, ...where } = input;
            assertDateRange(input);
            const pageSize = Number(limit ?? MAX_PAGE_SIZE);

            let query = buildRecordQuery(context.db, access, { type, where })
                .select('data')
                .orderBy(sortKey, 'desc')
                .orderBy('id', 'desc');
            // A read rule applies before paging, or the cursor would reveal a record that the member may not read.
            if (!canRead) query = query.limit(pageSize + 1);
            const { start, end } = getSortKeyBounds(
                type,
                history ? { from, to } : {},
                access.timezone,
            );
            if (start) query = query.where(dateKey, '>=', start);
            if (end) query = query.where(dateKey, '<', end);
            if (cursor) {
                const position = decodeCursor(listCursorSchema, cursor);
                query = query.where(
                    sql<boolean>`(${sortKey}, id) < (${position.sortKey}, ${position.id})`,
                );
            }

            // Records pass through as lines of JSON text; they are parsed only for the cursor and for a record-level read rule.
            const { rows } = await sql<{
                lines: string | null;
            }>`SELECT string_agg(data::text, chr(10)) AS lines FROM ${query} AS page`.execute(
                context.db,
            );
            const lines = (rows[0]?.lines?.split('\n') ?? []).filter(
                (json) =>
                    !canRead ||
                    canRead(access.member, JSON.parse(json) as AnyRecord),
            );
            const { items, nextCursor } = buildListPage(
                lines,
                pageSize,
                (json) => getListPosition(type, JSON.parse(json) as AnyRecord),
            );
            response
                .type('json')
                .send(
                    `{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`,
                );
        },
    });
}
