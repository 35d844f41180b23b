import type { CircleSummary } from '@marva/domain/circles/records';
import { DAY_MS } from '@marva/domain/time/local-date';
import type { SessionResult, User, UserPatch } from '@marva/domain/users/user';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { jwtDecode } from 'jwt-decode';
import { fetchAllItems, sendRequest } from '../../api/client';
import { writeToken } from '../../lib/token-storage';
import { useLocaleStore } from '../../stores/locale-store';
import { useSessionStore, type Account } from '../../stores/session-store';
import { createMutex } from '../../sync/mutex';

const ACCOUNT_KEY = 'marva/account';
/** A token lasts 30 days, so it is renewed once it is a day old. */
const MIN_TOKEN_LIFETIME_MS = 29 * DAY_MS;

const runAccountTask = createMutex();

export async function readStoredAccount(): Promise<Account | null> {
    return JSON.parse(
        (await AsyncStorage.getItem(ACCOUNT_KEY)) ?? 'null',
    ) as Account | null;
}

export function writeStoredAccount(account: Account | null): Promise<void> {
    if (!account) return AsyncStorage.removeItem(ACCOUNT_KEY);
    const { user, circles, activeCircleId } = account;
    return AsyncStorage.setItem(
        ACCOUNT_KEY,
        JSON.stringify({ user, circles, activeCircleId }),
    );
}

/** Changes the account in memory and in storage, and opens or closes circles to match. */
export async function updateAccount(patch: Partial<Account>): Promise<void> {
    const previous = useSessionStore.getState().session;
    if (!previous) return;
    const session = { ...previous, ...patch };
    const circleIds = session.circles?.map((circle) => circle.id) ?? [];
    if (session.circles && !circleIds.includes(session.activeCircleId ?? ''))
        session.activeCircleId = null;
    useSessionStore.setState({ session });
    if (
        circleIds.join() !== previous.circles?.map((circle) => circle.id).join()
    )
        void session.engine.setCircles(circleIds);
    await writeStoredAccount(session);
}

/** Applies the result of a request to the account. Requests run in order, and a result that outlives its session is dropped. */
export function updateAccountFromServer(
    fetchPatch: (account: Account) => Promise<Partial<Account>>,
): Promise<void> {
    return runAccountTask(async () => {
        const { session } = useSessionStore.getState();
        if (!session) return;
        const patch = await fetchPatch(session);
        if (useSessionStore.getState().session?.engine === session.engine)
            await updateAccount(patch);
    });
}

export function updateUser(patch: UserPatch): Promise<void> {
    return updateAccountFromServer(async () => ({
        user: await sendRequest<User>({
            method: 'PATCH',
            path: '/v1/me',
            body: patch,
        }),
    }));
}

async function renewAgedToken(): Promise<void> {
    const { token } = useSessionStore.getState();
    if (
        !token ||
        (jwtDecode(token).exp ?? 0) * 1000 - Date.now() > MIN_TOKEN_LIFETIME_MS
    )
        return;
    const result = await sendRequest<SessionResult>({
        method: 'POST',
        path: '/v1/auth/sessions/current/renew',
    });
    if (useSessionStore.getState().token !== token) return;
    useSessionStore.setState({ token: result.token });
    await writeToken(result.token);
}

/** Reports the device's language, fetches the user and their circles, and renews the token. */
export async function refreshAccount(): Promise<void> {
    await updateAccountFromServer(async (account) => {
        const [user, circles] = await Promise.all([
            sendRequest<User>({
                method: 'PATCH',
                path: '/v1/me',
                body: { locale: useLocaleStore.getState().locale },
            }),
            fetchAllItems<CircleSummary>('/v1/circles'),
        ]);
        // After a sign-in, a user's only circle opens without the picker.
        const onlyCircle =
            account.circles === null && circles.length === 1
                ? circles[0]
                : undefined;
        return {
            user,
            circles,
            ...(onlyCircle && { activeCircleId: onlyCircle.id }),
        };
    });
    await renewAgedToken();
}
