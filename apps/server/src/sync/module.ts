import { MUTATIONS } from '@marva/domain/mutation-registry';
import { assertPermission } from '@marva/domain/permissions';
import type { Mutation } from '@marva/domain/sync/mutation';
import { getRecordDefinition, RECORD_TYPES } from '@marva/domain/sync/records';
import {
    createObjectSchema,
    createRule,
    createStringField,
} from '@marva/domain/validation/fields';
import type { ServerModule } from '../context';
import { cursorField, decodeCursor } from '../http/cursor';
import {
    authenticateRequest,
    CIRCLE_PATH,
    defineUserRoute,
    readCircleId,
    readIdempotencyKey,
    readInput,
    type Route,
} from '../http/route';
import { readChanges } from './change-feed';
import { loadCircleAccess } from './circle-access';
import { executeMutation } from './execute-mutation';
import {
    COMMIT_LIST_PATTERN,
    feedCursorSchema,
    parseCommitList,
} from './feed-cursor';
import { defineListRoute } from './list-route';

function defineMutationRoute(mutation: Mutation): Route {
    return {
        method: mutation.method,
        path: CIRCLE_PATH + mutation.path,
        access: mutation.permission,
        schema: mutation.schema,
        async handleRequest(context, request) {
            const { userId } = await authenticateRequest(context, request);
            const circleId = readCircleId(request);
            let call: { input: object; idempotencyKey: string };
            try {
                call = {
                    input: readInput(mutation.schema, request),
                    idempotencyKey: readIdempotencyKey(request),
                };
            } catch (error) {
                // As on every circle route, `no_access` takes precedence over `validation_failed`.
                const { member } = await loadCircleAccess(
                    context.db,
                    circleId,
                    userId,
                );
                assertPermission(member.role, mutation.permission);
                throw error;
            }
            return executeMutation(context, {
                mutation,
                circleId,
                userId,
                ...call,
            });
        },
    };
}

const changesRoute: Route = {
    ...defineUserRoute({
        method: 'GET',
        path: `${CIRCLE_PATH}/changes`,
        schema: createObjectSchema({
            cursor: cursorField,
            commits: createStringField()
                .test(
                    createRule<string>(
                        'invalid',
                        'be a comma-separated list of at most 50 commit values',
                        (text) => COMMIT_LIST_PATTERN.test(text),
                    ),
                )
                .optional(),
        }),
        // `readChanges` checks the membership in the snapshot that also gives the circle's version.
        handle: ({ context, input, request, session }) =>
            readChanges(context, {
                circleId: readCircleId(request),
                userId: session.userId,
                cursor: input.cursor
                    ? decodeCursor(feedCursorSchema, input.cursor)
                    : null,
                commits: parseCommitList(input.commits),
            }),
    }),
    access: 'care.read',
};

const listRoutes = RECORD_TYPES.flatMap((type) => {
    const { listPath, hasOwnListRoute } = getRecordDefinition(type);
    return listPath && !hasOwnListRoute
        ? [defineListRoute(type, listPath)]
        : [];
});

/** The routes generated from the domain package's records and mutations. */
export const syncModule: ServerModule = {
    routes: [
        changesRoute,
        ...MUTATIONS.map(defineMutationRoute),
        ...listRoutes,
    ],
};
