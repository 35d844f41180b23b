import { HOUR_MS } from '@marva/domain/time/local-date';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient, sendRequest } from '../../api/client';
import { subscribeToForeground } from '../../lib/app-activity';
import { getNow } from '../../lib/clock';
import { subscribeToNetworkChange } from '../../lib/network';
import { getServices } from '../../services';
import { showErrorToast } from '../../stores/feedback-store';
import { useLocaleStore } from '../../stores/locale-store';
import { useSessionStore, type Account } from '../../stores/session-store';
import { openLiveConnection } from '../../sync/socket-client';
import { SyncEngine } from '../../sync/sync-engine';
import { evictStoredCopies } from '../sync/stored-copies';
import { refreshAccount, updateAccount } from './account';

/** A failure needs no handling: each reconnect repeats the refresh. */
function refreshAccountInBackground(): void {
    refreshAccount().catch(() => undefined);
}

/** Opens the stored caches of `account`, publishes the session and keeps it synchronized. Returns the function that stops all of it. */
export async function startSessionRuntime(
    account: Account,
): Promise<() => void> {
    const engine = new SyncEngine({
        userId: account.user.id,
        storage: AsyncStorage,
        sendRequest,
        getNow,
        freeStorage: () => evictStoredCopies(account.user.id),
        onRefusal: showErrorToast,
        onAccessRevoked(circleId) {
            const circles = useSessionStore
                .getState()
                .session?.circles?.filter((circle) => circle.id !== circleId);
            if (circles) updateAccount({ circles }).catch(showErrorToast);
        },
    });
    await engine.setCircles(account.circles?.map((circle) => circle.id) ?? []);

    const connection = openLiveConnection(
        getServices().apiUrl,
        () => useSessionStore.getState().token ?? null,
        engine,
    );
    const resumeSession = (): void => {
        engine.markOutdated();
        connection.reconnectNow();
        void engine.resumeSync();
        void queryClient.refetchQueries({
            type: 'active',
            predicate: (query) => query.state.status === 'error',
        });
    };
    connection.socket.on('connect', () => {
        refreshAccountInBackground();
        void queryClient.refetchQueries(
            { type: 'active', stale: true },
            { cancelRefetch: false },
        );
    });
    // An event from an unknown circle means that the user joined it on another device.
    connection.socket.on(
        'circle.changed',
        ({ circleId }: { circleId: string }) => {
            if (!engine.store.getState().caches[circleId])
                refreshAccountInBackground();
        },
    );
    const refreshTimer = setInterval(refreshAccountInBackground, HOUR_MS);
    const cleanups = [
        subscribeToForeground(resumeSession),
        subscribeToNetworkChange(resumeSession),
        useLocaleStore.subscribe(refreshAccountInBackground),
        useSessionStore.subscribe(
            (state, previous) =>
                state.token &&
                state.token !== previous.token &&
                resumeSession(),
        ),
        () => clearInterval(refreshTimer),
        () => void engine.stopSync(),
        connection.close,
    ];

    useSessionStore.setState({
        session: { ...account, engine, socket: connection.socket },
    });
    return () => cleanups.forEach((cleanUp) => cleanUp());
}
