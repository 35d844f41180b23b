import { createNotFoundError } from '@marva/domain/errors';
import compression from 'compression';
import cors from 'cors';
import express, { json as parseJson, type Express } from 'express';
import type { ServerContext } from '../context';
import { createErrorHandler } from './error-response';
import type { Route } from './route';
import { createWebAppRouter } from './web-app';

export const MAX_BODY_BYTES = 100 * 1024;
/** Selects first pulls and long lists, which are slow on a mobile network. */
const MIN_COMPRESSED_BYTES = 64 * 1024;

/** `pendingHandlers` holds each handler until it settles, which can be after its client has disconnected. */
export function createExpressApp(
    context: ServerContext,
    pendingHandlers: Set<Promise<unknown>>,
): Express {
    const { config, logger, modules } = context;
    const app = express();
    app.disable('x-powered-by')
        .disable('etag')
        .set('trust proxy', config.trustedProxyCount);
    app.use(cors({ origin: config.allowedOrigins, maxAge: 7200 }));
    app.use((_request, response, next) => {
        response.set({
            'Cache-Control': 'no-store',
            'X-Content-Type-Options': 'nosniff',
        });
        next();
    });
    app.get(/^\/v1\//, compression({ threshold: MIN_COMPRESSED_BYTES }));
    app.use(parseJson({ limit: MAX_BODY_BYTES }));

    for (const route of modules.flatMap((module) => module.routes ?? [])) {
        app[route.method.toLowerCase() as Lowercase<Route['method']>](
            route.path,
            async (request, response) => {
                const handler = route.handleRequest(context, request, response);
                pendingHandlers.add(handler);
                const body = await handler.finally(() =>
                    pendingHandlers.delete(handler),
                );
                if (response.headersSent) return;
                if (body === undefined) response.status(204).end();
                else response.json(body);
            },
        );
    }

    if (config.webDirectory) app.use(createWebAppRouter(config.webDirectory));
    app.use((request) => {
        throw createNotFoundError(
            `no route matches ${request.method} ${request.path}`,
        );
    });
    app.use(createErrorHandler(logger));
    return app;
}
