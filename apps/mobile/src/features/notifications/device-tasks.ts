import { useSessionStore, type Session } from '../../stores/session-store';
import { createMutex } from '../../sync/mutex';

/** Serializes changes to the device's notifications, so that none follows the cleanup of a sign-out. */
export const runDeviceTask = createMutex();

/** Runs `task` under `runDeviceTask`, unless `userId` has signed out by then. */
export function runUserTask(
    userId: string,
    task: (session: Session) => Promise<void>,
): Promise<void> {
    return runDeviceTask(async () => {
        const { session } = useSessionStore.getState();
        if (session?.user.id === userId) await task(session);
    });
}
