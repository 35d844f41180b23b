import {
    assertNameConfirmed,
    circleDeletionSchema,
} from '@marva/domain/members/circle-deletion';
import { listExposedInviteRoles } from '@marva/domain/members/rules';
import { listRecords, requireRecord } from '@marva/domain/sync/reads';
import type { ServerModule } from '../../context';
import { defineCircleRoute } from '../../http/route';
import { runReader } from '../../sync/record-store';
import { getCircleRoom, getUserRoom } from '../../sync/rooms';
import { withMemberLock } from '../../sync/write-circle';
import { deleteUnreferencedReceipts } from '../expenses/receipt-files';
import { deleteAccountRoute } from './account-deletion';
import { revokeDueGrants } from './grant-revocations';

const deleteCircleRoute = defineCircleRoute({
    method: 'DELETE',
    path: '',
    permission: 'circle.manage',
    schema: circleDeletionSchema,
    async handle({ context, input, access }) {
        const { circleId } = access;
        const { version, members } = await withMemberLock(
            context,
            access,
            'circle.manage',
            async (transaction) => {
                const { db } = transaction;
                const circle = await runReader(
                    db,
                    access,
                    requireRecord('circle', circleId),
                );
                assertNameConfirmed(input.patientName, circle.patientName);
                const members = await runReader(
                    db,
                    access,
                    listRecords('member'),
                );
                await db
                    .deleteFrom('circles')
                    .where('id', '=', circleId)
                    .execute();
                return { version: transaction.version, members };
            },
        );

        // The pull that this triggers is refused, which clears each device's cache.
        // The adapter may reorder the two calls, so the event does not go to the circle's room.
        context.io
            .to(members.map(({ id }) => getUserRoom(id)))
            .emit('circle.changed', { circleId, version });
        const room = getCircleRoom(circleId);
        context.io.in(room).socketsLeave(room);
        await deleteUnreferencedReceipts(context).catch((error: unknown) =>
            context.logger.error(
                { error },
                'receipt deletion is left to the next sweep',
            ),
        );
    },
});

export const membersModule: ServerModule = {
    routes: [deleteCircleRoute, deleteAccountRoute],
    sweeps: { revokeDueGrants },
    async onCircleWrite(_context, { db, circleId }, writes) {
        const roles = listExposedInviteRoles(writes);
        if (roles.length > 0)
            await db
                .deleteFrom('invites')
                .where('circle_id', '=', circleId)
                .where('role', 'in', roles)
                .execute();
    },
};
