import type { RecordWrite } from '@marva/domain/sync/mutation';
import type { CircleEvent } from '@marva/domain/sync/record-definition';
import { getRecordDefinition } from '@marva/domain/sync/records';
import { setTimeout as delay, setImmediate } from 'node:timers/promises';
import type { Server as SocketServer } from 'socket.io';
import { getCircleRoom, getUserRoom } from './rooms';

const RELAY_EVENT = 'commits';
/** The commits of this period reach the other instances in one NOTIFY. */
const RELAY_DELAY_MS = 10;

interface Announcement {
    circleId: string;
    version: number;
    events: CircleEvent[];
    members: { userId: string; isDeleted: boolean }[];
}

export interface CommitAnnouncer {
    /** Updates the circle's room and emits the events of `writes`, on every instance. */
    announceCommit(
        circleId: string,
        version: number,
        writes: RecordWrite[],
    ): void;
    /** Resolves when the last announcement has been passed to the database. */
    flushAnnouncements(): Promise<void>;
}

function deliverLocally(
    io: SocketServer,
    { circleId, version, events, members }: Announcement,
): void {
    const room = getCircleRoom(circleId);
    for (const { userId, isDeleted } of members) {
        const userSockets = io.local.in(getUserRoom(userId));
        if (isDeleted) {
            userSockets.socketsLeave(room);
            // The pull that this triggers is refused, which clears the device's cache.
            userSockets.emit('circle.changed', { circleId, version });
        } else {
            userSockets.socketsJoin(room);
        }
    }
    for (const event of events)
        io.local.to(room).emit(event, { circleId, version });
}

export function createCommitAnnouncer(io: SocketServer): CommitAnnouncer {
    const batch: Announcement[] = [];
    let pendingRelay = Promise.resolve();
    const relayBatch = async (): Promise<void> => {
        await delay(RELAY_DELAY_MS);
        io.serverSideEmit(RELAY_EVENT, batch.splice(0));
        await setImmediate();
    };
    io.on(RELAY_EVENT, (announcements: Announcement[]) => {
        for (const announcement of announcements)
            deliverLocally(io, announcement);
    });

    return {
        announceCommit(circleId, version, writes) {
            const events = new Set(
                writes.map(
                    ({ type }) =>
                        getRecordDefinition(type).socketEvent ??
                        'circle.changed',
                ),
            );
            const members = writes
                .filter(({ type }) => type === 'member')
                .map(({ record, isDeleted }) => ({
                    userId: record.id,
                    isDeleted,
                }));
            const announcement = {
                circleId,
                version,
                events: [...events],
                members,
            };
            deliverLocally(io, announcement);
            batch.push(announcement);
            if (batch.length === 1) pendingRelay = relayBatch();
        },
        flushAnnouncements: () => pendingRelay,
    };
}
