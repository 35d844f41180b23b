import { createValidationError } from '@marva/domain/errors';
import {
    canReadRecord,
    getRecordDefinition,
    getSortKey,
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
import { cursorField, decodeCursor, encodeCursor } from '../http/cursor';
import { defineCircleRoute, type Route } from '../http/route';
import { buildRecordQuery } from './record-store';

export const MAX_PAGE_SIZE = 1000;

export const listCursorSchema = createObjectSchema({
    sortKey: createStringField(),
    id: createIdField(),
});
export const limitField = createStringField()
    .test(
        createRule<string>(
            'invalid',
            `be an integer from 1 to ${MAX_PAGE_SIZE}`,
            (text) => /^[1-9]\d*$/.test(text) && Number(text) <= MAX_PAGE_SIZE,
        ),
    )
    .optional();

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

function encodeListCursor(type: RecordType, record: AnyRecord): string {
    return encodeCursor({
        sortKey: getSortKey(type, record) ?? '',
        id: record.id,
    });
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
    return defineCircleRoute({
        method: 'GET',
        path,
        permission: readPermission,
        schema: createObjectSchema({
            ...filterFields,
            from: createDateField().optional(),
            to: createDateField().optional(),
            limit: limitField,
            cursor: cursorField,
        }),
        async handle({ context, input, access, response }) {
            const { from, to, limit, cursor, ...where } = input;
            assertDateRange(input);
            const pageSize = Number(limit ?? MAX_PAGE_SIZE);
            const sortKey = sql<string>`coalesce(sort_key, '')`;
            let query = buildRecordQuery(context.db, access, {
                type,
                where,
                ...(history && { from, to }),
            })
                .select('data')
                .orderBy(sortKey, 'desc')
                .orderBy('id', 'desc')
                .limit(pageSize + 1);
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
            const lines = rows[0]?.lines?.split('\n') ?? [];
            const lastLine =
                lines.length > pageSize ? lines[pageSize - 1] : undefined;
            const nextCursor = lastLine
                ? encodeListCursor(type, JSON.parse(lastLine) as AnyRecord)
                : null;
            const items = lines
                .slice(0, pageSize)
                .filter(
                    (json) =>
                        !canRead ||
                        canReadRecord(
                            access.member,
                            type,
                            JSON.parse(json) as AnyRecord,
                        ),
                );
            response
                .type('json')
                .send(
                    `{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`,
                );
        },
    });
}
