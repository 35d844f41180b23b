import { restoreLocale } from '../../stores/locale-store';
import { useSessionStore } from '../../stores/session-store';
import { restoreSession } from '../auth/session';
import { showNewAlerts } from './alerts';
import { fetchInboxPage } from './inbox';
import { replanReminders } from './reminders';

function waitForToken(): Promise<void> {
    return new Promise((resolve) => {
        const checkToken = (): void => {
            if (useSessionStore.getState().token === undefined) return;
            unsubscribe();
            resolve();
        };
        const unsubscribe = useSessionStore.subscribe(checkToken);
        checkToken();
    });
}

/** Runs when the system wakes the app: shows new alerts, sends the queue, pulls, and replans the reminders. */
export async function syncInBackground(): Promise<void> {
    if (!useSessionStore.getState().isRestored)
        await Promise.all([restoreLocale(), restoreSession()]);
    await waitForToken();
    const { session } = useSessionStore.getState();
    if (!session) return;
    const userId = session.user.id;
    // Both promises settle even if one rejects, since the system suspends the app on return.
    const results = await Promise.allSettled([
        fetchInboxPage().then(({ items }) => showNewAlerts(userId, items)),
        session.engine.resumeSync().then(() => replanReminders(userId)),
    ]);
    for (const result of results)
        if (result.status === 'rejected') throw result.reason;
}
