import { LOCALES } from '@marva/domain/locales';
import { MINUTES_PER_DAY } from '@marva/domain/time/local-date';
import { addMinutes } from '@marva/domain/time/zoned-time';
import {
    createEnumField,
    createIdField,
    createInstantField,
    createObjectSchema,
    createTextField,
} from '@marva/domain/validation/fields';
import type { ServerModule } from '../../context';
import { cursorField } from '../../http/cursor';
import { defineUserRoute } from '../../http/route';
import { readInbox } from './inbox';

const RETENTION_DAYS = 90;

const inboxRoute = defineUserRoute({
    method: 'GET',
    path: '/v1/notifications',
    schema: createObjectSchema({
        cursor: cursorField,
        locale: createEnumField(LOCALES).optional(),
    }),
    handle: ({ context, input, session }) =>
        readInbox(context.db, session.userId, input),
});

const markReadRoute = defineUserRoute({
    method: 'POST',
    path: '/v1/notifications/read',
    schema: createObjectSchema({
        id: createIdField().optional(),
        until: createInstantField().optional(),
    }),
    async handle({ context, input: { id, until }, session }) {
        let query = context.db
            .updateTable('notifications')
            .set({ read_at: context.clock.getNow() })
            .where('user_id', '=', session.userId)
            .where('read_at', 'is', null);
        if (id) query = query.where('id', '=', id);
        if (until) query = query.where('created_at', '<=', until);
        await query.execute();
    },
});

const registerDeviceRoute = defineUserRoute({
    method: 'PUT',
    path: '/v1/me/push-token',
    schema: createObjectSchema({ token: createTextField(512) }),
    handle: ({ context, input, session }) =>
        context.pushSender.register(session.userId, input.token),
});

export const notificationsModule: ServerModule = {
    routes: [inboxRoute, markReadRoute, registerDeviceRoute],
    sweeps: {
        async deleteExpiredNotifications({ db, clock }) {
            await db
                .deleteFrom('notifications')
                .where(
                    'created_at',
                    '<',
                    addMinutes(
                        clock.getNow(),
                        -RETENTION_DAYS * MINUTES_PER_DAY,
                    ),
                )
                .execute();
        },
    },
};
