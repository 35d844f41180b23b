import type { Server as SocketServer } from 'socket.io';
import type { Database } from '../../db/database';
import { getUserRoom } from '../../sync/rooms';

export interface PushSender {
    register(userId: string, token: string): Promise<void>;
    /** Called after the matching rows of `notifications` have committed. */
    send(userIds: string[], title: string, body: string): Promise<void>;
}

/** Delivers over the users' sockets. A device that is not connected reads the stored rows when it starts or wakes. */
export function createSocketPushSender(
    db: Database,
    io: SocketServer,
): PushSender {
    return {
        async register(userId, token) {
            await db
                .updateTable('users')
                .set({ push_id: token })
                .where('id', '=', userId)
                .execute();
        },
        async send(userIds, title, body) {
            // Socket.IO treats an empty room list as a broadcast to every socket.
            if (userIds.length > 0)
                io.to(userIds.map(getUserRoom)).emit('notification.new', {
                    title,
                    body,
                });
        },
    };
}
