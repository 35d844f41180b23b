import { createValidationError, DomainError } from '@marva/domain/errors';
import { isUuid } from '@marva/domain/ids';
import { assertPermission, type Permission } from '@marva/domain/permissions';
import {
    createIdField,
    createObjectSchema,
} from '@marva/domain/validation/fields';
import {
    parseInput,
    type InputSchema,
} from '@marva/domain/validation/parse-input';
import type { Request, Response } from 'express';
import type { ServerContext } from '../context';
import {
    createCircleAccessError,
    loadCircleAccess,
    type CircleAccess,
} from '../sync/circle-access';
import { consumeCircleWrite, refundCircleWrite } from './rate-limit';
import {
    assertSessionExists,
    authenticateToken,
    verifyToken,
    type Session,
} from './sessions';

export const CIRCLE_PATH = '/v1/circles/:circleId';

export interface Route {
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    path: string;
    /** Anyone, any signed-in user, or a member of the circle who has this permission. */
    access: 'public' | 'user' | Permission;
    schema: InputSchema<object>;
    /** The result is sent as JSON, or as 204 if undefined, unless the handler has responded itself. */
    handleRequest(
        context: ServerContext,
        request: Request,
        response: Response,
    ): Promise<unknown>;
}

interface RouteOptions<Input, Caller> {
    method: Route['method'];
    path: string;
    /** Validates the path parameters merged over the query (GET) or the body. */
    schema: InputSchema<Input>;
    handle(
        call: {
            context: ServerContext;
            input: Input;
            request: Request;
            response: Response;
        } & Caller,
    ): Promise<unknown>;
}

const idempotencyKeySchema = createObjectSchema({
    'Idempotency-Key': createIdField(),
});

export function readInput<Input>(
    schema: InputSchema<Input>,
    request: Request,
): Input {
    const values: unknown =
        request.method === 'GET' ? request.query : (request.body ?? {});
    if (Array.isArray(values))
        throw createValidationError({
            path: 'body',
            code: 'invalid',
            message: 'body must be a JSON object',
        });
    return parseInput(schema, { ...(values as object), ...request.params });
}

export function readIdempotencyKey(request: Request): string {
    return parseInput(idempotencyKeySchema, {
        'Idempotency-Key': request.get('Idempotency-Key'),
    })['Idempotency-Key'];
}

function readCircleId(request: Request): string {
    const circleId = String(request.params.circleId).toLowerCase();
    if (!isUuid(circleId)) throw createCircleAccessError(circleId);
    return circleId;
}

function readBearerToken(request: Request): string | undefined {
    return /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
}

/**
 * Authenticates a request to a circle, and rate-limits a write, without a query of its own: `action` must pass `sessionId`
 * to its access query. When the request is refused, a revoked session takes precedence as `unauthenticated`.
 */
export async function withCircleCaller<Result>(
    context: ServerContext,
    request: Request,
    action: (caller: {
        circleId: string;
        userId: string;
        sessionId: string;
    }) => Promise<Result>,
): Promise<Result> {
    const session = await verifyToken(context, readBearerToken(request));
    const isWrite = request.method !== 'GET' && request.method !== 'HEAD';
    try {
        if (isWrite) await consumeCircleWrite(session.userId);
        return await action({
            circleId: readCircleId(request),
            userId: session.userId,
            sessionId: session.id,
        });
    } catch (error) {
        if (!(error instanceof DomainError)) throw error;
        await assertSessionExists(context, session).catch(
            async (sessionError: unknown) => {
                // A revoked token must not exhaust the limit of the user's other sessions.
                if (isWrite) await refundCircleWrite(session.userId);
                throw sessionError;
            },
        );
        throw error;
    }
}

export function definePublicRoute<Input extends object>({
    handle,
    ...route
}: RouteOptions<Input, object>): Route {
    return {
        ...route,
        access: 'public',
        handleRequest: (context, request, response) =>
            handle({
                context,
                request,
                response,
                input: readInput(route.schema, request),
            }),
    };
}

export function defineUserRoute<Input extends object>({
    handle,
    ...route
}: RouteOptions<Input, { session: Session }>): Route {
    return {
        ...route,
        access: 'user',
        async handleRequest(context, request, response) {
            const session = await authenticateToken(
                context,
                readBearerToken(request),
            );
            return handle({
                context,
                request,
                response,
                session,
                input: readInput(route.schema, request),
            });
        },
    };
}

/** Defines a route under `/v1/circles/:circleId` for the members who have `permission`. */
export function defineCircleRoute<Input extends object>({
    handle,
    permission,
    ...route
}: RouteOptions<Input, { access: CircleAccess }> & {
    permission: Permission;
}): Route {
    return {
        ...route,
        path: CIRCLE_PATH + route.path,
        access: permission,
        handleRequest: (context, request, response) =>
            withCircleCaller(
                context,
                request,
                async ({ circleId, userId, sessionId }) => {
                    const access = await loadCircleAccess(
                        context.db,
                        circleId,
                        userId,
                        { sessionId },
                    );
                    assertPermission(access.member.role, permission);
                    return handle({
                        context,
                        request,
                        response,
                        access,
                        input: readInput(route.schema, request),
                    });
                },
            ),
    };
}
