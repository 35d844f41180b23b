import type { CircleSummary } from '@marva/domain/circles/records';
import type { User } from '@marva/domain/users/user';
import type { Socket } from 'socket.io-client';
import { create } from 'zustand';
import type { SyncEngine } from '../sync/sync-engine';

/** What the device remembers of the signed-in user, so that the app starts offline. */
export interface Account {
    user: User;
    /** Null until the list has been fetched once. */
    circles: CircleSummary[] | null;
    activeCircleId: string | null;
}

export interface Session extends Account {
    engine: SyncEngine;
    socket: Socket;
}

interface SessionState {
    isRestored: boolean;
    session: Session | null;
    /** Undefined until secure storage has been read. */
    token: string | null | undefined;
    /** The server refused the token; cleared by the next sign-in. */
    isTokenRefused: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
    isRestored: false,
    session: null,
    token: undefined,
    isTokenRefused: false,
}));

export function requireSession(): Session {
    const { session } = useSessionStore.getState();
    if (!session) throw new Error('no user is signed in');
    return session;
}
