import {
    createNotFoundError,
    createValidationError,
    DomainError,
} from '@marva/domain/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseOutage } from '../db/database';

/** Maps any thrown value to the error that a client may see, and logs the unexpected ones. */
export function toDomainError(error: unknown, logger: Logger): DomainError {
    if (error instanceof DomainError) return error;
    if (isDatabaseOutage(error)) {
        logger.warn({ error }, 'database unavailable');
        return new DomainError(
            503,
            'unavailable',
            'the database is unavailable; retry the request',
        );
    }

    // Express and its body parser mark a malformed request with a 4xx `status`.
    const { status, limit } = (error ?? {}) as {
        status?: number;
        limit?: number;
    };
    if (status === 404) return createNotFoundError('the file does not exist');
    if (status === 413)
        return new DomainError(
            413,
            'payload_too_large',
            `body must be at most ${limit} bytes`,
        );
    if (error instanceof URIError)
        return createValidationError({
            path: 'path',
            code: 'invalid',
            message: 'path must be percent-encoded UTF-8',
        });
    if (status && status >= 400 && status < 500) {
        return createValidationError({
            path: 'body',
            code: 'invalid',
            message: 'body must be a JSON object in UTF-8',
        });
    }

    logger.error({ error }, 'unexpected error');
    return new DomainError(500, 'internal', 'internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
    return (error: unknown, request, response, _next) => {
        const route = (request.route as { path?: string } | undefined)?.path;
        const domainError = toDomainError(
            error,
            logger.child({ method: request.method, route }),
        );
        if (response.headersSent) {
            response.destroy();
            return;
        }
        const { retryAfterSeconds } = domainError.details;
        if (typeof retryAfterSeconds === 'number')
            response.set('Retry-After', String(retryAfterSeconds));
        response
            .status(domainError.status)
            .type('json')
            .json({ error: domainError.toBody() });
    };
}
