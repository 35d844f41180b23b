import type { ServerContext } from '../context';
import { toDomainError } from '../http/error-response';
import { authenticateToken, type Session } from '../http/sessions';
import { listUserCircles } from './circle-access';
import { getCircleRoom, getSessionRoom, getUserRoom } from './rooms';

/** Authenticates each socket by `auth.token` and joins it to the rooms of its user, session and circles. */
export function acceptSockets(context: ServerContext): void {
    const { io, db, logger, modules } = context;
    const listCircleRooms = async (userId: string): Promise<string[]> =>
        (await listUserCircles(db, userId)).map((circle) =>
            getCircleRoom(circle.id),
        );

    io.use(async (socket, next) => {
        try {
            const session = await authenticateToken(
                context,
                socket.handshake.auth.token,
            );
            socket.data = {
                session,
                circleRooms: await listCircleRooms(session.userId),
            };
            next();
        } catch (error) {
            next(new Error(toDomainError(error, logger).code));
        }
    });

    io.on('connection', async (socket) => {
        const { session, circleRooms } = socket.data as {
            session: Session;
            circleRooms: string[];
        };
        void socket.join([
            getUserRoom(session.userId),
            getSessionRoom(session.id),
            ...circleRooms,
        ]);
        for (const module of modules)
            module.onSocketConnection?.(context, socket, session);

        // A sign-out or a change of membership during the handshake has not reached this socket, so both are read again.
        try {
            await authenticateToken(context, socket.handshake.auth.token);
            const currentRooms = await listCircleRooms(session.userId);
            if (currentRooms.join() !== circleRooms.join()) {
                for (const room of circleRooms)
                    if (!currentRooms.includes(room)) await socket.leave(room);
                await socket.join(currentRooms);
            }
        } catch (error) {
            logger.debug(
                { code: toDomainError(error, logger).code },
                'socket closed after its handshake',
            );
            socket.conn.close();
        }
    });
}
