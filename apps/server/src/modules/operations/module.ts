import { emptySchema } from '@marva/domain/validation/fields';
import { sql } from 'kysely';
import type { ServerModule } from '../../context';
import { deleteExpiredRateLimits } from '../../http/rate-limit';
import { definePublicRoute } from '../../http/route';

const healthRoute = definePublicRoute({
    method: 'GET',
    path: '/health',
    schema: emptySchema,
    handle: () => Promise.resolve({ status: 'ok' }),
});

const readinessRoute = definePublicRoute({
    method: 'GET',
    path: '/ready',
    schema: emptySchema,
    async handle({ context }) {
        await sql`SELECT 1`.execute(context.db);
        return { status: 'ok' };
    },
});

export const operationsModule: ServerModule = {
    routes: [healthRoute, readinessRoute],
    sweeps: { deleteExpiredRateLimits },
};
