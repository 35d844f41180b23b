import { DomainError } from '@marva/domain/errors';
import type { ListPage } from '@marva/domain/sync/records';
import { QueryClient } from '@tanstack/react-query';
import { getServices } from '../services';
import { useSessionStore } from '../stores/session-store';
import {
    ConnectionError,
    createHttpClient,
    type ApiRequest,
} from './http-client';

/** Holds what is fetched on demand. A failure is reported at once; queries refetch when the connection returns. */
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: { networkMode: 'always', retry: false },
        mutations: { networkMode: 'always' },
    },
});

/** Sends `request` as the signed-in user. */
export async function sendRequest<Result>(
    request: ApiRequest,
): Promise<Result> {
    const { token } = useSessionStore.getState();
    if (token === undefined)
        throw new ConnectionError('the session token has not been read yet');
    try {
        return await createHttpClient(
            getServices().apiUrl,
            () => token,
        )<Result>(request);
    } catch (error) {
        const state = useSessionStore.getState();
        if (
            error instanceof DomainError &&
            error.status === 401 &&
            state.session &&
            state.token === token
        ) {
            useSessionStore.setState({ isTokenRefused: true });
        }
        throw error;
    }
}

/** Fetches every page of a list route. */
export async function fetchAllItems<Item>(
    path: string,
    params: object = {},
): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
        const page: ListPage<Item> = await sendRequest({
            path,
            params: { ...params, cursor },
        });
        items.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    return items;
}
