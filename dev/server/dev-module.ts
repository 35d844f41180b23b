import {
    createInstantField,
    createObjectSchema,
    createOptionalTextField,
    createTextField,
    emptySchema,
} from '@marva/domain/validation/fields';
import type { ServerModule } from '@marva/server/context';
import { definePublicRoute } from '@marva/server/http/route';
import { runSweeps } from '@marva/server/jobs/sweeps';
import type { DevServices } from './services';

/** The routes that control the fakes. */
export function createDevModule({
    clock,
    issueIdToken,
    pushMessages,
}: DevServices): ServerModule {
    return {
        routes: [
            definePublicRoute({
                method: 'POST',
                path: '/dev/id-tokens',
                schema: createObjectSchema({
                    subject: createTextField(200),
                    name: createOptionalTextField(200),
                }),
                handle: async ({ input }) => ({
                    idToken: await issueIdToken({
                        sub: input.subject,
                        name: input.name,
                    }),
                }),
            }),
            definePublicRoute({
                method: 'POST',
                path: '/dev/clock',
                schema: createObjectSchema({
                    now: createInstantField().nullable(),
                }),
                async handle({ input }) {
                    clock.setNow(input.now);
                    return { now: clock.getNow() };
                },
            }),
            definePublicRoute({
                method: 'POST',
                path: '/dev/jobs/run',
                schema: emptySchema,
                async handle({ context }) {
                    await runSweeps(context);
                    return { now: clock.getNow() };
                },
            }),
            definePublicRoute({
                method: 'GET',
                path: '/dev/push-messages',
                schema: emptySchema,
                handle: async () => pushMessages,
            }),
        ],
    };
}
