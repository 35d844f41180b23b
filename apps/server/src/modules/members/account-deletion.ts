import {
    createLastAdminError,
    endMembership,
    isLastAdmin,
} from '@marva/domain/members/rules';
import { listRecords } from '@marva/domain/sync/reads';
import { emptySchema } from '@marva/domain/validation/fields';
import type { ServerContext } from '../../context';
import { defineUserRoute } from '../../http/route';
import { listUserCircles } from '../../sync/circle-access';
import { runReader } from '../../sync/record-store';
import { getUserRoom } from '../../sync/rooms';
import { writeCircle } from '../../sync/write-circle';
import { revokeDueGrants, scheduleGrantRevocation } from './grant-revocations';

/** Checks every circle before leaving any, so that a last admin's request changes nothing. */
async function leaveAllCircles(
    context: ServerContext,
    userId: string,
): Promise<void> {
    const circles = await listUserCircles(context.db, userId);
    const blockingIds: string[] = [];
    for (const { id: circleId, timezone } of circles) {
        const members = await runReader(
            context.db,
            { circleId, timezone },
            listRecords('member'),
        );
        if (isLastAdmin(members, userId)) blockingIds.push(circleId);
    }
    if (blockingIds.length > 0) throw createLastAdminError(blockingIds);
    for (const { id } of circles)
        await writeCircle(context, id, (circle) =>
            endMembership(userId, circle),
        );
}

/** Deletes the user and, by cascade, their personal rows. Returns false, deleting nothing, while they are in a circle. */
function deleteUser(context: ServerContext, userId: string): Promise<boolean> {
    return context.db.transaction().execute(async (db) => {
        // This lock waits for a join in progress and blocks any later one.
        const user = await db
            .selectFrom('users')
            .select('provider_grant')
            .where('id', '=', userId)
            .forUpdate()
            .executeTakeFirst();
        if ((await listUserCircles(db, userId)).length > 0) return false;
        await db.deleteFrom('users').where('id', '=', userId).execute();
        if (user?.provider_grant)
            await scheduleGrantRevocation(
                db,
                user.provider_grant,
                context.clock.getNow(),
            );
        return true;
    });
}

export const deleteAccountRoute = defineUserRoute({
    method: 'DELETE',
    path: '/v1/me',
    schema: emptySchema,
    async handle({ context, response, session: { userId } }) {
        while (!(await deleteUser(context, userId)))
            await leaveAllCircles(context, userId);
        // The response goes first: a device that is disconnected before it would see a refused token, not a deletion.
        response.status(204).end();
        context.io.in(getUserRoom(userId)).disconnectSockets(true);
        await revokeDueGrants(context);
    },
});
