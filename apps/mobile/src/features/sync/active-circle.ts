import type { Circle, Member } from '@marva/domain/circles/records';
import { getLiveRecord } from '@marva/domain/sync/record-tables';
import { createContext, use } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Session } from '../../stores/session-store';
import { selectView } from '../../sync/optimistic-view';
import type { SyncState } from '../../sync/sync-state';

interface ActiveCircle {
    circle: Circle;
    member: Member;
}

const signedOutStore = createStore<SyncState>(() => ({
    userId: '',
    caches: {},
    queue: [],
    connection: 'unauthenticated',
    currentCircleIds: [],
}));

export const ActiveCircleContext = createContext<ActiveCircle | null>(null);

/** Returns the active circle of `session` once its records are on the device. */
export function useLoadedCircle(session: Session | null): ActiveCircle | null {
    const circleId = session?.activeCircleId ?? '';
    return useStore(
        session?.engine.store ?? signedOutStore,
        useShallow((state) => {
            const view = selectView(state, circleId);
            const circle = getLiveRecord(view, 'circle', circleId);
            const member = getLiveRecord(view, 'member', state.userId);
            return circle && member ? { circle, member } : null;
        }),
    );
}

/** For screens that also open without a circle. */
export function useOptionalCircle(): ActiveCircle | null {
    return use(ActiveCircleContext);
}

export function useActiveCircle(): ActiveCircle {
    const activeCircle = useOptionalCircle();
    if (!activeCircle)
        throw new Error(
            'useActiveCircle must be called from a route that requires a circle',
        );
    return activeCircle;
}
