import { MAX_NAME_LENGTH, type SessionResult } from '@marva/domain/users/user';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { jwtDecode } from 'jwt-decode';
import { queryClient, sendRequest } from '../../api/client';
import { readToken, writeToken } from '../../lib/token-storage';
import type { SignInCredential } from '../../services';
import { useLocaleStore } from '../../stores/locale-store';
import { useSessionStore } from '../../stores/session-store';
import { createMutex } from '../../sync/mutex';
import { deleteStoredCopies } from '../sync/stored-copies';
import { readStoredAccount, writeStoredAccount } from './account';
import { startSessionRuntime } from './session-runtime';

const STORAGE_RETRY_DELAY_MS = 500;

interface SessionEnd {
    userId: string;
    /** The user chose to discard their unsent writes, or deleted their account. */
    shouldDiscardUnsent: boolean;
}

const sessionEndListeners = new Set<(end: SessionEnd) => Promise<void>>();
const runExclusive = createMutex();
let stopRuntime: (() => void) | undefined;

/** Registers the cleanup of what a feature stores or schedules on the device for a user. */
export function addSessionEndListener(
    listener: (end: SessionEnd) => Promise<void>,
): void {
    sessionEndListeners.add(listener);
}

/** A failed read of device storage is not a sign-out. */
async function readUntilSuccess<Value>(
    readValue: () => Promise<Value>,
): Promise<Value> {
    for (;;) {
        try {
            return await readValue();
        } catch {
            await new Promise((resolve) =>
                setTimeout(resolve, STORAGE_RETRY_DELAY_MS),
            );
        }
    }
}

/** Resumes the stored session without the network. The cache opens even while secure storage is unreadable. */
async function openStoredSession(): Promise<void> {
    if (useSessionStore.getState().isRestored) return;
    const account = await readUntilSuccess(readStoredAccount);
    if (account) {
        void readUntilSuccess(readToken)
            .then((token) =>
                // Another browser tab may have stored a different user's token.
                useSessionStore.setState({
                    token:
                        token && jwtDecode(token).sub === account.user.id
                            ? token
                            : null,
                }),
            )
            .catch(() => useSessionStore.setState({ token: null }));
        stopRuntime = await startSessionRuntime(account);
    } else {
        useSessionStore.setState({ token: null });
    }
    useSessionStore.setState({ isRestored: true });
}

/** Both the app and its background task call this; the session opens once. */
export function restoreSession(): Promise<void> {
    return runExclusive(openStoredSession);
}

export async function signIn(credential: SignInCredential): Promise<void> {
    // Apple gives the name on the first sign-in only, so it is stored until the server has it.
    const nameKey = `marva/pending-name/${credential.provider}/${jwtDecode(credential.idToken).sub}`;
    if (credential.displayName)
        await AsyncStorage.setItem(
            nameKey,
            credential.displayName.slice(0, MAX_NAME_LENGTH),
        );
    const { token, user } = await sendRequest<SessionResult>({
        method: 'POST',
        path: '/v1/auth/sessions',
        body: {
            ...credential,
            displayName: await AsyncStorage.getItem(nameKey),
            locale: useLocaleStore.getState().locale,
        },
    });

    const account = { user, circles: null, activeCircleId: null };
    await writeToken(token);
    await writeStoredAccount(account);
    await AsyncStorage.removeItem(nameKey);
    useSessionStore.setState({ token, isTokenRefused: false });
    stopRuntime = await startSessionRuntime(account);
}

/** Ends the session on this device: clears the token and the cache, and retains the user's unsent writes unless told otherwise. */
export async function endSession({
    shouldDiscardUnsent = false,
}: Partial<Pick<SessionEnd, 'shouldDiscardUnsent'>> = {}): Promise<void> {
    const { session } = useSessionStore.getState();
    if (!session) return;
    const { engine, user } = session;
    stopRuntime?.();
    useSessionStore.setState({ session: null, token: null });
    queryClient.clear();
    const discardedEntries = shouldDiscardUnsent
        ? engine.store.getState().queue
        : [];
    await Promise.allSettled([
        writeStoredAccount(null),
        writeToken(null),
        engine.setCircles([]),
        deleteStoredCopies(user.id),
        ...discardedEntries.map((entry) => engine.discardMutation(entry.id)),
        ...[...sessionEndListeners].map((listener) =>
            listener({ userId: user.id, shouldDiscardUnsent }),
        ),
    ]);
}

/** Revokes the token and ends the session. Offline, the token is only deleted from the device, and lapses unused. */
export async function signOut(
    options?: Parameters<typeof endSession>[0],
): Promise<void> {
    const revocation = sendRequest({
        method: 'DELETE',
        path: '/v1/auth/sessions/current',
    }).catch(() => undefined);
    await endSession(options);
    await revocation;
}

useSessionStore.subscribe((state, previous) => {
    if (state.isTokenRefused && !previous.isTokenRefused) void endSession();
});
