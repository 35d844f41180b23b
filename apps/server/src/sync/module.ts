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
    CIRCLE_PATH,
    readIdempotencyKey,
    readInput,
    withCircleCaller,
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
        handleRequest: (context, request) =>
            withCircleCaller(context, request, async (caller) => {
                let call: { input: object; idempotencyKey: string };
                try {
                    call = {
                        input: readInput(mutation.schema, request),
                        idempotencyKey: readIdempotencyKey(request),
                    };
                } catch (error) {
                    // `no_access` takes precedence over `validation_failed`.
                    const { member } = await loadCircleAccess(
                        context.db,
                        caller.circleId,
                        caller.userId,
                    );
                    assertPermission(member.role, mutation.permission);
                    throw error;
                }
                return executeMutation(context, {
                    mutation,
                    ...caller,
                    ...call,
                });
            }),
    };
}

const changesSchema = createObjectSchema({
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
});

const changesRoute: Route = {
    method: 'GET',
    path: `${CIRCLE_PATH}/changes`,
    access: 'care.read',
    schema: changesSchema,
    handleRequest: (context, request) =>
        withCircleCaller(context, request, (caller) => {
            const { cursor, commits } = readInput(changesSchema, request);
            // `readChanges` checks the membership in the snapshot that also gives the circle's version.
            return readChanges(context, {
                ...caller,
                cursor: cursor ? decodeCursor(feedCursorSchema, cursor) : null,
                commits: parseCommitList(commits),
            });
        }),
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
